import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { demoSeed, softwarePasskey } from '../../dev/app/authenticator';
import { foundDemoKitchen } from '../../dev/demo/kitchen';
import { enrolTestLogins } from '../../dev/demo/logins';
import { inDays, inMinutes, refused, useDoors } from '../support/doors';
import { createKitchen } from '../support/kitchen';
import { useTestServer } from '../support/server';

const server = useTestServer();
const { visitor, codes, invite, recover, attest, join, assert, signIn } = useDoors(server);
const sql = (...query) => server.services.database.owner.query(...query);
const guess = (email) => refused(visitor().beginEnrolment({ body: { email, code: 'wrong' } }));

let kitchen;
beforeAll(async () => void (kitchen = await createKitchen(server)));

describe('a code', () => {
  test('registers one passkey, which is announced and signs in', async () => {
    const invited = await invite(kitchen);
    const second = attest(await visitor().beginEnrolment({ body: invited }));
    const { passkey, member, organization } = await join(invited);
    expect(member).toMatchObject({
      id: invited.id,
      role: 'cook',
      location_ids: [kitchen.location.id],
    });
    expect(organization.name).toBe('Test bistro');
    expect((await signIn(passkey)).member).toEqual(member);

    await refused(join(invited));
    await refused(visitor().finishEnrolment(second));
    await server.jobsDone();
    expect(server.mails.at(-1)).toMatchObject({
      to: invited.email,
      subject: expect.stringContaining('new passkey'),
    });
  });

  test('forgives case, spaces and look-alike letters, but not another address', async () => {
    const [{ email, code }, other] = [await invite(kitchen), await invite(kitchen)];
    await refused(join({ email: other.email, code }));
    const typed = code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l');
    expect((await join({ email: ` ${email.toUpperCase()}`, code: typed })).member.email).toBe(
      email,
    );
  });

  test('lasts 7 days as an invite and 15 minutes for recovery', async () => {
    const invited = await invite(kitchen);
    const recovery = await recover(invited.email);
    for (const [body, stillGood, tooLate] of [
      [recovery, inMinutes(14), inMinutes(15)],
      [invited, inDays(6.99), inDays(7)],
    ]) {
      server.clock.set(stillGood);
      await visitor().beginEnrolment({ body });
      server.clock.set(tooLate);
      await refused(visitor().beginEnrolment({ body }));
    }
  });

  test('is refused as the sixth guess, also when the others came at once', async () => {
    const invited = await invite(kitchen);
    await Promise.all([1, 2, 3, 4].map(() => guess(invited.email)));
    await visitor().beginEnrolment({ body: invited });
    await guess(invited.email);
    await refused(join(invited));
    expect((await kitchen.manager.getMember({ params: invited })).invite).toBe('expired');

    await join(await recover(invited.email));
    expect((await kitchen.manager.getMember({ params: invited })).invite).toBeNull();
  });

  test('is mailed three times an hour, with the same reply for any address', async () => {
    const { email } = (await kitchen.hire('cook')).member;
    const ask = async (address) => {
      const response = await fetch(`${server.url}/api/auth/code`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ email: address }),
      });
      expect([response.status, await response.json()]).toEqual([202, {}]);
    };
    await Promise.all([email, email, email, email, email, 'nobody@example.com'].map(ask));
    expect(await codes(email)).toHaveLength(3);
    expect(await codes('nobody@example.com')).toEqual([]);

    server.clock.set(inMinutes(61));
    await ask(email);
    expect(await codes(email)).toHaveLength(4);
  });

  test('opens only its own organization, where an address is in two', async () => {
    const elsewhere = await createKitchen(server);
    const here = await invite(kitchen);
    const there = await invite(elsewhere, { email: here.email, role: 'chef' });
    for (let press = 0; press < 6; press++) await visitor().beginEnrolment({ body: here });
    const [cook, chef] = [await join(here), await join(there)];
    expect((await signIn(cook.passkey)).member).toMatchObject({
      org_id: kitchen.orgId,
      role: 'cook',
    });
    expect((await signIn(chef.passkey)).member).toMatchObject({
      org_id: elsewhere.orgId,
      role: 'chef',
    });

    await recover(here.email);
    const recovered = await Promise.all(
      (await codes(here.email)).slice(2).map((code) => join(code)),
    );
    expect(recovered.map(({ member }) => member.id).sort()).toEqual([here.id, there.id].sort());
  });
});

