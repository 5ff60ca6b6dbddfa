import { persistOptions } from '@/hooks/queryCache';
import { useQueueStore } from '@/stores/queue';
import { createTimerPush } from '../../dev/app/push';

// Each test starts on a phone with no lists and no queue.
beforeEach(async () => {
  useQueueStore.setState(useQueueStore.getInitialState());
  await persistOptions.persister.removeClient();
});

function fakeQueuedPhotos() {
  const kept = new Map();
  return {
    kept,
    keep: async (id, photo) => void kept.set(id, photo),
    open: async (id) => kept.get(id) ?? null,
    drop: async (id) => void kept.delete(id),
  };
}

export function fakeFloorServices() {
  return {
    push: createTimerPush(),
    alarms: { set: jest.fn(async () => {}), cancel: jest.fn(async () => {}) },
    queuedPhotos: fakeQueuedPhotos(),
  };
}
