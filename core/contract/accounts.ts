import type { Calls } from './call';

export const accountCalls = {} as const satisfies Calls;
