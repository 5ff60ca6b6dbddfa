import { contract } from '@brunoise/core/contract/index';
import { locationCalls } from '@brunoise/core/contract/locations';
import { staffCalls } from '@brunoise/core/contract/staff';
import { describe, expect, test } from 'vitest';
import { createBusyKitchen, idsIn, MONEY, rolledBack } from '../support/busyKitchen';
import { useDoors } from '../support/doors';
import { clientFor, createKitchen } from '../support/kitchen';
import { sampleInput } from '../support/sampleCalls';
import { useTestServer } from '../support/server';

const server = useTestServer();
const { invite, join } = useDoors(server);
const calls = Object.entries(contract);
const guarded = calls.filter(([, call]) => call.roles !== 'public');

async function setStage() {
  const kitchen = await createBusyKitchen(server);
  const atTerrace = async (role) =>
    join(await invite(kitchen, { role, location_ids: [kitchen.terrace.id] }));
  const stage = {
    kitchen,
    neighbours: [await atTerrace('cook'), await atTerrace('chef'), await atTerrace('manager')],
    rival: (await createKitchen(server)).manager,
  };
  await server.jobsDone();

  // From here on no call leaves a trace, so that each finds the same kitchen.
  const { database } = server.services;
  const { transaction } = database;
  database.transaction = (scope, task) => transaction(scope, (db) => rolledBack(db, task));
  return stage;
}

let staged;
async function onStage() {
  const stage = await (staged ??= setStage());
  server.clock.set(stage.kitchen.waste.logged_at);
  return stage;
}

/** A call's status, and all that its reply or refusal says. */
const attempt = (client, name, input) =>
  client[name](input).then(
    (reply) => ({
      status: 200,
      said: reply instanceof Uint8Array ? Buffer.from(reply).toString() : JSON.stringify(reply),
    }),
    ({ status, message, fields }) => ({ status, said: JSON.stringify([message, fields]) }),
  );

/** Naming a hidden record finds nothing, and no other call lets one slip. */
function expectHidden({ status, said }, input, hidden) {
  const named = idsIn(input).some((id) => hidden.has(id));
  // As a filter it gives an empty list, and as a recipe's line an error at that line.
  const foundNothing = /"items":\[\]|no longer exists/.test(said);
  if (named && !foundNothing) expect(status, said).toBe(404);
  expect(status, said).toBeLessThan(500);
  expect(idsIn(said).filter((id) => hidden.has(id))).toEqual([]);
}

test('only health, the API description and signing in need no token', () => {
  expect(calls.filter(([, call]) => call.roles === 'public').map(([, call]) => call.path)).toEqual([
    '/health',
    '/openapi.json',
    '/auth/code',
    '/auth/enroll/options',
    '/auth/enroll/verify',
    '/auth/passkey/options',
    '/auth/passkey/verify',
  ]);
});

describe('acceptance 9: each call keeps to its roles, location and organization', () => {
  test.each(guarded)('%s', async (name, call) => {
    const { kitchen, neighbours, rival } = await onStage();
    const input = sampleInput(kitchen, name, call);
    const as = (client) => attempt(client, name, input);

    // The refusals below prove something only if this input is valid and names real records.
    for (const part of ['params', 'query', 'body']) {
      expect(
        call[part]?.safeParse?.(input[part]).error,
        'Add its fields to sampleCalls.ts',
      ).toBeUndefined();
    }
    const manager = await as(kitchen.manager);
    expect([403, 404, 500], manager.said).not.toContain(manager.status);

    for (const token of [null, 'no-such-token'])
      expect((await as(clientFor(server.url, token))).status).toBe(401);

    const [chef, cook] = [await as(kitchen.chef), await as(kitchen.cook)];
    expect(chef.status === 403).toBe(name in staffCalls || !call.roles.includes('chef'));
    expect(cook.status === 403).toBe(!call.roles.includes('cook'));
    expect(Math.max(chef.status, cook.status)).toBeLessThan(500);
    expect(cook.said).not.toMatch(MONEY);
    if (call.path.startsWith('/waste')) expect(chef.said).not.toMatch(MONEY);

    // A manager runs the staff and locations of the whole organization.
    const administers = name in staffCalls || name in locationCalls;
    for (const neighbour of neighbours.filter(
      ({ member }) => call.roles.includes(member.role) && !administers,
    )) {
      expectHidden(await as(neighbour), input, kitchen.idsOfLocation);
    }
    expectHidden(await as(rival), input, kitchen.idsOfOrganization);
  });

  test("a supplier's price list is no file that a cook can fetch", async () => {
    const { chef, cook, priceList } = (await onStage()).kitchen;
    const input = { params: { key: priceList.key } };
    expect((await attempt(chef, 'getMedia', input)).said).toContain('15.00');
    expect((await attempt(cook, 'getMedia', input)).status).toBe(404);
  });
});
