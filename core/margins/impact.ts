import type { IngredientUse, PriceLimit } from '../contract/margins';
import type { BookIngredient } from '../costing/book';
import { exact, isZero, toDecimal, toDecimalOrNull, type Exact } from '../numbers/exact';
import { changePct } from '../numbers/percent';
import { sortByName } from '../text';
import { allowedShare } from './fixes';
import { isOnMenu, type CostedRecipe, type Reach, type Usage } from './reach';
import { standingOf } from './standing';

interface Headroom {
  recipe: CostedRecipe;
  belowTarget: boolean;
  /** How far the price per base unit can rise. Null unless the dish is known to be on target. */
  rise: Exact | null;
}

export function headroomOf(reach: Reach, [recipe, qty]: Usage): Headroom {
  const earnings = isOnMenu(recipe) ? reach.earningsOf(recipe) : null;
  const standing = earnings && standingOf(earnings);
  const spare = earnings?.margin?.priceExVat.mul(allowedShare(recipe)).sub(earnings.costPerPortion);
  return {
    recipe,
    belowTarget: standing === 'below_target',
    rise: spare && standing === 'on_target' && !isZero(qty) ? spare.div(qty) : null,
  };
}

/** The most that an ingredient may cost before the first dish that is on target misses it. */
export function priceLimit(ingredient: BookIngredient, headrooms: readonly Headroom[]): PriceLimit {
  let first: Headroom | undefined;
  for (const headroom of headrooms) {
    if (headroom.rise && !first?.rise?.lte(headroom.rise)) first = headroom;
  }
  const price = exact(ingredient.exact_price_per_base ?? 0);
  const limit = first?.rise?.add(price);
  return {
    price_per_base: toDecimalOrNull(limit),
    recipe_id: first?.recipe.id ?? null,
    recipe_name: first?.recipe.name ?? null,
    headroom_pct: toDecimalOrNull(limit && changePct(price, limit)),
    below_target_count: headrooms.filter(({ belowTarget }) => belowTarget).length,
  };
}

/** Nothing for an archived recipe. */
export function describeUse(
  { exact_price_per_base: price }: BookIngredient,
  [{ id, name, type, archived }, qty]: Usage,
): IngredientUse[] {
  return archived
    ? []
    : [{ id, name, type, qty: toDecimal(qty), cost: price && toDecimal(qty.mul(price)) }];
}

/** Dishes first, and of each kind those that take the most. */
export function sortUses(uses: readonly IngredientUse[]): IngredientUse[] {
  return sortByName(uses).sort(
    (a, b) =>
      Number(b.type === 'dish') - Number(a.type === 'dish') || Number(b.qty) - Number(a.qty),
  );
}
