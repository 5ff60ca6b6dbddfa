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

export function dropDatabase(url: string): Promise<void> {
  return administer(url, (client, name) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`),
  );
}
