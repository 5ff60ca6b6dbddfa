import { MINUTE_MS } from '@brunoise/core/schedule/dates';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const TICK_MS = 1000;

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  const stopWatching = focusManager.subscribe(onTick);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

/** A value that follows from the time. The component renders again only when that value changes. */
export function useFromClock<T extends string | number | undefined>(read: (now: number) => T): T {
  return useSyncExternalStore(watchClock, () => read(Date.now()));
}

/** The device's time in milliseconds, moving on by the minute. */
export function useNow(): number {
  return useFromClock((now) => now - (now % MINUTE_MS));
}
