import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { useSessionStore } from '@/stores/session';
import { createConnectivity } from './connectivity';
import { deviceDocuments } from './documents';
import { addFileBytes, addFilePath, createHttpBackend } from './httpBackend';
import { devicePasskeys } from './passkeys';
import { createPhoneNotices } from './phoneNotices';
import { devicePhotos } from './photos';
import { withoutNotices } from './push';
import { deviceQueuedPhotos } from './queuedPhotos';
import type { Services } from './services';
import { deviceTokenStore } from './tokenStore';

/** The page's own origin in a browser, and on a phone the `API_URL` that it was built with. */
export function configuredServer(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string')
    throw new Error("Build the app with API_URL set to the server's address.");
  return new URL(apiUrl).origin;
}

export function createDeviceServices(serverUrl: string): Services {
  return {
    backend: createHttpBackend({
      serverUrl,
      token: () => useSessionStore.getState().token,
      addFile: Platform.select({ web: addFileBytes, default: addFilePath }),
    }),
    passkeys: devicePasskeys,
    tokens: deviceTokenStore,
    connectivity: createConnectivity(serverUrl),
    photos: devicePhotos,
    documents: deviceDocuments,
    ...Platform.select({
      web: withoutNotices,
      // Loaded on first use: the import alone prints warnings in a browser and in Expo Go.
      default: createPhoneNotices(() => import('expo-notifications')),
    }),
    queuedPhotos: deviceQueuedPhotos,
  };
}
