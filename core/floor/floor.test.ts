import fc from 'fast-check';
import { expect, test } from 'vitest';
import { byId } from '../collections';
import { exact, toRatio, toRounded } from '../numbers/exact';
import { readable, scaleLines } from './scaling';
import { settleTicks } from './ticks';
import { toFloorItem, wasteTotal } from './waste';

test('ticks settle the same in any order, and when repeated', () => {
  const tick = fc.record({ id: fc.uuid(), hour: fc.nat(3), cancelled: fc.boolean() });
  fc.assert(
    fc.property(fc.uniqueArray(tick, { selector: ({ id }) => id }), (drawn) => {
      const ticks = drawn.map((one) => ({ ...one, done_at: `2026-06-01T0${one.hour}:00:00Z` }));
      const cancelled = ticks.filter((one) => one.cancelled).map(({ id }) => id);
      const standing = ticks.filter((one) => !one.cancelled).map((one) => one.done_at);
      const settled = settleTicks(ticks, cancelled);

      expect(settled.done_at).toBe(standing.sort()[0] ?? null);
      expect(settleTicks([...ticks, ...ticks].reverse(), cancelled)).toEqual(settled);
    }),
  );
});

test('scaling reaches into a sub-recipe exactly, and guesses no conversion', () => {
  const stock = { id: 'stock', yield_qty: '3', yield_unit: 'l', portions: 10, lines: [] };
  const line = (qty, unit) => ({ sub_recipe_id: 'stock', qty, unit });
  const sauce = { lines: [line('500', 'ml'), line('2', 'portion'), line('500', 'g')] };
  const scaled = scaleLines(sauce, exact('7/4'), byId([stock]));

  expect(scaled.map(({ qty }) => toRatio(qty))).toEqual(['875', '7/2', '875']);
  expect(scaled.map(({ sub }) => sub.batches && toRatio(sub.batches))).toEqual([
    '7/24',
    '7/20',
    null,
  ]);
});

test.each([
  ['2400', 'g', '2.4 kg'],
  ['1/3', 'kg', '333 g'],
  ['100/3', 'ml', '33.3 ml'],
  ['311.25', 'g', '311.25 g'],
  ['4000/3', 'g', '1.333 kg'],
  ['0.004', 'g', '0.004 g'],
  ['4', 'cl', '4 cl'],
  ['150', 'cl', '1.5 l'],
  ['5/3', 'bunch', '1.7 bunch'],
  ['5/3', 'g', '1.67 g'],
  ['10/11', 'tbsp', '0.91 tbsp'],
  ['1/8', 'cup', '0.125 cup'],
  ['40', 'oz', '40 oz'],
])('%s %s reads as %s', (amount, inUnit, expected) => {
  const { qty, unit, places } = readable(exact(amount), inUnit);
  expect(`${Number(toRounded(qty, places))} ${unit}`).toBe(expected);
});

test('waste is offered in the units that convert, the likeliest first', () => {
  const tart = { type: 'sub', yield_qty: '1', yield_unit: 'piece', portions: 12 };
  expect(toFloorItem({ base_unit: 'ml', grams_per_ml: '1.03' }).units).toEqual(['ml', 'g']);
  expect(toFloorItem({ base_unit: 'piece' }).units).toEqual(['piece']);
  expect(toFloorItem(tart).units).toEqual(['piece', 'portion']);
  expect(toFloorItem({ ...tart, type: 'dish', grams_per_piece: '900' }).units).toEqual([
    'portion',
    'g',
    'piece',
  ]);
});

test('a waste total is exact, and counts what it leaves out', () => {
  const { total, ...leftOut } = wasteTotal(
    ['1/3', '1/600', null, undefined].map((exact_cost) => ({ exact_cost })),
  );
  expect(toRounded(total, 2)).toBe('0.34');
  expect(leftOut).toEqual({ unknown: 1, waiting: 1 });
});
