import { randomUUID } from 'node:crypto';
import { invalid, notFound } from '@brunoise/core/contract/errors';
import type { Removal } from '@brunoise/core/contract/fields';
import type { MiseCopy, MiseItem, MiseList, MisePlan } from '@brunoise/core/contract/mise';
import type { Page } from '@brunoise/core/contract/paging';
import { LIMITS } from '@brunoise/core/limits';
import { ArrayContains } from 'typeorm';
import { oneRow, rows, takeLock } from '../../db/sql';
import { Members } from '../../members/entities';
import { Recipes } from '../../recipes/entities';
import type { Work } from '../../work';
import { MiseItems } from '../entities';
import { getMiseItem, listMiseItems } from './read';
import { workplace } from '../../organizations/identity';

/** Makes other planners of a day's list wait for this transaction, and gives its last position. */
async function lockList(work: Work, { location_id, date }: MiseList): Promise<number> {
  await workplace(work, location_id);
  await takeLock(work.db, `mise ${location_id} ${date}`);
  const { last } = await oneRow<{ last: number | null }>(
    work.db,
    'SELECT max(position) AS last FROM mise_items WHERE location_id = $1 AND date = $2',
    [location_id, date],
  );
  return last ?? 0;
}

async function checkPlan(
  work: Work,
  locationId: string,
  { recipe_id, assignee_id }: MisePlan,
): Promise<void> {
  if (recipe_id && !(await work.db.existsBy(Recipes, { id: recipe_id }))) throw notFound('recipe');
  const working = { active: true, location_ids: ArrayContains([locationId]) };
  if (assignee_id && !(await work.db.existsBy(Members, { id: assignee_id, ...working }))) {
    throw invalid('Choose someone who works at this location.', 'assignee_id');
  }
}

function firstPage(work: Work, list: MiseList): Promise<Page<MiseItem>> {
  return listMiseItems(work, { ...list, limit: LIMITS.pageItems });
}

export async function createMiseItem(work: Work, input: MiseList & MisePlan): Promise<MiseItem> {
  const position = (await lockList(work, input)) + 1;
  await checkPlan(work, input.location_id, input);
  const id = randomUUID();
  await work.db.insert(MiseItems, { ...input, id, origin_id: id, org_id: work.orgId, position });
  return getMiseItem(work, id);
}

export async function updateMiseItem(work: Work, id: string, plan: MisePlan): Promise<MiseItem> {
  await checkPlan(work, (await getMiseItem(work, id)).location_id, plan);
  await work.db.update(MiseItems, { id }, plan);
  return getMiseItem(work, id);
}

export async function deleteMiseItem(work: Work, id: string): Promise<Removal> {
  await getMiseItem(work, id);
  await work.db.delete(MiseItems, { id });
  return { id, archived: false };
}

export async function orderMiseItems(
  work: Work,
  list: MiseList,
  ids: string[],
): Promise<Page<MiseItem>> {
  await lockList(work, list);
  const places = Object.fromEntries(ids.map((id, index) => [id, index]));
  await work.db.query(
    `WITH ordered AS MATERIALIZED (
       SELECT id, row_number() OVER (ORDER BY ($3::jsonb ->> id::text)::int, position) AS position
       FROM mise_items WHERE location_id = $1 AND date = $2
     )
     UPDATE mise_items i SET position = ordered.position FROM ordered
     WHERE i.id = ordered.id AND i.position <> ordered.position`,
    [list.location_id, list.date, JSON.stringify(places)],
  );
  return firstPage(work, list);
}

/** An item that the day has already, as a copy or typed alike, is left out. Leavers are unassigned. */
export async function copyMiseItems(
  work: Work,
  { location_id, from, to }: MiseCopy,
): Promise<Page<MiseItem> & { copied: number }> {
  const list = { location_id, date: to };
  const last = await lockList(work, list);
  const copies = await rows(
    work.db,
    `INSERT INTO mise_items
       (id, org_id, location_id, date, origin_id, position, label, qty, unit, recipe_id, assignee_id)
     SELECT gen_random_uuid(), org_id, location_id, $3, origin_id,
       $4 + row_number() OVER (ORDER BY position), label, qty, unit, recipe_id,
       (SELECT id FROM members WHERE id = i.assignee_id AND active AND $1 = ANY (location_ids))
     FROM mise_items i
     WHERE location_id = $1 AND date = $2 AND (label, qty, unit) NOT IN (
       SELECT label, qty, unit FROM mise_items WHERE location_id = $1 AND date = $3
     )
     ON CONFLICT (location_id, date, origin_id) DO NOTHING RETURNING id`,
    [location_id, from, to, last],
  );
  return { ...(await firstPage(work, list)), copied: copies.length };
}
