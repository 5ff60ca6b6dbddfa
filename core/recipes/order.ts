import type { RecipeRow } from '../contract/recipes';

export const RECIPE_ORDERS = ['name', 'cost', 'margin'] as const;
export type RecipeOrder = (typeof RECIPE_ORDERS)[number];

type Ranked = Pick<RecipeRow, 'cost_per_portion' | 'margin_pct' | 'margin_at_most_pct'>;

function rankOf(recipe: Ranked, order: RecipeOrder): number {
  if (order === 'cost') return -Number(recipe.cost_per_portion);
  return Number(recipe.margin_pct ?? recipe.margin_at_most_pct ?? Number.MAX_SAFE_INTEGER);
}

/** Reorders an alphabetical list: the dearest first, or the lowest margin first and none last. */
export function inOrder<T extends Ranked>(byName: readonly T[], order: RecipeOrder): readonly T[] {
  if (order === 'name') return byName;
  return byName
    .map((recipe) => ({ recipe, rank: rankOf(recipe, order) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ recipe }) => recipe);
}
