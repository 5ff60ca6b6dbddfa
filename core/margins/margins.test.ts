import fc from 'fast-check';
import { expect, test } from 'vitest';
import { atOnce } from '../../test/support/steps';
import { Book } from '../costing/book';
import { earningsOf } from '../costing/earnings';
import { exact, toDecimal, toRatio } from '../numbers/exact';
import { sum } from '../numbers/terms';
import { findRise } from './alerts';
import { explainChange } from './causes';
import { suggestPrice } from './fixes';
import { costsByDay } from './history';
import { headroomOf, priceLimit } from './impact';
import { Reach } from './reach';

const INGREDIENTS = ['a', 'b', 'c', 'd'];
const RECIPES = ['stock', 'sauce', 'dish'];

const cents = (least, most) =>
  fc.integer({ min: least, max: most }).map((n) => (n / 100).toFixed(2));

const anIngredient = (id) =>
  fc.record({
    id: fc.constant(id),
    name: fc.constant(id),
    base_unit: fc.constantFrom('g', 'g', 'piece'),
    grams_per_piece: fc.option(cents(1, 9000)),
    yield_pct: fc.constantFrom('100', '85', '37.5'),
    exact_price_per_base: fc.option(cents(0, 300)),
  });

function aRecipe(id, level) {
  const qty = cents(1, 50_000);
  const lines = [
    fc.record({
      ingredient_id: fc.constantFrom(...INGREDIENTS),
      qty,
      unit: fc.constantFrom('g', 'oz', 'piece'),
      as_bought: fc.boolean(),
    }),
    ...RECIPES.slice(0, level).map((sub) =>
      fc.record({
        sub_recipe_id: fc.constant(sub),
        qty,
        unit: fc.constantFrom('g', 'portion', 'l'),
      }),
    ),
  ];
  return fc.record({
    id: fc.constant(id),
    yield_qty: qty,
    yield_unit: fc.constant('g'),
    portions: fc.integer({ min: 1, max: 12 }),
    lines: fc.array(fc.oneof(...lines), { maxLength: 5 }),
  });
}

const aBook = fc.record({
  ingredients: fc.tuple(...INGREDIENTS.map(anIngredient)),
  recipes: fc.tuple(...RECIPES.map(aRecipe)),
});

const someTerms = fc.record({
  price_includes_vat: fc.boolean(),
  vat_pct: fc.constantFrom('0', '5.5', '9', '21'),
  target_margin_pct: cents(0, 9900),
});

const perPortion = (book) => book.costOf('dish').total.div(book.recipes.get('dish').portions);

const repriced = (contents, id, price) =>
  new Book({
    ...contents,
    ingredients: contents.ingredients.map((item) =>
      item.id === id ? { ...item, exact_price_per_base: toRatio(price) } : item,
    ),
  });

test('the causes add up exactly, however a book has changed', () => {
  fc.assert(
    fc.property(aBook, aBook, (earlier, later) => {
      const [then, now] = [new Book(earlier), new Book(later)];
      const { causes } = atOnce(explainChange('dish', then, now));
      expect(toRatio(sum(causes.map((cause) => exact(cause.exact_amount))))).toBe(
        toRatio(perPortion(now).sub(perPortion(then))),
      );
    }),
    { numRuns: 500 },
  );
});

test('a change of base unit alone is no cause', () => {
  const egg = { id: 'egg', name: 'Egg', yield_pct: '100', grams_per_piece: '60' };
  const lines = [{ ingredient_id: 'egg', qty: '2', unit: 'piece' }];
  const bookBy = (base_unit, exact_price_per_base) =>
    new Book({
      ingredients: [{ ...egg, base_unit, exact_price_per_base }],
      recipes: [{ id: 'dish', yield_qty: '1', yield_unit: 'portion', portions: 1, lines }],
    });
  expect(
    atOnce(explainChange('dish', bookBy('g', '0.005'), bookBy('piece', '0.30'))).causes,
  ).toEqual([]);
});

