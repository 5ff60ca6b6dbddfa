import { invalid, notFound } from '@brunoise/core/contract/errors';
import type { IngredientUse, PriceLimit, Trial, TriedDish } from '@brunoise/core/contract/margins';
import { describeUse, headroomOf, priceLimit, sortUses } from '@brunoise/core/margins/impact';
import { isOnMenu } from '@brunoise/core/margins/reach';
import { compareDish, sortTried, withTrial } from '@brunoise/core/margins/whatIf';
import { openReach } from '../costing/open';
import { reprice } from '../costing/reprice';
import { findIngredients, getIngredient } from '../ingredients/read';
import { mapInSlices } from '../slices';
import type { Work } from '../work';

export async function getPriceLimit(work: Work, id: string): Promise<PriceLimit> {
  const ingredient = await getIngredient(work, id);
  const reach = await openReach(work, [ingredient]);
  return priceLimit(
    ingredient,
    await mapInSlices(reach.usage(id), (use) => headroomOf(reach, use)),
  );
}

export async function getIngredientUses(work: Work, id: string): Promise<IngredientUse[]> {
  const ingredient = await getIngredient(work, id);
  const reach = await openReach(work, [ingredient]);
  const uses = await mapInSlices(reach.usage(id), (use) => describeUse(ingredient, use));
  return sortUses(uses.flat());
}

export async function tryPrices(work: Work, prices: readonly Trial[]): Promise<TriedDish[]> {
  const trials = new Map(prices.map((trial) => [trial.ingredient_id, trial]));
  if (trials.size < prices.length) throw invalid('Try one price for each ingredient.', 'prices');
  const ingredients = await findIngredients(work, [...trials.keys()]);
  if (ingredients.length < trials.size) throw notFound('ingredient');

  const tried = ingredients.map((ingredient) => withTrial(ingredient, trials.get(ingredient.id)!));
  const { before, after } = await reprice(work, ingredients, tried);
  return sortTried(
    await mapInSlices(after.recipes.filter(isOnMenu), (dish) => compareDish(dish, before, after)),
  );
}
