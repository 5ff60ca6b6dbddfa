import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { FIRST_SETTINGS } from '../contract/settings';
import { exact, toDecimal } from '../numbers/exact';
import { readLine } from '../paste/line';
import { readRecipe } from '../paste/recipe';
import { conversion } from '../units/convert';
import { blankDraft, draftOf, draftSchema, inputOf } from './draft';
import { lineState, matchedLine } from './draftLine';
import { draftCost, draftTerms } from './liveCost';
import { inOrder } from './order';
import { Pantry } from './pantry';
import { withPaste } from './paste';
import { scaleBatch } from './scale';
import { partOf, workingOf } from './working';

const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const [butter, onions, truffle, peanutButter] = [
  { name: 'Butter', exact_price_per_base: '3/250' },
  { name: 'Onions', exact_price_per_base: '1/500', yield_pct: '80', grams_per_piece: '150' },
  { name: 'Truffle', exact_price_per_base: null },
  { name: 'Peanut butter', exact_price_per_base: '1/100' },
].map((item, at) => ({
  id: idOf(at + 1),
  base_unit: 'g',
  yield_pct: '100',
  custom_units: [],
  ...item,
}));
const stock = {
  ...{ id: idOf(9), name: 'Veal stock', type: 'sub', custom_units: [] },
  ...{ yield_qty: '8', yield_unit: 'l', portions: 32, exact_total_cost: '40', complete: true },
};
const pantry = new Pantry([peanutButter, butter, onions, truffle], [stock]);
const typed = (text) => matchedLine(readLine(text, null), pantry);
const draft = (fields) => ({ ...blankDraft(FIRST_SETTINGS), name: 'Soup', ...fields });
const faults = (fields) =>
  draftSchema(pantry)
    .safeParse(draft(fields))
    .error?.issues.map(({ path }) => path.join('.')) ?? [];

describe('a line being edited', () => {
  test.each([
    ['50 g butter', null, '0.6'],
    ['2 dl veal stock', null, '1'],
    ['1 l stock', 'item', '0'],
    ['200 g', 'item', '0'],
    ['20-30 g butter', 'amount', '0'],
    ['1,250 g butter', 'amount', '0'],
    ['butter to taste', 'amount', '0'],
    ['2 onions', 'trim', '0'],
    ['5 g truffle', 'price', '0'],
    ['5 g saffron', 'price', '0'],
    ['1 tbsp butter', 'conversion', '0'],
  ])('%s asks for %s and adds %s', (text, question, cost) => {
    const state = lineState(typed(text), pantry);
    expect([state.question, toDecimal(state.cost), state.complete]).toEqual([
      question,
      cost,
      !question,
    ]);
  });

  test('whole onions are not charged for their trim', () => {
    const cost = (as_bought) =>
      toDecimal(lineState({ ...typed('2 onions'), as_bought }, pantry).cost);
    expect([cost(true), cost(false)]).toEqual(['0.6', '0.75']);
  });

  test.each([null, 'lots', '0', '-5'])('a quantity of %s leaves the recipe incomplete', (qty) => {
    const { total, complete } = draftCost(
      [typed('50 g butter'), { ...typed('1 g butter'), qty }],
      pantry,
    );
    expect([toDecimal(total), complete]).toEqual(['0.6', false]);
  });

  test('a new ingredient is found by its name once it exists', () => {
    const line = typed('100 g leek');
    const later = new Pantry([{ ...butter, name: 'Leeks' }], []);
    expect(toDecimal(lineState(line, later).cost)).toBe('1.2');
  });

  test('names that start with what is typed are suggested first', () => {
    expect(pantry.suggest('t', 9)[0].name).toBe('Truffle');
    expect(pantry.suggest('truffles', 9)).toEqual([truffle]);
    expect(pantry.suggest('BUT', 9).map(({ name }) => name)).toEqual(['Butter', 'Peanut butter']);
  });
});

