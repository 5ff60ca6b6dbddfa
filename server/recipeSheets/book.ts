import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { rows } from '../db/sql';
import { findIngredients } from '../ingredients/read';
import type { Work } from '../work';

interface Named {
  id: string;
  name: string;
}

function liveNames({ db, orgId }: Work, table: 'ingredients' | 'recipes'): Promise<Named[]> {
  return rows(db, `SELECT id, name FROM ${table} WHERE org_id = $1 AND NOT archived`, [orgId]);
}

export function liveRecipeNames(work: Work): Promise<Named[]> {
  return liveNames(work, 'recipes');
}

export async function liveIngredients(work: Work): Promise<Ingredient[]> {
  const live = await liveNames(work, 'ingredients');
  return findIngredients(
    work,
    live.map(({ id }) => id),
  );
}
