import { allPages } from '@brunoise/core/contract/paging';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  changeIngredient,
  changeRecipe,
  dish,
  enterBook,
  ingredient,
  setPrice,
  sub,
} from '../support/book';
import { createKitchen } from '../support/kitchen';
import { useTestServer } from '../support/server';

const server = useTestServer();
let chef, Butter, Sauce, Plate;

beforeEach(async () => {
  ({ chef } = await createKitchen(server));
  ({ Butter, Sauce, Plate } = await enterBook(chef, {
    ingredients: [ingredient('Butter', '12.00')],
    recipes: [
      sub('Sauce', [{ ingredient: 'Butter', qty: '500', unit: 'g' }]),
      dish('Plate', [{ recipe: 'Sauce', qty: '200', unit: 'g' }], {
        selling_price_ex_vat: '10.00',
      }),
    ],
  }));
});

const refusal = (status, words = '') => ({ status, message: expect.stringContaining(words) });

describe('saving', () => {
  test('a cycle is refused with its path, and changes nothing', async () => {
    const lines = [{ sub_recipe_id: Plate.id, qty: '1', unit: 'portion' }];
    await expect(changeRecipe(chef, Sauce, { lines })).rejects.toMatchObject(
      refusal(422, 'circular recipe: Sauce > Plate > Sauce'),
    );
    expect(await chef.getRecipe({ params: Sauce })).toEqual(Sauce);
  });

  test('a save from an old revision is refused', async () => {
    await changeRecipe(chef, Plate, { portions: 2 });
    await changeIngredient(chef, Butter, { yield_pct: '50' });
    await expect(chef.updateRecipe({ params: Plate, body: Plate })).rejects.toMatchObject(
      refusal(409),
    );
    await expect(chef.updateIngredient({ params: Butter, body: Butter })).rejects.toMatchObject(
      refusal(409),
    );
    expect(await chef.getRecipe({ params: Plate })).toMatchObject({
      total_cost: '2.4',
      cost_per_portion: '1.2',
    });
  });

  test('nesting stops at 50, also when it grows from below', async () => {
    const level = (depth) =>
      sub(`L${depth}`, [{ recipe: `L${depth - 1}`, qty: '1', unit: 'batch' }]);
    const saved = await enterBook(
      chef,
      { recipes: Array.from({ length: 49 }, (_, index) => level(index + 2)) },
      { L1: Sauce },
    );
    expect(saved.L50.total_cost).toBe('6');
    await expect(enterBook(chef, { recipes: [level(51)] }, saved)).rejects.toMatchObject(
      refusal(422, '50 deep'),
    );

    const { Base } = await enterBook(chef, { recipes: [sub('Base', [])] });
    await expect(
      changeRecipe(chef, Sauce, { lines: [{ sub_recipe_id: Base.id, qty: '1', unit: 'g' }] }),
    ).rejects.toMatchObject(refusal(422, '50 deep'));
  });

  test("a line cannot name another organization's ingredient", async () => {
    const other = await createKitchen(server);
    const recipes = [dish('Toast', [{ ingredient: 'Butter', qty: '1', unit: 'g' }])];
    await expect(enterBook(other.chef, { recipes }, { Butter })).rejects.toMatchObject(
      refusal(422),
    );
  });

  test('the first menu price with VAT sets the defaults, and leaves other dishes alone', async () => {
    const { Next } = await enterBook(chef, {
      recipes: [
        dish('First', [], { selling_price: '12', price_includes_vat: true, vat_pct: '20' }),
        dish('Next', [], { selling_price: '24.00' }),
      ],
    });
    expect(Next).toMatchObject({
      selling_price: '24.00',
      selling_price_ex_vat: '20',
      complete: false,
      margin_pct: null,
    });
    expect(await chef.getRecipe({ params: Plate })).toMatchObject({
      selling_price_ex_vat: '10',
      margin_pct: '88',
    });
  });

  test('of the two prices in a recipe that is sent back whole, the changed one counts', async () => {
    const priceAfter = async (changes) =>
      (await changeRecipe(chef, Plate, changes)).selling_price_ex_vat;
    expect(await priceAfter({ selling_price_ex_vat: '20' })).toBe('20');
    expect(await priceAfter({ price_includes_vat: true, vat_pct: '20' })).toBe('16.666666666666');
    expect(await priceAfter({ vat_pct: '25' })).toBe('16');
    expect(await priceAfter({ selling_price: '30' })).toBe('24');
    expect(await priceAfter({ selling_price: null })).toBeNull();
    expect(await priceAfter({ selling_price_ex_vat: '8' })).toBe('8');
  });

  test('a save that does not mention the photo keeps it', async () => {
    const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
    const key = await chef.upload(await picture.jpeg().toBuffer());
    const photoAfter = async (photo_key) =>
      (await changeRecipe(chef, Plate, { photo_key })).photo_key;
    await photoAfter(key);
    expect([await photoAfter(undefined), await photoAfter(null)]).toEqual([key, null]);
  });

  test('a menu price of 0 is no price', async () => {
    expect(await changeRecipe(chef, Plate, { selling_price: '0' })).toMatchObject({
      margin_pct: null,
      below_target: false,
    });
  });
});

