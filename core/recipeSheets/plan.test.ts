import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { FIRST_SETTINGS } from '../contract/settings';
import { planImport } from './plan';
import { readSheet } from './sheet';

const HEADER = 'recipe|type|yield|portions|price|ingredient|quantity|unit';

function plan(lines, { header = HEADER, ingredients = [], recipes = [], ...answers } = {}) {
  const [first, ...rows] = [header, ...lines].map((line, at) => ({
    number: at + 1,
    cells: line.split('|'),
  }));
  return planImport(
    readSheet({ format: 'csv', header: first, rows }),
    { ingredients, recipes, settings: FIRST_SETTINGS },
    { decimal_mark: null, pieces: 'whole', ...answers },
    { newId: randomUUID, mapAll: async (items, map) => items.map(map) },
  );
}

const ingredient = (name, more) => ({
  id: randomUUID(),
  name,
  base_unit: 'g',
  yield_pct: '100',
  exact_price_per_base: '1/100',
  ...more,
});

const said = (findings) => findings.map(({ row, message }) => `${row}: ${message}`);

test.each([
  [['A|dish||||Salt||g'], '2: "Salt" needs a quantity'],
  [['A|dish||||Salt|5|'], '2: "Salt" needs a unit'],
  [['A|dish|||||5|g'], '2: This row has a quantity but no ingredient'],
  [['|||||Salt|5|g'], '2: This row names no recipe'],
  [['A|dish||||Salt|2-3|g'], '2: The quantity "2-3" is not a number'],
  [['A|dish||||Salt|2 or 3|'], '2: The quantity "2 or 3" is not a number'],
  [['A|dish||||Salt|1e3|g'], '2: The quantity "1e3" is not a number'],
  [['A|dish||||Salt|2027-01-02|g'], '2: The quantity "2027-01-02" is a date'],
  [['A|dish||||Salt|5 kg|g'], '2: The quantity is in "kg", but the unit is "g"'],
  [['A|dish||||Salt|5|g', '|||||Leek|-5|g'], '3: Check the quantity. Enter more than 0'],
  [['A|soup||||Salt|5|g'], '2: Write dish or sub'],
  [['B|dish||||A|1|dl', 'A|sub|0 l|||Salt|5|g'], '3: Check the yield. Enter more than 0'],
  [['A|dish||||Salt|1|5|kg'], '2: The unit is the number 5'],
  [['Crème|dish||||Salt|5|g', 'Creme|||||Leek|5|g'], '3: "Creme" looks like "Crème" on row 2'],
  [['A|sub|2000|||Salt|5|g'], '2: The yield 2000 needs its unit'],
  [['A|dish|4 portions|6||Salt|5|g'], '2: The yield is 4 portions, but the portions are 6'],
  [['A|dish||2.5||Salt|5|g'], '2: Check the portions'],
  [['A|dish||100001||Salt|5|g'], '2: Check the portions'],
  [['A|dish|||-4|Salt|5|g'], '2: Check the price'],
  [['A|dish|||9|Salt|5|g', 'A||||0.2|Leek|5|g'], '3: The price of "A" belongs on its first row'],
  [['A|dish||||Salt|5|g', 'A|||||Leek|5|g', 'A|dish||||Salt|5|g'], '4: The type of "A" belongs'],
  [['A|dish||||A|1|portion'], '2: This would be a circular recipe: A > A'],
  [['A|sub|1 l|||B|1|l', 'B|sub|1 l|||A|1|l'], '3: This would be a circular recipe: A > B > A'],
  [Array(501).fill('A|||||Salt|5|g'), '502: "A" has 501 lines'],
  [[], '1: There are no recipes'],
])('problem %#', async (lines, expected) => {
  expect(said((await plan(lines)).preview.problems)).toEqual([expect.stringContaining(expected)]);
});

test('a column that is missing stops the import, and one that is unknown is named', async () => {
  const { preview } = await plan(['A|Salt'], { header: 'Dish|Ingredient|Allergens' });
  expect(said(preview.problems)).toEqual(['1: There is no column called "quantity".']);
  expect(said(preview.warnings)).toEqual(['1: The column "Allergens" is not imported.']);
});

