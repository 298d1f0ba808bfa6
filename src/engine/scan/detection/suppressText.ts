import type { Size } from '@/types/geometry';
import { transposeSize } from '../../geometry/shapes';
import type { ColorPlanes } from './colorPlanes';

// XOR masks for a byte.
const KEEP = 0;
const INVERT = 255;

/**
 * Returns the maximum of each horizontal window of five pixels, XORed with
 * `mask`. The result is transposed, so a second call filters the columns.
 */
function dilateRows(
  plane: Uint8Array,
  { width, height }: Size,
  mask: number,
): Uint8Array {
  const pixelCount = plane.length;
  const output = new Uint8Array(pixelCount);
  for (let y = 0; y < height; y++) {
    const lastIndex = (y + 1) * width - 1;
    let index = y * width;
    // The window, a to e, stays in variables: array reads dominate without a JIT.
    let a = plane[index];
    let b = a;
    let c = a;
    let d = index < lastIndex ? plane[++index] : a;
    for (let outputIndex = y; outputIndex < pixelCount; outputIndex += height) {
      const e = index < lastIndex ? plane[++index] : d;
      let max = a > b ? a : b;
      max = c > max ? c : max;
      max = d > max ? d : max;
      output[outputIndex] = (e > max ? e : max) ^ mask;
      a = b;
      b = c;
      c = d;
      d = e;
    }
  }
  return output;
}

function dilateAndInvert(plane: Uint8Array, size: Size): Uint8Array {
  return dilateRows(dilateRows(plane, size, KEEP), transposeSize(size), INVERT);
}

/**
 * Applies a 5x5 morphological closing to the luminance. It removes text and
 * table rules, and leaves the step at a sheet's side where it is.
 */
export function suppressText(planes: ColorPlanes): ColorPlanes {
  // Dilating the inverse is an erosion.
  const inverse = dilateAndInvert(planes.luminance, planes);
  return { ...planes, luminance: dilateAndInvert(inverse, planes) };
}
