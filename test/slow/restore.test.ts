import { exec } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { changeRecipe, setPrice } from '../support/book';
import { everyRow } from '../support/busyKitchen';
import { createTestDatabase, openTestServices } from '../support/database';
import { sample } from '../support/documents';
import { ask, jobsDone, useProduction } from '../support/faults';
import { expectFreshCosts } from '../support/freshness';
import { importFile, linesOf, priceList } from '../support/imports';
import { createDemoKitchen, createKitchen } from '../support/kitchen';
import { spawnServer } from '../support/production';

const stage = useProduction();

/** Copies a database with the manual's own two commands. */
async function copyAsDocumented(from, to) {
  const manual = await readFile('docs/server.md', 'utf8');
  const cwd = await mkdtemp(path.join(tmpdir(), 'brunoise-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  const run = (command, DATABASE_URL) =>
    promisify(exec)(command, { cwd, env: { ...process.env, DATABASE_URL } });
  await run(/^pg_dump .+/m.exec(manual)[0], from);
  await run(/^pg_restore .+/m.exec(manual)[0], to);
}

/** How many rows of each table the database itself lets a member read. */
async function visibleTo({ database }, { member }) {
  const scope = { orgId: member.org_id, member, effect: 'read' };
  const tables = Object.entries(await database.transaction(scope, everyRow));
  return tables.map(([table, rows]) => [table, rows.length]);
}

test('a restored dump is a working kitchen, with its photos and access rules', async () => {
  const { server } = stage;
  const { manager, chef, cook, idOf } = await createDemoKitchen(server);
  const rival = (await createKitchen(server)).manager;
  const steak = { id: idOf('Steak frites') };
  const photo = sample('nl.hard.jpg');
  const key = await chef.upload(photo);
  await changeRecipe(chef, steak, { photo_key: key });
  await jobsDone(server);
  const menu = await chef.listRecipes({});
  const sights = (services) =>
    Promise.all([manager, cook, rival].map((client) => visibleTo(services, client)));
  const seenBefore = await sights(server.services);

  const copy = await createTestDatabase();
  onTestFinished(copy.drop);
  await copyAsDocumented(server.env.DATABASE_URL, copy.url);
  await server.process.stop();
  const restored = await spawnServer({ ...server.env, DATABASE_URL: copy.url });
  onTestFinished(() => restored.stop());

  expect(await chef.listRecipes({})).toEqual(menu);
  expect(photo.equals(await cook.getMedia({ params: { key } }))).toBe(true);
  await expect(rival.getMedia({ params: { key } })).rejects.toMatchObject({ status: 404 });

  const { services } = await openTestServices(copy.url);
  onTestFinished(() => services.database.close());
  expect(await sights(services)).toEqual(seenBefore);
  // A rule that named a role could not be restored on another cluster.
  const naming = `SELECT policyname FROM pg_policies WHERE roles <> '{public}'`;
  expect(await ask(copy.url, naming)).toEqual([]);

  await setPrice(chef, { id: idOf('Butter') }, '30');
  expect(await chef.listRecipes({})).not.toEqual(menu);
  await expectFreshCosts(chef);
  const list = await importFile(chef, priceList('X1;Butter;1 kg;31.00'));
  expect(await linesOf(chef, list)).toMatchObject([{ matched_ingredient_id: idOf('Butter') }]);
});
