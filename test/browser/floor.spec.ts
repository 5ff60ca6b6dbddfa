import { addDays } from '@brunoise/core/schedule/dates';
import { enterBook, ingredient, sub } from '../support/book';
import { plan, tick, todayAt, wasteOf } from '../support/floor';
import { button, expect, expectAccessible, field, openAs, sheet, test, text } from './fixtures';

const MONEY = /cost|price|margin|€/i;

const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const box = (page, label) => page.getByRole('checkbox', { name: label });

/** Opens the app, and waits until it has what it keeps for use offline. */
async function openPrepared(page, member, path) {
  const fetched = ['recipes', 'ingredients', 'cooking-book'].map(async (list) =>
    (await page.waitForResponse(new RegExp(`/api/floor/${list}`))).finished(),
  );
  await Promise.all([openAs(page, member, path), ...fetched]);
}

test('acceptance 9: a cook sees quantities, and no screen or reply holds money', async ({
  page,
  demo,
}) => {
  const replies = [];
  page.on('response', (reply) => {
    if (/\/api\/(?!health)/.test(reply.url())) replies.push(reply.text().catch(() => ''));
  });
  const expectShown = async (words) => {
    await expect(text(page, words)).toBeVisible();
    expect(await page.locator('#root').textContent()).not.toMatch(MONEY);
    await expectAccessible(page);
  };
  await openPrepared(page, demo.cook);
  await expectShown('3 of 8 done');
  await tab(page, 'Waste').click();
  await expectShown('800 g');
  await tab(page, 'Mise en place').click();
  await expectShown('For Demo chef');

  await button(page, 'Cook Red wine sauce').click();
  await expect(field(page, 'Portions')).toHaveValue('48');
  await expect(text(page, '240 g')).toBeVisible();
  await button(page, /^Demi-glace/).click();
  await button(page, /^Veal stock/).click();
  await field(page, 'Portions').fill('4');
  await expectShown('833 g');
  await button(page, 'Start cooking').click();
  await expectShown('Soften the sliced shallots');

  const received = (await Promise.all(replies)).join();
  expect(received).toContain('Veal bones');
  expect(received).not.toMatch(MONEY);
});

test('acceptance 10: waste logged offline is pending, then syncs with its own time', async ({
  page,
  context,
  kitchen,
}) => {
  await enterBook(kitchen.chef, { ingredients: [ingredient('Butter', '12')] });
  await openPrepared(page, kitchen.cook);
  await context.setOffline(true);
  await tab(page, 'Waste').click();
  await expect(text(page, 'No waste logged')).toBeVisible();

  await button(page, 'Log waste').click();
  await button(page, /^Butter/).click();
  await field(page, 'Quantity').fill('300');
  await page.getByRole('radio', { name: 'Spoiled' }).click();
  await expectAccessible(page);
  const before = Date.now();
  await button(sheet(page), 'Log waste').click();
  await expect(button(page, /^Butter.*Spoiled 300 g Pending$/)).toBeVisible();
  const after = Date.now();

  await context.setOffline(false);
  await expect(button(page, /^Butter.*Spoiled 300 g$/)).toBeVisible();
  const { items } = await kitchen.cook.listWaste({ query: { location_id: kitchen.location.id } });
  expect(items).toMatchObject([{ qty: '300', unit: 'g', reason: 'spoiled' }]);
  expect(Date.parse(items[0].logged_at)).toBeGreaterThanOrEqual(before);
  expect(Date.parse(items[0].logged_at)).toBeLessThan(after);
});

test('acceptance 11: "Copy yesterday" copies the items unticked', async ({ page, kitchen }) => {
  const date = addDays(todayAt(kitchen), -1);
  await tick(kitchen.cook, await plan(kitchen, 'Dice shallots', { date }));
  await plan(kitchen, 'Wash leaves', { date });
  await openAs(page, kitchen.chef, '/mise');
  await expect(text(page, 'Nothing to prepare yet')).toBeVisible();

  await button(page, 'Copy yesterday').click();
  await expect(box(page, 'Dice shallots')).not.toBeChecked();
  await button(page, 'Copy yesterday').click();
  await expect(text(page, 'Nothing more to copy')).toBeVisible();
  await expect(text(page, '0 of 2 done')).toBeVisible();

  await button(page, 'Day before').click();
  await expect(box(page, 'Dice shallots')).toBeChecked();
  await tab(page, 'Today').click();
  await button(page, /0 of 2 done/).click();
  await expect(box(page, 'Dice shallots')).not.toBeChecked();
});

