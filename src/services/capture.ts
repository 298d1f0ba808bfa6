import type { PickedFile } from './pickers';

/** The system document camera, which returns cropped and perspective-corrected pages. */
export interface DocumentScanner {
  /**
   * Resolves to the pages in scan order, or to an empty list on cancel.
   * Rejects with `scanner-unavailable`. On Android it may never settle.
   */
  scanPages(options: { maxPageCount: number }): Promise<PickedFile[]>;
}

/** The plain system camera. */
export interface Camera {
  /** Resolves to null on cancel. Rejects with `camera-unavailable` or `permission-denied`. */
  takePhoto(): Promise<PickedFile | null>;
}
