import { readFile } from 'node:fs/promises';
import { addTask, checksAt } from '../support/checks';
import { addPhoto, test } from './checkSteps';
import { button, expect, expectAccessible, field, openAs, sheet, text } from './fixtures';

const recordsOf = async ({ manager, location }) => (await checksAt(manager, location))[0].records;

test('acceptance 6: 9 °C in a 0 to 7 °C fridge needs a corrective note', async ({
  page,
  kitchen,
}) => {
  await addTask(kitchen.chef, kitchen.location);
  await openAs(page, kitchen.cook, '/haccp');
  await button(page, /^08:00 Fridge/).click();
  await field(page, 'Temperature').fill('9');
  await button(page, 'Sign off').click();
  await expect(text(page, 'Say what corrective action you took')).toBeVisible();
  await expectAccessible(page);
  expect(await recordsOf(kitchen)).toEqual([]);

  await field(page, 'Corrective action').fill('Moved the dairy');
  await button(page, 'Sign off').click();
  await expect(button(page, /Fridge/)).toContainText('Out of range');
  await expectAccessible(page);
  await expect
    .poll(() => recordsOf(kitchen))
    .toMatchObject([{ value_c: '9', in_range: false, corrective_note: 'Moved the dairy' }]);
});

test('acceptance 7: a required photo blocks the sign-off, and stays with its correction', async ({
  page,
  kitchen,
}) => {
  const freezer = { name: 'Freezer', min_c: null, max_c: '-18', photo_required: true };
  await addTask(kitchen.chef, kitchen.location, freezer);
  await openAs(page, kitchen.cook, '/haccp');
  await button(page, 'Sign off next check').click();
  await field(page, 'Temperature').fill('29,5');
  await button(page, 'Minus').click();
  await button(page, 'Sign off').click();
  await expect(text(page, 'This check needs a photo')).toBeVisible();
  expect(await recordsOf(kitchen)).toEqual([]);

  await addPhoto(page);
  await button(page, 'Sign off').click();
  await button(page, /Freezer.*Done/).click();
  await button(page, 'Correct a mistake').click();
  await field(page, 'Temperature').fill('-19.5');
  await button(page, 'Save correction').click();
  await expect(text(page, /Corrects −29.5/)).toBeVisible();
  await expectAccessible(page);
  await expect.poll(() => recordsOf(kitchen)).toHaveLength(2);
  const [{ id, photo_key, value_c }, correction] = await recordsOf(kitchen);
  expect(value_c).toBe('-29.5');
  expect(correction).toMatchObject({ value_c: '-19.5', corrects_id: id, photo_key });
});

test('acceptance 8: a task due at 08:00 turns overdue on Today by 08:31', async ({
  page,
  context,
  kitchen,
}) => {
  await addTask(kitchen.chef, kitchen.location);
  const [{ due_at }] = await checksAt(kitchen.cook, kitchen.location);
  await page.clock.install({ time: Date.parse(due_at) + 25 * 60_000 });
  await openAs(page, kitchen.cook);
  const row = button(page, /^08:00 Fridge/);
  await expect(row).toContainText('Due');

  await context.setOffline(true);
  await page.clock.fastForward('06:00');
  await expect(row).toContainText('Overdue');
  await expect(button(page, /HACCP checks/)).toContainText('1 overdue');

  // Still offline the next morning, it is that day's check that is due.
  await page.clock.fastForward('23:00:00');
  await expect(button(page, /HACCP checks/)).toContainText('1 due');
});

test('a chef adds, changes and retires a task', async ({ page, kitchen }) => {
  await openAs(page, kitchen.chef, '/haccp');
  await button(page, 'Add task').click();
  await field(page, 'Name').fill('Walk-in');
  await field(page, 'Lowest').fill('7');
  await field(page, 'Highest').fill('0');
  await page.getByRole('radio', { name: 'Each shift' }).click();
  await field(page, 'Due time 2').fill('19:30');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter no less than the lowest')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Lowest').fill('');
  await button(page, 'Save').click();
  await expect(button(page, /^19:30 Walk-in/)).toContainText('0 °C or colder');

  await button(page, /^Tasks/).click();
  await button(page, /^Walk-in/).click();
  await field(page, 'Highest').fill('4');
  await button(page, 'Save').click();
  await expect(button(page, /^Walk-in/)).toContainText('4 °C or colder');
  await expectAccessible(page);
  await button(page, /^Walk-in/).click();
  await button(page, 'Retire task').click();
  await button(sheet(page), 'Retire task').click();
  await expect(text(page, 'No tasks yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Walk-in/)).toHaveText([/08:00.*0\s°C or colder/]);
});

test('the history shows what was missed, and prints and exports it', async ({ page, demo }) => {
  await page.addInitScript(() => {
    window.print = () => void (window.top.printed = document.body.innerText);
  });
  await openAs(page, demo.manager, '/haccp/history');
  await page.getByRole('tab', { name: 'Missed or flagged' }).click();
  await expect(button(page, /Closing clean/)).toContainText('Missed');
  await expect(button(page, /Fish drawer/)).toContainText('Out of range');
  await expectAccessible(page);

  await button(page, 'Print').click();
  await expect.poll(() => page.evaluate(() => window.printed)).toContain('Drawer was ajar');
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Closing clean,missed');
});
