import { expect, onTestFinished, test } from 'vitest';
import { priceList, untilRead } from '../support/imports';
import { createKitchen } from '../support/kitchen';
import { spawnServer, startProduction } from '../support/production';

test('a reading survives a server that is killed amid it', async () => {
  const server = await startProduction();
  onTestFinished(() => server.stop());
  const { chef } = await createKitchen(server);
  const rows = Array.from({ length: 5000 }, (_, row) => `C${row};Spice ${row};1 kg;4.50`);
  const file_keys = [await chef.upload(priceList(...rows))];
  const document = await chef.createImport({ body: { kind: 'pricelist', file_keys } });

  const running = `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'read-import' AND locked_at IS NOT NULL`;
  const runningJobs = () => server.services.database.owner.query(running);
  await expect.poll(runningJobs, { timeout: 30_000, interval: 10 }).toHaveLength(1);
  await server.process.stop('SIGKILL');
  expect(await runningJobs()).toHaveLength(1);

  server.process = await spawnServer(server.env);
  expect(await untilRead(chef, document)).toMatchObject({
    status: 'ready',
    tally: { pending: 5000 },
  });
});
