import type { Calls } from './call';

export const floorCalls = {} as const satisfies Calls;
