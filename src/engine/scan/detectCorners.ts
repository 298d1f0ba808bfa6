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
import { findSheetCorners } from './findSheetCorners';
import type { RgbaImage } from './rgbaImage';

const COARSE_DIMENSION = 256;

function createCopy(
  skia: SkiaApi,
  image: SkImage,
  dimension: number,
): RgbaImage {
  const size = scaleToDimension(getImageSize(image), dimension);
  const copy = drawToImage(skia, size, canvas =>
    drawImageInRect(skia, canvas, image, convertSizeToRect(size)),
  );
  return { ...size, pixels: consumeImage(copy, readRgbaPixels) };
}

/**
 * Returns the corners of the sheet in `image` as fractions, clockwise from the
 * top left, or null when no sheet is certain.
 */
export function detectCorners(skia: SkiaApi, image: SkImage): Quad | null {
  return findSheetCorners(createCopy(skia, image, COARSE_DIMENSION));
}
