import { recordPrices, voidPrices } from '@brunoise/server/prices/ledger';
import { describe, expect, test } from 'vitest';
import {
  changeIngredient,
  dish,
  enterBook,
  grams,
  ingredient,
  setPrice,
  sub,
} from '../support/book';
import { createKitchen } from '../support/kitchen';
import { useTestServer } from '../support/server';

const server = useTestServer();

const atTen = { selling_price: '10' };

/** Butter at 10.00 a kg, and toast that takes 300 g of it: exactly on its target of 70%. */
async function toastKitchen({ ingredients = [], recipes = [] } = {}) {
  const kitchen = await createKitchen(server);
  const { chef } = kitchen;
  const saved = await enterBook(chef, {
    ingredients: [ingredient('Butter', '10'), ...ingredients],
    recipes: [dish('Toast', [grams('Butter', '300')], atTen), ...recipes],
  });
  const alerts = async (query) => (await chef.listPriceAlerts({ query })).items;
  return {
    ...kitchen,
    ...saved,
    alerts,
    rises: async () => (await alerts()).map((a) => [a.old_price, a.new_price, a.change_pct]),
    butterAt: (price, more) => setPrice(chef, saved.Butter, price, more),
    unsay: ({ id }) => chef.voidPrice({ params: { id: saved.Butter.id, price_id: id } }),
    cost: async () => (await chef.getRecipe({ params: saved.Toast })).total_cost,
    together(...prices) {
      const perKg = prices.map(([name, price]) => ({
        ingredient_id: saved[name].id,
        price,
        qty: '1',
        unit: 'kg',
      }));
      return kitchen.asJob((work) => recordPrices(work, perKg), 'costing');
    },
  };
}

describe('which prices alert', () => {
  test('a rise of exactly 3% does, and names the dish', async () => {
    const { butterAt, alerts, Butter, Toast } = await toastKitchen();
    await butterAt('10.30');
    expect(await alerts()).toMatchObject([
      {
        ingredient_id: Butter.id,
        old_price: '0.01',
        new_price: '0.0103',
        change_pct: '3',
        affected: [
          { recipe_id: Toast.id, old_margin: '70', new_margin: '69.1', newly_below: true },
        ],
      },
    ]);
  });

  test('a first, old, future, offered or lower price does not', async () => {
    const { butterAt, alerts, cost } = await toastKitchen();
    await butterAt('20', { effective_on: '2020-01-01' });
    await butterAt('20', { effective_on: '2999-01-01' });
    await butterAt('20', { offer: true });
    expect(await cost()).toBe('3');
    await butterAt('5');
    expect(await alerts()).toEqual([]);
  });

  test("the threshold is the organization's", async () => {
    const { chef, butterAt, rises } = await toastKitchen();
    await chef.updateSettings({ body: { alert_threshold_pct: '10' } });
    await butterAt('10.99');
    expect(await rises()).toEqual([]);
  });

  test('creep is counted from the lowest price in use since the last alert', async () => {
    const { butterAt, alerts, rises } = await toastKitchen();
    await butterAt('2', { effective_on: '2020-01-01' });
    await butterAt('10.20');
    await butterAt('10.404');
    expect(await alerts()).toMatchObject([
      { change_pct: '4.04', gradual: true, affected: [{ old_margin: '70', new_margin: '68.788' }] },
    ]);
    await butterAt('10.60');
    expect(await rises()).toEqual([['0.01', '0.010404', '4.04']]);
  });

  test('of several entries made together, only the one that becomes current counts', async () => {
    const { together, butterAt, rises } = await toastKitchen();
    await together(['Butter', '30'], ['Butter', '1'], ['Butter', '10.10']);
    await butterAt('10.20');
    expect(await rises()).toEqual([]);
  });

  test("a future price alerts at the first location's midnight", async () => {
    server.clock.set('2030-03-01T12:00:00Z');
    const { butterAt, rises, cost } = await toastKitchen();
    await butterAt('12', { effective_on: '2030-03-02' });
    server.clock.set('2030-03-01T22:59:00Z');
    await server.hurryJobs('turn-prices');
    expect([await cost(), await rises()]).toEqual(['3', []]);

    server.clock.set('2030-03-01T23:00:00Z');
    await server.hurryJobs('turn-prices');
    expect([await cost(), await rises()]).toEqual(['3.6', [['0.01', '0.012', '20']]]);
  });

  test('an adopted offer is an ordinary price, and the next one has the last word', async () => {
    const { chef, butterAt, rises, cost, Butter } = await toastKitchen();
    const offer = await butterAt('8', { offer: true });
    await chef.adoptPrice({ params: { id: Butter.id, price_id: offer.id } });
    expect(await cost()).toBe('2.4');
    await butterAt('10');
    expect([await cost(), await rises()]).toEqual(['3', [['0.008', '0.01', '25']]]);
  });
});

