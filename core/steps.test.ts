import { expect, test } from 'vitest';
import { explainChange } from './margins/causes';
import { findFixes } from './margins/fixes';
import { bookOf, costsByDay } from './margins/history';

const [LEVELS, LINES] = [30, 10];
const TOP = `level ${LEVELS}`;
const DISH = { id: TOP, below_target: true, portions: 1, vat_pct: '0', target_margin_pct: '70' };

const worked = new Set();
const salt = { id: 'salt', base_unit: 'g', yield_pct: '100', exact_price_per_base: '1/3' };
const recipes = Array.from({ length: LEVELS }, (_, below) => ({
  id: `level ${below + 1}`,
  yield_qty: '7',
  yield_unit: 'g',
  portions: 1,
  lines: Array.from({ length: LINES }, () => ({
    ...(below ? { sub_recipe_id: `level ${below}` } : { ingredient_id: 'salt' }),
    unit: 'g',
    get qty() {
      worked.add(this);
      return '1';
    },
  })),
}));
const states = [salt, ...recipes.reverse()];
const versions = states.map((contents) => ({ day: '2027-01-01', contents }));

test.each([
  ['costing a book', () => bookOf(states).costAll()],
  ['explaining a change', () => explainChange(TOP, bookOf(states), bookOf(states))],
  ['finding fixes', () => findFixes(DISH, bookOf(states), [])],
  ['a history', () => costsByDay(TOP, '2027-01-01', versions, [])],
])('%s can pause after each recipe, however deep the book', (_, start) => {
  const steps = start();
  let [done, most] = [false, 0];
  while (!done) {
    worked.clear();
    done = steps.next().done;
    most = Math.max(most, worked.size);
  }
  expect(most).toBe(LINES);
});
