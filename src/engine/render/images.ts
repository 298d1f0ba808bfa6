import type {
  ImageFormat,
  ImageInfo,
  SkCanvas,
  SkImage,
} from '@shopify/react-native-skia';
import type { EngineServices, SkiaApi } from '@/services';
import type { Rect, Size } from '@/types/geometry';
import { AppError } from '@/utils/errors';
import { convertSizeToRect } from '../geometry/shapes';
import {
  JPEG_FORMAT,
  PNG_FORMAT,
  RGBA_8888,
  UNPREMULTIPLIED,
} from './skiaEnums';

export const BYTES_PER_PIXEL = 4;

function createRgbaInfo({ width, height }: Size): ImageInfo {
  return { width, height, colorType: RGBA_8888, alphaType: UNPREMULTIPLIED };
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Passes `image` to `callback` and disposes it afterwards. */
export function consumeImage<Result>(
  image: SkImage,
  callback: (image: SkImage) => Result,
): Result {
  try {
    return callback(image);
  } finally {
    image.dispose();
  }
}

export function decodeImage(skia: SkiaApi, bytes: Uint8Array): SkImage {
  const data = skia.Data.fromBytes(bytes);
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    throw new AppError(
      'damaged-file',
      `Skia cannot decode an image of ${bytes.length} bytes`,
    );
  }
  return image;
}

export async function loadImage(
  { skia, fileSystem }: Pick<EngineServices, 'skia' | 'fileSystem'>,
  path: string,
): Promise<SkImage> {
  return decodeImage(skia, await fileSystem.readFile(path));
}

/** Runs `drawContent` on a white CPU surface and returns the snapshot. */
export function drawToImage(
  skia: SkiaApi,
  { width, height }: Size,
  drawContent: (canvas: SkCanvas) => void,
): SkImage {
  const surface = skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Cannot allocate a surface of ${width}x${height} pixels`);
  }
  try {
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('white'));
    drawContent(canvas);
    surface.flush();
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

function encodeImage(
  image: SkImage,
  format: ImageFormat,
  quality: number,
): Uint8Array {
  // The native call returns null on failure, contrary to its type.
  const bytes: Uint8Array | null = image.encodeToBytes(format, quality);
  if (!bytes) {
    throw new Error(
      `Cannot encode an image of ${image.width()}x${image.height()} pixels`,
    );
  }
  return bytes;
}

/** `quality` is an integer from 0 to 100. */
export function encodeJpeg(image: SkImage, quality: number): Uint8Array {
  return encodeImage(image, JPEG_FORMAT, quality);
}

export function encodePng(image: SkImage): Uint8Array {
  return encodeImage(image, PNG_FORMAT, 100);
}

/** Returns unpremultiplied RGBA bytes, row by row, of a region or of the whole image. */
export function readRgbaPixels(
  image: SkImage,
  { x, y, w, h }: Rect = convertSizeToRect(getImageSize(image)),
): Uint8Array {
  const pixels = image.readPixels(
    x,
    y,
    createRgbaInfo({ width: w, height: h }),
  );
  if (!pixels) {
    throw new Error(
      `Cannot read the pixels of a ${image.width()}x${image.height()} image`,
    );
  }
  return pixels as Uint8Array;
}

export function createImageFromRgba(
  skia: SkiaApi,
  pixels: Uint8Array,
  size: Size,
): SkImage {
  const data = skia.Data.fromBytes(pixels);
  const image = skia.Image.MakeImage(
    createRgbaInfo(size),
    data,
    size.width * BYTES_PER_PIXEL,
  );
  data.dispose();
  if (!image) {
    throw new Error(
      `${pixels.length} bytes do not form a ${size.width}x${size.height} RGBA image`,
    );
  }
  return image;
}
