import { randomUUID } from 'node:crypto';
import { now, onePage, Table } from './tables';

const ceremony = { challenge: 'challenge', timeout: 1 };
const requestOptions = { ...ceremony, rpId: 'localhost', userVerification: 'required' };
const creationOptions = {
  ...ceremony,
  rp: { id: 'localhost', name: 'Brunoise' },
  user: { id: 'user', name: 'user', displayName: 'User' },
  pubKeyCredParams: [],
  attestation: 'none',
  excludeCredentials: [],
  authenticatorSelection: {
    residentKey: 'required',
    requireResidentKey: true,
    userVerification: 'required',
  },
};

/** Any passkey and any code sign the tables' member in. A test refuses what should fail. */
function fakeSignIn(tables) {
  const passkeys = new Table();
  const sessions = new Table();
  const device = () => ({ device: 'iOS app', created_at: now(), last_used_at: now() });
  passkeys.put(device());
  sessions.put({ ...device(), current: true });

  const challenge = (options) => () => ({ challenge_id: randomUUID(), options });
  const admit = () => ({ ...tables.identity, token: randomUUID() });
  return {
    requestCode: () => ({}),
    beginEnrolment: challenge(creationOptions),
    finishEnrolment: admit,
    beginSignIn: challenge(requestOptions),
    finishSignIn: admit,
    signOut: () => ({}),
    listMyPasskeys: () => onePage(passkeys.all()),
    beginPasskey: challenge(creationOptions),
    addPasskey: () => passkeys.put(device()),
    removeMyPasskey: ({ params }) => remove(passkeys, params.id),
    listMySessions: () => onePage(sessions.all()),
    endMySession: ({ params }) => remove(sessions, params.id),
    listMemberPasskeys: ({ params }) =>
      onePage(params.id === tables.identity.member.id ? passkeys.all() : []),
    removeMemberPasskey: ({ params }) => remove(passkeys, params.passkey_id),
  };
}

function remove(table, id) {
  table.delete(table.need(id).id);
  return {};
}

function fakeStaff(tables) {
  const members = new Table();
  const locations = new Table();
  const joined = { invite: null, invite_expires_at: null, sessions: 1 };
  const { id: me, org_id } = members.put({ ...tables.identity.member, ...joined });
  locations.put(tables.identity.locations[0]);

  const save = (table, row) => {
    const saved = table.put(row);
    const member = members.need(me);
    Object.assign(tables.identity, {
      member,
      locations: member.location_ids.map((id) => locations.need(id)),
    });
    return saved;
  };
  return {
    listMembers: () => onePage(members.all()),
    getMember: ({ params }) => members.need(params.id),
    inviteMember: ({ body }) =>
      members.put({ ...joined, org_id, active: true, ...body, invite: 'sent', sessions: 0 }),
    updateMember: ({ params, body }) => save(members, { ...body, ...params }),
    resendInvite: ({ params }) => members.put({ ...params, invite: 'sent' }),
    withdrawInvite: ({ params }) => remove(members, params.id),
    signOutMember: ({ params }) => members.put({ ...params, sessions: 0 }),
    listLocations: () => onePage(locations.all()),
    createLocation({ body }) {
      const location = locations.put({ day_end_hour: 0, ...body });
      save(members, { id: me, location_ids: [...members.need(me).location_ids, location.id] });
      return location;
    },
    updateLocation: ({ params, body }) => save(locations, { ...body, ...params }),
    getTimeZones: () => ({ names: Intl.supportedValuesOf('timeZone') }),
  };
}

export function fakeAccounts(tables) {
  return { ...fakeSignIn(tables), ...fakeStaff(tables) };
}
