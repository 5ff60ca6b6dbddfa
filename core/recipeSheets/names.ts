import { groupBy } from '../collections';
import { fold } from '../text';
import { sheetKey } from './blocks';

type KeyOf = (name: string) => string;

/** Apart from case, then apart from accents too. */
export const SAME_NAME: readonly KeyOf[] = [sheetKey, fold];

/** For a name, the items that bear it under each way of comparing, the strictest first. */
export function indexNames<T extends { name: string }>(
  items: readonly T[],
  ways: readonly KeyOf[],
): (name: string) => T[][] {
  const indexes = ways.map((keyOf) => groupBy(items, (item) => keyOf(item.name)));
  return (name) => ways.map((keyOf, at) => indexes[at]?.get(keyOf(name)) ?? []);
}
