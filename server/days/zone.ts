import { Temporal } from 'temporal-polyfill';

/** The date, as `YYYY-MM-DD`, that an instant has in a time zone. */
export function dateIn(timezone: string, instant: Date): string {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime())
    .toZonedDateTimeISO(timezone)
    .toPlainDate()
    .toString();
}

/** The instant at which a date begins in a time zone. */
export function startOfDate(timezone: string, date: string): Date {
  return new Date(Temporal.PlainDate.from(date).toZonedDateTime(timezone).epochMilliseconds);
}
