import assert from 'node:assert';
import { distinct } from '@brunoise/core/collections';
import { Book, type BookRecipe } from '@brunoise/core/costing/book';
import { toRatio } from '@brunoise/core/numbers/exact';
import { insertRows, rows } from '../db/sql';
import { findIngredients } from '../ingredients/read';
import { linesOf, recipesAbove, type Sources } from '../recipes/graph';
import { mapInSlices } from '../slices';
import type { Work } from '../work';
import { RecipeCosts } from './entities';

/** A book that costs these recipes from their lines, and takes the others' stored costs as settled. */
async function openBook(work: Work, recipeIds: string[]): Promise<Book> {
  const lines = await linesOf(work, recipeIds);
  const allLines = [...lines.values()].flat();
  const recipes = await rows<BookRecipe>(
    work.db,
    `SELECT id, yield_qty, yield_unit, portions, grams_per_piece, grams_per_ml, custom_units, c.*
     FROM recipes r LEFT JOIN LATERAL (
       SELECT exact_total_cost, complete FROM recipe_costs WHERE recipe_id = r.id LIMIT 1
     ) c ON true
     WHERE id = ANY ($1)`,
    [distinct([...recipeIds, ...allLines.map((line) => line.sub_recipe_id)])],
  );
  const open = new Set(recipeIds);
  return new Book({
    ingredients: await findIngredients(work, distinct(allLines.map((line) => line.ingredient_id))),
    recipes: recipes.map((recipe) =>
      open.has(recipe.id) ? { ...recipe, lines: lines.get(recipe.id) ?? [] } : recipe,
    ),
  });
}

/** Stores fresh costs for everything that the changed recipes and ingredients reach. */
export async function recost(work: Work, changed: Sources): Promise<void> {
  assert(work.effect === 'costing', "Costs change only under the organization's lock.");
  const affected = await recipesAbove(work, changed);
  if (affected.length === 0) return;
  const book = await openBook(work, affected);
  const costs = await mapInSlices(affected, (recipe_id) => {
    const { total, complete } = book.costOf(recipe_id);
    return { recipe_id, org_id: work.orgId, exact_total_cost: toRatio(total), complete };
  });
  await insertRows(work.db, RecipeCosts, costs, ['recipe_id']);
}
