import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayAt } from './calendar';
import { addDays, DAY_MS, eachDate, WEEKDAYS } from './dates';
import { occurrencesOn } from './occurrences';
import { isInRange, signOffRules } from './signOff';
import { statusAt } from './status';

const inUtc = {
  timeOn: (_, date, time) => Date.parse(`${date}T${time}Z`),
  endOf: (_, date) => Date.parse(addDays(date, 1)),
};
const DATES = eachDate('2027-01-04', '2027-01-08');

const edits = fc
  .array(
    fc.record({
      due_times: fc.subarray(['00:00', '08:00', '12:30', '23:45'], { minLength: 1 }),
      weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
      active: fc.boolean(),
      quarter: fc.noBias(fc.nat(4 * 96)),
    }),
    { minLength: 2, maxLength: 8 },
  )
  .map((versions) =>
    versions
      .sort((a, b) => a.quarter - b.quarter)
      .map((version) => ({
        ...version,
        valid_from: new Date(Date.parse(DATES[0]) + version.quarter * 900_000).toISOString(),
      })),
  );

test('no edit changes a past check, and no check comes twice', () => {
  const checksOf = (versions) => DATES.flatMap((date) => occurrencesOn(versions, date, inUtc));
  fc.assert(
    fc.property(edits, (versions) => {
      const isPast = ({ due_at }) => due_at < versions.at(-1).valid_from;
      const checks = checksOf(versions);
      expect(checks.filter(isPast)).toEqual(checksOf(versions.slice(0, -1)).filter(isPast));
      expect(new Set(checks.map(({ due_at }) => due_at)).size).toBe(checks.length);
    }),
  );
});

test('a sign-off that arrived in time is done, though its device was a day ahead', () => {
  const records = [{ signed_at: '2027-01-09T08:05Z', received_at: '2027-01-08T08:05Z' }];
  const check = { due_at: '2027-01-08T08:00Z', missed_at: '2027-01-09T00:00Z', records };
  expect(statusAt(check, Date.parse('2027-01-10'))).toBe('done');
});

test.each([
  ['0', '7', '0', true],
  ['0', '7', '-0.1', false],
  [null, '-18', '-18.0', true],
  [null, '-18', '18', false],
  ['63', null, '62.999999999999', false],
  [null, null, '300', true],
  ['0', '7', '-', null],
])('between %s and %s, %s is in range: %s', (min_c, max_c, value_c, expected) => {
  expect(isInRange({ kind: 'temperature', min_c, max_c }, { value_c })).toBe(expected);
});

test('a check needs an answer, and a no needs a corrective note', () => {
  const faults = (given) =>
    signOffRules({ kind: 'check' })
      .safeParse(given)
      .error?.issues.flatMap(({ path }) => path);
  expect(faults({})).toEqual(['value_bool']);
  expect(faults({ value_bool: false })).toEqual(['corrective_note']);
  expect(faults({ value_bool: false, corrective_note: 'Cleaned it' })).toBeUndefined();
});

test('days go on turning past the end of the calendar', () => {
  const days = ['2027-01-08', '2027-01-09'].map((date) => ({ date, from: `${date}T02:00Z` }));
  const last = Date.parse(days[1].from);
  const dates = [-DAY_MS - 1, -1, 3 * DAY_MS - 1].map((ms) => dayAt({ days }, last + ms));
  expect(dates).toEqual(['2027-01-07', '2027-01-08', '2027-01-11']);
});
