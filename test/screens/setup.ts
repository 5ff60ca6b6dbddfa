import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { persistOptions } from '@/hooks/queryCache';
import { dropAllDrafts } from '@/stores/drafts';
import { useQueueStore } from '@/stores/queue';
import { SIGNED_OUT, useSessionStore } from '@/stores/session';

// Native modules that the libraries themselves ship a test double for. Our own services are handed in.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// FlashList's setup supplies sizes, but also swaps the list for an export that it no longer has.
jest.unmock('@shopify/flash-list');

configure({ asyncUtilTimeout: 5000 });

beforeEach(async () => {
  useSessionStore.setState(SIGNED_OUT);
  useQueueStore.setState(useQueueStore.getInitialState());
  dropAllDrafts();
  await persistOptions.persister.removeClient();
  await AsyncStorage.clear();
});
