import type { Quad, Size } from '@/types/geometry';
import {
  createQuadTransform,
  createScale,
  invertMatrix,
  transformQuad,
  type Matrix,
} from '../geometry/matrix';
import { computeDistance } from '../geometry/shapes';
import { recoverSheetShape } from './recoverSheetShape';

export interface PerspectiveCorrection {
  /** The sheet at its true aspect ratio, with no side shorter than it is in the source. */
  size: Size;
  /** Maps fractions of the source to fractions of the sheet. */
  matrix: Matrix;
}

/** `corners` are the fractions of a photo of `sourceSize` where a rectangular sheet appears. */
export function correctPerspective(
  corners: Quad,
  sourceSize: Size,
): PerspectiveCorrection {
  const { aspectRatio } = recoverSheetShape(corners, sourceSize);
  const [topLeft, topRight, bottomRight, bottomLeft] = transformQuad(
    createScale(sourceSize.width, sourceSize.height),
    corners,
  );
  const width = Math.max(
    computeDistance(topLeft, topRight),
    computeDistance(bottomLeft, bottomRight),
    computeDistance(topLeft, bottomLeft) * aspectRatio,
    computeDistance(topRight, bottomRight) * aspectRatio,
  );
  return {
    size: { width, height: width / aspectRatio },
    matrix: invertMatrix(createQuadTransform(corners)),
  };
}
