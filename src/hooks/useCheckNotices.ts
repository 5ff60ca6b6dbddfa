import { groupBy } from '@brunoise/core/collections';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { i18n } from '@/locales/i18n';
import type { ReceivedNotice, TimedNotice } from '@/services/push';
import { useSessionStore } from '@/stores/session';
import { useCurrentChecks, type Checks } from './useChecks';
import { useServices } from './useServices';

/** Checks that are due together share a notice, whose id changes when its words do. */
function noticesFor({ checks, clock }: Checks): TimedNotice[] {
  // Until it is overdue, so that a notice which the device delivers late is not taken back.
  const coming = checks.filter(({ status }) => status === 'due');
  return [...groupBy(coming, ({ due_at }) => due_at)].map(([dueAt, due]) => {
    const body = due.map(({ name }) => name).join(', ');
    const title = i18n.t('haccp.notice', { count: due.length, time: clock.time(dueAt) });
    return { id: `${dueAt} ${body}`, at: Date.parse(dueAt), title, body, path: '/haccp' };
  });
}

/** Keeps the device's notices in step with the checks to come, until the member signs out. */
export function useCheckNotices(onNotice: (notice: ReceivedNotice) => void): void {
  const { backend, push } = useServices();
  const { data } = useCurrentChecks();

  // Permission is asked for once the kitchen has checks, when the reason is plain.
  const { isFetched: asked } = useQuery({
    queryKey: ['deviceToken'],
    async queryFn() {
      const token = await push.register();
      return token && backend.saveDeviceToken({ body: { token, platform: Platform.OS } });
    },
    enabled: Boolean(data?.checks.length),
    staleTime: 'static',
  });

  useEffect(() => {
    if (data) void push.schedule(noticesFor(data));
  }, [push, data, asked]);

  useEffect(() => push.onReceive(onNotice), [push, onNotice]);

  // Android also unmounts the app when it is closed, and notices must outlive that.
  useEffect(() => {
    const { token } = useSessionStore.getState();
    return () => {
      const session = useSessionStore.getState();
      if (session.token !== token || !session.locationId) void push.unregister();
    };
  }, [push]);
}
