import type { Size } from '@/types/geometry';
import { recoverSheetShape } from '../recoverSheetShape';
import type { Candidate } from './findCandidates';
import type { Side } from './measureSide';
import { computePolygonArea, convertToFractions } from './quad';

/**
 * Indexed by the number of sides that are image borders. The fewer sides are in
 * view, the larger the sheet and the more clearly brighter than its background
 * it must be: one edge alone is also a horizon or a shadow.
 */
const EVIDENCE_BY_BORDER_COUNT = [
  { minArea: 0.05, minStrength: 0 },
  { minArea: 0.2, minStrength: 0.3 },
  { minArea: 0.35, minStrength: 0.45 },
  { minArea: 0.9, minStrength: 0.6 },
];

/** Degrees from a right angle in 3D. It allows for other lenses and cropped photos. */
const MAX_CORNER_ERROR = 10;
/** Low, because lenses darken the border and its outermost pixels have no gradient. */
const MIN_SUPPORT_AT_BORDER = 0.3;

/** A sheet that leaves the image has edges that run up to the border. */
function hasUnreachedBorder(sides: Side[]): boolean {
  return sides.some((side, index) => {
    const previous = sides[(index + 3) % 4];
    const next = sides[(index + 1) % 4];
    return (
      side.isBorder &&
      !(previous.isBorder && next.isBorder) &&
      Math.max(previous.end.support, next.start.support) < MIN_SUPPORT_AT_BORDER
    );
  });
}

/** Returns whether a whole rectangular sheet can have the outline of the candidate. */
export function isPlausibleSheet(
  { corners, sides }: Candidate,
  size: Size,
): boolean {
  if (hasUnreachedBorder(sides)) {
    return false;
  }
  const visibleSides = sides.filter(side => !side.isBorder);
  const borderCount = sides.length - visibleSides.length;
  const { minArea, minStrength } = EVIDENCE_BY_BORDER_COUNT[borderCount];
  const fractions = convertToFractions(corners, size);
  return (
    visibleSides.every(side => side.brighterInsideStrength >= minStrength) &&
    computePolygonArea(fractions) >= minArea &&
    Math.abs(recoverSheetShape(fractions, size).cornerAngle - 90) <=
      MAX_CORNER_ERROR
  );
}
