import type { CookingRecipe } from '@brunoise/core/contract/cooking';
import { LIMITS } from '@brunoise/core/limits';
import { toRounded, type Exact } from '@brunoise/core/numbers/exact';
import { isOneBatch } from '@brunoise/core/recipes/batch';
import { isRecipeUnit } from '@brunoise/core/units/standard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from '@/components/ui/Layout';
import { Stat } from '@/components/ui/Stat';
import { Stepper } from '@/components/ui/Stepper';
import { useFormat } from '@/hooks/useFormat';
import { amountText } from './amounts';
import type { Amount } from './cookPath';

interface Props {
  recipe: CookingRecipe;
  batches: Exact;
  onChange(amount: Amount): void;
}

export function Scaler({ recipe, batches, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  // An amount by weight is seldom whole portions. A step from it goes to the next whole number.
  const portions = batches.mul(recipe.portions);
  const shown = Number(portions.lt(1) ? portions.valueOf().toPrecision(2) : toRounded(portions, 1));
  const change = (next: number): void =>
    onChange({ qty: String(next > shown ? Math.floor(next) : Math.ceil(next)), unit: 'portion' });

  return (
    <Inline justify="space-between" align="flex-start" wrap>
      <Stepper
        label={t(isOneBatch(recipe) ? 'floor.cooking.batches' : 'floor.cooking.portions')}
        value={shown}
        most={LIMITS.portions}
        onChange={change}
      />
      {!isRecipeUnit(recipe.yield_unit) && (
        <Stat
          size="hero"
          align="right"
          label={t('floor.cooking.makes')}
          value={amountText(format, batches.mul(recipe.yield_qty), recipe.yield_unit)}
        />
      )}
    </Inline>
  );
}
