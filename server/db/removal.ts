import type { Removal } from '@brunoise/core/contract/fields';
import type { EntityManager, EntitySchema } from 'typeorm';
import { FOREIGN_KEY_VIOLATION, sqlState } from './sql';

/** Deletes a row, or archives it where the foreign keys say that history still refers to it. */
export async function deleteOrArchive<T extends Removal>(
  db: EntityManager,
  entity: EntitySchema<T>,
  id: string,
): Promise<Removal> {
  const table = entity.options.name;
  try {
    await db.transaction((savepoint) => savepoint.delete(table, { id }));
    return { id, archived: false };
  } catch (error) {
    if (sqlState(error) !== FOREIGN_KEY_VIOLATION) throw error;
    await db.update(table, { id }, { archived: true });
    return { id, archived: true };
  }
}
