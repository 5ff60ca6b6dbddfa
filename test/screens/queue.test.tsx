import { Refusal } from '@brunoise/core/contract/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { Unreachable } from '@/services/backend';
import { deviceQueuedPhotos } from '@/services/queuedPhotos';
import { useSessionStore } from '@/stores/session';
import { createFakeBackend } from '../fake/backend';
import { addTask, checksAt, signOffOf } from '../support/checks';
import { pass } from './gestures';
import { renderApp } from './renderApp';

const callsOf = (backend, call) => backend.received.filter(({ name }) => name === call);
const readings = ({ tables }) => tables.haccpRecords.all().map(({ value_c }) => value_c);

async function kitchenWithFridge(details) {
  const backend = createFakeBackend();
  const [location] = backend.tables.identity.locations;
  await addTask(backend, location, details);
  return { backend, check: (await checksAt(backend, location))[0] };
}

/** Sign-offs as the first release leaves them on a phone. Every later one must still send these. */
async function leaveOnPhone({ backend, check }, ...values) {
  for (const [position, value_c] of [...values.entries()].reverse()) {
    await AsyncStorage.setItem(
      `brunoise.queue.item-${position}`,
      JSON.stringify({
        version: 1,
        id: `item-${position}`,
        position,
        author: { id: backend.tables.identity.member.id, name: 'Test chef' },
        label: `Fridge at ${value_c}`,
        queuedAt: check.due_at,
        call: 'signOffCheck',
        input: signOffOf(check, { value_c, task_revision: 1 }),
        hasPhoto: false,
        state: 'waiting',
      }),
    );
  }
}

async function signOff(value, { photo = false } = {}) {
  fireEvent.press(await screen.findByText('Fridge'));
  fireEvent.changeText(await screen.findByLabelText('Temperature'), value);
  if (photo) {
    fireEvent.press(screen.getByText('Add photo'));
    fireEvent.press(await screen.findByText('Library'));
    await screen.findByText('Remove photo');
  }
  fireEvent.press(screen.getByText('Sign off'));
}

test('a refused item holds up no other, and stays with its reason until it is discarded', async () => {
  const kitchen = await kitchenWithFridge();
  await leaveOnPhone(kitchen, '2', '9', '3');
  await renderApp(kitchen.backend, '/queue');
  await screen.findByText(/Say what corrective action you took/);
  await waitFor(() => expect(readings(kitchen.backend)).toEqual(['2', '3']));

  fireEvent.press(screen.getByText('Retry'));
  await waitFor(() => expect(callsOf(kitchen.backend, 'signOffCheck')).toHaveLength(4));
  fireEvent.press(await screen.findByLabelText('Discard: Fridge at 9'));
  await screen.findByText('Discard this for good?');
  fireEvent.press(screen.getAllByText('Discard').at(-1));
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test.each([429, 500])(
  'a %i is no refusal: the queue waits, and keeps its order',
  async (status) => {
    const kitchen = await kitchenWithFridge();
    await leaveOnPhone(kitchen, '2', '3');
    kitchen.backend.refuse('signOffCheck', new Refusal(status, 'busy', 'Not now.'));
    await renderApp(kitchen.backend, '/queue');
    await screen.findByText('Not now.');
    expect(screen.getAllByText('Pending')).toHaveLength(2);

    kitchen.backend.refuse('signOffCheck', null);
    await pass(15_000);
    expect(readings(kitchen.backend)).toEqual(['2', '3']);
  },
);

test('a 401 signs out, and the sign-in screen says whose work waits', async () => {
  const kitchen = await kitchenWithFridge();
  await leaveOnPhone(kitchen, '2');
  kitchen.backend.refuse('signOffCheck', new Refusal(401, 'signed_out', 'Signed out.'));
  await renderApp(kitchen.backend, '/queue');
  expect(await screen.findByText(/Work by Test chef stays on this device/)).toBeOnTheScreen();
  expect(JSON.parse(await AsyncStorage.getItem('brunoise.queue.item-0')).state).toBe('waiting');
});

test('an item that cannot be read is reported and left alone', async () => {
  await AsyncStorage.setItem('brunoise.queue.later', '{"version":2}');
  await renderApp(createFakeBackend(), '/queue');
  expect(await screen.findByText('1 item on this device cannot be read')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('brunoise.queue.later')).toBe('{"version":2}');
});

test('a record is not sent once another member has signed in during its upload', async () => {
  const { backend } = await kitchenWithFridge();
  backend.delay('uploadMedia', 10_000);
  await renderApp(backend, '/haccp');
  await signOff('4', { photo: true });
  await waitFor(() => expect(callsOf(backend, 'uploadMedia')).toHaveLength(1));

  const author = backend.tables.identity;
  const signIn = (token, identity) => {
    backend.tables.identity = identity;
    act(() => void useSessionStore.setState({ token, identity }));
    return pass(20_000);
  };
  await signIn('another', { ...author, member: { ...author.member, id: author.organization.id } });
  expect(callsOf(backend, 'signOffCheck')).toEqual([]);

  await signIn('again', author);
  const [photo] = backend.tables.files.all();
  expect(backend.tables.haccpRecords.all()).toMatchObject([
    { signed_by: author.member.id, photo_key: photo.id },
  ]);
});

test('work that the device cannot store is not taken for saved', async () => {
  const { backend } = await kitchenWithFridge();
  await renderApp(backend, '/haccp');
  await screen.findByText('Fridge');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await signOff('4');
  expect(await screen.findByText(/could not store that/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('4');
  expect(readings(backend)).toEqual([]);
});

test('a sent sign-off stays on a list that could not refresh, also after a restart', async () => {
  const { backend } = await kitchenWithFridge();
  const { view } = await renderApp(backend, '/haccp');
  await screen.findByText('Fridge');
  for (const list of ['listCurrentChecks', 'getCalendar']) backend.refuse(list, new Unreachable());
  await signOff('4');
  await screen.findByText('Done');

  view.unmount();
  await renderApp(backend, '/haccp');
  expect(await screen.findByText('All done for today')).toBeOnTheScreen();
  expect(callsOf(backend, 'signOffCheck')).toHaveLength(1);
});

test('a queued photo outlives the file that it was picked as', async () => {
  const picked = new File(Paths.cache, 'picked.jpg');
  picked.write('JPEG');
  await deviceQueuedPhotos.keep('item', { uri: picked.uri });
  picked.delete();
  expect(await new File((await deviceQueuedPhotos.open('item')).uri).text()).toBe('JPEG');
  await deviceQueuedPhotos.drop('item');
  expect(await deviceQueuedPhotos.open('item')).toBeNull();
});

test('notices follow the open checks, and end with the sign-in', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-08T07:58Z') });
  const { backend } = await kitchenWithFridge();
  await addTask(backend, backend.tables.identity.locations[0], { name: 'Cellar' });
  const { push } = await renderApp(backend, '/haccp');
  await signOff('4');
  await screen.findByText('Done');
  expect(callsOf(backend, 'saveDeviceToken')).toMatchObject([
    { input: { body: { token: 'fake-device-token', platform: 'ios' } } },
  ]);
  await pass(Date.parse('2027-01-08T08:00:01Z') - Date.now());
  expect(screen.getByText('Check due at 08:00: Cellar')).toBeOnTheScreen();

  const unregister = jest.spyOn(push, 'unregister');
  backend.tables.identity.member.active = false;
  act(() => router.push('/haccp/history'));
  await waitFor(() => expect(unregister).toHaveBeenCalled());
});
