import { EventEmitter } from 'node:events';
import { run, type Task, type WorkerEvents } from 'graphile-worker';
import type { Services } from '../services';
import { runWork } from '../work';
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
        transaction: (effect, task) => runWork(services, { orgId, member: null, effect }, task),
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
  const poolIds: string[] = [];
  const lanes = [
    { concurrency: LIGHT_JOBS_AT_ONCE, jobs: jobs.filter((job) => !job.heavy) },
    { concurrency: 1, jobs: jobs.filter((job) => job.heavy) },
  ];
  const runners = await Promise.all(
    lanes.map((lane) => {
      const events: WorkerEvents = new EventEmitter();
      events.on('pool:create', ({ workerPool }) => poolIds.push(workerPool.id));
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
  const stopHeartbeat = await startHeartbeat(services, poolIds);
  return async () => {
    await Promise.allSettled(runners.map((runner) => runner.stop()));
    await stopHeartbeat();
  };
}
