import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { openDatabase } from './db/database';
import { jobs } from './features';
import { createApp } from './http/app';
import { startWorker } from './jobs/worker';
import type { Services, Surroundings } from './services';
import { SetupError } from './settings';

const GRACE_MS = 20_000;
const IDLE_SWEEP_MS = 50;
/** Longer than a proxy's or a phone's own, so that neither sends on a connection as it closes. */
const KEEP_ALIVE_MS = 75_000;

export interface RunningServer {
  services: Services;
  port: number;
  /** Takes no new work, lets running requests and jobs finish, then closes the database. */
  stop(): Promise<void>;
}

export async function openServices(surroundings: Surroundings): Promise<Services> {
  const database = await openDatabase(surroundings.settings.DATABASE_URL, surroundings.log);
  return { ...surroundings, database };
}

/** Serves the API, and the web app if it is given, and runs jobs. */
export async function startServer(services: Services, webRoot?: string): Promise<RunningServer> {
  const { PORT } = services.settings;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(services, webRoot));
  await once(server.listen(PORT), 'listening').catch((error: Error) => {
    throw new SetupError(
      `Cannot listen on port ${PORT}: ${error.message}. Set PORT to a free one.`,
    );
  });
  const stopWorker = await startWorker(services, jobs);

  return {
    services,
    port: (server.address() as AddressInfo).port,
    async stop() {
      const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await Promise.all([once(server.close(), 'close'), stopWorker()]);
      clearInterval(sweep);
      clearTimeout(deadline);
      await services.database.close();
    },
  };
}
