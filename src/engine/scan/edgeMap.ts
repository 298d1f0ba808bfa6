import type { Size } from '@/types/geometry';
import type { ColorPlanes } from './suppressText';

const CHROMA_WEIGHT = 2;
const MIN_STEP = 3;
const HALF_STEP = 4;
const SOBEL_GAIN = 4;

export interface EdgeMap extends Size {
  /** The pixel index of every edge pixel. */
  indexes: number[];
  /** From 0 to 1 on an edge pixel, and 0 elsewhere. */
  strengths: Float32Array;
  /** The gradient's direction on an edge pixel, in degrees from 0 to 179. */
  angles: Uint8Array;
}

interface Gradients {
  x: Int16Array;
  y: Int16Array;
  squaredMagnitudes: Int32Array;
}

function mergeGradients(
  gradients: Gradients,
  plane: Uint8Array,
  width: number,
  weight: number,
): void {
  const { x, y, squaredMagnitudes } = gradients;
  const end = plane.length - width - 1;
  let leftSum = 0;
  let centerSum = 0;
  let leftDifference = 0;
  let centerDifference = 0;
  for (let index = width - 1; index < end; index++) {
    const right = index + 1;
    const above = plane[right - width];
    const below = plane[right + width];
    const rightSum = above + plane[right] * 2 + below;
    const rightDifference = below - above;
    const dx = (rightSum - leftSum) * weight;
    const dy =
      (leftDifference + centerDifference * 2 + rightDifference) * weight;
    const squaredMagnitude = dx * dx + dy * dy;
    if (squaredMagnitude > squaredMagnitudes[index]) {
      squaredMagnitudes[index] = squaredMagnitude;
      x[index] = dx;
      y[index] = dy;
    }
    leftSum = centerSum;
    centerSum = rightSum;
    leftDifference = centerDifference;
    centerDifference = rightDifference;
  }
}

export function computeEdgeMap(planes: ColorPlanes): EdgeMap {
  const { width, height } = planes;
  const count = width * height;
  const threshold = (MIN_STEP * SOBEL_GAIN) ** 2;
  const squaredMagnitudes = new Int32Array(count).fill(threshold);
  const gradients = {
    x: new Int16Array(count),
    y: new Int16Array(count),
    squaredMagnitudes,
  };
  mergeGradients(gradients, planes.luminance, width, 1);
  mergeGradients(gradients, planes.redChroma, width, CHROMA_WEIGHT);
  mergeGradients(gradients, planes.blueChroma, width, CHROMA_WEIGHT);

  const indexes: number[] = [];
  const strengths = new Float32Array(count);
  const angles = new Uint8Array(count);
  for (let y = 1; y < height - 1; y++) {
    const end = (y + 1) * width - 1;
    for (let index = y * width + 1; index < end; index++) {
      const squaredMagnitude = squaredMagnitudes[index];
      if (squaredMagnitude === threshold) {
        continue;
      }
      const dx = gradients.x[index];
      const dy = gradients.y[index];
      const stride = dx * dx > dy * dy ? 1 : width;
      if (
        squaredMagnitude > squaredMagnitudes[index - stride] &&
        squaredMagnitude >= squaredMagnitudes[index + stride]
      ) {
        const step = Math.sqrt(squaredMagnitude) / SOBEL_GAIN;
        indexes.push(index);
        strengths[index] = step / (step + HALF_STEP);
        angles[index] =
          Math.round((Math.atan2(dy, dx) * 180) / Math.PI + 180) % 180;
      }
    }
  }
  return { width, height, indexes, strengths, angles };
}
