import type { ColorPlanes } from './colorPlanes';

/** The Sobel operator's response to a step of one level. */
export const SOBEL_GAIN = 4;

/** Restores the full range of the chroma planes, which hold half differences. */
const CHROMA_WEIGHT = 2;

export interface Gradients {
  xValues: Int16Array;
  yValues: Int16Array;
  squaredMagnitudes: Int32Array;
}

/** Stores the Sobel gradient of `plane` wherever it exceeds the one in `gradients`. */
function mergeGradients(
  { xValues, yValues, squaredMagnitudes }: Gradients,
  plane: Uint8Array,
  width: number,
  weight: number,
): void {
  const endIndex = plane.length - width - 1;
  let leftSum = 0;
  let centerSum = 0;
  let leftDifference = 0;
  let centerDifference = 0;
  for (let index = width - 1; index < endIndex; index++) {
    const rightIndex = index + 1;
    const above = plane[rightIndex - width];
    const below = plane[rightIndex + width];
    const rightSum = above + plane[rightIndex] * 2 + below;
    const rightDifference = below - above;
    const x = (rightSum - leftSum) * weight;
    const y =
      (leftDifference + centerDifference * 2 + rightDifference) * weight;
    const squaredMagnitude = x * x + y * y;
    if (squaredMagnitude > squaredMagnitudes[index]) {
      const isOpposed = x * xValues[index] + y * yValues[index] < 0;
      xValues[index] = isOpposed ? -x : x;
      yValues[index] = isOpposed ? -y : y;
      squaredMagnitudes[index] = squaredMagnitude;
    }
    leftSum = centerSum;
    centerSum = rightSum;
    leftDifference = centerDifference;
    centerDifference = rightDifference;
  }
}

/**
 * Returns the strongest gradient of the three planes at each pixel, pointing
 * towards higher luminance. Values in the outermost rows and columns are invalid.
 */
export function computeGradients(planes: ColorPlanes): Gradients {
  const { width, height } = planes;
  const gradients = {
    xValues: new Int16Array(width * height),
    yValues: new Int16Array(width * height),
    squaredMagnitudes: new Int32Array(width * height),
  };
  mergeGradients(gradients, planes.luminance, width, 1);
  mergeGradients(gradients, planes.redChroma, width, CHROMA_WEIGHT);
  mergeGradients(gradients, planes.blueChroma, width, CHROMA_WEIGHT);
  return gradients;
}
