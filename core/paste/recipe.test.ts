import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMatcher } from './match';
import { readRecipe } from './recipe';

const brief = ({ lines, ...rest }) => ({
  ...rest,
  lines: lines.map(({ qty, unit, name }) => [qty, unit, name].filter(Boolean).join(' ')),
});

test('a recipe from a page is sorted into its parts', () => {
  const text = `Three onion soup
    A winter staple
    Prep time: 20 min
    Serves 4

    Ingredients
    For the soup:
    - 1,5 kg onions
    - 1,250 l stock
    - salt to taste

    Method
    1. Sweat the onions in 50 g butter
    until they are brown.
    2) Add the stock.
    Step 3
    Bake 20 min

    Notes
    Keeps for 3 days.`;
  expect(brief(readRecipe(text))).toEqual({
    title: 'Three onion soup',
    portions: 4,
    yield: null,
    lines: ['1.5 kg onions', '1.25 l stock', 'salt'],
    steps: [
      'Sweat the onions in 50 g butter until they are brown.',
      'Add the stock.',
      'Bake 20 min',
    ],
    remarks: ['A winter staple', 'Prep time: 20 min', 'For the soup:', 'Keeps for 3 days.'],
  });
});

test("a chef's note needs no headings", () => {
  const text =
    'Mayonnaise (makes 1.2 kg)\r\nyolks 8\r\noil 1l\r\npepper\r\n1 Whisk the yolks.\r\n2 The oil goes in very slowly.';
  expect(brief(readRecipe(text))).toMatchObject({
    title: 'Mayonnaise',
    yield: { qty: '1.2', unit: 'kg' },
    lines: ['8 piece yolks', '1 l oil', 'pepper'],
    steps: ['Whisk the yolks.', 'The oil goes in very slowly.'],
  });
});

test('cells and numbered lists of ingredients are lines', () => {
  const expected = { title: null, lines: ['200 g Butter', 'Salt'], remarks: [] };
  expect(brief(readRecipe('Ingredient\tQty\tUnit\nButter\t200\tg\nSalt\t\t'))).toMatchObject(
    expected,
  );
  expect(brief(readRecipe('1. 200 g Butter\n2. Salt\n1. Melt the butter.'))).toMatchObject({
    ...expected,
    steps: ['Melt the butter.'],
  });
});

test.each([
  ['Voor 6 personen', { portions: 6, remarks: [] }],
  ['Yield: 12 servings', { portions: 12, yield: null }],
  ['Makes 24 rolls', { portions: null, yield: { qty: '24', unit: 'piece' } }],
  ['Serves 4-6', { portions: null, remarks: ['Serves 4-6'] }],
  ['2 portions onion soup', { portions: null, lines: ['2 portion onion soup'] }],
])('the output in %j', (row, expected) => {
  expect(brief(readRecipe(`Menu\n${row}`))).toMatchObject(expected);
});

test('1,250 stays in doubt where the other numbers do not settle it', () => {
  expect(readRecipe('1,250 g flour\n2.5 dl milk').lines[0].qty).toBe('1250');
  expect(readRecipe('1,250 g flour\n2 dl milk').lines[0].doubt.kind).toBe('ambiguous_number');
});

const PIECES = [
  ...'0 1 2 250 1,250 0.5 ½ 1/0 999999999999 g kg cup tin cloves x of to plus dozen a half and for serves makes Heat Method Ingredients Notes step leek ( ) , . : - / % # ** •'.split(
    ' ',
  ),
  ...[' ', ' ', ' ', ' ', ' ', '\t'],
];
const row = fc.oneof(
  fc
    .array(fc.constantFrom(...PIECES), { size: 'medium', maxLength: 14 })
    .map((all) => all.join('')),
  fc.array(fc.constantFrom(...PIECES)).map((all) => all.join(' ')),
  fc.string({ unit: 'binary' }),
);

test('any text is read, and each line has either a quantity or a doubt', () => {
  const match = createMatcher([{ name: 'Leek' }, { name: '...' }]);
  fc.assert(
    fc.property(fc.array(row), (rows) => {
      for (const line of readRecipe(rows.join('\n')).lines) {
        expect(line.qty === null).toBe(line.doubt !== null);
        expect(line.qty ?? '1').toMatch(/^\d+(\.\d+)?$/);
        if (match(line).kind === 'sure') expect(line.raw).toContain('leek');
      }
    }),
    { numRuns: 400 },
  );
});

test('no row is dropped, whatever stands around it', () => {
  fc.assert(
    fc.property(fc.array(row), row, (above, opening) => {
      const text = [...above, `${opening} zucchini`].join('\n');
      expect(JSON.stringify(readRecipe(text))).toContain('zucchini');
    }),
    { numRuns: 400 },
  );
});

test.each(['1', '1 ', '(', ' ', '- ', '1,', 'a\n', '*', '1. a\nb\n'])(
  'a long run of %j is got through',
  (piece) => {
    expect(JSON.stringify(readRecipe(`${piece.repeat(20_000)}zucchini`))).toContain('zucchini');
  },
);
