import type { FileSystem } from '@/services/fileSystem';
import type { PickedFile } from '@/services/pickers';
import { resolveCachePath } from '@/storage/paths';
import { createId } from '@/utils/createId';

/** Presents in-memory `content` as a picker would. */
export function createPickedFile(
  fileSystem: FileSystem,
  name: string,
  content: Uint8Array,
): PickedFile {
  return {
    name,
    bytes: content.length,
    async getLocalCopy() {
      const path = resolveCachePath(fileSystem, `picked/${createId()}`);
      await fileSystem.writeFile(path, content);
      return path;
    },
  };
}
