import type { Recipe } from '@brunoise/core/contract/recipes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { HistoryChart } from '@/components/ui/HistoryChart';
import { Loaded } from '@/components/ui/Loaded';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/useFormat';
import { useCostHistory } from '@/hooks/useMargins';
import { CostCauses } from './CostCauses';

function CostOverTime({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Loaded compact query={useCostHistory(recipe.id)}>
      {(history) => {
        // Beside whole costs, a day on which part was unknown would look like a cheap one.
        const points = history.points.filter(({ complete }) => complete || !recipe.complete);
        const [first, second] = points;
        if (!first || !second) return null;
        return (
          <Section
            title={t('margins.story.history')}
            hint={t(recipe.complete ? 'margins.story.perPortion' : 'margins.story.atLeast')}
          >
            <Card>
              <HistoryChart
                label={t('margins.story.chart', {
                  from: format.money(first.cost),
                  to: format.money(recipe.cost_per_portion),
                })}
                points={points.map(({ day, cost }) => ({ day, amount: cost }))}
              />
            </Card>
          </Section>
        );
      }}
    </Loaded>
  );
}

/** A dish's cost over time, and why it moved since it was priced. */
export function CostStory({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  if (recipe.lines.length === 0) return null;
  return (
    <>
      <CostOverTime recipe={recipe} />
      <Section title={t('margins.story.why')}>
        <CostCauses recipeId={recipe.id} priced={recipe.selling_price_ex_vat !== null} />
      </Section>
    </>
  );
}
