import type { Recipe, RecipeInput } from '../contract/recipes';
import type { ImportedRecipe, RecipeImport } from '../contract/recipeSheets';
import type { CostingSettings } from '../contract/settings';
import type { Book } from '../costing/book';
import { menuTermsOf } from '../costing/menuTerms';
import { toRatio } from '../numbers/exact';
import { nameWords } from '../paste/names';
import { createSimilarNames } from '../paste/similar';
import type { SheetRecipe } from './checks';
import type { IngredientTarget } from './targets';

export function costingOf(
  save: RecipeInput & { id: string },
  before: Recipe | undefined,
  book: Book,
  settings: CostingSettings,
): ImportedRecipe['costing'] {
  const { total, complete } = book.costOf(save.id);
  return {
    ...menuTermsOf(save, before, settings),
    portions: save.portions,
    exact_total_cost: toRatio(total),
    complete,
  };
}

/** Whether a dish gets its first menu price without the rate or the basis of its VAT. */
export function takesDefaultVat(recipe: SheetRecipe): boolean {
  const { type, selling_price, before, vat_pct, price_includes_vat } = recipe;
  const firstPrice = type === 'dish' && Number(selling_price) > 0 && !before?.selling_price;
  return firstPrice && (vat_pct === undefined || price_includes_vat === undefined);
}

/** Nobody checks more new names than this for misspellings. */
const MOST_COMPARED = 300;

export function describeNewIngredients(
  made: readonly (IngredientTarget & { row: number })[],
  known: readonly { name: string }[],
): RecipeImport['new_ingredients'] {
  if (made.length === 0) return [];
  const similarTo = createSimilarNames(known.map(({ name }) => nameWords(name)));
  return made.map(({ row, name, base_unit }, at) => {
    const [closest = -1] = at < MOST_COMPARED ? similarTo(nameWords(name)) : [];
    return { row, name, base_unit, similar_to: known[closest]?.name ?? null };
  });
}
