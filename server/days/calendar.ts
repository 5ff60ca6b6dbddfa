import type { Calendar } from '@brunoise/core/contract/calendar';
import { addDays, DAY_MS, eachDate } from '@brunoise/core/schedule/dates';
import { Temporal } from 'temporal-polyfill';
import { Organizations } from '../organizations/entities';
import type { Work } from '../work';
import { dayOf, dayStart, type DayRule } from './locationDay';

/** Longer than a phone stays signed in without a connection. */
const DAYS_EACH_WAY = 32;
const NANOSECONDS_A_MINUTE = 60e9;

function offsetsBetween(timezone: string, from: number, to: number): Calendar['offsets'] {
  const offsets: Calendar['offsets'] = [];
  let change: Temporal.ZonedDateTime | null =
    Temporal.Instant.fromEpochMilliseconds(from).toZonedDateTimeISO(timezone);
  while (change && change.epochMilliseconds <= to) {
    offsets.push({
      from: new Date(change.epochMilliseconds).toISOString(),
      minutes: change.offsetNanoseconds / NANOSECONDS_A_MINUTE,
    });
    change = change.getTimeZoneTransition('next');
  }
  return offsets;
}

/** The days around today, and the clock changes for as far back as there can be records. */
export async function calendarOf({ db, orgId, now }: Work, rule: DayRule): Promise<Calendar> {
  const { created_at } = await db.findOneByOrFail(Organizations, { id: orgId });
  const today = dayOf(rule, now);
  const dates = eachDate(addDays(today, -DAYS_EACH_WAY), addDays(today, DAYS_EACH_WAY));
  const margin = DAYS_EACH_WAY * DAY_MS;
  const earliest = Math.min(Date.parse(created_at), now.getTime());
  return {
    days: dates.map((date) => ({ date, from: dayStart(rule, date).toISOString() })),
    offsets: offsetsBetween(rule.timezone, earliest - margin, now.getTime() + margin),
  };
}
