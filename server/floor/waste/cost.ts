import { byId, distinct } from '@brunoise/core/collections';
import type { Ingredient } from '@brunoise/core/contract/ingredients';
import { Book } from '@brunoise/core/costing/book';
import { ingredientFigures } from '@brunoise/core/costing/figures';
import type { PackPrice } from '@brunoise/core/costing/line';
import { wasteCost } from '@brunoise/core/floor/waste';
import { toRatio } from '@brunoise/core/numbers/exact';
import { addDays } from '@brunoise/core/schedule/dates';
import { dateIn, startOfDate } from '../../days/zone';
import { insertNew, rows } from '../../db/sql';
import { findIngredients } from '../../ingredients/read';
import type { Job, JobRun } from '../../jobs/job';
import { priceDay } from '../../prices/day';
import { loadTree } from '../../recipes/read';
import { inSlices } from '../../slices';
import type { Work } from '../../work';
import { WasteCosts, WasteEntries, type WasteRecord } from '../entities';

/**
 * The ingredients as they were priced when the waste was logged. A price holds from the start of
 * its date, but one entered on that date replaces another only from that moment. Nothing entered
 * after the waste arrived counts, so the result does not depend on how soon the job runs.
 */
async function pricedAsLogged(
  work: Work,
  ingredients: Ingredient[],
  entry: WasteRecord,
): Promise<Ingredient[]> {
  const { timezone } = await priceDay(work);
  const date = dateIn(timezone, new Date(entry.logged_at));
  const midnight = startOfDate(timezone, addDays(date, 1));
  const prices = byId(
    await rows<PackPrice & { id: string }>(
      work.db,
      `SELECT i.id, e.* FROM unnest($1::uuid[]) AS i (id), LATERAL (
         SELECT price, qty, unit FROM price_entries
         WHERE ingredient_id = i.id AND effective_on <= $2 AND NOT offer AND voided_at IS NULL
           AND created_at <= $5
         ORDER BY CASE WHEN effective_on = $2 AND created_at > $3 AND created_at < $4 THEN created_at END NULLS FIRST,
           effective_on DESC, seq DESC
         LIMIT 1
       ) e`,
      [ingredients.map(({ id }) => id), date, entry.logged_at, midnight, entry.received_at],
    ),
  );
  return ingredients.map((item) => ({
    ...item,
    ...ingredientFigures(item, prices.get(item.id) ?? null),
  }));
}

async function exactCostOf(work: Work, id: string): Promise<string | null> {
  const entry = await work.db.findOneByOrFail(WasteEntries, { id });
  const { recipes, ingredients } = entry.recipe_id
    ? await loadTree(work, [entry.recipe_id])
    : { recipes: [], ingredients: await findIngredients(work, distinct([entry.ingredient_id])) };
  const book = new Book({ recipes, ingredients: await pricedAsLogged(work, ingredients, entry) });
  await inSlices(book.costAll());
  const cost = wasteCost(book, entry);
  return cost && toRatio(cost);
}

export async function freezeCost(
  { transaction }: Pick<JobRun, 'transaction'>,
  { id }: { id: string },
): Promise<void> {
  const exact_cost = await transaction('read', (work) => exactCostOf(work, id));
  await transaction('write', (work) =>
    insertNew(work.db, WasteCosts, [{ entry_id: id, org_id: work.orgId, exact_cost }]),
  );
}

/** A job, since a cook's own transaction cannot read prices. */
export const freezeWasteCost: Job<{ id: string }> = { name: 'freeze-waste-cost', run: freezeCost };
