import { notFound } from '@brunoise/core/contract/errors';
import type { recipeCalls } from '@brunoise/core/contract/recipes';
import type { Handlers } from '../http/handlers';
import { getRecipe, listRecipes, loadTree } from './read';
import { archiveRecipe, deleteRecipe, restoreRecipe } from './removal';
import { createRecipe, saveRecipe } from './save';

export const recipeRoutes: Handlers<typeof recipeCalls> = {
  listRecipes: (work, { query }) => listRecipes(work, query),
  createRecipe: (work, { body: { client_id, ...input } }) => createRecipe(work, input, client_id),
  getRecipe: (work, { params }) => getRecipe(work, params.id),
  async getRecipeTree(work, { params }) {
    const tree = await loadTree(work, [params.id]);
    if (tree.recipes.length === 0) throw notFound('recipe');
    return tree;
  },
  updateRecipe: (work, { params, body }) => saveRecipe(work, { ...body, id: params.id }),
  deleteRecipe: (work, { params }) => deleteRecipe(work, params.id),
  archiveRecipe: (work, { params }) => archiveRecipe(work, params.id),
  restoreRecipe: (work, { params }) => restoreRecipe(work, params.id),
};
