import { clampValue } from '@/utils/clampValue';
import type { Line } from './line';
import type { LineProfile } from './lineProfile';

/** In pixels. Shorter edges line up by chance. */
const MIN_STEP_COUNT = 24;
/** A hand or a faint stretch can hide two thirds of one side. */
const MIN_COVERAGE = 0.35;
/** Texture and text rarely cover this much of a side by chance. */
const CLEAR_COVERAGE = 0.7;
/** The pixels examined on each side of a corner: well over a card's corner radius. */
const END_LENGTH = 16;
/** Blur carries an edge this many pixels past its corner. */
const CORNER_BLUR = 2;

/** Paper is usually brighter than its background, and print darker than paper. */
const DARKER_INSIDE_WEIGHT = 0.75;
/** Charged per pixel, so a stretch without an edge lowers the score. */
const LENGTH_PENALTY = 0.2;
/** A sheet's side ends at its corner; a stripe or a desk's edge continues. */
const OVERSHOOT_PENALTY = 1;

/** How much of the side's own edge is present near a corner, from 0 to 1. */
interface SideEnd {
  /** Over the `END_LENGTH` pixels before the corner. */
  support: number;
  /** Over the `END_LENGTH` pixels past the corner. */
  overshoot: number;
}

/** A side of a clockwise quadrilateral, whose inside is on the right. */
export interface Side {
  line: Line;
  isBorder: boolean;
  length: number;
  /** The fraction of the length that has an edge. */
  coverage: number;
  /** The mean strength of the edge that is brighter on the inside. */
  brighterInsideStrength: number;
  start: SideEnd;
  end: SideEnd;
  score: number;
}

/**
 * Measures the end at `corner` of the side that starts at `oppositeCorner`.
 * Contrast is relative to the side's own, so wood grain does not extend a page.
 */
function measureEnd(
  { edgeCounts, signedContrasts }: LineProfile,
  corner: number,
  oppositeCorner: number,
): SideEnd {
  const outward = Math.sign(corner - oppositeCorner);
  const sideContrast =
    (signedContrasts[corner] - signedContrasts[oppositeCorner]) /
    (edgeCounts[corner] - edgeCounts[oppositeCorner]);
  if (!sideContrast) {
    return { support: 0, overshoot: 0 };
  }

  function measureWindow(offset: number): number {
    const lastIndex = edgeCounts.length - 1;
    const from = clampValue(corner + outward * offset, 0, lastIndex);
    const to = clampValue(from + outward * END_LENGTH, 0, lastIndex);
    const edgeCount = outward * (edgeCounts[to] - edgeCounts[from]);
    const contrast = outward * (signedContrasts[to] - signedContrasts[from]);
    return clampValue(contrast / sideContrast, 0, edgeCount) / END_LENGTH;
  }
  return {
    support: measureWindow(-END_LENGTH),
    overshoot: measureWindow(CORNER_BLUR),
  };
}

/**
 * Measures the gradient support between the major coordinates `from` and `to`.
 * Returns null when the segment is too short or too sparse to be a side.
 */
export function measureSide(
  profile: LineProfile,
  from: number,
  to: number,
): Side | null {
  const { isBorder, edgeCounts } = profile;
  const stepCount = Math.abs(to - from);
  const edgeCount = Math.abs(edgeCounts[to] - edgeCounts[from]);
  const coverage = edgeCount / stepCount;
  if (stepCount < MIN_STEP_COUNT || (coverage < MIN_COVERAGE && !isBorder)) {
    return null;
  }

  const { line, brighterLeftStrengths, brighterRightStrengths } = profile;
  const left = Math.abs(
    brighterLeftStrengths[to] - brighterLeftStrengths[from],
  );
  const right = Math.abs(
    brighterRightStrengths[to] - brighterRightStrengths[from],
  );
  const brighterInside = from < to ? right : left;
  const darkerInside = from < to ? left : right;
  const start = measureEnd(profile, from, to);
  const end = measureEnd(profile, to, from);
  const overshootCount = (start.overshoot + end.overshoot) * END_LENGTH;
  const stepLength = Math.hypot(1, line.slope);
  return {
    line,
    isBorder,
    length: stepCount * stepLength,
    coverage,
    brighterInsideStrength: brighterInside / stepCount,
    start,
    end,
    score:
      stepLength *
      (brighterInside +
        DARKER_INSIDE_WEIGHT * darkerInside -
        LENGTH_PENALTY * stepCount -
        OVERSHOOT_PENALTY * overshootCount),
  };
}

export function isClearSide({ coverage }: Side): boolean {
  return coverage >= CLEAR_COVERAGE;
}
