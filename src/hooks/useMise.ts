import { groupBy } from '@brunoise/core/collections';
import type { Colleague, MiseItem } from '@brunoise/core/contract/mise';
import { settleTicks } from '@brunoise/core/floor/ticks';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { i18n } from '@/locales/i18n';
import { keyOf, useList, useSave, type Save } from './calls';
import { derived, type Loading } from './loading';
import { useIdentity } from './useIdentity';
import { newStamp, useEnqueue, useQueued, type Queued, type QueueItem } from './useQueue';
import { useServices } from './useServices';

const TICK_CALLS = ['tickMiseItem', 'untickMiseItem'] as const;
const POLL_MS = 5000;

export interface ShownMiseItem extends MiseItem {
  /** Of the member's last tick or untick of it, while the list does not have that. */
  queueState?: QueueItem['state'];
}

function withQueued(
  item: MiseItem,
  queued: Queued<(typeof TICK_CALLS)[number]>[] = [],
): ShownMiseItem {
  if (queued.length === 0) return item;
  const ticks = [...item.ticks];
  const cancelled: string[] = [];
  for (const { call, input, author, state } of queued) {
    if (state === 'refused') continue;
    if (call === 'untickMiseItem') cancelled.push(...input.body.tick_ids);
    else ticks.push({ ...input.body, done_by: author.id, done_by_name: author.name });
  }
  return { ...item, ...settleTicks(ticks, cancelled), queueState: queued.at(-1)?.state };
}

/** A day's list, with colleagues' ticks as they come in and the member's own at once. */
export function useMiseList(date: string): Loading<ShownMiseItem[]> {
  const query = { location_id: useIdentity().location.id, date };
  const list = useList('listMiseItems', { query }, { offline: true, refetchInterval: POLL_MS });
  const queued = useQueued(TICK_CALLS, list.dataUpdatedAt);
  const data = useMemo(() => {
    const byItem = groupBy(queued, ({ input }) => input.params.id);
    return list.data?.map((item) => withQueued(item, byItem.get(item.id)));
  }, [list.data, queued]);
  return derived(list, data);
}

/** Ticks an open item. Of a done one, it cancels the ticks that the member can see. */
export function useToggleTick(): (item: MiseItem) => Promise<void> {
  const enqueue = useEnqueue();
  return ({ id, label: name, ticks }) => {
    const params = { id };
    if (ticks.length > 0) {
      return enqueue({
        call: 'untickMiseItem',
        input: { params, body: { tick_ids: ticks.map((tick) => tick.id) } },
        label: i18n.t('floor.mise.queuedUntick', { name }),
      });
    }
    const stamp = newStamp();
    return enqueue({
      call: 'tickMiseItem',
      input: { params, body: { id: stamp.id, done_at: stamp.at } },
      label: i18n.t('floor.mise.queuedTick', { name }),
    });
  };
}

/** Shows a new order at once. If saving it fails, the refresh that follows puts the old one back. */
export function useOrderMise(date: string): (ids: string[]) => Promise<unknown> {
  const { queryClient } = useServices();
  const query = { location_id: useIdentity().location.id, date };
  const order = useSave('orderMiseItems');
  return (ids) => {
    const queryKey = keyOf('listMiseItems', { query });
    const places = new Map(ids.map((id, place) => [id, place]));
    const placeOf = ({ id }: MiseItem): number => places.get(id) ?? ids.length;
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<MiseItem[]>(queryKey, (items = []) =>
      [...items].sort((a, b) => placeOf(a) - placeOf(b)),
    );
    return order.mutateAsync({ body: { ...query, ids } });
  };
}

export function useColleagues(): UseQueryResult<Colleague[]> {
  return useList('listColleagues', { query: { location_id: useIdentity().location.id } });
}

export function useCreateMiseItem(): Save<'createMiseItem'> {
  return useSave('createMiseItem');
}

export function useUpdateMiseItem(): Save<'updateMiseItem'> {
  return useSave('updateMiseItem');
}

export function useDeleteMiseItem(): Save<'deleteMiseItem'> {
  return useSave('deleteMiseItem');
}

export function useCopyMiseItems(): Save<'copyMiseItems'> {
  return useSave('copyMiseItems');
}
