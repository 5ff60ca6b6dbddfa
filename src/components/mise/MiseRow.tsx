import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { cookPath } from '@/components/cooking/cookPath';
import { QueueBadge } from '@/components/queue/QueueBadge';
import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TickBox } from '@/components/ui/Tick';
import { toast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useIdentity } from '@/hooks/useIdentity';
import type { KitchenClock } from '@/hooks/useKitchenClock';
import { useToggleTick, type ShownMiseItem } from '@/hooks/useMise';
import { colors, sizes, space } from '@/theme/tokens';

interface Props {
  item: ShownMiseItem;
  clock: KitchenClock;
  /** Other rows end in a Cook button, so this one's quantity lines up with theirs. */
  amongRecipes?: boolean;
}

const COOK_WIDTH = sizes.target + space.sm;

/** Who ticked an item and when, or else whose it is. */
function useByline({ item, clock }: Props): string | null {
  const { t } = useTranslation();
  const { member } = useIdentity();
  if (item.done_at) {
    return t('floor.mise.doneBy', {
      name: item.done_by_name ?? t('floor.colleague'),
      time: clock.timeOn(item.date, item.done_at),
    });
  }
  if (item.assignee_id === member.id) return t('floor.mise.forYou');
  return item.assignee_name && t('floor.mise.forName', { name: item.assignee_name });
}

export function MiseRow({ item, clock, amongRecipes }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const toggle = useToggleTick();
  const byline = useByline({ item, clock });
  const { label, recipe_id, queueState = 'sent' } = item;
  const done = item.done_at !== null;
  const tone = done ? 'muted' : 'plain';

  return (
    <Inline gap="none" align="stretch">
      <Touchable
        role="checkbox"
        aria-checked={done}
        onPress={() => toggle(item).catch(toast.failed)}
        style={[styles.tick, !recipe_id && amongRecipes && styles.inLine]}
      >
        <TickBox ticked={done} />
        <Column gap="none" grow>
          <Inline wrap justify="space-between" style={styles.what}>
            <Text tone={tone} style={done && styles.struck}>
              {label}
            </Text>
            <Text kind="strong" tone={tone}>
              {format.quantity(item.qty, item.unit)}
            </Text>
          </Inline>
          <Inline>
            <QueueBadge state={queueState} />
            {byline && queueState === 'sent' ? (
              <Text kind="small" tone="muted">
                {byline}
              </Text>
            ) : null}
          </Inline>
        </Column>
      </Touchable>
      {recipe_id && (
        <Touchable
          aria-label={t('floor.cooking.cookNamed', { name: label })}
          onPress={() => router.push(cookPath(recipe_id, item))}
          style={styles.cook}
        >
          <Icon name="flame-outline" />
          <Text kind="caption">{t('floor.cooking.cook')}</Text>
        </Touchable>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tick: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inset,
    minHeight: sizes.target + space.inset,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  inLine: { paddingRight: space.md + COOK_WIDTH },
  struck: { textDecorationLine: 'line-through' },
  what: { rowGap: 0 },
  cook: {
    alignItems: 'center',
    minWidth: COOK_WIDTH,
    borderLeftWidth: 1,
    borderColor: colors.rule,
  },
});
