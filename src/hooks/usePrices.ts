import type { PriceEntry } from '@brunoise/core/contract/prices';
import type { UseQueryResult } from '@tanstack/react-query';
import { useList, useSave, type Save } from './calls';

/** An ingredient's ledger, the latest first. */
export function usePrices(ingredientId: string): UseQueryResult<PriceEntry[]> {
  return useList('listPrices', { params: { id: ingredientId }, query: {} });
}

export function useAddPrice(): Save<'addPrice'> {
  return useSave('addPrice');
}

export function useVoidPrice(): Save<'voidPrice'> {
  return useSave('voidPrice');
}

export function useAdoptPrice(): Save<'adoptPrice'> {
  return useSave('adoptPrice');
}
