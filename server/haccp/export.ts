import type { Check, HaccpRecord, Period } from '@brunoise/core/contract/haccpChecks';
import type { Location } from '@brunoise/core/contract/identity';
import type { DecimalMark } from '@brunoise/core/numbers/typed';
import { wallClockAt } from '@brunoise/core/schedule/calendar';
import { standingRecords } from '@brunoise/core/schedule/status';
import { calendarOf } from '../days/calendar';
import type { Download } from '../http/handlers';
import { csvFile, csvText, type Cell } from '../tables/writeCsv';
import type { Work } from '../work';
import { checksByDay } from './checks';

type Column = (check: Check, record?: HaccpRecord) => Cell | undefined;

function columnsAt(location: Location, local: (instant: string) => string): Record<string, Column> {
  return {
    day: (check) => check.date,
    due: (check) => local(check.due_at),
    task: (check, record) => (record ?? check).name,
    status: (check) => check.status,
    answer: (_, record) => record?.value_bool,
    'temperature °C': (_, record) => record && { decimal: record.value_c },
    'lowest °C': (check, record) => ({ decimal: (record ?? check).min_c }),
    'highest °C': (check, record) => ({ decimal: (record ?? check).max_c }),
    'in range': (_, record) => record?.in_range,
    'corrective action': (_, record) => record?.corrective_note,
    note: (_, record) => record?.note,
    'signed by': (_, record) => record?.signed_by_name,
    signed: (_, record) => record && local(record.signed_at),
    received: (_, record) => record && local(record.received_at),
    photo: (_, record) => record && record.photo_key !== null,
    'corrected later': ({ records }, record) =>
      record && !standingRecords(records).includes(record),
    'sign-off': (_, record) => record?.id,
    'corrects sign-off': (_, record) => record?.corrects_id,
    location: () => location.name,
    'time zone': () => location.timezone,
  };
}

/** A row for each sign-off, and one for each check that has none, in the location's own time. */
export async function exportChecks(
  work: Work,
  location: Location,
  period: Period,
  mark: DecimalMark,
): Promise<Download> {
  const calendar = await calendarOf(work, location);
  const columns = columnsAt(location, (instant) => {
    const { date, time } = wallClockAt(calendar, Date.parse(instant));
    return `${date} ${time}`;
  });
  const cells = Object.values(columns);
  const rowsOf = (check: Check): Cell[][] =>
    (check.records.length > 0 ? check.records : [undefined]).map((record) =>
      cells.map((cell) => cell(check, record) ?? null),
    );
  const pieces = [csvText([Object.keys(columns)], mark)];
  for await (const checks of checksByDay(work, location.id, period))
    if (checks.length > 0) pieces.push(csvText(checks.flatMap(rowsOf), mark));
  return csvFile(`haccp-${period.from}-to-${period.to}.csv`, pieces);
}
