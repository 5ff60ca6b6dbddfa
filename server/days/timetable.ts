import type { Timetable } from '@brunoise/core/schedule/occurrences';
import { dayBounds, instantOn, type DayRule } from './locationDay';

/** Remembers its answers, since zone arithmetic is slow and tasks share their times. */
export function createTimetable(): Timetable<DayRule> {
  const known = new Map<string, number>();
  const once = (rule: DayRule, question: string, answer: () => Date): number => {
    const key = `${rule.timezone} ${rule.day_end_hour} ${question}`;
    const time = known.get(key) ?? answer().getTime();
    known.set(key, time);
    return time;
  };
  return {
    timeOn: (rule, date, time) => once(rule, date + time, () => instantOn(rule, date, time)),
    endOf: (rule, date) => once(rule, date, () => dayBounds(rule, date).end),
  };
}
