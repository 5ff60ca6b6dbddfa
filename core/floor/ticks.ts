import { byId } from '../collections';
import type { MiseItem, Tick } from '../contract/mise';

export type TickState = Pick<MiseItem, 'ticks' | 'done_at' | 'done_by' | 'done_by_name'>;

/** What an item's ticks come to, in whatever order and however often they arrived. */
export function settleTicks(all: readonly Tick[], cancelledIds: readonly string[] = []): TickState {
  const standing = byId(all);
  for (const id of cancelledIds) standing.delete(id);
  const ticks = [...standing.values()].sort(
    (a, b) => Date.parse(a.done_at) - Date.parse(b.done_at) || (a.id < b.id ? -1 : 1),
  );
  const { done_at = null, done_by = null, done_by_name = null } = ticks[0] ?? {};
  return { ticks, done_at, done_by, done_by_name };
}
