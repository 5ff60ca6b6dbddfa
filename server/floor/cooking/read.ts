import { byId, distinct } from '@brunoise/core/collections';
import type { Cooking } from '@brunoise/core/contract/cooking';
import { notFound } from '@brunoise/core/contract/errors';
import { itemOf } from '@brunoise/core/costing/line';
import { Any } from 'typeorm';
import { rows } from '../../db/sql';
import { Recipes } from '../../recipes/entities';
import { linesOf, recipesBelow } from '../../recipes/graph';
import type { Work } from '../../work';

/** These recipes with their lines named. It reads no table that holds money. */
export async function findCookingRecipes(
  work: Work,
  ids: string[],
): Promise<Omit<Cooking, 'sub_recipes'>[]> {
  const lines = await linesOf(work, ids);
  const used = [...lines.values()].flat();
  const named = byId(
    await rows<{ id: string; name: string }>(
      work.db,
      `SELECT id, name FROM ingredients WHERE id = ANY ($1)
       UNION ALL SELECT id, name FROM recipes WHERE id = ANY ($2)`,
      [
        distinct(used.map((line) => line.ingredient_id)),
        distinct(used.map((line) => line.sub_recipe_id)),
      ],
    ),
  );
  const recipes = await work.db.findBy(Recipes, { id: Any(ids) });
  return recipes.map((recipe) => ({
    ...recipe,
    lines: (lines.get(recipe.id) ?? []).map((line) => ({
      ...line,
      name: named.get(itemOf(line))?.name ?? '',
    })),
  }));
}

export async function getCooking(work: Work, id: string): Promise<Cooking> {
  const tree = await findCookingRecipes(work, await recipesBelow(work, [id]));
  const recipe = tree.find((found) => found.id === id);
  if (!recipe) throw notFound('recipe');
  return { ...recipe, sub_recipes: tree.filter((found) => found !== recipe) };
}
