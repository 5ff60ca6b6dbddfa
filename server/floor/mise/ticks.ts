import type { MiseItem, TickInput } from '@brunoise/core/contract/mise';
import { insertNew } from '../../db/sql';
import type { Work } from '../../work';
import { MiseTicks, MiseUnticks } from '../entities';
import { getMiseItem } from './read';

export async function tickMiseItem(work: Work, itemId: string, tick: TickInput): Promise<MiseItem> {
  const { id: item_id } = await getMiseItem(work, itemId);
  await insertNew(work.db, MiseTicks, [
    { ...tick, item_id, org_id: work.orgId, done_by: work.member?.id },
  ]);
  return getMiseItem(work, itemId);
}

export async function untickMiseItem(
  work: Work,
  itemId: string,
  tickIds: string[],
): Promise<MiseItem> {
  const { id: item_id } = await getMiseItem(work, itemId);
  const unticks = tickIds.map((tick_id) => ({ item_id, tick_id, org_id: work.orgId }));
  await insertNew(work.db, MiseUnticks, unticks);
  return getMiseItem(work, itemId);
}
