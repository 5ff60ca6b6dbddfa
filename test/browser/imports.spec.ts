import { dish, enterBook, ingredient } from '../support/book';
import { invoice, priceList, stock } from '../support/imports';
import { createKitchen } from '../support/kitchen';
import { button, expect, expectAccessible, field, openAs, sheet, test, text } from './fixtures';

const tab = (page, name) => page.getByRole('tab', { name });
const WHILE_READING = { timeout: 30_000 };

async function choose(page, source, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await chooser).setFiles(file);
}

async function importCsv(page, csv, kind = 'Price list') {
  await button(page, 'Import').click();
  await choose(page, 'File', {
    name: 'prices.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
  await page.getByRole('radio', { name: kind }).click();
  await button(page, 'Read prices').click();
}

/** A dish on butter that is bought from a supplier under a code. */
async function buyButter(chef, supplierName, code, price) {
  const toast = dish('Toast', [{ ingredient: 'Butter', qty: '100', unit: 'g' }]);
  const { Butter } = await enterBook(chef, {
    ingredients: [ingredient('Butter')],
    recipes: [{ ...toast, selling_price: '4.00' }],
  });
  const supplier = await chef.createSupplier({ body: { name: supplierName } });
  await stock(chef, supplier, Butter, code, price);
  return async () => (await chef.listPrices({ params: Butter })).items;
}

test('acceptance 4: a price list sets the price, writes history and alerts', async ({
  page,
  kitchen,
}) => {
  const ledger = await buyButter(kitchen.chef, 'Valley Dairy', '0071', '12.00');
  await openAs(page, kitchen.chef, '/imports');
  await importCsv(page, priceList('0071;Butter unsalted;1 kg;15.00'));
  await expect(button(page, /^Butter unsalted/)).toContainText(
    /100% match.*€15.00 \/ kg.*was €12.00 \/ kg/,
    WHILE_READING,
  );
  await button(page, 'Apply 1 price').click();
  await button(page, 'See price alerts').click();
  await expect(button(page, /^Butter/)).toContainText(/Toast.*\+25%/);
  expect(await ledger()).toMatchObject([
    { price_per_base: '0.015', source: 'pricelist', current: true },
    { price_per_base: '0.012' },
  ]);

  await page.goto('/imports');
  await button(page, 'Undo: Price list').click();
  await button(page, 'Undo import').click();
  await expect(button(page, /^Valley Dairy/)).toContainText('Undone');
  await expectAccessible(page);
  expect(await ledger()).toMatchObject([{ current: false }, { current: true }]);
});

test('acceptance 5: a vague line is not applied until it is decided', async ({ page, kitchen }) => {
  const ledger = await buyButter(kitchen.chef, 'Valley Dairy', '0071', '12.00');
  await enterBook(kitchen.chef, { ingredients: [ingredient('Flour')] });
  await openAs(page, kitchen.chef, '/imports');
  await importCsv(
    page,
    `Valley Dairy\n${priceList('F1;Flour;25 kg;20.00', 'Z9;Dairy misc;2 l;26.00')}`,
  );
  await expect(button(page, /^Dairy misc/)).toContainText('No ingredient matches', WHILE_READING);
  await expectAccessible(page);
  await button(page, 'Apply 1 price').click();
  await expect(text(page, '1 price applied')).toBeVisible();
  expect(await ledger()).toHaveLength(1);

  await tab(page, 'To check 1').click();
  await button(page, 'Match: Dairy misc').click();
  await button(page, /^Ingredient:/).click();
  await button(sheet(page), 'Butter').click();
  await field(page, 'What does one litre weigh?').fill('1000');
  await expectAccessible(page);
  await button(sheet(page), /^Save/).click();
  await expect(text(sheet(page), '€13.00 / kg')).toBeVisible();
  await button(page, 'Accept').click();
  await button(page, 'Apply 1 price').click();
  await expect(text(page, '2 prices applied')).toBeVisible();
  expect((await ledger())[0]).toMatchObject({ price_per_base: '0.013', current: true });
});

test('a first invoice stocks an empty kitchen, and only once', async ({ page, kitchen }) => {
  const bill = invoice(
    ['Harbour Wholesale', 'Invoice 5531'],
    'A1;PLAIN FLOUR;16 kg;2;13.60;;27.20',
    'A2;Double cream;6 x 1 l;1;25.80;;25.80',
  );
  await openAs(page, kitchen.chef, '/imports');
  await importCsv(page, bill, 'Invoice');
  await button(page, 'Add supplier').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Harbour Wholesale/)).toContainText('Invoice 5531');
  await button(page, 'Add 2 as new ingredients').click();
  await button(page, 'Apply 2 prices').click();
  await expect(text(page, '2 prices applied')).toBeVisible();
  await page.goto('/ingredients');
  await expect(button(page, /^Plain flour/)).toContainText('€0.85 / kg');
  await expect(button(page, /^Double cream/)).toContainText('€4.30 / L');

  await page.goto('/imports');
  await importCsv(page, bill, 'Invoice');
  await expect(text(page, 'This document was imported before')).toBeVisible(WHILE_READING);
  await expect(button(page, /^Apply/)).toHaveCount(0);
});

test('unclear columns are picked, and a long list is searched and decided in bulk', async ({
  page,
  kitchen,
}) => {
  const rows = Array.from(
    { length: 300 },
    (_, n) => `${n % 100 ? 'Napkin' : 'Spice'} ${n} 1 kg;9.95;4.50`,
  );
  await openAs(page, kitchen.chef, '/imports');
  await importCsv(page, ['Description;Aa;Bb', ...rows].join('\n'));
  await button(page, /^Bb:/).click();
  await button(sheet(page), 'Price of the whole pack').click();
  await expectAccessible(page);
  await button(page, 'Read prices').click();

  await field(page, 'Search').fill('napkin');
  await button(page, 'Decide many at once').click();
  await button(page, /^Skip them all/).click();
  await expect(tab(page, 'Skipped 297')).toBeVisible();
  await button(page, 'Clear').click();
  await expect(button(page, /^Spice 200/)).toContainText('€4.50 / kg');
});

test('a photographed invoice goes from the library to an alert', async ({ page, server }) => {
  test.slow();
  const { chef } = await createKitchen(server);
  const ledger = await buyButter(chef, 'De Vries', '622736', '10.00');
  await openAs(page, chef, '/imports');
  await button(page, 'Import').click();
  await button(page, 'Photo').click();
  await choose(page, /library/i, 'test/cases/invoices/nl.photo.jpg');
  await expect(text(page, 'Page 1')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Read prices').click();

  const heading = button(page, /^De Vries/);
  await expect(heading).toContainText('Invoice 2026-10053 · 14 Dec 2026', { timeout: 150_000 });
  await expect(button(page, /^Roomboter/)).toContainText(/€11.14 \/ kg.*The pack has changed/);
  await button(page, /^Confirm: Roomboter/).click();
  await heading.click();
  await field(page, 'Date').fill('2024-12-14');
  await button(page, 'Save').click();
  await button(page, 'Apply 1 price').click();
  await button(page, 'See price alerts').click();
  await expect(button(page, /^Butter/)).toContainText(/Toast.*\+11.4%/);
  expect((await ledger())[0]).toMatchObject({ source: 'invoice', effective_on: '2024-12-14' });
});
