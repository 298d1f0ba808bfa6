import type { Rect } from '@/types/geometry';
import type { Bitmap } from './bitmap';

const MAX_DARK_VALUE = 110;

/** Returns the bounds of the pixels that are dark in every channel, in fractions of the bitmap. */
export function findDarkBounds({ width, height, data }: Bitmap): Rect | null {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const offset = (row * width + column) * 4;
      if (
        data[offset] <= MAX_DARK_VALUE &&
        data[offset + 1] <= MAX_DARK_VALUE &&
        data[offset + 2] <= MAX_DARK_VALUE
      ) {
        left = Math.min(left, column);
        top = Math.min(top, row);
        right = Math.max(right, column + 1);
        bottom = row + 1;
      }
    }
  }
  if (right === 0) {
    return null;
  }
  return {
    x: left / width,
    y: top / height,
    w: (right - left) / width,
    h: (bottom - top) / height,
  };
}

/** Returns the largest difference in position or size; Infinity if `actual` is null. */
export function computeRectError(actual: Rect | null, expected: Rect): number {
  const keys = ['x', 'y', 'w', 'h'] as const;
  return actual
    ? Math.max(...keys.map(key => Math.abs(actual[key] - expected[key])))
    : Infinity;
}
