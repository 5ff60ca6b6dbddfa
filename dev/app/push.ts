import type { PushService, ReceivedNotice } from '@/services/push';

/** A `PushService` that needs no permission: a fake token, and notices from timers in the app. */
export function createTimerPush(): PushService {
  const handlers = new Set<(notice: ReceivedNotice) => void>();
  let timers: ReturnType<typeof setTimeout>[] = [];

  const schedule: PushService['schedule'] = async (notices) => {
    timers.forEach((timer) => clearTimeout(timer));
    timers = notices.map(({ at, title, body, path }) =>
      setTimeout(
        () => handlers.forEach((handler) => handler({ title, body, path, tapped: false })),
        at - Date.now(),
      ),
    );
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
