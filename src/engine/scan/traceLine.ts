import type { EdgeMap } from './edgeMap';
import {
  computeAngleDifference,
  computeNormalAngle,
  getLineAxes,
  type Line,
  type LineSample,
} from './line';

const SEARCH_OFFSETS = [0, -1, 1, -2, 2];
const MAX_ANGLE_ERROR = 18;

export interface EdgeSample extends LineSample {
  pixelIndex: number;
}

/** Returns, for each step along `line`, the nearest edge pixel that runs parallel to it. */
export function traceLine(edgeMap: EdgeMap, line: Line): EdgeSample[] {
  const { strengths, angles } = edgeMap;
  const { slope, intercept } = line;
  const { majorCount, minorCount, majorStride, minorStride } = getLineAxes(
    line,
    edgeMap,
  );
  const normalAngle = computeNormalAngle(line);
  const samples: EdgeSample[] = [];
  for (let major = 0; major < majorCount; major++) {
    const center = Math.round(slope * major + intercept);
    if (center < 0 || center >= minorCount) {
      continue;
    }
    for (let index = 0; index < 5; index++) {
      const minor = center + SEARCH_OFFSETS[index];
      const pixelIndex = major * majorStride + minor * minorStride;
      if (
        strengths[pixelIndex] > 0 &&
        minor >= 0 &&
        minor < minorCount &&
        computeAngleDifference(angles[pixelIndex], normalAngle) <=
          MAX_ANGLE_ERROR
      ) {
        samples.push({ major, minor, pixelIndex });
        break;
      }
    }
  }
  return samples;
}
