import { databaseSetupError } from '@brunoise/server/db/advice';
import pg from 'pg';

export function withDatabaseName(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

async function administer(
  url: string,
  task: (client: pg.Client, name: string) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client(withDatabaseName(url, 'postgres'));
  try {
    await client.connect();
    await task(client, decodeURIComponent(new URL(url).pathname.slice(1)));
  } catch (cause) {
    throw databaseSetupError(cause);
  } finally {
    await client.end();
  }
}

export function ensureDatabase(url: string): Promise<void> {
  return administer(url, async (client, name) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0)
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
  });
}

/** Not `WITH (FORCE)`, which an ordinary role is refused while autovacuum is in the database. */
export function dropDatabase(url: string): Promise<void> {
  return administer(url, async (client, name) => {
    const database = pg.escapeIdentifier(name);
    await client.query(`ALTER DATABASE ${database} ALLOW_CONNECTIONS false`);
    await client.query(
      `SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity
       WHERE datname = $1 AND usename = current_user`,
      [name],
    );
    await client.query(`DROP DATABASE ${database}`);
  });
}
