import type { accountCalls } from '@brunoise/core/contract/accounts';
import type { Handlers } from '../http/handlers';
import type { Job } from '../jobs/job';

export const accountRoutes: Handlers<typeof accountCalls> = {};

export const accountJobs: Job<unknown>[] = [];
