import { Linking, Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  type PermissionStatus,
} from 'react-native-permissions';
import type { CameraPermission, Permissions } from '../permissions';

const CAMERA =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const CAMERA_PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> =
  {
    granted: 'granted',
    limited: 'granted',
    denied: 'denied',
    blocked: 'denied',
    unavailable: 'unavailable',
  };

export const permissions: Permissions = {
  checkCamera: async () => CAMERA_PERMISSION_BY_STATUS[await check(CAMERA)],
  requestCamera: async () => CAMERA_PERMISSION_BY_STATUS[await request(CAMERA)],

  // The Android app declares no permission to read photos, so none can be limited.
  hasLimitedPhotoAccess: async () =>
    Platform.OS === 'ios' &&
    (await check(PERMISSIONS.IOS.PHOTO_LIBRARY)) === 'limited',

  openSettings: () => Linking.openSettings(),
};
