import type { EdgeMap } from './edgeMap';
import {
  computeAngleDifference,
  computeNormalDirection,
  getLineAxes,
  type Line,
  type LineSample,
} from './line';

// How far a curled or folded side strays from its line: pixels, nearest first,
// and degrees.
const SEARCH_OFFSETS = [0, -1, 1, -2, 2, -3, 3];
const MAX_ANGLE_ERROR = 15;

interface EdgeSample extends LineSample {
  pixelIndex: number;
}

/** Returns, for each step along `line`, the nearest edge pixel that is parallel to it. */
export function traceLine(edgeMap: EdgeMap, line: Line): EdgeSample[] {
  const { strengths, directions } = edgeMap;
  const { slope, intercept } = line;
  const { majorCount, minorCount, majorStride, minorStride } = getLineAxes(
    line,
    edgeMap,
  );
  const normalDirection = computeNormalDirection(line);
  const offsetCount = SEARCH_OFFSETS.length;
  const samples: EdgeSample[] = [];
  for (let major = 0; major < majorCount; major++) {
    const center = Math.round(slope * major + intercept);
    for (let index = 0; index < offsetCount; index++) {
      const minor = center + SEARCH_OFFSETS[index];
      const pixelIndex = major * majorStride + minor * minorStride;
      if (
        minor >= 0 &&
        minor < minorCount &&
        strengths[pixelIndex] > 0 &&
        computeAngleDifference(directions[pixelIndex], normalDirection) <=
          MAX_ANGLE_ERROR
      ) {
        samples.push({ major, minor, pixelIndex });
        break;
      }
    }
  }
  return samples;
}
