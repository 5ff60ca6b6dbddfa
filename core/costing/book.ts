import { append, byId } from '../collections';
import { exact, ONE, ZERO, type Exact } from '../numbers/exact';
import { fromRatio, times, type Term } from '../numbers/terms';
import { mapInSteps, type Steps } from '../steps';
import type { RecipeMeasures } from '../units/convert';
import { batchAmount, boughtAmount, itemOf, type Line, type MeasuredIngredient } from './line';
import { boundedGather, boundedSum } from './precision';

export interface BookIngredient extends MeasuredIngredient {
  id: string;
  /** The price of one base unit as a ratio, or null where it is not known. */
  exact_price_per_base: string | null;
}

/** A recipe is costed from its lines. Without them, the cost it carries is taken as settled. */
export type BookRecipe = RecipeMeasures & { id: string } & (
    { lines: readonly Line[] } | { lines?: undefined; exact_total_cost: string; complete: boolean }
  );

/** An incomplete cost is a lower bound: what is unknown adds 0. */
export interface Cost {
  total: Exact;
  complete: boolean;
}

/** Why a line's cost is not wholly known. `missing`: what it names is not in this book. */
export type Gap = 'price' | 'conversion' | 'sub_recipe' | 'missing';

export interface LineCost {
  cost: Exact;
  /** Bought base units of an ingredient, or batches of a recipe. */
  amount: Exact | null;
  gap: Gap | null;
}

interface Use {
  recipeId: string;
  line: Line;
  amount: Exact | null;
}

/** Everything reached from `starts`, each id before all that it leads to. */
function inFlowOrder(starts: Iterable<string>, next: (id: string) => string[]): string[] {
  const done = new Set<string>();
  const visit = (id: string): void => {
    if (done.has(id)) return;
    next(id).forEach(visit);
    done.add(id);
  };
  for (const id of starts) visit(id);
  return [...done].reverse();
}

/**
 * The costing engine, over a whole recipe book or the part that a question needs. It works lazily
 * and costs each recipe once. The recipes must hold no cycle: see `findNestingFault`.
 */
export class Book<I extends BookIngredient = BookIngredient, R extends BookRecipe = BookRecipe> {
  readonly ingredients: ReadonlyMap<string, I>;
  readonly recipes: ReadonlyMap<string, R>;
  private readonly prices = new Map<string, Exact>();
  private readonly costs = new Map<string, Cost>();
  private uses?: Map<string, Use[]>;

  constructor(contents: { ingredients: readonly I[]; recipes: readonly R[] }) {
    this.ingredients = byId(contents.ingredients);
    this.recipes = byId(contents.recipes);
  }

  /** The price of one base unit. */
  priceOf(ingredientId: string): Exact | null {
    const known = this.prices.get(ingredientId);
    if (known) return known;
    const ratio = this.ingredients.get(ingredientId)?.exact_price_per_base;
    if (!ratio) return null;
    const price = exact(ratio);
    this.prices.set(ingredientId, price);
    return price;
  }

  /** The cost of one batch. */
  costOf(recipeId: string): Cost {
    let cost = this.costs.get(recipeId);
    if (!cost) {
      const recipe: BookRecipe | undefined = this.recipes.get(recipeId);
      cost =
        recipe && !recipe.lines
          ? { total: fromRatio(recipe.exact_total_cost), complete: recipe.complete }
          : this.costLines(recipe?.lines ?? []);
      this.costs.set(recipeId, cost);
    }
    return cost;
  }

  /** Costs every recipe, one a step, so that `costOf` has its answers ready. */
  costAll(): Steps<Cost[]> {
    return mapInSteps(this.innermostFirst(), (id) => this.costOf(id));
  }

  /** Every recipe, each after those that it uses. */
  innermostFirst(): string[] {
    return this.below(this.recipes.keys()).reverse();
  }