describe('a draft', () => {
  test('can be saved without prices and sizes, but not with an open choice', () => {
    expect(faults({ lines: ['5 g saffron', '1 tbsp butter'].map(typed) })).toEqual([]);
    expect(faults({ lines: ['1 l stock', '2 onions', '2-3 g butter'].map(typed) }).sort()).toEqual([
      'lines.0.ingredient_id',
      'lines.1.as_bought',
      'lines.2.qty',
    ]);
  });

  test.each([
    [{ entry: '20 g salt' }, 'entry'],
    [{ yield_qty: '0' }, 'yield_qty'],
    [{ yield_qty: '4', yield_unit: 'portion' }, 'yield_qty'],
    [{ selling_price: '9', price_includes_vat: true }, 'vat_pct'],
    [{ selling_price: '9', vat_pct: '9' }, 'price_includes_vat'],
    [{ selling_price: '9' }, 'price_includes_vat'],
    [{ steps: [{ text: 'Rest', minutes: 'a while' }] }, 'steps.0.minutes'],
  ])('%j is refused at %s', (fields, path) => {
    expect(faults(fields)).toEqual([path]);
  });

  test('the hidden price of a sub-recipe holds nothing up', () => {
    expect(faults({ type: 'sub', selling_price: 'x', target_margin_pct: null })).toEqual([]);
  });

  test('only a new menu price waits for its VAT', () => {
    expect(faults({ selling_price: '9', saved_price: '9' })).toEqual([]);
    expect(faults({ selling_price: '10', saved_price: '9' })).toEqual(['price_includes_vat']);
  });

  test('a price that includes an unknown VAT gives no margin', () => {
    expect(draftTerms(draft({ selling_price: '9' }))).toMatchObject({ vat_pct: '0' });
    expect(draftTerms(draft({ selling_price: '9', price_includes_vat: true }))).toBeNull();
  });

  test('any timer comes back from the editor to the second', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 604_800 }), (timer_s) => {
        const steps = [{ text: 'Rest', timer_s }];
        const opened = draftOf({ ...stock, lines: [], steps }, FIRST_SETTINGS, pantry);
        expect(inputOf(opened, () => null).steps).toEqual(steps);
      }),
    );
  });

  test('a paste fills what is blank, and keeps the rest as remarks', () => {
    const pasted = readRecipe('Onion base\nServes 4\n1 kg onions\n1. Sweat the onions.');
    expect(withPaste(draft({ name: '' }), pasted, pantry)).toMatchObject({
      name: 'Onion base',
      portions: 4,
      lines: [{ ingredient_id: onions.id }],
      steps: [{ text: 'Sweat the onions.' }],
      remarks: [],
    });
    expect(withPaste(draft({ lines: [typed('5 g butter')] }), pasted, pantry)).toMatchObject({
      name: 'Soup',
      portions: 1,
      remarks: ['Onion base', 'Serves 4'],
    });
    expect(() => withPaste(draft(), readRecipe('1 g butter\n'.repeat(501)), pantry)).toThrow(
      '500 lines',
    );
  });
});

test('scaling a batch leaves the cost of a portion alone, and scaling back restores it', () => {
  const count = fc.integer({ min: 1, max: 500 });
  fc.assert(
    fc.property(count, count, count, (portions, wanted, grams) => {
      const lines = [{ ingredient_id: onions.id, qty: String(grams), unit: 'g' }];
      const recipe = { yield_qty: String(portions), yield_unit: 'portion', portions, lines };
      const scaled = scaleBatch(recipe, exact(wanted).div(portions));
      const each = (batch) => pantry.book.costLines(batch.lines).total.div(batch.portions);
      expect(scaled).toMatchObject({ portions: wanted, yield_qty: String(wanted) });
      expect(each(scaled)).toEqual(each(recipe));
      expect(scaleBatch(scaled, exact(portions).div(wanted))).toEqual(recipe);
    }),
  );
});

test('a third is exact, in a line and in a yield', () => {
  expect(toDecimal(lineState(typed('1/3 kg butter'), pantry).cost)).toBe('4');
  const third = scaleBatch({ ...stock, lines: [] }, exact('1/3'));
  expect(conversion('l', 'batch', third)).toEqual(exact('3/8'));
});

test.each([
  { ingredient_id: onions.id, qty: '3', unit: 'piece' },
  { ingredient_id: onions.id, qty: '3', unit: 'lb', as_bought: true },
  { sub_recipe_id: stock.id, qty: '3', unit: 'dl' },
  { sub_recipe_id: stock.id, qty: '3', unit: 'portion' },
])('the sum shown for $qty $unit comes to the cost of the line', (line) => {
  const { yieldPct, rate, per } = workingOf(line, pantry.book);
  const item = pantry.find(line.ingredient_id ?? line.sub_recipe_id);
  const worked = conversion(line.unit, per, item)
    .mul(line.qty)
    .mul(100)
    .div(yieldPct ?? 100)
    .mul(rate);
  expect(worked).toEqual(pantry.book.costLine(line).cost);
});

test('a small part of a litre reads in ml', () => {
  expect(partOf({ qty: '2', unit: 'l' }, exact('1/50'))).toEqual({ qty: '40', unit: 'ml' });
});

test('recipes sort by cost, and by margin with the unpriced last', () => {
  const rows = [
    { name: 'A', cost_per_portion: '9', margin_pct: null, margin_at_most_pct: null },
    { name: 'B', cost_per_portion: '10', margin_pct: '72', margin_at_most_pct: null },
    { name: 'C', cost_per_portion: '2', margin_pct: null, margin_at_most_pct: '61' },
    { name: 'D', cost_per_portion: '3', margin_pct: '-5', margin_at_most_pct: null },
  ];
  const names = (order) =>
    inOrder(rows, order)
      .map(({ name }) => name)
      .join('');
  expect([names('cost'), names('margin')]).toEqual(['BADC', 'DCBA']);
});
