import type { marginCalls } from '@brunoise/core/contract/margins';
import type { Handlers } from '../http/handlers';

export const marginRoutes: Handlers<typeof marginCalls> = {};
