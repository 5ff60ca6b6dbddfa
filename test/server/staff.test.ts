import { describe, expect, test } from 'vitest';
import { enterBook, ingredient, setPrice } from '../support/book';
import { refused, useDoors } from '../support/doors';
import { createKitchen } from '../support/kitchen';
import { useTestServer } from '../support/server';

const server = useTestServer();
const { visitor, codes, invite, recover, attest, join, signIn } = useDoors(server);
const change = (manager, { id }, body) => manager.updateMember({ params: { id }, body });

describe('an invite', () => {
  test('is replaced by resending, and ended by withdrawing', async () => {
    const kitchen = await createKitchen(server);
    const { manager } = kitchen;
    const first = await invite(kitchen);
    expect((await manager.getMember({ params: first })).invite).toBe('sent');
    await manager.resendInvite({ params: first });
    const [, second] = await codes(first.email);
    await refused(join(first), 401);
    await visitor().beginEnrolment({ body: second });

    await manager.withdrawInvite({ params: first });
    await refused(join(second), 401);
    await refused(manager.getMember({ params: first }), 404);
    expect(await recover(first.email)).toEqual(second);

    const { member } = await join(await invite(kitchen, { email: first.email }));
    await refused(manager.resendInvite({ params: member }), 409);
    await refused(manager.withdrawInvite({ params: member }), 409);
  });

  test('that is withdrawn from someone with work assigned leaves them deactivated', async () => {
    const kitchen = await createKitchen(server);
    const { manager, location } = kitchen;
    const invited = await invite(kitchen);
    const item = {
      location_id: location.id,
      date: '2027-03-01',
      label: 'Frites',
      qty: '9',
      unit: 'kg',
    };
    await manager.createMiseItem({ body: { ...item, assignee_id: invited.id } });
    await manager.withdrawInvite({ params: invited });
    expect((await manager.getMember({ params: invited })).active).toBe(false);
    await refused(join(invited), 401);
  });

  test('follows a corrected address', async () => {
    const kitchen = await createKitchen(server);
    const mistyped = await invite(kitchen);
    const email = 'corrected@example.com';
    await change(kitchen.manager, mistyped, { email });
    await refused(join({ email, code: mistyped.code }), 401);
    expect((await join((await codes(email))[0])).member.id).toBe(mistyped.id);

    await change(kitchen.manager, mistyped, { email: 'moved@example.com' });
    expect(await codes('moved@example.com')).toEqual([]);
    expect(server.mails).toContainEqual(
      expect.objectContaining({ to: email, text: expect.stringContaining('moved@example.com') }),
    );
  });

  test('waits until an inactive member is made active', async () => {
    const kitchen = await createKitchen(server);
    const later = await invite(kitchen, { active: false });
    expect(await codes(later.email)).toEqual([]);
    await change(kitchen.manager, later, { active: true });
    expect(await codes(later.email)).toHaveLength(1);
  });

  test("is refused for a taken address or another organization's location", async () => {
    const [kitchen, other] = [await createKitchen(server), await createKitchen(server)];
    await refused(invite(kitchen, { email: kitchen.cook.member.email.toUpperCase() }), 409, {
      message: 'Test cook already has that address.',
    });
    await refused(invite(kitchen, { location_ids: [other.location.id] }), 404);
    await refused(invite(kitchen, { email: 'one@example.com, two@example.com' }), 422);
  });
});

describe('a manager', () => {
  test('changes role and locations with effect on the next request', async () => {
    const { manager, chef, addLocation } = await createKitchen(server);
    const terrace = await addLocation();
    await change(manager, chef.member, { role: 'cook', location_ids: [terrace.id, terrace.id] });
    await refused(chef.listIngredients({}), 403);
    expect(await chef.getMe({})).toMatchObject({
      member: { role: 'cook', display_name: 'Test chef', location_ids: [terrace.id] },
      locations: [terrace],
    });
  });

  test('deactivates: tokens and codes end for good, and the passkey until reactivation', async () => {
    const kitchen = await createKitchen(server);
    const cook = await join(await invite(kitchen));
    const code = await recover(cook.member.email);
    const underWay = attest(await visitor().beginEnrolment({ body: code }));

    await change(kitchen.manager, cook.member, { active: false });
    await refused(cook.getMe({}), 401);
    await refused(signIn(cook.passkey), 401, { code: 'deactivated' });
    await refused(visitor().finishEnrolment(underWay), 401);
    expect(await recover(cook.member.email)).toEqual(code);

    await change(kitchen.manager, cook.member, { active: true });
    await refused(cook.getMe({}), 401);
    await refused(join(code), 401);
    expect((await signIn(cook.passkey)).member).toEqual(cook.member);
  });

  test("signs a member out everywhere, and removes a lost phone's passkey", async () => {
    const kitchen = await createKitchen(server);
    const { manager } = kitchen;
    const phone = await join(await invite(kitchen));
    const { id } = phone.member;
    expect((await manager.getMember({ params: { id } })).sessions).toBe(1);
    await manager.signOutMember({ params: { id } });
    await refused(phone.getMe({}), 401);

    const again = await signIn(phone.passkey);
    const [passkey] = (await manager.listMemberPasskeys({ params: { id } })).items;
    await manager.removeMemberPasskey({ params: { id, passkey_id: passkey.id } });
    await refused(again.getMe({}), 401);
    await refused(signIn(phone.passkey), 404);
  });

  test.each([{ role: 'chef' }, { active: false }])(
    'who is the last cannot become %o, even as two try at once',
    async (body) => {
      const { manager, hire, orgId } = await createKitchen(server);
      await refused(change(manager, manager.member, body), 409, { code: 'last_manager' });

      let last = manager;
      for (let round = 0; round < 5; round++) {
        const both = [last, await hire('manager')];
        const tries = await Promise.allSettled(both.map((one) => change(one, one.member, body)));
        expect(tries.map(({ reason }) => reason?.status ?? 200).sort()).toEqual([200, 409]);
        last = both[tries.findIndex(({ reason }) => reason)];
      }
      const { items } = await last.listMembers({});
      expect(items.filter(({ role, active }) => role === 'manager' && active)).toMatchObject([
        { id: last.member.id, org_id: orgId },
      ]);
    },
  );
});

describe('a location', () => {
  test("is its maker's to work at, in a time zone that exists", async () => {
    const { manager, chef, location } = await createKitchen(server);
    for (const timezone of ['Mars/Olympus', '+02:00', '2027-01-01T00:00Z'])
      await refused(manager.createLocation({ body: { name: 'Bar', timezone } }), 422);
    const bar = await manager.createLocation({ body: { name: 'Bar', timezone: 'asia/kolkata' } });
    expect(bar).toMatchObject({ timezone: 'Asia/Kolkata', day_end_hour: 0 });
    expect((await manager.getTimeZones({})).names).toContain(bar.timezone);
    expect((await manager.getMe({})).locations).toMatchObject([bar, { id: location.id }]);
    expect((await chef.listLocations({})).items).toMatchObject([{ id: location.id }]);
  });

  test('brings a price due when it moves to a zone where that date has come', async () => {
    server.clock.set('2027-03-01T20:00:00Z');
    const { manager, location } = await createKitchen(server);
    const { Butter } = await enterBook(manager, { ingredients: [ingredient('Butter', '12')] });
    await setPrice(manager, Butter, '15', { effective_on: '2027-03-02' });
    await manager.updateLocation({ params: location, body: { timezone: 'Asia/Tokyo' } });
    await server.jobsDone();
    expect((await manager.getIngredient({ params: Butter })).current_price_per_base).toBe('0.015');
  });
});
