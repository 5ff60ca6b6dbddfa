import type { recipeSheetCalls } from '@brunoise/core/contract/recipeSheets';
import type { Handlers } from '../http/handlers';

export const recipeSheetRoutes: Handlers<typeof recipeSheetCalls> = {};
