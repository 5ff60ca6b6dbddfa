import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { sortByName } from '@brunoise/core/text';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { keyOf, useCall, useList, useSave, type ReadOptions, type Save } from './calls';

export function useIngredients(archived = false): UseQueryResult<Ingredient[]> {
  return useList('listIngredients', { query: { archived } }, { select: sortByName });
}

export function useIngredient(
  id: string,
  options?: ReadOptions<Ingredient>,
): UseQueryResult<Ingredient> {
  return useCall('getIngredient', { params: { id } }, options);
}

/** Puts a saved ingredient into the list at once, so that a line that names it can be costed. */
function useListUpdate(): (saved: Ingredient) => void {
  const queryClient = useQueryClient();
  return (saved) =>
    queryClient.setQueryData<Ingredient[]>(
      keyOf('listIngredients', { query: { archived: saved.archived } }),
      (list) => list && [...list.filter(({ id }) => id !== saved.id), saved],
    );
}

export function useCreateIngredient(): Save<'createIngredient'> {
  return useSave('createIngredient', useListUpdate());
}

export function useUpdateIngredient(): Save<'updateIngredient'> {
  return useSave('updateIngredient', useListUpdate());
}

export function useDeleteIngredient(): Save<'deleteIngredient'> {
  return useSave('deleteIngredient');
}

export function useRestoreIngredient(): Save<'restoreIngredient'> {
  return useSave('restoreIngredient', useListUpdate());
}
