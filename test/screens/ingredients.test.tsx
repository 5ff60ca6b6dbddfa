import { act, fireEvent, screen } from '@testing-library/react-native';
import { Unreachable } from '@/services/backend';
import { createFakeBackend } from '../fake/backend';
import { changeIngredient, enterBook, ingredient } from '../support/book';
import { renderApp } from './renderApp';

test('the search ignores case and accents', async () => {
  const backend = createFakeBackend();
  await enterBook(backend, { ingredients: [ingredient('Gruyère', '21.40'), ingredient('Butter')] });
  await renderApp(backend, '/ingredients');
  expect(await screen.findByText('no price')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Search'), 'GRUYERE');
  expect(screen.getByText('€21.40 / kg')).toBeOnTheScreen();
  expect(screen.queryByText('Butter')).toBeNull();
});

test('a list that fails to load offers a retry', async () => {
  const backend = createFakeBackend();
  backend.refuse('listIngredients', new Unreachable());
  await renderApp(backend, '/ingredients');
  const retry = await screen.findByText('Retry');

  backend.refuse('listIngredients', null);
  fireEvent.press(retry);
  expect(await screen.findByText('No ingredients yet')).toBeOnTheScreen();
});

test('offline, the editor says so and keeps what was typed', async () => {
  const backend = createFakeBackend();
  const { connectivity } = await renderApp(backend, '/ingredients/new');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Leeks');
  act(() => connectivity.set(false));
  backend.refuse('createIngredient', new Unreachable());
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText(/the server did not answer/)).toBeOnTheScreen();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Leeks');
});

test("a save that a colleague's came before is refused once, and can then be made knowingly", async () => {
  const backend = createFakeBackend();
  const { Leeks } = await enterBook(backend, { ingredients: [ingredient('Leeks', '2.10')] });
  await renderApp(backend, `/ingredients/${Leeks.id}/edit`);
  fireEvent.changeText(await screen.findByLabelText('Yield'), '55');
  await changeIngredient(backend, Leeks, { yield_pct: '60' });

  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText(/changed by someone else/)).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(100));
  fireEvent.press(screen.getByText('Save mine over theirs'));
  await screen.findByText('Leeks saved');
  expect((await backend.getIngredient({ params: Leeks })).yield_pct).toBe('55');
});

test("a litre's weight typed as a millilitre's is refused at its field", async () => {
  await renderApp(createFakeBackend(), '/ingredients/new');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Olive oil');
  fireEvent.changeText(screen.getByLabelText('One ml weighs'), '910');
  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText(/No food weighs that/)).toBeOnTheScreen();
});
