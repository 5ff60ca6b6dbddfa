import type { EntitySchema, QueryDeepPartialEntity } from 'typeorm';
import type { Work } from '../work';

/** Inserts those rows whose keys are new, so that a replay changes nothing. */
export async function insertNew<T extends object>(
  { db }: Work,
  entity: EntitySchema<T>,
  values: QueryDeepPartialEntity<T>[],
): Promise<void> {
  await db.createQueryBuilder().insert().into(entity).values(values).orIgnore().execute();
}
