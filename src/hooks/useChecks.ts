import { groupBy } from '@brunoise/core/collections';
import {
  signOffInput,
  type Check,
  type HaccpRecord,
  type Period,
} from '@brunoise/core/contract/haccpChecks';
import { isInRange } from '@brunoise/core/schedule/signOff';
import { checkKey, judge } from '@brunoise/core/schedule/status';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useList } from './calls';
import type { Loading } from './loading';
import { useIdentity } from './useIdentity';
import { useKitchenClock, type KitchenClock } from './useKitchenClock';
import { useNow } from './useNow';
import { useQueued, type Queued } from './useQueue';

export type QueuedSignOff = Queued<'signOffCheck'>;

/** A check as it stands this minute, counting the sign-offs that are still on this device. */
export interface LiveCheck extends Check {
  queued: QueuedSignOff[];
}

export interface Checks {
  checks: LiveCheck[];
  clock: KitchenClock;
}

const COLLEAGUES_MS = 30_000;

function toRecord(check: Check, { input, author }: QueuedSignOff): HaccpRecord[] {
  const { data: signOff } = signOffInput.safeParse(input.body);
  if (!signOff) return [];
  const terms = check.records.find(({ id }) => id === signOff.corrects_id) ?? check;
  const signer = { signed_by: author.id, signed_by_name: author.name };
  const in_range = isInRange(terms, signOff) === true;
  return [{ ...terms, ...signOff, ...signer, in_range, received_at: signOff.signed_at }];
}

function bringUpToDate(check: Check, items: QueuedSignOff[], now: number): LiveCheck {
  const queued = items.filter(({ input }) => !check.records.some(({ id }) => id === input.body.id));
  const own = queued.flatMap((item) => (item.state === 'refused' ? [] : toRecord(check, item)));
  return judge({ ...check, queued, records: [...check.records, ...own] }, now);
}

function useLive(list: UseQueryResult<Check[]>): Loading<Checks> {
  const calendar = useKitchenClock();
  const items = useQueued(['signOffCheck'], list.dataUpdatedAt);
  const now = useNow();
  const { data: read } = list;
  const { data: clock } = calendar;
  const data = useMemo(() => {
    if (!read || !clock) return undefined;
    const queued = groupBy(items, ({ input }) => checkKey(input.body));
    const checks = read.map((check) =>
      bringUpToDate(check, queued.get(checkKey(check)) ?? [], now),
    );
    return { checks, clock };
  }, [read, clock, items, now]);
  return {
    data,
    error: list.error ?? calendar.error,
    isPaused: list.isPaused || calendar.isPaused,
    refetch: () => Promise.all([list.refetch(), calendar.refetch()]),
  };
}

/** From yesterday to a week ahead, kept on the device. */
export function useCurrentChecks(): Loading<Checks> {
  const query = { location_id: useIdentity().location.id };
  return useLive(
    useList('listCurrentChecks', { query }, { offline: true, refetchInterval: COLLEAGUES_MS }),
  );
}

/** Today's, and any from last night whose half hour runs into today. */
export function useTodaysChecks(): Loading<Checks> {
  const { data, ...state } = useCurrentChecks();
  const now = useNow();
  if (!data) return { ...state, data };
  const { today } = data.clock;
  const checks = data.checks.filter(
    ({ date, missed_at }) => date === today || (date < today && Date.parse(missed_at) > now),
  );
  return { ...state, data: { ...data, checks } };
}

export function useCheckHistory(period: Period, enabled = true): Loading<Checks> {
  const query = { location_id: useIdentity().location.id, ...period };
  return useLive(useList('listChecks', { query }, { enabled }));
}

export type CheckAddress = Pick<Check, 'date' | 'task_id' | 'due_at'>;

/** One check: from the device if it is recent, and otherwise from the history. */
export function useCheck(
  address: CheckAddress,
): Loading<{ check?: LiveCheck; clock: KitchenClock }> {
  const isIt = (check: Check): boolean => checkKey(check) === checkKey(address);
  const current = useCurrentChecks();
  const isOlder = current.data?.checks.some(isIt) === false;
  const history = useCheckHistory({ from: address.date, to: address.date }, isOlder);
  const { data, ...state } = isOlder ? history : current;
  return { ...state, data: data && { check: data.checks.find(isIt), clock: data.clock } };
}
