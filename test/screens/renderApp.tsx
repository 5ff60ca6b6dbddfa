import { act, renderRouter } from 'expo-router/testing-library';
import { Providers } from '@/components/shell/Providers';
import { setIdentity } from '@/stores/session';
import { createFakeServices } from '../fake/services';

// The router's test library puts in a double of Reanimated that lacks what a sortable list uses.
jest.dontMock('react-native-reanimated');

/** The whole app at a path, on the native preset, signed in as the fake backend's member. */
export async function renderApp(backend, initialUrl = '/', { signedIn = true, ...standIns } = {}) {
  const services = { ...createFakeServices(backend), ...standIns };
  if (signedIn) {
    await services.tokens.write('token');
    setIdentity(await backend.getMe({}));
  }
  const wrapper = ({ children }) => <Providers services={services}>{children}</Providers>;
  const view = renderRouter('app', { initialUrl, wrapper });
  await act(async () => {});
  return { ...services, view };
}
