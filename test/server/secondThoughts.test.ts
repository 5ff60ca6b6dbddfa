import { describe, expect, test } from 'vitest';
import { changeIngredient, dish, enterBook, ingredient, setPrice } from '../support/book';
import { importFile, priceList, stock } from '../support/imports';
import { createKitchen } from '../support/kitchen';
import { useTestServer } from '../support/server';

const server = useTestServer();

/** A cake at 70%, of butter and flour that both come from one supplier at 10.00 a kg. */
async function cakeKitchen() {
  const kitchen = await createKitchen(server);
  const { chef } = kitchen;
  const lines = [
    { ingredient: 'Butter', qty: '100', unit: 'g' },
    { ingredient: 'Flour', qty: '200', unit: 'g' },
  ];
  const saved = await enterBook(chef, {
    ingredients: [ingredient('Butter'), ingredient('Flour')],
    recipes: [dish('Cake', lines, { selling_price: '10' })],
  });
  const supplier = await chef.createSupplier({ body: { name: 'Wholesaler' } });
  await stock(chef, supplier, saved.Butter, 'B', '10');
  await stock(chef, supplier, saved.Flour, 'F', '10');
  return {
    ...kitchen,
    ...saved,
    alerts: async () => (await chef.listPriceAlerts({})).items,
    unsay: ({ id, ingredient_id }) =>
      chef.voidPrice({ params: { id: ingredient_id, price_id: id } }),
    async applyList(rows, heading) {
      const params = await importFile(chef, priceList(...rows), { supplier_id: supplier.id });
      if (heading) await chef.updateImport({ params, body: heading });
      return chef.applyImport({ params, body: {} });
    },
  };
}

describe('a mistaken price hides no real rise once it is voided', () => {
  const twentyUp = [
    { old_price: '0.01', change_pct: '20', affected: [{ old_margin: '70', new_margin: '68' }] },
  ];

  test('where the right price was entered first', async () => {
    const { chef, Butter, unsay, alerts } = await cakeKitchen();
    const slip = await setPrice(chef, Butter, '120');
    await setPrice(chef, Butter, '12');
    await unsay(slip);
    expect(await alerts()).toMatchObject(twentyUp);
  });

  test('where it kept a late invoice from becoming the price', async () => {
    const { chef, Butter, applyList, alerts } = await cakeKitchen();
    const list = await applyList(['B;Butter;1 kg;10,10']);
    await setPrice(chef, Butter, '12', { effective_on: '2020-02-01' });
    await chef.undoImport({ params: list });
    expect(await alerts()).toMatchObject(twentyUp);
  });

  test('but the price before it is not held to a newer threshold', async () => {
    const { chef, Butter, unsay, alerts } = await cakeKitchen();
    await setPrice(chef, Butter, '10.20');
    await chef.updateSettings({ body: { alert_threshold_pct: '1' } });
    await unsay(await setPrice(chef, Butter, '120'));
    expect(await alerts()).toEqual([]);
  });
});

test("a voided line leaves the margins of its import's other alerts", async () => {
  const { chef, Flour, applyList, unsay, alerts } = await cakeKitchen();
  await applyList(['B;Butter;1 kg;11,00', 'F;Flour;1 kg;14,00']);
  await unsay((await chef.listPrices({ params: Flour })).items[0]);
  expect(await alerts()).toMatchObject([
    { ingredient_name: 'Butter', affected: [{ old_margin: '70', new_margin: '69' }] },
  ]);
});

test("a list that comes due after a change of supplier is a rival's", async () => {
  server.clock.set('2030-03-01T12:00:00Z');
  const { chef, Butter, Cake, applyList } = await cakeKitchen();
  await applyList(['B;Butter;1 kg;13,00', 'F;Flour;1 kg;11,00'], { dated_on: '2030-03-02' });
  const dairy = await chef.createSupplier({ body: { name: 'Dairy' } });
  const { id } = await stock(chef, dairy, Butter, 'D');
  await setPrice(chef, Butter, '9', { supplier_product_id: id });

  server.clock.set('2030-03-02T12:00:00Z');
  await server.hurryJobs('turn-prices');
  expect((await chef.getRecipe({ params: Cake })).total_cost).toBe('3.1');
  const [listed] = (await chef.listPrices({ params: Butter })).items;
  expect(listed).toMatchObject({ price_per_base: '0.013', offer: true });
});

test('the alerts of an archived ingredient leave the list until it is restored', async () => {
  const { chef, Butter, Cake, applyList, alerts } = await cakeKitchen();
  await applyList(['B;Butter;1 kg;11,00']);
  await chef.deleteRecipe({ params: Cake });
  await chef.deleteIngredient({ params: Butter });
  expect(await chef.listPriceAlerts({})).toMatchObject({ items: [], unseen_count: 0 });
  await chef.restoreIngredient({ params: Butter });
  expect(await alerts()).toHaveLength(1);
});

test.each([
  [true, '6'],
  [false, '10'],
  [undefined, '10'],
])(
  'a yield that comes after the recipes asks if their pieces are whole: %s',
  async (answer, cost) => {
    const { chef } = await createKitchen(server);
    const lines = [
      { ingredient: 'Bream', qty: '1', unit: 'piece' },
      { ingredient: 'Bream', qty: '100', unit: 'g' },
    ];
    const { Bream, Stew } = await enterBook(chef, {
      ingredients: [ingredient('Bream', '10', { grams_per_piece: '400' })],
      recipes: [dish('Stew', lines)],
    });
    const setYield = (yield_pct, counted_whole) =>
      changeIngredient(chef, Bream, { yield_pct, counted_whole });

    await expect(setYield('40', null)).rejects.toThrow('Stew counts Bream');
    await setYield('40', answer);
    await setYield('50', null);
    expect((await chef.getRecipe({ params: Stew })).total_cost).toBe(cost);
    expect((await chef.getCostHistory({ params: Stew })).points.at(-1).cost).toBe(cost);
  },
);