test('a suggested price meets the target, and one step less does not', () => {
  const step = fc.constantFrom('0.01', '0.05', '0.5', '1', '5').map(exact);
  fc.assert(
    fc.property(
      someTerms,
      cents(0, 20_000),
      fc.integer({ min: 1, max: 30 }),
      step,
      (terms, total, portions, size) => {
        const cost = { total: exact(total), complete: true };
        const meets = (price) =>
          earningsOf({ ...terms, portions, selling_price: toDecimal(price) }, cost).margin
            ?.belowTarget === false;
        const price = suggestPrice({ ...terms, portions }, cost, size);
        expect([price.divisible(size), meets(price), meets(price.sub(size))]).toEqual([
          true,
          true,
          false,
        ]);
      },
    ),
    { numRuns: 500 },
  );
});

test.each([
  ['7', '23.5'],
  ['55', '185'],
  ['400', '1350'],
])('without a step, a cost of %s gets the round price %s', (total, price) => {
  const terms = { portions: 1, price_includes_vat: false, target_margin_pct: '70' };
  expect(toDecimal(suggestPrice(terms, { total: exact(total), complete: true }))).toBe(price);
});

test('at its price limit a dish is on target, and just above it is not', () => {
  fc.assert(
    fc.property(aBook, someTerms, (contents, terms) => {
      const book = new Book(contents);
      fc.pre(book.costOf('dish').complete && atOnce(book.shoppingList('dish')).has('a'));
      const recipes = contents.recipes.map((recipe) => {
        const cost = book.costOf(recipe.id);
        return {
          ...recipe,
          ...terms,
          type: recipe.id === 'dish' ? 'dish' : 'sub',
          selling_price: toDecimal(
            suggestPrice({ ...recipe, ...terms }, { ...cost, complete: true }),
          ),
          exact_total_cost: toRatio(cost.total),
          complete: cost.complete,
        };
      });
      const reach = Reach.of({ ...contents, recipes });
      const headrooms = [...reach.usage('a')].map((use) => headroomOf(reach, use));
      const limit = exact(priceLimit(book.ingredients.get('a'), headrooms).price_per_base);
      const misses = (price) =>
        earningsOf(recipes.at(-1), repriced(contents, 'a', price).costOf('dish')).margin
          .belowTarget;
      expect([misses(limit), misses(limit.add('0.000000000001'))]).toEqual([false, true]);
    }),
    { numRuns: 50 },
  );
});

test.each([
  ['10.30', ['10'], { from: '10', pct: '3', gradual: false }],
  ['10.2999', ['10'], null],
  ['10.404', ['10.20', '10'], { from: '10', pct: '4.04', gradual: true }],
  ['11', ['10', '9.9'], { from: '10', pct: '10', gradual: false }],
  ['10.4', ['10.5', '10'], null],
  ['10.5', ['10.5', '10'], null],
  ['0.01', ['0'], { from: '0', pct: null, gradual: false }],
  ['10', [], null],
])('a price of %s after %j, the latest first', (price, earlier, expected) => {
  const rise = findRise(
    exact(price),
    earlier.map((text) => ({ text, perBase: exact(text) })),
    '3',
  );
  expect(rise && { ...rise, from: rise.from.text, pct: rise.pct && toDecimal(rise.pct) }).toEqual(
    expected,
  );
});

test('a history begins with what held on its first day', () => {
  const lines = [{ ingredient_id: 'a', qty: '100', unit: 'g' }];
  const versions = [
    { day: '2020-01-01', contents: { id: 'a', base_unit: 'g', yield_pct: '100' } },
    { day: '2020-01-01', contents: { id: 'dish', yield_unit: 'portion', portions: 1, lines } },
  ];
  const prices = Object.entries({ '2020-01-01': '10', '2021-01-01': '20', '2025-06-01': '30' }).map(
    ([effective_on, price]) => ({ ingredient_id: 'a', effective_on, price, qty: '1', unit: 'kg' }),
  );
  expect(atOnce(costsByDay('dish', '2025-01-01', versions, prices))).toEqual([
    { day: '2025-01-01', cost: '2', complete: true },
    { day: '2025-06-01', cost: '3', complete: true },
  ]);
});
