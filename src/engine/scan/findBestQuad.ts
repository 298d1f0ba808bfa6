import type { Quad } from '@/types/geometry';
import type { EdgeMap } from './edgeMap';
import { isConvexQuad } from './isConvexQuad';
import {
  computeAngleDifference,
  computeNormalAngle,
  getLineAxes,
  getMajorCoordinate,
  intersectLines,
  type Line,
} from './line';
import { traceLine } from './traceLine';

const MIN_SIDE_LENGTH = 30;
const MIN_SIDE_SUPPORT = 0.4;
const GAP_PENALTY = 0.5;
const MIN_MEAN_SCORE = 0.15;

function accumulateSupport(edgeMap: EdgeMap, line: Line): Float32Array {
  const sums = new Float32Array(getLineAxes(line, edgeMap).majorCount);
  for (const { major, pixelIndex } of traceLine(edgeMap, line)) {
    sums[major] = edgeMap.strengths[pixelIndex];
  }
  for (let index = 1; index < sums.length; index++) {
    sums[index] += sums[index - 1];
  }
  return sums;
}

export function findBestQuad(edgeMap: EdgeMap, lines: Line[]): Quad | null {
  const angles = lines.map(computeNormalAngle);
  const sums = lines.map(line => accumulateSupport(edgeMap, line));
  const points = lines.map(line =>
    lines.map(other => intersectLines(line, other)),
  );
  const positions = lines.map((line, index) =>
    points[index].map(point =>
      Math.round(
        Math.max(
          0,
          Math.min(sums[index].length - 1, getMajorCoordinate(line, point)),
        ),
      ),
    ),
  );
  const isCrossing = (a: number, b: number): boolean =>
    computeAngleDifference(angles[a], angles[b]) > 45;
  const getLength = (a: number, b: number, c: number): number =>
    Math.abs(positions[a][b] - positions[a][c]);
  function scoreSide(a: number, b: number, c: number): number {
    const length = getLength(a, b, c);
    const support = Math.abs(
      sums[a][positions[a][b]] - sums[a][positions[a][c]],
    );
    return length >= MIN_SIDE_LENGTH && support >= MIN_SIDE_SUPPORT * length
      ? support - GAP_PENALTY * length
      : -Infinity;
  }
  let best: Quad | null = null;
  let bestScore = 0;
  const indexes = [...lines.keys()];
  for (const a of indexes) {
    for (const c of indexes.filter(
      index => index > a && !isCrossing(a, index),
    )) {
      const crossing = indexes.filter(
        b =>
          isCrossing(a, b) &&
          isCrossing(c, b) &&
          scoreSide(b, a, c) > -Infinity,
      );
      for (const b of crossing) {
        for (const d of crossing) {
          const score =
            scoreSide(a, b, d) +
            scoreSide(c, b, d) +
            scoreSide(b, a, c) +
            scoreSide(d, a, c);
          const quad: Quad = [
            points[a][b],
            points[b][c],
            points[c][d],
            points[d][a],
          ];
          if (
            score > bestScore &&
            score >
              MIN_MEAN_SCORE * 2 * (getLength(a, b, d) + getLength(b, a, c)) &&
            isConvexQuad(quad)
          ) {
            best = quad;
            bestScore = score;
          }
        }
      }
    }
  }
  return best;
}
