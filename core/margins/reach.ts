import type { RecipeRow } from '../contract/recipes';
import { Book, type BookIngredient, type Cost } from '../costing/book';
import { earningsOf, savedCost, type Earnings, type PricedRecipe } from '../costing/earnings';
import type { Line } from '../costing/line';
import { ONE, type Exact } from '../numbers/exact';
import { reduced, sum } from '../numbers/terms';
import type { RecipeMeasures } from '../units/convert';

export type CostedRecipe = RecipeMeasures &
  PricedRecipe &
  Pick<RecipeRow, 'id' | 'name' | 'type' | 'archived' | 'exact_total_cost' | 'complete'>;

/** Of its lines, only those that lead to the ingredients in question are needed. */
type ReachedRecipe = CostedRecipe & { lines: readonly Line[] };

/** A recipe, and the base units of an ingredient that are bought for one portion of it. */
export type Usage = [CostedRecipe, Exact];

export function isOnMenu({ type, archived }: CostedRecipe): boolean {
  return type === 'dish' && !archived;
}

/** The recipes that some ingredients reach, at any depth, with their costs at one set of prices. */
export class Reach {
  private readonly book: Book<BookIngredient, ReachedRecipe>;
  private readonly costs: Map<CostedRecipe, Cost>;
  private readonly otherwise: (recipe: CostedRecipe) => Cost;
  private readonly earnings = new Map<CostedRecipe, Earnings>();

  private constructor(book: Reach['book'], costs: Reach['costs'], otherwise: Reach['otherwise']) {
    this.book = book;
    this.costs = costs;
    this.otherwise = otherwise;
  }

  /** At the costs that the recipes carry. */
  static of(contents: {
    ingredients: readonly BookIngredient[];
    recipes: readonly ReachedRecipe[];
  }): Reach {
    return new Reach(new Book(contents), new Map(), savedCost);
  }

  /** The same recipes, some of them at other costs. */
  at(costs: Iterable<[CostedRecipe, Cost]>): Reach {
    return new Reach(this.book, new Map(costs), (recipe) => this.costOf(recipe));
  }

  get recipes(): CostedRecipe[] {
    return [...this.book.recipes.values()];
  }

  costOf(recipe: CostedRecipe): Cost {
    const cost = this.costs.get(recipe) ?? this.otherwise(recipe);
    this.costs.set(recipe, cost);
    return cost;
  }

  earningsOf(recipe: CostedRecipe): Earnings {
    const earnings = this.earnings.get(recipe) ?? earningsOf(recipe, this.costOf(recipe));
    this.earnings.set(recipe, earnings);
    return earnings;
  }

  /** The costs that change when known prices per base unit move by these amounts. */
  *moved(priceMoves: ReadonlyMap<string, Exact>): Generator<[CostedRecipe, Cost]> {
    for (const [id, move] of this.book.shift(priceMoves)) {
      const recipe = this.book.recipes.get(id)!;
      const { total, complete } = this.costOf(recipe);
      yield [recipe, { total: sum([total, move]), complete }];
    }
  }

  *usage(ingredientId: string): Generator<Usage> {
    for (const [id, amount] of this.book.shift(new Map([[ingredientId, ONE]]))) {
      const recipe = this.book.recipes.get(id)!;
      yield [recipe, reduced(amount).div(recipe.portions)];
    }
  }

  dishesUsing(ingredientId: string): CostedRecipe[] {
    return this.book
      .above([ingredientId])
      .flatMap((id) => this.book.recipes.get(id) ?? [])
      .filter(isOnMenu);
  }
}
