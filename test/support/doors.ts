import { randomUUID } from 'node:crypto';
import { beforeEach, expect } from 'vitest';
import { softwarePasskey } from '../../dev/app/authenticator';
import { clientFor } from './kitchen';
import { mailedCodes } from './mailedCodes';

export const refused = (call, status = 401, more = {}) =>
  expect(call).rejects.toMatchObject({ status, ...more });
export const inMinutes = (minutes) => Date.now() + minutes * 60_000;
export const inDays = (days) => inMinutes(days * 24 * 60);

/** The ways into a test server, walked with software passkeys. */
export function useDoors(server) {
  // Every test comes from one address, and together they would pass its limit.
  beforeEach(() => server.services.database.owner.query('DELETE FROM gate.rate_limits'));

  const visitor = () => clientFor(server.url);
  const on = (more) => ({ origin: server.services.settings.PUBLIC_URL, ...more });
  const codes = async (email) => {
    await server.jobsDone();
    return mailedCodes(server.mails, email);
  };

  const doors = {
    visitor,
    codes,
    /** A new member, with the `code` that they were mailed. */
    async invite({ manager, location }, more = {}) {
      const email = `${randomUUID()}@example.com`;
      const body = { email, display_name: 'New cook', role: 'cook', location_ids: [location.id] };
      const member = await manager.inviteMember({ body: { ...body, ...more } });
      return { ...member, ...(await codes(member.email)).at(-1) };
    },
    async recover(email) {
      await visitor().requestCode({ body: { email } });
      return (await codes(email)).at(-1);
    },
    /** A new passkey, and its answer to a challenge. */
    attest({ challenge_id, options }, circumstances) {
      const passkey = softwarePasskey(randomUUID());
      return {
        passkey,
        body: { challenge_id, credential: passkey.attest(options, on(circumstances)) },
      };
    },
    async join(code, circumstances) {
      const { passkey, body } = doors.attest(
        await visitor().beginEnrolment({ body: code }),
        circumstances,
      );
      const admitted = await visitor().finishEnrolment({ body });
      return { ...clientFor(server.url, admitted.token), ...admitted, passkey };
    },
    /** A passkey's answer to a new challenge. */
    async assert(passkey, circumstances, changedOptions) {
      const { challenge_id, options } = await visitor().beginSignIn({ body: {} });
      return {
        challenge_id,
        credential: passkey.assert({ ...options, ...changedOptions }, on(circumstances)),
      };
    },
    async signIn(...ceremony) {
      const admitted = await visitor().finishSignIn({ body: await doors.assert(...ceremony) });
      return { ...clientFor(server.url, admitted.token), ...admitted };
    },
  };
  return doors;
}
