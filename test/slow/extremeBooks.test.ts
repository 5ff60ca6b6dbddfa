import { randomUUID } from 'node:crypto';
import { contract } from '@brunoise/core/contract/index';
import { ingredientInput } from '@brunoise/core/contract/ingredients';
import { createIngredients } from '@brunoise/server/ingredients/save';
import { expect, test } from 'vitest';
import { sendRaw } from '../support/badInput';
import { changeIngredient, changeRecipe, dish, ingredient, setPrice } from '../support/book';
import { jobsDone, useProduction } from '../support/faults';
import { wasteOf } from '../support/floor';
import { expectFreshCosts } from '../support/freshness';
import { createKitchen } from '../support/kitchen';

const stage = useProduction(['--max-old-space-size=256']);

const times = (length, make) => Array.from({ length }, (_, index) => make(index));
/** A figure with 12 places that has few factors in common with the others. */
const fine = (whole, index) => `${whole}.${100_000_000_003 + 1_000_030 * index}`;

async function stockSpices({ asJob }, yieldOf) {
  const spices = times(500, (n) => {
    const { price, ...spice } = ingredient(`Spice ${n}`, fine(9, n), { yield_pct: yieldOf(n) });
    return { ...ingredientInput.parse({ ...spice, new_price: price }), id: randomUUID() };
  });
  await asJob((work) => createIngredients(work, spices), 'costing');
  const lines = spices.map(({ id }, n) => ({ ingredient_id: id, qty: fine(1, n), unit: 'g' }));
  return { spices, lines };
}

test('50 levels of 500 lines, all with 12 places, are costed and can be read in every way', async () => {
  const { server } = stage;
  const kitchen = await createKitchen(server);
  const { manager } = kitchen;
  const { spices, lines } = await stockSpices(kitchen, (n) => fine(80, n % 20));
  let top;
  for (let level = 0; level < 50; level++) {
    const below = top ? { sub_recipe_id: top.id, qty: fine(700, level), unit: 'g' } : lines[0];
    const output = { yield_qty: fine(900, level), yield_unit: 'g', selling_price: '5' };
    top = await manager.createRecipe({
      body: dish(`Level ${level}`, lines.with(0, below), output),
    });
  }
  await setPrice(manager, spices[1], fine(20, 1));
  await changeIngredient(manager, spices[2], { yield_pct: fine(70, 2) });
  await changeRecipe(manager, top, { portions: 3 });
  await expectFreshCosts(manager);

  const waste = { body: wasteOf(kitchen, top) };
  await manager.logWaste(waste);
  await jobsDone(server);
  expect(Number((await manager.logWaste(waste)).cost)).toBeGreaterThan(0);

  for (const call of Object.values(contract)) {
    const params = { recipes: top, ingredients: spices[1] }[call.path.split('/')[1]];
    if (call.method !== 'GET' || !params) continue;
    const { status } = await sendRaw({ url: server.url, token: manager.token }, call, { params });
    expect(status, call.path).toBe(200);
  }
});

test('500 different yields of 12 places are costed, and a still longer cost is refused', async () => {
  const kitchen = await createKitchen(stage.server);
  const { chef } = kitchen;
  const { spices, lines } = await stockSpices(kitchen, (n) => fine(80, n));
  await chef.createRecipe({ body: dish('Blend', lines) });

  // A pack that is defined through 50 named units adds some 600 digits to the cost.
  const repack = async () => {
    for (const [index, spice] of spices.slice(0, 10).entries()) {
      const custom_units = times(50, (n) => ({
        name: `pack ${n}`,
        qty: fine(1, 50 * index + n),
        unit: n > 0 ? `pack ${n - 1}` : 'g',
      }));
      await changeIngredient(chef, spice, { custom_units });
      await setPrice(chef, spice, '9', { unit: 'pack 49' });
    }
  };
  await expect(repack()).rejects.toMatchObject({
    status: 422,
    message: expect.stringMatching(/Blend .* fewer decimals/),
  });
  await expectFreshCosts(chef);
});
