import { contract, type CallName } from '@brunoise/core/contract/index';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';

/**
 * Each item has a storage key of its own. Two browser tabs then never write over each other's
 * work, and a write that fails is known to whoever asked for it.
 */
const PREFIX = 'brunoise.queue.';

/** Phones hold items in this form. A later form needs a new version, and must still read this one. */
const queueItem = z.object({
  version: z.literal(1),
  id: z.string(),
  /** Rises with each item, even when the device's clock is set back. */
  position: z.number(),
  author: z.object({ id: z.string(), name: z.string() }),
  label: z.string(),
  queuedAt: z.string(),
  call: z.custom<CallName>((name) => typeof name === 'string' && name in contract),
  input: z.looseObject({ body: z.looseObject({}).optional() }),
  /** `QueuedPhotos` has it under the item's id. Once uploaded, the body has its `photo_key`. */
  hasPhoto: z.boolean(),
  state: z.enum(['waiting', 'refused', 'sent']),
  /** Why it was refused. */
  reason: z.string().optional(),
  sentAt: z.number().optional(),
});
export type QueueItem = z.output<typeof queueItem>;

interface QueueState {
  /** Every member's, oldest first. */
  items: QueueItem[];
  /** How many items this release cannot read. They are left as they are. */
  unreadable: number;
  /** What stopped the last attempt to send, if anything did. */
  setback: unknown;
}

export const useQueueStore = create<QueueState>(() => ({
  items: [],
  unreadable: 0,
  setback: null,
}));

function parse(stored: string | null): QueueItem | undefined {
  try {
    return queueItem.parse(JSON.parse(stored ?? ''));
  } catch {
    return undefined;
  }
}

const inOrder = (items: QueueItem[]): QueueItem[] => items.sort((a, b) => a.position - b.position);
const allBut = (id: string): QueueItem[] =>
  useQueueStore.getState().items.filter((item) => item.id !== id);

async function write(item: QueueItem): Promise<void> {
  await AsyncStorage.setItem(PREFIX + item.id, JSON.stringify(item));
  useQueueStore.setState({ items: inOrder([...allBut(item.id), item]) });
}

/** So that a slow read of the storage cannot undo a later write. */
const storage = new Mutex();

export function loadQueue(): Promise<void> {
  return storage.runExclusive(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    const stored = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    const read = stored.filter(([, value]) => value !== null).map(([, value]) => parse(value));
    const items = inOrder(read.filter((item) => item !== undefined));
    useQueueStore.setState({ items, unreadable: read.length - items.length });
  });
}

export function addToQueue(item: Omit<QueueItem, 'version' | 'position' | 'state'>): Promise<void> {
  return storage.runExclusive(() => {
    const position = Math.max(
      Date.now(),
      (useQueueStore.getState().items.at(-1)?.position ?? 0) + 1,
    );
    return write({ ...item, version: 1, position, state: 'waiting' });
  });
}

/** Leaves alone an item that was sent or discarded meanwhile, here or in another tab. */
export function changeQueued(id: string, changes: Partial<QueueItem>): Promise<void> {
  return storage.runExclusive(async () => {
    const item = parse(await AsyncStorage.getItem(PREFIX + id));
    if (item && item.state !== 'sent') await write({ ...item, ...changes });
    else useQueueStore.setState({ items: inOrder(allBut(id).concat(item ?? [])) });
  });
}

export function removeQueued(id: string): Promise<void> {
  return storage.runExclusive(async () => {
    await AsyncStorage.removeItem(PREFIX + id);
    useQueueStore.setState({ items: allBut(id) });
  });
}

/** Reads the queue now, and whenever another tab changes it. Returns a function that stops it. */
export function followStoredQueue(): () => void {
  const load = (): void => void loadQueue().catch((setback) => useQueueStore.setState({ setback }));
  load();
  if (Platform.OS !== 'web') return () => {};
  const onChange = ({ key }: StorageEvent): void => {
    if (key?.startsWith(PREFIX)) load();
  };
  window.addEventListener('storage', onChange);
  return () => window.removeEventListener('storage', onChange);
}
