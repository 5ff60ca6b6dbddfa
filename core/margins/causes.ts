import { distinct } from '../collections';
import type { Cause, CostChange } from '../contract/margins';
import type { Book } from '../costing/book';
import type { MenuPrice } from '../costing/earnings';
import {
  exact,
  isZero,
  toDecimal,
  toDecimalOrNull,
  toRatio,
  ZERO,
  type Exact,
} from '../numbers/exact';
import { mapInSteps, type Steps } from '../steps';
import { conversion } from '../units/convert';
import { portionCost, type NamedIngredient } from './history';

interface Part {
  ingredient: NamedIngredient;
  kind: Cause['kind'];
  amount: Exact;
  from: Exact | null;
  to: Exact | null;
}

/** Whether a save sets a menu price, from which the causes of a cost's change are then counted. */
export function isRepriced(before: MenuPrice | undefined, now: MenuPrice): boolean {
  const price = exact(now.selling_price ?? 0);
  if (!before || !price.equals(before.selling_price ?? 0)) return true;
  return !isZero(price) && before.price_includes_vat !== now.price_includes_vat;
}

function* boughtPerPortion(book: Book, recipeId: string): Steps<Map<string, Exact>> {
  const portions = book.recipes.get(recipeId)?.portions ?? 1;
  const bought = yield* book.shoppingList(recipeId);
  return new Map([...bought].map(([id, qty]) => [id, qty.div(portions)]));
}

function toCause({ ingredient, kind, amount, from, to }: Part): Cause {
  return {
    ingredient_id: ingredient.id,
    ingredient_name: ingredient.name,
    base_unit: ingredient.base_unit,
    kind,
    amount: toDecimal(amount),
    exact_amount: toRatio(amount),
    from: toDecimalOrNull(from),
    to: toDecimalOrNull(to),
  };
}

/**
 * Splits the change in a portion's cost between two books by ingredient, the largest part first.
 * A price's part is its change times today's quantity, and a quantity's part is its change times
 * the old price. What is unknown counts as 0, as it does in the cost, so the parts add up exactly.
 */
export function* explainChange(
  recipeId: string,
  then: Book<NamedIngredient>,
  now: Book<NamedIngredient>,
): Steps<Omit<CostChange, 'since'>> {
  yield* then.costAll();
  yield* now.costAll();
  const boughtThen = yield* boughtPerPortion(then, recipeId);
  const boughtNow = yield* boughtPerPortion(now, recipeId);

  const partsOf = (id: string): Part[] => {
    const ingredient = (now.ingredients.get(id) ?? then.ingredients.get(id))!;
    const earlier = then.ingredients.get(id) ?? ingredient;
    // The base unit may have changed. This many of the old one make one of today's.
    const scale =
      conversion(ingredient.base_unit, earlier.base_unit, ingredient) ??
      conversion(ingredient.base_unit, earlier.base_unit, earlier);

    const [oldQty, qty] = [boughtThen.get(id) ?? ZERO, boughtNow.get(id) ?? ZERO];
    const price = now.priceOf(id);
    // An addition that had no price back then did not become dearer: all of it is quantity.
    const oldPrice = (scale && then.priceOf(id)?.mul(scale)) ?? (isZero(oldQty) ? price : null);
    const atOldPrice = qty.mul(oldPrice ?? ZERO);
    return [
      {
        ingredient,
        kind: 'price',
        amount: qty.mul(price ?? ZERO).sub(atOldPrice),
        from: oldPrice,
        to: price,
      },
      {
        ingredient,
        kind: 'quantity',
        amount: atOldPrice.sub(oldQty.mul(then.priceOf(id) ?? ZERO)),
        from: scale && oldQty.div(scale),
        to: qty,
      },
    ];
  };

  const ids = distinct([...boughtNow.keys(), ...boughtThen.keys()]);
  const parts = (yield* mapInSteps(ids, partsOf))
    .flat()
    .filter(({ amount }) => !isZero(amount))
    .sort((a, b) => b.amount.abs().compare(a.amount.abs()));
  const [from, to] = [portionCost(then, recipeId), portionCost(now, recipeId)];
  return {
    from_cost: from.cost,
    to_cost: to.cost,
    was_complete: from.complete,
    complete: to.complete,
    causes: yield* mapInSteps(parts, toCause),
  };
}
