import { exact } from '@brunoise/core/numbers/exact';
import { sum } from '@brunoise/core/numbers/terms';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  changeIngredient,
  changeRecipe,
  dish,
  enterBook,
  grams,
  ingredient,
  setPrice,
  sub,
} from '../support/book';
import { createDemoKitchen, createKitchen } from '../support/kitchen';
import { useTestServer } from '../support/server';

const server = useTestServer();

const line = ({ id }, qty) => ({ ingredient_id: id, qty, unit: 'g' });

/** A steak that costs 7.00: 6.00 of beef after trim, and 1.00 of butter through its sauce. */
async function steakKitchen({ ingredients = [], recipes = [] } = {}) {
  const { chef } = await createKitchen(server);
  const saved = await enterBook(chef, {
    ingredients: [
      ingredient('Butter', '10'),
      ingredient('Beef', '24', { yield_pct: '80' }),
      ...ingredients,
    ],
    recipes: [
      sub('Sauce', [grams('Butter', '500')]),
      dish('Steak', [grams('Beef', '200'), { recipe: 'Sauce', qty: '200', unit: 'g' }], {
        selling_price: '22',
        price_includes_vat: true,
        vat_pct: '10',
      }),
      ...recipes,
    ],
  });
  const change = () => chef.getCostChange({ params: saved.Steak });
  const causes = async () =>
    (await change()).causes.map((cause) => [cause.ingredient_name, cause.kind, cause.amount]);
  return { chef, ...saved, change, causes };
}

describe('why a cost moved', () => {
  test('price and quantity are told apart, through sub-recipes and trim', async () => {
    const { chef, change, causes, Butter, Beef, Sauce } = await steakKitchen();
    await setPrice(chef, Butter, '15');
    await changeRecipe(chef, Sauce, { lines: [line(Butter, '400')] });
    await changeIngredient(chef, Beef, { yield_pct: '100' });
    expect(await change()).toMatchObject({ from_cost: '7', to_cost: '6' });
    expect(await causes()).toEqual([
      ['Beef', 'quantity', '-1.2'],
      ['Butter', 'price', '0.4'],
      ['Butter', 'quantity', '-0.2'],
    ]);
  });

  test('an ingredient that was deleted is still named, and a new one is all quantity', async () => {
    const { chef, causes, Butter, Beef, Sauce, Steak } = await steakKitchen();
    const { Lard } = await enterBook(chef, { ingredients: [ingredient('Lard', '5')] });
    await changeRecipe(chef, Steak, { lines: [line(Beef, '200'), line(Lard, '100')] });
    await chef.deleteRecipe({ params: Sauce });
    expect(await chef.deleteIngredient({ params: Butter })).toMatchObject({ archived: false });
    expect(await causes()).toEqual([
      ['Butter', 'quantity', '-1'],
      ['Lard', 'quantity', '0.5'],
    ]);
  });

  test('only a new menu price starts the count afresh, and its undo takes that back', async () => {
    const { chef, causes, Butter, Steak } = await steakKitchen();
    await setPrice(chef, Butter, '15');
    await changeRecipe(chef, Steak, { name: 'Entrecôte', selling_price: '22.00' });
    expect(await causes()).toEqual([['Butter', 'price', '0.5']]);

    const { revision } = await changeRecipe(chef, Steak, { selling_price: '28' });
    expect(await causes()).toEqual([]);
    const undo = () => chef.undoMenuPrice({ params: Steak, body: { revision } });
    expect(await undo()).toMatchObject({ selling_price: '22' });
    expect(await causes()).toEqual([['Butter', 'price', '0.5']]);
    await expect(undo()).rejects.toMatchObject({ status: 422 });
  });

  test('the history follows recipes and late invoices, and forgets a voided price', async () => {
    server.clock.set('2030-01-10T12:00:00Z');
    const { chef, Butter, Steak } = await steakKitchen();
    server.clock.set('2030-01-20T12:00:00Z');
    await changeRecipe(chef, Steak, { portions: 2 });
    const slip = await setPrice(chef, Butter, '900');
    server.clock.set('2030-01-30T12:00:00Z');
    await chef.voidPrice({ params: { id: Butter.id, price_id: slip.id } });
    await setPrice(chef, Butter, '20', { effective_on: '2030-01-15' });
    await setPrice(chef, Butter, '50', { effective_on: '2030-02-15' });
    expect((await chef.getCostHistory({ params: Steak })).points).toMatchObject([
      { day: '2030-01-10', cost: '7' },
      { day: '2030-01-15', cost: '8' },
      { day: '2030-01-20', cost: '4' },
    ]);
  });
});