describe('which dishes are listed', () => {
  test('those below target or 2 points down, at any depth, the newly failing first', async () => {
    const { chef, butterAt, alerts, Retired, Dropped } = await toastKitchen({
      ingredients: [ingredient('Truffle')],
      recipes: [
        sub('Sauce', [grams('Butter', '1000')]),
        dish('Two points', [{ recipe: 'Sauce', qty: '200', unit: 'g' }], atTen),
        dish('Just under two', [grams('Butter', '199')], atTen),
        dish('Incomplete', [grams('Butter', '500'), grams('Truffle', '1')], atTen),
        dish('Unpriced', [grams('Butter', '500')]),
        dish('Retired', [grams('Butter', '500')], atTen),
        dish('Dropped', [grams('Butter', '500')], atTen),
      ],
    });
    await chef.archiveRecipe({ params: Retired });
    await butterAt('11');
    await chef.deleteRecipe({ params: Dropped });
    expect((await alerts())[0].affected).toMatchObject([
      { name: 'Toast', newly_below: true, standing: 'below_target' },
      { name: 'Incomplete', old_margin: '50', new_margin: '45', complete: false },
      { name: 'Two points', old_margin: '80', new_margin: '78', standing: 'on_target' },
    ]);
    expect(await alerts({ most_affected: 1 })).toMatchObject([
      { affected: [{ name: 'Toast' }], affected_count: 3 },
    ]);
  });

  test('margins are from before and after all the changes made together', async () => {
    const { together, alerts, asJob, chef, Cake } = await toastKitchen({
      ingredients: [ingredient('Flour', '2'), ingredient('Sugar', '4'), ingredient('Salt')],
      recipes: [
        dish(
          'Cake',
          ['Butter', 'Flour', 'Sugar', 'Salt'].map((name) => grams(name, '100')),
          atTen,
        ),
      ],
    });
    const entries = await together(['Butter', '12'], ['Flour', '3'], ['Sugar', '3'], ['Salt', '1']);
    const cake = {
      name: 'Cake',
      old_margin: '84',
      new_margin: '81',
      was_complete: false,
      complete: true,
    };
    expect(await alerts()).toMatchObject([
      { ingredient_name: 'Butter', affected: [{ name: 'Toast' }, cake] },
      { ingredient_name: 'Flour', affected: [cake] },
    ]);

    await asJob(
      (work) =>
        voidPrices(
          work,
          entries.map(({ id }) => id),
        ),
      'costing',
    );
    expect(await alerts()).toEqual([]);
    expect(await chef.getRecipe({ params: Cake })).toEqual(Cake);
  });
});

describe('voiding', () => {
  test('restores the cost, withdraws the alert, and lets creep count from before it', async () => {
    const { butterAt, unsay, rises, cost } = await toastKitchen();
    await butterAt('10.20');
    await unsay(await butterAt('102'));
    expect([await cost(), await rises()]).toEqual(['3.06', []]);
    await butterAt('10.40');
    expect(await rises()).toEqual([['0.01', '0.0104', '4']]);
  });

  test('a price that was too low raises no alert, and is not the lowest afterwards', async () => {
    const { butterAt, unsay, rises } = await toastKitchen();
    await unsay(await butterAt('1'));
    await butterAt('10.10');
    expect(await rises()).toEqual([]);
  });

  test.each([
    ['10', []],
    [
      '12',
      [{ old_price: '0.01', change_pct: '20', affected: [{ old_margin: '70', new_margin: '64' }] }],
    ],
  ])('the price that a rise to %s began from judges that rise again', async (price, expected) => {
    const { butterAt, unsay, alerts } = await toastKitchen();
    const slip = await butterAt('1');
    await butterAt(price);
    await butterAt('9');
    await unsay(slip);
    expect(await alerts()).toMatchObject(expected);
  });

  test('just after midnight does not swallow the alert of a price that has come due', async () => {
    server.clock.set('2030-03-01T12:00:00Z');
    const { butterAt, unsay, rises } = await toastKitchen();
    const offer = await butterAt('9', { offer: true });
    await butterAt('12', { effective_on: '2030-03-02' });
    server.clock.set('2030-03-01T23:00:01Z');
    await unsay(offer);
    expect(await rises()).toEqual([['0.01', '0.012', '20']]);
  });
});

describe("an ingredient's units change", () => {
  test('its alerts follow the base unit', async () => {
    const { chef, butterAt, rises, Butter } = await toastKitchen();
    await butterAt('12');
    await changeIngredient(chef, Butter, { base_unit: 'piece', grams_per_piece: '250' });
    expect(await rises()).toEqual([['2.5', '3', '20']]);
  });

  test('a corrected named unit restates a rise, or withdraws it', async () => {
    const { chef, butterAt, rises, Butter } = await toastKitchen();
    const blockOf = (qty) =>
      changeIngredient(chef, Butter, { custom_units: [{ name: 'block', qty, unit: 'g' }] });
    await blockOf('25');
    await butterAt('2.50', { unit: 'block' });
    await blockOf('200');
    expect(await rises()).toEqual([['0.01', '0.0125', '25']]);
    await blockOf('250');
    expect(await rises()).toEqual([]);
  });
});

test('each member marks alerts seen, and never one that came after', async () => {
  const { chef, manager, cook, butterAt, alerts } = await toastKitchen();
  for (const price of ['11', '12', '13']) await butterAt(price);
  const [third, second, first] = await alerts();
  const unseen = async () => (await alerts({ unseen: true })).map(({ id }) => id);

  await chef.markAlertsSeen({ body: { latest_id: second.id } });
  expect(await unseen()).toEqual([third.id]);
  await chef.markAlertSeen({ params: third, body: {} });
  await chef.markAlertSeen({ params: first, body: { seen: false } });
  expect(await unseen()).toEqual([first.id]);
  expect((await manager.listPriceAlerts({})).unseen_count).toBe(3);

  await expect(cook.listPriceAlerts({})).rejects.toMatchObject({ status: 403 });
  const stranger = (await createKitchen(server)).chef;
  await expect(stranger.getPriceAlert({ params: first })).rejects.toMatchObject({ status: 404 });
});
