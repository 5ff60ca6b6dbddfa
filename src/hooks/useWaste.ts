import { byId, groupBy } from '@brunoise/core/collections';
import type { FloorItem } from '@brunoise/core/contract/cooking';
import type { WasteDetails, WasteEntry } from '@brunoise/core/contract/waste';
import { preferring, RECENT_ITEMS } from '@brunoise/core/floor/waste';
import { useMemo } from 'react';
import { i18n } from '@/locales/i18n';
import type { LocalFile } from '@/services/backend';
import { useCall, useList, useSave, type Save } from './calls';
import { derived, type Loading } from './loading';
import { useKeptNames } from './useCooking';
import { useFormat } from './useFormat';
import { useIdentity } from './useIdentity';
import type { KitchenClock } from './useKitchenClock';
import { newStamp, useEnqueue, useQueued, type QueueItem } from './useQueue';

export interface ShownWaste extends WasteEntry {
  /** Set while the list does not have the entry. */
  queueState?: QueueItem['state'];
}

/** The member's entries at this location that a list read at `readAt` may lack, the latest first. */
function useQueuedWaste(readAt: number): (ShownWaste & { item?: FloorItem })[] {
  const locationId = useIdentity().location.id;
  const queued = useQueued(['logWaste'], readAt);
  const [{ data: recipes }, { data: ingredients }] = useKeptNames();
  return useMemo(
    () =>
      queued
        .filter(({ input }) => input.body.location_id === locationId)
        .map(({ input: { body }, author, label, state }) => {
          const { ingredient_id = null, recipe_id = null, photo_key = null } = body;
          const item = (recipe_id ? recipes : ingredients)?.find(
            ({ id }) => id === (recipe_id ?? ingredient_id),
          );
          const by = { logged_by: author.id, logged_by_name: author.name };
          const name = item?.name ?? label;
          return {
            ...body,
            ...by,
            ingredient_id,
            recipe_id,
            photo_key,
            name,
            item,
            queueState: state,
          };
        })
        .reverse(),
    [queued, locationId, recipes, ingredients],
  );
}

const POLL_MS = 30_000;
const POLL_FOR_COST_MS = 1500;

/** A day's waste, the latest first, with the member's entries that are still on their way. */
export function useWasteList(date: string, clock: KitchenClock): Loading<ShownWaste[]> {
  const { location, member } = useIdentity();
  const awaitsCost = (entry: WasteEntry): boolean =>
    member.role === 'manager' && entry.cost === undefined;
  const list = useList(
    'listWaste',
    { query: { location_id: location.id, date } },
    {
      offline: true,
      refetchInterval: ({ state }) => (state.data?.some(awaitsCost) ? POLL_FOR_COST_MS : POLL_MS),
    },
  );
  const queued = useQueuedWaste(list.dataUpdatedAt);
  const data = useMemo(() => {
    const own = queued.filter((entry) => clock.dayOf(entry.logged_at) === date);
    if (!list.data && own.length === 0) return undefined;
    const entries = byId<ShownWaste>([...own, ...(list.data ?? [])]);
    return [...entries.values()].sort((a, b) => Date.parse(b.logged_at) - Date.parse(a.logged_at));
  }, [list.data, queued, clock, date]);
  return derived(list, data);
}

/** What was last thrown away here, each with its last unit first. */
export function useRecentWaste(): FloorItem[] {
  const query = { location_id: useIdentity().location.id };
  const { data, dataUpdatedAt } = useCall('getRecentWaste', { query }, { offline: true });
  const queued = useQueuedWaste(dataUpdatedAt);
  return useMemo(() => {
    const own = queued.flatMap(({ item, unit }) =>
      item ? { ...item, units: preferring(unit, item.units) } : [],
    );
    const byItem = groupBy([...own, ...(data?.recent ?? [])], ({ id }) => id);
    return [...byItem.values()].flatMap(([latest]) => latest ?? []).slice(0, RECENT_ITEMS);
  }, [data, queued]);
}

export function useLogWaste(
  item: FloorItem,
): (details: WasteDetails, photo: LocalFile | null) => Promise<void> {
  const enqueue = useEnqueue();
  const format = useFormat();
  const { location } = useIdentity();
  return (details, photo) => {
    const { id, at } = newStamp();
    const wasted = item.kind === 'ingredient' ? { ingredient_id: item.id } : { recipe_id: item.id };
    const what = `${format.quantity(details.qty, details.unit)} ${item.name}`;
    return enqueue({
      call: 'logWaste',
      input: { body: { ...details, ...wasted, id, location_id: location.id, logged_at: at } },
      label: i18n.t('floor.waste.queued', { what }),
      photo,
    });
  };
}

export function useDeleteWaste(): Save<'deleteWaste'> {
  return useSave('deleteWaste');
}
