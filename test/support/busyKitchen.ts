import { randomUUID } from 'node:crypto';
import { createLocation } from '@brunoise/server/organizations/locations';
import { runWork } from '@brunoise/server/work';
import sharp from 'sharp';
import { softwarePasskey } from '../../dev/app/authenticator';
import { createDemoKitchen } from './kitchen';

export const MONEY = /price|cost|margin/i;

export const idsIn = (value) =>
  JSON.stringify(value).match(/[\da-f]{8}(-[\da-f]{4}){4}[\da-f]{8}/g) ?? [];

/** Runs a task inside a transaction, and undoes whatever it did. */
export async function rolledBack(db, task) {
  await db.query('SAVEPOINT trial');
  return task(db).finally(() => db.query('ROLLBACK TO trial'));
}

/** All that a connection can read, by table, for whichever tables and views the catalogue holds. */
export async function everyRow(db) {
  const tables = await db.query(
    `SELECT relname FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm') ORDER BY 1`,
  );
  const found = {};
  for (const { relname } of tables)
    found[relname] = (await db.query(`SELECT to_jsonb(t) AS row FROM ${relname} t`)).map(
      ({ row }) => row,
    );
  return found;
}

async function idsOf(server, orgId, locationId) {
  const all = Object.values(await everyRow(server.services.database.owner)).flat();
  const local = all.filter((row) => row.location_id === locationId);
  return {
    idsOfOrganization: new Set(idsIn(all.filter((row) => row.org_id === orgId))),
    idsOfLocation: new Set([locationId, ...local.map((row) => row.id ?? row.key)]),
  };
}

const first = async (page) => (await page).items[0];

/** A price list with one line applied and one pending. */
async function importPrices(server, chef, product) {
  const list = `Code,Product,Pack,Price\n${product.supplier_code},${product.description},1 kg,15.00\nZ9,Sundries,1 kg,2.00\n`;
  const key = await chef.upload(list, 'prices.csv');
  const { id } = await chef.createImport({
    body: { kind: 'pricelist', file_keys: [key], supplier_id: product.supplier_id },
  });
  await server.jobsDone();
  await chef.chooseImportColumns({
    params: { id },
    body: { roles: ['code', 'description', 'pack', 'price'] },
  });
  await server.jobsDone();
  const [applied, pending] = (await chef.listImportLines({ params: { id } })).items;
  await chef.updateImportLine({
    params: { id, line_id: applied.id },
    body: { decision: 'accept' },
  });
  await chef.applyImport({ params: { id }, body: {} });
  return { id, key, lineId: pending.id };
}

/** The demo kitchen with a row in every table, a second location, and one real record of each kind. */
export async function createBusyKitchen(server) {
  server.clock.set('2027-03-10T12:00:00Z');
  const demo = await createDemoKitchen(server);
  const { manager, chef, cook, location, orgId, idOf } = demo;
  const here = { location_id: location.id };

  const terrace = await runWork(server.services, { orgId, member: null, effect: 'write' }, (work) =>
    createLocation(work, { name: 'Terrace', timezone: 'UTC' }),
  );
  const invited = await manager.inviteMember({
    body: {
      email: 'invited@example.com',
      display_name: 'Invited cook',
      role: 'cook',
      location_ids: [location.id],
    },
  });
  const { challenge_id, options } = await manager.beginPasskey({});
  const credential = softwarePasskey(randomUUID()).attest(options, {
    origin: server.services.settings.PUBLIC_URL,
  });
  const passkey = await manager.addPasskey({ body: { challenge_id, credential } });
  await cook.saveDeviceToken({ body: { token: 'device', platform: 'ios' } });

  const supplier = await chef.createSupplier({ body: { name: 'Creamery' } });
  const product = await chef.createSupplierProduct({
    body: {
      supplier_id: supplier.id,
      ingredient_id: idOf('Butter'),
      supplier_code: 'B1',
      description: 'Butter',
      pack_qty: '1',
      pack_unit: 'kg',
    },
  });
  const priceList = await importPrices(server, chef, product);

  const miseItem = await first(cook.listMiseItems({ query: here }));
  await cook.untickMiseItem({ params: miseItem, body: { tick_ids: [randomUUID()] } });
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } });
  const waste = await cook.logWaste({
    body: {
      ...here,
      id: randomUUID(),
      ingredient_id: idOf('Butter'),
      qty: '100',
      unit: 'g',
      reason: 'spoiled',
      logged_at: server.clock.now().toISOString(),
      photo_key: await cook.upload(await picture.jpeg().toBuffer()),
    },
  });
  await server.jobsDone();

  return {
    ...demo,
    ...(await idsOf(server, orgId, location.id)),
    terrace,
    invited,
    passkey,
    credential,
    product,
    priceList,
    miseItem,
    waste,
    session: await first(manager.listMySessions({})),
    price: await first(chef.listPrices({ params: { id: idOf('Butter') } })),
    alert: await first(chef.listPriceAlerts({})),
    check: (await cook.listChecks({ query: here })).items.find(({ kind }) => kind === 'check'),
  };
}
