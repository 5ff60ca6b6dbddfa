import type { AffectedDish } from '@brunoise/core/contract/alerts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FixList } from '@/components/margins/FixList';
import { FromTo } from '@/components/margins/FromTo';
import { StandingBadge } from '@/components/margins/StandingBadge';
import { marginWords } from '@/components/recipes/wording';
import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { colors, radius, space } from '@/theme/tokens';

interface Props {
  dish: AffectedDish;
  open: boolean;
  onToggle(): void;
  onExplain(): void;
}

/** The margins are those of the alert's day. The badge and the fixes are today's. */
export function HurtDish({ dish, open, onToggle, onExplain }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { recipe_id, standing, below_target, newly_below } = dish;
  const failing = standing === 'below_target';
  const falls = failing && newly_below ? t('margins.crossings.falls') : undefined;
  const recovers =
    below_target && standing === 'on_target' ? t('margins.crossings.recovers') : undefined;
  const summary = (
    <>
      <Text kind="strong">{dish.name}</Text>
      <Inline wrap justify="space-between" gap="xs">
        <FromTo
          from={marginWords(format.percent(dish.old_margin), dish.was_complete)}
          to={marginWords(format.percent(dish.new_margin), dish.complete)}
        />
        <StandingBadge standing={standing} label={falls ?? recovers} />
      </Inline>
    </>
  );
  return (
    <Disclosure {...{ summary, open, onToggle }}>
      <Inline>
        <Button grow kind="quiet" label={t('margins.story.why')} onPress={onExplain} />
        <Button
          grow
          kind="quiet"
          label={t('margins.alerts.openRecipe')}
          onPress={() => router.push(`/recipes/${recipe_id}`)}
        />
      </Inline>
      {failing && (
        <View style={styles.fixes}>
          <FixList key={recipe_id} recipeId={recipe_id} />
        </View>
      )}
    </Disclosure>
  );
}

const styles = StyleSheet.create({
  fixes: { padding: space.inset, borderRadius: radius.field, backgroundColor: colors.wash },
});
