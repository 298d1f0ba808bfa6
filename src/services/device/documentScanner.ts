import Scanner from 'react-native-document-scanner-plugin';
import { createId } from '@/utils/createId';
import { AppError } from '@/utils/errors';
import type { DocumentScanner } from '../capture';
import type { PickedFile } from '../pickers';
import { fileSystem } from './fileSystem';
import { convertUriToPath } from './fileUri';
import { createPositionName } from './pickedFile';

const JPEG_QUALITY = 90;

async function scanImageUris(maxPageCount: number): Promise<string[]> {
  try {
    const { scannedImages } = await Scanner.scanDocument({
      croppedImageQuality: JPEG_QUALITY,
      // iOS ignores the limit; the import reports the excess pages.
      maxNumDocuments: maxPageCount,
    });
    return scannedImages ?? [];
  } catch (cause) {
    throw new AppError('scanner-unavailable', `scanDocument failed: ${cause}`, {
      cause,
    });
  }
}

/** On iOS the plugin writes into Documents, which iCloud backs up. */
async function moveToCache(uri: string, index: number): Promise<PickedFile> {
  const path = `${fileSystem.cacheDirectory}/scans/${createId()}.jpg`;
  await fileSystem.moveFile(convertUriToPath(uri), path);
  return {
    name: createPositionName(index),
    bytes: null,
    getLocalCopy: async () => path,
  };
}

export const documentScanner: DocumentScanner = {
  async scanPages({ maxPageCount }) {
    const uris = await scanImageUris(maxPageCount);
    return Promise.all(uris.map(moveToCache));
  },
};
