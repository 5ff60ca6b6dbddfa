import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readLine } from './line';

test.each([
  ['200 g butter', '200', 'g', 'butter', null],
  ['1,5 kg onions', '1.5', 'kg', 'onions', null],
  ['1½ cups milk', '1.5', 'cup', 'milk', null],
  ['1-1/2 cups sugar', '1.5', 'cup', 'sugar', null],
  ['a pint and a half of milk', '1.5', 'pt', 'milk', null],
  ['one and a half cups milk', '1.5', 'cup', 'milk', null],
  ['butter 200g', '200', 'g', 'butter', null],
  ['Cream (35%) 200 ml', '200', 'ml', 'Cream', '35%'],
  ['cream (200 ml), cold', '200', 'ml', 'cream', 'cold'],
  ['2 x 400 g tomatoes', '800', 'g', 'tomatoes', null],
  ['1 (400 g) tin tomatoes', '400', 'g', 'tomatoes', 'tin'],
  ['2 400g tins of chickpeas, drained', '800', 'g', 'chickpeas', 'tin, drained'],
  ['2 (14.5-ounce) cans tomatoes', '29', 'oz', 'tomatoes', 'can'],
  ['400g/14oz tin of tomatoes', '400', 'g', 'tomatoes', '14oz, tin'],
  ['1 cup (240 ml) milk', '1', 'cup', 'milk', '240 ml'],
  ['1 lb 4 oz beef', '20', 'oz', 'beef', null],
  ['1 tbsp plus 1 tsp oil', '4', 'tsp', 'oil', null],
  ['1\u202f250 g flour', '1250', 'g', 'flour', null],
  ['1 000 g flour', '1000', 'g', 'flour', null],
  ['• 3 eggs', '3', 'piece', 'eggs', null],
  ['eggs x3', '3', 'piece', 'eggs', null],
  ['2 dozen oysters', '24', 'piece', 'oysters', null],
  ['2 cloves garlic, crushed', '2', 'clove', 'garlic', 'crushed'],
  ['3 cloves', '3', 'piece', 'cloves', null],
  ['1 heaped tbsp flour', '1', 'tbsp', 'flour', 'heaped'],
  ['Large pinch of salt', '1', 'pinch', 'salt', 'Large'],
  ['juice of half a lemon', '0.5', 'piece', 'lemon', 'juice'],
  ['70% chocolate 200 g', '200', 'g', '70% chocolate', null],
  ['500 g 00 flour', '500', 'g', '00 flour', null],
  ['200 g prawns 16/20', '200', 'g', 'prawns 16/20', null],
  ["2 c. à soupe d'huile", '2', 'tbsp', 'huile', null],
  ['Butter\t200\tg', '200', 'g', 'Butter', null],
  ['0,2\tkg\tButter\tcold', '0.2', 'kg', 'Butter', 'cold'],
  ['| Butter | kg | 0.2 |', '0.2', 'kg', 'Butter', null],
  ['Butter,200,g', '200', 'g', 'Butter', null],
])('%j is read', (text, qty, unit, name, note) => {
  expect(readLine(text, null)).toMatchObject({ raw: text, qty, unit, name, note, doubt: null });
});

test.each([
  ['salt to taste', 'salt', 'no_quantity', []],
  ['0 g salt', '0 g salt', 'no_quantity', []],
  ['2 cm ginger', '2 cm ginger', 'no_quantity', []],
  ['2-4% salt', '2-4% salt', 'no_quantity', []],
  ['flour type 405', 'flour type 405', 'no_quantity', ['405 piece']],
  ['salt, 10 g per litre', 'salt', 'no_quantity', ['10 g']],
  ['2-3 cloves garlic', 'garlic', 'range', ['2 clove', '3 clove']],
  ['800g to 1kg beef', 'beef', 'range', ['800 g', '1 kg']],
  ['1,250 kg flour', 'flour', 'ambiguous_number', ['1.25 kg', '1250 kg']],
  ['1 250 g flour', 'flour', 'ambiguous_number', ['1250 g', '250 g']],
  ['2 tins (800 g) tomatoes', 'tomatoes', 'several_quantities', ['800 g', '1600 g']],
  ['2 onions 300 g', 'onions', 'several_quantities', ['2 piece', '300 g']],
  ['4 6 oz steaks', 'steaks', 'several_quantities', ['4 piece', '24 oz']],
  ['100 g butter, plus 20 g for the tin', 'butter', 'several_quantities', ['100 g']],
  ['6 or more eggs', 'or more eggs', 'several_quantities', ['6 piece']],
  ['2 tomatoes per person', 'tomatoes', 'several_quantities', ['2 piece']],
])('%j is left to the chef', (text, name, kind, options) => {
  const line = readLine(text, null);
  expect(line).toMatchObject({ qty: null, name, doubt: { kind } });
  expect(line.doubt.options.map(({ qty, unit }) => `${qty} ${unit}`)).toEqual(options);
});

test("a typed line follows the reader's decimal mark", () => {
  expect(readLine('1,250 kg flour', ',').qty).toBe('1.25');
  expect(readLine('1,250 g flour', '.').qty).toBe('1250');
});

test('a quantity is the same before the name, after it and in cells', () => {
  const unit = fc.constantFrom('g', 'kg', 'ml', 'l', 'tbsp');
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 9_999_999 }),
      unit,
      fc.constantFrom('.', ','),
      (n, unit, mark) => {
        const qty = String(n / 1000);
        const typed = qty.replace('.', mark);
        for (const text of [
          `${typed} ${unit} leek`,
          `leek ${typed}${unit}`,
          `leek\t${typed}\t${unit}`,
        ]) {
          expect(readLine(text, mark)).toMatchObject({ qty, unit, name: 'leek' });
        }
      },
    ),
  );
});
