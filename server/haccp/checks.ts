import { groupBy } from '@brunoise/core/collections';
import { day } from '@brunoise/core/contract/fields';
import type { Check, Period } from '@brunoise/core/contract/haccpChecks';
import type { Page, PageQuery } from '@brunoise/core/contract/paging';
import { eachDate } from '@brunoise/core/schedule/dates';
import { occurrencesOn, type Occurrence } from '@brunoise/core/schedule/occurrences';
import { checkKey, judge } from '@brunoise/core/schedule/status';
import { createTimetable } from '../days/timetable';
import { badCursor } from '../db/paging';
import { rows } from '../db/sql';
import type { Work } from '../work';
import type { StoredRecord, TaskVersion } from './entities';
import { termsOf, withTerms, type SignedRecord } from './records';
import { findVersions } from './tasks';

/** About as many are read at once, so that a page costs the same in a kitchen of any size. */
const RECORDS_AT_ONCE = 300;

type Unsigned = Omit<Check, 'records' | 'status' | 'flagged'>;

function toUnsigned({ version, date, due_at, missed_at }: Occurrence<TaskVersion>): Unsigned {
  return {
    task_id: version.id,
    task_revision: version.revision,
    date,
    due_at,
    missed_at,
    ...termsOf(version),
  };
}

/** A signed check keeps the terms of its first sign-off, even if an edit took it off the plan. */
function checksOfDay(planned: Unsigned[], records: SignedRecord[], now: number): Check[] {
  const signed = groupBy(records, checkKey);
  const all = new Map([...planned, ...records.toReversed()].map((one) => [checkKey(one), one]));
  return [...all]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([key, check]) => judge({ records: signed.get(key) ?? [], ...check }, now));
}

/** A period's checks, a day at a time. Records are read as they are needed. */
export async function* checksByDay(
  work: Work,
  locationId: string,
  period: Period,
): AsyncGenerator<Check[]> {
  const versions = await findVersions(work, { location_id: locationId });
  const tasks = groupBy(versions, ({ id }) => id);
  if (tasks.size === 0) return;
  const timetable = createTimetable();
  const dailyTimes = [...tasks.values()].flatMap((task) => task.at(-1)?.due_times ?? []);
  const daysAtOnce = Math.ceil(RECORDS_AT_ONCE / dailyTimes.length);
  const datesLeft = eachDate(period.from, period.to);

  while (datesLeft.length > 0) {
    const dates = datesLeft.splice(0, daysAtOnce);
    const stored = await rows<StoredRecord>(
      work.db,
      'SELECT * FROM haccp_records WHERE location_id = $1 AND date BETWEEN $2 AND $3 ORDER BY seq',
      [locationId, dates[0], dates.at(-1)],
    );
    const signed = stored.map((record) => withTerms(record, tasks.get(record.task_id)));
    const records = groupBy(signed, ({ date }) => date);
    for (const date of dates) {
      const planned = [...tasks.values()].flatMap((task) => occurrencesOn(task, date, timetable));
      yield checksOfDay(planned.map(toUnsigned), records.get(date) ?? [], work.now.getTime());
    }
  }
}

const placeOf = (check: Check): string => `${check.date} ${checkKey(check)}`;

/** Checks are not rows, so they are paged here. The cursor is the place of the last one sent. */
export async function listChecks(
  work: Work,
  locationId: string,
  { from, to }: Period,
  { cursor, limit }: PageQuery,
): Promise<Page<Check>> {
  const after = cursor ? Buffer.from(cursor, 'base64url').toString() : from;
  const resumeOn = after.slice(0, from.length);
  if (!day.safeParse(resumeOn).success) throw badCursor();

  const found: Check[] = [];
  const rest = { from: resumeOn > from ? resumeOn : from, to };
  for await (const checks of checksByDay(work, locationId, rest)) {
    for (const check of checks) if (placeOf(check) > after) found.push(check);
    if (found.length > limit) break;
  }
  const last = found.length > limit ? found[limit - 1] : undefined;
  return {
    items: found.slice(0, limit),
    next_cursor: last ? Buffer.from(placeOf(last)).toString('base64url') : null,
  };
}
