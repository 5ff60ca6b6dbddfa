import { byId } from '@brunoise/core/collections';
import { addDays, MINUTE_MS } from '@brunoise/core/schedule/dates';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useCall, useList } from './calls';
import { KEPT, useKeptBook, useKeptNames } from './useCooking';
import { useIdentity } from './useIdentity';
import { useOnline } from './useOnline';

/** Leaves the connection to the screen in view first. */
const HEAD_START_MS = 1500;
const LISTS_MS = MINUTE_MS;
const BOOK_MS = 15 * MINUTE_MS;

/** Fetches a query when the app opens, and at this age. A failure is tried again a minute later. */
function useRenewal(
  { dataUpdatedAt, errorUpdatedAt, refetch }: UseQueryResult,
  ageMs: number,
): void {
  const online = useOnline();
  const [openedAt] = useState(Date.now);
  useEffect(() => {
    if (!online) return;
    const staleAt = dataUpdatedAt < openedAt ? 0 : dataUpdatedAt + ageMs;
    const due = Math.max(staleAt, errorUpdatedAt + MINUTE_MS);
    const timer = setTimeout(
      () => refetch({ cancelRefetch: false }),
      Math.max(HEAD_START_MS, due - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [online, openedAt, dataUpdatedAt, errorUpdatedAt, ageMs, refetch]);
}

/** Keeps on the device what a shift needs with no signal, whichever screens were opened before. */
export function useFetchAhead(today: string): void {
  const here = { location_id: useIdentity().location.id };
  const mise = useList('listMiseItems', { query: { ...here, date: today } }, KEPT);
  useRenewal(mise, LISTS_MS);
  useRenewal(useList('listWaste', { query: { ...here, date: today } }, KEPT), LISTS_MS);

  // The day may turn while there is no signal.
  const tomorrow = { query: { ...here, date: addDays(today, 1) } };
  useRenewal(useList('listMiseItems', tomorrow, KEPT), BOOK_MS);
  useRenewal(useList('listWaste', tomorrow, KEPT), BOOK_MS);

  useRenewal(useCall('getRecentWaste', { query: here }, KEPT), BOOK_MS);
  const [recipes, ingredients] = useKeptNames();
  useRenewal(recipes, BOOK_MS);
  useRenewal(ingredients, BOOK_MS);

  const book = useKeptBook();
  const kept = useMemo(() => byId(book.data?.recipes ?? []), [book.data]);
  const lacksPlanned = mise.data?.some(({ recipe_id }) => recipe_id && !kept.has(recipe_id));
  useRenewal(book, lacksPlanned ? LISTS_MS : BOOK_MS);
}
