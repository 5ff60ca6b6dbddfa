import { allPages } from '@brunoise/core/contract/paging';
import { dayAt, wallClockAt } from '@brunoise/core/schedule/calendar';
import { followLocation } from '@brunoise/server/haccp/tasks';
import { Locations } from '@brunoise/server/organizations/entities';
import { expect, test } from 'vitest';
import { addTask, changeTask, checksAt, signOffOf } from '../support/checks';
import { createKitchen } from '../support/kitchen';
import { useTestServer } from '../support/server';

const server = useTestServer();

/** A chef at a location in Amsterdam, unless `place` says otherwise, with one task. */
async function open(now, details = {}, place = {}) {
  server.clock.set(now);
  const kitchen = await createKitchen(server);
  const location = await kitchen.addLocation(place);
  const chef = await kitchen.hire('chef', [location.id]);
  const checks = (query) => checksAt(chef, location, query);
  const statusAt = async (instant, date) => {
    server.clock.set(instant);
    return (await checks({ date }))[0].status;
  };
  return {
    kitchen,
    location,
    chef,
    checks,
    statusAt,
    task: await addTask(chef, location, details),
  };
}

const dueTimes = (checks) => checks.map(({ due_at }) => due_at.slice(5, 16));

test('a check is overdue after 30 minutes and missed at midnight', async () => {
  const { statusAt } = await open('2027-01-08T07:00+01:00');
  expect(await statusAt('2027-01-08T08:29+01:00')).toBe('due');
  expect(await statusAt('2027-01-08T08:31+01:00')).toBe('overdue');
  expect(await statusAt('2027-01-08T23:59+01:00')).toBe('overdue');
  expect(await statusAt('2027-01-09T00:00+01:00', '2027-01-08')).toBe('missed');
  expect(await statusAt('2027-01-09T00:00+01:00')).toBe('due');
});

test('a 23:45 check gets its 30 minutes past midnight', async () => {
  const { statusAt } = await open('2027-01-08T12:00Z', { due_times: ['23:45'] });
  expect(await statusAt('2027-01-09T00:14+01:00', '2027-01-08')).toBe('due');
  expect(await statusAt('2027-01-09T00:16+01:00', '2027-01-08')).toBe('missed');
});

test("a late kitchen's small hours belong to the evening before", async () => {
  const shifts = { frequency: 'per_shift', due_times: ['01:30', '18:00'] };
  const { checks } = await open('2027-01-09T01:00+01:00', shifts, { day_end_hour: 3 });
  expect(await checks()).toMatchObject([
    { date: '2027-01-08', due_at: '2027-01-08T17:00:00.000Z', status: 'overdue' },
    {
      date: '2027-01-08',
      due_at: '2027-01-09T00:30:00.000Z',
      missed_at: '2027-01-09T02:00:00.000Z',
    },
  ]);
});

test('when the clocks go forward, a skipped time comes an hour later, and once', async () => {
  const shifts = { frequency: 'per_shift', due_times: ['02:30', '03:30', '08:00'] };
  const { checks } = await open('2027-03-27T12:00Z', shifts);
  expect(dueTimes(await checks())).toEqual(['03-27T01:30', '03-27T02:30', '03-27T07:00']);
  const short = await checks({ date: '2027-03-28' });
  expect(dueTimes(short)).toEqual(['03-28T01:30', '03-28T06:00']);
  expect(short[0].missed_at).toBe('2027-03-28T22:00:00.000Z');
});

test('when the clocks go back, a repeated time is due once, in a day of 25 hours', async () => {
  const shifts = { frequency: 'per_shift', due_times: ['02:30', '08:00'] };
  const { checks, statusAt } = await open('2027-10-30T22:00Z', shifts);
  expect(dueTimes(await checks())).toEqual(['10-31T00:30', '10-31T07:00']);
  expect(await statusAt('2027-10-31T22:59Z')).toBe('overdue');
  expect(await statusAt('2027-10-31T23:00Z', '2027-10-31')).toBe('missed');
});

test('a location in another zone has its own day and weekday', async () => {
  const saturdays = { frequency: 'weekly', weekdays: [6] };
  const { checks } = await open('2027-01-08T19:40Z', saturdays, { timezone: 'Pacific/Auckland' });
  expect(await checks()).toMatchObject([{ date: '2027-01-09', status: 'overdue' }]);
  const month = await checks({ from: '2027-01-01', to: '2027-01-20' });
  expect(dueTimes(month)).toEqual(['01-08T19:00', '01-15T19:00']);
});

