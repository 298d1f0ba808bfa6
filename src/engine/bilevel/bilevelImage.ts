import type { Point, Size } from '@/types/geometry';

export interface BilevelImage extends Size {
  /** For each row, the start and end column of every black run, in ascending order. */
  rows: number[][];
}

// One RGBA pixel as a little-endian word.
const WHITE_PIXEL = 0xffffffff;
const BLACK_PIXEL = 0xff000000;

/** Overwrites the region at `origin` in RGBA `pixels`, whose rows are `targetWidth` wide. */
export function writeBilevelPixels(
  { width, rows }: BilevelImage,
  pixels: Uint8Array,
  targetWidth: number,
  origin: Point,
): void {
  const words = new Uint32Array(pixels.buffer, pixels.byteOffset);
  rows.forEach((transitions, rowIndex) => {
    const start = (origin.y + rowIndex) * targetWidth + origin.x;
    words.fill(WHITE_PIXEL, start, start + width);
    for (let index = 0; index < transitions.length; index += 2) {
      words.fill(
        BLACK_PIXEL,
        start + transitions[index],
        start + transitions[index + 1],
      );
    }
  });
}
