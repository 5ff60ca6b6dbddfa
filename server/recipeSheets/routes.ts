import type { recipeSheetCalls } from '@brunoise/core/contract/recipeSheets';
import type { Handlers } from '../http/handlers';
import { exportIngredients } from './exportIngredients';
import { exportRecipes } from './exportRecipes';
import { importRecipes } from './import';
import { recipeTemplate } from './template';

export const recipeSheetRoutes: Handlers<typeof recipeSheetCalls> = {
  importRecipes: (work, { body }) => importRecipes(work, body),
  exportRecipes: (work, { query }) => exportRecipes(work, query.decimal_mark),
  getRecipeTemplate: async (_work, { query }) => recipeTemplate(query.decimal_mark),
  exportIngredients: (work, { query }) => exportIngredients(work, query.decimal_mark),
};
