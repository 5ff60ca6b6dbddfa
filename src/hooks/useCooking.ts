import { byId } from '@brunoise/core/collections';
import type { CookingRecipe, FloorItem } from '@brunoise/core/contract/cooking';
import { sortByName } from '@brunoise/core/text';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { CallReply } from '@/services/backend';
import { useCall, useList } from './calls';
import { derived, type Loading } from './loading';
import { useIdentity } from './useIdentity';

const NAMES = { offline: true, select: sortByName<FloorItem> };

export function useFloorRecipes(): UseQueryResult<FloorItem[]> {
  return useList('listFloorRecipes', { query: {} }, NAMES);
}

export function useFloorIngredients(): UseQueryResult<FloorItem[]> {
  return useList('listFloorIngredients', { query: {} }, NAMES);
}

/** Reads what is on the device, and fetches only when asked: not after every save in the app. */
export const KEPT = { offline: true, enabled: false };

type Names = UseQueryResult<FloorItem[]>;

export function useKeptNames(): [recipes: Names, ingredients: Names] {
  return [
    useList('listFloorRecipes', { query: {} }, KEPT),
    useList('listFloorIngredients', { query: {} }, KEPT),
  ];
}

export function useKeptBook(): UseQueryResult<CallReply<'getCookingBook'>> {
  const query = { location_id: useIdentity().location.id };
  return useCall('getCookingBook', { query }, KEPT);
}

export interface RecipeToCook {
  recipe: CookingRecipe;
  /** Holds every recipe under it. */
  book: ReadonlyMap<string, CookingRecipe>;
}

/** A recipe as the server has it or, until that answers, as it was fetched ahead. */
export function useCooking(id: string | null | undefined): Loading<RecipeToCook> {
  const ahead = useKeptBook();
  const own = useCall(
    'getCooking',
    { params: { id: id ?? '' } },
    { offline: true, enabled: Boolean(id) },
  );
  const kept = ahead.data?.recipes;
  const opened = own.data;
  const keptIsNewer = ahead.dataUpdatedAt > own.dataUpdatedAt;

  const data = useMemo(() => {
    const sources = [opened && [opened, ...opened.sub_recipes], kept];
    for (const recipes of keptIsNewer ? sources.reverse() : sources) {
      const recipe = recipes?.find((candidate) => candidate.id === id);
      if (recipes && recipe) return { recipe, book: byId(recipes) };
    }
    return undefined;
  }, [id, kept, opened, keptIsNewer]);

  return derived(own, data);
}
