import { invalid } from '../contract/errors';
import type { Outcome, Trial, TriedDish } from '../contract/margins';
import type { Earnings } from '../costing/earnings';
import { pricePerBase } from '../costing/line';
import { toDecimal, toDecimalOrNull, toRatio, type Exact } from '../numbers/exact';
import { plusPct } from '../numbers/percent';
import { sortByName } from '../text';
import type { NamedIngredient } from './history';
import type { CostedRecipe, Reach } from './reach';
import { standingOf } from './standing';

export function triedPrice(ingredient: NamedIngredient, trial: Trial): Exact {
  const { name, base_unit, exact_price_per_base: current } = ingredient;
  if ('change_pct' in trial) {
    if (!current) throw invalid(`${name} has no price yet, so try an amount for it.`);
    return plusPct(trial.change_pct).mul(current);
  }
  const price = pricePerBase(trial, ingredient);
  if (!price)
    throw invalid(`A price per ${trial.unit} does not convert to ${base_unit} of ${name}.`);
  return price;
}

export function withTrial(ingredient: NamedIngredient, trial: Trial): NamedIngredient {
  return { ...ingredient, exact_price_per_base: toRatio(triedPrice(ingredient, trial)) };
}

function outcomeOf(earnings: Earnings): Outcome {
  return {
    cost_per_portion: toDecimal(earnings.costPerPortion),
    margin_pct: toDecimalOrNull(earnings.margin?.pct),
    complete: earnings.complete,
    standing: standingOf(earnings),
  };
}

export function compareDish(dish: CostedRecipe, before: Reach, after: Reach): TriedDish {
  return {
    id: dish.id,
    name: dish.name,
    before: outcomeOf(before.earningsOf(dish)),
    after: outcomeOf(after.earningsOf(dish)),
  };
}

/** Whether the prices take a dish across its target, and which way. */
export function crossing({ before, after }: TriedDish): 'falls' | 'recovers' | null {
  if (before.standing === 'below_target') return after.standing === 'on_target' ? 'recovers' : null;
  return after.standing === 'below_target' ? 'falls' : null;
}

/** Dishes that cross their target first, and then those whose cost moves the most. */
export function sortTried(dishes: readonly TriedDish[]): TriedDish[] {
  return sortByName(dishes)
    .map((dish) => ({
      dish,
      crosses: Number(crossing(dish) !== null),
      move: Math.abs(Number(dish.after.cost_per_portion) - Number(dish.before.cost_per_portion)),
    }))
    .sort((a, b) => b.crosses - a.crosses || b.move - a.move)
    .map(({ dish }) => dish);
}
