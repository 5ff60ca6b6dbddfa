import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import bistro from '../../dev/demo/bistro.json';
import answers from '../cases/bistro-answers.json';
import { dish, enterBook, ingredient, sub } from '../support/book';
import { createDemoKitchen, createKitchen } from '../support/kitchen';
import { useTestServer } from '../support/server';

const server = useTestServer();

const HEADER = 'recipe,type,yield,portions,price,ingredient,quantity,unit';

async function chefWith(book) {
  const { chef } = await createKitchen(server);
  return { ...chef, saved: await enterBook(chef, book) };
}

async function importFile(chef, bytes, options = {}) {
  return chef.importRecipes({ body: { file_key: await chef.upload(bytes), ...options } });
}

const parse = (bytes) => Papa.parse(new TextDecoder().decode(bytes).trim(), { header: true }).data;

async function listed(chef) {
  const { items } = await chef.listRecipes({});
  return Object.fromEntries(items.map((row) => [row.name, row]));
}

describe('an export that is imported again', () => {
  test("gives the demo's costs in an organization with the same ingredients", async () => {
    const demo = await createDemoKitchen(server);
    const chef = await chefWith({ ingredients: bistro.ingredients });
    const file = await demo.chef.exportRecipes({});

    const first = await importFile(chef, file);
    expect(first).toMatchObject({ applied: true, new_ingredients: [], default_vat_count: 0 });
    expect(await listed(chef)).toMatchObject(answers);

    const second = await importFile(
      chef,
      await chef.exportRecipes({ query: { decimal_mark: ',' } }),
    );
    expect(second.recipes).toMatchObject(first.recipes.map(({ id }) => ({ id, action: 'update' })));
    expect(parse(await chef.exportRecipes({}))).toEqual(parse(file));
  });

  test('keeps awkward names, numbers, units and steps, and no cell is a formula', async () => {
    const ingredients = [
      ingredient('=1+1', '12'),
      ingredient("'@home", '3'),
      ingredient('Aioli', '9', { yield_pct: '50', grams_per_piece: '80' }),
    ];
    const recipes = [
      sub('Aioli ', [{ ingredient: 'Aioli', qty: '1.125', unit: 'piece', note: '-cold, "very"' }], {
        yield_qty: '1.125',
        grams_per_ml: '1.025',
        custom_units: [{ name: 'ladle', qty: '1.125', unit: 'dl' }],
        steps: [
          { text: 'Stir:\n2. slowly', timer_s: 90 },
          { text: '=Rest', timer_s: 600 },
        ],
      }),
      sub('Rolls', [{ ingredient: "'@home", qty: '1125', unit: 'g' }], {
        yield_qty: '12',
        yield_unit: 'buns',
      }),
      dish(
        '+Plate',
        [
          { recipe: 'Aioli ', qty: '2', unit: 'ladle' },
          { ingredient: 'Aioli', qty: '1', unit: 'piece', as_bought: true },
          { ingredient: '=1+1', qty: '1.125', unit: 'kg' },
          { recipe: 'Rolls', qty: '2', unit: 'buns' },
        ],
        {
          selling_price: '61.125',
          price_includes_vat: true,
          vat_pct: '0.5',
          target_margin_pct: '65',
        },
      ),
      dish('Empty', []),
    ];
    const [from, to] = [await chefWith({ ingredients, recipes }), await chefWith({ ingredients })];
    const file = await from.exportRecipes({});
    await importFile(to, file);

    expect(parse(await to.exportRecipes({}))).toEqual(parse(file));
    expect((await listed(to))['+Plate']).toMatchObject({
      complete: true,
      margin_pct: from.saved['+Plate'].margin_pct,
    });
    expect((await to.getRecipe({ params: (await listed(to)).Aioli })).steps).toEqual(
      from.saved['Aioli '].steps,
    );
    const cells = [file, await from.exportIngredients({})].flatMap(parse).flatMap(Object.values);
    expect(cells.filter((cell) => /^[=+@-]/.test(cell))).toEqual([]);
  });

  test('keeps two recipes of one name apart', async () => {
    const ingredients = [ingredient('Butter', '10')];
    const recipes = ['100', '300'].map((qty) =>
      dish('Toast', [{ ingredient: 'Butter', qty, unit: 'g' }]),
    );
    const [from, to] = [await chefWith({ ingredients, recipes }), await chefWith({ ingredients })];
    const file = await from.exportRecipes({});
    await importFile(to, file);
    expect(
      Object.values(await listed(to))
        .map((row) => row.total_cost)
        .sort(),
    ).toEqual(['1', '3']);
    await expect(importFile(from, file)).rejects.toThrow('Row 2: "Toast" is ambiguous');
  });
});

