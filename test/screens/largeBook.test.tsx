import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeBackend } from '../fake/backend';
import { dish, enterBook } from '../support/book';
import { renderApp } from './renderApp';

test('a large book shows its top at once, and is only counted and searched when whole', async () => {
  const backend = createFakeBackend();
  const { Aioli, Zabaglione } = await enterBook(backend, {
    recipes: [dish('Aioli', []), dish('Zabaglione', [])],
  });
  let sendRest;
  const rest = new Promise((resolve) => (sendRest = resolve));
  backend.listRecipes = async ({ query }) =>
    query.cursor ? rest : { items: [Aioli], next_cursor: 'more' };

  await renderApp(backend, '/recipes');
  expect(await screen.findByText('Aioli')).toBeOnTheScreen();
  expect(screen.queryByText('1 recipe')).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Search'), 'zaba');
  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  await act(async () => sendRest({ items: [Zabaglione], next_cursor: null }));
  expect(await screen.findByText('Zabaglione')).toBeOnTheScreen();
  expect(screen.getByText('1 recipe')).toBeOnTheScreen();
});
