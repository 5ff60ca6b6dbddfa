import { dish, enterBook, ingredient } from '../support/book';
import { button, expect, expectAccessible, field, openAs, sheet, test, text } from './fixtures';
import { addressesIn, ROUTES } from './routes';

test.use({ viewport: { width: 360, height: 740 } });

/** Words and controls that reach past a side of the window, but for strips that scroll. */
const overflowing = (page) =>
  page.locator('[dir=auto], button, input').evaluateAll((elements) => {
    const inStrip = (element) =>
      element &&
      (globalThis.getComputedStyle(element).overflowX === 'auto' || inStrip(element.parentElement));
    return elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < 0 || right > globalThis.innerWidth) && !inStrip(element);
      })
      .map((element) => element.outerHTML);
  });

async function expectFinished(page) {
  await expect(page.getByRole('main')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page.getByText('Loading', { exact: true })).toHaveCount(0);
  await expect(button(page, 'Retry'), page.url()).toHaveCount(0);
  const heading = await page.getByRole('heading').first().innerText();
  await expect(page).toHaveTitle(`${heading} · Brunoise`);
  expect(await overflowing(page), page.url()).toEqual([]);
  await expectAccessible(page);
}

test('every screen loads, has a title, fits a small phone and is accessible', async ({
  page,
  demo,
}) => {
  test.slow();
  const addressOf = await addressesIn(demo);
  const visit = async (route) => {
    const address = addressOf(route);
    await page.goto(address);
    await expectFinished(page);
    expect(new URL(page.url()).pathname).toBe(address.split('?')[0]);
  };

  await visit('/sign-in');
  await openAs(page, demo.manager);
  for (const route of ROUTES) {
    // A member at work cannot open these two. accounts.spec.ts picks a location.
    if (!['/sign-in', '/pick-location'].includes(route)) await visit(route);
  }
});

test('a long word wraps, and leaves the figure beside it in view', async ({ page, kitchen }) => {
  const name = 'Rinderfiletspitzengeschnetzeltespfannengericht';
  const book = await enterBook(kitchen.chef, {
    ingredients: [ingredient(name)],
    recipes: [dish(`${name}e`, [{ ingredient: name, qty: '100', unit: 'g' }])],
  });
  for (const address of ['/overview', `/recipes/${book[`${name}e`].id}`]) {
    await openAs(page, kitchen.chef, address);
    await expectFinished(page);
  }
});

test('a wrong address leads home, signed in or not', async ({ page, kitchen }) => {
  await page.goto('/no/such/page');
  await button(page, 'Go to sign-in').click();
  await expect(page).toHaveURL('/sign-in');

  await openAs(page, kitchen.cook, '/no/such/page');
  await button(page, 'Go to Today').click();
  await expect(page).toHaveTitle('Today · Brunoise');
});

test('a screen that crashes says so, and works again after Retry', async ({ context, kitchen }) => {
  // Not the usual page, which fails a test for the error that React logs.
  const page = await context.newPage();
  await kitchen.chef.createSupplier({ body: { name: 'Dairy' } });
  await openAs(page, kitchen.chef, '/suppliers');
  await expect(button(page, /^Dairy/)).toBeVisible();
  await page.evaluate(() => {
    Object.defineProperty(globalThis.document, 'title', {
      configurable: true,
      set() {
        throw new Error('Broken on purpose');
      },
    });
  });
  await button(page, /^Dairy/).click();
  await expect(text(page, 'This screen stopped working')).toBeVisible();

  await page.evaluate(() => delete globalThis.document.title);
  await expectAccessible(page);
  await button(page, 'Retry').click();
  await expectFinished(page);
});

test('the keyboard goes into a sheet, stays in it and comes back out', async ({
  page,
  kitchen,
}) => {
  await openAs(page, kitchen.manager, '/staff');
  const opener = button(page, 'Invite');
  await opener.press('Enter');
  await expect(sheet(page).locator(':focus')).toHaveCount(1);
  await button(sheet(page), 'Close').press('Shift+Tab');
  await expect(sheet(page).locator('button:focus')).toHaveCSS('outline-style', 'solid');
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();

  await opener.press('Space');
  await page.getByRole('radio', { name: 'Chef' }).press('Space');
  await expect(page.getByRole('radio', { name: 'Chef' })).toBeChecked();
  await page.mouse.click(5, 5);
  await expect(button(page, 'Keep editing')).toBeVisible();
});

test('Tab follows the order of a list after a search', async ({ page, kitchen }) => {
  const names = ['Apples', 'Butter', 'Cream', 'Dill'];
  await enterBook(kitchen.chef, {
    ingredients: names.map((name) => ingredient(name)),
    recipes: [],
  });
  await openAs(page, kitchen.chef, '/ingredients');
  await field(page, 'Search').fill('Cream');
  await expect(button(page, /^Apples/)).toHaveCount(0);
  await field(page, 'Search').clear();

  await button(page, /^Apples/).focus();
  for (const name of names.slice(1)) {
    await page.keyboard.press('Tab');
    await expect(page.locator(':focus')).toContainText(name);
  }
});
