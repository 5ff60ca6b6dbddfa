import { Refusal } from '@brunoise/core/contract/errors';
import { DAY_MS } from '@brunoise/core/schedule/dates';
import { QueryClient, type DehydratedState } from '@tanstack/react-query';
import type { Persister, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { Mutex } from 'async-mutex';
import { listStorage } from '@/services/listStorage';

const FRESH_MS = 10_000;
/** As long as a sign-in lasts with no connection. A past day's list is let go after this. */
const KEPT_MS = 30 * DAY_MS;
/** Raise this when a kept reply changes shape. */
const FORMAT = 1;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: FRESH_MS,
        retry: (failures, error) => failures < 1 && !(error instanceof Refusal),
      },
      // A save that cannot be sent fails at once, in view. Only the offline queue sends later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

type List = DehydratedState['queries'][number];

/** The data alone: the next launch knows of no failure, and reads the list anew if it can. */
function serialize({ state, ...list }: List): string {
  const untried = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
  return JSON.stringify({ format: FORMAT, list: { ...list, state: { ...state, ...untried } } });
}

/** Nothing for a list in another format, or one whose write was cut short. */
function deserialize(text: string): List[] {
  try {
    const { format, list } = JSON.parse(text) as { format: number; list: List };
    return format === FORMAT ? [list] : [];
  } catch {
    return [];
  }
}

/** Keeps each list apart, so that a tick on a short list does not write the recipe book again. */
function createListPersister(): Persister {
  const storage = new Mutex();
  const stored = new Map<string, List['state']>();
  // A list that cannot be kept only needs a connection after the next launch.
  const attempt = (task: () => Promise<void>): Promise<void> =>
    storage.runExclusive(task).catch(() => {});
  const isRecent = ({ state }: List): boolean => state.dataUpdatedAt > Date.now() - KEPT_MS;

  return {
    async restoreClient() {
      const lists = (await storage.runExclusive(listStorage.readAll)).flatMap(deserialize);
      for (const { queryHash, state } of lists) stored.set(queryHash, state);
      const clientState = { mutations: [], queries: lists.filter(isRecent) };
      return { timestamp: Date.now(), buster: '', clientState };
    },
    persistClient({ clientState: { queries } }) {
      const gone = new Set(stored.keys());
      for (const list of queries) {
        const { queryHash, state } = list;
        const kept = stored.get(queryHash);
        gone.delete(queryHash);
        if (kept && kept.data === state.data && state.dataUpdatedAt < kept.dataUpdatedAt + DAY_MS)
          continue;
        stored.set(queryHash, state);
        void attempt(() => listStorage.write(queryHash, serialize(list)));
      }
      for (const key of gone) {
        stored.delete(key);
        void attempt(() => listStorage.remove(key));
      }
    },
    removeClient() {
      stored.clear();
      return attempt(listStorage.clear);
    },
  };
}

/** Only queries marked `offline` are written to the device. */
export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createListPersister(),
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => meta?.offline === true && state.data !== undefined,
  },
  // By default, a restored list that no screen opens within five minutes is thrown away.
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};
