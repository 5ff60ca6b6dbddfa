import assert from 'node:assert';
import { Book, type Cost } from '@brunoise/core/costing/book';
import { earningsOf, type Earnings } from '@brunoise/core/costing/earnings';
import { checkDigits } from '@brunoise/core/costing/precision';
import type { CostedRecipe } from '@brunoise/core/margins/reach';
import { standingOf } from '@brunoise/core/margins/standing';
import { toRatio } from '@brunoise/core/numbers/exact';
import { insertRows } from '../db/sql';
import { recipesAbove, type Sources } from '../recipes/graph';
import { inSlices, mapInSlices } from '../slices';
import type { Work } from '../work';
import { RecipeCosts, type CostRecord } from './entities';
import { openRecipes } from './open';

interface Costing {
  recipes: readonly CostedRecipe[];
  costOf(recipe: CostedRecipe): Cost;
  earningsOf(recipe: CostedRecipe): Earnings;
}

export async function storeCosts(work: Work, costing: Costing): Promise<void> {
  assert(work.effect === 'costing', "Costs change only under the organization's lock.");
  const records = await mapInSlices(costing.recipes, (recipe): CostRecord => {
    const { total, complete } = costing.costOf(recipe);
    checkDigits(recipe.name, total);
    return {
      recipe_id: recipe.id,
      org_id: work.orgId,
      exact_total_cost: toRatio(total),
      complete,
      standing: recipe.type === 'dish' ? standingOf(costing.earningsOf(recipe)) : null,
    };
  });
  await insertRows(work.db, RecipeCosts, records, ['recipe_id']);
}

/** Stores fresh costs for everything that the changed recipes and ingredients reach. */
export async function recost(work: Work, changed: Sources): Promise<void> {
  const affected = await recipesAbove(work, changed);
  if (affected.length === 0) return;
  const contents = await openRecipes(work, affected);
  const book = new Book(contents);
  await inSlices(book.costAll());
  await storeCosts(work, {
    recipes: contents.recipes.filter((recipe) => 'lines' in recipe),
    costOf: ({ id }) => book.costOf(id),
    earningsOf: (recipe) => earningsOf(recipe, book.costOf(recipe.id)),
  });
}
