import { inUse } from '@brunoise/core/contract/errors';
import type { Removal } from '@brunoise/core/contract/fields';
import type { Recipe } from '@brunoise/core/contract/recipes';
import { Any } from 'typeorm';
import { deleteOrArchive } from '../db/removal';
import { rows } from '../db/sql';
import { Ingredients } from '../ingredients/entities';
import type { Work } from '../work';
import { Recipes } from './entities';
import { getRecipe, loadTree } from './read';

/** Refuses to remove an ingredient or a recipe that live recipes use, and names them. */
export async function refuseIfUsed(
  work: Work,
  { id, name }: { id: string; name: string },
): Promise<void> {
  const users = await rows<{ name: string }>(
    work.db,
    `SELECT name FROM recipes WHERE NOT archived AND id = ANY (ARRAY(
       SELECT recipe_id FROM recipe_lines WHERE ingredient_id = $1 OR sub_recipe_id = $1
     )) ORDER BY name`,
    [id],
  );
  if (users.length > 0)
    throw inUse(
      name,
      users.map((user) => user.name),
    );
}

export async function deleteRecipe(work: Work, id: string): Promise<Removal> {
  await refuseIfUsed(work, await getRecipe(work, id));
  return deleteOrArchive(work.db, Recipes, id);
}

export async function archiveRecipe(work: Work, id: string): Promise<Recipe> {
  const recipe = await getRecipe(work, id);
  await refuseIfUsed(work, recipe);
  await work.db.update(Recipes, { id }, { archived: true });
  return { ...recipe, archived: true };
}

/** Restores all that the recipe uses too, so that no live recipe names an archived thing. */
export async function restoreRecipe(work: Work, id: string): Promise<Recipe> {
  const { recipes, ingredients } = await loadTree(work, [id]);
  const archivedIds = (items: Removal[]): string[] =>
    items.flatMap((item) => (item.archived ? item.id : []));
  await work.db.update(Recipes, { id: Any(archivedIds(recipes)) }, { archived: false });
  await work.db.update(Ingredients, { id: Any(archivedIds(ingredients)) }, { archived: false });
  return getRecipe(work, id);
}
