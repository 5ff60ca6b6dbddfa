import type { Trial } from '@brunoise/core/contract/margins';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { CallName } from '@brunoise/core/contract/index';
import type { CallReply } from '@/services/backend';
import { keyOf, useCall, useSave, type Save } from './calls';
import { useServices } from './useServices';

type Read<Name extends CallName> = UseQueryResult<CallReply<Name>>;

export function useCostChange(id: string): Read<'getCostChange'> {
  return useCall('getCostChange', { params: { id } });
}

export function useCostHistory(id: string): Read<'getCostHistory'> {
  return useCall('getCostHistory', { params: { id } });
}

export function useFixes(id: string): Read<'getFixes'> {
  return useCall('getFixes', { params: { id } });
}

export function useUndoMenuPrice(): Save<'undoMenuPrice'> {
  return useSave('undoMenuPrice');
}

export function usePriceLimit(id: string): Read<'getPriceLimit'> {
  return useCall('getPriceLimit', { params: { id } });
}

export function useIngredientUses(id: string): Read<'getIngredientUses'> {
  return useCall('getIngredientUses', { params: { id } });
}

export function useMenuSummary(): Read<'getMenuSummary'> {
  return useCall('getMenuSummary', {});
}

export function useMenuGaps(): Read<'getMenuGaps'> {
  return useCall('getMenuGaps', {});
}

const TYPING_PAUSE_MS = 250;

/** Follows prices as they are typed. The last answer stays as a placeholder until the next. */
export function useWhatIf(prices: Trial[]): Read<'tryPrices'> {
  const { backend } = useServices();
  const input = { body: { prices } };
  return useQuery({
    queryKey: keyOf('tryPrices', input),
    async queryFn({ signal }) {
      await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
      if (signal.aborted) throw new Error('Other prices have been typed since.');
      return backend.tryPrices(input);
    },
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
