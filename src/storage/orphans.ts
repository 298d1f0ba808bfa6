import { listSourcePages } from '@/engine/project/pages';
import type { FileSystem } from '@/services/fileSystem';
import type { ExportResult } from '@/types/export';
import type { Project } from '@/types/project';
import { getDirectoryName } from '@/utils/filePath';
import {
  EXPORTS_DIRECTORY,
  getThumbnailPath,
  resolveDataPath,
  SOURCES_DIRECTORY,
  THUMBNAILS_DIRECTORY,
} from './paths';
import type { StoredRecords } from './repository';

type FileOwners = Omit<StoredRecords, 'settings'>;

export function listExportDirectories(result: ExportResult | null): string[] {
  return [...new Set(result?.files.map(file => getDirectoryName(file.path)))];
}

/** Lists the sources, thumbnails and export directory that `project` references. */
export function listProjectPaths(project: Project): string[] {
  const sourcePages = listSourcePages(project.pages);
  return [
    ...sourcePages.map(page => page.sourcePath),
    ...sourcePages
      .flatMap(page => page.annotations)
      .filter(annotation => annotation.kind === 'signature')
      .map(annotation => annotation.pngPath),
    ...project.pages.map(page => getThumbnailPath(page, project.formValues)),
    ...listExportDirectories(project.lastExport),
  ];
}

/**
 * Removes those of `candidatePaths` that no record references. An unreadable
 * record may reference any file, so it prevents every removal.
 */
export async function removeUnreferencedPaths(
  fileSystem: FileSystem,
  { projects, signatures, unreadableKeys }: FileOwners,
  candidatePaths: string[],
): Promise<void> {
  if (unreadableKeys.length > 0) {
    return;
  }
  const referencedPaths = new Set([
    ...projects.flatMap(listProjectPaths),
    ...signatures.map(signature => signature.pngPath),
  ]);
  for (const path of new Set(candidatePaths)) {
    if (!referencedPaths.has(path)) {
      await fileSystem.removePath(resolveDataPath(fileSystem, path));
    }
  }
}

/** Runs at launch only: later, an import, build or Undo may hold a file that has no record. */
export async function removeOrphans(
  fileSystem: FileSystem,
  owners: FileOwners,
): Promise<void> {
  const directories = [
    SOURCES_DIRECTORY,
    EXPORTS_DIRECTORY,
    THUMBNAILS_DIRECTORY,
  ];
  for (const directory of directories) {
    const names = await fileSystem.listDirectory(
      resolveDataPath(fileSystem, directory),
    );
    const paths = names.map(name => `${directory}/${name}`);
    await removeUnreferencedPaths(fileSystem, owners, paths);
  }
}