  /** The cost of any lines, saved or still being typed. No lines at all is incomplete. */
  costLines(lines: readonly Line[]): Cost {
    const rated = lines.map((line) => this.rateLine(line));
    return {
      total: boundedSum(rated.map(({ rate, amount }) => times(rate, amount ?? ZERO))),
      complete: rated.length > 0 && rated.every(({ gap }) => !gap),
    };
  }

  costLine(line: Line): LineCost {
    const { rate, amount, gap } = this.rateLine(line);
    return { cost: rate.mul(amount ?? ZERO), amount, gap };
  }

  /** These ingredients or recipes, and every recipe that uses one, each before its users. */
  above(ids: Iterable<string>): string[] {
    return inFlowOrder(ids, (id) => this.usesOf(id).map((use) => use.recipeId));
  }

  /**
   * How much each batch's cost moves when prices per base unit move by these amounts. Cost is
   * linear in prices, so only the lines that lead to a moved ingredient are worked. With a move
   * of 1, the answer is how much of that ingredient each batch takes.
   */
  *shift(priceMoves: ReadonlyMap<string, Exact>): Generator<[recipeId: string, move: Term]> {
    const parts = new Map<string, Term[]>();
    for (const id of this.above(priceMoves.keys())) {
      const move = priceMoves.get(id) ?? boundedGather(parts.get(id) ?? []);
      for (const use of this.usesOf(id)) {
        use.amount ??= this.amountOf(use.line) ?? ZERO;
        append(parts, use.recipeId, times(move, use.amount));
      }
      if (!priceMoves.has(id)) yield [id, move];
    }
  }

  /** The base units of each ingredient bought for one batch, through all sub-recipes. */
  *shoppingList(recipeId: string): Steps<Map<string, Exact>> {
    const batches = new Map([[recipeId, [ONE]]]);
    const bought = new Map<string, Exact[]>();
    for (const id of this.below([recipeId])) {
      const shares = batches.get(id);
      if (!shares) continue;
      const made = boundedSum(shares);
      for (const line of this.linesOf(id)) {
        const amount = this.amountOf(line)?.mul(made);
        if (amount) append(line.sub_recipe_id ? batches : bought, itemOf(line), amount);
      }
      yield;
    }
    return new Map(
      yield* mapInSteps(bought, ([id, amounts]) => [id, boundedSum(amounts)] as const),
    );
  }

  /** `rate` is the cost of one of what `amount` counts. */
  private rateLine(line: Line): Omit<LineCost, 'cost'> & { rate: Exact } {
    const amount = this.amountOf(line);
    if (!amount)
      return { rate: ZERO, amount: null, gap: amount === null ? 'conversion' : 'missing' };
    if (line.sub_recipe_id) {
      const { total, complete } = this.costOf(line.sub_recipe_id);
      return { rate: total, amount, gap: complete ? null : 'sub_recipe' };
    }
    const price = this.priceOf(line.ingredient_id ?? '');
    return { rate: price ?? ZERO, amount, gap: price ? null : 'price' };
  }

  private linesOf(recipeId: string): readonly Line[] {
    return this.recipes.get(recipeId)?.lines ?? [];
  }

  private below(recipeIds: Iterable<string>): string[] {
    return inFlowOrder(recipeIds, (id) =>
      this.linesOf(id)
        .filter((line) => line.sub_recipe_id)
        .map(itemOf),
    );
  }

  /** Null where the unit does not convert, undefined where the book lacks what the line names. */
  private amountOf(line: Line): Exact | null | undefined {
    if (line.sub_recipe_id) {
      const recipe = this.recipes.get(line.sub_recipe_id);
      return recipe && batchAmount(line, recipe);
    }
    const ingredient = this.ingredients.get(line.ingredient_id ?? '');
    return ingredient && boughtAmount(line, ingredient);
  }

  private usesOf(id: string): Use[] {
    if (!this.uses) {
      this.uses = new Map();
      for (const { id: recipeId, lines = [] } of this.recipes.values()) {
        for (const line of lines) append(this.uses, itemOf(line), { recipeId, line, amount: null });
      }
    }
    return this.uses.get(id) ?? [];
  }
}