describe('fixes', () => {
  test('cost 7.00, target 70%, VAT 10% and steps of 0.50 suggest 26.00', async () => {
    const { chef, Steak, Sauce, Mystery } = await steakKitchen({ recipes: [dish('Mystery', [])] });
    const suggest = async (params, step = '0.50') =>
      (await chef.getSuggestedPrice({ params, query: { step } })).selling_price;
    expect(await suggest(Steak)).toBe('26');
    expect(await suggest(Steak, '0.01')).toBe('25.67');
    expect([await suggest(Sauce), await suggest(Mystery)]).toEqual([null, null]);
    await expect(suggest(Steak, '0')).rejects.toMatchObject({ status: 422 });
  });

  test("only a supplier's latest price counts, and gives the margin that it promised", async () => {
    const { chef, Beef, Steak } = await steakKitchen();
    const quote = async (name, ...prices) => {
      const supplier = await chef.createSupplier({ body: { name } });
      const product = await chef.createSupplierProduct({
        body: {
          supplier_id: supplier.id,
          ingredient_id: Beef.id,
          description: 'Beef',
          pack_qty: '1',
          pack_unit: 'kg',
        },
      });
      for (const price of prices)
        await setPrice(chef, Beef, price, { offer: true, supplier_product_id: product.id });
      return supplier;
    };
    await quote('A little cheaper', '23');
    await quote('Much cheaper', '20');
    await quote('Once cheaper', '18', '25');
    await chef.deleteSupplier({ params: await quote('Closed', '10') });

    const { menu_price, suppliers } = await chef.getFixes({ params: Steak });
    expect(menu_price).toMatchObject({ from: '22', to: '26' });
    expect(suppliers).toMatchObject([
      { supplier_name: 'Much cheaper', margin_pct: '70', standing: 'on_target' },
      { supplier_name: 'A little cheaper', margin_pct: '66.25', standing: 'below_target' },
    ]);
    await chef.adoptPrice({ params: { id: Beef.id, price_id: suppliers[0].price_id } });
    expect(await chef.getRecipe({ params: Steak })).toMatchObject({ margin_pct: '70' });
  });
});

test('an ingredient knows its uses, and its limit is set by a dish that is on target', async () => {
  const { chef, Butter, Beef, Retired } = await steakKitchen({
    recipes: [
      dish('Toast', [grams('Butter', '100')], { selling_price: '11' }),
      dish('Mash', [{ recipe: 'Sauce', qty: '800', unit: 'g' }], {
        selling_price: '11',
        portions: 2,
      }),
      dish('Retired', [grams('Butter', '290')], { selling_price: '11' }),
    ],
  });
  await chef.archiveRecipe({ params: Retired });
  expect(await chef.getPriceLimit({ params: Butter })).toMatchObject({
    price_per_base: '0.015',
    recipe_name: 'Mash',
    headroom_pct: '50',
    below_target_count: 1,
  });
  expect(await chef.getPriceLimit({ params: Beef })).toMatchObject({
    price_per_base: null,
    recipe_id: null,
  });
  const { recipes } = await chef.getIngredientUses({ params: Butter });
  expect(recipes.map(({ name, qty }) => `${name} ${qty}`)).toEqual([
    'Mash 200',
    'Steak 100',
    'Toast 100',
    'Sauce 500',
  ]);
});

