import type { Fixes, SupplierFix } from '../contract/margins';
import type { RecipeRow } from '../contract/recipes';
import type { Book, Cost } from '../costing/book';
import { earningsOf, type PricedRecipe } from '../costing/earnings';
import { pricePerBase } from '../costing/line';
import { exact, isZero, ONE, toDecimal, ZERO, type Exact } from '../numbers/exact';
import { minusPct, plusPct } from '../numbers/percent';
import { mapInSteps, type Steps } from '../steps';
import type { DatedPrice, NamedIngredient } from './history';
import { standingOf } from './standing';

/** The latest price of a supplier's product. */
export interface Quote extends DatedPrice {
  id: string;
  supplier_name: string;
}

/** The share of the price without VAT that a dish may cost and still meet its target. */
export function allowedShare({ target_margin_pct }: PricedRecipe): Exact {
  return minusPct(target_margin_pct);
}

/** Halves below 100, and ten times that for each further digit, as menus in kronor or yen have it. */
function usualStep(price: Exact): Exact {
  let step = exact('0.5');
  while (price.gte(step.mul(200))) step = step.mul(10);
  return step;
}

/** The lowest multiple of a step, on the dish's VAT basis, that meets its target. */
export function suggestPrice(recipe: PricedRecipe, cost: Cost, step?: Exact): Exact | null {
  if (!cost.complete) return null;
  const exVat = cost.total.div(recipe.portions).div(allowedShare(recipe));
  const least = recipe.price_includes_vat ? exVat.mul(plusPct(recipe.vat_pct)) : exVat;
  const size = step ?? usualStep(least);
  // A price of 0 is no price, so even a dish that costs nothing takes one step.
  return size.mul(isZero(least) ? ONE : least.div(size).ceil());
}

function menuPriceFix(recipe: RecipeRow, cost: Cost): Fixes['menu_price'] {
  const price = suggestPrice(recipe, cost);
  const margin = price && earningsOf({ ...recipe, selling_price: toDecimal(price) }, cost).margin;
  if (!price || !margin || !recipe.selling_price) return null;
  return {
    from: recipe.selling_price,
    to: toDecimal(price),
    price_includes_vat: recipe.price_includes_vat,
    margin_pct: toDecimal(margin.pct),
  };
}

function* supplierFixes(
  recipe: RecipeRow,
  book: Book<NamedIngredient>,
  quotes: readonly Quote[],
): Steps<SupplierFix[]> {
  const cost = book.costOf(recipe.id);
  const bought = yield* book.shoppingList(recipe.id);
  const fixes = yield* mapInSteps(
    quotes,
    ({ id, ingredient_id, supplier_name, effective_on, ...pack }) => {
      const ingredient = book.ingredients.get(ingredient_id);
      const current = book.priceOf(ingredient_id);
      const price = ingredient && pricePerBase(pack, ingredient);
      if (!ingredient || !current || !price) return [];
      const saving = current.sub(price).mul(bought.get(ingredient_id) ?? ZERO);
      const earnings = earningsOf(recipe, { ...cost, total: cost.total.sub(saving) });
      if (saving.lte(0) || !earnings.margin) return [];
      return {
        ingredient_id,
        ingredient_name: ingredient.name,
        base_unit: ingredient.base_unit,
        price_id: id,
        supplier_name,
        price_per_base: toDecimal(price),
        current_price_per_base: toDecimal(current),
        effective_on,
        margin_pct: toDecimal(earnings.margin.pct),
        standing: standingOf(earnings),
      };
    },
  );
  return fixes.flat().sort((a, b) => Number(b.margin_pct) - Number(a.margin_pct));
}

/** What would help a dish that is below its target, the best supplier first. Nothing for any other. */
export function* findFixes(
  recipe: RecipeRow,
  book: Book<NamedIngredient>,
  quotes: readonly Quote[],
): Steps<Fixes> {
  const { id, revision, complete, below_target } = recipe;
  if (below_target) yield* book.costAll();
  return {
    revision,
    complete,
    menu_price: below_target ? menuPriceFix(recipe, book.costOf(id)) : null,
    suppliers: below_target ? yield* supplierFixes(recipe, book, quotes) : [],
  };
}
