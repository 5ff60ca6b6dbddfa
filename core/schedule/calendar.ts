import type { Calendar } from '../contract/calendar';
import { addDays, DAY_MS, MINUTE_MS } from './dates';

/** The last entry that has begun by a time, or the first if none has. */
function entryAt<T extends { from: string }>(entries: readonly T[], time: number): T {
  const next = entries.findIndex(({ from }) => Date.parse(from) > time);
  const entry = entries[next === -1 ? entries.length - 1 : Math.max(0, next - 1)];
  if (!entry) throw new Error('The calendar is empty.');
  return entry;
}

/** The location's day at a time. Beyond the calendar's ends, a day counts as 24 hours. */
export function dayAt({ days }: Calendar, time: number): string {
  const day = entryAt(days, time);
  const elapsed = time - Date.parse(day.from);
  const beyond = elapsed < 0 || day === days[days.length - 1];
  return beyond ? addDays(day.date, Math.floor(elapsed / DAY_MS)) : day.date;
}

/** What the location's wall clock shows: `YYYY-MM-DD` and `HH:mm`. */
export function wallClockAt({ offsets }: Calendar, time: number): { date: string; time: string } {
  const shown = new Date(time + entryAt(offsets, time).minutes * MINUTE_MS).toISOString();
  return { date: shown.slice(0, 10), time: shown.slice(11, 16) };
}
