import type { Size } from '@/types/geometry';
import {
  createQuadTransform,
  invertMatrix,
  transformQuad,
} from '../../geometry/matrix';
import { computeDistance } from '../../geometry/shapes';
import type { Candidate } from './findCandidates';
import { isPlausibleSheet } from './isPlausibleSheet';
import { isClearSide } from './measureSide';
import { computeOverhang, computePolygonArea } from './quad';

/** Chance alignments in a photo without a sheet cover less of their outline. */
const MIN_OUTLINE_COVERAGE = 0.73;
/** An outline that uses an image border has fewer sides as evidence. */
const MIN_OPEN_OUTLINE_COVERAGE = 0.8;
/** An outline that lacks no more than its corners and a fingertip. */
const COMPLETE_COVERAGE = 0.85;
/** Coverage varies this much between equally clear outlines. */
const COVERAGE_TOLERANCE = 0.05;
/** Under half, because an edge that continues into a shadow loses half of its contrast. */
const MAX_OVERSHOOT = 0.4;
/** Scores this close can swap with a small change of light. */
const CLOSE_SCORE_RATIO = 0.8;

// Relative to the sheet's size, the differences that give an IoU near 0.8: the
// mean displacement of the corners, and the displacement of one side.
const MAX_CORNER_DISPLACEMENT = 0.12;
const MAX_SIDE_DISPLACEMENT = 0.2;

function isOpen({ sides }: Candidate): boolean {
  return sides.some(side => side.isBorder);
}

function computeCoverage({ sides }: Candidate): number {
  let coveredLength = 0;
  let totalLength = 0;
  for (const { length, coverage } of sides.filter(side => !side.isBorder)) {
    coveredLength += coverage * length;
    totalLength += length;
  }
  return coveredLength / totalLength;
}

/** Both adjacent sides continue past a fold or the edge of a shadow. */
function hasInteriorSide({ sides }: Candidate): boolean {
  return sides.some(
    (side, index) =>
      Math.min(side.end.overshoot, sides[(index + 2) % 4].start.overshoot) >
      MAX_OVERSHOOT,
  );
}

/** Returns each corner's distance to the nearest corner of `sheet`, relative to its size. */
function listCornerDisplacements(other: Candidate, sheet: Candidate): number[] {
  const sheetSize = Math.sqrt(computePolygonArea(sheet.corners));
  return other.corners.map(
    corner =>
      Math.min(...sheet.corners.map(point => computeDistance(point, corner))) /
      sheetSize,
  );
}

function isSameOutline(other: Candidate, sheet: Candidate): boolean {
  const total = listCornerDisplacements(other, sheet).reduce(
    (sum, value) => sum + value,
  );
  return total / 4 <= MAX_CORNER_DISPLACEMENT;
}

function hasSideOutside(other: Candidate, sheet: Candidate): boolean {
  const toUnitSquare = invertMatrix(createQuadTransform(sheet.corners));
  const outsideCorners = transformQuad(toUnitSquare, other.corners).filter(
    corner => computeOverhang(corner) > MAX_SIDE_DISPLACEMENT,
  );
  return outsideCorners.length >= 2;
}

/** Returns whether `other` has four clear sides and no corner in common with `sheet`. */
function isSeparateObject(other: Candidate, sheet: Candidate): boolean {
  return (
    other.sides.every(isClearSide) &&
    !hasInteriorSide(other) &&
    Math.min(...listCornerDisplacements(other, sheet)) > MAX_CORNER_DISPLACEMENT
  );
}

/** Returns whether `other` is about as likely as `sheet` to be the subject. */
function isAlternative(other: Candidate, sheet: Candidate): boolean {
  // An open outline can be the desk or the keyboard under a card.
  if (isOpen(sheet) && isSeparateObject(other, sheet)) {
    return true;
  }
  if (other.score < CLOSE_SCORE_RATIO * sheet.score) {
    return false;
  }

  const coverage = computeCoverage(sheet);
  const otherCoverage = computeCoverage(other);
  if (coverage < COMPLETE_COVERAGE) {
    const isClearer = otherCoverage > coverage && !hasInteriorSide(other);
    return isClearer || hasSideOutside(other, sheet);
  }
  // Only a second sheet, or the next repeat of a pattern, contests a complete outline.
  return (
    (isOpen(sheet) || !isOpen(other)) &&
    otherCoverage >=
      Math.max(COMPLETE_COVERAGE, coverage - COVERAGE_TOLERANCE) &&
    hasSideOutside(other, sheet)
  );
}

/** Returns whether `sheet` has enough evidence, and no alternative among `candidates`. */
export function isCertain(
  sheet: Candidate,
  candidates: Candidate[],
  size: Size,
): boolean {
  const minCoverage = isOpen(sheet)
    ? MIN_OPEN_OUTLINE_COVERAGE
    : MIN_OUTLINE_COVERAGE;
  return (
    computeCoverage(sheet) >= minCoverage &&
    !hasInteriorSide(sheet) &&
    !candidates.some(
      other =>
        isAlternative(other, sheet) &&
        !isSameOutline(other, sheet) &&
        isPlausibleSheet(other, size),
    )
  );
}
