import type { ingredientCalls } from '@brunoise/core/contract/ingredients';
import { deleteOrArchive } from '../db/removal';
import type { Handlers } from '../http/handlers';
import { refuseIfUsed } from '../recipes/removal';
import { Ingredients } from './entities';
import { getIngredient, listIngredients } from './read';
import { createIngredient, updateIngredient } from './save';

export const ingredientRoutes: Handlers<typeof ingredientCalls> = {
  listIngredients: (work, { query }) => listIngredients(work, query),
  createIngredient: (work, { body }) => createIngredient(work, body),
  getIngredient: (work, { params }) => getIngredient(work, params.id),
  updateIngredient: (work, { params, body }) => updateIngredient(work, params.id, body),
  async deleteIngredient(work, { params: { id } }) {
    await refuseIfUsed(work, await getIngredient(work, id));
    return deleteOrArchive(work.db, Ingredients, id);
  },
  async restoreIngredient(work, { params: { id } }) {
    await work.db.update(Ingredients, { id }, { archived: false });
    return getIngredient(work, id);
  },
};
