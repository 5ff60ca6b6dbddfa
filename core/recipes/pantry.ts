import { distinct } from '../collections';
import type { Ingredient } from '../contract/ingredients';
import type { RecipeRow } from '../contract/recipes';
import { Book } from '../costing/book';
import type { PastedLine } from '../paste/line';
import { createMatcher, type Match, type Matcher } from '../paste/match';
import { nameKey } from '../paste/names';
import { createSearch, fold } from '../text';
import { RECIPE_UNITS } from '../units/standard';

/** What a line can name. */
export type Item = Ingredient | RecipeRow;

export function isIngredient(item: Item): item is Ingredient {
  return 'base_unit' in item;
}

/** The units that only this item has: a `bunch`, a `portion`. */
export function ownUnitsOf(item: Item): string[] {
  const named = item.custom_units.map(({ name }) => name);
  return isIngredient(item) ? named : [...RECIPE_UNITS, item.yield_unit, ...named];
}

/** Only the shortest names are ranked further, so a first letter is as quick as a whole word. */
const MOST_RANKED = 200;

/** All that a recipe can be made of. Each index is built when it is first needed. */
export class Pantry {
  readonly book: Book<Ingredient, RecipeRow>;
  readonly items: readonly Item[];
  private matcher?: Matcher<Item>;
  private search?: (query: string) => Item[];
  private recipeNames?: Set<string>;
  private byName?: Map<string, Ingredient>;

  constructor(ingredients: readonly Ingredient[], recipes: readonly RecipeRow[]) {
    this.book = new Book({ ingredients, recipes });
    this.items = [...ingredients, ...recipes];
  }

  find(id: string): Item | undefined {
    return this.book.ingredients.get(id) ?? this.book.recipes.get(id);
  }

  ingredientNamed(name: string): Ingredient | undefined {
    this.byName ??= new Map(
      this.items.filter(isIngredient).map((item) => [nameKey(item.name), item]),
    );
    return this.byName.get(nameKey(name));
  }

  hasRecipeNamed(name: string): boolean {
    this.recipeNames ??= new Set(
      [...this.book.recipes.values()].map((recipe) => fold(recipe.name)),
    );
    return this.recipeNames.has(fold(name));
  }

  match(line: PastedLine): Match<Item> {
    this.matcher ??= createMatcher(this.items);
    return this.matcher(line);
  }

  /** The likeliest items for a name still being typed: those that start with it, shortest first. */
  suggest(query: string, most: number): Item[] {
    this.search ??= createSearch(
      [...this.items].sort((a, b) => a.name.length - b.name.length),
      ({ name }) => name,
    );
    const start = ` ${fold(query)}`;
    const rankOf = ({ name }: Item): number => {
      const at = ` ${fold(name)}`.indexOf(start);
      return at < 0 ? 2 : Math.sign(at);
    };
    const ranked = this.search(query)
      .slice(0, MOST_RANKED)
      .map((item) => ({ item, rank: rankOf(item) }))
      .sort((a, b) => a.rank - b.rank)
      .map(({ item }) => item);
    return distinct([this.ingredientNamed(query), ...ranked]).slice(0, most);
  }
}
