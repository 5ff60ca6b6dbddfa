import { dayAt, wallClockAt } from '@brunoise/core/schedule/calendar';
import { useMemo } from 'react';
import { useCall } from './calls';
import type { Loading } from './loading';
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
  /** The time alone if the instant falls on that day, and otherwise the whole moment. */
  timeOn(date: string, instant: string): string;
}

const REFRESH_MS = 10 * 60_000;

export function useKitchenClock(): Loading<KitchenClock> {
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
    const clock: KitchenClock = {
      today,
      dayOf: (instant) => dayAt(calendar, Date.parse(instant)),
      time: (instant) => wallClockAt(calendar, Date.parse(instant)).time,
      moment(instant) {
        const { date, time } = wallClockAt(calendar, Date.parse(instant));
        return `${format.day(date)}, ${time}`;
      },
      timeOn: (date, instant) =>
        clock.dayOf(instant) === date ? clock.time(instant) : clock.moment(instant),
    };
    return clock;
  }, [calendar, today, format]);

  // A calendar holds for a month, so a failed refresh is no news.
  return { data, error: data ? null : error, isPaused: !data && isPaused, refetch };
}
