import { FIRST_SETTINGS } from '@brunoise/core/contract/settings';
import { draftOf } from '@brunoise/core/recipes/draft';
import { Pantry } from '@brunoise/core/recipes/pantry';
import { fireEvent, screen } from '@testing-library/react-native';
import { Unreachable } from '@/services/backend';
import { keepDraft, useDraftStore } from '@/stores/drafts';
import { createFakeBackend } from '../fake/backend';
import { changeRecipe, dish, enterBook, ingredient, sub } from '../support/book';
import { press } from './gestures';
import { renderApp } from './renderApp';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a whole fish is asked about, and not charged as two', async () => {
  const backend = createFakeBackend();
  await enterBook(backend, {
    ingredients: [ingredient('Sea bass', '20.00', { yield_pct: '50', grams_per_piece: '400' })],
  });
  await renderApp(backend, '/recipes/new');
  await type('Name', 'Baked bass');
  await type('Add a line', '1 sea bass\n');
  await press('Save');
  expect(await screen.findByText('Choose whole or trimmed')).toBeOnTheScreen();

  await press('Whole, as bought');
  expect(screen.getAllByText('€8.00')).toHaveLength(2);
  await press('Save');
  await screen.findByText('Baked bass saved');
  expect(backend.tables.recipes.all()[0].lines).toMatchObject([{ unit: 'piece', as_bought: true }]);
});

test('after the last line, an earlier question opens, and a first menu price waits for its VAT', async () => {
  const backend = createFakeBackend();
  await renderApp(backend, '/recipes/new');
  await type('Name', 'Leek soup');
  await type('Add a line', '500 g leeks\n1 l milk');
  await press('Milk');
  await screen.findByText('What do you pay for Milk?');
  await type('Price', '1');
  await press('Save price');
  await screen.findByText('What do you pay for Leeks?');

  await type('Selling price', '9');
  await press('Save');
  await screen.findByText('Choose one');
  expect(backend.tables.recipes.all()).toEqual([]);
});

test('a save that is tried again makes no ingredient twice', async () => {
  const backend = createFakeBackend();
  await renderApp(backend, '/recipes/new');
  await type('Add a line', 'Leek soup\n500 g leeks\n1 l milk\n50 g leek');
  backend.refuse('createRecipe', new Unreachable());
  await press('Save');
  await screen.findByText(/the server did not answer/);

  backend.refuse('createRecipe', null);
  await press('Save');
  await screen.findByText('Leek soup saved');
  expect(backend.tables.ingredients.all()).toMatchObject([
    { name: 'Leeks', base_unit: 'g' },
    { name: 'Milk', base_unit: 'ml' },
  ]);
});

test("a colleague's save is not overwritten unknowingly, and what was typed is kept", async () => {
  const backend = createFakeBackend();
  const { Toast } = await enterBook(backend, {
    ingredients: [ingredient('Butter', '12.00')],
    recipes: [dish('Toast', [{ ingredient: 'Butter', qty: '50', unit: 'g' }])],
  });
  await renderApp(backend, `/recipes/${Toast.id}/edit`);
  await type('Quantity of Butter', '75');
  await changeRecipe(backend, Toast, { portions: 2 });
  await press('Save');
  await screen.findByText(/changed by someone else/);
  expect(screen.getByLabelText('Quantity of Butter')).toHaveDisplayValue('75');
  expect((await backend.getRecipe({ params: Toast })).portions).toBe(2);

  await press('Save mine over theirs');
  await screen.findByText('Toast saved');
  expect(await backend.getRecipe({ params: Toast })).toMatchObject({
    portions: 1,
    total_cost: '0.9',
  });
});

test('the page asks for a size that is missing inside a sub-recipe', async () => {
  const backend = createFakeBackend();
  const { Fish } = await enterBook(backend, {
    ingredients: [ingredient('Parsley', '15.00'), ingredient('Cod', '26.00')],
    recipes: [
      sub('Green oil', [{ ingredient: 'Parsley', qty: '10', unit: 'bunch' }]),
      dish(
        'Fish',
        [
          { ingredient: 'Cod', qty: '150', unit: 'g' },
          { recipe: 'Green oil', qty: '100', unit: 'g' },
        ],
        { selling_price: '10' },
      ),
    ],
  });
  await renderApp(backend, `/recipes/${Fish.id}`);
  expect(await screen.findByText('at most 61.0%')).toBeOnTheScreen();
  await type('What does one bunch weigh?', '60');
  await press('Save size');
  expect(await screen.findByText('52.0%')).toBeOnTheScreen();
});

describe('a draft from before a restart', () => {
  async function reopen(meanwhile) {
    const backend = createFakeBackend();
    const { Toast } = await enterBook(backend, { recipes: [dish('Toast', [])] });
    const path = `/recipes/${Toast.id}/edit`;
    const steps = [{ text: 'Grill it', minutes: '3' }];
    keepDraft(path, {
      ...draftOf(Toast, FIRST_SETTINGS, new Pantry([], [])),
      name: 'Rarebit',
      steps,
    });
    await meanwhile(backend, Toast);
    await renderApp(backend, path);
    await screen.findByText('Grill it');
  }

  test('is refused if the recipe has changed since, and can be given up for the new one', async () => {
    await reopen((backend, recipe) => changeRecipe(backend, recipe, { name: 'Melba toast' }));
    await press('Save');
    await screen.findByText(/changed by someone else/);
    await press('Discard draft');
    await press('Discard');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Melba toast');
    expect(screen.queryByText('Grill it')).toBeNull();
    expect(useDraftStore.getState()).toEqual({});
  });

  test('is saved as a new recipe if its own was deleted', async () => {
    await reopen((backend, params) => backend.deleteRecipe({ params }));
    await press('Save');
    expect(await screen.findByText('Rarebit saved')).toBeOnTheScreen();
    expect(useDraftStore.getState()).toEqual({});
  });
});
