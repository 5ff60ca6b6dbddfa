import { distinct, groupBy } from '../collections';
import type { CostPoint } from '../contract/margins';
import { Book, type BookIngredient } from '../costing/book';
import { ingredientFigures } from '../costing/figures';
import type { Line, PackPrice } from '../costing/line';
import { toDecimal } from '../numbers/exact';
import type { Steps } from '../steps';
import type { RecipeMeasures } from '../units/convert';

export type NamedIngredient = BookIngredient & { name: string };
export type RecipeState = RecipeMeasures & { id: string; lines: readonly Line[] };

/** An ingredient or a recipe as it was saved on a day. */
export interface Version {
  day: string;
  contents: NamedIngredient | RecipeState;
}

export interface DatedPrice extends PackPrice {
  ingredient_id: string;
  effective_on: string;
}

export function bookOf(states: readonly Version['contents'][]): Book<NamedIngredient> {
  return new Book({
    ingredients: states.filter((state) => 'base_unit' in state),
    recipes: states.filter((state) => 'lines' in state),
  });
}

export function portionCost(book: Book, recipeId: string): Omit<CostPoint, 'day'> {
  const { total, complete } = book.costOf(recipeId);
  return { cost: toDecimal(total.div(book.recipes.get(recipeId)?.portions ?? 1)), complete };
}

/**
 * A portion's cost at the end of each day on which something under it changed, from `firstDay` or
 * the day that it was written. Both lists come the earliest first. Prices are the ledger's, so a
 * late invoice takes its place in the past, and a voided price leaves no trace.
 */
export function* costsByDay(
  recipeId: string,
  firstDay: string,
  versions: readonly Version[],
  prices: readonly DatedPrice[],
): Steps<CostPoint[]> {
  const inRange = (day: string): string => (day < firstDay ? firstDay : day);
  const saved = groupBy(versions, ({ day }) => inRange(day));
  const priced = groupBy(prices, ({ effective_on }) => inRange(effective_on));
  const states = new Map<string, Version['contents']>();
  const packs = new Map<string, PackPrice>();
  const points: CostPoint[] = [];

  const settle = (state: Version['contents'] | undefined): void => {
    if (!state) return;
    const figures = 'base_unit' in state && ingredientFigures(state, packs.get(state.id) ?? null);
    states.set(state.id, { ...state, ...figures });
  };
  for (const day of distinct([...saved.keys(), ...priced.keys()]).sort()) {
    for (const price of priced.get(day) ?? []) {
      packs.set(price.ingredient_id, price);
      settle(states.get(price.ingredient_id));
    }
    saved.get(day)?.forEach(({ contents }) => settle(contents));
    if (!states.has(recipeId)) continue;
    const book = bookOf([...states.values()]);
    yield* book.costAll();
    points.push({ day, ...portionCost(book, recipeId) });
  }
  return points;
}
