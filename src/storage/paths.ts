import computeHash from '@emotion/hash';
import type { FileSystem } from '@/services/fileSystem';
import type { Page } from '@/types/page';
import type { FormValue } from '@/types/project';
import { createId } from '@/utils/createId';

// Records hold paths relative to the data directory, because the iOS
// container path changes when the app is updated.
export const SOURCES_DIRECTORY = 'sources';
export const EXPORTS_DIRECTORY = 'exports';
export const THUMBNAILS_DIRECTORY = 'thumbnails';

export function createSourcePath(extension: 'jpg' | 'png' | 'pdf'): string {
  return `${SOURCES_DIRECTORY}/${createId()}.${extension}`;
}

/** Each build has its own directory, so a failed build cannot damage the previous one. */
export function createExportDirectoryPath(): string {
  return `${EXPORTS_DIRECTORY}/${createId()}`;
}

/** The path changes with every edit, so an outdated thumbnail is never shown. */
export function getThumbnailPath(page: Page, formValues: FormValue[]): string {
  const isImage = page.sourceType === 'photo' || page.sourceType === 'scan';
  const hash = computeHash(JSON.stringify([page, isImage ? [] : formValues]));
  return `${THUMBNAILS_DIRECTORY}/${page.id}-${hash}.jpg`;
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