test('a chef adds, drags, edits and deletes items', async ({ page, kitchen }) => {
  const { Stock } = await enterBook(kitchen.chef, { recipes: [sub('Stock', [])] });
  await plan(kitchen, 'Dice shallots');
  await plan(kitchen, 'Wash leaves');
  const saved = async () =>
    (await kitchen.cook.listMiseItems({ query: { location_id: kitchen.location.id } })).items;
  await openAs(page, kitchen.chef, '/mise');

  await button(page, 'Add item').click();
  await button(page, 'Recipe: No recipe').click();
  await button(page, 'Stock').click();
  await button(page, 'Who: Anyone').click();
  await button(page, 'Test cook').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(box(page, 'Stock 1 batch For Test cook')).toBeVisible();

  await button(page, 'Edit list').click();
  await expectAccessible(page);
  await button(page, 'Reorder Stock').hover();
  const top = await button(page, 'Reorder Dice shallots').boundingBox();
  await page.mouse.down();
  await page.mouse.move(top.x + top.width / 2, top.y, { steps: 30 });
  await page.mouse.up();
  await expect.poll(saved).toMatchObject([{ recipe_id: Stock.id }, { label: 'Dice shallots' }, {}]);

  await button(page, /^Dice shallots/).click();
  await field(page, 'Quantity').fill('1,5');
  await button(page, 'Save').click();
  await button(page, /^Wash leaves/).click();
  await button(page, 'Delete item').click();
  await button(page, 'Delete').click();
  await expect.poll(saved).toMatchObject([{ label: 'Stock' }, { qty: '1.5' }]);
});

test("a manager's total says when it leaves an entry out", async ({ page, kitchen }) => {
  const book = await enterBook(kitchen.chef, {
    ingredients: [ingredient('Butter', '12'), ingredient('Saffron')],
  });
  for (const item of [book.Butter, book.Saffron])
    await kitchen.cook.logWaste({ body: wasteOf(kitchen, item) });
  await openAs(page, kitchen.manager, '/waste');
  await expect(text(page, 'at least €3.60')).toBeVisible();
  await expect(text(page, '1 entry has no cost')).toBeVisible();

  await button(page, /^Saffron/).click();
  await expectAccessible(page);
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('€3.60', { exact: true })).toHaveCount(2);
});

test('offline, a recipe that was never opened is cooked, and its timer rings elsewhere', async ({
  page,
  context,
  demo,
}) => {
  await page.clock.install();
  await openPrepared(page, demo.cook);
  await context.setOffline(true);
  await button(page, /^Cooking mode/).click();
  await field(page, 'Search').fill('steak fr');
  await button(page, /^Steak frites/).click();
  await button(page, 'More: Portions').click();
  await expect(text(page, '400 g')).toBeVisible();

  await button(page, 'Start cooking').click();
  await button(page, 'Next').click();
  await button(page, 'Start timer 4:00').click();
  await button(page, 'Next').click();
  await expect(text(page, 'Steak frites, step 2')).toBeVisible();
  await button(page, 'Back').click();
  await page.clock.fastForward('04:00');
  await expect(text(page, 'Time is up')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await page.reload();
  await button(page, 'Stop timer: Steak frites, step 2').click();
  await expect(page.getByText('Time is up')).toHaveCount(0);
});

test('cooking mode holds a wake lock, and works in a browser that refuses one', async ({
  page,
  kitchen,
}) => {
  await enterBook(kitchen.chef, { recipes: [sub('Stock', [])] });
  await page.addInitScript(() => {
    const events = (globalThis.wakeEvents = []);
    navigator.wakeLock.request = async () => {
      if (events.push('asked') > 1) throw new DOMException('Refused', 'NotAllowedError');
      return { release: () => events.push('released') };
    };
  });
  await openAs(page, kitchen.cook, '/cook');
  for (let visit = 0; visit < 2; visit += 1) {
    await button(page, /^Stock/).click();
    await expect(text(page, 'No steps are written for this recipe.')).toBeVisible();
    await button(page, 'Back').click();
  }
  expect(await page.evaluate(() => globalThis.wakeEvents)).toEqual(['asked', 'released', 'asked']);
});
