import * as RNFS from '@dr.pogodin/react-native-fs';
import { File, FileMode, type FileHandle } from 'expo-file-system';
import { Image } from 'expo-image';
import { getDirectoryName } from '@/utils/filePath';
import type { FileSystem } from '../fileSystem';
import { convertPathToUri } from './fileUri';

/** On iOS the scanner plugin writes files with this prefix into Documents. */
const SCANNER_FILE_PREFIX = 'DOCUMENT_SCAN_';

/** Android copies each chunk into the Java heap, which a whole export could exceed. */
const WRITE_CHUNK_BYTES = 4_000_000;

// Bytes go through expo-file-system, because react-native-fs carries them as base64.
function getFile(path: string): File {
  return new File(convertPathToUri(path));
}

function consumeHandle<Result>(
  handle: FileHandle,
  callback: (handle: FileHandle) => Result,
): Result {
  try {
    return callback(handle);
  } finally {
    handle.close();
  }
}

/** Testing for `path` first would fail one of two concurrent removals. */
async function removePath(path: string): Promise<void> {
  try {
    await RNFS.unlink(path);
  } catch (error) {
    if (await RNFS.exists(path)) {
      throw error;
    }
  }
}

async function listDirectory(path: string): Promise<string[]> {
  return (await RNFS.exists(path)) ? RNFS.readdir(path) : [];
}

/** Skips the entries that the system protects. */
async function removeEntries(directory: string, prefix = ''): Promise<void> {
  const names = await listDirectory(directory);
  await Promise.allSettled(
    names
      .filter(name => name.startsWith(prefix))
      .map(name => RNFS.unlink(`${directory}/${name}`)),
  );
}

/**
 * Creates the parent of `path` and removes any file at `path`. Every write
 * starts here, so every directory that holds a file is excluded from iCloud.
 */
export async function prepareTarget(path: string): Promise<void> {
  await RNFS.mkdir(getDirectoryName(path), {
    NSURLIsExcludedFromBackupKey: true,
  });
  await removePath(path);
}

export const fileSystem: FileSystem = {
  dataDirectory: `${RNFS.DocumentDirectoryPath}/dokufit`,
  cacheDirectory: `${RNFS.CachesDirectoryPath}/dokufit`,
  removePath,
  listDirectory,
  hasFile: RNFS.exists,
  getFileUri: convertPathToUri,
  getFileSize: async path => (await RNFS.stat(path)).size,
  getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
  readFile: async path => getFile(path).bytes(),

  async readFileHeader(path, byteCount) {
    return consumeHandle(getFile(path).open(FileMode.ReadOnly), handle =>
      handle.readBytes(byteCount),
    );
  },

  async readFileTail(path, byteCount) {
    return consumeHandle(getFile(path).open(FileMode.ReadOnly), handle => {
      handle.offset = Math.max(0, (handle.size ?? 0) - byteCount);
      return handle.readBytes(byteCount);
    });
  },

  async writeFile(path, bytes) {
    await prepareTarget(path);
    const file = getFile(path);
    file.create({ overwrite: true });
    // On Android `file.write` ignores a short write to a full disk.
    consumeHandle(file.open(FileMode.WriteOnly), handle => {
      for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTES) {
        handle.writeBytes(bytes.subarray(offset, offset + WRITE_CHUNK_BYTES));
      }
    });
  },

  async copyFile(sourcePath, targetPath) {
    await prepareTarget(targetPath);
    await RNFS.copyFile(sourcePath, targetPath);
  },

  async moveFile(sourcePath, targetPath) {
    await prepareTarget(targetPath);
    await RNFS.moveFile(sourcePath, targetPath);
  },

  // It runs at launch, so it never rejects.
  async clearCaches() {
    // expo-image must close its disk cache before that directory is removed.
    await Promise.allSettled([
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
    ]);
    await Promise.allSettled([
      removeEntries(RNFS.CachesDirectoryPath),
      removeEntries(RNFS.TemporaryDirectoryPath),
      removeEntries(RNFS.DocumentDirectoryPath, SCANNER_FILE_PREFIX),
    ]);
  },
};
