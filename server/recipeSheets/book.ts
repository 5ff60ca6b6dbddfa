import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { rows } from '../db/sql';
import { findIngredients, ingredientNames } from '../ingredients/read';
import type { Work } from '../work';

export function liveRecipeNames({ db, orgId }: Work): Promise<{ id: string; name: string }[]> {
  return rows(db, 'SELECT id, name FROM recipes WHERE org_id = $1 AND NOT archived', [orgId]);
}

export async function liveIngredients(work: Work): Promise<Ingredient[]> {
  const live = await ingredientNames(work);
  return findIngredients(
    work,
    live.map(({ id }) => id),
  );
}
