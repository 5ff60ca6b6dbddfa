import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { LocalFile } from './backend';

export interface Picture {
  uri: string;
  width: number;
  height: number;
}

/** A document keeps more detail than a snapshot, since its print must be read. */
export type PhotoUse = 'snapshot' | 'document';

export interface Photos {
  /** Empty if the user cancels. */
  pickFromLibrary(most: number): Promise<Picture[]>;
  /** A JPEG that is small enough to upload, whatever the picture's own format. */
  shrink(picture: Picture, use: PhotoUse): Promise<LocalFile>;
}

const QUALITY: Record<PhotoUse, { longestSide: number; compress: number }> = {
  snapshot: { longestSide: 1280, compress: 0.7 },
  document: { longestSide: 2400, compress: 0.9 },
};

const PICKER_SLIDE_MS = 600;

export const devicePhotos: Photos = {
  async pickFromLibrary(most) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
      orderedSelection: true,
    });
    // iOS answers while its picker is still sliding away, and a sheet that closed now would stick.
    if (assets && Platform.OS === 'ios')
      await new Promise((done) => setTimeout(done, PICKER_SLIDE_MS));
    return assets ?? [];
  },
  async shrink({ uri, width, height }, use) {
    const { longestSide, compress } = QUALITY[use];
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > longestSide) {
      context.resize(width > height ? { width: longestSide } : { height: longestSide });
    }
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    // The bitmaps of a document's pages would otherwise pile up until garbage is next collected.
    context.release();
    image.release();
    return { uri: saved.uri, name: 'photo.jpg', type: 'image/jpeg' };
  },
};
