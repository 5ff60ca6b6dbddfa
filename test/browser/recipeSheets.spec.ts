import { readFile } from 'node:fs/promises';
import { dish, enterBook, ingredient } from '../support/book';
import { button, expect, expectAccessible, openAs, test, text } from './fixtures';

async function choose(page, label, contents) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (
    await chooser
  ).setFiles({ name: 'menu.csv', mimeType: 'text/csv', buffer: Buffer.from(contents) });
}

async function download(page, label) {
  const arriving = page.waitForEvent('download');
  await button(page, label).click();
  return readFile(await (await arriving).path());
}

const menu = (lemons) => `recipe;type;yield;portions;price;ingredient;quantity;unit
Sea bass;dish;;1;28;Whole bass;1;piece
;;;;;Brown butter;40;g
;;;;;Lemons;${lemons};piece
Brown butter;sub;1 kg;;;Butter;1,250;kg`;

test('a sheet is reviewed, corrected and imported', async ({ page, kitchen: { chef } }) => {
  await enterBook(chef, {
    ingredients: [
      ingredient('Butter', '12'),
      ingredient('Whole bass', '15', { yield_pct: '50', grams_per_piece: '600' }),
    ],
  });
  await openAs(page, chef, '/recipes/import');
  expect(String(await download(page, 'Get the template'))).toContain('recipe,type,yield');
  await expectAccessible(page);

  await choose(page, 'Choose a file', menu('a few'));
  await expect(text(page, '2 problems to fix')).toBeVisible();
  await expect(text(page, 'The quantity "a few" is not a number.')).toBeVisible();
  await expect(text(page, 'Row 4')).toBeVisible();
  await expect(button(page, /^Import \d/)).toBeHidden();

  await choose(page, 'Choose another file', menu('1/2'));
  await expect(text(page, '1 problem to fix')).toBeVisible();
  await page.getByRole('radio', { name: 'Between 1 and 2' }).click();
  await expect(text(page, 'at least €9.60')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Import 2 recipes').click();
  await expect(text(page, '2 recipes imported')).toBeVisible();
  await expect(button(page, 'Fill in what is missing')).toBeVisible();
  expect((await chef.listRecipes({})).items.map((row) => row.total_cost)).toEqual(['15', '9.6']);
});

test('an export comes back as updates, and the preview says so', async ({
  page,
  demo: { chef },
}) => {
  const { length } = (await chef.listRecipes({})).items;
  await openAs(page, chef, '/recipes/export');
  expect(String(await download(page, 'Export ingredient prices'))).toContain('Bavette');
  const file = await download(page, 'Export recipes');
  await expectAccessible(page);

  await page.goto('/recipes/import');
  await choose(page, 'Choose a file', file);
  await expect(text(page, `${length} recipes of the same name will be updated.`)).toBeVisible();
  await button(page, `Import ${length} recipes`).click();
  await button(page, 'See recipes').click();
  await expect(page).toHaveURL('/recipes');
  expect((await chef.listRecipes({})).items).toHaveLength(length);
});

test('a recipe card is printed with its costs, and its text stays text', async ({
  page,
  kitchen: { chef },
}) => {
  const name = '<b>Toast</b> & jam';
  const saved = await enterBook(chef, {
    ingredients: [ingredient('Butter', '12')],
    recipes: [
      dish(name, [{ ingredient: 'Butter', qty: '50', unit: 'g' }], { selling_price: '10' }),
    ],
  });
  await page.addInitScript('window.print = () => { top.printed = document.body.innerText; }');
  await openAs(page, chef, `/recipes/${saved[name].id}`);
  await button(page, 'More actions').click();
  await button(page, 'Print or share').click();
  await page.getByRole('radio', { name: 'With costs' }).click();
  await expectAccessible(page);
  await button(page, 'Print or save as PDF').click();
  await expect
    .poll(() => page.evaluate('window.printed ?? ""'))
    .toMatch(/<b>Toast<\/b> & jam.*94\.0%.*Butter\s+50 g\s+€0\.60/s);
});
