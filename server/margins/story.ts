import { distinct } from '@brunoise/core/collections';
import { notFound } from '@brunoise/core/contract/errors';
import type { CostChange, CostPoint } from '@brunoise/core/contract/margins';
import { Book } from '@brunoise/core/costing/book';
import { explainChange } from '@brunoise/core/margins/causes';
import { bookOf, costsByDay, type DatedPrice } from '@brunoise/core/margins/history';
import { Temporal } from 'temporal-polyfill';
import { rows } from '../db/sql';
import { priceDay } from '../prices/day';
import { loadTree } from '../recipes/read';
import { inSlices } from '../slices';
import type { Work } from '../work';
import { latestPricings } from './pricings';
import { versionsDuring } from './versions';

export async function getCostChange(work: Work, recipeId: string): Promise<CostChange> {
  const [pricing] = await latestPricings(work, recipeId);
  if (!pricing) throw notFound('recipe');
  const now = new Book(await loadTree(work, [recipeId]));
  const versions = await versionsDuring(work, [recipeId, ...now.ingredients.keys()], {
    by: 'seq',
    from: pricing.version_seq,
    to: pricing.version_seq,
  });
  const then = bookOf(versions.map(({ contents }) => contents));
  return { since: pricing.priced_at, ...(await inSlices(explainChange(recipeId, then, now))) };
}

export async function getCostHistory(work: Work, recipeId: string): Promise<CostPoint[]> {
  const { today } = await priceDay(work);
  const yearAgo = Temporal.PlainDate.from(today).subtract({ years: 1 }).toString();
  const versions = await versionsDuring(work, [recipeId], {
    by: 'day',
    from: yearAgo,
    to: 'infinity',
  });
  if (!versions.some(({ contents }) => 'lines' in contents)) throw notFound('recipe');
  const prices = await rows<DatedPrice>(
    work.db,
    `SELECT ingredient_id, effective_on, price, qty, unit FROM price_entries
     WHERE ingredient_id = ANY ($1) AND effective_on <= $2 AND NOT offer AND voided_at IS NULL
     ORDER BY effective_on, seq`,
    [distinct(versions.map(({ contents }) => contents.id)), today],
  );
  const points = await inSlices(costsByDay(recipeId, yearAgo, versions, prices));
  return points.filter(
    ({ cost, complete }, index) =>
      cost !== points[index - 1]?.cost || complete !== points[index - 1]?.complete,
  );
}