test.each([
  ['Europe/Amsterdam', 0, '2027-03-27'],
  ['Europe/Amsterdam', 2, '2027-03-27'],
  ['Europe/Amsterdam', 3, '2027-10-30'],
  ['America/Santiago', 0, '2027-09-04'],
  ['Australia/Lord_Howe', 4, '2027-04-03'],
])(
  'the calendar tells the day and time in %s, ending at %i, after %s',
  async (timezone, day_end_hour, date) => {
    const { chef, location } = await open(date, {}, { timezone, day_end_hour });
    const calendar = await chef.getCalendar({ params: location });
    const wall = new Intl.DateTimeFormat('sv', {
      timeZone: timezone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    for (let quarter = 0; quarter < 3 * 96; quarter += 1) {
      const instant = Date.parse(date) + quarter * 900_000;
      const shown = wall.format(instant);
      const day = new Date(Date.parse(`${shown}Z`) - day_end_hour * 3_600_000);
      expect(Object.values(wallClockAt(calendar, instant)).join(' ')).toBe(shown);
      expect(dayAt(calendar, instant), shown).toBe(day.toISOString().slice(0, 10));
    }
  },
);

test('editing, retiring and restoring a task leave past checks as they were', async () => {
  const shifts = { frequency: 'per_shift', due_times: ['08:00', '16:00'] };
  const { chef, task, checks } = await open('2027-01-08T20:00Z', shifts);
  server.clock.set('2027-01-09T11:00Z');
  const changes = { name: 'Dairy fridge', max_c: '4', due_times: ['09:00', '17:00'] };
  const edited = await changeTask(chef, task, changes);
  await expect(changeTask(chef, task, {})).rejects.toMatchObject({ code: 'stale_revision' });
  server.clock.set('2027-01-10T11:00Z');
  const retired = await changeTask(chef, edited, { active: false });
  server.clock.set('2027-01-12T11:00Z');
  await changeTask(chef, retired, { active: true });

  const all = await checks({ from: '2027-01-07', to: '2027-01-12' });
  expect(all.map(({ due_at, name, max_c }) => `${due_at.slice(8, 16)} ${name} ${max_c}`)).toEqual([
    '08T07:00 Fridge 7',
    '08T15:00 Fridge 7',
    '09T07:00 Fridge 7',
    '09T16:00 Dairy fridge 4',
    '10T08:00 Dairy fridge 4',
    '12T16:00 Dairy fridge 4',
  ]);
  expect((await chef.listHaccpTasks({ query: {} })).items).toMatchObject([{ revision: 4 }]);
});

test("moving the day's only check into the past does not excuse that day", async () => {
  const { chef, task, checks } = await open('2027-01-08T10:00Z', { due_times: ['15:00'] });
  await changeTask(chef, task, { due_times: ['09:00'] });
  const both = await checks({ from: '2027-01-08', to: '2027-01-09' });
  expect(dueTimes(both)).toEqual(['01-08T14:00', '01-09T08:00']);
  expect(await chef.signOffCheck(signOffOf(both[0]))).toMatchObject({ status: 'done' });
});

test("a change of the location's zone moves only the checks to come", async () => {
  const { kitchen, location, chef, checks } = await open('2027-01-08T12:00Z');
  await chef.signOffCheck(signOffOf((await checks())[0]));
  await kitchen.asJob(async (work) => {
    await work.db.update(Locations, { id: location.id }, { timezone: 'Europe/London' });
    await followLocation(work, location);
  });
  expect(await checks({ from: '2027-01-08', to: '2027-01-09' })).toMatchObject([
    { due_at: '2027-01-08T07:00:00.000Z', status: 'done' },
    { due_at: '2027-01-09T08:00:00.000Z', status: 'due' },
  ]);
});

test('pages of any size give each check once', async () => {
  const { chef, location, checks } = await open('2027-01-08T12:00Z');
  await addTask(chef, location, { frequency: 'per_shift', due_times: ['08:00', '20:00'] });
  const query = { location_id: location.id, from: '2027-01-01', to: '2027-02-06' };
  const whole = await checks(query);
  expect(whole).toHaveLength(90);
  for (const limit of [7, 45]) {
    const read = (cursor) => chef.listChecks({ query: { ...query, limit, cursor } });
    expect(await allPages(read)).toEqual(whole);
  }
  for (const fault of [
    { cursor: 'x' },
    { to: '2026-12-31' },
    { to: '2028-01-02' },
    { to: undefined },
  ])
    await expect(checks({ ...query, ...fault })).rejects.toMatchObject({ status: 422 });
});

test('a task that makes no sense is refused at its field', async () => {
  const { chef, location } = await open('2027-01-08T12:00Z');
  const faults = [
    [{ due_times: [] }, 'due_times'],
    [{ due_times: ['24:00'] }, 'due_times.0'],
    [{ due_times: ['08:00', '16:00'] }, 'due_times'],
    [{ frequency: 'weekly' }, 'weekdays'],
    [{ weekdays: [] }, 'weekdays'],
    [{ min_c: '8' }, 'max_c'],
    [{ min_c: 'cold' }, 'min_c'],
  ];
  for (const [details, field] of faults) {
    const refusal = await addTask(chef, location, details).catch((error) => error);
    expect(Object.keys(refusal.fields)).toEqual([field]);
  }
});
