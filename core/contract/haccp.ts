import type { Calls } from './call';

export const haccpCalls = {} as const satisfies Calls;
