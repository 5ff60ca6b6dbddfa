import { execFileSync } from 'node:child_process';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { withDatabaseName } from '../../dev/databases';
import { startProduction } from './production';

export const eventually = (probe) => expect.poll(probe, { timeout: 120_000 });

/** The production build, for the tests of one file. */
export function useProduction(nodeOptions = []) {
  const stage = {};
  beforeAll(async () => void (stage.server = await startProduction({}, nodeOptions)));
  afterAll(() => stage.server?.stop());
  return stage;
}

/** One query, on a connection of its own. */
export async function ask(url, sql, params) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(sql, params).finally(() => client.end())).rows;
}

const UNFINISHED = `SELECT task_identifier, last_error FROM graphile_worker.jobs
  WHERE run_at <= now() OR attempts > 0`;
export const unfinishedJobs = ({ env }) => ask(env.DATABASE_URL, UNFINISHED);
export const jobsDone = (server) => eventually(() => unfinishedJobs(server)).toEqual([]);

const HOLDER = 'test-lock-holder';

/** Stops each write at one table, so that a fault strikes at a known point of a transaction. */
export async function holdWritesTo({ env }, table) {
  const client = new pg.Client({ connectionString: env.DATABASE_URL, application_name: HOLDER });
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; LOCK TABLE ${table} IN SHARE MODE`);
  const waiting = `SELECT FROM pg_locks WHERE NOT granted
    AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`;
  return {
    untilWaiting: (writers = 1) =>
      eventually(async () => (await client.query(waiting)).rowCount).toBeGreaterThanOrEqual(
        writers,
      ),
    release: () => client.query('ROLLBACK'),
  };
}

/** Switches for the database that a test made. The cluster's other databases notice nothing. */
export function databaseOf({ env }) {
  const name = new URL(env.DATABASE_URL).pathname.slice(1);
  const fromOutside = (...query) => ask(withDatabaseName(env.DATABASE_URL, 'postgres'), ...query);
  return {
    allowConnections: (allowed) =>
      fromOutside(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${allowed}`),
    dropConnections: () =>
      fromOutside(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = $1 AND usename = current_user AND application_name <> $2`,
        [name, HOLDER],
      ),
  };
}

/** A process that has ended stays listed, as a zombie, until its parent asks after it. */
function liveProcesses() {
  return String(execFileSync('ps', ['-A', '-o', 'pid=', '-o', 'ppid=', '-o', 'stat=']))
    .trim()
    .split('\n')
    .map((line) => line.trim().split(/\s+/))
    .filter(([, , state]) => !state.startsWith('Z'))
    .map(([pid, parent]) => ({ pid: Number(pid), parent: Number(parent) }));
}

export const isRunning = (wanted) => liveProcesses().some(({ pid }) => pid === wanted);
export const childOf = ({ pid }) => liveProcesses().find(({ parent }) => parent === pid)?.pid;

/** The status of the health check, or null where nothing listens. */
export const health = ({ url }) =>
  fetch(`${url}/api/health`).then(
    ({ status }) => status,
    () => null,
  );
