import type { Size } from '@/types/geometry';
import type { ColorPlanes } from './colorPlanes';
import { computeGradients, SOBEL_GAIN } from './gradients';
import { computeDirection } from './line';

/** In levels of 255. White paper on a white desk differs by little more. */
const MIN_CONTRAST = 2;
/** The strength of the faintest edge: continuity counts, whatever the contrast. */
const BASE_STRENGTH = 0.3;
/** The contrast that earns half of the remaining strength, so no one edge dominates. */
const HALF_STRENGTH_CONTRAST = 20;

// A straight edge has a similar gradient a few pixels along it in both
// directions. Noise and fine texture do not.
const SUM = 0;
const NEIGHBOR_DISTANCE = 2;
const MIN_NEIGHBOR_RATIO = 0.4;

export interface EdgeMap extends Size {
  /** The pixel index of every edge pixel. */
  indexes: number[];
  /** The contrast of an edge pixel, in levels of 255. */
  contrasts: Float32Array;
  /** Up to 1 on an edge pixel, and 0 elsewhere. */
  strengths: Float32Array;
  /** On an edge pixel, the direction of the brighter side in whole degrees. */
  directions: Uint16Array;
}

function computeStrength(contrast: number): number {
  return (
    BASE_STRENGTH +
    ((1 - BASE_STRENGTH) * contrast) / (contrast + HALF_STRENGTH_CONTRAST)
  );
}

/** Returns the locally straight edges of `planes`, thinned to one pixel. */
export function computeEdgeMap(planes: ColorPlanes): EdgeMap {
  const { width, height } = planes;
  const { xValues, yValues, squaredMagnitudes } = computeGradients(planes);
  const minSquaredMagnitude = (MIN_CONTRAST * SOBEL_GAIN) ** 2;
  const indexes: number[] = [];
  const contrasts = new Float32Array(width * height);
  const strengths = new Float32Array(width * height);
  const directions = new Uint16Array(width * height);

  for (let row = 1; row < height - 1; row++) {
    const endIndex = (row + 1) * width - 1;
    for (let index = row * width + 1; index < endIndex; index++) {
      const squaredMagnitude = squaredMagnitudes[index];
      if (squaredMagnitude <= minSquaredMagnitude) {
        continue;
      }
      const x = xValues[index];
      const y = yValues[index];
      const normalOffset = x * x > y * y ? 1 : width;
      if (
        squaredMagnitude <= squaredMagnitudes[index - normalOffset] ||
        squaredMagnitude < squaredMagnitudes[index + normalOffset]
      ) {
        continue;
      }

      const magnitude = Math.sqrt(squaredMagnitude);
      const scale = NEIGHBOR_DISTANCE / magnitude;
      const tangentOffset =
        Math.round(x * scale) * width - Math.round(y * scale);
      const nextX = xValues[index + tangentOffset] ?? 0;
      const nextY = yValues[index + tangentOffset] ?? 0;
      const previousX = xValues[index - tangentOffset] ?? 0;
      const previousY = yValues[index - tangentOffset] ?? 0;
      const minProduct = MIN_NEIGHBOR_RATIO * squaredMagnitude;
      if (
        SUM
          ? x * (nextX + previousX) + y * (nextY + previousY) > 2 * minProduct
          : x * nextX + y * nextY > minProduct &&
            x * previousX + y * previousY > minProduct
      ) {
        indexes.push(index);
        contrasts[index] = magnitude / SOBEL_GAIN;
        strengths[index] = computeStrength(contrasts[index]);
        directions[index] = Math.round(
          computeDirection(previousX + x + nextX, previousY + y + nextY),
        );
      }
    }
  }
  return { width, height, indexes, contrasts, strengths, directions };
}
