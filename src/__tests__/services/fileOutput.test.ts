import { SPECIAL_FILE_NAME } from '@test/device/mockFileLibraries';
import { fileURLToPath } from 'node:url';
import { saveDocuments } from '@react-native-documents/picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { fileOutput } from '@/services/device/fileOutput';
import { fileSystem } from '@/services/device/fileSystem';
import { getBaseName } from '@/utils/filePath';

jest.mock('@react-native-documents/picker', () =>
  require('@test/device/documentPicker'),
);
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const PATHS = ['/exports/a #1.jpg', '/exports/a #2.jpg'];
const URIS = ['file:///exports/a%20%231.jpg', 'file:///exports/a%20%232.jpg'];

describe('shareFiles', () => {
  const path = `${fileSystem.dataDirectory}/exports/${SPECIAL_FILE_NAME}`;
  const bytes = Uint8Array.of(1, 2, 3);

  async function shareFiles(paths) {
    await fileOutput.shareFiles(paths, 'application/pdf');
    return jest.mocked(Share.open).mock.lastCall[0];
  }

  beforeEach(() => fileSystem.writeFile(path, bytes));

  test('shares an identical copy from the cache', async () => {
    const sharedPath = fileURLToPath((await shareFiles([path])).url);

    expect(sharedPath).toContain(fileSystem.cacheDirectory);
    expect(await fileSystem.readFile(sharedPath)).toEqual(bytes);
  });

  test('keeps a name with #, %, spaces, Arabic and emoji', async () => {
    const { url } = await shareFiles([path]);

    expect(getBaseName(fileURLToPath(url))).toBe(SPECIAL_FILE_NAME);
  });

  test('shares several files in one sheet', async () => {
    expect((await shareFiles([path, path])).urls).toHaveLength(2);
  });

  test('does not treat a cancel as a failure', async () => {
    expect((await shareFiles([path])).failOnCancel).toBe(false);
  });

  test('keeps the export', async () => {
    await shareFiles([path]);

    expect(await fileSystem.hasFile(path)).toBe(true);
  });
});

describe('saveToFiles', () => {
  beforeEach(() => {
    jest.mocked(saveDocuments).mockResolvedValue([{ error: null }]);
  });

  test('opens one dialog on iOS and one for each file on Android', async () => {
    expect(await fileOutput.saveToFiles(PATHS, 'image/jpeg')).toBe('saved');

    const { calls } = jest.mocked(saveDocuments).mock;
    expect(calls.map(([options]) => options.sourceUris)).toEqual(
      Platform.OS === 'ios' ? [URIS] : [[URIS[0]], [URIS[1]]],
    );
  });

  test('saves a copy under the name on disk', async () => {
    await fileOutput.saveToFiles([PATHS[0]], 'image/jpeg');

    expect(saveDocuments).toHaveBeenCalledWith(
      expect.objectContaining({ copy: true, fileName: 'a #1.jpg' }),
    );
  });

  test('cancel stops before the next file', async () => {
    jest
      .mocked(saveDocuments)
      .mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await fileOutput.saveToFiles(PATHS, 'image/jpeg')).toBe('cancelled');
    expect(saveDocuments).toHaveBeenCalledTimes(1);
  });

  test('a resolved error rejects', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([{ error: 'No output stream' }]);

    await expect(fileOutput.saveToFiles(PATHS, 'image/jpeg')).rejects.toThrow(
      'No output stream',
    );
  });
});

describe('saveToPhotos', () => {
  beforeEach(() => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true });
  });

  test('requests write access only', async () => {
    await fileOutput.saveToPhotos(PATHS);

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  });

  test('adds the files in order', async () => {
    await fileOutput.saveToPhotos(PATHS);

    expect(jest.mocked(Asset.create).mock.calls.flat()).toEqual(URIS);
  });

  test('a refusal is permission-denied', async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false });

    await expect(fileOutput.saveToPhotos(PATHS)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});
