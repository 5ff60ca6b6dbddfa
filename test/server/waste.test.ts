import { runWork } from '@brunoise/server/work';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { dish, enterBook, ingredient, setPrice, sub } from '../support/book';
import { wasteOf } from '../support/floor';
import { createDemoKitchen, createKitchen } from '../support/kitchen';
import { useTestServer } from '../support/server';

const server = useTestServer();
const NOON = '2026-06-10T10:00:00.000Z';
let kitchen, manager, chef, cook, book;

beforeEach(async () => {
  server.clock.set('2026-06-01T10:00:00Z');
  kitchen = await createKitchen(server);
  ({ manager, chef, cook } = kitchen);
  const line = (name, qty) => ({ ingredient: name, qty, unit: 'g' });
  book = await enterBook(chef, {
    ingredients: [
      ingredient('Butter', '12'),
      ingredient('Leeks', '2', { yield_pct: '50' }),
      ingredient('Saffron'),
    ],
    recipes: [
      sub('Fondue', [line('Leeks', '1000'), line('Butter', '500')]),
      dish('Tart', [{ recipe: 'Fondue', qty: '100', unit: 'g' }], { yield_qty: '3', portions: 3 }),
      dish('Risotto', [line('Butter', '50'), line('Saffron', '1')]),
    ],
  });
  server.clock.set(NOON);
});

const log = (item, more, client = cook) =>
  client.logWaste({ body: wasteOf(kitchen, item, { logged_at: NOON, ...more }) });

async function listed(client = manager, date = undefined) {
  await server.jobsDone();
  return (await client.listWaste({ query: { location_id: kitchen.location.id, date } })).items;
}

const costOf = async (entry, date) =>
  (await listed(manager, date)).find(({ id }) => id === entry.id).cost;

test('an ingredient is costed as bought, and a recipe with its trim', async () => {
  expect(await costOf(await log(book.Leeks))).toBe('0.6');
  expect(await costOf(await log(book.Fondue))).toBe('3');
  expect(await costOf(await log(book.Tart, { qty: '1', unit: 'portion' }))).toBe('0.333333333333');
});

test('a late entry is costed at the prices of its own time', async () => {
  await setPrice(chef, book.Butter, '20', { effective_on: '2026-06-05' });
  await setPrice(chef, book.Butter, '1', { effective_on: '2026-06-06', offer: true });
  const slip = await setPrice(chef, book.Butter, '200', { effective_on: '2026-06-07' });
  await chef.voidPrice({ params: { id: book.Butter.id, price_id: slip.id } });
  await setPrice(chef, book.Butter, '30');

  expect(
    await costOf(await log(book.Butter, { logged_at: '2026-06-04T21:59:00Z' }), '2026-06-04'),
  ).toBe('3.6');
  expect(
    await costOf(await log(book.Butter, { logged_at: '2026-06-04T22:00:00Z' }), '2026-06-05'),
  ).toBe('6');
  expect(await costOf(await log(book.Butter, { logged_at: '2026-06-10T09:59:00Z' }))).toBe('6');
  expect(await costOf(await log(book.Fondue, { logged_at: '2026-06-10T09:59:00Z' }))).toBe('4.2');
  expect(await costOf(await log(book.Butter))).toBe('9');
});

test('a first price holds for the whole of its date', async () => {
  await setPrice(chef, book.Saffron, '9000');
  expect(await costOf(await log(book.Saffron, { logged_at: '2026-06-10T08:00:00Z' }))).toBe('2700');
});

test('a cost is frozen, and an unknown one stays unknown', async () => {
  const entries = [
    await log(book.Butter),
    await log(book.Saffron),
    await log(book.Risotto, { qty: '1', unit: 'portion' }),
  ];
  server.clock.set('2026-06-10T11:00:00Z');
  await setPrice(chef, book.Butter, '99');
  await setPrice(chef, book.Saffron, '9000', { effective_on: '2026-06-01' });
  await log(book.Saffron, { id: entries[1].id });

  expect(await Promise.all(entries.map((entry) => costOf(entry)))).toEqual(['3.6', null, null]);
});

test('only a manager is sent the cost, or can read it from the database', async () => {
  const { id } = await log(book.Butter);
  const stored = ({ member }) =>
    runWork(server.services, { orgId: kitchen.orgId, member, effect: 'read' }, ({ db }) =>
      db.query('SELECT * FROM waste_costs'),
    );
  for (const client of [cook, chef]) {
    const replies = [await listed(client), await log(book.Butter, { id }, client)];
    expect(JSON.stringify(replies)).not.toMatch(/cost|price|margin/);
    expect(await stored(client)).toEqual([]);
  }
  expect(await stored(manager)).toHaveLength(1);
  expect(await stored(await kitchen.hire('manager', [(await kitchen.addLocation()).id]))).toEqual(
    [],
  );
});

