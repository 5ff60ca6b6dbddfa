import type { RecipeLine } from '@brunoise/core/contract/recipes';
import type { LineCost } from '@brunoise/core/costing/book';
import type { Exact } from '@brunoise/core/numbers/exact';
import { shareOf } from '@brunoise/core/numbers/percent';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { details } from '@/components/ui/details';
import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme/tokens';
import { costWords } from '../wording';

interface Props {
  name: string;
  line: RecipeLine;
  costed: LineCost;
  total: Exact;
  open: boolean;
  onPress(): void;
}

export function LineSummary({
  name,
  line,
  costed: { cost, gap },
  total,
  open,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const share = shareOf(cost, total);
  return (
    <Touchable aria-expanded={open} onPress={onPress} style={styles.row}>
      <Column gap="none" grow>
        <Inline gap="xs">
          <Text>{name}</Text>
          {line.sub_recipe_id && <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} />}
        </Inline>
        <Text kind="small" tone="muted">
          {details(
            format.quantity(line.qty, line.unit),
            line.as_bought && t('recipes.line.asBought'),
            line.note,
          )}
        </Text>
      </Column>
      {gap && gap !== 'sub_recipe' ? (
        <Badge tone="pending" icon="alert-circle" label={t(`recipes.needs.${gap}`)} />
      ) : (
        <Column gap="none" align="flex-end">
          <Text kind="strong" tone={gap ? 'pending' : 'plain'}>
            {costWords(format.money(cost), !gap)}
          </Text>
          {share && (
            <Inline>
              <Text kind="tag" tone="muted">
                {format.percent(share, 0)}
              </Text>
              <View style={styles.share}>
                <Meter percent={share.round(1).valueOf()} thickness={6} />
              </View>
            </Inline>
          )}
        </Column>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  share: { width: 56 },
});
