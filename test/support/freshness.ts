import { allPages } from '@brunoise/core/contract/paging';
import { Book } from '@brunoise/core/costing/book';
import { toRatio } from '@brunoise/core/numbers/exact';
import { expect } from 'vitest';

/** Costs the whole book afresh from what the API gives, and compares each stored cost with it. */
export async function expectFreshCosts(chef) {
  const everything = async (list) =>
    (
      await Promise.all(
        [false, true].map((archived) =>
          allPages((cursor) => list({ query: { archived, cursor } })),
        ),
      )
    ).flat();
  const recipes = [];
  for (const row of await everything(chef.listRecipes))
    recipes.push(await chef.getRecipe({ params: row }));
  const book = new Book({ recipes, ingredients: await everything(chef.listIngredients) });

  expect(
    recipes.map(({ name, exact_total_cost, complete }) => [name, exact_total_cost, complete]),
  ).toEqual(
    recipes.map(({ id, name }) => [name, toRatio(book.costOf(id).total), book.costOf(id).complete]),
  );
}
