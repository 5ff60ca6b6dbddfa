import { z } from 'zod';
import { LIMITS } from '../limits';
import { flag, text } from './fields';

export const pageQuery = z.object({
  cursor: text(2000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageItems).default(LIMITS.pageItems),
});
export type PageQuery = z.output<typeof pageQuery>;

/** Lists what is in use, or with `archived` what is not. */
export const archivableQuery = pageQuery.extend({ archived: flag.default(false) });
export type ArchivableQuery = z.output<typeof archivableQuery>;

export interface Page<T> {
  items: T[];
  next_cursor: string | null;
}

export function pageOf<S extends z.ZodType>(
  item: S,
): z.ZodObject<{ items: z.ZodArray<S>; next_cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

/** Follows the cursor to the end of a list. `onHead` is given the first page if more is to come. */
export async function allPages<T>(
  fetchPage: (cursor?: string) => Promise<Page<T>>,
  onHead?: (items: T[]) => void,
): Promise<T[]> {
  let page = await fetchPage();
  if (page.next_cursor) onHead?.(page.items);
  const items = [...page.items];
  while (page.next_cursor) {
    page = await fetchPage(page.next_cursor);
    items.push(...page.items);
  }
  return items;
}
