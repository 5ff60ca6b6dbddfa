import { describe, expect, onTestFinished, test } from 'vitest';
import {
  databaseOf,
  eventually,
  health,
  holdWritesTo,
  jobsDone,
  unfinishedJobs,
  useProduction,
} from '../support/faults';
import { wasteOf } from '../support/floor';
import { clientFor } from '../support/kitchen';
import { mailedCodes } from '../support/mailedCodes';
import { startMailServer } from '../support/production';
import { createBakery, startRush } from '../support/rush';

const stage = useProduction();

describe('the database', () => {
  test('drops its connections amid writes and jobs, and nothing is lost or doubled', async () => {
    const { server } = stage;
    const rush = startRush(server, await createBakery(server));
    for (let round = 0; round < 12; round++) {
      await rush.carryOn(2);
      await databaseOf(server).dropConnections();
    }
    const costs = await holdWritesTo(server, 'recipe_costs');
    await costs.untilWaiting();
    await databaseOf(server).dropConnections();
    await costs.release();
    await rush.carryOn();

    await rush.expectNothingLost();
    const statuses = new Set(rush.failures.map(({ status }) => status));
    expect(statuses, server.process.output()).toEqual(new Set([503]));
  });

  test('stays away amid a job: the server answers 503, and finishes it afterwards', async () => {
    const { server } = stage;
    const bakery = await createBakery(server);
    const { manager, Butter } = bakery;
    const freezing = await holdWritesTo(server, 'waste_costs');
    const body = wasteOf(bakery, Butter);
    await manager.logWaste({ body });
    await freezing.untilWaiting();

    const database = databaseOf(server);
    onTestFinished(() => database.allowConnections(true));
    await database.allowConnections(false);
    await database.dropConnections();
    const missedBeats = () => server.process.output().split('Missed a heartbeat').length;
    await eventually(missedBeats).toBeGreaterThan(missedBeats() + 1);
    expect(await health(server)).toBe(503);
    for (const call of [manager.listRecipes, clientFor(server.url).beginSignIn])
      await expect(call({})).rejects.toMatchObject({ status: 503, code: 'unavailable' });

    await database.allowConnections(true);
    await freezing.release();
    expect(await health(server)).toBe(200);
    await jobsDone(server);
    expect(await manager.logWaste({ body })).toMatchObject({ cost: '2.4' });
  });
});

test('an invite waits while the mail server is away, and is then sent once', async () => {
  const { server } = stage;
  const { manager, location } = await createBakery(server);
  await server.smtp.stop();
  const email = 'new.cook@example.com';
  await manager.inviteMember({
    body: { email, display_name: 'New cook', role: 'cook', location_ids: [location.id] },
  });
  await eventually(() => unfinishedJobs(server)).toEqual([
    { task_identifier: 'mail-code', last_error: expect.stringContaining('ECONNREFUSED') },
  ]);
  expect(await health(server)).toBe(200);

  server.smtp = await startMailServer(server.smtp.port, server.mails);
  await jobsDone(server);
  const codes = mailedCodes(server.mails, email);
  expect(codes).toHaveLength(1);
  expect(await clientFor(server.url).beginEnrolment({ body: codes[0] })).toHaveProperty('options');
});
