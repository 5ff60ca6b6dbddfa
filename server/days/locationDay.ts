import type { Location } from '@brunoise/core/contract/identity';
import { addDays } from '@brunoise/core/schedule/dates';
import { Temporal } from 'temporal-polyfill';
import { dateIn } from './zone';

export type DayRule = Pick<Location, 'timezone' | 'day_end_hour'>;

/**
 * When the clock shows `HH:mm` during a location's day, which in a late kitchen may be after
 * midnight. A time that a clock change skips comes an hour later, and one it repeats is the first.
 */
export function instantOn({ timezone, day_end_hour }: DayRule, date: string, time: string): Date {
  const calendarDate = Number(time.slice(0, 2)) < day_end_hour ? addDays(date, 1) : date;
  const local = Temporal.PlainDateTime.from(`${calendarDate}T${time}`);
  return new Date(local.toZonedDateTime(timezone).epochMilliseconds);
}

export function dayStart(rule: DayRule, date: string): Date {
  return instantOn(rule, date, `${String(rule.day_end_hour).padStart(2, '0')}:00`);
}

/** A day holds its start and not its end. */
export function dayBounds(rule: DayRule, date: string): { start: Date; end: Date } {
  return { start: dayStart(rule, date), end: dayStart(rule, addDays(date, 1)) };
}

/** The location's day that an instant falls in. */
export function dayOf(rule: DayRule, instant: Date): string {
  const date = dateIn(rule.timezone, instant);
  return instant < dayStart(rule, date) ? addDays(date, -1) : date;
}
