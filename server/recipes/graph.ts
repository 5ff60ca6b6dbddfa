import { append, distinct, groupBy } from '@brunoise/core/collections';
import type { RecipeLine } from '@brunoise/core/contract/recipes';
import type { Line } from '@brunoise/core/costing/line';
import { rows } from '../db/sql';
import type { Work } from '../work';

export interface Sources {
  recipeIds?: readonly string[];
  ingredientIds?: readonly string[];
}

// Each step is an index look-up per recipe, so the work follows the answer's size, not the book's.
async function reach(
  work: Work,
  start: string,
  step: string,
  params: unknown[],
): Promise<string[]> {
  const found = await rows<{ id: string }>(
    work.db,
    `WITH RECURSIVE reached (id) AS (${start} UNION SELECT unnest(ARRAY(${step})) FROM reached)
     SELECT id FROM reached`,
    params,
  );
  return found.map(({ id }) => id);
}

/** These recipes, and all that use one of them or of these ingredients, at any depth. */
export function recipesAbove(
  work: Work,
  { recipeIds = [], ingredientIds = [] }: Sources,
): Promise<string[]> {
  return reach(
    work,
    'SELECT unnest($1::uuid[]) UNION SELECT recipe_id FROM recipe_lines WHERE ingredient_id = ANY ($2)',
    'SELECT recipe_id FROM recipe_lines WHERE sub_recipe_id = reached.id',
    [recipeIds, ingredientIds],
  );
}

/** These recipes, and all that they use, at any depth. */
export function recipesBelow(work: Work, recipeIds: readonly string[]): Promise<string[]> {
  return reach(
    work,
    'SELECT unnest($1::uuid[])',
    'SELECT sub_recipe_id FROM recipe_lines WHERE recipe_id = reached.id AND ingredient_id IS NULL',
    [recipeIds],
  );
}

/** Each recipe's lines in their order. A recipe without lines has no entry. */
export async function linesOf(
  work: Work,
  recipeIds: readonly string[],
): Promise<Map<string, RecipeLine[]>> {
  const lines = await rows<RecipeLine & { recipe_id: string }>(
    work.db,
    `SELECT recipe_id, ingredient_id, sub_recipe_id, qty, unit, as_bought, note
     FROM recipe_lines WHERE recipe_id = ANY ($1) ORDER BY recipe_id, position`,
    [recipeIds],
  );
  return groupBy(lines, (line) => line.recipe_id);
}

/** The lines that lead to one of these ingredients, directly or through recipes, by their recipe. */
export async function linesLeadingTo(
  work: Work,
  ingredientIds: readonly string[],
): Promise<Map<string, Line[]>> {
  const byRecipe = new Map<string, Line[]>();
  let [column, ids] = ['ingredient_id', ingredientIds];
  while (ids.length > 0) {
    const lines = await rows<Line & { recipe_id: string }>(
      work.db,
      `SELECT recipe_id, ${column}, qty, unit, as_bought FROM recipe_lines WHERE ${column} = ANY ($1)`,
      [ids],
    );
    column = 'sub_recipe_id';
    ids = distinct(lines.map((line) => line.recipe_id)).filter((id) => !byRecipe.has(id));
    for (const line of lines) append(byRecipe, line.recipe_id, line);
  }
  return byRecipe;
}
