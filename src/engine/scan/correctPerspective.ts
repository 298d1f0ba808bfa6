import type { Quad, Size } from '@/types/geometry';
import {
  composeMatrices,
  createQuadTransform,
  createScale,
  createTranslation,
  invertMatrix,
  transformQuad,
  type Matrix,
} from '../geometry/matrix';
import { computeDistance } from '../geometry/shapes';

/** The focal length of a typical phone camera, as a fraction of the image diagonal. */
const FOCAL_LENGTH_RATIO = 0.65;

export interface PerspectiveCorrection {
  /** The sheet at its true aspect ratio, in about as many pixels as it has in the source. */
  size: Size;
  /** Maps fractions of the source to fractions of the sheet. */
  matrix: Matrix;
}

/** `corners` are the fractions of a photo of `sourceSize` where a rectangular sheet appears. */
export function correctPerspective(
  corners: Quad,
  sourceSize: Size,
): PerspectiveCorrection {
  const centredCorners = transformQuad(
    composeMatrices(
      createTranslation(-0.5, -0.5),
      createScale(sourceSize.width, sourceSize.height),
    ),
    corners,
  );
  const focalLength =
    FOCAL_LENGTH_RATIO * Math.hypot(sourceSize.width, sourceSize.height);

  // For a pinhole camera, the homography's first two columns are the sheet's
  // top and left sides in 3D, up to one common scale.
  const [a, b, , d, e, , g, h] = createQuadTransform(centredCorners);
  const aspectRatio =
    Math.hypot(a, d, g * focalLength) / Math.hypot(b, e, h * focalLength);

  const [topLeft, topRight, bottomRight, bottomLeft] = centredCorners;
  const width = Math.max(
    computeDistance(topLeft, topRight),
    computeDistance(bottomLeft, bottomRight),
  );
  return {
    size: { width, height: width / aspectRatio },
    matrix: invertMatrix(createQuadTransform(corners)),
  };
}
