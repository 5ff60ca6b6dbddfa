import { EventEmitter } from 'node:events';
import { distinct } from '@brunoise/core/collections';
import { run, type Task, type Worker, type WorkerEvents } from 'graphile-worker';
import { isOutage } from '../db/outage';
import type { Services } from '../services';
import { transactionsFor } from '../work';
import { startHeartbeat } from './heartbeat';
import type { Job } from './job';
import { queueLogger } from './logger';

const LIGHT_JOBS_AT_ONCE = 4;

function toTask(services: Services, job: Job<unknown>): Task {
  return (queued, helpers) => {
    const { org_id: orgId, payload } = queued as { org_id: string; payload: unknown };
    return job.run(
      {
        services,
        orgId,
        attempt: helpers.job.attempts,
        signal: helpers.abortSignal,
        transaction: transactionsFor(services, orgId),
      },
      payload,
    );
  };
}

/** Runs queued jobs until the function that it returns is called. */
export async function startWorker(
  services: Services,
  jobs: Job<unknown>[],
): Promise<() => Promise<void>> {
  // The queue does not await its query that marks a job done, so an outage then would end the process.
  const outliveOutage = (error: Error): void => {
    if (!isOutage(error)) throw error;
    services.log.warn(`Could not record how a job ended: ${error.message}`);
  };
  process.on('unhandledRejection', outliveOutage);

  const busy = new Set<Worker>();
  const lanes = [
    { concurrency: LIGHT_JOBS_AT_ONCE, jobs: jobs.filter((job) => !job.heavy) },
    { concurrency: 1, jobs: jobs.filter((job) => job.heavy) },
  ];
  const runners = await Promise.all(
    lanes.map((lane) => {
      const events: WorkerEvents = new EventEmitter();
      events.on('job:start', ({ worker }) => busy.add(worker));
      events.on('job:complete', ({ worker }) => busy.delete(worker));
      return run({
        connectionString: services.settings.DATABASE_URL,
        concurrency: lane.concurrency,
        maxPoolSize: lane.concurrency + 1,
        taskList: Object.fromEntries(lane.jobs.map((job) => [job.name, toTask(services, job)])),
        parsedCronItems: [],
        noHandleSignals: true,
        logger: queueLogger(services.log),
        events,
      });
    }),
  );
  const stopHeartbeat = startHeartbeat(services, () =>
    distinct([...busy].map(({ workerPool }) => workerPool.id)),
  );
  return async () => {
    await Promise.allSettled(runners.map((runner) => runner.stop()));
    await stopHeartbeat();
    process.off('unhandledRejection', outliveOutage);
  };
}
