import { randomUUID } from 'node:crypto';
import { runWork } from '@brunoise/server/work';
import { beforeEach, expect, test } from 'vitest';
import { enterBook, sub } from '../support/book';
import { plan, tick } from '../support/floor';
import { createKitchen } from '../support/kitchen';
import { useTestServer } from '../support/server';

const server = useTestServer();
const [MONDAY, TUESDAY] = ['2026-06-01', '2026-06-02'];
let kitchen, chef, cook, location_id;

beforeEach(async () => {
  kitchen = await createKitchen(server);
  ({ chef, cook } = kitchen);
  location_id = kitchen.location.id;
});

const add = (label, more) => plan(kitchen, label, { date: MONDAY, ...more });
const list = async (date) => (await cook.listMiseItems({ query: { location_id, date } })).items;
const labels = async (date) => (await list(date)).map((item) => item.label);
const copy = (from = MONDAY, to = TUESDAY) =>
  chef.copyMiseItems({ body: { location_id, from, to } });
const untick = ({ id }, tick_ids) => cook.untickMiseItem({ params: { id }, body: { tick_ids } });

test('ticks resolve to the earliest, and a replay changes nothing', async () => {
  const item = await add('Dice shallots');
  const id = randomUUID();
  await tick(chef, item, '2026-06-01T09:00:00Z');
  await Promise.all([1, 2].map(() => tick(cook, item, '2026-06-01T10:30:00+02:00', id)));
  const replayed = await tick(chef, item, '2026-06-01T01:00:00Z', id);

  expect(replayed).toMatchObject({
    done_at: '2026-06-01T08:30:00.000Z',
    done_by_name: 'Test cook',
  });
  expect(replayed.ticks).toHaveLength(2);
});

test('an untick cancels only the ticks that were seen, and they do not come back', async () => {
  const item = await add('Dice shallots');
  const [seen] = (await tick(cook, item, '2026-06-01T08:00:00Z')).ticks;
  expect((await untick(item, [seen.id])).done_at).toBeNull();
  expect((await tick(cook, item, seen.done_at, seen.id)).done_at).toBeNull();

  await tick(chef, item, '2026-06-01T07:00:00Z');
  expect((await untick(item, [seen.id])).done_by).toBe(chef.member.id);
  expect((await untick(item, [])).done_by).toBe(chef.member.id);
});

test('an untick that overtakes its tick still cancels it', async () => {
  const item = await add('Dice shallots');
  const id = randomUUID();
  await untick(item, [id, id]);
  expect((await tick(cook, item, '2026-06-01T08:00:00Z', id)).done_at).toBeNull();
});

test('copying keeps the order, drops the ticks, and adds nothing twice', async () => {
  await tick(cook, await add('Stock', { assignee_id: cook.member.id }));
  await add('Frites');
  await add('Frites');
  await add('Mayonnaise');
  await add('Mayonnaise', { date: TUESDAY });

  const replies = await Promise.all([copy(), copy(), copy()]);
  expect(replies.map((reply) => reply.copied).sort()).toEqual([0, 0, 3]);
  expect(await labels(TUESDAY)).toEqual(['Mayonnaise', 'Stock', 'Frites', 'Frites']);
  const [, stock] = await list(TUESDAY);
  expect(stock).toMatchObject({ done_at: null, assignee_name: 'Test cook' });

  await chef.updateMiseItem({ params: { id: stock.id }, body: { ...stock, qty: '5' } });
  expect((await copy()).copied).toBe(0);
  expect((await copy(TUESDAY, MONDAY)).copied).toBe(0);
});

test('only those who work at the location are offered, assigned or copied', async () => {
  const elsewhere = await kitchen.hire('cook', [(await kitchen.addLocation()).id]);
  const leaver = await kitchen.hire('cook');
  await add('Stock', { assignee_id: leaver.member.id });
  await kitchen.asJob(({ db }) =>
    db.update('members', { id: leaver.member.id }, { active: false }),
  );

  expect((await copy()).items).toMatchObject([{ assignee_id: null }]);
  await expect(add('Frites', { assignee_id: elsewhere.member.id })).rejects.toMatchObject({
    status: 422,
  });
  const { items } = await chef.listColleagues({ query: { location_id } });
  expect(items.map(({ name }) => name)).toEqual(['Test chef', 'Test cook', 'Test manager']);
});

test('a new order puts what a colleague added meanwhile last', async () => {
  const [a, b, c] = [await add('A'), await add('B'), await add('C')];
  await add('D');
  await tick(cook, b);
  await chef.deleteMiseItem({ params: { id: b.id } });
  await chef.orderMiseItems({ body: { location_id, date: MONDAY, ids: [c.id, b.id, a.id] } });

  expect(await labels(MONDAY)).toEqual(['C', 'A', 'D']);
  await expect(tick(cook, b)).rejects.toThrow('not on the list any more');
});

test("with no date, the list is the location's own today", async () => {
  await add('Stock', { date: TUESDAY });
  server.clock.set('2026-06-01T22:30:00Z');
  expect(await labels()).toEqual(['Stock']);
});

test('a recipe that was planned is archived in place of deleted, and can still be cooked', async () => {
  const { Stock } = await enterBook(chef, { recipes: [sub('Stock', [])] });
  const params = { id: Stock.id };
  await add('Stock', { recipe_id: Stock.id });
  expect((await chef.deleteRecipe({ params })).archived).toBe(true);
  expect((await cook.listFloorRecipes({ query: {} })).items).toEqual([]);
  expect((await cook.getCooking({ params })).name).toBe('Stock');
});

test('another location or organization finds nothing', async () => {
  const item = await add('Stock');
  const elsewhere = await kitchen.hire('manager', [(await kitchen.addLocation()).id]);
  for (const other of [elsewhere, (await createKitchen(server)).manager]) {
    const tries = await Promise.allSettled([
      other.listMiseItems({ query: { location_id, date: MONDAY } }),
      other.copyMiseItems({ body: { location_id, from: MONDAY, to: TUESDAY } }),
      other.deleteMiseItem({ params: { id: item.id } }),
      tick(other, item),
    ]);
    expect(tries.map(({ reason }) => reason?.status)).toEqual([404, 404, 404, 404]);
  }
});

test("the database lets a cook neither plan nor tick in another's name", async () => {
  const item = await add('Stock');
  const scope = { orgId: kitchen.orgId, member: cook.member, effect: 'write' };
  const asCook = (sql, params) =>
    runWork(server.services, scope, ({ db }) => db.query(sql, params));

  await asCook('DELETE FROM mise_items');
  expect(await labels(MONDAY)).toEqual(['Stock']);
  await expect(
    asCook('INSERT INTO mise_ticks VALUES ($1, $1, $2, $3, now())', [
      item.id,
      kitchen.orgId,
      chef.member.id,
    ]),
  ).rejects.toThrow('row-level security');
});
