import type { Services } from '@/services';
import type { FileSystem } from '@/services/fileSystem';
import type { PickedFile } from '@/services/pickers';
import letterPhoto from '../samples/letter-photo.jpg';
import letterScan from '../samples/letter-scan.jpg';
import passportPhoto from '../samples/passport-photo.jpg';
import passportScan from '../samples/passport-scan.jpg';
import statementPhoto from '../samples/statement-photo.jpg';
import statementScan from '../samples/statement-scan.jpg';
import { createPickedFile } from './pickedFile';

const SCAN_ASSETS = [passportScan, letterScan, statementScan];
const PHOTO_ASSETS = [letterPhoto, statementPhoto, passportPhoto];

/** A scanner that returns three flat pages, and a camera that cycles through three skewed photos. */
export function createSampleCapture(
  fileSystem: FileSystem,
  loadAssetBytes: (moduleId: number) => Promise<Uint8Array>,
): Pick<Services, 'documentScanner' | 'camera'> {
  let photoCount = 0;

  async function loadSample(moduleId: number): Promise<PickedFile> {
    const content = await loadAssetBytes(moduleId);
    return createPickedFile(fileSystem, 'sample.jpg', content);
  }

  return {
    documentScanner: {
      scanPages: () => Promise.all(SCAN_ASSETS.map(loadSample)),
    },
    camera: {
      takePhoto() {
        const moduleId = PHOTO_ASSETS[photoCount % PHOTO_ASSETS.length];
        photoCount += 1;
        return loadSample(moduleId);
      },
    },
  };
}
