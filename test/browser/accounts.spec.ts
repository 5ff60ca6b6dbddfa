import { clientFor } from '../support/kitchen';
import { button, expect, expectAccessible, field, openAs, sheet, test, text } from './fixtures';
import { addAuthenticator, codeMailedBy, signInWithPasskey, todayHeading } from './passkeys';

async function openFromMenu(page, place) {
  await button(page, 'Menu').click();
  await button(sheet(page), place).click();
}

async function confirm(page, label, confirmLabel = label) {
  await button(page, label).first().click();
  await button(sheet(page), confirmLabel).click();
}

test('a cook is invited, joins, signs out and in, recovers and is deactivated', async ({
  page,
  browser,
  server,
  kitchen,
}) => {
  const email = 'line+cook@example.com';
  const office = await browser.newPage();
  await openAs(office, kitchen.manager, '/staff');
  await button(office, 'Invite').click();
  await field(office, 'Name').fill('Line cook');
  await field(office, 'E-mail address').fill('Line+Cook@example.com');
  await expectAccessible(office);
  const { link } = await codeMailedBy(server, email, () => button(office, 'Send invite').click());
  await expect(button(office, /^Line cook/)).toContainText(/invite/i);
  await expectAccessible(office);

  const losePhone = await addAuthenticator(page);
  await page.goto(link);
  await expect(field(page, 'E-mail address')).toHaveValue(email);
  await expectAccessible(page);
  await button(page, 'Create passkey').click();
  await expect(todayHeading(page)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Recipes' })).toHaveCount(0);

  await openFromMenu(page, 'Profile');
  await confirm(page, 'Sign out');
  await button(page, 'Sign in with passkey').click();
  await expect(todayHeading(page)).toBeVisible();

  const lost = clientFor(server.url, await page.evaluate(() => localStorage['brunoise.token']));
  await losePhone();
  await page.evaluate(() => localStorage.clear());
  await addAuthenticator(page);
  await page.goto('/');
  await button(page, 'Sign in with passkey').click();
  await expect(text(page, 'Ask your manager for an invite')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'New or lost phone').click();
  await field(page, 'E-mail address').fill(email);
  await expectAccessible(page);
  const { code } = await codeMailedBy(server, email, () => button(page, 'Send code').click());
  await field(page, 'Code').fill('not the code');
  await button(page, 'Create passkey').click();
  await expect(text(page, 'That code is wrong')).toBeVisible();
  await field(page, 'Code').fill(code.toLowerCase());
  await button(page, 'Create passkey').click();

  await openFromMenu(page, 'Profile');
  await expect(button(page, /^Remove passkey/)).toHaveCount(2);
  await expectAccessible(page);
  await lost.getMe({});
  await confirm(page, /^Remove passkey/, 'Remove');
  await expect(button(page, /^Remove passkey/)).toHaveCount(1);
  await expect(lost.getMe({})).rejects.toMatchObject({ status: 401 });

  await button(office, /^Line cook/).click();
  await expect(text(office, 'Signed in on 1 device')).toBeVisible();
  await expectAccessible(office);
  await confirm(office, 'Deactivate');
  await expect(button(office, 'Reactivate')).toBeVisible();
  await office.close();

  await page.reload();
  await expect(text(page, 'You were signed out')).toBeVisible();
  await button(page, 'Sign in with passkey').click();
  await expect(text(page, 'Your account has been deactivated')).toBeVisible();
});

test("an invite opened on a colleague's phone takes it over, and asks for a location", async ({
  page,
  server,
  kitchen: { manager, chef, location },
}) => {
  const terrace = await manager.createLocation({ body: { name: 'Terrace', timezone: 'UTC' } });
  const body = {
    email: 'relief@example.com',
    display_name: 'Relief cook',
    role: 'cook',
    location_ids: [location.id, terrace.id],
  };
  const { link } = await codeMailedBy(server, body.email, () => manager.inviteMember({ body }));
  await addAuthenticator(page);
  await openAs(page, chef, link);
  await expect(text(page, 'Test chef is signed in on this device')).toBeVisible();
  await button(page, 'Create passkey').click();

  await expect(text(page, 'Where are you working?')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Terrace').click();
  await expect(todayHeading(page)).toBeVisible();
  await expect(chef.getMe({})).rejects.toMatchObject({ status: 401 });

  await page.goto('/ingredients');
  await expect(todayHeading(page)).toBeVisible();
  await openFromMenu(page, 'Profile');
  await expect(button(page, /^Terrace/)).toContainText('Working here');
  await button(page, 'Main kitchen').click();
  await expect(button(page, /^Main kitchen/)).toContainText('Working here');
});

test('a second passkey is added, and signing out needs no connection', async ({
  page,
  context,
  server,
  kitchen,
}) => {
  const putAway = await signInWithPasskey(page, server, kitchen.chef, '/profile');
  await button(page, 'Add passkey').click();
  await expect(text(page, 'This device already has your passkey')).toBeVisible();
  await putAway();
  await addAuthenticator(page);
  await button(page, 'Add passkey').click();
  await expect(text(page, 'Not used yet')).toBeVisible();

  await context.setOffline(true);
  await confirm(page, 'Sign out');
  await button(page, 'Sign in with passkey').click();
  await expect(text(page, 'Needs connection')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /brunoise\.token|Test chef/,
  );
  await context.setOffline(false);
  await button(page, 'Retry').click();
  await expect(todayHeading(page)).toBeVisible();
});

test('a manager changes the settings and adds a late kitchen', async ({
  page,
  kitchen: { manager },
}) => {
  await openAs(page, manager, '/settings');
  await field(page, 'Alert threshold').fill('51');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a number from 1 to 50')).toBeVisible();
  await expectAccessible(page);
  for (const [typed, saved] of [
    ['4,5', '4.5'],
    ['3', '3'],
  ]) {
    await field(page, 'Alert threshold').fill(typed);
    await button(page, 'Save').click();
    await expect
      .poll(() => manager.getSettings({}))
      .toMatchObject({ alert_threshold_pct: saved, vat_chosen: false });
    await expect(button(page, 'Save')).toBeEnabled();
  }

  await button(page, 'Add location').click();
  await field(page, 'Name').fill('Night bar');
  await button(page, /^Time zone/).click();
  await field(page, 'Search').fill('new york');
  await button(page, 'America/New York').click();
  await button(page, /^The day ends at/).click();
  await button(page, '03:00').click();
  await button(sheet(page), 'Save').click();
  await expect(button(page, /^Night bar/)).toContainText('America/New York Day ends at 03:00');
  await expect(field(page, 'Alert threshold')).toHaveValue('3');
});
