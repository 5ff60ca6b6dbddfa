import { effectOf } from '@brunoise/core/contract/call';
import { errorReply } from '@brunoise/core/contract/errors';
import { contract } from '@brunoise/core/contract/index';
import fc from 'fast-check';
import { beforeEach, expect, test, vi } from 'vitest';
import { AWKWARD, BROKEN_BODIES, sendRaw, variantsOf } from '../support/badInput';
import { createBusyKitchen, rolledBack } from '../support/busyKitchen';
import { expectFreshCosts } from '../support/freshness';
import { createBakery } from '../support/rush';
import { sampleInput } from '../support/sampleCalls';
import { useTestServer } from '../support/server';

const EFFORT = Number(process.env.TEST_EFFORT ?? 1);

const server = useTestServer();
const calls = Object.entries(contract);
let kitchen, values, particular;

beforeEach(async () => {
  if (!kitchen) {
    kitchen = await createBusyKitchen(server);
    const { idOf, terrace, invited, product, priceList, waste } = kitchen;
    const { Butter, Dough, location, cook } = await createBakery(server);
    const records = [terrace, invited, product, waste, Butter, Dough, location, cook.member];
    const own = [idOf('Butter'), idOf('Steak frites'), priceList.key, waste.photo_key];
    const { manager } = kitchen;
    const steak = await manager.getRecipe({ params: { id: idOf('Steak frites') } });
    particular = {
      updateRecipe: { revision: steak.revision },
      importRecipes: { file_key: await manager.upload(await manager.getRecipeTemplate({})) },
    };
    values = [...AWKWARD, ...own, ...records.map(({ id }) => id)];
  }
  server.clock.set(kitchen.waste.logged_at);
  vi.restoreAllMocks();
});

/** Valid input, with the optional parts that have fields of their own. */
function fullInput(name, call) {
  const input = sampleInput(kitchen, name, call);
  const optional = {
    selling_price: '12',
    custom_units: [{ name: 'block', qty: '250', unit: 'g' }],
    new_price: { price: '2', qty: '1', unit: 'block', effective_on: null },
    steps: [{ text: 'Melt.', timer_s: 60 }],
    lines: [
      { ingredient_id: kitchen.idOf('Butter'), qty: '50', unit: 'g', note: null },
      { sub_recipe_id: kitchen.idOf('Veal stock'), qty: '1', unit: 'portion', as_bought: false },
    ],
    ...particular[name],
  };
  for (const field in input.body) input.body[field] = optional[field] ?? input.body[field];
  return input;
}

const PARTS = ['params', 'query', 'body'];
const fits = (call, input) =>
  PARTS.every((part) => call[part]?.safeParse?.(input[part]).success !== false);
const someOf = (inputs, count) => {
  const length = Math.min(inputs.length, count * EFFORT);
  return fc.sample(fc.shuffledSubarray(inputs, { minLength: length, maxLength: length }), 1)[0];
};

/** Sends a request as the manager, and expects success or a refusal that says why. */
async function send(call, input) {
  if (call.roles === 'public')
    await server.services.database.owner.query('DELETE FROM gate.rate_limits');
  const reply = await sendRaw({ url: server.url, token: kitchen.manager.token }, call, input);
  const sent = `${call.method} ${call.path} ${JSON.stringify(input).slice(0, 1000)}`;
  expect.soft(reply.status, sent).toBeLessThan(500);
  if (reply.status >= 400) errorReply.parse(JSON.parse(reply.said));
  return reply;
}

const accepted = [];

test.each(calls)('%s takes or refuses whatever it is sent', async (name, call) => {
  // No call leaves a trace, so that each finds the same kitchen.
  const { database } = server.services;
  const { transaction } = database;
  vi.spyOn(database, 'transaction').mockImplementation((scope, task) =>
    transaction(scope, (db) => rolledBack(db, task)),
  );

  const valid = fullInput(name, call);
  const variants = PARTS.flatMap((part) =>
    variantsOf(valid[part], values).map((changed) => ({ ...valid, [part]: changed })),
  );
  const fields = Object.keys({ ...valid.query, ...valid.body });
  const junk = fc.dictionary(
    fc.constantFrom('__proto__', 'constructor', ...fields),
    fc.jsonValue({ stringUnit: 'binary' }),
  );
  const inputs = [
    // Most of them are those that the schema lets through, since only they reach the handler.
    ...someOf(
      variants.filter((input) => fits(call, input)),
      8,
    ),
    ...someOf(variants, 2),
    ...fc.sample(junk, EFFORT).map((made) => ({ ...valid, query: made, body: made })),
  ];
  for (const input of inputs) {
    const { status } = await send(call, input);
    if (status < 300) accepted.push({ name, call, input });
  }
});

test.each(['createRecipe', 'uploadMedia', 'finishSignIn'])(
  '%s stands broken JSON and multipart',
  async (name) => {
    for (const raw of BROKEN_BODIES) {
      const { file_key: key } = JSON.parse((await send(contract[name], { raw })).said);
      if (key) expect(await kitchen.manager.getMedia({ params: { key } })).not.toHaveLength(0);
    }
    expect({}).not.toHaveProperty('polluted');
  },
);

test('an offset cannot carry an instant into a year that no reply may hold', async () => {
  const { body } = sampleInput(kitchen, 'logWaste', contract.logWaste);
  const early = { body: { ...body, logged_at: '1900-01-01T00:00:00+14:00' } };
  await expect(kitchen.cook.logWaste(early)).rejects.toThrow('logged_at: Check the year');
});

/** These would take away the manager's sign-in, or a record that the reads name. */
const takesAway = (name, call) =>
  call.method === 'DELETE' || ['signOut', 'updateMember'].includes(name);

test('once all that was accepted is really saved, its jobs run and everything opens', async () => {
  const revisions = {};
  for (const { name, call, input } of accepted) {
    if (effectOf(call) === 'read' || takesAway(name, call)) continue;
    const body = { ...input.body, revision: revisions[name] ?? input.body?.revision };
    const { revision } = JSON.parse((await send(call, { ...input, body })).said);
    revisions[name] = revision ?? revisions[name];
  }
  await server.jobsDone();

  for (const [name, call] of calls.filter(([, call]) => call.method === 'GET')) {
    const { status, said } = await send(call, sampleInput(kitchen, name, call));
    expect(status, `${name}: ${said}`).toBe(200);
  }
  await expectFreshCosts(kitchen.manager);
});
