import { byId, groupBy } from '@brunoise/core/collections';
import type { FloorItem } from '@brunoise/core/contract/cooking';
import { notFound } from '@brunoise/core/contract/errors';
import type { Page, PageQuery } from '@brunoise/core/contract/paging';
import type { WasteEntry } from '@brunoise/core/contract/waste';
import { preferring, RECENT_ITEMS, toFloorItem, type Wastable } from '@brunoise/core/floor/waste';
import { exact, toDecimal } from '@brunoise/core/numbers/exact';
import { Any } from 'typeorm';
import { listPage, mapPage } from '../../db/paging';
import { rows } from '../../db/sql';
import { Ingredients } from '../../ingredients/entities';
import { Recipes } from '../../recipes/entities';
import type { Work } from '../../work';
import { dayBounds, dayOf } from '../../days/locationDay';
import { workplace } from '../../organizations/identity';

interface Stored extends Omit<WasteEntry, 'cost' | 'exact_cost'> {
  /** The access rules leave this null for all but managers. */
  frozen: { exact_cost: string | null } | null;
}

const ENTRIES = `
  SELECT w.*,
    coalesce(
      (SELECT name FROM ingredients WHERE id = w.ingredient_id),
      (SELECT name FROM recipes WHERE id = w.recipe_id)
    ) AS name,
    (SELECT display_name FROM members WHERE id = w.logged_by) AS logged_by_name,
    (SELECT to_json(c) FROM waste_costs c WHERE c.entry_id = w.id) AS frozen
  FROM waste_entries w`;

function withCost({ frozen, ...entry }: Stored): WasteEntry {
  if (!frozen) return entry;
  const { exact_cost } = frozen;
  return { ...entry, exact_cost, cost: exact_cost && toDecimal(exact(exact_cost)) };
}

export async function listWaste(
  work: Work,
  query: PageQuery & { location_id: string; date?: string },
): Promise<Page<WasteEntry>> {
  const location = await workplace(work, query.location_id);
  const { start, end } = dayBounds(location, query.date ?? dayOf(location, work.now));
  const page = await listPage<Stored>(work.db, query, {
    sql: `${ENTRIES}
          WHERE w.location_id = $1 AND w.logged_at >= $2 AND w.logged_at < $3 AND w.voided_at IS NULL`,
    params: [location.id, start, end],
    orderBy: ['logged_at', 'id'],
    descending: true,
  });
  return mapPage(page, withCost);
}

export async function getWaste(work: Work, id: string): Promise<WasteEntry> {
  const [entry] = await rows<Stored>(work.db, `${ENTRIES} WHERE w.id = $1`, [id]);
  if (!entry) throw notFound('entry');
  return withCost(entry);
}

/** The ingredients and recipes among these ids, archived or not. */
export async function findWastables(
  work: Work,
  ids: string[],
): Promise<(Wastable & { archived: boolean })[]> {
  const among = { id: Any(ids) };
  return [...(await work.db.findBy(Ingredients, among)), ...(await work.db.findBy(Recipes, among))];
}

const ENTRIES_LOOKED_BACK = 100;

export async function recentWaste(work: Work, locationId: string): Promise<FloorItem[]> {
  await workplace(work, locationId);
  const latest = await rows<{ id: string; unit: string }>(
    work.db,
    `SELECT coalesce(ingredient_id, recipe_id) AS id, unit FROM waste_entries
     WHERE location_id = $1 AND voided_at IS NULL ORDER BY logged_at DESC LIMIT $2`,
    [locationId, ENTRIES_LOOKED_BACK],
  );
  const byItem = groupBy(latest, ({ id }) => id);
  const items = byId(await findWastables(work, [...byItem.keys()]));
  return [...byItem.keys()]
    .flatMap((id) => items.get(id) ?? [])
    .filter((item) => !item.archived)
    .slice(0, RECENT_ITEMS)
    .map(toFloorItem)
    .map((item) => ({ ...item, units: preferring(byItem.get(item.id)?.[0]?.unit, item.units) }));
}
