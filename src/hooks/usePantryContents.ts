import type { Ingredient } from '@brunoise/core/contract/ingredients';
import type { RecipeRow } from '@brunoise/core/contract/recipes';
import type { UseQueryResult } from '@tanstack/react-query';
import { useList } from './calls';

const IN_USE = { query: { archived: false } };

interface PantryContents {
  ingredients: UseQueryResult<Ingredient[]>;
  recipes: UseQueryResult<RecipeRow[]>;
}

/** All that a recipe's line can name. */
export function usePantryContents(options?: {
  enabled: boolean;
  staleTime: number;
  notifyOnChangeProps: [];
}): PantryContents {
  return {
    ingredients: useList('listIngredients', IN_USE, options),
    recipes: useList('listRecipes', IN_USE, options),
  };
}

/** Loads it while a recipe is being read, so that Edit opens at once. */
export function usePantryAhead(enabled: boolean): void {
  usePantryContents({ enabled, staleTime: Infinity, notifyOnChangeProps: [] });
}
