import { Directory, File, Paths } from 'expo-file-system';
import { del, get, set } from 'idb-keyval';
import { Platform } from 'react-native';
import type { LocalFile } from './backend';

/** Keeps the JPEG of a queued item, by that item's id, until it is uploaded. */
export interface QueuedPhotos {
  keep(id: string, photo: LocalFile): Promise<void>;
  /** Null if the device no longer has it. */
  open(id: string): Promise<LocalFile | null>;
  drop(id: string): Promise<void>;
}

const jpegAt = (uri: string): LocalFile => ({ uri, name: 'photo.jpg', type: 'image/jpeg' });

// An update moves the documents directory on iOS, so a path is worked out anew and never stored.
const folder = (): Directory => new Directory(Paths.document, 'queued-photos');
const fileFor = (id: string): File => new File(folder(), `${id}.jpg`);

const inDocuments: QueuedPhotos = {
  async keep(id, { uri }) {
    folder().create({ idempotent: true });
    await new File(uri).copy(fileFor(id));
  },
  async open(id) {
    const file = fileFor(id);
    return file.exists ? jpegAt(file.uri) : null;
  },
  async drop(id) {
    const file = fileFor(id);
    if (file.exists) file.delete();
  },
};

const keyFor = (id: string): string => `brunoise.queued-photo.${id}`;
const addresses = new Map<string, string>();

const inIndexedDb: QueuedPhotos = {
  // Bytes, since Safari's private windows store no Blob.
  keep: async (id, { uri }) => set(keyFor(id), await (await fetch(uri)).arrayBuffer()),
  async open(id) {
    const bytes = await get<ArrayBuffer>(keyFor(id));
    if (!bytes) return null;
    const uri = addresses.get(id) ?? URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
    addresses.set(id, uri);
    return jpegAt(uri);
  },
  async drop(id) {
    await del(keyFor(id));
    URL.revokeObjectURL(addresses.get(id) ?? '');
    addresses.delete(id);
  },
};

export const deviceQueuedPhotos = Platform.select({ web: inIndexedDb, default: inDocuments });
