import { createSearch } from '@brunoise/core/text';
import { useMemo } from 'react';

/** The items whose names hold every word of the query, whatever the case or accents. */
export function useSearch<T extends { name: string }>(items: readonly T[], query: string): T[] {
  const search = useMemo(() => createSearch(items, (item) => item.name), [items]);
  return useMemo(() => search(query), [search, query]);
}
