import { dish, enterBook, ingredient } from '../support/book';
import { button, expect, expectAccessible, field, openAs, sheet, test, text } from './fixtures';

test('a first ingredient is priced as it is bought', async ({ page, kitchen }) => {
  await openAs(page, kitchen.chef);
  await button(page, 'Menu').click();
  await button(page, 'Ingredients').click();
  await expect(text(page, 'No ingredients yet')).toBeVisible();
  await button(page, 'Add ingredient').click();

  await field(page, 'Price').fill('19,75');
  await field(page, 'For').fill('lots');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a name')).toBeVisible();
  await expect(text(page, 'Enter a number')).toBeVisible();
  await expect(field(page, 'Price')).toHaveValue('19,75');
  await expectAccessible(page);

  await field(page, 'Name').fill('Flour');
  await field(page, 'For').fill('25');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  // The browser's own Back is held, so there is no new page for it to wait for.
  void page.goBack().catch(() => {});
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Flour/)).toContainText('€0.79 / kg');
});

test('a price per bunch asks what a bunch weighs', async ({ page, kitchen }) => {
  const { Parsley } = await enterBook(kitchen.chef, { ingredients: [ingredient('Parsley')] });
  await openAs(page, kitchen.chef, `/ingredients/${Parsley.id}`);
  await field(page, 'Price').fill('0.90');
  await button(page, 'Unit: kg').click();
  await field(page, 'Another unit').fill('Bunch');
  await button(page, 'Use').click();
  await field(page, 'What does one bunch weigh?').fill('60');
  await button(page, 'Save price').click();
  await expect(text(page, '€15.00 / kg')).toBeVisible();
});

test('a whole fish is not charged as two once it gets a yield', async ({
  page,
  kitchen: { chef },
}) => {
  const { Bream, Grill } = await enterBook(chef, {
    ingredients: [ingredient('Bream', '10', { grams_per_piece: '400' })],
    recipes: [dish('Grill', [{ ingredient: 'Bream', qty: '1', unit: 'piece' }])],
  });
  await openAs(page, chef, `/ingredients/${Bream.id}/edit`);
  await field(page, 'Yield').fill('50');
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: 'Whole, as bought' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Bream saved')).toBeVisible();
  expect((await chef.getRecipe({ params: Grill })).total_cost).toBe('4');
});

test('a new ingredient takes its measure from the unit of its price', async ({ page, kitchen }) => {
  await openAs(page, kitchen.chef, '/ingredients/new');
  await field(page, 'Name').fill('Olive oil');
  await field(page, 'Price').fill('8.50');
  await button(page, 'Unit: kg').click();
  await page.getByRole('radio', { name: 'L', exact: true }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^Olive oil/)).toContainText('€8.50 / L');
});

test('an offer is compared, switched to, and voided', async ({ page, kitchen: { chef } }) => {
  const { Butter, Toast } = await enterBook(chef, {
    ingredients: [ingredient('Butter', '12.00')],
    recipes: [dish('Toast', [{ ingredient: 'Butter', qty: '50', unit: 'g' }])],
  });
  const cost = async () => (await chef.getRecipe({ params: Toast })).total_cost;
  await openAs(page, chef, '/suppliers');
  await button(page, 'Add supplier').click();
  await field(page, 'Name').fill('Dairy');
  await button(page, 'Save').click();
  await expect(button(page, 'Dairy')).toBeVisible();

  await page.goto(`/ingredients/${Butter.id}`);
  await button(page, 'New price').click();
  await field(page, 'Price').fill('50');
  await field(page, 'For').fill('5');
  await button(page, 'Supplier: No supplier').click();
  await button(page, 'Dairy').click();
  await page.getByRole('checkbox', { name: 'Only an offer' }).click();
  await expectAccessible(page);
  await button(page, 'Save price').click();
  await expect(text(page, 'The price in use has not changed')).toBeVisible();
  expect(await cost()).toBe('0.6');

  await button(page, 'Buy from this supplier: Dairy').click();
  await expect.poll(cost).toBe('0.5');
  await button(page, /€10.00 \/ kg in use/).click();
  await button(sheet(page), 'Void price').click();
  await expect(text(page, /^voided$/)).toBeVisible();
  expect(await cost()).toBe('0.6');

  await button(page, 'Delete ingredient').click();
  await button(sheet(page), 'Delete').click();
  await expect(text(page, 'Butter is used by Toast.')).toBeVisible();
});

test("a supplier's product keeps the zeros of its code", async ({ page, kitchen: { chef } }) => {
  await enterBook(chef, { ingredients: [ingredient('Butter', '12.00')] });
  const supplier = await chef.createSupplier({ body: { name: 'Dairy' } });
  await openAs(page, chef, `/suppliers/${supplier.id}`);
  await button(page, 'Add product').click();
  await button(page, 'Ingredient: Choose').click();
  await button(page, 'Butter').click();
  await field(page, 'Description').fill('Unsalted butter');
  await field(page, 'Code').fill('00417');
  await button(page, 'Save').click();
  await expect(button(page, /^Unsalted butter/)).toContainText('00417 · Butter');
});
