import { setTimeout } from 'node:timers/promises';
import { allPages } from '@brunoise/core/contract/paging';
import { expect, onTestFinished } from 'vitest';
import { dish, enterBook, ingredient, setPrice, sub } from './book';
import { eventually, jobsDone } from './faults';
import { wasteOf } from './floor';
import { expectFreshCosts } from './freshness';
import { importFile, priceList, stock } from './imports';
import { createKitchen } from './kitchen';

const RETRY_MS = 50;

/** A kitchen in which butter and flour reach a tart, directly and through its dough. */
export async function createBakery(server) {
  const kitchen = await createKitchen(server, { timezone: 'UTC' });
  const grams = (qty, item) => ({ ...item, qty, unit: 'g' });
  const butter = grams('333', { ingredient: 'Butter' });
  const book = await enterBook(kitchen.chef, {
    ingredients: [ingredient('Butter', '8'), ingredient('Flour', '1')],
    recipes: [
      sub('Dough', [butter, grams('700', { ingredient: 'Flour' })]),
      dish('Tart', [butter, grams('120', { recipe: 'Dough' })], { selling_price: '9' }),
    ],
  });
  return { ...kitchen, ...book };
}

const ledgerOf = (chef, { id }) =>
  allPages((cursor) => chef.listPrices({ params: { id }, query: { cursor } }));

/** A price list, ready to apply, that takes butter to 9.50 and flour to 1.25. */
export async function readPriceList({ chef, Butter, Flour }) {
  const supplier = await chef.createSupplier({ body: { name: 'Wholesaler' } });
  await stock(chef, supplier, Butter, 'B1');
  await stock(chef, supplier, Flour, 'F1');
  const list = priceList('B1;Butter;1 kg;9.50', 'F1;Flour;1 kg;1.25');
  const { id } = await importFile(chef, list, { supplier_id: supplier.id });
  return { params: { id }, body: {} };
}

/** Butter's prices and then flour's, each the latest first. */
export async function pricesIn({ chef, Butter, Flour }) {
  const entries = [...(await ledgerOf(chef, Butter)), ...(await ledgerOf(chef, Flour))];
  return entries.map(({ price }) => Number(price));
}

/**
 * Keeps changing prices and logging waste, whose costing is a job. A price that fails is given up,
 * and waste is sent again under its id, as the app's queue does.
 */
export function startRush(server, bakery, clients = [bakery.manager]) {
  const { chef, manager, location, Butter, Flour } = bakery;
  const [prices, waste, failures] = [[], [], []];
  const logged_at = new Date().toISOString();
  let [open, cents] = [true, 1000];
  onTestFinished(() => void (open = false));

  const attempt = (write, acknowledged) =>
    write.then(
      (saved) => acknowledged.push(saved),
      (failure) => (failures.push(failure), setTimeout(RETRY_MS, false)),
    );
  const reprice = async (client, item) => {
    while (open) await attempt(setPrice(client, item, ((cents += 7) / 100).toFixed(2)), prices);
  };
  const throwAway = async (client) => {
    const next = () => wasteOf(bakery, Butter, { logged_at });
    let body = next();
    while (open) if (await attempt(client.logWaste({ body }), waste)) body = next();
    return body;
  };
  const repricing = clients.flatMap((client) => [reprice(client, Butter), reprice(client, Flour)]);
  const unsent = clients.map(throwAway);

  return {
    failures,
    /** Waits for some more writes of each kind to be acknowledged. */
    async carryOn(writes = 10) {
      for (const kind of [prices, waste])
        await eventually(() => kind.length).toBeGreaterThan(kind.length + writes);
    },
    /** Stops, and expects each acknowledged write once, every job done, and no stale cost. */
    async expectNothingLost() {
      open = false;
      await Promise.all(repricing);
      for (const body of await Promise.all(unsent)) waste.push(await manager.logWaste({ body }));
      await jobsDone(server);

      const ledgers = [await ledgerOf(chef, Butter), await ledgerOf(chef, Flour)];
      const entered = ledgers.flat().map(({ price }) => price);
      expect(entered).toEqual(expect.arrayContaining(prices.map(({ price }) => price)));
      expect(entered).toHaveLength(new Set(entered).size);
      expect(ledgers.map(([latest]) => latest.current)).toEqual([true, true]);
      await expectFreshCosts(chef);

      const day = { location_id: location.id, date: logged_at.slice(0, 10) };
      const logged = await allPages((cursor) => manager.listWaste({ query: { ...day, cursor } }));
      expect(logged.map(({ id }) => id).sort()).toEqual(waste.map(({ id }) => id).sort());
      expect(logged.filter(({ cost }) => !cost)).toEqual([]);
    },
  };
}
