import type { Size } from '@/types/geometry';
import { BYTES_PER_PIXEL } from '../render/images';
import type { BilevelImage } from './bilevelImage';
import { GREEN_OFFSET } from './brightnessGrid';
import { estimatePaperBrightness } from './paperBrightness';

/** A pixel darker than this fraction of its paper is ink. Lower values break 8 pt strokes. */
const INK_RATIO = 0.76;

/** `thresholds` has one value for every `cellSize` pixels of `rowPixels`. */
function findTransitions(
  rowPixels: Uint8Array,
  thresholds: Uint8Array,
  cellSize: number,
): number[] {
  const transitions: number[] = [];
  const rowLength = rowPixels.length;
  // A local variable: an imported constant costs a property lookup for each pixel.
  const pixelLength = BYTES_PER_PIXEL;
  const cellLength = cellSize * pixelLength;
  let isBlack = false;
  let offset = GREEN_OFFSET;

  for (let cell = 0; offset < rowLength; cell++) {
    const threshold = thresholds[cell];
    const cellEnd =
      offset + cellLength < rowLength ? offset + cellLength : rowLength;
    for (; offset < cellEnd; offset += pixelLength) {
      const isInk: boolean = rowPixels[offset] < threshold;
      if (isInk !== isBlack) {
        transitions.push((offset - GREEN_OFFSET) / pixelLength);
        isBlack = isInk;
      }
    }
  }
  if (isBlack) {
    transitions.push(rowLength / pixelLength);
  }
  return transitions;
}

/** The Clean B/W filter: separates ink from paper in RGBA `pixels`. */
export function thresholdPixels(pixels: Uint8Array, size: Size): BilevelImage {
  const { cellSize, columnCount, cells } = estimatePaperBrightness(
    pixels,
    size,
  );
  const thresholds = cells.map(brightness => brightness * INK_RATIO);
  const rowLength = size.width * BYTES_PER_PIXEL;

  const rows = Array.from({ length: size.height }, (_row, y) => {
    const firstCell = Math.floor(y / cellSize) * columnCount;
    return findTransitions(
      pixels.subarray(y * rowLength, (y + 1) * rowLength),
      thresholds.subarray(firstCell, firstCell + columnCount),
      cellSize,
    );
  });
  return { width: size.width, height: size.height, rows };
}
