import { randomUUID } from 'node:crypto';
import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { atPrice, hurtBetween } from '@brunoise/core/margins/alerts';
import { exact } from '@brunoise/core/numbers/exact';
import type { Repricing } from '../../costing/reprice';
import { mapInSlices } from '../../slices';
import type { Work } from '../../work';
import { findRises, storeAlerts } from './rises';

/** Alerts about entries that have just become current. `ingredients` carry the prices before them. */
export async function raiseAlerts(
  work: Work,
  ingredients: readonly Ingredient[],
  entryIds: readonly string[],
  { before, after }: Repricing,
): Promise<void> {
  const hurtByStep = hurtBetween(before, after);
  const alerts = await mapInSlices(await findRises(work, ingredients, entryIds), (rise) => {
    const { id, exact_price_per_base } = rise.ingredient;
    const atOldPrice = atPrice(before, id, exact(exact_price_per_base ?? 0), rise.from.perBase);
    const affected = rise.gradual ? hurtBetween(atOldPrice, after)(id) : hurtByStep(id);
    const newlyBelow = affected.filter((dish) => dish.newly_below).length;
    return { id: randomUUID(), created_at: work.now.toISOString(), rise, affected, newlyBelow };
  });
  // The latest alert is listed first, so of those raised together the gravest is stored last.
  alerts.sort(
    (a, b) =>
      a.newlyBelow - b.newlyBelow ||
      a.affected.length - b.affected.length ||
      Number(a.rise.pct) - Number(b.rise.pct),
  );
  await storeAlerts(work, alerts);
}
