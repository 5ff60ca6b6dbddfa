import { startServer } from '@brunoise/server/start';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { createTestDatabase, openTestServices } from './database';

/** The real server, in this process and on a database of its own, for the tests of one file. */
export function useTestServer(surroundings = {}) {
  const server = {
    /** Waits until every job that is due has run. */
    async jobsDone() {
      const due =
        'SELECT task_identifier, last_error FROM graphile_worker.jobs WHERE run_at <= now() OR attempts > 0';
      await expect
        .poll(() => server.services.database.owner.query(due), { timeout: 60_000 })
        .toEqual([]);
    },
    /** Runs the waiting jobs of one name now, as if their time had come. */
    async hurryJobs(name) {
      await server.services.database.owner.query(
        `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs WHERE task_identifier = $1`,
        [name],
      );
      await server.jobsDone();
    },
  };
  beforeAll(async () => {
    server.database = await createTestDatabase();
    const opened = await openTestServices(server.database.url, surroundings);
    const running = await startServer(opened.services);
    Object.assign(server, opened, running, { url: `http://localhost:${running.port}` });
  });
  afterEach(() => server.clock.set(null));
  afterAll(async () => {
    await server.stop?.();
    await server.database?.drop();
  });
  return server;
}