test('a title can give the unit or the VAT basis of its column', async () => {
  const { saves } = await plan(['A|€ 9,-|Salt|1 250'], {
    header: 'Recipe|Price incl. VAT|Ingredient|Qty (g)',
  });
  expect(saves).toMatchObject([
    { selling_price: '9', price_includes_vat: true, lines: [{ qty: '1250', unit: 'g' }] },
  ]);
});

test("an ambiguous number follows the sheet's other numbers, or else the answer", async () => {
  const qtyOf = async (price, answers) =>
    (await plan([`A|dish|||${price}|Salt|1.250|g`], answers)).saves[0].lines[0]?.qty;
  expect(await qtyOf('9,50')).toBe('1250');
  expect(await qtyOf('9.50')).toBe('1.25');
  expect(await qtyOf('9')).toBeUndefined();
  expect(await qtyOf('9', { decimal_mark: ',' })).toBe('1250');
});

test('an unknown name makes one ingredient, measured as it is first used', async () => {
  const { preview, ingredients } = await plan(
    ['A|||||Lemons|1|slice', 'A|||||lemon|2|pcs', 'A|||||Buter|5|g', 'B|||||A|1|batch'],
    { ingredients: [ingredient('Butter')] },
  );
  expect(ingredients).toMatchObject([{ name: 'Lemons', base_unit: 'piece' }, { name: 'Buter' }]);
  expect(preview.new_ingredients.map((item) => item.similar_to)).toEqual([null, 'Butter']);
  expect(preview.recipes.map(({ type }) => type)).toEqual(['sub', 'dish']);
  expect(said(preview.warnings)).toEqual([expect.stringMatching(/^2: .*slice.*Lemons/)]);
});

describe('names', () => {
  test('a dish uses the ingredient that it is named after', async () => {
    const oysters = ingredient('Oyster');
    const { saves } = await plan(['Oysters|dish||||Oysters|500|g'], { ingredients: [oysters] });
    expect(saves[0].lines[0].ingredient_id).toBe(oysters.id);
  });

  test('rows are one recipe whatever their apostrophe, and a dash is a blank', async () => {
    const { saves } = await plan([
      "Goat's cheese|dish|-|1|n/a|Salt|5|g",
      'GOAT’S CHEESE|||||Leek|5|g',
    ]);
    expect(saves.map(({ lines }) => lines.length)).toEqual([2]);
  });

  test('pâte and pâté are two recipes', async () => {
    const { saves } = await plan(['Pâte|sub|1 kg|||Flour|1|kg', 'Pâté|dish||||pâte|80|g']);
    expect(saves[1].lines).toMatchObject([{ sub_recipe_id: saves[0].id }]);
  });

  test('one that means two things is reported', async () => {
    const ingredients = ['Salt', 'Salt', 'Pesto'].map((name) => ingredient(name));
    const lines = ['Pesto|sub|1 kg|||Salt|5|g', 'Pasta|dish||||Pesto|50|g'];
    expect(said((await plan(lines, { ingredients })).preview.problems)).toEqual([
      expect.stringContaining('2: "Salt" is ambiguous: 2 of your ingredients'),
      expect.stringContaining('3: "Pesto" is ambiguous: an ingredient and a recipe'),
    ]);
  });

  test('letter case does not choose between an ingredient and a recipe', async () => {
    const lines = ['PESTO|sub|1 kg|||SALT|5|G', 'PASTA|dish||||PESTO|50|G'];
    expect((await plan(lines, { ingredients: [ingredient('Pesto')] })).preview.problem_count).toBe(
      1,
    );
  });
});

