import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getLocales } from 'expo-localization';
import { printAsync } from 'expo-print';
import { deviceDocuments } from '@/services/documents';
import { devicePhotos } from '@/services/photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const picture = { uri: 'file:///page.heic', width: 3000, height: 4000 };

test('on iOS picked photos are handed over only once the picker has slid away', async () => {
  jest.useFakeTimers();
  launchImageLibraryAsync.mockResolvedValue({ assets: [picture] });
  const picked = jest.fn();
  void devicePhotos.pickFromLibrary(1).then(picked);

  await jest.advanceTimersByTimeAsync(500);
  expect(picked).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(500);
  expect(picked).toHaveBeenCalledWith([picture]);
  jest.useRealTimers();
});

test('a page is shrunk along its longer side, and its bitmaps are let go', async () => {
  const image = { saveAsync: async () => ({ uri: 'file:///page.jpg' }), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);

  expect(await devicePhotos.shrink(picture, 'document')).toMatchObject({ uri: 'file:///page.jpg' });
  expect(context.resize).toHaveBeenCalledWith({ height: 2400 });
  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});

test.each([
  ['FR', 595],
  ['US', 612],
])(
  'in %s a page is %i points wide with margins, and a closed dialog is no failure',
  async (regionCode, width) => {
    getLocales.mockReturnValue([{ regionCode }]);
    printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

    await deviceDocuments.print('<p>Toast</p>');
    expect(printAsync.mock.lastCall[0]).toMatchObject({ width, margins: { top: 45, left: 45 } });
  },
);
