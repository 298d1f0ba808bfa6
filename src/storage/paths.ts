import type { FileSystem } from '@/services/fileSystem';
import { createId } from '@/utils/createId';

// Records hold paths relative to the data directory, because the iOS
// container path changes when the app is updated.
export const SOURCES_DIRECTORY = 'sources';
export const EXPORTS_DIRECTORY = 'exports';

export function createSourcePath(extension: 'jpg' | 'png' | 'pdf'): string {
  return `${SOURCES_DIRECTORY}/${createId()}.${extension}`;
}

/** Each build has its own directory, so a failed build cannot damage the previous one. */
export function createExportDirectoryPath(): string {
  return `${EXPORTS_DIRECTORY}/${createId()}`;
}

export function resolveDataPath(
  fileSystem: FileSystem,
  relativePath: string,
): string {
  return `${fileSystem.dataDirectory}/${relativePath}`;
}

export function resolveCachePath(
  fileSystem: FileSystem,
  relativePath: string,
): string {
  return `${fileSystem.cacheDirectory}/${relativePath}`;
}
