import type { Services } from '@/services';
import type { DocumentScanner } from '@/services/capture';
import type { FileSystem } from '@/services/fileSystem';
import type { CameraPermission, Permissions } from '@/services/permissions';
import { AppError } from '@/utils/errors';
import { createSampleCapture } from '../shared/sampleCapture';
import { loadAssetBytes } from '../shared/loadAssetBytes';

const unavailableScanner: DocumentScanner = {
  async scanPages() {
    throw new AppError(
      'scanner-unavailable',
      'The URL has scanner=unavailable',
    );
  },
};

function createPermissions(initialPermission: CameraPermission): Permissions {
  let permission = initialPermission;
  return {
    checkCamera: async () => permission,
    requestCamera: async () => permission,
    hasLimitedPhotoAccess: async () => false,
    // Simulates granting access in Settings and returning to the app.
    async openSettings() {
      permission = 'granted';
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}

/** Open the preview with `?camera=denied` or `?scanner=unavailable` to see those states. */
export function createBrowserCapture(
  fileSystem: FileSystem,
): Pick<Services, 'documentScanner' | 'camera' | 'permissions'> {
  const query = new URLSearchParams(window.location.search);
  const { documentScanner, camera } = createSampleCapture(
    fileSystem,
    loadAssetBytes,
  );
  return {
    camera,
    documentScanner:
      query.get('scanner') === 'unavailable'
        ? unavailableScanner
        : documentScanner,
    permissions: createPermissions(
      query.get('camera') === 'denied' ? 'denied' : 'granted',
    ),
  };
}
