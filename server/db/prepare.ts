import { runMigrations } from 'graphile-worker';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';
import { queueLogger } from '../jobs/logger';
import { oneRow } from './sql';

/**
 * Roles belong to the whole cluster and `pg_dump` leaves them out, so the restricted role and its
 * grants are ensured at every start. Another database of the same owner may be doing so too.
 */
async function ensureRestrictedRole(owner: DataSource): Promise<string> {
  const { name } = await oneRow<{ name: string }>(owner.manager, 'SELECT current_user AS name');
  const roleName = `brunoise_app_${name.replace(/\W/g, '_').toLowerCase()}`.slice(0, 63);
  const role = pg.escapeIdentifier(roleName);
  for (const statement of [`CREATE ROLE ${role} NOLOGIN`, `GRANT ${role} TO current_user`]) {
    await owner.query(
      `DO $$ BEGIN ${statement}; EXCEPTION WHEN duplicate_object OR unique_violation THEN END $$`,
    );
  }
  await owner.query(`
    GRANT USAGE ON SCHEMA public, gate TO ${role};
    GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO ${role}`);
  return roleName;
}

/** Migrates, one server at a time, and returns the role that requests run under. */
export async function prepareDatabase(
  owner: DataSource,
  url: string,
  log: Logger,
): Promise<string> {
  return owner.transaction(async (lock) => {
    await lock.query(`SELECT pg_advisory_xact_lock(hashtextextended('brunoise.start', 0))`);
    await runMigrations({ connectionString: url, logger: queueLogger(log) });
    await owner.runMigrations({ transaction: 'all' });
    return ensureRestrictedRole(owner);
  });
}
