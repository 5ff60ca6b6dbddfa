import type { HurtDish } from '../contract/alerts';
import { exact, toDecimal, type Exact } from '../numbers/exact';
import { changePct } from '../numbers/percent';
import type { CostedRecipe, Reach } from './reach';

const NOTABLE_POINTS = exact(2);

export interface Rise<P> {
  from: P;
  /** Null for a rise from 0. */
  pct: Exact | null;
  /** No single step reached the threshold. */
  gradual: boolean;
}

/**
 * The rise that a new price should alert about, if any. `earlier` holds the prices that were in
 * use since the ingredient's last alert, the latest first.
 */
export function findRise<P extends { perBase: Exact }>(
  price: Exact,
  earlier: readonly P[],
  thresholdPct: string,
): Rise<P> | null {
  const [previous] = earlier;
  if (!previous || price.lte(previous.perBase)) return null;
  const lowest = earlier.reduce((low, other) => (other.perBase.lt(low.perBase) ? other : low));
  for (const from of [previous, lowest]) {
    const pct = changePct(from.perBase, price);
    if (!pct || pct.gte(thresholdPct)) return { from, pct, gradual: from !== previous };
  }
  return null;
}

/** The same recipes, had one ingredient cost `price` instead of `actual`. */
export function atPrice(reach: Reach, ingredientId: string, actual: Exact, price: Exact): Reach {
  if (price.equals(actual)) return reach;
  return reach.at(reach.moved(new Map([[ingredientId, price.sub(actual)]])));
}

interface Hurt {
  dish: HurtDish;
  points: number;
}

function judge(recipe: CostedRecipe, before: Reach, after: Reach): Hurt[] {
  const was = before.earningsOf(recipe);
  const { margin, complete } = after.earningsOf(recipe);
  if (!margin || !was.margin) return [];
  if (!margin.belowTarget && margin.pct.add(NOTABLE_POINTS).gt(was.margin.pct)) return [];
  const dish = {
    recipe_id: recipe.id,
    old_margin: toDecimal(was.margin.pct),
    new_margin: toDecimal(margin.pct),
    was_complete: was.complete,
    complete,
    below_target: margin.belowTarget,
    newly_below: margin.belowTarget && !was.margin.belowTarget,
  };
  return [{ dish, points: Number(dish.old_margin) - Number(dish.new_margin) }];
}

/**
 * Gives the dishes that use an ingredient and end below target or fell by 2 points or more. Those
 * that newly miss their target come first, and then the furthest fallen. Each dish is judged once,
 * however many of an import's ingredients it uses.
 */
export function hurtBetween(before: Reach, after: Reach): (ingredientId: string) => HurtDish[] {
  const judged = new Map<CostedRecipe, Hurt[]>();
  const judgeOnce = (recipe: CostedRecipe): Hurt[] => {
    const hurt = judged.get(recipe) ?? judge(recipe, before, after);
    judged.set(recipe, hurt);
    return hurt;
  };
  return (ingredientId) =>
    after
      .dishesUsing(ingredientId)
      .flatMap(judgeOnce)
      .sort(
        (a, b) => Number(b.dish.newly_below) - Number(a.dish.newly_below) || b.points - a.points,
      )
      .map(({ dish }) => dish);
}
