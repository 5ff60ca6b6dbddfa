import { createIngredients } from '@brunoise/server/ingredients/save';
import { saveRecipes } from '@brunoise/server/recipes/save';
import bistro from './bistro.json' with { type: 'json' };
import type { DemoKitchen } from './kitchen';
import { resolveBook, type ResolvedBook } from './namedBook';

export async function seedBook(kitchen: DemoKitchen): Promise<ResolvedBook> {
  const book = resolveBook(bistro);
  await kitchen.as('chef', kitchen.daysAgo(0), async (work) => {
    await createIngredients(work, book.ingredients);
    await saveRecipes(work, book.recipes);
  });
  return book;
}
