import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** How a store is kept on the device. A change to what it holds needs a new version and `migrate`. */
export function keptAs<State>(
  name: string,
): Pick<PersistOptions<unknown, State>, 'name' | 'version' | 'storage'> {
  return { name: `brunoise.${name}`, version: 1, storage: createJSONStorage(() => AsyncStorage) };
}
