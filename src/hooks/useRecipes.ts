import { allPages } from '@brunoise/core/contract/paging';
import type { Recipe, RecipeRow, RecipeTree } from '@brunoise/core/contract/recipes';
import { nameKey } from '@brunoise/core/paste/names';
import { inputOf, type RecipeDraft } from '@brunoise/core/recipes/draft';
import { baseUnitFor, type DraftLine } from '@brunoise/core/recipes/draftLine';
import { sortByName } from '@brunoise/core/text';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Backend } from '@/services/backend';
import {
  keyOf,
  refreshAfter,
  useCall,
  useList,
  useSave,
  type ReadOptions,
  type Save,
} from './calls';
import { useServices } from './useServices';

export function useRecipes(
  archived = false,
  onHead?: (recipes: RecipeRow[]) => void,
): UseQueryResult<RecipeRow[]> {
  return useList('listRecipes', { query: { archived } }, { select: sortByName, onHead });
}

export function useRecipe(id: string, options?: ReadOptions<Recipe>): UseQueryResult<Recipe> {
  return useCall('getRecipe', { params: { id } }, options);
}

export function useRecipeTree(id: string): UseQueryResult<RecipeTree> {
  return useCall('getRecipeTree', { params: { id } });
}

export function useUpdateRecipe(): Save<'updateRecipe'> {
  return useSave('updateRecipe');
}

export function useArchiveRecipe(): Save<'archiveRecipe'> {
  return useSave('archiveRecipe');
}

export function useRestoreRecipe(): Save<'restoreRecipe'> {
  return useSave('restoreRecipe');
}

export function useDeleteRecipe(): Save<'deleteRecipe'> {
  return useSave('deleteRecipe');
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

/** Makes the ingredients that lines only name, and gives their ids by `nameKey`. */
async function makeIngredients(backend: Backend, lines: DraftLine[]): Promise<Map<string, string>> {
  const named = lines.filter((line) => !line.ingredient_id && !line.sub_recipe_id);
  if (named.length === 0) return new Map();
  // The server is asked, not the cache: an earlier save may have made some and lost its reply.
  const known = await allPages((cursor) => backend.listIngredients({ query: { cursor } }));
  const ids = new Map(known.map(({ name, id }) => [nameKey(name), id]));
  for (const { name, unit } of named) {
    if (ids.has(nameKey(name))) continue;
    const { id } = await backend.createIngredient({ body: { name, base_unit: baseUnitFor(unit) } });
    ids.set(nameKey(name), id);
  }
  return ids;
}

interface DraftSave {
  draft: RecipeDraft;
  /** Knowingly replaces what a colleague saved meanwhile. */
  over: boolean;
}

/** Saves the editor's draft: over the recipe with this id, or as a new one. */
export function useSaveDraft(id?: string): UseMutationResult<Recipe, Error, DraftSave> {
  const { backend, queryClient } = useServices();
  return useMutation({
    async mutationFn({ draft, over }: DraftSave) {
      const ids = await makeIngredients(backend, draft.lines);
      const body = inputOf(draft, (name) => ids.get(nameKey(name)) ?? null);
      if (!id) return backend.createRecipe({ body });
      const params = { id };
      const { revision } = over ? await backend.getRecipe({ params }) : draft;
      return backend.updateRecipe({ params, body: { ...body, revision } });
    },
    // The page that comes next must not show the old cost while it loads the new one.
    onSuccess: (saved) =>
      void queryClient.resetQueries({
        queryKey: keyOf('getRecipeTree', { params: { id: saved.id } }),
      }),
    onSettled: () => void refreshAfter(queryClient, 'updateRecipe'),
  });
}
