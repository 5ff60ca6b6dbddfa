import { randomUUID } from 'node:crypto';

/** Swedish writes a date as the API does. */
export const todayAt = ({ location }) =>
  new Date().toLocaleDateString('sv', { timeZone: location.timezone });

/** Adds an item to a kitchen's mise en place, as its chef. */
export function plan(kitchen, label, more = {}) {
  const list = { location_id: kitchen.location.id, date: todayAt(kitchen) };
  return kitchen.chef.createMiseItem({ body: { ...list, label, qty: '1', unit: 'kg', ...more } });
}

export function tick(client, item, done_at = new Date().toISOString(), id = randomUUID()) {
  return client.tickMiseItem({ params: { id: item.id }, body: { id, done_at } });
}

/** The body that logs 300 g of a saved ingredient or recipe as spoiled. */
export function wasteOf({ location }, item, more = {}) {
  return {
    id: randomUUID(),
    location_id: location.id,
    [item.base_unit ? 'ingredient_id' : 'recipe_id']: item.id,
    qty: '300',
    unit: 'g',
    reason: 'spoiled',
    logged_at: new Date().toISOString(),
    ...more,
  };
}
