import { cookingRecipe, type CookingRecipe } from '@brunoise/core/contract/cooking';
import { distinct } from '@brunoise/core/collections';
import { rows } from '../../db/sql';
import { recipesBelow } from '../../recipes/graph';
import type { Work } from '../../work';
import { findCookingRecipes } from './read';
import { dayOf } from '../../days/locationDay';
import { workplace } from '../../organizations/identity';

/** Over a thousand recipes. A phone reads them back at every start, so they must stay few. */
const MOST_BYTES = 2_000_000;
/** More than would fit, however short they are. */
const MOST_RECIPES = 8000;
const RECIPES_AT_ONCE = 40;
const PLANNED_WITHIN_DAYS = 30;

/** What is planned nearest to today, then dishes, then sub-recipes, the last changed first. */
async function likeliestRecipes(work: Work, locationId: string): Promise<string[]> {
  const date = dayOf(await workplace(work, locationId), work.now);
  const planned = await rows<{ id: string }>(
    work.db,
    `SELECT recipe_id AS id FROM mise_items
     WHERE location_id = $1 AND date BETWEEN $2::date - $3::int AND $2::date + $3::int
     GROUP BY recipe_id ORDER BY min(abs(date - $2::date)), recipe_id`,
    [locationId, date, PLANNED_WITHIN_DAYS],
  );
  const others = await rows<{ id: string }>(
    work.db,
    `SELECT id FROM recipes WHERE org_id = $1 AND NOT archived
     ORDER BY type = 'sub', updated_at DESC, id LIMIT $2`,
    [work.orgId, MOST_RECIPES],
  );
  return distinct([...planned, ...others].map(({ id }) => id));
}

/** The recipes that a phone keeps for cooking offline. Each comes with all that lies under it. */
export async function getCookingBook(work: Work, locationId: string): Promise<CookingRecipe[]> {
  const wanted = await likeliestRecipes(work, locationId);
  const loaded = new Map<string, CookingRecipe>();
  const packed = new Set<CookingRecipe>();
  let room = MOST_BYTES;

  // Sub-recipes go in first, so the book is whole wherever the room runs out.
  const pack = (id: string | null): void => {
    const recipe = loaded.get(id ?? '');
    if (!recipe || packed.has(recipe) || room < 0) return;
    recipe.lines.forEach((line) => pack(line.sub_recipe_id));
    room -= Buffer.byteLength(JSON.stringify(recipe));
    if (room >= 0) packed.add(recipe);
  };

  for (let from = 0; from < wanted.length && room >= 0; from += RECIPES_AT_ONCE) {
    const next = wanted.slice(from, from + RECIPES_AT_ONCE).filter((id) => !loaded.has(id));
    if (next.length === 0) continue;
    const unread = (await recipesBelow(work, next)).filter((id) => !loaded.has(id));
    for (const recipe of await findCookingRecipes(work, unread)) {
      loaded.set(recipe.id, cookingRecipe.parse(recipe));
    }
    next.forEach(pack);
  }
  return [...packed];
}
