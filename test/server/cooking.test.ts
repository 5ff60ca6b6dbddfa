import { expect, test } from 'vitest';
import { dish, enterBook, ingredient, sub } from '../support/book';
import { plan } from '../support/floor';
import { createKitchen } from '../support/kitchen';
import { useTestServer } from '../support/server';

const server = useTestServer();
const using = (...names) => names.map((recipe) => ({ recipe, qty: '100', unit: 'g' }));

test('every role reads the same lines, steps and sub-recipes, with no money', async () => {
  const { manager, chef, cook } = await createKitchen(server);
  const { Steak } = await enterBook(chef, {
    ingredients: [ingredient('Bones', '3')],
    recipes: [
      sub('Stock', [{ ingredient: 'Bones', qty: '2', unit: 'kg', note: 'roasted' }]),
      sub('Sauce', using('Stock')),
      dish('Steak', using('Sauce', 'Stock'), {
        selling_price: '24',
        steps: [{ text: 'Sear.', timer_s: 120 }],
      }),
    ],
  });
  const params = { id: Steak.id };
  const cooking = await cook.getCooking({ params });

  expect(cooking).toMatchObject({
    lines: [{ name: 'Sauce', qty: '100', unit: 'g' }, { name: 'Stock' }],
    steps: [{ text: 'Sear.', timer_s: 120 }],
  });
  expect(cooking.sub_recipes.map(({ lines }) => lines[0].name).sort()).toEqual(['Bones', 'Stock']);
  expect(JSON.stringify(cooking)).not.toMatch(/price|cost|margin|vat/);
  expect(await manager.getCooking({ params })).toEqual(cooking);
  await expect((await createKitchen(server)).cook.getCooking({ params })).rejects.toMatchObject({
    status: 404,
  });
});

test('what is fetched ahead is bounded, has what is planned, and lacks no sub-recipe', async () => {
  const kitchen = await createKitchen(server);
  const steps = Array(60).fill({ text: 'Stir. '.repeat(800) });
  const names = ['A', 'B', 'C', 'D', 'E'];
  const book = await enterBook(kitchen.chef, {
    recipes: names.flatMap((name) => [
      sub(`${name} base`, [], { steps }),
      dish(name, using(`${name} base`), { steps }),
    ]),
  });
  await plan(kitchen, 'A', { recipe_id: book.A.id });
  await plan(kitchen, 'Dice shallots');

  const { recipes } = await kitchen.cook.getCookingBook({
    query: { location_id: kitchen.location.id },
  });
  expect(recipes.map(({ name }) => name)).toEqual(['A base', 'A', 'E base', 'E', 'D base', 'D']);
});
