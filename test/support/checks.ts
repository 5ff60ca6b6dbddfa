import { randomUUID } from 'node:crypto';

export const FRIDGE = {
  name: 'Fridge',
  kind: 'temperature',
  frequency: 'daily',
  due_times: ['08:00'],
  min_c: '0',
  max_c: '7',
  photo_required: false,
};

export const addTask = (client, location, details = {}) =>
  client.createHaccpTask({ body: { ...FRIDGE, location_id: location.id, ...details } });

export const changeTask = (client, task, changes) =>
  client.updateHaccpTask({ params: task, body: { ...task, ...changes } });

export const checksAt = async (client, location, query = {}) =>
  (await client.listChecks({ query: { location_id: location.id, ...query } })).items;

/** A good reading, signed as the check came due. */
export const signOffOf = ({ task_id, due_at }, details = {}) => ({
  body: { id: randomUUID(), task_id, due_at, signed_at: due_at, value_c: '4', ...details },
});

/** A zone in which it is now between 12:00 and 13:00, for tests that cannot set the server's clock. */
export function zoneAtNoon() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}
