import { saveDocuments } from '@react-native-documents/picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { createId } from '@/utils/createId';
import { AppError } from '@/utils/errors';
import { getBaseName } from '@/utils/filePath';
import type { FileOutput, OutputMimeType } from '../fileOutput';
import { isCancelError } from './documentPickerErrors';
import { fileSystem } from './fileSystem';
import { convertPathToUri } from './fileUri';

/**
 * Android shares only from the cache. The copy stays until the next launch,
 * because the receiving app may read it after the sheet has closed.
 */
async function createShareUri(path: string): Promise<string> {
  const copyPath = `${fileSystem.cacheDirectory}/share/${createId()}/${getBaseName(path)}`;
  await fileSystem.copyFile(path, copyPath);
  return convertPathToUri(copyPath);
}

async function showSaveDialog(
  paths: string[],
  mimeType: OutputMimeType,
): Promise<void> {
  const results = await saveDocuments({
    sourceUris: paths.map(convertPathToUri),
    fileName: getBaseName(paths[0]),
    mimeType,
    // Otherwise iOS moves the file out of the app.
    copy: true,
  });
  const failure = results.find(result => result.error);
  if (failure) {
    throw new Error(`Cannot save to ${failure.uri}: ${failure.error}`);
  }
}

export const fileOutput: FileOutput = {
  async shareFiles(paths, mimeType) {
    const urls = await Promise.all(paths.map(createShareUri));
    // On Android `urls` lists only the apps that accept several files.
    const content = urls.length === 1 ? { url: urls[0] } : { urls };
    await Share.open({ ...content, type: mimeType, failOnCancel: false });
  },

  async saveToFiles(paths, mimeType) {
    // Android's dialog saves one file.
    const batches =
      Platform.OS === 'android' ? paths.map(path => [path]) : [paths];
    try {
      for (const batch of batches) {
        await showSaveDialog(batch, mimeType);
      }
      return 'saved';
    } catch (error) {
      if (isCancelError(error)) {
        return 'cancelled';
      }
      throw error;
    }
  },

  async saveToPhotos(paths) {
    const isWriteOnly = true;
    const { granted, status } = await requestPermissionsAsync(isWriteOnly);
    if (!granted) {
      throw new AppError(
        'permission-denied',
        `The photo library write permission has status ${status}`,
      );
    }
    for (const path of paths) {
      // `saveToLibraryAsync` would re-encode the file and lose its fitted size.
      await Asset.create(convertPathToUri(path));
    }
  },
};
