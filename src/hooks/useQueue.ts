import { Refusal } from '@brunoise/core/contract/errors';
import type { CallName } from '@brunoise/core/contract/index';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import uuid from 'react-native-uuid';
import { useShallow } from 'zustand/react/shallow';
import { i18n } from '@/locales/i18n';
import type { CallInput, LocalFile } from '@/services/backend';
import {
  addToQueue,
  changeQueued,
  followStoredQueue,
  removeQueued,
  useQueueStore,
  type QueueItem,
} from '@/stores/queue';
import { useSessionStore } from '@/stores/session';
import { startSending } from './queueSender';
import { useIdentity } from './useIdentity';
import { useServices } from './useServices';

export type { QueueItem };

/** A queued call. For several names it is a union, which `call` tells apart. */
export type Queued<Name extends CallName> = {
  [N in Name]: Omit<QueueItem, 'call' | 'input'> & { call: N; input: CallInput<N> };
}[Name];

export interface Work<Name extends CallName> {
  /** A call that the server can take twice without doing it twice. */
  call: Name;
  input: CallInput<Name>;
  /** What it is, for a person: `Waste: 300 g Butter`. */
  label: string;
  /** Uploaded first. Its key is sent as the body's `photo_key`. */
  photo?: LocalFile | null;
}

const INSUFFICIENT_STORAGE = 507;

/** The client id and the original time of a piece of work. */
export function newStamp(): { id: string; at: string } {
  return { id: uuid.v4(), at: new Date().toISOString() };
}

/** Queues work. It resolves once the work is safe on the device, and rejects if it is not. */
export function useEnqueue(): <Name extends CallName>(work: Work<Name>) => Promise<void> {
  const { queuedPhotos } = useServices();
  const { member } = useIdentity();
  return async ({ call, input, label, photo }) => {
    const { id, at } = newStamp();
    try {
      if (photo) await queuedPhotos.keep(id, photo);
      await addToQueue({
        id,
        author: { id: member.id, name: member.display_name },
        label,
        queuedAt: at,
        call,
        input: input as QueueItem['input'],
        hasPhoto: Boolean(photo),
      });
    } catch {
      await Promise.allSettled([queuedPhotos.drop(id)]);
      throw new Refusal(INSUFFICIENT_STORAGE, 'not_kept', i18n.t('queue.notKept'));
    }
  };
}

/**
 * The member's work to lay over a list, oldest first: what waits, what was refused, and what was
 * sent since the list was read at `readAt`. The list may have any of it already, so match by id.
 */
export function useQueued<Name extends CallName>(
  calls: readonly Name[],
  readAt: number,
): Queued<Name>[] {
  const { member } = useIdentity();
  const shows = ({ author, call, sentAt = Infinity }: QueueItem): boolean =>
    author.id === member.id && calls.includes(call as Name) && sentAt >= readAt;
  return useQueueStore(useShallow(({ items }) => items.filter(shows))) as Queued<Name>[];
}

/** What has not reached the server: one member's work, or anyone's. It needs no sign-in. */
export function useUnsent(memberId?: string): QueueItem[] {
  useEffect(() => followStoredQueue(), []);
  const shows = ({ author, state }: QueueItem): boolean =>
    state !== 'sent' && (!memberId || author.id === memberId);
  return useQueueStore(useShallow(({ items }) => items.filter(shows)));
}

export function useQueueTrouble(): { setback: unknown; unreadable: number } {
  return useQueueStore(useShallow(({ setback, unreadable }) => ({ setback, unreadable })));
}

/** The photo that an unsent item has on the device. */
export function useQueuedPhoto(
  item: Pick<QueueItem, 'id' | 'hasPhoto' | 'state'> | undefined,
): LocalFile | null {
  const { queuedPhotos } = useServices();
  const id = item?.hasPhoto && item.state !== 'sent' ? item.id : null;
  const { data } = useQuery({
    queryKey: ['queuedPhoto', id],
    queryFn: () => (id ? queuedPhotos.open(id) : null),
    networkMode: 'always',
    gcTime: 0,
  });
  return data ?? null;
}

export function useQueueActions(): Record<'retry' | 'discard', (item: QueueItem) => Promise<void>> {
  const { queuedPhotos } = useServices();
  return {
    async retry({ id, input, hasPhoto }) {
      // The upload may be what was at fault, so it is made again, or left out if the photo is gone.
      const afresh = hasPhoto && {
        input: { ...input, body: { ...input.body, photo_key: undefined } },
        hasPhoto: (await queuedPhotos.open(id)) !== null,
      };
      await changeQueued(id, { ...afresh, state: 'waiting', reason: undefined });
    },
    async discard({ id }) {
      await removeQueued(id);
      await queuedPhotos.drop(id);
    },
  };
}

/** Sends the signed-in member's work for as long as they are signed in. */
export function useQueueSender(): void {
  const runtime = useServices();
  const memberId = useIdentity().member.id;
  const token = useSessionStore((session) => session.token);
  useEffect(() => followStoredQueue(), []);
  useEffect(() => {
    if (token) return startSending({ ...runtime, memberId, token });
  }, [runtime, memberId, token]);
}
