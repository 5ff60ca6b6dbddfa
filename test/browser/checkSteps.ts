import sharp from 'sharp';
import { zoneAtNoon } from '../support/checks';
import { createKitchen } from '../support/kitchen';
import { button, expect, test as base } from './fixtures';

/** The kitchen is at midday, and mostly in another zone than the browser. */
export const test = base.extend({
  kitchen: async ({ server }, use) => use(await createKitchen(server, { timezone: zoneAtNoon() })),
});

export async function addPhoto(page) {
  const create = { width: 640, height: 480, channels: 3, background: '#9cc' };
  const buffer = await sharp({ create }).png().toBuffer();
  await button(page, 'Add photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Library').click();
  await (await chooser).setFiles({ name: 'fridge.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Remove photo')).toBeVisible();
}
