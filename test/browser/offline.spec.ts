import { enterBook, ingredient } from '../support/book';
import { addTask, checksAt } from '../support/checks';
import { plan, todayAt } from '../support/floor';
import { addPhoto, test } from './checkSteps';
import { button, expect, expectAccessible, field, openAs, sheet, text } from './fixtures';

const WRITES = /\/api\/(mise-items\/.*\/ticks|haccp-records|waste)$/;
const isData = (url) => url.pathname.startsWith('/api/') && url.pathname !== '/api/health';

/** The web app itself must still load, so only its calls are cut. */
const cutOff = (context) => context.route(isData, (route) => route.abort());
const goToTab = (page, name) => page.getByRole('tab', { name }).click();

async function signOff(page, name, value) {
  await button(page, new RegExp(name)).click();
  await field(page, 'Temperature').fill(value);
  await addPhoto(page);
  await button(page, 'Sign off').click();
  await expect(button(page, new RegExp(name))).toContainText('Pending');
}

test('work done offline survives a restart and a lost reply, and is sent by its author alone', async ({
  page,
  context,
  kitchen,
}) => {
  const { cook, chef, manager, location } = kitchen;
  await enterBook(chef, { ingredients: [ingredient('Butter', '12')] });
  await plan(kitchen, 'Chop shallots');
  await addTask(chef, location, { photo_required: true });
  const query = { location_id: location.id, date: todayAt(kitchen) };
  const arrived = async () => ({
    ticked: (await manager.listMiseItems({ query })).items.filter(({ done_at }) => done_at),
    records: (await checksAt(manager, location))[0].records,
    waste: (await manager.listWaste({ query })).items,
  });

  const fetchedAhead = [/floor\/ingredients/, /floor\/recipes/, /api\/waste/].map((url) =>
    page.waitForResponse(url),
  );
  await openAs(page, cook);
  await Promise.all(fetchedAhead.map(async (response) => (await response).finished()));
  await context.setOffline(true);

  const began = new Date().toISOString();
  await goToTab(page, 'HACCP');
  await signOff(page, 'Fridge', '4');
  await goToTab(page, 'Mise en place');
  await page.getByRole('checkbox', { name: /Chop shallots/ }).click();
  await goToTab(page, 'Waste');
  await button(page, 'Log waste').click();
  await button(sheet(page), /^Butter/).click();
  await field(page, 'Quantity').fill('300');
  await page.getByRole('radio', { name: 'Spoiled' }).click();
  await button(sheet(page), 'Log waste').click();
  await expect(text(page, 'Pending')).toBeVisible();
  const ended = new Date().toISOString();

  await cutOff(context);
  await context.setOffline(false);
  await page.goto('/');
  await expect(button(page, /HACCP checks/)).toContainText('All done for today');
  await button(page, /3 items are safe/).click();
  await expect(text(page, /HACCP: Fridge, 4/)).toBeVisible();
  await expectAccessible(page);

  // The chef takes the phone, with a connection, and sends work of their own.
  await openAs(page, chef, '/api/health');
  await context.unrouteAll();
  await addTask(chef, location, { name: 'Cellar', due_times: ['09:00'] });
  await page.goto('/haccp');
  await button(page, /Cellar/).click();
  await field(page, 'Temperature').fill('6');
  await button(page, 'Sign off').click();
  await expect(button(page, /Cellar/)).toContainText('Done');
  await expect(button(page, /Fridge/)).toContainText('Overdue');
  expect(await arrived()).toEqual({ ticked: [], records: [], waste: [] });

  // The cook is back. The server takes each write, and its first reply is lost on the way.
  const sent = [];
  await context.route(WRITES, async (route) => {
    const response = await route.fetch();
    const again = sent.includes(response.url());
    sent.push(response.url());
    await (again ? route.fulfill({ response }) : route.abort());
  });
  await openAs(page, cook, '/queue');
  await expect.poll(() => sent.length).toBe(6);
  await expect(text(page, 'Everything is synced')).toBeVisible();

  const { ticked, records, waste } = await arrived();
  expect(ticked).toMatchObject([{ done_by: cook.member.id }]);
  expect(records).toMatchObject([{ signed_by: cook.member.id, value_c: '4' }]);
  expect(waste).toMatchObject([{ logged_by: cook.member.id, qty: '300' }]);
  const times = [began, records[0].signed_at, ticked[0].done_at, waste[0].logged_at, ended];
  expect(times).toEqual(times.toSorted());
  const photo = await manager.getMedia({ params: { key: records[0].photo_key } });
  expect([...photo.slice(0, 2)]).toEqual([0xff, 0xd8]);
});

test("two tabs keep and show each other's work, and each item arrives once", async ({
  page,
  context,
  kitchen,
}) => {
  for (const name of ['Fridge', 'Cellar']) await addTask(kitchen.chef, kitchen.location, { name });
  await openAs(page, kitchen.cook, '/haccp');
  const other = await context.newPage();
  await other.goto('/haccp');
  for (const tab of [page, other]) await expect(button(tab, /Fridge/)).toBeVisible();

  await context.setOffline(true);
  await signOff(page, 'Fridge', '3');
  await signOff(other, 'Cellar', '6');
  await expect(button(page, /Cellar/)).toContainText('Pending');

  await context.setOffline(false);
  for (const tab of [page, other]) await expect(button(tab, /08:00.*Done/)).toHaveCount(2);
  const checks = await checksAt(kitchen.chef, kitchen.location);
  expect(checks.map(({ records }) => records.length)).toEqual([1, 1]);
});
