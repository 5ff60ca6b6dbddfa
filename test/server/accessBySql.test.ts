import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createBusyKitchen, everyRow, idsIn, MONEY, rolledBack } from '../support/busyKitchen';
import { useTestServer } from '../support/server';

/** A new table that cooks can read is added here only once it is known to hold no money. */
const OPEN_TO_COOKS = [
  'device_tokens',
  'file_contents',
  'files',
  'haccp_records',
  'haccp_tasks',
  'ingredients',
  'locations',
  'members',
  'mise_items',
  'mise_ticks',
  'mise_unticks',
  'organizations',
  'recipe_lines',
  'recipes',
  'sessions',
  'waste_entries',
];
const ACCESS_RULE_VIOLATION = '42501';

const server = useTestServer();
const owner = () => server.services.database.owner;
const as = (member, task) =>
  server.services.database.transaction({ orgId: member.org_id, member, effect: 'write' }, task);
const filled = (tables) => Object.keys(tables).filter((name) => tables[name].length > 0);

let furnished;
const busyKitchen = () => (furnished ??= createBusyKitchen(server));

/** The tables in which the access rules let a member write, by statement. */
async function writableBy(member) {
  const allowed = { INSERT: [], UPDATE: [], DELETE: [] };
  const tables = Object.entries(await everyRow(owner()));
  await as(member, async (db) => {
    for (const [table, [row]] of tables) {
      const column = 'org_id' in row ? 'org_id' : 'name';
      // No WHERE and no RETURNING, either of which would bring in the rules for reading.
      for (const [sql, ...params] of [
        [
          `INSERT INTO ${table} OVERRIDING SYSTEM VALUE SELECT * FROM jsonb_populate_record(null::${table}, $1)`,
          row,
        ],
        [`UPDATE ${table} SET ${column} = $1`, row[column]],
        [`DELETE FROM ${table}`],
      ]) {
        const passed = await rolledBack(db, () => db.query(sql, params)).then(
          ([, affected]) => affected !== 0,
          ({ code }) => code !== ACCESS_RULE_VIOLATION,
        );
        if (passed) allowed[sql.split(' ')[0]].push(table);
      }
    }
  });
  return allowed;
}

test('every table has row-level security, and every view defers to it', async () => {
  const unguarded = await owner().query(`
    SELECT oid::regclass::text FROM pg_class
    WHERE relnamespace::regnamespace::text NOT IN ('pg_catalog', 'information_schema', 'graphile_worker')
      AND relkind IN ('r', 'p', 'v', 'm') AND NOT relrowsecurity
      AND NOT coalesce(reloptions && '{security_invoker=true,security_invoker=on}', false)`);
  expect(unguarded).toEqual([]);
});

test('the kitchen under test has rows in every table', async () => {
  await busyKitchen();
  const all = await everyRow(owner());
  expect(filled(all), 'Give the new table a row in busyKitchen.ts').toEqual(Object.keys(all));
});

test("a cook's SQL reads no money, no invoice and nobody else's session", async () => {
  const { cook, priceList } = await busyKitchen();
  const seen = await as(cook.member, everyRow);
  expect(filled(seen)).toEqual(OPEN_TO_COOKS);
  expect(JSON.stringify(Object.values(seen))).not.toMatch(MONEY);
  expect(idsIn(seen)).not.toContain(priceList.key);
  expect(seen.sessions).toMatchObject([{ member_id: cook.member.id }]);
});

test("the cost of waste is read by a manager's SQL and not by a chef's", async () => {
  const { manager, chef } = await busyKitchen();
  expect(filled(await as(manager.member, everyRow))).toContain('waste_costs');
  expect(filled(await as(chef.member, everyRow))).not.toContain('waste_costs');
});

test.each(['cook', 'chef', 'manager'])(
  "a %s's SQL reads no work of another location",
  async (role) => {
    const kitchen = await busyKitchen();
    const member = {
      id: randomUUID(),
      org_id: kitchen.orgId,
      role,
      location_ids: [kitchen.terrace.id],
    };
    const { members, locations, ...work } = await as(member, everyRow);
    const seen = role === 'manager' ? work : { members, locations, work };
    expect(idsIn(seen).filter((id) => kitchen.idsOfLocation.has(id))).toEqual([]);
  },
);

test("a cook's SQL changes neither their role, the recipe book nor a plan", async () => {
  const { INSERT, UPDATE, DELETE } = await writableBy((await busyKitchen()).cook.member);
  const own = ['device_tokens', 'sessions'];
  expect({ UPDATE, DELETE }).toEqual({ UPDATE: own, DELETE: own });
  const work = ['file_contents', 'haccp_records', 'mise_ticks', 'mise_unticks', 'waste_entries'];
  expect([...own, ...work]).toEqual(expect.arrayContaining(INSERT));
});

test("another organization reads and writes nothing, even as this one's manager at its location", async () => {
  const rival = { ...(await busyKitchen()).manager.member, org_id: randomUUID() };
  for (const member of [rival, { ...rival, role: 'job' }]) {
    expect(filled(await as(member, everyRow))).toEqual([]);
    expect(await writableBy(member)).toEqual({ INSERT: [], UPDATE: [], DELETE: [] });
  }
});

test('a query outside any transaction reads nothing', async () => {
  await busyKitchen();
  expect(filled(await everyRow(server.services.database.unscoped))).toEqual([]);
});

test("a member's SQL reaches neither the job queue, the challenges nor the sign-in look-ups", async () => {
  const { member } = (await busyKitchen()).manager;
  const run = (...query) => as(member, (db) => db.query(...query));
  for (const table of ['graphile_worker.jobs', 'gate.challenges', 'gate.rate_limits'])
    await expect(run(`SELECT * FROM ${table}`)).rejects.toMatchObject({
      code: ACCESS_RULE_VIOLATION,
    });
  expect(await run('SELECT gate.find_organizations($1)', [member.email])).toEqual([]);
});
