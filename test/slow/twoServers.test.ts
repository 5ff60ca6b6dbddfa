import { afterAll, beforeAll, expect, test } from 'vitest';
import { changeIngredient, changeRecipe, enterBook, sub } from '../support/book';
import { createTestDatabase, openTestServices } from '../support/database';
import { health, holdWritesTo, jobsDone } from '../support/faults';
import { expectFreshCosts } from '../support/freshness';
import { clientFor } from '../support/kitchen';
import { freePort, spawnServer, startMailServer } from '../support/production';
import { createBakery, pricesIn, readPriceList, startRush } from '../support/rush';

const servers = [];
let database, smtp, services;

beforeAll(async () => {
  [database, smtp] = await Promise.all([createTestDatabase(), startMailServer()]);
  const ports = await Promise.all([freePort(), freePort()]);
  for (const port of ports) {
    const env = {
      DATABASE_URL: database.url,
      PORT: String(port),
      PUBLIC_URL: `http://localhost:${ports[0]}`,
      SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
      MAIL_FROM: 'brunoise@example.com',
    };
    servers.push({ url: `http://localhost:${port}`, env, starting: spawnServer(env) });
  }
  await Promise.all(servers.map(({ starting }) => starting));
  // Only now, so that it was the two servers that found the database empty.
  ({ services } = await openTestServices(database.url));
});

afterAll(async () => {
  await Promise.allSettled(servers.map(async ({ starting }) => (await starting).stop()));
  await services?.database.close();
  await Promise.all([smtp.stop(), database.drop()]);
});

/** A bakery, and its manager signed in `at` each server. */
async function sharedBakery() {
  const bakery = await createBakery({ ...servers[0], services });
  return { ...bakery, at: servers.map(({ url }) => clientFor(url, bakery.manager.token)) };
}

/** Lets neither write commit before both have begun, and returns the refusals. */
async function race(writes) {
  const costs = await holdWritesTo(servers[0], 'recipe_costs');
  const outcomes = Promise.allSettled(writes());
  await costs.untilWaiting(2);
  await costs.release();
  return (await outcomes).flatMap(({ reason }) => reason ?? []);
}

test('two servers start at once on an empty database', async () => {
  expect(await Promise.all(servers.map(health))).toEqual([200, 200]);
});

test('a save at each cannot make a cycle', async () => {
  const { chef, at } = await sharedBakery();
  const { Stock, Glaze } = await enterBook(chef, { recipes: [sub('Stock', []), sub('Glaze', [])] });
  const using = ({ id }) => ({ lines: [{ sub_recipe_id: id, qty: '1', unit: 'g' }] });
  const refusals = await race(() => [
    changeRecipe(at[0], Stock, using(Glaze)),
    changeRecipe(at[1], Glaze, using(Stock)),
  ]);
  expect(refusals).toMatchObject([{ code: 'circular_recipe' }]);
});

test('prices and saves at both leave no stale cost', async () => {
  const bakery = await sharedBakery();
  const { at, Dough, Butter } = bakery;
  const rush = startRush(servers[0], bakery, at);
  for (let round = 1; round <= 15; round++) {
    await Promise.all([
      changeRecipe(at[round % 2], Dough, { yield_qty: `0.${70 + round}` }),
      changeIngredient(at[1 - (round % 2)], Butter, { yield_pct: String(100 - round) }),
    ]);
  }
  await rush.expectNothingLost();
  expect(rush.failures).toEqual([]);
});

test('an import that is applied at both is applied once', async () => {
  const bakery = await sharedBakery();
  const list = await readPriceList(bakery);
  const refusals = await race(() => bakery.at.map((manager) => manager.applyImport(list)));
  expect(refusals).toMatchObject([{ status: 409 }]);
  expect(await pricesIn(bakery)).toEqual([9.5, 8, 1.25, 1]);
  await expectFreshCosts(bakery.chef);
});

test('each job is run by one of them', async () => {
  const { at, location } = await sharedBakery();
  const addresses = Array.from({ length: 20 }, (_, index) => `cook${10 + index}@example.com`);
  for (const [index, email] of addresses.entries()) {
    await at[index % 2].inviteMember({
      body: { email, display_name: 'New cook', role: 'cook', location_ids: [location.id] },
    });
  }
  await jobsDone(servers[0]);
  expect(smtp.mails.map(({ to }) => to).sort()).toEqual(addresses);
});
