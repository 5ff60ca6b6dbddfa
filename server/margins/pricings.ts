import { insertRows, oneRow } from '../db/sql';
import type { Work } from '../work';
import { Pricings, type PricingRecord } from './entities';

type NewPricing = Omit<PricingRecord, 'version_seq' | 'priced_at'>;

/** Notes new menu prices against the book as it stands, now that these recipes have been saved. */
export async function keepPricings(
  work: Work,
  saved: readonly { id: string }[],
  pricings: readonly NewPricing[],
): Promise<void> {
  if (pricings.length === 0) return;
  const { version_seq } = await oneRow<{ version_seq: string }>(
    work.db,
    'SELECT max(seq) AS version_seq FROM book_versions WHERE item_id = ANY ($1)',
    [saved.map(({ id }) => id)],
  );
  const stamp = { version_seq, priced_at: work.now.toISOString() };
  await insertRows(
    work.db,
    Pricings,
    pricings.map((pricing) => ({ ...pricing, ...stamp })),
  );
}

/** A recipe's menu price, and the one before it if there was one. */
export function latestPricings(work: Work, recipeId: string): Promise<PricingRecord[]> {
  return work.db.find(Pricings, {
    where: { recipe_id: recipeId },
    order: { version_seq: 'DESC' },
    take: 2,
  });
}
