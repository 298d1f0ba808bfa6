import type { EngineServices } from '@/services';
import type { FileSystem } from '@/services/fileSystem';
import type { PickedFile } from '@/services/pickers';
import { classifyWriteError } from '@/storage/freeSpace';
import { resolveCachePath } from '@/storage/paths';
import type { Size } from '@/types/geometry';
import { createId } from '@/utils/createId';
import { AppError } from '@/utils/errors';
import { createFileName } from '@/utils/fileName';
import { getDirectoryName } from '@/utils/filePath';
import { setJpegDensity } from '../export/jpegHeader';
import { fitJpeg } from '../fit/fitJpeg';
import {
  convertPickedImage,
  MAX_SOURCE_DIMENSION,
  type ConvertedImage,
} from '../import/importImage';
import { consumeImage, loadImage } from '../render/images';
import { yieldToEventLoop } from '../scheduling';
import { computeFrameRect, type CropFrame } from './cropFrame';
import { cropImage } from './cropImage';
import { padJpeg } from './padJpeg';

const MIN_PHOTO_DIMENSION = 100;
const MAX_PHOTO_DIMENSION = 4000;
const WORKING_DIRECTORY = 'photoResize';
export const DEFAULT_PHOTO_NAME = 'photo';

export interface ResizeOptions {
  outputSize: Size;
  frame: CropFrame;
  /** Fills whatever the photo does not cover. */
  backgroundColor: string;
  maxBytes: number | null;
  minBytes: number | null;
  /** The density for the JPEG's header; null writes none. */
  dpiTag: number | null;
  /** As typed. */
  fileName: string;
}

export interface ResizedPhoto {
  /** Absolute, in a directory of its own under the cache directory. */
  path: string;
  bytes: number;
  /** An integer from 30 to 95. */
  quality: number;
  fitted: boolean;
  options: ResizeOptions;
}

export function isPhotoDimension(value: number): boolean {
  return (
    Number.isInteger(value) &&
    value >= MIN_PHOTO_DIMENSION &&
    value <= MAX_PHOTO_DIMENSION
  );
}

/** Keeps an upright copy of `file` in the cache directory, which the next launch empties. */
export function importWorkingPhoto(
  services: EngineServices,
  file: PickedFile,
): Promise<ConvertedImage> {
  return convertPickedImage(services, file, {
    directory: resolveCachePath(services.fileSystem, WORKING_DIRECTORY),
    maxDimension: MAX_SOURCE_DIMENSION,
  });
}

export function removeResizedPhoto(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  return fileSystem.removePath(getDirectoryName(path));
}

async function writeResizedPhoto(
  fileSystem: FileSystem,
  typedName: string,
  jpeg: Uint8Array,
): Promise<string> {
  const fileName = createFileName(typedName, DEFAULT_PHOTO_NAME, 'jpg');
  const path = resolveCachePath(
    fileSystem,
    `${WORKING_DIRECTORY}/${createId()}/${fileName}`,
  );
  try {
    await fileSystem.writeFile(path, jpeg);
    return path;
  } catch (error) {
    const writeError = await classifyWriteError(fileSystem, error, jpeg.length);
    await removeResizedPhoto(fileSystem, path);
    throw writeError;
  }
}

/** Writes the framed part of `photo` as a JPEG of exactly `options.outputSize`. */
export async function resizePhoto(
  services: EngineServices,
  photo: ConvertedImage,
  options: ResizeOptions,
  signal?: AbortSignal,
): Promise<ResizedPhoto> {
  const { skia, fileSystem } = services;
  const { outputSize, frame, backgroundColor, maxBytes } = options;
  if (![outputSize.width, outputSize.height].every(isPhotoDimension)) {
    throw new AppError(
      'invalid-dimensions',
      `outputSize ${outputSize.width}x${outputSize.height} must be integers from ${MIN_PHOTO_DIMENSION} to ${MAX_PHOTO_DIMENSION}`,
    );
  }
  await yieldToEventLoop(signal);
  const rect = computeFrameRect(frame, { photoSize: photo.size, outputSize });
  const image = consumeImage(await loadImage(services, photo.path), source =>
    cropImage(skia, source, rect, outputSize, backgroundColor),
  );
  const { bytes, quality, fitted } = await fitJpeg(
    image,
    maxBytes,
    signal,
  ).finally(() => image.dispose());

  if (options.dpiTag !== null) {
    setJpegDensity(bytes, options.dpiTag);
  }
  const jpeg = padJpeg(bytes, options.minBytes, maxBytes);
  const path = await writeResizedPhoto(fileSystem, options.fileName, jpeg);
  return { path, bytes: jpeg.length, quality, fitted, options };
}
