import {
  QueryFailedError,
  type EntityManager,
  type EntitySchema,
  type QueryDeepPartialEntity,
} from 'typeorm';

/** The rows of a SELECT. For an UPDATE or DELETE with RETURNING, wrap it in a WITH. */
export function rows<T>(db: EntityManager, sql: string, params: unknown[] = []): Promise<T[]> {
  return db.query<T[]>(sql, params);
}

/** The row of a query that always has one. */
export async function oneRow<T>(
  db: EntityManager,
  sql: string,
  params: unknown[] = [],
): Promise<T> {
  const [row] = await rows<T>(db, sql, params);
  if (!row) throw new Error(`No row from: ${sql}`);
  return row;
}

/** Waits for the lock of this name, and holds it until the transaction ends. */
export async function takeLock(db: EntityManager, name: string): Promise<void> {
  await db.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
}

const ROWS_PER_STATEMENT = 5000;

/**
 * Inserts any number of rows, all with the same fields, several times faster than TypeORM's
 * `insert`. With `replaceOn`, a row that already has that key is updated.
 */
export async function insertRows<T extends object>(
  db: EntityManager,
  entity: EntitySchema<T>,
  values: readonly Partial<T>[],
  replaceOn?: (keyof T & string)[],
): Promise<void> {
  const table = entity.options.name;
  const columns = Object.keys(entity.options.columns).filter((name) => name in (values[0] ?? {}));
  const replace = replaceOn
    ? `ON CONFLICT (${replaceOn.join()}) DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join()}`
    : '';
  for (let from = 0; from < values.length; from += ROWS_PER_STATEMENT) {
    await db.query(
      `INSERT INTO ${table} (${columns.join()})
       SELECT ${columns.join()} FROM json_populate_recordset(null::${table}, $1) ${replace}`,
      [JSON.stringify(values.slice(from, from + ROWS_PER_STATEMENT))],
    );
  }
}

/** Inserts those rows whose keys are new, so that a replay changes nothing. */
export async function insertNew<T extends object>(
  db: EntityManager,
  entity: EntitySchema<T>,
  values: QueryDeepPartialEntity<T>[],
): Promise<void> {
  await db.createQueryBuilder().insert().into(entity).values(values).orIgnore().execute();
}

export const FOREIGN_KEY_VIOLATION = '23503';
export const UNIQUE_VIOLATION = '23505';

/** PostgreSQL's code for why a query failed. */
export function sqlState(error: unknown): string | undefined {
  return error instanceof QueryFailedError
    ? (error.driverError as { code?: string }).code
    : undefined;
}
