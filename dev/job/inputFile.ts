import { basename } from 'node:path';
import type { FileSystem } from '@/services/fileSystem';
import type { PickedFile } from '@/services/pickers';
import { resolveCachePath } from '@/storage/paths';
import { createId } from '@/utils/createId';
import { JobError } from './jobError';

/** Presents a job's input as a picker would. The engine consumes a copy, never `path`. */
export async function openInputFile(
  fileSystem: FileSystem,
  path: string,
): Promise<PickedFile> {
  if (!(await fileSystem.hasFile(path))) {
    throw new JobError('input-not-found', `No file exists at ${path}`);
  }
  return {
    name: basename(path),
    bytes: await fileSystem.getFileSize(path),
    async getLocalCopy() {
      const copyPath = resolveCachePath(fileSystem, `picked/${createId()}`);
      await fileSystem.copyFile(path, copyPath);
      return copyPath;
    },
  };
}
