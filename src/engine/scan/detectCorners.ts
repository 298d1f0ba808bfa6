import type { SkImage } from '@shopify/react-native-skia';
import type { SkiaApi } from '@/services';
import type { Quad } from '@/types/geometry';
import { convertSizeToRect, scaleToDimension } from '../geometry/shapes';
import { drawImageInRect } from '../render/drawImage';
import {
  consumeImage,
  drawToImage,
  getImageSize,
  readRgbaPixels,
} from '../render/images';
import {
  COARSE_DIMENSION,
  FINE_DIMENSION,
  findSheetCorners,
  type DetectionCopies,
} from './detection/findSheetCorners';
import type { RgbaImage } from './detection/rgbaImage';

function resizeImage(
  skia: SkiaApi,
  image: SkImage,
  maxDimension: number,
): SkImage {
  const size = scaleToDimension(getImageSize(image), maxDimension);
  return drawToImage(skia, size, canvas =>
    drawImageInRect(skia, canvas, image, convertSizeToRect(size)),
  );
}

function readRgbaImage(image: SkImage): RgbaImage {
  return { ...getImageSize(image), pixels: readRgbaPixels(image) };
}

export function createDetectionCopies(
  skia: SkiaApi,
  image: SkImage,
): DetectionCopies {
  return consumeImage(resizeImage(skia, image, FINE_DIMENSION), fineImage => ({
    fine: readRgbaImage(fineImage),
    coarse: consumeImage(
      resizeImage(skia, fineImage, COARSE_DIMENSION),
      readRgbaImage,
    ),
  }));
}

/**
 * Returns the corners of the sheet in `image` as fractions, clockwise from the
 * top left, or null when no sheet is certain.
 */
export function detectCorners(skia: SkiaApi, image: SkImage): Quad | null {
  return findSheetCorners(createDetectionCopies(skia, image));
}
