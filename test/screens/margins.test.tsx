import { act, fireEvent, screen } from '@testing-library/react-native';
import { Unreachable } from '@/services/backend';
import { createFakeBackend } from '../fake/backend';
import { now, today } from '../fake/tables';
import { dish, enterBook, ingredient } from '../support/book';
import { renderApp } from './renderApp';

/** Toast that costs 3.60 and sells at 10.00. */
async function toastKitchen() {
  const backend = createFakeBackend();
  const saved = await enterBook(backend, {
    ingredients: [ingredient('Butter', '12')],
    recipes: [
      dish('Toast', [{ ingredient: 'Butter', qty: '300', unit: 'g' }], { selling_price: '10' }),
    ],
  });
  return { backend, ...saved };
}

test('a kitchen without recipes is invited to cost its first dish', async () => {
  await renderApp(createFakeBackend());
  expect(await screen.findByText('Cost your first dish')).toBeOnTheScreen();
  expect(screen.queryByText('Price alerts')).toBeNull();
});

test('a fix that cannot be saved says so, and stays on offer', async () => {
  const { backend, Butter, Toast } = await toastKitchen();
  const toast = {
    recipe_id: Toast.id,
    name: 'Toast',
    old_margin: '70',
    new_margin: '64',
    was_complete: true,
    complete: true,
    below_target: true,
    newly_below: true,
    standing: 'below_target',
  };
  const { id } = backend.tables.alerts.put({
    ingredient_id: Butter.id,
    ingredient_name: 'Butter',
    base_unit: 'g',
    old_price: '0.01',
    new_price: '0.012',
    change_pct: '20',
    gradual: false,
    old_price_on: today(),
    new_price_on: today(),
    affected: [toast],
    affected_count: 1,
    seen: false,
    seen_by: [],
    created_at: now(),
  });
  backend.refuse('updateRecipe', new Unreachable());
  await renderApp(backend, `/alerts/${id}`);
  fireEvent.press(await screen.findByText('Set price to €12.00'));
  expect(await screen.findByText(/the server did not answer/)).toBeOnTheScreen();

  backend.refuse('updateRecipe', null);
  await act(() => jest.advanceTimersByTimeAsync(100));
  fireEvent.press(screen.getByText('Set price to €12.00'));
  expect(await screen.findByText('Toast now sells at €12.00')).toBeOnTheScreen();
});

test('what-if shows no answer for a number that is none, or an old one while offline', async () => {
  const { backend, Butter } = await toastKitchen();
  const { connectivity } = await renderApp(backend, `/what-if?ingredient=${Butter.id}`);
  const type = (typed) =>
    fireEvent.changeText(screen.getByLabelText('Change in the price of Butter'), typed);
  expect(await screen.findByText('Cost €3.60 to €3.96')).toBeOnTheScreen();

  type('-200');
  expect(screen.getByText('Enter a number from -100 to 1000')).toBeOnTheScreen();
  expect(screen.queryByText('Toast')).toBeNull();
  type('-20');
  expect(await screen.findByText('1 dish would be back on target')).toBeOnTheScreen();

  act(() => connectivity.set(false));
  type('50');
  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.queryByText('Toast')).toBeNull();
});
