import { dish, enterBook, ingredient, sub } from '../support/book';
import { button, expect, expectAccessible, field, openAs, sheet, test, text } from './fixtures';
import { signInWithPasskey } from './passkeys';
import { costBar, enter, save } from './recipeEditor';

const grams = (qty, item) => ({ ...item, qty: String(qty), unit: 'g' });
const SAUCE_BOOK = {
  ingredients: [ingredient('Butter', '12.00'), ingredient('Cream', '5.00')],
  recipes: [
    sub('Sauce', [grams(1000, { ingredient: 'Cream' })], { yield_qty: '1000', yield_unit: 'g' }),
    sub('Gravy', [grams(500, { recipe: 'Sauce' })]),
    dish('Toast', [grams(50, { ingredient: 'Butter' })], { selling_price: '10.00' }),
    dish('Pie', [grams(100, { recipe: 'Gravy' })]),
  ],
};

test('acceptance 1: a dish shows its cost and margin', async ({ page, server, kitchen }) => {
  await signInWithPasskey(page, server, kitchen.chef, '/recipes');
  await expect(text(page, 'No recipes yet')).toBeVisible();
  await button(page, 'Add recipe').click();
  await button(page, 'Write a recipe').click();
  await field(page, 'Name').fill('Toast');

  await button(page, 'Search ingredients and recipes').click();
  await field(page, 'Search').fill('Butter');
  await button(page, 'New ingredient “Butter”').click();
  await field(page, 'Price').fill('12');
  await button(page, 'Add ingredient').click();
  await expect(costBar(page)).toContainText('incomplete');
  await field(page, 'Quantity of Butter').fill('50');
  await field(page, 'Selling price').fill('10.00');
  await expect(costBar(page)).toContainText(/^€0\.60.*94\.0%/);
  await page.getByRole('radio', { name: 'Excluded' }).click();
  await field(page, 'VAT rate').fill('9');

  await save(page);
  await button(page, 'Back').click();
  await button(page, /^Toast/).click();
  await expect(text(page, 'Food cost')).toBeVisible();
  await expect(text(page, '€0.60')).toBeVisible();
  await expect(text(page, '94.0%')).toBeVisible();
});

test('acceptance 2: 200 g of a sub-recipe adds its share', async ({ page, server, kitchen }) => {
  const { Toast } = await enterBook(kitchen.chef, SAUCE_BOOK);
  await signInWithPasskey(page, server, kitchen.chef, `/recipes/${Toast.id}`);
  await button(page, 'Edit').click();
  await expect(costBar(page)).toContainText('€0.60');

  await page.context().setOffline(true);
  await enter(page, 'Add a line', '200 g sauce');
  await expect(costBar(page)).toContainText(/^€1\.60.*84\.0%/);
  await expect(text(page, 'Needs connection')).toBeVisible();
  await page.context().setOffline(false);
  await save(page);
  await expect(text(page, '€1.60')).toBeVisible();
});

test('acceptance 3: a circular recipe is refused', async ({ page, server, kitchen }) => {
  const { Sauce } = await enterBook(kitchen.chef, SAUCE_BOOK);
  await signInWithPasskey(page, server, kitchen.chef, `/recipes/${Sauce.id}/edit`);
  await field(page, 'Add a line').fill('100 g gra');
  await button(page, /^Gravy/).click();
  await button(page, 'Save').click();
  await expect(text(page, 'circular recipe: Sauce > Gravy > Sauce')).toBeVisible();

  await button(page, /^Gravy/).click();
  await button(page, 'Remove line').click();
  await save(page);
  await expect(text(page, '€5.00 / kg')).toBeVisible();
});

test('acceptance 12: a sub-recipe in use is not deleted', async ({ page, server, kitchen }) => {
  const { Gravy } = await enterBook(kitchen.chef, SAUCE_BOOK);
  await signInWithPasskey(page, server, kitchen.chef, `/recipes/${Gravy.id}`);
  await button(page, 'Delete recipe').click();
  await button(sheet(page), 'Delete').click();
  await expect(text(page, 'Gravy is used by Pie.')).toBeVisible();
});

test('the demo menu shows its margins, and the working behind them', async ({ page, demo }) => {
  await openAs(page, demo.chef, '/recipes');
  await field(page, 'Search').fill('ONION');
  await expect(button(page, /^Onion soup.*below target/)).toBeVisible();
  await field(page, 'Search').fill('risotto');
  await expect(button(page, /^Truffle risotto/)).toContainText(/at least.*incomplete/);
  await expectAccessible(page);

  await field(page, 'Search').fill('steak');
  await expect(button(page, /^Steak frites/)).toContainText(/€6\.20.*72\.4%/);
  await button(page, 'Sort').click();
  await button(page, /^Margin/).click();
  await expect(button(page, /^Steak/).first()).toContainText('Steak tartare');

  await button(page, /^Steak frites/).click();
  await button(page, /^Bavette 200 g/).click();
  await expect(text(page, '200 g ÷ 90% × €19.50 / kg = €4.33')).toBeVisible();
  for (const line of [/^Red wine sauce 50/, /^Demi-glace/, /^Veal stock/])
    await button(page, line).click();
  await expect(button(page, /^Veal bones 208\.333 g/)).toBeVisible();
  await expectAccessible(page);
});

test('a recipe is scaled, duplicated, archived and restored', async ({
  page,
  kitchen: { chef },
}) => {
  const { Toast } = await enterBook(chef, SAUCE_BOOK);
  const choose = async (action) => {
    await button(page, 'More actions').click();
    await button(page, action).click();
  };
  await openAs(page, chef, `/recipes/${Toast.id}`);
  await choose('Scale batch');
  await enter(page, 'New batch size', '12');
  await expect(button(page, /^Butter 600 g/)).toBeVisible();
  expect(await chef.getRecipe({ params: Toast })).toMatchObject({
    portions: 12,
    cost_per_portion: '0.6',
  });

  await choose('Duplicate');
  await button(page, 'Scale batch').click();
  await page.getByRole('radio', { name: '× 0.5' }).click();
  await button(page, 'Scale').click();
  await expect(field(page, 'Quantity of Butter')).toHaveValue('300');
  await save(page);
  await expect(page.getByRole('heading', { name: 'Toast (copy)' })).toBeVisible();

  const archived = async () => (await chef.listRecipes({ query: { archived: true } })).items;
  await choose('Archive');
  await expect.poll(archived).toMatchObject([{ name: 'Toast (copy)', portions: 6 }]);
  await button(page, 'Restore').click();
  await expect.poll(archived).toEqual([]);
});
