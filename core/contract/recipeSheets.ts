import type { Calls } from './call';

export const recipeSheetCalls = {} as const satisfies Calls;
