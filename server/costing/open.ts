import { distinct } from '@brunoise/core/collections';
import type { Ingredient } from '@brunoise/core/contract/ingredients';
import type { BookIngredient } from '@brunoise/core/costing/book';
import type { Line } from '@brunoise/core/costing/line';
import { Reach, type CostedRecipe } from '@brunoise/core/margins/reach';
import { rows } from '../db/sql';
import { findIngredients } from '../ingredients/read';
import { linesLeadingTo, linesOf } from '../recipes/graph';
import type { Work } from '../work';

export interface OpenRecipes {
  ingredients: Ingredient[];
  recipes: (CostedRecipe | (CostedRecipe & { lines: Line[] }))[];
}

// A recipe that is being saved for the first time has no cost yet.
function findCosted(work: Work, recipeIds: readonly string[]): Promise<CostedRecipe[]> {
  return rows<CostedRecipe>(
    work.db,
    `SELECT id, name, type, archived, yield_qty, yield_unit, portions, grams_per_piece, grams_per_ml,
       custom_units, selling_price, price_includes_vat, vat_pct, target_margin_pct,
       exact_total_cost, complete
     FROM recipes r
     JOIN LATERAL (SELECT * FROM menu_terms WHERE recipe_id = r.id LIMIT 1) t ON true
     LEFT JOIN LATERAL (SELECT * FROM recipe_costs WHERE recipe_id = r.id LIMIT 1) c ON true
     WHERE id = ANY ($1)`,
    [recipeIds],
  );
}

/** For a book that costs these recipes from their lines, and takes the others' costs as settled. */
export async function openRecipes(work: Work, recipeIds: readonly string[]): Promise<OpenRecipes> {
  const lines = await linesOf(work, recipeIds);
  const allLines = [...lines.values()].flat();
  const subIds = allLines.map((line) => line.sub_recipe_id);
  const recipes = await findCosted(work, distinct([...recipeIds, ...subIds]));
  const open = new Set(recipeIds);
  return {
    ingredients: await findIngredients(work, distinct(allLines.map((line) => line.ingredient_id))),
    recipes: recipes.map((recipe) =>
      open.has(recipe.id) ? Object.assign(recipe, { lines: lines.get(recipe.id) ?? [] }) : recipe,
    ),
  };
}

/** All that these ingredients reach, at the stored costs. */
export async function openReach(
  work: Work,
  ingredients: readonly BookIngredient[],
): Promise<Reach> {
  const lines = await linesLeadingTo(
    work,
    ingredients.map(({ id }) => id),
  );
  const recipes = await findCosted(work, [...lines.keys()]);
  return Reach.of({
    ingredients,
    recipes: recipes.map((recipe) => Object.assign(recipe, { lines: lines.get(recipe.id) ?? [] })),
  });
}
