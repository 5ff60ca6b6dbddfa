import { randomUUID } from 'node:crypto';
import { notFound, staleRevision } from '@brunoise/core/contract/errors';
import type { HaccpTask, TaskInput } from '@brunoise/core/contract/haccpTasks';
import type { Location } from '@brunoise/core/contract/identity';
import type { Page, PageQuery } from '@brunoise/core/contract/paging';
import { dayOf, dayStart } from '../days/locationDay';
import { listPage } from '../db/paging';
import { workplace } from '../organizations/identity';
import type { Work } from '../work';
import { TaskVersions, type TaskVersion } from './entities';

export async function listTasks(
  work: Work,
  { location_id, ...page }: PageQuery & { location_id?: string },
): Promise<Page<HaccpTask>> {
  const at = location_id ? [(await workplace(work, location_id)).id] : work.member?.location_ids;
  return listPage<HaccpTask>(work.db, page, {
    sql: `SELECT DISTINCT ON (id) * FROM haccp_tasks WHERE location_id = ANY ($1)
          ORDER BY id, revision DESC`,
    params: [at],
    orderBy: ['name', 'id'],
  });
}

/** Every revision of one task, or of a location's tasks, oldest first. */
export function findVersions(
  { db }: Work,
  where: { id: string } | { location_id: string },
): Promise<TaskVersion[]> {
  return db.find(TaskVersions, { where, order: { revision: 'ASC' } });
}

async function addVersion(
  work: Work,
  location: Location,
  task: TaskInput & Pick<HaccpTask, 'id' | 'revision'>,
  from: Date,
): Promise<HaccpTask> {
  const version: TaskVersion = {
    ...task,
    ...(task.kind === 'check' && { min_c: null, max_c: null }),
    org_id: work.orgId,
    location_id: location.id,
    timezone: location.timezone,
    day_end_hour: location.day_end_hour,
    valid_from: from.toISOString(),
  };
  await work.db.insert(TaskVersions, version);
  return version;
}

export async function createTask(
  work: Work,
  input: TaskInput & { location_id: string },
): Promise<HaccpTask> {
  const location = await workplace(work, input.location_id);
  const from = dayStart(location, dayOf(location, work.now));
  return addVersion(work, location, { ...input, id: randomUUID(), revision: 1 }, from);
}

export async function updateTask(
  work: Work,
  id: string,
  input: TaskInput & { revision: number },
): Promise<HaccpTask> {
  const latest = (await findVersions(work, { id })).at(-1);
  if (!latest) throw notFound('task');
  if (latest.revision !== input.revision) throw staleRevision(latest.name);
  const location = await workplace(work, latest.location_id);
  const from = new Date(Math.max(work.now.getTime(), Date.parse(latest.valid_from)));
  return addVersion(work, location, { ...input, id, revision: latest.revision + 1 }, from);
}

/** After a change to a location's zone or day's end: coming checks follow it, and past ones stay. */
export async function followLocation(
  { db, now }: Work,
  { id }: Pick<Location, 'id'>,
): Promise<void> {
  await db.query('SELECT gate.follow_location($1, $2)', [id, now]);
}
