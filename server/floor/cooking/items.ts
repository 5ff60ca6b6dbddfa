import type { FloorItem } from '@brunoise/core/contract/cooking';
import type { Page, PageQuery } from '@brunoise/core/contract/paging';
import { toFloorItem, type Wastable } from '@brunoise/core/floor/waste';
import { listPage, mapPage } from '../../db/paging';
import type { Work } from '../../work';

async function listItems(
  work: Work,
  query: PageQuery,
  table: string,
  columns: string,
): Promise<Page<FloorItem>> {
  const page = await listPage<Wastable>(work.db, query, {
    sql: `SELECT id, name, grams_per_piece, grams_per_ml, custom_units, ${columns}
          FROM ${table} WHERE org_id = $1 AND NOT archived`,
    params: [work.orgId],
    orderBy: ['name', 'id'],
  });
  return mapPage(page, toFloorItem);
}

export function listFloorRecipes(work: Work, query: PageQuery): Promise<Page<FloorItem>> {
  return listItems(work, query, 'recipes', 'type, yield_qty, yield_unit, portions');
}

export function listFloorIngredients(work: Work, query: PageQuery): Promise<Page<FloorItem>> {
  return listItems(work, query, 'ingredients', 'base_unit');
}
