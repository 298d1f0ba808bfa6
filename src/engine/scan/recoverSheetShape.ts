import type { Quad, Size } from '@/types/geometry';
import {
  composeMatrices,
  createQuadTransform,
  createScale,
  createTranslation,
} from '../geometry/matrix';

/** The focal length of a typical phone camera, as a fraction of the image diagonal. */
const FOCAL_LENGTH_RATIO = 0.65;

interface SheetShape {
  /** Width divided by height. */
  aspectRatio: number;
  /** Degrees between the top and left sides: 90 for a rectangle. */
  cornerAngle: number;
}

/** Returns the parallelogram in 3D that appears at the fractions `corners` of a photo. */
export function recoverSheetShape(
  corners: Quad,
  { width, height }: Size,
): SheetShape {
  const focalLength = FOCAL_LENGTH_RATIO * Math.hypot(width, height);
  // In a pinhole camera's coordinates, the homography's first two columns are
  // the sheet's top and left sides, up to one common scale.
  const [topX, leftX, , topY, leftY, , topZ, leftZ] = composeMatrices(
    createQuadTransform(corners),
    createTranslation(-0.5, -0.5),
    createScale(width / focalLength, height / focalLength),
  );
  const topLength = Math.hypot(topX, topY, topZ);
  const leftLength = Math.hypot(leftX, leftY, leftZ);
  const cosine =
    (topX * leftX + topY * leftY + topZ * leftZ) / (topLength * leftLength);
  return {
    aspectRatio: topLength / leftLength,
    cornerAngle: (Math.acos(cosine) * 180) / Math.PI,
  };
}