describe('measures', () => {
  test('a base unit changes only where its prices convert', async () => {
    await expect(changeIngredient(chef, Butter, { base_unit: 'ml' })).rejects.toMatchObject(
      refusal(422, 'prices per kg'),
    );
    expect(
      await changeIngredient(chef, Butter, { base_unit: 'ml', grams_per_ml: '0.9' }),
    ).toMatchObject({ current_price_per_base: '0.0108' });
    expect((await chef.getRecipe({ params: Plate })).total_cost).toBe('1.2');
  });

  test('a price in a unit that does not convert names the missing fact', async () => {
    await expect(setPrice(chef, Butter, '3', { unit: 'block' })).rejects.toMatchObject(
      refusal(422, 'one block weighs'),
    );
  });

  test.each([
    ['is built in', [{ name: 'KG', qty: '900', unit: 'g' }]],
    [
      'used twice',
      [
        { name: 'pat', qty: '9', unit: 'g' },
        { name: 'Pat', qty: '7', unit: 'g' },
      ],
    ],
    [
      'in a circle',
      [
        { name: 'box', qty: '2', unit: 'case' },
        { name: 'case', qty: '6', unit: 'box' },
      ],
    ],
  ])('a named unit is refused: %s', async (words, custom_units) => {
    await expect(changeIngredient(chef, Butter, { custom_units })).rejects.toMatchObject(
      refusal(422, words),
    );
  });
});

describe('deleting', () => {
  test('what is in use is kept, and its users are named', async () => {
    await expect(chef.deleteRecipe({ params: Sauce })).rejects.toMatchObject(
      refusal(409, 'used by Plate'),
    );
    await expect(chef.deleteIngredient({ params: Butter })).rejects.toMatchObject(
      refusal(409, 'used by Sauce'),
    );

    for (const params of [Plate, Sauce]) await chef.deleteRecipe({ params });
    await chef.deleteIngredient({ params: Butter });
    await expect(chef.getIngredient({ params: Butter })).rejects.toMatchObject(refusal(404));
  });

  test('what an archived recipe uses is archived, and comes back with it', async () => {
    await chef.archiveRecipe({ params: Plate });
    expect(await chef.deleteRecipe({ params: Sauce })).toMatchObject({ archived: true });
    expect(await chef.deleteIngredient({ params: Butter })).toMatchObject({ archived: true });
    expect((await chef.listRecipes({})).items).toEqual([]);

    await chef.restoreRecipe({ params: Plate });
    expect((await chef.listRecipes({})).items).toHaveLength(2);
    expect((await chef.listIngredients({})).items).toEqual([Butter]);
  });

  test('a supplier is kept while it is bought from, then archived for its prices', async () => {
    const supplier = await chef.createSupplier({ body: { name: 'Dairy' } });
    const body = {
      supplier_id: supplier.id,
      ingredient_id: Butter.id,
      supplier_code: '007',
      description: 'Butter',
      pack_qty: '5',
      pack_unit: 'kg',
    };
    const product = await chef.createSupplierProduct({ body });
    expect(product).toMatchObject({ supplier_code: '007', base_per_pack: '5000' });
    await expect(chef.createSupplierProduct({ body })).rejects.toMatchObject(
      refusal(409, 'that code'),
    );

    await setPrice(chef, Butter, '11', { supplier_product_id: product.id });
    await expect(chef.deleteSupplier({ params: supplier })).rejects.toMatchObject(
      refusal(409, 'used by Butter'),
    );
    await setPrice(chef, Butter, '10');
    expect(await chef.deleteSupplier({ params: supplier })).toMatchObject({ archived: true });
  });
});

test('pages hold each row once, also among equal names', async () => {
  await enterBook(chef, { ingredients: Array.from({ length: 6 }, () => ingredient('Salt')) });
  const paged = await allPages((cursor) => chef.listIngredients({ query: { cursor, limit: 2 } }));
  expect(paged).toEqual((await chef.listIngredients({})).items);
  expect(paged).toHaveLength(7);
  await expect(chef.listIngredients({ query: { cursor: 'nonsense' } })).rejects.toMatchObject(
    refusal(422),
  );
});

test('a new recipe that is sent again is made once, and never undoes a later edit', async () => {
  const body = { ...Plate, name: 'Pie', client_id: crypto.randomUUID() };
  const first = await chef.createRecipe({ body });
  await chef.createRecipe({ body });
  const last = await chef.createRecipe({ body: { ...body, portions: 2 } });
  expect(last).toMatchObject({ id: first.id, portions: 2 });

  await chef.updateRecipe({ params: last, body: { ...last, portions: 3 } });
  expect((await chef.createRecipe({ body })).id).not.toBe(first.id);
  expect((await chef.getRecipe({ params: first })).portions).toBe(3);
});
