import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { Size } from '@/types/geometry';
import { AppError } from '@/utils/errors';
import { getSrgbEncoder } from '../../../modules/srgb-encoder';
import type { ImageConversion, ImageConverter } from '../imageConverter';
import { fileSystem, prepareTarget } from './fileSystem';
import { convertPathToUri, convertUriToPath } from './fileUri';

const JPEG_QUALITY = 0.95;

/** JPEG's end-of-image marker and the CRC of PNG's IEND chunk. */
const FILE_TRAILERS = {
  jpeg: [0xff, 0xd9],
  png: [0xae, 0x42, 0x60, 0x82],
};

/** Both platforms decode at the reduced size and never scale up. */
async function decodeImage({
  inputPath,
  maxDimension,
}: ImageConversion): Promise<ImageRef> {
  try {
    return await Image.loadAsync(convertPathToUri(inputPath), {
      maxWidth: maxDimension,
      maxHeight: maxDimension,
    });
  } catch (cause) {
    throw new AppError('damaged-file', `Cannot decode inputPath ${inputPath}`, {
      cause,
    });
  }
}

/** expo-image-manipulator would keep an iPhone photo in Display P3, which Skia does not convert. */
async function writeImageOnIos(
  image: ImageRef,
  { outputPath, format }: ImageConversion,
): Promise<Size> {
  await prepareTarget(outputPath);
  return getSrgbEncoder().writeImage(image, outputPath, format, JPEG_QUALITY);
}

/** On a full disk Android's encoder reports success and leaves a truncated file. */
async function assertCompleteFile(
  path: string,
  format: ImageConversion['format'],
): Promise<void> {
  const expectedTrailer = FILE_TRAILERS[format];
  const trailer = await fileSystem.readFileTail(path, expectedTrailer.length);
  if (expectedTrailer.some((byte, index) => trailer[index] !== byte)) {
    throw new Error(`${path} is truncated: it lacks the ${format} trailer`);
  }
}

/** Android's decoder has already applied the orientation and converted to sRGB. */
async function writeImageOnAndroid(
  image: ImageRef,
  { inputPath, outputPath, format }: ImageConversion,
): Promise<Size> {
  // The manipulator refuses an animated reference, but reads the first frame from a URI.
  const context = ImageManipulator.manipulate(
    image.isAnimated ? convertPathToUri(inputPath) : image,
  );
  const bitmap = await context.renderAsync().finally(() => context.release());
  const { uri, width, height } = await bitmap
    .saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    })
    .finally(() => bitmap.release());
  const temporaryPath = convertUriToPath(uri);
  await assertCompleteFile(temporaryPath, format);
  await fileSystem.moveFile(temporaryPath, outputPath);
  return { width, height };
}

const writeImage =
  Platform.OS === 'ios' ? writeImageOnIos : writeImageOnAndroid;

export const imageConverter: ImageConverter = {
  async convertImage(conversion) {
    const image = await decodeImage(conversion);
    try {
      return await writeImage(image, conversion);
    } finally {
      image.release();
      // `loadAsync` has no cache option and keeps a copy on disk.
      await Image.clearDiskCache();
    }
  },
};
