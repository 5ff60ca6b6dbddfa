import type { Recipe, RecipeRow, RecipeTree } from '@brunoise/core/contract/recipes';
import { sortByName } from '@brunoise/core/text';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { refreshAfter, useCall, useList } from './calls';
import { useServices } from './useServices';

export function useRecipes(archived = false): UseQueryResult<RecipeRow[]> {
  return useList('listRecipes', { query: { archived } }, { select: sortByName });
}

export function useRecipeTree(id: string): UseQueryResult<RecipeTree> {
  return useCall('getRecipeTree', { params: { id } });
}

interface Amendment {
  id: string;
  change(recipe: Recipe): Recipe;
}

/** Makes one small change to a recipe as it now stands, from outside its editor. */
export function useAmendRecipe(): UseMutationResult<Recipe, Error, Amendment> {
  const { backend, queryClient } = useServices();
  return useMutation({
    async mutationFn({ id, change }: Amendment) {
      const params = { id };
      return backend.updateRecipe({ params, body: change(await backend.getRecipe({ params })) });
    },
    onSettled: () => refreshAfter(queryClient, 'updateRecipe'),
  });
}
