import type { PushService, ReceivedNotice } from '@/services/push';

/** A `PushService` that needs no permission: a fake token, and notices from timers in the app. */
export function createTimerPush(): PushService {
  const handlers = new Set<(notice: ReceivedNotice) => void>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  const schedule: PushService['schedule'] = async (notices) => {
    for (const [id, timer] of timers) {
      if (notices.some((notice) => notice.id === id)) continue;
      clearTimeout(timer);
      timers.delete(id);
    }
    for (const { id, at, ...notice } of notices) {
      const emit = (): void => handlers.forEach((handler) => handler({ ...notice, tapped: false }));
      if (!timers.has(id) && at > Date.now()) timers.set(id, setTimeout(emit, at - Date.now()));
    }
  };

  return {
    register: async () => 'fake-device-token',
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    unregister: () => schedule([]),
    schedule,
  };
}
