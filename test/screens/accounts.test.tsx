import { notFound, Refusal } from '@brunoise/core/contract/errors';
import { PASSKEY_REFUSED } from '@brunoise/core/contract/webauthn';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Passkey } from 'react-native-passkey';
import { Unreachable } from '@/services/backend';
import { devicePasskeys } from '@/services/passkeys';
import { keepDraft, useDraftStore } from '@/stores/drafts';
import { createFakeBackend } from '../fake/backend';
import { enterBook, ingredient } from '../support/book';
import { press } from './gestures';
import { renderApp } from './renderApp';

const reachToday = () => screen.findByRole('heading', { name: 'Today' });

test("sign-in explains each failure of the phone's prompt or the server, and then gets in", async () => {
  const backend = createFakeBackend();
  const response = { clientDataJSON: 'e30', authenticatorData: 'AA', signature: 'AA' };
  jest
    .spyOn(Passkey, 'get')
    .mockRejectedValueOnce({ error: 'NoCredentials' })
    .mockRejectedValueOnce({ error: 'NotSupported' })
    .mockResolvedValue({ id: 'passkey', response });
  const { tokens } = await renderApp(backend, '/', { signedIn: false, passkeys: devicePasskeys });

  await press('Sign in with passkey');
  await screen.findByText('Ask your manager for an invite');
  await press('Sign in with passkey');
  await screen.findByText(/This device cannot use passkeys/);
  backend.refuse('finishSignIn', notFound('passkey'));
  await press('Sign in with passkey');
  await screen.findByText('Ask your manager for an invite');
  backend.refuse('finishSignIn', new Unreachable());
  await press('Sign in with passkey');
  await screen.findByText(/Needs connection/);
  expect(await tokens.read()).toBeNull();

  backend.refuse('finishSignIn', null);
  await press('Retry');
  await reachToday();
  expect(await tokens.read()).not.toBeNull();
});

test('a chef who is made a cook loses the prices and drafts on the phone', async () => {
  const backend = createFakeBackend();
  await enterBook(backend, { ingredients: [ingredient('Butter', '12')] });
  await renderApp(backend, '/ingredients');
  await screen.findByText('€12.00 / kg');
  act(() => keepDraft('recipe', { selling_price: '24' }));

  backend.tables.identity.member.role = 'cook';
  act(() => router.push('/suppliers'));
  await reachToday();
  expect(screen.queryByText('€12.00 / kg', { includeHiddenElements: true })).toBeNull();
  expect(useDraftStore.getState()).toEqual({});
});

test('a refused passkey leaves the member signed in, and a refused token does not', async () => {
  const backend = createFakeBackend('cook');
  const { tokens } = await renderApp(backend, '/profile');
  backend.refuse('addPasskey', new Refusal(401, PASSKEY_REFUSED, 'That took too long.'));
  await press('Add passkey');
  await screen.findByText('That took too long.');

  backend.tables.identity.member.active = false;
  await press('Add passkey');
  await screen.findByText('You were signed out');
  expect(await tokens.read()).toBeNull();
});

test('a link to Staff takes a chef to Today, and asks the server for nothing of it', async () => {
  const backend = createFakeBackend();
  await renderApp(backend, '/staff');
  await reachToday();
  expect(backend.received.map(({ name }) => name)).not.toContain('listMembers');
});

test('without a location, a cook waits until they are given one', async () => {
  const backend = createFakeBackend('cook');
  const { identity } = backend.tables;
  const taken = identity.locations.splice(0);
  await renderApp(backend);
  await screen.findByText('No location yet');
  identity.locations = taken;
  expect(await reachToday()).toBeOnTheScreen();
});

test('without a location, a manager takes one', async () => {
  const backend = createFakeBackend('manager');
  await backend.updateMember({
    params: backend.tables.identity.member,
    body: { location_ids: [] },
  });
  await renderApp(backend);
  await press('Main kitchen');
  expect(await reachToday()).toBeOnTheScreen();
});
