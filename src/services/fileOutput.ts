export type OutputMimeType = 'application/pdf' | 'image/jpeg';
export type SaveOutcome = 'saved' | 'cancelled';

/** Sends finished files out of the app, byte for byte and under their names on disk. */
export interface FileOutput {
  /** Opens the share sheet. Cancelling it is not an error. */
  shareFiles(paths: string[], mimeType: OutputMimeType): Promise<void>;
  saveToFiles(paths: string[], mimeType: OutputMimeType): Promise<SaveOutcome>;
  /** Rejects with `permission-denied`. */
  saveToPhotos(paths: string[]): Promise<void>;
}
