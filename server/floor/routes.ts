import type { floorCalls } from '@brunoise/core/contract/floor';
import type { Handlers } from '../http/handlers';
import type { Job } from '../jobs/job';

export const floorRoutes: Handlers<typeof floorCalls> = {};

export const floorJobs: Job<unknown>[] = [];
