import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

const KEY = 'brunoise.token';

export const deviceTokenStore = Platform.select<TokenStore>({
  web: {
    read: () => AsyncStorage.getItem(KEY),
    write: (token) => AsyncStorage.setItem(KEY, token),
    clear: () => AsyncStorage.removeItem(KEY),
  },
  default: {
    read: () => SecureStore.getItemAsync(KEY),
    write: (token) =>
      SecureStore.setItemAsync(KEY, token, {
        keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      }),
    clear: () => SecureStore.deleteItemAsync(KEY),
  },
});
