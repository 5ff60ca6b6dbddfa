import { distinct } from '@brunoise/core/collections';
import { invalid, Refusal } from '@brunoise/core/contract/errors';
import { DAY_MS } from '@brunoise/core/schedule/dates';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { i18n } from '@/locales/i18n';
import {
  changeQueued,
  loadQueue,
  removeQueued,
  useQueueStore,
  type QueueItem,
} from '@/stores/queue';
import { useSessionStore } from '@/stores/session';
import { refreshAfter } from './calls';
import type { Runtime } from './runtime';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 15_000;
/** These say nothing about the item, so it is sent again. */
const NOT_NOW = [401, 408, 429];

function isFinal(error: unknown): error is Refusal {
  return error instanceof Refusal && error.status < 500 && !NOT_NOW.includes(error.status);
}

/** One member's sign-in, which is the only one that their work is sent under. */
interface Sender extends Runtime {
  memberId: string;
  token: string;
}

/** A call takes the token of the moment, so this comes right before it, with no `await` between. */
function backendOf({ backend, token }: Sender): Runtime['backend'] {
  if (useSessionStore.getState().token !== token) throw new Error('The author has signed out.');
  return backend;
}

function waiting({ memberId }: Sender): QueueItem[] {
  const { items } = useQueueStore.getState();
  return items.filter(({ author, state }) => author.id === memberId && state === 'waiting');
}

async function uploadPhoto(sender: Sender, item: QueueItem): Promise<QueueItem['input']> {
  const body = await sender.queuedPhotos.open(item.id);
  if (!body) throw invalid(i18n.t('queue.photoGone'));
  const { file_key } = await backendOf(sender).uploadMedia({ body });
  const input = { ...item.input, body: { ...item.input.body, photo_key: file_key } };
  // Noting the key only saves a second upload, so full storage does not stop the item here.
  await Promise.allSettled([changeQueued(item.id, { input })]);
  return input;
}

async function send(sender: Sender, item: QueueItem): Promise<void> {
  const needsUpload = item.hasPhoto && !item.input.body?.photo_key;
  const input = needsUpload ? await uploadPhoto(sender, item) : item.input;
  const discarded = !waiting(sender).some(({ id }) => id === item.id);
  if (!discarded) await backendOf(sender)[item.call](input as never);
}

/** A sent item is kept for a day, to stand in on any list that was read before it arrived. */
async function settle({ queryClient, queuedPhotos }: Sender, sent: QueueItem[]): Promise<void> {
  const sentAt = Date.now();
  for (const call of distinct(sent.map((item) => item.call))) void refreshAfter(queryClient, call);
  for (const item of useQueueStore.getState().items) {
    if (item.sentAt && Math.abs(sentAt - item.sentAt) > DAY_MS) await removeQueued(item.id);
  }
  for (const { id, hasPhoto } of sent) {
    // Full storage may not even take the mark, and must still be able to empty.
    await changeQueued(id, { state: 'sent', sentAt }).catch(() => removeQueued(id));
    if (hasPhoto) await queuedPhotos.drop(id);
  }
}

/** Sends in order. A refusal is noted and passed over; any other failure ends the round. */
async function sendWaiting(sender: Sender): Promise<void> {
  const sent: QueueItem[] = [];
  try {
    for (const item of waiting(sender)) {
      try {
        await send(sender, item);
        sent.push(item);
      } catch (error) {
        if (!isFinal(error)) throw error;
        await changeQueued(item.id, { state: 'refused', reason: error.message });
      }
    }
  } finally {
    await settle(sender, sent);
  }
}

/** Sends a member's work whenever there is some and the server answers. Returns a way to stop. */
export function startSending(sender: Sender): () => void {
  let busy = false;
  let stopped = false;
  let confirmed = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function round(): Promise<void> {
    await loadQueue();
    while (!stopped && onlineManager.isOnline() && waiting(sender).length > 0) {
      // Browser tabs share their storage, so the server is asked once whose token this is.
      confirmed ||= (await backendOf(sender).getMe({})).member.id === sender.memberId;
      if (!confirmed) throw new Error('The token belongs to another member.');
      await sendWaiting(sender);
    }
  }

  async function wake(): Promise<void> {
    if (busy || stopped) return;
    busy = true;
    clearTimeout(retry);
    const setback = await round().then(
      () => null,
      (error: unknown) => error,
    );
    useQueueStore.setState({ setback });
    busy = false;
    failures = setback ? failures + 1 : 0;
    if (!stopped && (setback || (onlineManager.isOnline() && waiting(sender).length > 0)))
      retry = setTimeout(wake, Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS));
  }

  const wakeForWork = (): void => {
    if (onlineManager.isOnline() && waiting(sender).length > 0) void wake();
  };
  const subscriptions = [
    useQueueStore.subscribe(wakeForWork),
    onlineManager.subscribe(wakeForWork),
    focusManager.subscribe(wakeForWork),
  ];
  void wake();
  return () => {
    stopped = true;
    clearTimeout(retry);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
