import { Directory, File, Paths } from 'expo-file-system';
import { clear, createStore, del, set, values } from 'idb-keyval';
import { Platform } from 'react-native';

interface ListStorage {
  readAll(): Promise<string[]>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

function inFiles(): ListStorage {
  const folder = new Directory(Paths.cache, 'lists');
  const fileFor = (key: string): File => new File(folder, key.replace(/\W+/g, '_'));
  const remove = async (entry: File | Directory): Promise<void> => {
    if (entry.exists) entry.delete();
  };
  return {
    async readAll() {
      const files = folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
      return Promise.all(files.map((file) => file.text()));
    },
    async write(key, text) {
      const file = fileFor(key);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
    },
    remove: (key) => remove(fileFor(key)),
    clear: () => remove(folder),
  };
}

function inIndexedDb(): ListStorage {
  const store = createStore('brunoise.lists', 'lists');
  return {
    readAll: () => values<string>(store),
    write: (key, text) => set(key, text, store),
    remove: (key) => del(key, store),
    clear: () => clear(store),
  };
}

/**
 * Where lists are kept for use offline. AsyncStorage is left to the queue and drafts: it holds
 * 6 MB on Android, in rows of 2 MB, and 5 MB in a browser, which a large recipe book would fill.
 */
export const listStorage = Platform.select({ web: inIndexedDb, default: inFiles })();
