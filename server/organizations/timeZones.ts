import { distinct } from '@brunoise/core/collections';
import { Temporal } from 'temporal-polyfill';
import { rows } from '../db/sql';
import type { Work } from '../work';

/** A zone's IANA name as it is properly spelt, or null. An offset is none: it has no clock changes. */
export function timeZoneNamed(name: string): string | null {
  if (!/^[a-z][\w/+-]*$/i.test(name)) return null;
  try {
    return new Temporal.ZonedDateTime(0n, name).timeZoneId;
  } catch {
    return null;
  }
}

let known: string[] | undefined;

/** Node lists some zones only by a former name, such as Calcutta, so PostgreSQL's are added. */
export async function timeZoneNames({ db }: Work): Promise<string[]> {
  if (known) return known;
  const listed = Intl.supportedValuesOf('timeZone');
  const others = await rows<{ name: string }>(
    db,
    `SELECT name FROM pg_timezone_names
     WHERE name ~ '^(Africa|America|Asia|Atlantic|Europe|Pacific)/' AND name <> ALL ($1)`,
    [listed],
  );
  known = distinct([...listed, ...others.map(({ name }) => timeZoneNamed(name)), 'UTC']).sort();
  return known;
}
