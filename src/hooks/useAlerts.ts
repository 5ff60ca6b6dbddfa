import type { AlertPage, PriceAlert } from '@brunoise/core/contract/alerts';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { keyOf, useCall, useSave, type Save } from './calls';
import { useServices } from './useServices';

const DISHES_NAMED = 3;
const ALERTS_PER_PAGE = 50;
// Alerts also come from colleagues and from midnight, while Today stays open on the pass.
const RECHECK_MS = 60_000;

/** The latest first, a page at a time: a kitchen's alerts only grow. */
export function useAlerts(unseen: boolean): UseInfiniteQueryResult<InfiniteData<AlertPage>> {
  const { backend } = useServices();
  const query = { unseen, limit: ALERTS_PER_PAGE, most_affected: DISHES_NAMED };
  return useInfiniteQuery({
    queryKey: keyOf('listPriceAlerts', { query }),
    queryFn: ({ pageParam }) => backend.listPriceAlerts({ query: { ...query, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    subscribed: useIsFocused(),
  });
}

export function useLatestUnseenAlerts(): UseQueryResult<AlertPage> {
  const query = { unseen: true, limit: 3, most_affected: DISHES_NAMED };
  return useCall('listPriceAlerts', { query }, { refetchInterval: RECHECK_MS });
}

export function useAlert(id: string): UseQueryResult<PriceAlert> {
  return useCall('getPriceAlert', { params: { id } });
}

export function useMarkAlertSeen(): Save<'markAlertSeen'> {
  return useSave('markAlertSeen');
}

export function useMarkAlertsSeen(): Save<'markAlertsSeen'> {
  return useSave('markAlertsSeen');
}
