import { groupBy } from '../collections';
import type { MenuGap } from '../contract/margins';
import type { RecipeRow } from '../contract/recipes';
import type { Book, BookRecipe } from '../costing/book';
import { itemOf, type Line } from '../costing/line';
import { sortByName } from '../text';
import { conversion, undefinedUnit } from '../units/convert';
import type { NamedIngredient } from './history';
import { isOnMenu, type CostedRecipe } from './reach';

export const OLD_PRICE_DAYS = 90;
const DISHES_NAMED = 3;

type Menu = Book<NamedIngredient, BookRecipe & CostedRecipe>;
type Missing = Omit<MenuGap, 'dish_count' | 'dish_names'>;

function missing(kind: MenuGap['kind'], item: NamedIngredient | CostedRecipe): Missing {
  return {
    id: `${kind} ${item.id}`,
    kind,
    item: 'base_unit' in item ? 'ingredient' : 'recipe',
    item_id: item.id,
    name: item.name,
    unit: null,
  };
}

function missingFrom(book: Menu, line: Line): Missing[] {
  const ingredient = book.ingredients.get(itemOf(line));
  const item = ingredient ?? book.recipes.get(itemOf(line));
  const base = ingredient?.base_unit ?? 'batch';
  const found =
    ingredient && !ingredient.exact_price_per_base ? [missing('price', ingredient)] : [];
  if (item && !conversion(line.unit, base, item)) {
    // Spoons and litres of one ingredient lack the same fact, so they share an id.
    const id = `conversion ${item.id} ${undefinedUnit(line.unit, base, item)}`;
    found.push({ ...missing('conversion', item), id, unit: line.unit });
  }
  return found;
}

/** Each fact that a book's recipes lack, with the dishes that wait for it. */
export function* gapsIn(book: Menu): Generator<MenuGap> {
  const found = [...book.recipes.values()].flatMap((recipe) => {
    const facts =
      recipe.lines?.length === 0
        ? [missing('lines', recipe)]
        : (recipe.lines ?? []).flatMap((line) => missingFrom(book, line));
    return facts.map((fact) => ({ fact, recipeId: recipe.id }));
  });
  for (const places of groupBy(found, ({ fact }) => fact.id).values()) {
    const dishes = book
      .above(places.map(({ recipeId }) => recipeId))
      .flatMap((id) => book.recipes.get(id) ?? [])
      .filter(isOnMenu);
    yield {
      ...places[0]!.fact,
      dish_count: dishes.length,
      dish_names: dishes.slice(0, DISHES_NAMED).map(({ name }) => name),
    };
  }
}

export function sortGaps(gaps: readonly MenuGap[]): MenuGap[] {
  return sortByName(gaps).sort((a, b) => b.dish_count - a.dish_count);
}

/** The margin that says something: a dish's own, or the most it can be where even that misses. */
export function tellingMargin(dish: RecipeRow): string | null {
  return dish.margin_pct ?? (dish.below_target ? dish.margin_at_most_pct : null);
}

/** The dishes, the furthest below its own target first. Those that cannot be judged come last. */
export function worstFirst(recipes: readonly RecipeRow[]): RecipeRow[] {
  return recipes
    .filter(isOnMenu)
    .map((dish) => ({
      dish,
      lead: Number(tellingMargin(dish) ?? Number.MAX_VALUE) - Number(dish.target_margin_pct),
    }))
    .sort((a, b) => a.lead - b.lead)
    .map(({ dish }) => dish);
}
