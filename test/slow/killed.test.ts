import { describe, expect, onTestFinished, test } from 'vitest';
import { setPrice } from '../support/book';
import { sample, truthOf } from '../support/documents';
import {
  childOf,
  eventually,
  health,
  holdWritesTo,
  isRunning,
  useProduction,
} from '../support/faults';
import { expectFreshCosts } from '../support/freshness';
import { linesOf, untilRead } from '../support/imports';
import { launch, spawnServer } from '../support/production';
import { createBakery, pricesIn, readPriceList, startRush } from '../support/rush';

const stage = useProduction();
const startAgain = async (server) => void (server.process = await spawnServer(server.env));

describe('a server that is killed', () => {
  test('amid price changes loses and doubles nothing', async () => {
    const { server } = stage;
    const rush = startRush(server, await createBakery(server));
    for (let round = 0; round < 2; round++) {
      await rush.carryOn();
      await server.process.stop('SIGKILL');
      await startAgain(server);
    }

    // Once more, at the worst moment: a price is written and its costs are not.
    const costs = await holdWritesTo(server, 'recipe_costs');
    await costs.untilWaiting();
    await server.process.stop('SIGKILL');
    await costs.release();
    await startAgain(server);
    await rush.expectNothingLost();
    expect(rush.failures.filter(({ status }) => status)).toEqual([]);
  });

  test('amid a reading leaves no reader behind, and the next server reads it', async () => {
    const { server } = stage;
    const { chef } = await createBakery(server);
    const file_keys = [await chef.upload(sample('nl.photo.jpg'))];
    const document = await chef.createImport({ body: { kind: 'invoice', file_keys } });
    let reader;
    await eventually(() => (reader = childOf(server.process))).toBeDefined();
    await server.process.stop('SIGKILL');
    await eventually(() => isRunning(reader)).toBe(false);

    await startAgain(server);
    expect(await untilRead(chef, document)).toMatchObject({ status: 'ready' });
    expect(await linesOf(chef, document)).toHaveLength(truthOf('nl').lines.length);
  });

  test('amid an apply has applied nothing, and the import is applied once afterwards', async () => {
    const { server } = stage;
    const bakery = await createBakery(server);
    const { chef } = bakery;
    const list = await readPriceList(bakery);
    const lastStep = await holdWritesTo(server, 'import_lines');
    const applying = chef.applyImport(list).catch((failure) => failure);
    await lastStep.untilWaiting();
    await server.process.stop('SIGKILL');
    await lastStep.release();
    expect(await applying).toBeInstanceOf(Error);

    await startAgain(server);
    expect(await pricesIn(bakery)).toEqual([8, 1]);
    expect((await chef.listPriceAlerts({})).items).toEqual([]);
    await expectFreshCosts(chef);

    await chef.applyImport(list);
    expect(await pricesIn(bakery)).toEqual([9.5, 8, 1.25, 1]);
    expect((await chef.listPriceAlerts({})).items).toHaveLength(2);
    await expectFreshCosts(chef);
  });
});

test.each([
  ['the server', spawnServer],
  ['npm start', (env) => launch('npm', ['start', '--no-update-notifier'], env)],
])('SIGTERM to %s lets a running save finish, and takes no new one', async (_, start) => {
  const { server } = stage;
  await server.process.stop();
  server.process = await start(server.env);
  const pid = Number(/"pid":(\d+)/.exec(server.process.output())[1]);
  onTestFinished(() => void (isRunning(pid) && process.kill(pid, 'SIGKILL')));

  const bakery = await createBakery(server);
  const costs = await holdWritesTo(server, 'recipe_costs');
  const saving = setPrice(bakery.chef, bakery.Butter, '12');
  await costs.untilWaiting();
  const exitCode = server.process.stop('SIGTERM');
  await eventually(() => health(server)).toBeNull();
  await costs.release();
  await saving;
  expect(await exitCode).toBe(0);
  expect(isRunning(pid)).toBe(false);

  await startAgain(server);
  expect(await pricesIn(bakery)).toEqual([12, 8, 1]);
});
