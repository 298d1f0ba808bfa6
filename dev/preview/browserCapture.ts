import type { Services } from '@/services';
import type { FileSystem } from '@/services/fileSystem';
import { pickBrowserFiles } from './browserPickers';

export function createBrowserCapture(
  fileSystem: FileSystem,
): Pick<Services, 'documentScanner' | 'camera' | 'permissions'> {
  return {
    documentScanner: {
      scanPages: () => pickBrowserFiles(fileSystem, 'image/*', true),
    },
    camera: {
      takePhoto: async () =>
        (await pickBrowserFiles(fileSystem, 'image/*', false))[0] ?? null,
    },
    permissions: {
      checkCamera: async () => 'granted',
      requestCamera: async () => 'granted',
      hasLimitedPhotoAccess: async () => false,
      openSettings: async () => {},
    },
  };
}
