import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { createFakeBackend } from '../fake/backend';
import { enterBook, ingredient } from '../support/book';
import { renderApp } from './renderApp';

const press = async (control) => {
  const found = await control;
  await act(async () => fireEvent.press(found));
};
const modalsShown = () =>
  screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible).length;

async function pickButterAsWaste() {
  const backend = createFakeBackend();
  await enterBook(backend, { ingredients: [ingredient('Butter', '12')] });
  await renderApp(backend, '/waste');
  await press(screen.findByText('Log waste'));
  await press(screen.findByText('Butter'));
}

test("on iOS a sheet that takes another's place is presented after that one has gone", async () => {
  await pickButterAsWaste();
  expect(modalsShown()).toBe(0);

  const quantity = await screen.findByLabelText('Quantity');
  expect(modalsShown()).toBe(1);
  expect(quantity).toHaveProp('inputAccessoryViewButtonLabel', 'Done');
});

test('on iOS discarding a sheet closes one modal, not two at once', async () => {
  await pickButterAsWaste();
  fireEvent.changeText(await screen.findByLabelText('Quantity'), '300');
  await press(screen.getByLabelText('Close'));
  const discard = await screen.findByText('Discard');
  expect(modalsShown()).toBe(1);

  await press(discard);
  expect(await screen.findByText('Butter')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Quantity')).toBeNull();
});
