import { randomUUID } from 'node:crypto';
import { ingredientInput } from '@brunoise/core/contract/ingredients';
import { recipeInput } from '@brunoise/core/contract/recipes';
import type { NewIngredient } from '@brunoise/server/ingredients/save';
import type { RecipeSave } from '@brunoise/server/recipes/save';

/** A recipe book whose lines name their ingredient or recipe. */
export interface NamedBook {
  ingredients: { name: string; price?: unknown }[];
  recipes: { name: string; lines: { ingredient?: string; recipe?: string }[] }[];
}

export interface ResolvedBook {
  ingredients: NewIngredient[];
  recipes: RecipeSave[];
  idOf(name: string): string;
}

export function resolveBook(book: NamedBook): ResolvedBook {
  const ids = new Map(
    [...book.ingredients, ...book.recipes].map(({ name }) => [name, randomUUID()]),
  );
  const idOf = (name: string): string => {
    const id = ids.get(name);
    if (!id) throw new Error(`The book has no ${name}.`);
    return id;
  };
  return {
    idOf,
    ingredients: book.ingredients.map((item) => ({
      ...ingredientInput.parse({ ...item, new_price: item.price }),
      id: idOf(item.name),
    })),
    recipes: book.recipes.map((item) => {
      const lines = item.lines.map((line) => ({
        ...line,
        ingredient_id: line.ingredient && idOf(line.ingredient),
        sub_recipe_id: line.recipe && idOf(line.recipe),
      }));
      return { ...recipeInput.parse({ ...item, lines }), id: idOf(item.name), revision: null };
    }),
  };
}
