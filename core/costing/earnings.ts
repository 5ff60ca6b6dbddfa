import { exact, HUNDRED, isZero, type Exact } from '../numbers/exact';
import { plusPct } from '../numbers/percent';
import { fromRatio } from '../numbers/terms';
import { conversion, type RecipeMeasures } from '../units/convert';
import { BASE_UNITS, STANDARD_UNITS, type BaseUnit } from '../units/standard';
import type { Cost } from './book';

/** A menu price as it was typed. */
export interface MenuPrice {
  selling_price: string | null;
  price_includes_vat: boolean;
  vat_pct: string;
}

export interface PricedRecipe extends MenuPrice {
  portions: number;
  target_margin_pct: string;
}

export interface Margin {
  priceExVat: Exact;
  priceIncVat: Exact;
  pct: Exact;
  foodCostPct: Exact;
  cash: Exact;
  belowTarget: boolean;
}

export interface Earnings {
  costPerPortion: Exact;
  /** While false, the cost is "at least" and the margin "at most". */
  complete: boolean;
  /** Null without a menu price. */
  margin: Margin | null;
}

/** Null for a price of 0 or none. */
export function priceExVat(menu: MenuPrice): Exact | null {
  const price = exact(menu.selling_price ?? 0);
  if (isZero(price)) return null;
  return menu.price_includes_vat ? price.div(plusPct(menu.vat_pct)) : price;
}

/** What one portion costs and earns, given the cost of a batch. */
export function earningsOf(recipe: PricedRecipe, { total, complete }: Cost): Earnings {
  const costPerPortion = total.div(recipe.portions);
  const price = priceExVat(recipe);
  if (!price) return { costPerPortion, complete, margin: null };
  const foodCostPct = costPerPortion.mul(HUNDRED.div(price));
  const pct = HUNDRED.sub(foodCostPct);
  return {
    costPerPortion,
    complete,
    margin: {
      priceExVat: price,
      priceIncVat: price.mul(plusPct(recipe.vat_pct)),
      pct,
      foodCostPct,
      cash: price.sub(costPerPortion),
      belowTarget: pct.lt(recipe.target_margin_pct),
    },
  };
}

/** The cost that a saved recipe carries. */
export function savedCost(recipe: { exact_total_cost: string; complete: boolean }): Cost {
  return { total: fromRatio(recipe.exact_total_cost), complete: recipe.complete };
}

/** The cost of one g, ml or piece of a recipe's output; null where it only yields portions. */
export function costPerBase(
  recipe: RecipeMeasures,
  total: Exact,
): { base: BaseUnit; cost: Exact } | null {
  const own = STANDARD_UNITS.get(recipe.yield_unit)?.base;
  for (const base of own ? [own] : BASE_UNITS) {
    const share = conversion(base, 'batch', recipe);
    if (share) return { base, cost: total.mul(share) };
  }
  return null;
}
