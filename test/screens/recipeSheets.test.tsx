import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Unreachable } from '@/services/backend';
import { createFakeBackend } from '../fake/backend';
import { dish, enterBook, ingredient } from '../support/book';
import { renderApp } from './renderApp';

test('an import that gets no answer keeps its review, and can be sent again', async () => {
  const backend = createFakeBackend();
  backend.tables.recipeSheet = [
    ['recipe', 'ingredient', 'quantity', 'unit'],
    ['Toast', 'Bread', '80', 'g'],
  ];
  await renderApp(backend, '/recipes/import');
  fireEvent.press(await screen.findByText('Choose a file'));
  const apply = await screen.findByText('Import 1 recipe');

  backend.refuse('importRecipes', new Unreachable());
  fireEvent.press(apply);
  await screen.findAllByText(/the server did not answer/);
  expect(screen.getByText('Toast')).toBeOnTheScreen();

  backend.refuse('importRecipes', null);
  await waitFor(() => expect(apply).toBeEnabled());
  fireEvent.press(apply);
  await screen.findByText('1 recipe imported');
  expect(backend.tables.recipes.size).toBe(1);
});

test('an export goes to the share sheet, and says so when it needs a connection', async () => {
  const { documents, connectivity } = await renderApp(createFakeBackend(), '/recipes/export');
  fireEvent.press(await screen.findByText('Export recipes'));
  await waitFor(() => expect(documents.handOver).toHaveBeenCalled());
  expect(documents.handOver.mock.lastCall[0].name).toMatch(/^recipes-\d{4}-\d\d-\d\d\.csv$/);

  act(() => connectivity.set(false));
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByText('Export ingredient prices')).toBeDisabled();
});

test('a shared card holds no money unless asked, and never passes an unknown cost off as 0', async () => {
  const backend = createFakeBackend();
  const lines = ['Butter', 'Bread'].map((name) => ({ ingredient: name, qty: '50', unit: 'g' }));
  const { Toast } = await enterBook(backend, {
    ingredients: [ingredient('Butter', '12'), ingredient('Bread')],
    recipes: [
      dish('Toast', lines, { selling_price: '10', steps: [{ text: 'Grill.', timer_s: 90 }] }),
    ],
  });
  const { documents } = await renderApp(backend, `/recipes/${Toast.id}`);
  const share = async () => {
    fireEvent.press(await screen.findByText('Share as PDF'));
    await act(() => jest.advanceTimersByTimeAsync(100));
    return documents.sharePdf.mock.lastCall[0].split('<body>')[1];
  };
  fireEvent.press(await screen.findByLabelText('More actions'));
  fireEvent.press(screen.getByText('Print or share'));

  const plain = await share();
  expect(plain).toMatch(/Butter.*50 g.*Grill\..*1 min 30 s/s);
  expect(plain).not.toMatch(/€|%|cost|margin|price/i);

  fireEvent.press(screen.getByText('With costs'));
  expect(await share()).toMatch(/at least €0\.60.*incomplete.*Bread.*unknown/s);
});