describe('the menu', () => {
  test('gaps are ordered by the dishes that they hold up', async () => {
    const { chef, Retired } = await steakKitchen({
      ingredients: [ingredient('Salt'), ingredient('Saffron')],
      recipes: [
        sub('Brine', [grams('Salt', '50')]),
        dish('Ham', [{ recipe: 'Brine', qty: '1', unit: 'l' }, grams('Salt', '1')]),
        dish('Fish', [
          { recipe: 'Brine', qty: '1', unit: 'kg' },
          { ingredient: 'Butter', qty: '1', unit: 'tbsp' },
        ]),
        dish('Eggs', [grams('Salt', '1'), { ingredient: 'Butter', qty: '5', unit: 'ml' }]),
        sub('Idea', []),
        dish('Retired', [grams('Saffron', '1')]),
      ],
    });
    await chef.archiveRecipe({ params: Retired });
    const { gaps } = await chef.getMenuGaps({});
    expect(gaps.map((gap) => `${gap.kind} ${gap.name} ${gap.dish_count}`)).toEqual([
      'price Salt 3',
      'conversion Butter 2',
      'conversion Brine 1',
      'lines Idea 0',
    ]);
    expect((await chef.getMenuSummary({})).dishes).toEqual({
      below_target: 1,
      incomplete: 3,
      no_price: 0,
      on_target: 0,
    });
  });

  test('a price is old after 90 days, if a recipe uses it', async () => {
    server.clock.set('2030-04-02T12:00:00Z');
    const dated = (name, effective_on) =>
      ingredient(name, null, { price: { price: '1', qty: '1', unit: 'kg', effective_on } });
    const { chef } = await steakKitchen({
      ingredients: [
        dated('Salt', '2030-01-01'),
        dated('Pepper', '2030-01-02'),
        dated('Unused', '2020-01-01'),
      ],
      recipes: [sub('Rub', [grams('Salt', '1'), grams('Pepper', '1')])],
    });
    expect((await chef.getMenuGaps({})).old_prices).toMatchObject([{ name: 'Salt' }]);
  });
});

describe('the demo kitchen', () => {
  test('opens with a few unseen alerts, causes that add up, and fixes', async () => {
    const { chef, idOf } = await createDemoKitchen(server);
    const { items } = await chef.listPriceAlerts({ query: { unseen: true } });
    expect(items.map((alert) => alert.ingredient_name).sort()).toEqual([
      'Beef fillet',
      'Butter',
      'Gruyère',
      'Veal bones',
    ]);

    const params = { id: idOf('Onion soup') };
    const { from_cost, to_cost, causes } = await chef.getCostChange({ params });
    expect(Number(sum(causes.map(({ amount }) => exact(amount))))).toBeCloseTo(
      to_cost - from_cost,
      9,
    );
    const { points } = await chef.getCostHistory({ params });
    expect([points[0].cost, points.at(-1).cost]).toEqual([from_cost, to_cost]);
    expect((await chef.getFixes({ params })).suppliers[0].ingredient_name).toBe('Gruyère');
  });

  test('what-if saves nothing, and equals really making the change', async () => {
    const { chef, idOf } = await createDemoKitchen(server);
    const names = ['Butter', 'Eggs', 'Veal bones', 'Double cream', 'Shallots', 'Black truffle'];
    const trial = fc.record({
      ingredient_id: fc.constantFrom(...names.map(idOf)),
      price: fc.nat(9999).map((cents) => (cents / 100).toFixed(2)),
      qty: fc.constantFrom('1', '3', '2.5'),
      unit: fc.constantFrom('kg', 'lb'),
    });
    const trials = fc.uniqueArray(trial, { minLength: 1, selector: (one) => one.ingredient_id });
    const menu = async () => {
      const dishes = (await chef.listRecipes({})).items.filter(({ type }) => type === 'dish');
      return Object.fromEntries(
        dishes.map(({ id, cost_per_portion, complete, margin_pct, margin_at_most_pct }) => [
          id,
          { cost_per_portion, complete, margin_pct: margin_pct ?? margin_at_most_pct },
        ]),
      );
    };

    const agrees = fc.asyncProperty(trials, async (prices) => {
      const { dishes } = await chef.tryPrices({ body: { prices } });
      const before = await menu();
      const foretold = (side) => ({
        ...before,
        ...Object.fromEntries(dishes.map((one) => [one.id, one[side]])),
      });
      expect(foretold('before')).toMatchObject(before);
      for (const { ingredient_id: id, ...body } of prices) {
        await chef.addPrice({ params: { id }, body });
        // A save recosts from the lines, which checks the shortcut that a price takes.
        await changeIngredient(chef, { id }, {});
      }
      expect(foretold('after')).toMatchObject(await menu());
    });
    await fc.assert(agrees, { numRuns: 6, endOnFailure: true });
  });
});
