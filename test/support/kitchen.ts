import { randomUUID } from 'node:crypto';
import { startSession } from '@brunoise/server/auth/sessions';
import { addMember } from '@brunoise/server/members/add';
import { Locations } from '@brunoise/server/organizations/entities';
import { foundOrganization } from '@brunoise/server/organizations/found';
import { identityOf } from '@brunoise/server/organizations/identity';
import { runWork } from '@brunoise/server/work';
import { foundDemoKitchen } from '../../dev/demo/kitchen';
import { furnish } from '../../dev/demo/seed';
import { addFileBytes, createHttpBackend } from '../../src/services/httpBackend';

/** The app's own HTTP client. */
export function clientFor(serverUrl, token = null) {
  return createHttpBackend({ serverUrl, token: () => token, addFile: addFileBytes });
}

/** A member's client, with who they are and a way to upload bytes. */
async function signIn({ services, url }, member) {
  const scope = { orgId: member.org_id, member, effect: 'write' };
  const { token, identity } = await runWork(services, scope, async (work) => ({
    token: await startSession(work, member.id, 'Test'),
    identity: await identityOf(work, member),
  }));
  const client = clientFor(url, token);
  const upload = async (bytes, name = 'file') => {
    const uri = URL.createObjectURL(new Blob([bytes]));
    const sent = client.uploadMedia({ body: { uri, name, type: '' } });
    return (await sent.finally(() => URL.revokeObjectURL(uri))).file_key;
  };
  return { ...client, member, token, identity, upload };
}

/** An empty organization with a signed-in manager, chef and cook. */
export async function createKitchen(
  server,
  { timezone = 'Europe/Amsterdam', currency = 'EUR' } = {},
) {
  const orgId = randomUUID();
  const asJob = (task, effect = 'write') =>
    runWork(server.services, { orgId, member: null, effect }, task);
  const address = () => `${randomUUID()}@example.com`;
  const { member, locations } = await asJob((work) =>
    foundOrganization(work, {
      name: 'Test bistro',
      currency,
      location: 'Main kitchen',
      timezone,
      managerName: 'Test manager',
      managerEmail: address(),
    }),
  );

  const hire = async (role, location_ids = member.location_ids) =>
    signIn(
      server,
      await asJob((work) =>
        addMember(work, { role, location_ids, display_name: `Test ${role}`, email: address() }),
      ),
    );
  const addLocation = async (details = {}) => {
    const location = {
      id: randomUUID(),
      name: 'Second kitchen',
      timezone,
      day_end_hour: 0,
      ...details,
    };
    await asJob(({ db }) => db.insert(Locations, { ...location, org_id: orgId }));
    return location;
  };
  return {
    orgId,
    location: locations[0],
    manager: await signIn(server, member),
    chef: await hire('chef'),
    cook: await hire('cook'),
    hire,
    addLocation,
    asJob,
  };
}

/** The kitchen that `npm run dev` seeds. */
export async function createDemoKitchen(server) {
  const kitchen = await foundDemoKitchen(server.services);
  const { idOf } = await furnish(kitchen);
  const { manager, chef, cook } = kitchen.members;
  return {
    orgId: manager.org_id,
    location: kitchen.location,
    idOf,
    manager: await signIn(server, manager),
    chef: await signIn(server, chef),
    cook: await signIn(server, cook),
  };
}
