import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { useSessionStore } from './session';
import { keptAs } from './storage';

/** A timer is only the time at which it ends, so it needs nothing to keep running. */
export interface Timer {
  id: string;
  name: string;
  /** Milliseconds since 1970. */
  endsAt: number;
  /** Opens its step, at the amount that was being cooked. */
  path: string;
}

interface TimerState {
  /** The first to end comes first. */
  timers: Timer[];
}

export const useTimerStore = create<TimerState>()(
  persist((): TimerState => ({ timers: [] }), keptAs<TimerState>('timers')),
);

const allBut = (id: string): Timer[] =>
  useTimerStore.getState().timers.filter((timer) => timer.id !== id);

export function keepTimer(timer: Timer): void {
  useTimerStore.setState({
    timers: [...allBut(timer.id), timer].sort((a, b) => a.endsAt - b.endsAt),
  });
}

export function dropTimer(id: string): void {
  useTimerStore.setState({ timers: allBut(id) });
}

// Timers survive a restart, but are not left for the next member on a shared phone.
useSessionStore.subscribe((session, before) => {
  if (before.token && session.token !== before.token) useTimerStore.setState({ timers: [] });
});
