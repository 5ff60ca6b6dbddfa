import type { MenuSummary } from '@brunoise/core/contract/margins';
import type { RecipeRow } from '@brunoise/core/contract/recipes';
import { tellingMargin, worstFirst } from '@brunoise/core/margins/menu';
import { STANDINGS } from '@brunoise/core/margins/standing';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MarginBadge } from '@/components/recipes/MarginBadge';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Inline } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Meter } from '@/components/ui/Meter';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { together } from '@/hooks/loading';
import { useFormat } from '@/hooks/useFormat';
import { useMenuSummary } from '@/hooks/useMargins';
import { useRecipes } from '@/hooks/useRecipes';
import { space } from '@/theme/tokens';
import { ShortList } from './ShortList';
import { StandingBadge } from './StandingBadge';
import { ToComplete } from './ToComplete';

function MarginBar({ dish }: { dish: RecipeRow }): ReactNode {
  const margin = tellingMargin(dish);
  return (
    <Touchable onPress={() => router.push(`/recipes/${dish.id}`)} style={styles.bar}>
      <Inline>
        <Text grow>{dish.name}</Text>
        <MarginBadge recipe={dish} />
      </Inline>
      {margin && (
        <Meter
          percent={Number(margin)}
          mark={Number(dish.target_margin_pct)}
          tone={dish.below_target ? 'bad' : 'good'}
        />
      )}
    </Touchable>
  );
}

function Margins({ recipes, summary }: { recipes: RecipeRow[]; summary: MenuSummary }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const dishes = useMemo(() => worstFirst(recipes), [recipes]);
  if (dishes.length === 0) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={t('margins.menu.empty')}
        message={t('margins.menu.emptyHint')}
      >
        <Button label={t('today.firstSteps.recipe')} onPress={() => router.push('/recipes/new')} />
      </EmptyState>
    );
  }
  const title = t('margins.menu.margins');
  return (
    <Section title={title} hint={t('margins.menu.marginsHint')}>
      <Inline wrap gap="xs">
        {STANDINGS.filter((standing) => summary.dishes[standing] > 0).map((standing) => (
          <StandingBadge
            key={standing}
            standing={standing}
            label={t('margins.menu.counted', {
              number: format.number(String(summary.dishes[standing])),
              standing: t(`margins.standings.${standing}`),
            })}
          />
        ))}
      </Inline>
      <ShortList
        title={title}
        items={dishes}
        shown={30}
        renderRow={(dish) => <MarginBar dish={dish} />}
      />
    </Section>
  );
}

export function OverviewScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.places.overview')}>
      <Loaded query={together(useRecipes(), useMenuSummary())}>
        {([recipes, summary]) => (
          <>
            <Margins recipes={recipes} summary={summary} />
            {recipes.length > 0 && <ToComplete recipes={recipes} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 2, paddingHorizontal: space.md, paddingVertical: space.sm },
});
