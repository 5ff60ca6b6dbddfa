import { invalid, notFound } from '@brunoise/core/contract/errors';
import type { Fixes } from '@brunoise/core/contract/margins';
import type { Recipe } from '@brunoise/core/contract/recipes';
import { Book } from '@brunoise/core/costing/book';
import { savedCost } from '@brunoise/core/costing/earnings';
import { findFixes, suggestPrice, type Quote } from '@brunoise/core/margins/fixes';
import { exact, toDecimalOrNull } from '@brunoise/core/numbers/exact';
import { MoreThan } from 'typeorm';
import { rows } from '../db/sql';
import { priceDay } from '../prices/day';
import { getRecipe, loadTree } from '../recipes/read';
import { saveRecipe } from '../recipes/save';
import { inSlices } from '../slices';
import type { Work } from '../work';
import { Pricings } from './entities';
import { latestPricings } from './pricings';

export async function getSuggestedPrice(
  work: Work,
  id: string,
  step: string,
): Promise<string | null> {
  const recipe = await getRecipe(work, id);
  if (recipe.type !== 'dish') return null;
  return toDecimalOrNull(suggestPrice(recipe, savedCost(recipe), exact(step)));
}

async function findQuotes(work: Work, ingredientIds: readonly string[]): Promise<Quote[]> {
  return rows<Quote>(
    work.db,
    `SELECT e.*, s.name AS supplier_name
     FROM supplier_products p,
       LATERAL (SELECT name FROM suppliers WHERE id = p.supplier_id AND NOT archived LIMIT 1) s,
       LATERAL (
         SELECT id, ingredient_id, effective_on, price, qty, unit FROM price_entries
         WHERE ingredient_id = p.ingredient_id AND supplier_product_id = p.id
           AND effective_on <= $2 AND voided_at IS NULL
         ORDER BY effective_on DESC, seq DESC LIMIT 1
       ) e
     WHERE p.ingredient_id = ANY ($1) AND NOT p.archived`,
    [ingredientIds, (await priceDay(work)).today],
  );
}

export async function getFixes(work: Work, id: string): Promise<Fixes> {
  const book = new Book(await loadTree(work, [id]));
  const recipe = book.recipes.get(id);
  if (!recipe) throw notFound('recipe');
  return inSlices(findFixes(recipe, book, await findQuotes(work, [...book.ingredients.keys()])));
}

/** Unlike typing the old price again, this leaves no trace: the dish counts as priced back then. */
export async function undoMenuPrice(work: Work, id: string, revision: number): Promise<Recipe> {
  const recipe = await getRecipe(work, id);
  const [, earlier] = await latestPricings(work, id);
  if (!earlier) throw invalid(`${recipe.name} has had no other menu price.`);
  const { selling_price, price_includes_vat, version_seq } = earlier;
  const saved = await saveRecipe(work, { ...recipe, selling_price, price_includes_vat, revision });
  await work.db.delete(Pricings, { recipe_id: id, version_seq: MoreThan(version_seq) });
  return saved;
}
