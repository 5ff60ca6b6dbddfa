import { test as base, expect } from '@playwright/test';
import axe from 'axe-core';
import { createDemoKitchen, createKitchen } from '../support/kitchen';
import { startProduction } from '../support/production';

export { openAs } from '../support/browser';
export { expect };

/** The browser's own line for a refused or unsent request, which tests provoke. */
const NETWORK_LINE = /^Failed to load resource/;

export const test = base.extend({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await startProduction();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  kitchen: async ({ server }, use) => use(await createKitchen(server)),
  demo: async ({ server }, use) => use(await createDemoKitchen(server)),
  async page({ page }, use) {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on('console', (line) => {
      if (['error', 'warning'].includes(line.type()) && !NETWORK_LINE.test(line.text()))
        complaints.push(line.text());
    });
    await use(page);
    expect(complaints, 'console errors and warnings').toEqual([]);
  },
});

/** Screens under the one in view stay in the page, so these look only at what is visible. */
export const text = (scope, words) => scope.getByText(words).filter({ visible: true }).first();
export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const sheet = (page) => page.getByRole('dialog').last();

export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ resultTypes: ['violations'] }),
  );
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect(
    serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    page.url(),
  ).toEqual([]);
}
