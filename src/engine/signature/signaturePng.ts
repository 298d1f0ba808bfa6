import type { SkCanvas } from '@shopify/react-native-skia';
import type { SkiaApi } from '@/services';
import type { Rect, Size } from '@/types/geometry';
import { AppError } from '@/utils/errors';
import { transposeSize } from '../geometry/shapes';
import {
  BYTES_PER_PIXEL,
  consumeImage,
  createImageFromRgba,
  decodeImage,
  drawToImage,
  encodePng,
  readRgbaPixels,
} from '../render/images';

/** 15 cm at the export's highest resolution of 200 dpi. */
export const MAX_SIGNATURE_DIMENSION = 1200;
export const ALPHA_OFFSET = 3;

/** Ink on a transparent background, with no margin. */
export interface SignaturePng {
  bytes: Uint8Array;
  pixelSize: Size;
}

function findInkBounds(pixels: Uint8Array, { width, height }: Size): Rect {
  let [left, top, right, bottom] = [width, height, -1, -1];
  let offset = ALPHA_OFFSET;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset += BYTES_PER_PIXEL) {
      if (pixels[offset] > 0) {
        left = Math.min(left, x);
        right = Math.max(right, x);
        top = Math.min(top, y);
        bottom = y;
      }
    }
  }
  if (bottom < 0) {
    throw new AppError(
      'signature-not-found',
      `Every pixel of the ${width}x${height} image is transparent`,
    );
  }
  return { x: left, y: top, w: right - left + 1, h: bottom - top + 1 };
}

/** Encodes RGBA `pixels` without their transparent margin, or throws `signature-not-found`. */
export function encodeTrimmedPng(
  skia: SkiaApi,
  pixels: Uint8Array,
  size: Size,
): SignaturePng {
  const { x, y, w, h } = findInkBounds(pixels, size);
  const rowLength = w * BYTES_PER_PIXEL;
  const trimmedPixels = new Uint8Array(h * rowLength);
  for (let row = 0; row < h; row++) {
    const offset = ((y + row) * size.width + x) * BYTES_PER_PIXEL;
    trimmedPixels.set(
      pixels.subarray(offset, offset + rowLength),
      row * rowLength,
    );
  }
  const pixelSize = { width: w, height: h };
  const image = createImageFromRgba(skia, trimmedPixels, pixelSize);
  return { bytes: consumeImage(image, encodePng), pixelSize };
}

/** Runs `drawInk` on a transparent canvas of `size` pixels and trims the result. */
export function drawSignaturePng(
  skia: SkiaApi,
  size: Size,
  drawInk: (canvas: SkCanvas) => void,
): SignaturePng {
  const image = drawToImage(skia, size, canvas => {
    canvas.clear(skia.Color('transparent'));
    drawInk(canvas);
  });
  return encodeTrimmedPng(skia, consumeImage(image, readRgbaPixels), size);
}

/** Rotates `png` 90 degrees clockwise. */
export function rotateSignaturePng(
  skia: SkiaApi,
  png: SignaturePng,
): SignaturePng {
  return consumeImage(decodeImage(skia, png.bytes), image =>
    drawSignaturePng(skia, transposeSize(png.pixelSize), canvas => {
      canvas.translate(png.pixelSize.height, 0);
      canvas.rotate(90, 0, 0);
      canvas.drawImage(image, 0, 0);
    }),
  );
}
