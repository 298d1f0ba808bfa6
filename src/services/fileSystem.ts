/**
 * Files in the app's sandbox. Every path is absolute and plain, never a URI.
 * Writes, copies and moves create parent directories and replace the target.
 */
export interface FileSystem {
  /** Permanent and excluded from backups. */
  readonly dataDirectory: string;
  /** Owned by the app and emptied at each launch. */
  readonly cacheDirectory: string;
  readFile(path: string): Promise<Uint8Array>;
  /** Reads at most the first `byteCount` bytes. */
  readFileHeader(path: string, byteCount: number): Promise<Uint8Array>;
  /** Reads at most the last `byteCount` bytes. */
  readFileTail(path: string, byteCount: number): Promise<Uint8Array>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  /** Returns entry names, or an empty list for a missing directory. */
  listDirectory(path: string): Promise<string[]>;
  getFreeBytes(): Promise<number>;
  /** Removes `cacheDirectory` and the copies that pickers, the scanner and image libraries leave. */
  clearCaches(): Promise<void>;
  /** Returns a URI that an image view can load. */
  getFileUri(path: string): string;
}
