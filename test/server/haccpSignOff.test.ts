import { runWork } from '@brunoise/server/work';
import Papa from 'papaparse';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { addTask, changeTask, checksAt, signOffOf } from '../support/checks';
import { createKitchen } from '../support/kitchen';
import { useTestServer } from '../support/server';

const server = useTestServer();
const DATE = '2027-01-08';

async function open(details) {
  server.clock.set(`${DATE}T08:05+01:00`);
  const kitchen = await createKitchen(server);
  const task = await addTask(kitchen.chef, kitchen.location, details);
  const checks = () => checksAt(kitchen.manager, kitchen.location, { date: DATE });
  const [check] = await checks();
  const sign = (finding, by = kitchen.cook) => by.signOffCheck(signOffOf(check, finding));
  return { ...kitchen, task, check, checks, sign };
}

const refusedAt = (field) => ({ status: 422, fields: { [field]: expect.any(String) } });

test('limits are inclusive, and a reading beyond them needs a corrective note', async () => {
  const { sign } = await open();
  expect(await sign({ value_c: '7' })).toMatchObject({ in_range: true, status: 'done' });
  await expect(sign({ value_c: '7.01', corrective_note: ' ' })).rejects.toMatchObject(
    refusedAt('corrective_note'),
  );
  expect(await sign({ value_c: '9', corrective_note: 'Moved' })).toMatchObject({ in_range: false });
  for (const value_c of ['-40.1', '301', '1e1', undefined])
    await expect(sign({ value_c, corrective_note: 'Moved' })).rejects.toMatchObject(
      refusedAt('value_c'),
    );
});

test('a required photo must be there, and colleagues can then see it', async () => {
  const { sign, cook, chef } = await open({ photo_required: true });
  await expect(sign()).rejects.toMatchObject(refusedAt('photo_key'));
  const create = { width: 8, height: 8, channels: 3, background: 'white' };
  const photo_key = await cook.upload(await sharp({ create }).jpeg().toBuffer());
  await expect(sign({ photo_key }, chef)).rejects.toMatchObject({ status: 404 });
  await sign({ photo_key });
  expect((await chef.getMedia({ params: { key: photo_key } })).length).toBeGreaterThan(0);
});

test('a sign-off that syncs the next morning is done, and one made then is not', async () => {
  const { sign, checks } = await open();
  server.clock.set('2027-01-09T07:00Z');
  expect(await sign({ signed_at: '2027-01-09T07:00:00Z' })).toMatchObject({ status: 'missed' });
  await sign({ signed_at: '2027-01-08T23:50:00+01:00' });
  const [{ status, records }] = await checks();
  expect(status).toBe('done');
  expect(records[1]).toMatchObject({
    signed_at: '2027-01-08T22:50:00.000Z',
    received_at: '2027-01-09T07:00:00.000Z',
    signed_by_name: 'Test cook',
  });
});

test('replays change nothing, even at once, and an id cannot be reused', async () => {
  const { cook, chef, check, checks } = await open();
  const { body } = signOffOf(check, { value_c: '4.0' });
  const replies = await Promise.all([1, 2, 3, 4].map(() => cook.signOffCheck({ body })));
  server.clock.set('2027-01-10T07:00Z');
  expect(await cook.signOffCheck({ body })).toEqual(replies[0]);
  await expect(cook.signOffCheck({ body: { ...body, value_c: '5' } })).rejects.toMatchObject({
    status: 409,
  });
  await expect(chef.signOffCheck({ body })).rejects.toMatchObject({ status: 409 });
  expect(await checks()).toMatchObject([{ records: [{ value_c: '4.0' }] }]);
});

test('two sign-offs are both kept, and either flags the check until it is corrected', async () => {
  const { sign, chef, checks } = await open();
  const warm = await sign({ value_c: '40', corrective_note: 'Called the chef' });
  await sign({}, chef);
  expect(await checks()).toMatchObject([{ flagged: true, records: { length: 2 } }]);

  await expect(
    sign({ corrects_id: warm.id, due_at: '2027-01-07T07:00:00Z' }),
  ).rejects.toMatchObject(refusedAt('corrects_id'));
  await sign({ value_c: '4.0', corrects_id: warm.id });
  expect(await checks()).toMatchObject([
    { flagged: false, records: [{ value_c: '40' }, {}, { corrects_id: warm.id }] },
  ]);
});

