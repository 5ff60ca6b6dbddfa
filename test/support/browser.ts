import { environment } from '@brunoise/server/settings';
import which from 'which';

export function chromiumOptions() {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath =
    environment().CHROMIUM_PATH ??
    names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--use-fake-device-for-media-stream'] };
}

/** Opens the app as a member who signed in on this browser earlier. */
export async function openAs(page, { token, identity }, path = '/') {
  const session = JSON.stringify({
    version: 1,
    state: { identity, locationId: identity.locations[0].id },
  });
  await page.goto('/api/health');
  await page.evaluate((items) => void Object.assign(localStorage, items), {
    'brunoise.token': token,
    'brunoise.session': session,
  });
  await page.goto(path);
}
