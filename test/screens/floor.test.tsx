import { act, fireEvent, screen } from '@testing-library/react-native';
import { useTimerStore } from '@/stores/timers';
import { createFakeBackend } from '../fake/backend';
import { dish, enterBook, ingredient, sub } from '../support/book';
import { plan, tick, wasteOf } from '../support/floor';
import { pass, press } from './gestures';
import { renderApp } from './renderApp';

async function cooksKitchen(prepare) {
  const backend = createFakeBackend('chef');
  const kitchen = { chef: backend, location: backend.tables.identity.locations[0] };
  const made = await prepare(kitchen);
  backend.tables.identity.member.role = 'cook';
  return { backend, kitchen, made };
}

const sent = (backend, call) =>
  backend.received.filter(({ name }) => name === call).map(({ input }) => input.body);

test("a colleague's tick appears by itself, and an untick spares one that was not seen", async () => {
  const { backend, made: item } = await cooksKitchen((kitchen) => plan(kitchen, 'Dice shallots'));
  const { connectivity } = await renderApp(backend, '/mise');
  await screen.findByText('0 of 1 done');
  await tick(backend, item);
  await pass(5000);
  await screen.findByText('1 of 1 done');

  act(() => connectivity.set(false));
  const unseen = (await tick(backend, item)).ticks[1];
  fireEvent.press(screen.getByRole('checkbox'));
  await screen.findByText('Pending');
  expect(screen.getByRole('checkbox')).not.toBeChecked();

  act(() => connectivity.set(true));
  await screen.findByText('1 of 1 done');
  await pass(100);
  const { items } = await backend.listMiseItems({ query: item });
  expect(items[0].ticks).toEqual([unseen]);
});

test('a dish is planned in portions, and finishes a half-typed name', async () => {
  const backend = createFakeBackend('chef');
  await enterBook(backend, { recipes: [dish('Fish pie', [], { portions: 4 })] });
  await renderApp(backend, '/mise');
  await press('Add item');
  fireEvent.changeText(screen.getByLabelText('What to prepare'), 'fish');
  fireEvent.changeText(screen.getByLabelText('Quantity'), '30');
  await press('No recipe');
  await press('Fish pie');
  await press('Save');
  expect(sent(backend, 'createMiseItem')).toMatchObject([
    { label: 'Fish pie', qty: '30', unit: 'portion' },
  ]);
});

test('waste of a recent item is three taps and a number, within its limit', async () => {
  const { backend, kitchen, made } = await cooksKitchen(({ chef }) =>
    enterBook(chef, { ingredients: [ingredient('Butter', '12')] }),
  );
  await backend.logWaste({ body: wasteOf(kitchen, made.Butter) });
  await renderApp(backend, '/waste');
  const submit = (qty) => {
    fireEvent.changeText(screen.getByLabelText('Quantity'), qty);
    return act(async () => fireEvent.press(screen.getAllByText('Log waste')[0]));
  };

  fireEvent.press(await screen.findByLabelText('Log Butter'));
  fireEvent.press(screen.getByText('Prep error'));
  await submit('250000');
  expect(await screen.findByText('Enter at most 100000')).toBeOnTheScreen();
  await submit('250');
  expect(await screen.findByText('250 g')).toBeOnTheScreen();
  await pass(100);
  expect(sent(backend, 'logWaste')[1]).toMatchObject({ qty: '250', reason: 'prep_error' });
});

test('cooking mode names a missing conversion, and keeps a timer until sign-out', async () => {
  const { backend, made } = await cooksKitchen(({ chef }) =>
    enterBook(chef, {
      recipes: [
        sub('Stock', []),
        dish('Soup', [{ recipe: 'Stock', qty: '2', unit: 'ladle' }], {
          steps: [{ text: 'Simmer.', timer_s: 600 }],
        }),
      ],
    }),
  );
  const { alarms } = await renderApp(backend, `/cook/${made.Soup.id}?qty=2.5&unit=portion`);
  fireEvent.press(await screen.findByText('Stock'));
  expect(screen.getByText(/does not say what one ladle weighs/)).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('More: Portions'));
  expect(screen.getByText(/^Not scaled to 6 ladle/)).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Start cooking'));
  fireEvent.press(screen.getByText('Start timer 10:00'));
  const [alarm] = alarms.set.mock.lastCall;
  expect(alarm).toMatchObject({
    at: Date.now() + 600_000,
    path: `/cook/${made.Soup.id}?qty=3&unit=portion&step=1`,
  });
  fireEvent.press(screen.getByText('Stop'));
  expect(alarms.cancel).toHaveBeenCalledWith(alarm.id);

  fireEvent.press(screen.getByText('Start timer 10:00'));
  backend.tables.identity.member.active = false;
  await pass(60_000);
  expect(useTimerStore.getState().timers).toEqual([]);
});
