import type { Calls } from './call';

export const importCalls = {} as const satisfies Calls;
