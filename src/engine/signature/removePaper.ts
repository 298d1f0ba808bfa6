import type { Size } from '@/types/geometry';
import { clampValue } from '@/utils/clampValue';
import { GREEN_OFFSET } from '../bilevel/brightnessGrid';
import { BYTES_PER_PIXEL } from '../render/images';
import type { InkGrid } from './inkGrid';
import type { SignatureLocation } from './locateSignature';
import { ALPHA_OFFSET } from './signaturePng';

// Opacity rises from 0 to 1 between these fractions of the ink's darkness.
const TRANSPARENT_RATIO = 0.25;
const OPAQUE_RATIO = 0.8;
/** A camera blurs a fine line to a pale one, so paler ink is deepened to this darkness. */
const MIN_OUTPUT_DARKNESS = 0.8;

/**
 * Returns RGBA `pixels`, which show `location.bounds`, with transparent paper.
 * The ink gets the colour that it would have under white light.
 */
export function removePaper(
  pixels: Uint8Array,
  { width, height }: Size,
  { columnCount, paperBrightness, noiseLevel }: InkGrid,
  { bounds, mask, inkDarkness, paperHue }: SignatureLocation,
): Uint8Array {
  const inkPixels = new Uint8Array(pixels.length);
  const gain = Math.max(1, MIN_OUTPUT_DARKNESS / inkDarkness);

  function writeInkPixel(offset: number, paperGreen: number): void {
    const greenDarkness = 1 - pixels[offset + GREEN_OFFSET] / paperGreen;
    const inkRatio = (greenDarkness - noiseLevel) / (inkDarkness - noiseLevel);
    if (inkRatio <= TRANSPARENT_RATIO) {
      return;
    }
    // Dividing by the coverage removes the paper that an edge pixel blends in.
    const coverage = Math.min(1, inkRatio);
    for (let channel = 0; channel < ALPHA_OFFSET; channel++) {
      const darkness =
        1 - pixels[offset + channel] / (paperGreen * paperHue[channel]);
      inkPixels[offset + channel] =
        255 * clampValue(1 - (gain * darkness) / coverage, 0, 1);
    }
    const opacity =
      (inkRatio - TRANSPARENT_RATIO) / (OPAQUE_RATIO - TRANSPARENT_RATIO);
    inkPixels[offset + ALPHA_OFFSET] = 255 * Math.min(1, opacity);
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
        writeInkPixel((y * width + x) * BYTES_PER_PIXEL, paperBrightness[cell]);
      }
    }
  }
  return inkPixels;
}
