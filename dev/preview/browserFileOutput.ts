import type { FileOutput } from '@/services/fileOutput';
import type { FileSystem } from '@/services/fileSystem';
import { getBaseName } from '@/utils/filePath';

/** Chromium drops downloads beyond ten a second. */
const DOWNLOAD_INTERVAL_MS = 150;

/** Share and both kinds of Save become downloads. */
export function createBrowserFileOutput(fileSystem: FileSystem): FileOutput {
  async function downloadFiles(paths: string[]): Promise<void> {
    for (const path of paths) {
      const link = document.createElement('a');
      link.href = fileSystem.getFileUri(path);
      link.download = getBaseName(path);
      link.click();
      await new Promise(resolve => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
    }
  }

  return {
    shareFiles: downloadFiles,
    saveToPhotos: downloadFiles,
    saveToFiles: paths => downloadFiles(paths).then(() => 'saved'),
  };
}
