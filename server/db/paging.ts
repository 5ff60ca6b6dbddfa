import { invalid, type Refusal } from '@brunoise/core/contract/errors';
import type { Page, PageQuery } from '@brunoise/core/contract/paging';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';
import { mapInSlices } from '../slices';
import { rows } from './sql';

export interface Listing<T> {
  sql: string;
  params?: unknown[];
  /** Columns of the query that are never null, and unique together. */
  orderBy: (keyof T & string)[];
  descending?: boolean;
}

export function badCursor(): Refusal {
  return invalid('Use the next_cursor of the page before.', 'cursor');
}

function readCursor(cursor: string, length: number): string[] {
  try {
    const values: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.array(z.string()).length(length).parse(values);
  } catch {
    throw badCursor();
  }
}

/** One page of a query. The cursor holds the last row's sort key, so that no row is skipped. */
export async function listPage<T>(
  db: EntityManager,
  { cursor, limit }: PageQuery,
  { sql, params = [], orderBy, descending }: Listing<T>,
): Promise<Page<T>> {
  const after = cursor ? readCursor(cursor, orderBy.length) : [];
  const slots = after.map((_, index) => `$${params.length + index + 1}`);
  const found = await rows<T>(
    db,
    `SELECT * FROM (${sql}) AS listed
     ${cursor ? `WHERE (${orderBy.join()}) ${descending ? '<' : '>'} (${slots.join()})` : ''}
     ORDER BY ${orderBy.map((column) => (descending ? `${column} DESC` : column)).join()}
     LIMIT ${limit + 1}`,
    [...params, ...after],
  );
  const items = found.slice(0, limit);
  const last = found.length > limit ? items.at(-1) : undefined;
  const key = last && JSON.stringify(orderBy.map((column) => String(last[column])));
  return { items, next_cursor: key ? Buffer.from(key).toString('base64url') : null };
}

export async function mapPage<T, R>(page: Page<T>, map: (item: T) => R): Promise<Page<R>> {
  return { ...page, items: await mapInSlices(page.items, map) };
}
