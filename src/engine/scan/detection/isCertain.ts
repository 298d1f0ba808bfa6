import type { Size } from '@/types/geometry';
import {
  createQuadTransform,
  invertMatrix,
  transformQuad,
} from '../../geometry/matrix';
import { computeDistance } from '../../geometry/shapes';
import type { Candidate } from './findCandidates';
import { isPlausibleSheet } from './isPlausibleSheet';
import { computeOverhang, computePolygonArea } from './quad';

/** Chance alignments in a photo without a sheet cover less of their outline. */
export const MIN_OUTLINE_COVERAGE = 0.7;
/** An outline that uses an image border has fewer sides as evidence. */
const MIN_OPEN_OUTLINE_COVERAGE = 0.8;
/** An outline that lacks no more than its corners and a fingertip. */
const COMPLETE_COVERAGE = 0.85;
/** Coverage varies this much between equally clear outlines. */
const COVERAGE_TOLERANCE = 0.05;
/** An edge continues past a corner when it keeps half of its contrast. */
const MAX_OVERSHOOT = 0.5;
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

function isSameOutline(other: Candidate, sheet: Candidate): boolean {
  const distances = other.corners.map(corner =>
    Math.min(...sheet.corners.map(point => computeDistance(point, corner))),
  );
  const meanDistance = distances.reduce((sum, value) => sum + value) / 4;
  return (
    meanDistance <=
    MAX_CORNER_DISPLACEMENT * Math.sqrt(computePolygonArea(sheet.corners))
  );
}

function hasSideOutside(other: Candidate, sheet: Candidate): boolean {
  const toUnitSquare = invertMatrix(createQuadTransform(sheet.corners));
  const outsideCorners = transformQuad(toUnitSquare, other.corners).filter(
    corner => computeOverhang(corner) > MAX_SIDE_DISPLACEMENT,
  );
  return outsideCorners.length >= 2;
}

/** Returns whether `other` has four clear sides, and shares at most one with `sheet`. */
function isSeparateObject(other: Candidate, sheet: Candidate): boolean {
  return (
    other.sides.every(side => side.coverage >= MIN_OUTLINE_COVERAGE) &&
    other.sides.filter(({ line }) =>
      sheet.sides.some(side => side.line === line),
    ).length <= 1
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
    return otherCoverage > coverage || hasSideOutside(other, sheet);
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
