import type { Size } from '@/types/geometry';
import { computeDistance } from '../../geometry/shapes';
import type { Candidate } from './findCandidates';
import { isPlausibleSheet } from './isPlausibleSheet';
import { computePolygonArea } from './quad';

/** Chance alignments in a photo without a sheet cover less of their outline. */
const MIN_COVERAGE = 0.7;
/** An outline that uses an image border has fewer sides as evidence. */
const MIN_OPEN_COVERAGE = 0.8;
/** An outline this complete needs no lead over other candidates. */
const CERTAIN_COVERAGE = 0.85;
/** A different outline with this share of the best score makes the result ambiguous. */
const AMBIGUOUS_SCORE_RATIO = 0.8;
/** The mean corner distance, relative to the sheet's size, that gives an IoU near 0.8. */
const MAX_SAME_OUTLINE_DISTANCE = 0.12;

function computeCoverage({ sides }: Candidate): number {
  let coveredLength = 0;
  let totalLength = 0;
  for (const { length, coverage } of sides.filter(side => !side.isBorder)) {
    coveredLength += coverage * length;
    totalLength += length;
  }
  return coveredLength / totalLength;
}

function isSameOutline(best: Candidate, other: Candidate): boolean {
  const distanceSum = other.corners.reduce(
    (sum, corner) =>
      sum +
      Math.min(...best.corners.map(point => computeDistance(point, corner))),
    0,
  );
  return (
    distanceSum / 4 <=
    MAX_SAME_OUTLINE_DISTANCE * Math.sqrt(computePolygonArea(best.corners))
  );
}

function isCertain(
  best: Candidate,
  candidates: Candidate[],
  size: Size,
): boolean {
  function hasAlternative(predicate: (other: Candidate) => boolean): boolean {
    return candidates.some(
      other =>
        predicate(other) &&
        !isSameOutline(best, other) &&
        isPlausibleSheet(other, size),
    );
  }

  const coverage = computeCoverage(best);
  const isOpen = best.sides.some(side => side.isBorder);
  if (coverage < (isOpen ? MIN_OPEN_COVERAGE : MIN_COVERAGE)) {
    return false;
  }
  // An open outline can be the desk or the keyboard under a card that is in full view.
  if (
    isOpen &&
    hasAlternative(({ sides }) =>
      sides.every(side => side.coverage >= MIN_COVERAGE),
    )
  ) {
    return false;
  }
  return (
    coverage >= CERTAIN_COVERAGE ||
    !hasAlternative(({ score }) => score >= AMBIGUOUS_SCORE_RATIO * best.score)
  );
}

/** Returns the first plausible sheet of the sorted `candidates`, or null when it is uncertain. */
export function selectCandidate(
  candidates: Candidate[],
  size: Size,
): Candidate | null {
  const best = candidates.find(candidate => isPlausibleSheet(candidate, size));
  return best && isCertain(best, candidates, size) ? best : null;
}
