import type { EngineServices } from '@/services';
import type { PickedFile } from '@/services/pickers';
import { createSourcePath, resolveDataPath } from '@/storage/paths';
import { classifyWriteError } from '@/storage/freeSpace';
import type { Size } from '@/types/geometry';
import type { SourcePage } from '@/types/page';
import { createSourcePage } from '../project/pages';
import { FORMAT_HEADER_BYTES, selectStorageFormat } from './storageFormat';

const MAX_SOURCE_DIMENSION = 4000;

export interface StoredImage {
  /** Relative to the data directory. */
  path: string;
  size: Size;
}

/**
 * Stores an upright, metadata-free copy of `file` as a source and removes the
 * picker's copy. A source that no record references is removed at the next launch.
 */
export async function storeImage(
  { fileSystem, imageConverter }: EngineServices,
  file: PickedFile,
): Promise<StoredImage> {
  const inputPath = await file.getLocalCopy();
  try {
    const format = selectStorageFormat(
      await fileSystem.readFileHeader(inputPath, FORMAT_HEADER_BYTES),
    );
    const path = createSourcePath(format === 'png' ? 'png' : 'jpg');
    const size = await imageConverter.convertImage({
      inputPath,
      outputPath: resolveDataPath(fileSystem, path),
      maxDimension: MAX_SOURCE_DIMENSION,
      format,
    });
    return { path, size };
  } catch (error) {
    throw await classifyWriteError(fileSystem, error);
  } finally {
    await fileSystem.removePath(inputPath);
  }
}

export async function importImage(
  services: EngineServices,
  file: PickedFile,
  sourceType: 'scan' | 'photo',
): Promise<SourcePage> {
  const { path, size } = await storeImage(services, file);
  return createSourcePage({
    sourceType,
    sourcePath: path,
    sourcePageIndex: null,
    sourceSize: size,
  });
}
