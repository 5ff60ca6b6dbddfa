import type { AlertPage, PriceAlert } from '@brunoise/core/contract/alerts';
import type { UseQueryResult } from '@tanstack/react-query';
import { keyOf, useCall, useSave, type Save } from './calls';
import { usePages, type Paged } from './usePages';
import { useServices } from './useServices';

const DISHES_NAMED = 3;
const ALERTS_PER_PAGE = 50;
// Alerts also come from colleagues and from midnight, while Today stays open on the pass.
const RECHECK_MS = 60_000;

/** The latest first, a page at a time: a kitchen's alerts only grow. */
export function useAlerts(unseen: boolean): Paged<AlertPage> {
  const { backend } = useServices();
  const query = { unseen, limit: ALERTS_PER_PAGE, most_affected: DISHES_NAMED };
  return usePages(keyOf('listPriceAlerts', { query }), (cursor) =>
    backend.listPriceAlerts({ query: { ...query, cursor } }),
  );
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
