import { distinct } from '@brunoise/core/collections';
import { notFound } from '@brunoise/core/contract/errors';
import type { ArchivableQuery, Page } from '@brunoise/core/contract/paging';
import type { Recipe, RecipeRow, RecipeTree } from '@brunoise/core/contract/recipes';
import { recipeFigures, type RecipeFigures } from '@brunoise/core/costing/figures';
import { listPage, mapPage } from '../db/paging';
import { rows } from '../db/sql';
import { findIngredients } from '../ingredients/read';
import { mapInSlices } from '../slices';
import type { Work } from '../work';
import { linesOf, recipesBelow } from './graph';

type Stored<T> = Omit<T, keyof RecipeFigures | 'lines'>;

const ROW_COLUMNS = `
  r.id, r.name, r.type, r.yield_qty, r.yield_unit, r.portions, r.grams_per_piece, r.grams_per_ml,
  r.custom_units, r.photo_key, r.revision, r.archived, r.updated_at, t.selling_price,
  t.price_includes_vat, t.vat_pct, t.target_margin_pct, c.exact_total_cost, c.complete`;

// LIMIT keeps each a look-up by key. After a bulk import the statistics are stale, and a plain
// join is then planned as a loop over the whole table for every recipe.
const MONEY = `
  LATERAL (SELECT * FROM menu_terms WHERE recipe_id = r.id LIMIT 1) t,
  LATERAL (SELECT * FROM recipe_costs WHERE recipe_id = r.id LIMIT 1) c`;

export async function listRecipes(work: Work, query: ArchivableQuery): Promise<Page<RecipeRow>> {
  const page = await listPage<Stored<RecipeRow>>(work.db, query, {
    // Sorted first, so that only one page's costs are looked up.
    sql: `SELECT ${ROW_COLUMNS}
      FROM (SELECT * FROM recipes WHERE org_id = $1 AND archived = $2 ORDER BY name, id) r, ${MONEY}`,
    params: [work.orgId, query.archived],
    orderBy: ['name', 'id'],
  });
  return mapPage(page, (stored) => Object.assign(stored, recipeFigures(stored)));
}

/** Those of the ids that exist, archived or not. */
export async function findRecipes(work: Work, ids: readonly string[]): Promise<Recipe[]> {
  const lines = await linesOf(work, ids);
  const found = await rows<Stored<Recipe>>(
    work.db,
    `SELECT ${ROW_COLUMNS}, r.steps FROM recipes r, ${MONEY} WHERE r.id = ANY ($1)`,
    [ids],
  );
  return mapInSlices(found, (stored) =>
    Object.assign(stored, recipeFigures(stored), { lines: lines.get(stored.id) ?? [] }),
  );
}

export async function getRecipe(work: Work, id: string): Promise<Recipe> {
  const [recipe] = await findRecipes(work, [id]);
  if (!recipe) throw notFound('recipe');
  return recipe;
}

/** These recipes with every sub-recipe and ingredient under them, ready for a `Book`. */
export async function loadTree(work: Work, recipeIds: readonly string[]): Promise<RecipeTree> {
  const recipes = await findRecipes(work, await recipesBelow(work, recipeIds));
  const ingredientIds = distinct(
    recipes.flatMap(({ lines }) => lines.map((line) => line.ingredient_id)),
  );
  return { recipes, ingredients: await findIngredients(work, ingredientIds) };
}
