import { Mutex } from 'async-mutex';
import type * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/locales/i18n';
import type { Alarms, PushService, ReceivedNotice, TimedNotice } from './push';

type Library = typeof Notifications;
/** Each is an Android channel, which a member can silence apart from the other. */
type Channel = 'checks' | 'timers';

/** iOS keeps 64 scheduled notices for an app. The rest are left for cooking timers. */
const MOST_CHECK_NOTICES = 48;

const identify = (channel: Channel, id: string): string => `${channel}:${id}`;
const isCheck = (identifier: string): boolean => identifier.startsWith(identify('checks', ''));

async function askPermission(library: Library, channel: Channel): Promise<boolean> {
  // Android asks only once a channel exists.
  if (Platform.OS === 'android') {
    await library.setNotificationChannelAsync(channel, {
      name: i18n.t(`queue.channels.${channel}`),
      importance: library.AndroidImportance.HIGH,
    });
  }
  const { granted, canAskAgain } = await library.getPermissionsAsync();
  return granted || (canAskAgain && (await library.requestPermissionsAsync()).granted);
}

async function setNotice(library: Library, channel: Channel, notice: TimedNotice): Promise<void> {
  const { id, title, body, at, path } = notice;
  if (at <= Date.now()) return;
  await library.scheduleNotificationAsync({
    identifier: identify(channel, id),
    content: { title, body, sound: true, data: path ? { path } : {} },
    trigger: { type: library.SchedulableTriggerInputTypes.DATE, date: at, channelId: channel },
  });
}

async function replaceChecks(library: Library, notices: readonly TimedNotice[]): Promise<void> {
  const { granted } = await library.getPermissionsAsync();
  const wanted = granted ? notices.slice(0, MOST_CHECK_NOTICES) : [];
  const missing = new Map(wanted.map((notice) => [identify('checks', notice.id), notice]));
  for (const { identifier } of await library.getAllScheduledNotificationsAsync()) {
    if (isCheck(identifier) && !missing.delete(identifier))
      await library.cancelScheduledNotificationAsync(identifier);
  }
  for (const notice of missing.values()) await setNotice(library, 'checks', notice);
}

function listen(library: Library, handler: (notice: ReceivedNotice) => void): () => void {
  const pass = ({ request: { content } }: Notifications.Notification, tapped: boolean): void => {
    const path = typeof content.data?.path === 'string' ? content.data.path : undefined;
    handler({ title: content.title ?? '', body: content.body ?? '', path, tapped });
  };
  const passTap = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    library.clearLastNotificationResponse();
    pass(response.notification, true);
  };
  // While the app is in view it shows a due check itself. A timer rings over any screen.
  library.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: !isCheck(request.identifier),
      shouldShowList: !isCheck(request.identifier),
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const subscriptions = [
    library.addNotificationReceivedListener((notification) => {
      if (isCheck(notification.request.identifier)) pass(notification, false);
    }),
    library.addNotificationResponseReceivedListener(passTap),
  ];
  // The tap that launched the app came before anything listened.
  passTap(library.getLastNotificationResponse());
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Notices that the phone schedules itself, with no push server. */
export function createPhoneNotices(load: () => Promise<Library>): {
  push: PushService;
  alarms: Alarms;
} {
  // One at a time, so that a cancellation never overtakes what it cancels. A notice only repeats
  // what the app shows, so a failure gives null and stops nothing.
  const turns = new Mutex();
  const inTurn = <T>(task: (library: Library) => Promise<T> | T): Promise<T | null> =>
    turns.runExclusive(() => load().then(task)).catch(() => null);

  return {
    push: {
      async register() {
        if (!(await inTurn((library) => askPermission(library, 'checks')))) return null;
        // Out of turn, since it waits for a connection. A build without APNs or FCM has no token.
        const token = await (await load()).getDevicePushTokenAsync().catch(() => null);
        return typeof token?.data === 'string' ? token.data : null;
      },
      onReceive(handler) {
        const listening = inTurn((library) => listen(library, handler));
        return () => void listening.then((stop) => stop?.());
      },
      async unregister() {
        await inTurn(async (library) => {
          await library.cancelAllScheduledNotificationsAsync();
          await library.dismissAllNotificationsAsync();
          await library.unregisterForNotificationsAsync();
        });
      },
      async schedule(notices) {
        await inTurn((library) => replaceChecks(library, notices));
      },
    },
    alarms: {
      async set(notice) {
        await inTurn(async (library) => {
          if (await askPermission(library, 'timers')) await setNotice(library, 'timers', notice);
        });
      },
      async cancel(id) {
        await inTurn((library) => library.cancelScheduledNotificationAsync(identify('timers', id)));
      },
    },
  };
}
