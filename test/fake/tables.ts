import { randomUUID } from 'node:crypto';
import { notFound } from '@brunoise/core/contract/errors';
import { FIRST_SETTINGS } from '@brunoise/core/contract/settings';

/** Rows by id. */
export class Table extends Map {
  all() {
    return [...this.values()];
  }

  need(id) {
    if (!this.has(id)) throw notFound('item');
    return this.get(id);
  }

  /** Adds a row, or merges it into the one with its id. */
  put({ id = randomUUID(), ...fields }) {
    return this.set(id, { ...this.get(id), ...fields, id }).get(id);
  }
}

export const onePage = (items) => ({ items, next_cursor: null });
export const now = () => new Date().toISOString();
/** The fake kitchen is in UTC. */
export const today = () => now().slice(0, 10);

/** The tables that features share. Each adds its own. */
export function createTables(role) {
  const organization = {
    id: randomUUID(),
    name: 'Test bistro',
    currency: 'EUR',
    created_at: now(),
  };
  const location = { id: randomUUID(), name: 'Main kitchen', timezone: 'UTC', day_end_hour: 0 };
  const member = {
    id: randomUUID(),
    org_id: organization.id,
    email: `${role}@example.com`,
    display_name: `Test ${role}`,
    role,
    location_ids: [location.id],
    active: true,
  };
  return {
    identity: { member, organization, locations: [location] },
    settings: { ...FIRST_SETTINGS },
    files: new Table(),
    ingredients: new Table(),
    prices: new Table(),
    suppliers: new Table(),
    products: new Table(),
    recipes: new Table(),
  };
}