test('the database lets no one change or delete a sign-off, not even its owner', async () => {
  const { sign, manager, orgId } = await open();
  await sign();
  const scope = { orgId, member: manager.member, effect: 'write' };
  for (const sql of [
    'UPDATE haccp_records SET value_c = 1',
    'DELETE FROM haccp_records',
    'UPDATE haccp_tasks SET max_c = 9',
  ]) {
    await expect(runWork(server.services, scope, ({ db }) => db.query(sql))).rejects.toThrow(
      'append-only',
    );
    await expect(server.services.database.owner.query(sql)).rejects.toThrow('append-only');
  }
});

test.each([
  ['made stricter', { name: 'Dairy', max_c: '3', photo_required: true }],
  ['moved', { due_times: ['16:00'] }],
  ['retired', { active: false }],
])(
  'a sign-off made offline is kept under its own terms when the task was %s',
  async (_, changes) => {
    const { chef, task, sign, checks } = await open({ due_times: ['14:00'] });
    await changeTask(chef, task, changes);
    server.clock.set(`${DATE}T20:00Z`);
    await sign({ task_revision: 1 });
    expect((await checks())[0]).toMatchObject({
      status: 'done',
      flagged: false,
      records: [{ name: 'Fridge', max_c: '7' }],
    });
  },
);

test('old terms do not hold for longer than a phone can have been offline', async () => {
  const { chef, task, sign } = await open();
  await changeTask(chef, task, { photo_required: true });
  const due_at = '2027-01-20T07:00:00Z';
  server.clock.set(due_at);
  await expect(sign({ due_at, task_revision: 1 })).rejects.toMatchObject(refusedAt('photo_key'));
});

test('only a check that exists, on a day that has begun, can be signed', async () => {
  const { sign } = await open();
  for (const due_at of [`${DATE}T07:01:00Z`, '2027-01-07T07:00:00Z', '2027-01-09T07:00:00Z'])
    await expect(sign({ due_at })).rejects.toMatchObject(refusedAt('due_at'));
});

test('checks stay within their location, and cooks do not define them', async () => {
  const { addLocation, hire, location, task, cook, sign } = await open();
  await expect(addTask(cook, location)).rejects.toMatchObject({ status: 403 });
  const elsewhere = await hire('manager', [(await addLocation()).id]);
  for (const stranger of [elsewhere, (await createKitchen(server)).manager]) {
    await expect(checksAt(stranger, location)).rejects.toMatchObject({ status: 404 });
    await expect(addTask(stranger, location)).rejects.toMatchObject({ status: 404 });
    await expect(changeTask(stranger, task, {})).rejects.toMatchObject({ status: 404 });
    await expect(sign({}, stranger)).rejects.toMatchObject({ status: 404 });
  }
});

test("the inspector's file has missed checks, corrections and local times", async () => {
  const { sign, cook, location } = await open({ name: '=Freezer', min_c: null, max_c: '-18' });
  const first = await sign({ value_c: '-1.9', corrective_note: 'Shut the door,\nthen "waited"' });
  server.clock.set('2027-01-10T06:00Z');
  await sign({ value_c: '-19', corrects_id: first.id });
  const query = { location_id: location.id, from: DATE, to: '2027-01-09' };
  const csv = new TextDecoder().decode(await cook.exportChecks({ query }));
  expect(Papa.parse(csv.trim(), { header: true }).data).toMatchObject([
    {
      due: '2027-01-08 08:00',
      task: "'=Freezer",
      'temperature °C': '-1.9',
      'in range': 'no',
      'corrective action': 'Shut the door,\nthen "waited"',
      'corrected later': 'yes',
    },
    { status: 'done', 'corrects sign-off': first.id, received: '2027-01-10 07:00' },
    { day: '2027-01-09', status: 'missed', 'highest °C': '-18', 'signed by': '' },
  ]);
});

test('a device token is stored once, and goes with its sign-in', async () => {
  const { cook } = await open();
  const stored = () =>
    server.services.database.owner.query('SELECT token FROM device_tokens WHERE member_id = $1', [
      cook.member.id,
    ]);
  for (const token of ['old', 'new'])
    await cook.saveDeviceToken({ body: { token, platform: 'ios' } });
  expect(await stored()).toEqual([{ token: 'new' }]);
  await server.services.database.owner.query('DELETE FROM sessions WHERE member_id = $1', [
    cook.member.id,
  ]);
  expect(await stored()).toEqual([]);
});
