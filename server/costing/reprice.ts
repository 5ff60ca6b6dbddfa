import { Book, type BookIngredient, type Cost } from '@brunoise/core/costing/book';
import type { CostedRecipe, Reach } from '@brunoise/core/margins/reach';
import type { Exact } from '@brunoise/core/numbers/exact';
import { inSlices, mapInSlices } from '../slices';
import type { Work } from '../work';
import { openReach, openRecipes } from './open';

export interface Repricing {
  before: Reach;
  after: Reach;
}

/** Null where a price appears or goes: that changes which recipes are complete, and not only costs. */
function movesBetween(
  ingredients: readonly BookIngredient[],
  repriced: readonly BookIngredient[],
): Map<string, Exact> | null {
  const before = new Book({ ingredients, recipes: [] });
  const after = new Book({ ingredients: repriced, recipes: [] });
  const moves = new Map<string, Exact>();
  for (const { id } of repriced) {
    const [from, to] = [before.priceOf(id), after.priceOf(id)];
    if (!from || !to) return null;
    moves.set(id, to.sub(from));
  }
  return moves;
}

async function costFromLines(
  work: Work,
  recipes: readonly CostedRecipe[],
  repriced: readonly BookIngredient[],
): Promise<[CostedRecipe, Cost][]> {
  if (recipes.length === 0) return [];
  const open = await openRecipes(
    work,
    recipes.map(({ id }) => id),
  );
  const book = new Book({ ...open, ingredients: [...open.ingredients, ...repriced] });
  await inSlices(book.costAll());
  return recipes.map((recipe) => [recipe, book.costOf(recipe.id)]);
}

/**
 * What other prices would make of the stored costs, which hold `ingredients` as they are given.
 * Nothing is written, so a real change and a what-if are worked out alike.
 */
export async function reprice(
  work: Work,
  ingredients: readonly BookIngredient[],
  repriced: readonly BookIngredient[],
): Promise<Repricing> {
  const before = await openReach(work, ingredients);
  const moves = movesBetween(ingredients, repriced);
  const costs = moves
    ? await mapInSlices(before.moved(moves), (cost) => cost)
    : await costFromLines(work, before.recipes, repriced);
  return { before, after: before.at(costs) };
}
