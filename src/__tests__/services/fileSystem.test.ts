import { SPECIAL_FILE_NAME } from '@test/device/mockFileLibraries';
import { randomBytes } from 'node:crypto';
import * as RNFS from '@dr.pogodin/react-native-fs';
import { Image } from 'expo-image';
import { fileSystem } from '@/services/device/fileSystem';

const BYTES = Uint8Array.of(1, 2, 3, 4);
const directory = `${fileSystem.dataDirectory}/exports/1`;
const path = `${directory}/${SPECIAL_FILE_NAME}`;

beforeEach(() => fileSystem.writeFile(path, BYTES));

test('a name with #, %, spaces, Arabic and emoji is stored as given', async () => {
  expect(await fileSystem.listDirectory(directory)).toEqual([
    SPECIAL_FILE_NAME,
  ]);
});

test('a write replaces a longer file', async () => {
  await fileSystem.writeFile(path, Uint8Array.of(9));

  expect(await fileSystem.readFile(path)).toEqual(Uint8Array.of(9));
});

test('a write of several chunks keeps every byte', async () => {
  const bytes = randomBytes(9_000_001);

  await fileSystem.writeFile(path, bytes);

  expect(bytes.equals(await fileSystem.readFile(path))).toBe(true);
});

test.each([
  ['readFileHeader', 2, [1, 2]],
  ['readFileHeader', 10, [1, 2, 3, 4]],
  ['readFileTail', 2, [3, 4]],
  ['readFileTail', 10, [1, 2, 3, 4]],
] as const)(
  '%s of %i bytes returns %j',
  async (method, byteCount, expected) => {
    expect([...(await fileSystem[method](path, byteCount))]).toEqual(expected);
  },
);

test('getFileSize returns the size on disk', async () => {
  expect(await fileSystem.getFileSize(path)).toBe(BYTES.length);
});

test('getFreeBytes returns the free space of the volume', async () => {
  expect(await fileSystem.getFreeBytes()).toBe(5_000);
});

describe.each(['copyFile', 'moveFile'] as const)('%s', method => {
  const targetPath = `${fileSystem.cacheDirectory}/new/target`;

  test('creates the parent directory', async () => {
    await fileSystem[method](path, targetPath);

    expect(await fileSystem.readFile(targetPath)).toEqual(BYTES);
  });

  test('replaces an existing target', async () => {
    await fileSystem.writeFile(targetPath, Uint8Array.of(9));

    await fileSystem[method](path, targetPath);

    expect(await fileSystem.readFile(targetPath)).toEqual(BYTES);
  });
});

test('a missing directory lists as empty', async () => {
  expect(await fileSystem.listDirectory(`${directory}/missing`)).toEqual([]);
});

test('removing a missing path succeeds', async () => {
  await expect(
    fileSystem.removePath(`${directory}/missing`),
  ).resolves.toBeUndefined();
});

test('a failed removal of an existing path rejects', async () => {
  jest.mocked(RNFS.unlink).mockRejectedValueOnce(new Error('EPERM'));

  await expect(fileSystem.removePath(path)).rejects.toThrow('EPERM');
});

test('a directory recreated after Delete all data is excluded from iCloud', async () => {
  await fileSystem.removePath(fileSystem.dataDirectory);
  jest.mocked(RNFS.mkdir).mockClear();

  await fileSystem.writeFile(path, BYTES);

  expect(RNFS.mkdir).toHaveBeenCalledWith(directory, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

describe('clearCaches', () => {
  test.each([
    ['a share copy', `${fileSystem.cacheDirectory}/share/1/a.pdf`],
    ['an iOS photo copy', `${RNFS.TemporaryDirectoryPath}A1.jpg`],
    ['an iOS document copy', `${RNFS.TemporaryDirectoryPath}Inbox/a.pdf`],
    ['an iOS scan', `${RNFS.DocumentDirectoryPath}/DOCUMENT_SCAN_0_1.jpg`],
    [
      'an Android photo copy',
      `${RNFS.CachesDirectoryPath}/rn_image_picker_lib_temp_1.jpg`,
    ],
    [
      'a manipulator copy',
      `${RNFS.CachesDirectoryPath}/ImageManipulator/1.jpg`,
    ],
  ])('removes %s', async (_description, copyPath) => {
    await fileSystem.writeFile(copyPath, BYTES);

    await fileSystem.clearCaches();

    expect(await fileSystem.hasFile(copyPath)).toBe(false);
  });

  test("clears expo-image's caches", async () => {
    await fileSystem.clearCaches();

    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });

  test('keeps the data directory', async () => {
    await fileSystem.clearCaches();

    expect(await fileSystem.hasFile(path)).toBe(true);
  });

  test('continues past an entry that the system protects', async () => {
    await fileSystem.writeFile(`${RNFS.CachesDirectoryPath}/a`, BYTES);
    await fileSystem.writeFile(`${RNFS.CachesDirectoryPath}/b`, BYTES);
    jest.mocked(RNFS.unlink).mockRejectedValueOnce(new Error('EPERM'));

    await fileSystem.clearCaches();

    expect(await RNFS.readdir(RNFS.CachesDirectoryPath)).toEqual(['a']);
  });

  test('resolves although its libraries reject', async () => {
    jest.mocked(Image.clearDiskCache).mockRejectedValueOnce(new Error('EIO'));
    jest.mocked(RNFS.readdir).mockRejectedValueOnce(new Error('EIO'));

    await expect(fileSystem.clearCaches()).resolves.toBeUndefined();
  });
});
