import type { Size } from '@/types/geometry';
import type { EdgeMap } from './edgeMap';
import { getLineAxes, type Line } from './line';
import { traceLine } from './traceLine';

/** The share of an edge pixel's strength that is lost per pixel of distance from the line. */
const DISTANCE_PENALTY = 0.1;

/**
 * The edge pixels along a line, as cumulative sums by major coordinate, so any
 * segment is measured in constant time. Left and right are as seen when facing
 * higher major coordinates.
 */
export interface LineProfile {
  line: Line;
  /** An image border, which stands in for a side that is out of view. */
  isBorder: boolean;
  edgeCounts: Float32Array;
  brighterLeftStrengths: Float32Array;
  brighterRightStrengths: Float32Array;
  /** Positive where the right is brighter. */
  signedContrasts: Float32Array;
}

function createEmptyProfile(
  line: Line,
  size: Size,
  isBorder: boolean,
): LineProfile {
  const { majorCount } = getLineAxes(line, size);
  return {
    line,
    isBorder,
    edgeCounts: new Float32Array(majorCount),
    brighterLeftStrengths: new Float32Array(majorCount),
    brighterRightStrengths: new Float32Array(majorCount),
    signedContrasts: new Float32Array(majorCount),
  };
}

export function computeLineProfile(edgeMap: EdgeMap, line: Line): LineProfile {
  const profile = createEmptyProfile(line, edgeMap, false);
  const {
    edgeCounts,
    brighterLeftStrengths,
    brighterRightStrengths,
    signedContrasts,
  } = profile;
  for (const { major, minor, pixelIndex } of traceLine(edgeMap, line)) {
    const direction = edgeMap.directions[pixelIndex];
    const isBrighterRight = line.isSteep
      ? direction > 90 && direction < 270
      : direction < 180;
    const strengths = isBrighterRight
      ? brighterRightStrengths
      : brighterLeftStrengths;
    const distance = Math.abs(line.slope * major + line.intercept - minor);
    strengths[major] =
      edgeMap.strengths[pixelIndex] * (1 - DISTANCE_PENALTY * distance);
    signedContrasts[major] =
      edgeMap.contrasts[pixelIndex] * (isBrighterRight ? 1 : -1);
    edgeCounts[major] = 1;
  }
  for (let major = 1; major < edgeCounts.length; major++) {
    edgeCounts[major] += edgeCounts[major - 1];
    brighterLeftStrengths[major] += brighterLeftStrengths[major - 1];
    brighterRightStrengths[major] += brighterRightStrengths[major - 1];
    signedContrasts[major] += signedContrasts[major - 1];
  }
  return profile;
}

/** Pixel centres have whole coordinates, so each border is half a pixel further out. */
export function createBorderProfiles(size: Size): LineProfile[] {
  return [
    { isSteep: true, slope: 0, intercept: -0.5 },
    { isSteep: true, slope: 0, intercept: size.width - 0.5 },
    { isSteep: false, slope: 0, intercept: -0.5 },
    { isSteep: false, slope: 0, intercept: size.height - 0.5 },
  ].map(line => createEmptyProfile(line, size, true));
}
