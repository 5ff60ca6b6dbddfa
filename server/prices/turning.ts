import { startOfDate } from '../days/zone';
import { oneRow } from '../db/sql';
import { enqueue, type Job } from '../jobs/job';
import type { Work } from '../work';
import { refreshCurrentPrices } from './current';
import { priceDay } from './day';

/**
 * Applies the prices that have come due, then waits for the next date. It is kept in the queue, so
 * a server that was down at midnight runs it when it starts.
 */
export const turnPrices: Job<null> = {
  name: 'turn-prices',
  run: ({ transaction }) =>
    transaction('costing', async (work) => {
      const { ids, next } = await oneRow<{ ids: string[] | null; next: string | null }>(
        work.db,
        `SELECT array_agg(id) AS ids, min((
           SELECT min(effective_on) FROM price_entries
           WHERE ingredient_id = i.id AND effective_on > $2 AND NOT offer AND voided_at IS NULL
         )) AS next
         FROM ingredients i WHERE org_id = $1`,
        [work.orgId, (await priceDay(work)).today],
      );
      await refreshCurrentPrices(work, ids ?? []);
      if (next) await turnPricesOn(work, next);
    }),
};

export async function turnPricesOn(work: Work, date: string): Promise<void> {
  const midnight = startOfDate((await priceDay(work)).timezone, date);
  await enqueue(work, turnPrices, null, {
    afterMs: midnight.getTime() - work.now.getTime(),
    key: date,
  });
}
