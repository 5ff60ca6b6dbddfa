import type { Outcome, Trial, TriedDish } from '@brunoise/core/contract/margins';
import { crossing } from '@brunoise/core/margins/whatIf';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { costWords, marginWords } from '@/components/recipes/wording';
import { Inline } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useWhatIf } from '@/hooks/useMargins';
import { space } from '@/theme/tokens';
import { FromTo } from './FromTo';
import { ShortList } from './ShortList';
import { StandingBadge } from './StandingBadge';

function TriedRow({ dish }: { dish: TriedDish }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { before, after } = dish;
  const cost = ({ cost_per_portion, complete }: Outcome): string =>
    costWords(format.money(cost_per_portion), complete);
  const [from, to] = [before, after].map(
    ({ margin_pct, complete }) => margin_pct && marginWords(format.percent(margin_pct), complete),
  );
  const crosses = crossing(dish);
  return (
    <Touchable onPress={() => router.push(`/recipes/${dish.id}`)} style={styles.row}>
      <Inline wrap justify="space-between" gap="xs">
        <Text>{dish.name}</Text>
        {from && to && <FromTo from={from} to={to} />}
      </Inline>
      <Inline wrap justify="space-between" gap="xs">
        <Text kind="small" tone="muted">
          {t('margins.whatIf.cost', { from: cost(before), to: cost(after) })}
        </Text>
        <StandingBadge
          standing={after.standing}
          label={crosses ? t(`margins.crossings.${crosses}`) : undefined}
        />
      </Inline>
    </Touchable>
  );
}

function Verdict({ dishes }: { dishes: TriedDish[] }): ReactNode {
  const { t } = useTranslation();
  const falls = dishes.filter((dish) => crossing(dish) === 'falls').length;
  const recovers = dishes.filter((dish) => crossing(dish) === 'recovers').length;
  if (falls + recovers === 0) return <Notice title={t('margins.whatIf.noneFalls')} />;
  return (
    <>
      {falls > 0 && <Notice tone="bad" title={t('margins.whatIf.falls', { count: falls })} />}
      {recovers > 0 && (
        <Notice tone="good" title={t('margins.whatIf.recovers', { count: recovers })} />
      )}
    </>
  );
}

export function TrialResults({ trials }: { trials: Trial[] }): ReactNode {
  const { t } = useTranslation();
  const result = useWhatIf(trials);
  // The answer for other prices may stand in for a moment, but not for as long as there is no signal.
  const outdated = result.isPlaceholderData && result.isPaused;
  return (
    <Loaded compact query={{ ...result, data: outdated ? undefined : result.data }}>
      {({ dishes }) => {
        if (dishes.length === 0) return <Notice message={t('margins.whatIf.noneAffected')} />;
        const title = t('margins.whatIf.affected', { count: dishes.length });
        return (
          <Section title={result.isPlaceholderData ? t('margins.whatIf.working') : title}>
            <Verdict dishes={dishes} />
            <ShortList
              title={title}
              items={dishes}
              shown={20}
              renderRow={(dish) => <TriedRow dish={dish} />}
            />
          </Section>
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: space.md, paddingVertical: space.inset },
});
