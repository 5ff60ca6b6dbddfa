import { clientFor } from '../support/kitchen';
import { mailedCodes } from '../support/mailedCodes';
import { button, expect } from './fixtures';

/** Gives the page Chromium's virtual authenticator. Returns a function that takes it away. */
export async function addAuthenticator(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return () => devTools.send('WebAuthn.disable');
}

/** Does what should mail a code to an address, and returns its `link` and `code`. */
export async function codeMailedBy(server, email, action) {
  const before = mailedCodes(server.mails, email).length;
  await action();
  await expect.poll(() => mailedCodes(server.mails, email).length).toBeGreaterThan(before);
  return mailedCodes(server.mails, email).at(-1);
}

export const todayHeading = (page) => page.getByRole('heading', { name: 'Today', level: 1 });

/** As `openAs`, but through the real door: a mailed link and a passkey ceremony. */
export async function signInWithPasskey(page, server, { member }, path = '/') {
  // An address of its own, since every demo kitchen on this server has the same three.
  const email = `${member.id}@example.com`;
  await server.services.database.owner.query('UPDATE members SET email = $1 WHERE id = $2', [
    email,
    member.id,
  ]);
  const removeAuthenticator = await addAuthenticator(page);
  const { link } = await codeMailedBy(server, email, () =>
    clientFor(server.url).requestCode({ body: { email } }),
  );
  await page.goto(link);
  await button(page, 'Create passkey').click();
  await expect(todayHeading(page)).toBeVisible();
  if (path !== '/') await page.goto(path);
  return removeAuthenticator;
}
