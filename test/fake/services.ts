import { createTimerPush } from '../../dev/app/push';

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

function fakeQueuedPhotos() {
  const kept = new Map();
  return {
    kept,
    keep: async (id, photo) => void kept.set(id, photo),
    open: async (id) => kept.get(id) ?? null,
    drop: async (id) => void kept.delete(id),
  };
}

const credential = {
  id: 'passkey',
  rawId: 'passkey',
  type: 'public-key',
  response: { clientDataJSON: '', attestationObject: '', authenticatorData: '', signature: '' },
};

/** Stand-ins for a phone's services, around a fake backend. */
export function createFakeServices(backend) {
  return {
    passkeys: { create: jest.fn(async () => credential), get: jest.fn(async () => credential) },
    push: createTimerPush(),
    alarms: { set: jest.fn(async () => {}), cancel: jest.fn(async () => {}) },
    queuedPhotos: fakeQueuedPhotos(),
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
