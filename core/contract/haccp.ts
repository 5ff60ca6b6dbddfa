import { calendarCalls } from './calendar';
import type { Calls } from './call';

export const haccpCalls = { ...calendarCalls } as const satisfies Calls;