test('an entry with a photo arrives once, however often it is sent', async () => {
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } });
  const photo_key = await cook.upload(await picture.jpeg().toBuffer());
  const body = wasteOf(kitchen, book.Butter, { logged_at: NOON, photo_key });
  await Promise.all([1, 2, 3].map(() => cook.logWaste({ body })));
  await cook.logWaste({ body: { ...body, qty: '999' } });

  expect(await listed()).toMatchObject([
    { qty: '300', logged_at: NOON, logged_by_name: 'Test cook' },
  ]);
  expect(await chef.getMedia({ params: { key: photo_key } })).not.toHaveLength(0);
});

test('limits hold, and only units that convert are offered and accepted', async () => {
  const offered = [
    await cook.listFloorIngredients({ query: {} }),
    await cook.listFloorRecipes({ query: {} }),
  ];
  const units = Object.fromEntries(
    offered.flatMap((page) => page.items).map((item) => [item.name, item.units]),
  );
  expect(units).toMatchObject({ Butter: ['g'], Fondue: ['g', 'portion'], Tart: ['portion'] });

  await log(book.Butter, { qty: '100000' });
  await log(book.Tart, { qty: '1000', unit: 'portion' });
  for (const [item, more] of [
    [book.Butter, { qty: '0' }],
    [book.Butter, { qty: '100000.1' }],
    [book.Butter, { qty: 'much' }],
    [book.Butter, { unit: 'piece' }],
    [book.Butter, { unit: 'portion' }],
    [book.Butter, { recipe_id: book.Tart.id }],
    [book.Butter, { logged_at: '2026-07-01T10:00:00Z' }],
    [book.Tart, { qty: '1001', unit: 'portion' }],
    [book.Tart, { unit: 'piece' }],
  ]) {
    await expect(log(item, more), JSON.stringify(more)).rejects.toMatchObject({ status: 422 });
  }
  expect(await listed()).toHaveLength(2);
});

test("a late kitchen's waste after midnight belongs to the day before, and to no other location", async () => {
  const location = await kitchen.addLocation({ timezone: 'America/New_York', day_end_hour: 3 });
  const late = await kitchen.hire('cook', [location.id]);
  const at = (logged_at) => ({ location_id: location.id, logged_at });
  const { id } = await log(book.Butter, at('2026-06-10T02:59:00-04:00'), late);
  await log(book.Butter, at('2026-06-10T03:00:00-04:00'), late);

  const query = { location_id: location.id, date: '2026-06-09' };
  expect((await late.listWaste({ query })).items).toMatchObject([{ id }]);
  await expect(cook.listWaste({ query })).rejects.toMatchObject({ status: 404 });
  await expect(log(book.Butter, at(NOON))).rejects.toMatchObject({ status: 404 });
});

test('a cook takes back only their own entry, and a replay does not bring it back', async () => {
  const [own, chefs] = [await log(book.Butter), await log(book.Leeks, {}, chef)];
  await expect(cook.deleteWaste({ params: { id: chefs.id } })).rejects.toMatchObject({
    status: 403,
  });
  await cook.deleteWaste({ params: { id: own.id } });
  await log(book.Butter, { id: own.id });
  expect(await listed()).toMatchObject([{ id: chefs.id }]);
});

test('recent items come once each with their last unit, but not when archived', async () => {
  await log(book.Fondue, { logged_at: '2026-06-10T07:00:00Z' });
  await log(book.Butter, { logged_at: '2026-06-10T08:00:00Z' });
  await log(book.Fondue, { logged_at: '2026-06-10T09:00:00Z', unit: 'portion' });
  await chef.archiveRecipe({ params: { id: book.Risotto.id } });
  await log(book.Risotto, { unit: 'portion' });

  const { recent } = await cook.getRecentWaste({ query: { location_id: kitchen.location.id } });
  expect(recent).toMatchObject([{ name: 'Fondue', units: ['portion', 'g'] }, { name: 'Butter' }]);
});

test('the demo kitchen has a list under way and costed waste, also a minute into the day', async () => {
  const now = new Date(2026, 5, 10, 0, 1);
  server.clock.set(now);
  const demo = await createDemoKitchen(server);
  const query = { location_id: demo.location.id };
  const mise = (await demo.cook.listMiseItems({ query })).items;
  const waste = (await demo.manager.listWaste({ query })).items;

  expect(new Set(mise.map((item) => item.done_at === null))).toEqual(new Set([true, false]));
  expect(waste.map((entry) => Number(entry.cost) > 0 && new Date(entry.logged_at) < now)).toEqual([
    true,
    true,
    true,
  ]);
});
