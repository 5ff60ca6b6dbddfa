import type { haccpCalls } from '@brunoise/core/contract/haccp';
import type { Handlers } from '../http/handlers';

export const haccpRoutes: Handlers<typeof haccpCalls> = {};
