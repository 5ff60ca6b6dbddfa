import { alertCalls } from './alerts';
import type { Calls } from './call';

export const marginCalls = { ...alertCalls } as const satisfies Calls;