describe('a passkey', () => {
  let cook;
  beforeEach(async () => void (cook = await join(await invite(kitchen))));

  test('is asked to be discoverable and to verify its user', async () => {
    const creation = await visitor().beginEnrolment({ body: await invite(kitchen) });
    expect(creation.options.authenticatorSelection).toMatchObject({
      residentKey: 'required',
      userVerification: 'required',
    });
  });

  test.each([
    ['from a wrong origin', { origin: 'https://kitchen.example.net' }],
    ['without user verification', { userVerified: false }],
  ])('is refused %s', async (_, circumstances) => {
    await refused(signIn(cook.passkey, circumstances));
    const invited = await invite(kitchen);
    await refused(join(invited, circumstances));
    expect((await join(invited)).member.id).toBe(invited.id);
  });

  test('that is unknown gets 404', () => refused(signIn(softwarePasskey('stranger')), 404));

  test('works only under the domain that it was enrolled under', async () => {
    const demo = await foundDemoKitchen(server.services);
    await enrolTestLogins(demo);
    const passkey = softwarePasskey(demoSeed('chef'));
    expect((await signIn(passkey)).member).toEqual(demo.members.chef);
    await refused(signIn(passkey, {}, { rpId: 'example.net' }));
    await sql(`UPDATE passkeys SET domain = 'example.net' WHERE credential_id = $1`, [passkey.id]);
    await refused(signIn(passkey), 404);
  });

  test('that counts signatures is refused when its count goes back', async () => {
    const { passkey } = await join(await invite(kitchen));
    await sql('UPDATE passkeys SET counter = 7 WHERE credential_id = $1', [passkey.id]);
    await refused(signIn(passkey));
  });

  test('answers a challenge once, within five minutes', async () => {
    const body = await assert(cook.passkey);
    const twice = await Promise.allSettled([1, 2].map(() => visitor().finishSignIn({ body })));
    expect(twice.map(({ reason }) => reason?.status ?? 200).sort()).toEqual([200, 401]);

    const late = await assert(cook.passkey);
    server.clock.set(inMinutes(5));
    await refused(visitor().finishSignIn({ body: late }));
  });

  test("spends the challenge with another key's signature", async () => {
    const body = await assert(cook.passkey);
    const altered = structuredClone(body);
    altered.credential.response.signature = (
      await assert(softwarePasskey('other'))
    ).credential.response.signature;
    await refused(visitor().finishSignIn({ body: altered }));
    await refused(visitor().finishSignIn({ body }));
  });

  test('is added only by the session that asked, on a challenge meant for that', async () => {
    const challenge = await cook.beginPasskey({});
    expect(challenge.options.excludeCredentials).toMatchObject([{ id: cook.passkey.id }]);
    await refused(kitchen.chef.addPasskey(attest(challenge)));
    await refused(cook.addPasskey(attest(challenge)));
    await refused(visitor().finishEnrolment(attest(await cook.beginPasskey({}))));

    const second = attest(await cook.beginPasskey({}));
    await cook.addPasskey(second);
    expect((await signIn(second.passkey)).member).toEqual(cook.member);
  });

  test('takes its sessions with it, except the one that removes it', async () => {
    const first = await join(await invite(kitchen));
    const second = await signIn(first.passkey);
    const [params] = (await first.listMyPasskeys({})).items;
    await refused(kitchen.manager.removeMyPasskey({ params }), 404);
    await second.removeMyPasskey({ params });
    await refused(first.getMe({}));
    await refused(signIn(first.passkey), 404);
    expect((await second.listMyPasskeys({})).items).toEqual([]);
  });
});

describe('a token', () => {
  test('ends after 30 idle days', async () => {
    const chef = await kitchen.hire('chef');
    for (const day of [29, 58]) {
      server.clock.set(inDays(day));
      await chef.getMe({});
    }
    server.clock.set(inDays(88.01));
    await refused(chef.getMe({}));
  });

  test('is ended by sign-out, or from another device of its member', async () => {
    const phone = await join(await invite(kitchen));
    const desk = await signIn(phone.passkey);
    const tablet = await signIn(phone.passkey);
    await tablet.signOut({});
    await refused(tablet.getMe({}));

    const { items } = await desk.listMySessions({});
    expect(items.map(({ current }) => current)).toEqual([true, false]);
    await refused(kitchen.manager.endMySession({ params: items[1] }), 404);
    await desk.endMySession({ params: items[1] });
    await refused(phone.getMe({}));
  });
});