describe('one sheet, however it was saved', () => {
  const ingredients = [ingredient('Crème fraîche', '6'), ingredient('Céleri', '2')];
  const cells = [
    HEADER.split(','),
    ['Velouté', 'dish', '', 4, 12.5, 'Purée, épaisse', 0.5, 'kg'],
    ['Velouté', '', '', '', '', 'Crème fraîche', 200, 'g'],
    ['Purée, épaisse', 'sub', '2 kg', '', '', 'Céleri', 1.125, 'kg'],
  ];
  const csv = (delimiter, change = (cell) => cell) =>
    Papa.unparse(
      cells.map((row) => row.map((cell) => change(String(cell)))),
      { delimiter },
    );
  const european = csv(';', (cell) => cell.replace('12.5', '€ 12.50').replace('.', ','));

  test.each([
    ['commas', () => csv(',')],
    ['semicolons and decimal commas', () => european],
    ['tabs', () => csv('\t')],
    ['Windows-1252', () => iconv.encode(european, 'windows-1252')],
    ['UTF-16', () => iconv.encode(csv('\t'), 'utf16')],
    [
      'other letter case',
      () => csv(',', (cell) => cell.toUpperCase()).replace('VELOUTÉ', 'Velouté'),
    ],
    [
      'a title and empty rows',
      () => `Recipes\nWinter, 2027\n\n${csv(',').replaceAll('\n', '\n,,,\n')}\nEnd`,
    ],
    ['xlsx', () => writeXlsx(cells).toBuffer()],
  ])('gives the same book with %s', async (_, write) => {
    const chef = await chefWith({ ingredients });
    expect((await importFile(chef, await write())).new_ingredients).toEqual([]);
    const book = await listed(chef);
    expect(Object.keys(book)).toHaveLength(2);
    expect(book.Velouté).toMatchObject({ total_cost: '1.7625', margin_pct: '96.475', portions: 4 });
  });
});

test('a dry run saves nothing, and a real run with a problem names its row and saves nothing', async () => {
  const chef = await chefWith({});
  const good = `${HEADER}\nToast,dish,,1,4,Bread,80,g`;
  expect(await importFile(chef, good, { dry_run: true })).toMatchObject({
    applied: false,
    recipes: [{ name: 'Toast', action: 'create', id: null }],
    new_ingredients: [{ name: 'Bread', base_unit: 'g' }],
  });
  await expect(importFile(chef, `${good}\nToast,,,,,Butter,"1,250",g`)).rejects.toMatchObject({
    status: 422,
    message: expect.stringContaining('Row 3: The quantity "1,250" is ambiguous'),
  });
  expect(await listed(chef)).toEqual({});
  expect((await chef.listIngredients({})).items).toEqual([]);
});

test('a file that is no recipe sheet is refused with the cause', async () => {
  const chef = await chefWith({});
  const oldExcel = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(600)]);
  await expect(importFile(chef, oldExcel)).rejects.toThrow('old Excel file (.xls)');
  const data = [
    ['recipe', 'ingredient', 'quantity'],
    ['Toast', 'Bread', '80 g'],
  ];
  const twoSheets = await writeXlsx(
    ['Starters', 'Mains'].map((sheet) => ({ sheet, data })),
  ).toBuffer();
  await expect(importFile(chef, twoSheets)).rejects.toThrow('recipes on 2 sheets');
  await expect(importFile(chef, '%PDF-1.7\n%%EOF\n')).rejects.toThrow('PDF');
  await expect(importFile(chef, 'code,description\n1,Butter')).rejects.toThrow('names the columns');
});

