import type { Size } from '@/types/geometry';
import { GREEN_OFFSET } from '../bilevel/brightnessGrid';
import { BYTES_PER_PIXEL } from '../render/images';
import type { InkGrid } from './inkGrid';
import type { SignatureLocation } from './locateSignature';
import { ALPHA_OFFSET } from './signaturePng';

// Opacity rises from 0 to 1 between these fractions of the ink's contrast.
const TRANSPARENT_RATIO = 0.2;
const OPAQUE_RATIO = 0.75;

/** Returns the ink of RGBA `pixels`, which show `location.bounds`, on a transparent background. */
export function removePaper(
  pixels: Uint8Array,
  { width, height }: Size,
  { columnCount, paperBrightness, noiseLevel }: InkGrid,
  { bounds, mask, inkDarkness, inkColor }: SignatureLocation,
): Uint8Array {
  const inkPixels = new Uint8Array(pixels.length);
  const contrast = inkDarkness - noiseLevel;
  const transparentDarkness = noiseLevel + TRANSPARENT_RATIO * contrast;
  const darknessRange = (OPAQUE_RATIO - TRANSPARENT_RATIO) * contrast;

  function writeInkPixel(offset: number, cell: number): void {
    const darkness = 1 - pixels[offset + GREEN_OFFSET] / paperBrightness[cell];
    const opacity = (darkness - transparentDarkness) / darknessRange;
    if (opacity > 0) {
      inkPixels.set(inkColor, offset);
      inkPixels[offset + ALPHA_OFFSET] = 255 * Math.min(1, opacity);
    }
  }

  const cellColumns = Array.from({ length: width }, (_value, x) =>
    Math.floor(bounds.x + (x * bounds.w) / width),
  );
  for (let y = 0; y < height; y++) {
    const firstCell =
      Math.floor(bounds.y + (y * bounds.h) / height) * columnCount;
    for (let x = 0; x < width; x++) {
      const cell = firstCell + cellColumns[x];
      if (mask[cell]) {
        writeInkPixel((y * width + x) * BYTES_PER_PIXEL, cell);
      }
    }
  }
  return inkPixels;
}
