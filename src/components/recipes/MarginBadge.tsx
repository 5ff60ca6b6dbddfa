import type { RecipeRow, RecipeType } from '@brunoise/core/contract/recipes';
import { earningsOf, savedCost, type Earnings } from '@brunoise/core/costing/earnings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { useFormat } from '@/hooks/useFormat';
import { marginWords } from './wording';

interface Props {
  type: RecipeType;
  earnings: Earnings;
}

/** How a recipe stands, saved or not. A complete sub-recipe has nothing to show. */
export function EarningsBadge({ type, earnings: { margin, complete } }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (margin?.belowTarget) {
    const label = marginWords(format.percent(margin.pct), complete);
    return (
      <View accessible role="img" aria-label={t('recipes.belowTarget', { margin: label })}>
        <Badge tone="bad" icon="arrow-down" label={label} />
      </View>
    );
  }
  if (!complete)
    return <Badge tone="pending" icon="alert-circle" label={t('recipes.incomplete')} />;
  if (margin) return <Badge tone="good" icon="checkmark" label={format.percent(margin.pct)} />;
  return type === 'dish' && <Badge label={t('recipes.noPrice')} />;
}

export function MarginBadge({ recipe }: { recipe: RecipeRow }): ReactNode {
  return <EarningsBadge type={recipe.type} earnings={earningsOf(recipe, savedCost(recipe))} />;
}
