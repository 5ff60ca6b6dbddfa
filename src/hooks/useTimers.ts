import { i18n } from '@/locales/i18n';
import { dropTimer, keepTimer, useTimerStore, type Timer } from '@/stores/timers';
import { useServices } from './useServices';

export type { Timer };

interface Timers {
  timers: Timer[];
  start(timer: Omit<Timer, 'endsAt'>, seconds: number): void;
  stop(id: string): void;
}

/** Cooking timers. Each also sets an alarm, which rings while the app is in the background. */
export function useTimers(): Timers {
  const { alarms } = useServices();
  return {
    timers: useTimerStore((state) => state.timers),
    start(timer, seconds) {
      const at = Date.now() + seconds * 1000;
      keepTimer({ ...timer, endsAt: at });
      const { id, name: body, path } = timer;
      void alarms.set({ id, at, path, body, title: i18n.t('floor.cooking.timeUp') });
    },
    stop(id) {
      dropTimer(id);
      void alarms.cancel(id);
    },
  };
}
