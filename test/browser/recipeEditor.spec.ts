import sharp from 'sharp';
import { dish, enterBook, ingredient } from '../support/book';
import { button, expect, expectAccessible, field, openAs, test, text } from './fixtures';
import { costBar, enter, save } from './recipeEditor';

const PASTED = `Onion tart
Serves 4

1,5 kg onions
butter 200g
2 x 400 g tomatoes
3 eggs
1½ cups milk
• 500 g flour
2 tbsp olive oil
Gruyère\t100\tg
1 dl white wine
2 cloves garlic, crushed
10-20 g sugar
salt to taste

1. Sweat the onions in the butter.
2. Bake for 40 minutes.`;

const PRICES = {
  Onions: '2',
  Butter: '12',
  Tomatoes: '2,50',
  Eggs: '0.30',
  Milk: '1',
  Flour: '1',
  'Olive oil': '10',
  Gruyère: '20',
  'White wine': '6',
  Garlic: '8',
};

test('a pasted recipe is priced in place, from an empty organization', async ({
  page,
  kitchen: { chef },
}) => {
  const price = async (name, amount) => {
    await expect(text(page, `What do you pay for ${name}?`)).toBeVisible();
    await enter(page, 'Price', amount);
  };
  await openAs(page, chef, '/recipes');
  await button(page, 'Add recipe').click();
  await button(page, 'Paste a recipe').click();
  await field(page, 'Recipe text').fill(PASTED);
  await button(page, 'Read recipe').click();
  await expect(field(page, 'Name')).toHaveValue('Onion tart');
  await expect(costBar(page)).toContainText('incomplete');

  for (const [name, amount] of Object.entries(PRICES)) await price(name, amount);
  await enter(page, 'What does one clove weigh?', '5');
  await button(page, '20 g').click();
  await expect(field(page, 'Price')).toBeFocused();
  await price('Sugar', '1.50');
  await expect(text(page, '“salt to taste” gives no clear amount')).toBeVisible();
  await expect(costBar(page)).toContainText(/at least €3\.04.*incomplete/);
  await expectAccessible(page);
  await field(page, 'Quantity of Salt').pressSequentially('10');
  await expect(field(page, 'Quantity of Salt')).toHaveValue('10');
  await price('Salt', '1');

  await field(page, 'Selling price').fill('12');
  await expect(text(page, 'Does this price include VAT?')).toBeVisible();
  await page.getByRole('radio', { name: 'Included' }).click();
  await field(page, 'VAT rate').fill('9');
  await expect(costBar(page)).toContainText(/^€3\.04.*72\.4%/);

  await save(page);
  await expect(text(page, '72.4%')).toBeVisible();
  await expect(text(page, 'Bake for 40 minutes.')).toBeVisible();
  expect((await chef.listIngredients({ query: {} })).items).toHaveLength(12);
  expect(await chef.getSettings({})).toMatchObject({
    default_vat_pct: '9',
    default_price_includes_vat: true,
  });
});

test('a draft survives a restart, until it is discarded', async ({ page, kitchen: { chef } }) => {
  await enterBook(chef, { ingredients: [ingredient('Butter', '12.00')] });
  await openAs(page, chef, '/recipes/new');
  await field(page, 'Name').fill('Beurre blanc');
  await field(page, 'Add a line').fill('250 g butter\n2 shallots');
  await expect(field(page, 'Quantity of Shallots')).toHaveValue('2');

  await page.goto('/recipes');
  await button(page, 'Beurre blanc unsaved draft').click();
  await expect(field(page, 'Quantity of Butter')).toHaveValue('250');
  await expect(costBar(page)).toContainText('at least €3.00');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(text(page, 'No recipes yet')).toBeVisible();
  await expect(text(page, 'unsaved draft')).toBeHidden();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('steps take timers, and reorder by drag or by key', async ({ page, kitchen: { chef } }) => {
    const steps = [{ text: 'Chop' }, { text: 'Fry' }];
    const { Hash } = await enterBook(chef, { recipes: [dish('Hash', [], { steps })] });
    await openAs(page, chef, `/recipes/${Hash.id}/edit`);
    await button(page, 'Add step').click();
    await field(page, 'What to do').fill('Rest');
    await field(page, 'Timer').fill('1½');
    await button(page, 'Done').click();

    const grip = async (number) => {
      const handle = button(page, new RegExp(`Step ${number}$`));
      await handle.tap({ trial: true });
      const { x, y, width, height } = await handle.boundingBox();
      return { x: x + width / 2, y: y + height / 2 };
    };
    await grip(1);
    const [from, to] = [await grip(3), await grip(1)];
    const screen = await page.context().newCDPSession(page);
    const touch = async (type, ...touchPoints) => {
      await screen.send('Input.dispatchTouchEvent', { type, touchPoints });
      await page.evaluate(() => new Promise(requestAnimationFrame));
    };
    await touch('touchStart', from);
    for (let y = from.y; y > to.y - 20; y -= 8) await touch('touchMove', { ...from, y });
    await touch('touchEnd');
    await expect(button(page, /^1 Rest/)).toBeVisible();

    await button(page, /Step 3$/).press('ArrowUp');
    await save(page);
    expect((await chef.getRecipe({ params: Hash })).steps).toMatchObject([
      { text: 'Rest', timer_s: 90 },
      { text: 'Fry' },
      { text: 'Chop' },
    ]);
  });
});

test('a photo comes from the library while the camera is denied, and from the camera once allowed', async ({
  page,
  kitchen: { chef },
}) => {
  const { Hash } = await enterBook(chef, { recipes: [dish('Hash', [])] });
  const savedPhoto = async () => {
    await expect(button(page, 'Remove photo')).toBeVisible();
    await save(page);
    const { photo_key: key } = await chef.getRecipe({ params: Hash });
    return { key, ...(await sharp(await chef.getMedia({ params: { key } })).metadata()) };
  };
  await page.context().grantPermissions([]);
  await openAs(page, chef, `/recipes/${Hash.id}/edit`);
  await button(page, 'Add photo').click();
  await button(page, 'Camera').click();
  await expect(text(page, 'allow the camera')).toBeVisible();

  const create = { width: 2560, height: 1280, channels: 3, background: 'orange' };
  const buffer = await sharp({ create }).png().toBuffer();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Pick from library').click(),
  ]);
  await chooser.setFiles({ name: 'hash.png', mimeType: 'image/png', buffer });
  const picked = await savedPhoto();
  expect(picked).toMatchObject({ format: 'jpeg', width: 1280, height: 640 });

  await page.context().grantPermissions(['camera']);
  for (const name of ['Edit', 'Remove photo', 'Add photo', 'Camera', 'Take photo'])
    await button(page, name).click();
  const taken = await savedPhoto();
  expect(taken.format).toBe('jpeg');
  expect(taken.key).not.toBe(picked.key);
});
