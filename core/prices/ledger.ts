import type { PriceEntry } from '../contract/prices';

type Entry = Pick<
  PriceEntry,
  'effective_on' | 'offer' | 'supplier_product_id' | 'upcoming' | 'voided_at'
>;

function firstOfEach<T extends Entry>(
  latestFirst: readonly T[],
  keyOf: (entry: T) => string | null,
): T[] {
  const found = new Map<string | null, T>();
  for (const entry of latestFirst) {
    if (!entry.voided_at && !entry.upcoming && !found.has(keyOf(entry)))
      found.set(keyOf(entry), entry);
  }
  return [...found.values()];
}

/** What each supplier product of one ingredient costs now, offers included. */
export function latestQuotes<T extends Entry>(latestFirst: readonly T[]): T[] {
  return firstOfEach(latestFirst, (entry) => entry.supplier_product_id);
}

/** The entry that was in use at the end of each day on which the price was set, the earliest first. */
export function pricesPaid<T extends Entry>(latestFirst: readonly T[]): T[] {
  return firstOfEach(
    latestFirst.filter((entry) => !entry.offer),
    (entry) => entry.effective_on,
  ).reverse();
}
