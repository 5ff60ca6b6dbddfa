import type { Calls } from './call';

export const marginCalls = {} as const satisfies Calls;
