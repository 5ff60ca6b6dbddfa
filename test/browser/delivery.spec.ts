import { expect, openAs, test, text } from './fixtures';

test('the web app comes compressed, and a second visit fetches only its page', async ({
  page,
  kitchen,
}) => {
  const bundles = async () => {
    await expect(text(page, 'Test cook')).toBeVisible();
    const fetched = await page.evaluate(() =>
      performance.getEntriesByType('resource').map((entry) => entry.toJSON()),
    );
    return fetched.filter(({ name }) => name.endsWith('.js'));
  };

  await openAs(page, kitchen.cook);
  const [first] = await bundles();
  expect(first.transferSize).toBeGreaterThan(0);
  expect(first.transferSize).toBeLessThan(first.decodedBodySize / 3);

  await page.goto('/api/health');
  // The page names the current bundle, so a new release is seen at once.
  expect((await page.goto('/')).headers()['cache-control']).toMatch(/max-age=0|no-cache/);
  expect((await bundles())[0]).toMatchObject({ name: first.name, transferSize: 0 });
});
