import type { CookingRecipe } from '@brunoise/core/contract/cooking';
import { undefinedUnit } from '@brunoise/core/units/convert';
import { isRecipeUnit } from '@brunoise/core/units/standard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';
import type { Amount } from './cookPath';

/** Says which fact is missing for an amount to convert to a recipe's yield. */
export function NotScaled({
  recipe,
  amount,
}: {
  recipe: CookingRecipe;
  amount: Amount;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const unknown = undefinedUnit(amount.unit, 'batch', recipe);
  return (
    <Notice
      tone="pending"
      title={t('floor.cooking.notScaled', { amount: format.quantity(amount.qty, amount.unit) })}
      message={t('floor.cooking.notScaledHint', {
        yield: format.quantity(recipe.yield_qty, recipe.yield_unit),
        unit: format.unit(isRecipeUnit(unknown) ? recipe.yield_unit : unknown),
      })}
    />
  );
}
