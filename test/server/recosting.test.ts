import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  changeIngredient,
  changeRecipe,
  dish,
  enterBook,
  ingredient,
  setPrice,
  sub,
} from '../support/book';
import { expectFreshCosts } from '../support/freshness';
import { createKitchen } from '../support/kitchen';
import { useTestServer } from '../support/server';

const server = useTestServer();

const grams = (qty, target) => ({ ...target, qty, unit: 'g' });
const BOOK = {
  ingredients: [
    ingredient('Butter', '12.00'),
    ingredient('Leeks', '2.10', { yield_pct: '55' }),
    ingredient('Truffle'),
  ],
  recipes: [
    sub('Stock', [grams('700', { ingredient: 'Leeks' }), grams('30', { ingredient: 'Butter' })]),
    sub('Sauce', [grams('300', { recipe: 'Stock' }), grams('90', { ingredient: 'Butter' })]),
    sub('Garnish', [grams('70', { recipe: 'Stock' }), grams('3', { ingredient: 'Truffle' })]),
    dish('Plate', [grams('60', { recipe: 'Sauce' }), grams('20', { recipe: 'Garnish' })], {
      selling_price: '9',
    }),
  ],
};

const amount = fc.integer({ min: 1, max: 9999 }).map((cents) => String(cents / 100));
const anIngredient = fc.constantFrom(...BOOK.ingredients.map(({ name }) => name));
const aRecipe = fc.constantFrom(...BOOK.recipes.map(({ name }) => name));
const aLine = fc.tuple(
  fc.oneof(anIngredient, aRecipe),
  amount,
  fc.constantFrom('g', 'kg', 'ml', 'portion', 'bunch'),
  fc.boolean(),
);
const measures = {
  grams_per_ml: fc.option(amount),
  custom_units: amount.map((qty) => [{ name: 'bunch', qty, unit: 'g' }]),
};

const EDITS = {
  price: {
    input: fc.tuple(
      anIngredient,
      fc.oneof(amount, fc.constant('0')),
      fc.constantFrom({}, {}, { unit: 'bunch' }, { offer: true }, { effective_on: '2020-01-01' }),
    ),
    apply: (chef, saved, [name, price, more]) => setPrice(chef, saved[name], price, more),
  },
  void: {
    input: anIngredient,
    async apply(chef, saved, name) {
      const { id, current_price } = await chef.getIngredient({ params: saved[name] });
      if (current_price) await chef.voidPrice({ params: { id, price_id: current_price.id } });
    },
  },
  ingredient: {
    input: fc.tuple(
      anIngredient,
      fc.record({
        ...measures,
        yield_pct: fc.constantFrom('100', '62'),
        new_price: fc.option(fc.record({ price: amount, qty: amount, unit: fc.constant('kg') }), {
          freq: 2,
        }),
      }),
    ),
    apply: (chef, saved, [name, changes]) => changeIngredient(chef, saved[name], changes),
  },
  output: {
    input: fc.tuple(
      aRecipe,
      fc.record({
        ...measures,
        yield_qty: amount,
        yield_unit: fc.constantFrom('kg', 'l', 'portion'),
        portions: fc.integer({ min: 1, max: 12 }),
      }),
    ),
    apply: (chef, saved, [name, changes]) => changeRecipe(chef, saved[name], changes),
  },
  lines: {
    input: fc.tuple(aRecipe, fc.array(aLine, { maxLength: 3 })),
    apply: (chef, saved, [name, lines]) =>
      changeRecipe(chef, saved[name], {
        lines: lines.map(([target, qty, unit, as_bought]) => ({
          [saved[target].base_unit ? 'ingredient_id' : 'sub_recipe_id']: saved[target].id,
          qty,
          unit,
          as_bought,
        })),
      }),
  },
};

test('after any series of edits, stored costs equal fresh ones', async () => {
  const anEdit = fc.oneof(
    ...Object.entries(EDITS).map(([kind, { input }]) => fc.tuple(fc.constant(kind), input)),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(anEdit, { minLength: 10, maxLength: 15 }), async (edits) => {
      const { chef } = await createKitchen(server);
      const saved = await enterBook(chef, BOOK);
      for (const [kind, input] of edits) {
        await EDITS[kind]
          .apply(chef, saved, input)
          .catch((error) => expect(error.status).toBe(422));
        await expectFreshCosts(chef);
      }
    }),
    { numRuns: 10 },
  );
});

test('two saves at once cannot make a cycle', async () => {
  const { chef, manager } = await createKitchen(server);
  for (let round = 0; round < 10; round += 1) {
    const { A, B } = await enterBook(chef, { recipes: [sub('A', []), sub('B', [])] });
    const contain = (client, outer, inner) =>
      client.updateRecipe({
        params: outer,
        body: { ...outer, lines: [grams('1', { sub_recipe_id: inner.id })] },
      });
    const results = await Promise.allSettled([contain(chef, A, B), contain(manager, B, A)]);
    expect(results.map(({ reason }) => reason?.code ?? 'saved').sort()).toEqual([
      'circular_recipe',
      'saved',
    ]);
  }
});

test('prices and saves at once leave no stale cost', async () => {
  const { chef, manager } = await createKitchen(server);
  const { Butter, Leeks, Stock } = await enterBook(chef, BOOK);
  for (let round = 1; round <= 10; round += 1) {
    const lines = [grams(`${round}00`, { ingredient_id: (round % 2 ? Butter : Leeks).id })];
    await Promise.all([
      setPrice(manager, Butter, `1${round}`),
      changeRecipe(chef, Stock, { lines }),
      setPrice(manager, Leeks, `${round}`),
    ]);
    await expectFreshCosts(chef);
  }
});
