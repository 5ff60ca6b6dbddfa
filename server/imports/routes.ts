import type { importCalls } from '@brunoise/core/contract/imports';
import type { Handlers } from '../http/handlers';
import type { Job } from '../jobs/job';

export const importRoutes: Handlers<typeof importCalls> = {};

export const importJobs: Job<unknown>[] = [];