test('a circle or too deep a chain through saved recipes is reported by row', async () => {
  const recipes = Array.from({ length: 50 }, (_, level) =>
    sub(`Level ${level}`, level ? [{ recipe: `Level ${level - 1}`, qty: '1', unit: 'kg' }] : []),
  );
  const chef = await chefWith({ recipes });
  const problemsOf = async (rows) =>
    (await importFile(chef, `${HEADER}\n${rows}`, { dry_run: true })).problems;
  expect(await problemsOf('Level 0,sub,1 kg,,,Level 2,1,kg')).toEqual([
    { row: 2, message: 'This would be a circular recipe: Level 0 > Level 2 > Level 1 > Level 0.' },
  ]);
  expect(await problemsOf('Base,sub,1 kg,,,Salt,1,g\nLevel 0,sub,1 kg,,,Base,1,kg')).toEqual([
    { row: 3, message: expect.stringContaining('nested 50 deep') },
  ]);
});

test('a second import saves only what changed, and recosts what uses it', async () => {
  const chef = await chefWith({ ingredients: [ingredient('Butter', '10')] });
  const sheet = (grams) =>
    `${HEADER}\nToast,dish,,1,4,Spread,1,batch\nSpread,sub,,,,Butter,${grams},g`;
  await importFile(chef, sheet(100));
  await importFile(chef, sheet(200));
  expect(await listed(chef)).toMatchObject({
    Spread: { revision: 2 },
    Toast: { revision: 1, total_cost: '2', margin_pct: '50' },
  });
});

test('the template imports as it is', async () => {
  const chef = await chefWith({});
  const { recipes, warnings } = await importFile(chef, await chef.getRecipeTemplate({}));
  expect(recipes.map(({ type }) => type)).toEqual(['dish', 'sub']);
  expect(warnings).toEqual([]);
});

test('prices are exported as bought and per kg, and a loss stays a number', async () => {
  const chef = await chefWith({
    ingredients: [
      ingredient('Flour', null, { price: { price: '19.75', qty: '25', unit: 'kg' } }),
      ingredient('Salt'),
    ],
    recipes: [
      dish('Sack', [{ ingredient: 'Flour', qty: '25', unit: 'kg' }], { selling_price: '10' }),
    ],
  });
  expect(parse(await chef.exportIngredients({}))).toMatchObject([
    { ingredient: 'Flour', price: '19.75', quantity: '25', unit_price: '0.79', per: 'kg' },
    { ingredient: 'Salt', price: '', unit_price: '' },
  ]);
  expect(parse(await chef.exportRecipes({}))).toMatchObject([{ margin_pct: '-97.5' }]);
});

test("a cook exports nothing, and nobody imports another organization's file", async () => {
  const { chef, cook } = await createKitchen(server);
  await expect(cook.exportRecipes({})).rejects.toMatchObject({ status: 403 });
  await expect(cook.exportIngredients({})).rejects.toMatchObject({ status: 403 });
  const file_key = await (await chefWith({})).upload(`${HEADER}\nToast,dish,,1,4,Bread,80,g`);
  await expect(chef.importRecipes({ body: { file_key } })).rejects.toMatchObject({ status: 404 });
});

test('a chef who becomes a cook can no longer open the sheet that they imported', async () => {
  const { chef, manager } = await createKitchen(server);
  const key = await chef.upload(`${HEADER}\nToast,dish,,1,4.50,Bread,80,g`, 'menu.csv');
  await chef.importRecipes({ body: { file_key: key } });
  await manager.updateMember({ params: chef.member, body: { role: 'cook' } });
  await expect(chef.getMedia({ params: { key } })).rejects.toMatchObject({ status: 404 });
});
