import type { Size } from '@/types/geometry';
import type { Candidate } from './findCandidates';
import { isCertain } from './isCertain';
import { isPlausibleSheet } from './isPlausibleSheet';
import { isClearSide, type Side } from './measureSide';

// The depth of a dark band along one side, relative to the rest of the sheet.
// A thinner one is the sheet's shadow; a deeper one is another object.
const MIN_BAND_RATIO = 0.1;
const MAX_BAND_RATIO = 0.6;
/** The ends of a band are short and barely differ from a dark desk. */
const MIN_BAND_COVERAGE = 0.2;

function isExtendedAlongBand(side: Side, original: Side): boolean {
  const addedLength = side.length - original.length;
  const addedEdgeLength =
    side.coverage * side.length - original.coverage * original.length;
  return (
    addedLength >= MIN_BAND_RATIO * original.length &&
    addedLength <= MAX_BAND_RATIO * original.length &&
    addedEdgeLength >= MIN_BAND_COVERAGE * addedLength
  );
}

/** Returns whether `outer` is `inner` with one side moved outwards to a clear edge. */
function isExtendedByBand(outer: Candidate, inner: Candidate): boolean {
  const originals = outer.sides.map(({ line }) =>
    inner.sides.find(side => side.line === line),
  );
  const movedIndex = originals.indexOf(undefined);
  return (
    movedIndex >= 0 &&
    outer.sides.every((side, index) => {
      const original = originals[index];
      if (!original) {
        return index === movedIndex && isClearSide(side);
      }
      return (
        index === (movedIndex + 2) % 4 || isExtendedAlongBand(side, original)
      );
    })
  );
}

/** Returns the best plausible sheet of the sorted `candidates`, or null when it is uncertain. */
export function selectCandidate(
  candidates: Candidate[],
  size: Size,
): Candidate | null {
  const best = candidates.find(candidate => isPlausibleSheet(candidate, size));
  if (!best) {
    return null;
  }
  // The inner edge of a dark header or a magnetic stripe outscores the card's own side.
  const sheet =
    candidates.find(
      other => isExtendedByBand(other, best) && isPlausibleSheet(other, size),
    ) ?? best;
  return isCertain(sheet, candidates, size) ? sheet : null;
}
