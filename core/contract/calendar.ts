import { z } from 'zod';
import { EVERYONE } from '../roles';
import type { Calls } from './call';
import { day, idParams, instant } from './fields';

const dayStart = z.object({ date: day, from: instant });
const utcOffset = z.object({ minutes: z.number(), from: instant });

/** All that a phone needs to tell a location's day and time, with no connection and no zone data. */
export const calendar = z.object({ days: z.array(dayStart), offsets: z.array(utcOffset) });
export type Calendar = z.output<typeof calendar>;

export const calendarCalls = {
  getCalendar: {
    summary: "Read when a location's days begin, around today, and when its clocks change",
    method: 'GET',
    path: '/locations/:id/calendar',
    roles: EVERYONE,
    params: idParams,
    reply: calendar,
  },
} as const satisfies Calls;
