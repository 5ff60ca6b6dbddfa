import { dayAt, wallClockAt } from '@brunoise/core/schedule/calendar';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useCall } from './calls';
import { useFormat } from './useFormat';
import { useIdentity } from './useIdentity';
import { useFromClock } from './useNow';

/** Days and times at the member's location, whatever zone the device is set to. */
export interface KitchenClock {
  /** Turns by itself at the day's end, also with no connection. */
  today: string;
  dayOf(instant: string): string;
  /** `14:05`. */
  time(instant: string): string;
  /** `8 Jan 2027, 14:05`. */
  moment(instant: string): string;
}

/** What was worked out from queries, with their loading state. */
export type Derived<T> = Pick<UseQueryResult, 'error' | 'isPaused'> & {
  data: T | undefined;
  refetch(): unknown;
};

const REFRESH_MS = 10 * 60_000;

export function useKitchenClock(): Derived<KitchenClock> {
  const format = useFormat();
  const {
    data: calendar,
    error,
    isPaused,
    refetch,
  } = useCall(
    'getCalendar',
    { params: { id: useIdentity().location.id } },
    { offline: true, staleTime: REFRESH_MS, refetchInterval: REFRESH_MS },
  );
  const today = useFromClock((now) => calendar && dayAt(calendar, now));

  const data = useMemo((): KitchenClock | undefined => {
    if (!calendar || !today) return undefined;
    return {
      today,
      dayOf: (instant) => dayAt(calendar, Date.parse(instant)),
      time: (instant) => wallClockAt(calendar, Date.parse(instant)).time,
      moment(instant) {
        const { date, time } = wallClockAt(calendar, Date.parse(instant));
        return `${format.day(date)}, ${time}`;
      },
    };
  }, [calendar, today, format]);

  // A calendar holds for a month, so a failed refresh is no news.
  return { data, error: data ? null : error, isPaused: !data && isPaused, refetch };
}
