export type CameraPermission = 'granted' | 'denied' | 'unavailable';

export interface Permissions {
  /** Reads the permission without prompting. */
  checkCamera(): Promise<CameraPermission>;
  /** Prompts where the system still allows it. */
  requestCamera(): Promise<CameraPermission>;
  hasLimitedPhotoAccess(): Promise<boolean>;
  openSettings(): Promise<void>;
}
