import { dish, enterBook, grams, ingredient, sub } from '../support/book';
import { button, expect, expectAccessible, field, openAs, sheet, test, text } from './fixtures';

test('butter rises, and its alert leads to why a dish moved and to the price that mends it', async ({
  page,
  kitchen: { chef },
}) => {
  const { Butter } = await enterBook(chef, {
    ingredients: [ingredient('Butter', '12'), ingredient('Sole', '27.50')],
    recipes: [
      sub('Brown butter', [grams('Butter', '1250')]),
      dish(
        'Sole meunière',
        [grams('Sole', '200'), { recipe: 'Brown butter', qty: '80', unit: 'g' }],
        {
          selling_price: '25',
          price_includes_vat: true,
          vat_pct: '10',
        },
      ),
    ],
  });
  await openAs(page, chef, `/ingredients/${Butter.id}`);
  await expect(text(page, '€13.18 / kg')).toBeVisible();
  await expect(text(page, 'Above this, Sole meunière misses its target.')).toBeVisible();
  await button(page, 'New price').click();
  await field(sheet(page), 'Price').fill('15');
  await button(page, 'Save price').click();
  await expect(text(page, '1 dish with it is below target already.')).toBeVisible();

  await page.goto('/');
  await expect(text(page, '1 dish is below target')).toBeVisible();
  await button(page, /^Butter.*\+25%/).click();
  const hurt = button(page, /^Sole meunière/);
  await expect(hurt).toHaveAccessibleName(/from 70.5% to 69.2% newly below target/);
  await expect(button(page, 'Set price to €26.00')).toBeEnabled();
  await expectAccessible(page);

  await button(page, 'Why it moved').click();
  await expect(sheet(page)).toContainText(/Butter dearer.*\+€0.30/);
  await button(sheet(page), 'Close').click();

  await button(page, 'Set price to €26.00').click();
  await button(page, 'Undo').click();
  await button(page, 'Set price to €26.00').click();
  await expect(hurt).toContainText('back on target');

  await button(page, 'Mark as seen').click();
  await expect(text(page, 'No new price rises')).toBeVisible();
  await button(page, /^Menu overview 1 dish is on target/).click();
  await expect(button(page, 'Sole meunière 70.4%')).toBeVisible();
});

test('the overview asks for what is missing, and a dish switches to a cheaper supplier', async ({
  page,
  demo,
}) => {
  await openAs(page, demo.manager, '/overview');
  await field(page, 'Price').fill('900');
  await expectAccessible(page);
  await button(page, 'Save price').click();
  await expect(text(page, 'Every recipe is fully costed.')).toBeVisible();
  await expect(button(page, /^Vanilla pods/)).toBeVisible();

  await button(page, 'Steak tartare 61.1%, below target').click();
  await expect(page.getByRole('img', { name: /went from .* to €5.89/ })).toBeVisible();
  await expect(text(page, 'Gives 64.9%')).toBeVisible();
  await button(page, /^Switch supplier: Beef fillet/).click();
  await expect(text(page, /^64.9%$/)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, /^61.1%$/)).toBeVisible();

  await page.goto('/alerts');
  await expect(button(page, /^Butter.*new$/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'New' }).click();
  await expect(button(page, /^Butter/)).toHaveCount(1);
  await button(page, 'Mark all as seen').click();
  await expect(text(page, 'You have seen every alert.')).toBeVisible();
});

test('what-if takes a percentage and an amount together', async ({ page, kitchen: { chef } }) => {
  await enterBook(chef, {
    ingredients: [ingredient('Butter', '10'), ingredient('Jam')],
    recipes: [dish('Toast', [grams('Butter', '100'), grams('Jam', '100')], { selling_price: '5' })],
  });
  await openAs(page, chef, '/what-if');
  await button(page, 'Choose an ingredient').click();
  await button(sheet(page), /^Butter/).click();
  await field(page, 'Change in the price of Butter').fill('20');
  await expect(button(page, /^Toast/)).toContainText('Cost at least €1.00 to at least €1.20');

  await button(page, 'Add another ingredient').click();
  await button(sheet(page), 'Jam').click();
  await field(page, 'Price of Jam').fill('4,00');
  await expect(button(page, /^Toast/)).toHaveAccessibleName(/from at most 80.0% to 68.0%/);
  await expect(text(page, '1 dish would fall below target')).toBeVisible();
  await expectAccessible(page);
});
