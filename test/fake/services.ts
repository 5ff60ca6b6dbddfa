import { fakeFloorServices } from './floorServices';
import { fakeSignInServices } from './signInServices';

function fakeConnectivity() {
  const listeners = new Set();
  let online = true;
  return {
    watch(listener) {
      listeners.add(listener);
      listener(online);
      return () => listeners.delete(listener);
    },
    set(value) {
      online = value;
      listeners.forEach((listener) => listener(online));
    },
  };
}

function fakeTokens() {
  let kept = null;
  return {
    read: async () => kept,
    write: async (token) => void (kept = token),
    clear: async () => void (kept = null),
  };
}

/** Stand-ins for a phone's services, around a fake backend. */
export function createFakeServices(backend) {
  return {
    ...fakeSignInServices(),
    ...fakeFloorServices(),
    backend,
    tokens: fakeTokens(),
    connectivity: fakeConnectivity(),
    photos: {
      pickFromLibrary: jest.fn(async () => [
        { uri: 'file:///picked.heic', width: 4000, height: 3000 },
      ]),
      shrink: jest.fn(async () => ({
        uri: 'file:///shrunk.jpg',
        name: 'photo.jpg',
        type: 'image/jpeg',
      })),
    },
    documents: {
      pick: jest.fn(async () => ({
        uri: 'file:///picked.csv',
        name: 'picked.csv',
        type: 'text/csv',
      })),
      handOver: jest.fn(async () => {}),
      print: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
    },
  };
}
