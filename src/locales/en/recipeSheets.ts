export const recipeSheets = {} as const;
