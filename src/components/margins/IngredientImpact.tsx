import type { ReactNode } from 'react';
import type { Ingredient } from '@brunoise/core/contract/ingredients';

/** The most that an ingredient may cost, and every recipe that uses it. */
export function IngredientImpact(_: { ingredient: Ingredient }): ReactNode {
  return null;
}
