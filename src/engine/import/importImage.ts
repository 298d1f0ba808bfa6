import type { EngineServices } from '@/services';
import type { PickedFile } from '@/services/pickers';
import { classifyWriteError } from '@/storage/freeSpace';
import { resolveDataPath, SOURCES_DIRECTORY } from '@/storage/paths';
import type { Size } from '@/types/geometry';
import type { SourcePage } from '@/types/page';
import { createId } from '@/utils/createId';
import { getBaseName } from '@/utils/filePath';
import { createSourcePage } from '../project/pages';
import { FORMAT_HEADER_BYTES, selectStorageFormat } from './storageFormat';

export const MAX_SOURCE_DIMENSION = 4000;

export interface ConvertedImage {
  /** Absolute. */
  path: string;
  size: Size;
}

/** Writes an upright, metadata-free copy of `file` into `directory` and removes the picker's copy. */
export async function convertPickedImage(
  { fileSystem, imageConverter }: EngineServices,
  file: PickedFile,
  { directory, maxDimension }: { directory: string; maxDimension: number },
): Promise<ConvertedImage> {
  const inputPath = await file.getLocalCopy();
  try {
    const format = selectStorageFormat(
      await fileSystem.readFileHeader(inputPath, FORMAT_HEADER_BYTES),
    );
    const path = `${directory}/${createId()}.${format === 'png' ? 'png' : 'jpg'}`;
    const size = await imageConverter.convertImage({
      inputPath,
      outputPath: path,
      maxDimension,
      format,
    });
    return { path, size };
  } catch (error) {
    throw await classifyWriteError(fileSystem, error);
  } finally {
    await fileSystem.removePath(inputPath);
  }
}

/** Stores `file` as a source. If no record comes to reference it, the next launch removes it. */
export async function importImage(
  services: EngineServices,
  file: PickedFile,
  sourceType: 'scan' | 'photo',
): Promise<SourcePage> {
  const { path, size } = await convertPickedImage(services, file, {
    directory: resolveDataPath(services.fileSystem, SOURCES_DIRECTORY),
    maxDimension: MAX_SOURCE_DIMENSION,
  });
  return createSourcePage({
    sourceType,
    sourcePath: `${SOURCES_DIRECTORY}/${getBaseName(path)}`,
    sourcePageIndex: null,
    sourceSize: size,
  });
}