describe('a piece of a trimmed ingredient', () => {
  const ingredients = [ingredient('Bass', { yield_pct: '50', grams_per_piece: '600' })];
  const lines = ['Fish|dish||||Bass|1|piece'];

  test('is one whole fish and not two, and the preview says so', async () => {
    const { preview } = await plan(lines, { ingredients });
    expect(preview.recipes[0].costing.exact_total_cost).toBe('6');
    expect(said(preview.warnings)).toEqual([expect.stringContaining('taken as whole')]);
  });

  test('is trimmed where that is the answer, and stays so at the next import', async () => {
    const { preview, saves } = await plan(lines, { ingredients, pieces: 'trimmed' });
    expect(preview.recipes[0].costing.exact_total_cost).toBe('12');
    const again = (await plan(lines, { ingredients, recipes: saves })).preview;
    expect(again).toMatchObject({
      piece_line_count: 0,
      recipes: [{ costing: { exact_total_cost: '12' } }],
    });
  });
});

test('an update keeps what the sheet does not carry', async () => {
  const leek = ingredient('Leek');
  const kept = {
    id: randomUUID(),
    name: 'Crème Dubarry',
    type: 'dish',
    revision: 7,
    portions: 6,
    selling_price: '9',
    photo_key: randomUUID(),
    grams_per_ml: '1.1',
    custom_units: [{ name: 'ladle', qty: '60', unit: 'ml' }],
    steps: [{ text: 'Simmer.', timer_s: 600 }],
  };
  const line = { ingredient_id: leek.id, qty: '1', unit: 'kg', as_bought: true, note: 'sliced' };
  const book = {
    ingredients: [leek],
    recipes: [{ ...kept, yield_qty: '2', yield_unit: 'l', lines: [line] }],
  };

  const withLines = await plan(['CREME DUBARRY|leeks|800|g'], {
    ...book,
    header: 'recipe|ingredient|quantity|unit',
  });
  expect(withLines.saves).toMatchObject([
    { ...kept, yield_unit: 'l', lines: [{ ...line, qty: '800', unit: 'g' }] },
  ]);
  const priceOnly = await plan(['Crème Dubarry||2 l||11'], book);
  expect(priceOnly.saves).toMatchObject([{ ...kept, selling_price: '11', lines: [line] }]);
});

test('a new yield that recipes outside the sheet cannot use is pointed out', async () => {
  const { saves, ingredients } = await plan(['Stock|sub|2 l|||Salt|5|g', 'Soup|dish||||Stock|1|l']);
  const { preview } = await plan(['Stock|sub||4||Salt|5|g'], { recipes: saves, ingredients });
  expect(said(preview.warnings)).toEqual([expect.stringMatching(/^2: "Soup" uses "Stock" in l/)]);
});

test('any cells give either a whole plan or problems by row', async () => {
  const header = `${HEADER}|as_bought|note|line_type|vat|includes vat|target|grams_per_ml|named_units|steps`;
  const awkward = fc.constantFrom(
    ...'A B dish sub 0 1 -1 1,250 1/0 ½ 1e9 9999999999999 0.0000000000001 g batch yes recipe a=1b a=1a __proto__'.split(
      ' ',
    ),
    '2 l',
    '0 l',
    '2 batch',
    'x'.repeat(300),
  );
  const junk = fc.oneof(
    awkward,
    fc.string({ unit: 'binary' }).map((text) => text.trim()),
  );
  const row = fc
    .tuple(
      fc.constantFrom('A|sub|1 l|1||Salt|5|g', 'B|dish||2|9|A|1|dl'),
      fc.array(fc.tuple(fc.nat(16), junk), { maxLength: 3 }),
    )
    .map(([sound, changes]) =>
      Object.assign(sound.split('|'), Object.fromEntries(changes)).join('|'),
    );
  await fc.assert(
    fc.asyncProperty(fc.array(row, { maxLength: 4 }), async (rows) => {
      const { preview, saves } = await plan(rows, { header });
      if (preview.problem_count === 0) expect(saves).toHaveLength(preview.recipes.length);
      for (const { row } of preview.problems) expect(row).toBeLessThanOrEqual(rows.length + 1);
    }),
    { numRuns: 500 },
  );
});
