import { exact, HUNDRED, uncut, type Exact } from '../numbers/exact';
import { conversion, type Measures, type RecipeMeasures } from '../units/convert';
import { isNamedUnit, type BaseUnit } from '../units/standard';

/** A line names an ingredient or a recipe, never both. */
export interface Line {
  ingredient_id?: string | null;
  sub_recipe_id?: string | null;
  qty: string;
  unit: string;
  as_bought?: boolean;
}

/** The id of the ingredient or recipe that a line names. */
export function itemOf(line: Line): string {
  return line.sub_recipe_id ?? line.ingredient_id ?? '';
}

export interface MeasuredIngredient extends Measures {
  base_unit: BaseUnit;
  yield_pct: string;
}

/** A price as it is bought: 19.75 for 25 kg. */
export interface PackPrice {
  price: string;
  qty: string;
  unit: string;
}

/** The price of one g, ml or piece. Null where the pack's unit does not convert. */
export function pricePerBase(
  pack: PackPrice,
  ingredient: Omit<MeasuredIngredient, 'yield_pct'>,
): Exact | null {
  const size = conversion(pack.unit, ingredient.base_unit, ingredient);
  return size && exact(pack.price).div(size.mul(uncut(pack.qty)));
}

/** The base units that must be bought for a line, trim included. */
export function boughtAmount(line: Line, ingredient: MeasuredIngredient): Exact | null {
  const usable = conversion(line.unit, ingredient.base_unit, ingredient)?.mul(uncut(line.qty));
  if (!usable || line.as_bought || ingredient.yield_pct === '100') return usable ?? null;
  return usable.mul(HUNDRED).div(uncut(ingredient.yield_pct));
}

/** The batches of a recipe that a line takes. */
export function batchAmount(line: Line, recipe: RecipeMeasures): Exact | null {
  return conversion(line.unit, 'batch', recipe)?.mul(uncut(line.qty)) ?? null;
}

/** Whether some of what is bought is lost to peeling, boning or trimming. */
export function hasTrim({ yield_pct }: MeasuredIngredient): boolean {
  return HUNDRED.gt(yield_pct);
}

/** The price of one base unit that is left after trimming. */
export function usablePrice(perBase: string, { yield_pct }: MeasuredIngredient): Exact {
  return HUNDRED.mul(perBase).div(yield_pct);
}

/** Whether a line must ask "whole or trimmed?", so that one whole fish is not charged as two. */
export function asksAboutTrim(unit: string, ingredient: MeasuredIngredient): boolean {
  return (unit === 'piece' || isNamedUnit(unit)) && hasTrim(ingredient);
}
