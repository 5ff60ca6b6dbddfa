import { distinct } from '../collections';
import type { HaccpTask } from '../contract/haccpTasks';
import { weekdayOf } from './dates';
import { GRACE_MS } from './status';

/** A task as it stood from one moment on. Its first version holds from the start of that day. */
export interface Version extends Pick<HaccpTask, 'due_times' | 'weekdays' | 'active'> {
  valid_from: string;
}

/** The zone arithmetic, in milliseconds, which the server hands in. */
export interface Timetable<V> {
  timeOn(version: V, date: string, time: string): number;
  endOf(version: V, date: string): number;
}

export interface Occurrence<V> {
  version: V;
  date: string;
  due_at: string;
  missed_at: string;
}

function planned<V extends Version>(
  version: V,
  date: string,
  timetable: Timetable<NoInfer<V>>,
): Occurrence<V>[] {
  if (!version.active || !version.weekdays.includes(weekdayOf(date))) return [];
  // When the clocks go forward, 02:30 and 03:30 are one moment.
  const times = distinct(version.due_times.map((time) => timetable.timeOn(version, date, time)));
  return times.map((due) => ({
    version,
    date,
    due_at: new Date(due).toISOString(),
    missed_at: new Date(Math.max(timetable.endOf(version, date), due + GRACE_MS)).toISOString(),
  }));
}

/** When a task is due on a date. Each version, oldest first, replaces only what had yet to come. */
export function occurrencesOn<V extends Version>(
  versions: readonly V[],
  date: string,
  timetable: Timetable<NoInfer<V>>,
): Occurrence<V>[] {
  let standing: Occurrence<V>[] = [];
  for (const version of versions) {
    const plan = planned(version, date, timetable);
    const next = [
      ...standing.filter(({ due_at }) => due_at < version.valid_from),
      ...plan.filter(({ due_at }) => due_at >= version.valid_from),
    ];
    // Moving the day's only check to a time that has passed must not excuse that day.
    const slipsAway = next.length === 0 && plan.length > 0;
    standing = slipsAway ? standing.map((occurrence) => ({ ...occurrence, version })) : next;
  }
  return standing;
}
