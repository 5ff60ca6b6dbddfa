import type { Ingredient } from '../contract/ingredients';
import type { RecipeRow } from '../contract/recipes';
import { toDecimal, toDecimalOrNull, toRatio } from '../numbers/exact';
import { earningsOf, savedCost, type PricedRecipe } from './earnings';
import { pricePerBase, type MeasuredIngredient, type PackPrice } from './line';

export type RecipeFigures = Pick<
  RecipeRow,
  | 'selling_price_ex_vat'
  | 'total_cost'
  | 'cost_per_portion'
  | 'margin_pct'
  | 'margin_at_most_pct'
  | 'below_target'
>;

/** The derived figures that the API sends with a recipe. */
export function recipeFigures(
  recipe: PricedRecipe & Pick<RecipeRow, 'exact_total_cost' | 'complete'>,
): RecipeFigures {
  const cost = savedCost(recipe);
  const { costPerPortion, margin } = earningsOf(recipe, cost);
  const marginPct = toDecimalOrNull(margin?.pct);
  return {
    selling_price_ex_vat: toDecimalOrNull(margin?.priceExVat),
    total_cost: toDecimal(cost.total),
    cost_per_portion: toDecimal(costPerPortion),
    margin_pct: cost.complete ? marginPct : null,
    margin_at_most_pct: cost.complete ? null : marginPct,
    below_target: margin?.belowTarget ?? false,
  };
}

export type IngredientFigures = Pick<Ingredient, 'current_price_per_base' | 'exact_price_per_base'>;

/** The derived figures that the API sends with an ingredient. */
export function ingredientFigures(
  ingredient: MeasuredIngredient,
  pack: PackPrice | null,
): IngredientFigures {
  const price = pack && pricePerBase(pack, ingredient);
  return {
    current_price_per_base: toDecimalOrNull(price),
    exact_price_per_base: price && toRatio(price),
  };
}
