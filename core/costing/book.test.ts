import fc from 'fast-check';
import { expect, test } from 'vitest';
import { atOnce } from '../../test/support/steps';
import { exact, toDecimal, toRatio } from '../numbers/exact';
import { sum } from '../numbers/terms';
import { conversion, convertibleUnits } from '../units/convert';
import { Book } from './book';
import { earningsOf } from './earnings';
import { findNestingFault } from './nesting';
import { sizeQuestion, withAnswer } from './question';

const amount = fc.integer({ min: 1, max: 99_999 }).map((hundredths) => String(hundredths / 100));
const unit = fc.constantFrom('g', 'kg', 'oz', 'ml', 'cup', 'piece', 'ladle');
const measures = {
  grams_per_piece: fc.option(amount),
  grams_per_ml: fc.option(amount),
  custom_units: fc.subarray([{ name: 'ladle', qty: '12', unit: 'cl' }]),
};
const anIngredient = fc.record({
  ...measures,
  base_unit: fc.constantFrom('g', 'ml', 'piece'),
  yield_pct: fc.constantFrom('100', '87', '45.5'),
  exact_price_per_base: fc.option(amount),
});
const anOutput = fc.record({
  ...measures,
  yield_qty: amount,
  yield_unit: fc.oneof(unit, fc.constant('portion')),
  portions: fc.integer({ min: 1, max: 40 }),
});
const aLine = fc.record({
  target: fc.nat(),
  qty: amount,
  unit: fc.oneof(unit, fc.constantFrom('portion', 'batch')),
  as_bought: fc.boolean(),
});

/** Each recipe uses ingredients and earlier recipes. */
const books = fc
  .tuple(
    fc.array(anIngredient, { minLength: 1, maxLength: 4 }),
    fc.array(fc.tuple(anOutput, fc.array(aLine, { maxLength: 5 })), { minLength: 1 }),
  )
  .map(([ingredients, recipes]) => ({
    ingredients: ingredients.map((item, index) => ({ ...item, id: `i${index}` })),
    recipes: recipes.map(([output, lines], index) => ({
      ...output,
      id: `r${index}`,
      lines: lines.map(({ target, ...line }) => {
        const pick = target % (index + ingredients.length);
        return pick < index
          ? { ...line, sub_recipe_id: `r${pick}` }
          : { ...line, ingredient_id: `i${pick - index}` };
      }),
    })),
  }));

function costsOf(contents) {
  const book = new Book(contents);
  return contents.recipes.map(({ id }) => [
    toRatio(book.costOf(id).total),
    book.costOf(id).complete,
  ]);
}

test.each([
  ['lb', 'oz', '16'],
  ['lb', 'g', '453.59237'],
  ['gal', 'qt', '4'],
  ['pt', 'cup', '2'],
  ['cup', 'fl_oz', '8'],
  ['cup', 'ml', '236.5882365'],
  ['tbsp', 'tsp', '3'],
  ['dl', 'cl', '10'],
  ['g', 'mg', '1000'],
])('one %s in %s is %s', (from, to, size) => {
  expect(toDecimal(conversion(from, to, {}))).toBe(size);
});

test('a missing conversion is never taken as 1, and a piece is never a portion', () => {
  expect(conversion('ml', 'g', {})).toBeNull();
  expect(conversion('piece', 'g', { grams_per_ml: '1' })).toBeNull();
  expect(
    conversion('piece', 'batch', { yield_qty: '12', yield_unit: 'portion', portions: 12 }),
  ).toBeNull();
});

test('restating every line in another unit changes nothing', () => {
  fc.assert(
    fc.property(books, fc.nat(), (contents, choice) => {
      const items = [...contents.ingredients, ...contents.recipes];
      const restate = (line) => {
        const item = items.find(({ id }) => id === (line.ingredient_id ?? line.sub_recipe_id));
        const others = [line.unit, ...convertibleUnits(line.unit, item)];
        const other = others[choice % others.length];
        return {
          ...line,
          unit: other,
          qty: toRatio(conversion(line.unit, other, item).mul(line.qty)),
        };
      };
      const recipes = contents.recipes.map((recipe) => ({
        ...recipe,
        lines: recipe.lines.map(restate),
      }));
      expect(costsOf({ ...contents, recipes })).toEqual(costsOf(contents));
    }),
  );
});

test("a recipe costs what its shopping list costs, and a price's shift is what recosting gives", () => {
  fc.assert(
    fc.property(books, amount, (contents, newPrice) => {
      const book = new Book(contents);
      const shifts = new Map(
        book.shift(new Map([['i0', exact(newPrice).sub(book.priceOf('i0') ?? 0)]])),
      );
      const [first, ...others] = contents.ingredients;
      const repriced = new Book({
        ...contents,
        ingredients: [{ ...first, exact_price_per_base: newPrice }, ...others],
      });
      for (const { id } of contents.recipes) {
        const { total } = book.costOf(id);
        const bought = [...atOnce(book.shoppingList(id))].map(([item, size]) =>
          size.mul(book.priceOf(item) ?? 0),
        );
        expect(toRatio(sum(bought))).toBe(toRatio(total));
        expect(toRatio(total.add(shifts.get(id) ?? 0))).toBe(toRatio(repriced.costOf(id).total));
      }
    }),
  );
});

test('three answers at most make any unit convert', () => {
  fc.assert(
    fc.property(fc.oneof(anIngredient, anOutput), unit, (start, from) => {
      const to = start.base_unit ?? 'batch';
      let item = start;
      for (let asked = 0; asked < 3 && !conversion(from, to, item); asked += 1) {
        const question = sizeQuestion(from, to, item);
        item = withAnswer(item, question, { qty: '60', unit: question.answerUnits[0] });
      }
      expect(conversion(from, to, item)).not.toBeNull();
    }),
  );
});

test('a target is compared exactly, not as it is shown', () => {
  const dish = {
    portions: 1,
    selling_price: '10.90',
    price_includes_vat: true,
    vat_pct: '9',
    target_margin_pct: '70',
  };
  const isBelow = (total) =>
    earningsOf(dish, { total: exact(total), complete: true }).margin.belowTarget;
  expect([isBelow('3'), isBelow('3.000000000001')]).toEqual([false, true]);
});

test('a shared base is no cycle, and a cycle comes with its path', () => {
  const subs = { dish: ['sauce', 'rice'], sauce: ['stock'], rice: ['stock'], stock: [] };
  expect(findNestingFault(['dish'], (id) => subs[id])).toBeNull();
  expect(findNestingFault(['dish'], (id) => ({ ...subs, stock: ['sauce'] })[id])).toEqual({
    kind: 'circular',
    path: ['sauce', 'stock', 'sauce'],
  });
});
