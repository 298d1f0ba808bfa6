import type { Point, Quad, Size } from '@/types/geometry';
import { clampValue } from '@/utils/clampValue';
import { isConvexQuad } from '../isConvexQuad';
import {
  computeAngleDifference,
  computeNormalDirection,
  getMajorCoordinate,
  intersectLines,
} from './line';
import type { LineProfile } from './lineProfile';
import { measureSide, type Side } from './measureSide';

/** Lines that differ by more degrees can be adjacent sides; others, opposite sides. */
const MIN_CORNER_ANGLE = 45;
/** In pixels. Moving a corner into the image from further out would cut into the text. */
const MAX_CORNER_OVERHANG = 16;

export interface Candidate {
  /** In pixels of the edge map. */
  corners: Quad;
  /** Each side runs from the corner with the same index to the next corner. */
  sides: Side[];
  score: number;
}

interface Corner {
  point: Point;
  /** The major coordinate on the first of the two lines, clamped to the image. */
  position: number;
}

/** A supported side that joins two opposite lines, measured in both directions. */
interface Connector {
  lineIndex: number;
  forward: Side;
  backward: Side;
}

/** Indexed by two lines. It has no entry where they form no corner. */
type CornerTable = Corner[][];

function createCornerTable(profiles: LineProfile[], size: Size): CornerTable {
  const directions = profiles.map(({ line }) => computeNormalDirection(line));
  return profiles.map(({ line, edgeCounts }, index) => {
    const corners: Corner[] = [];
    profiles.forEach((other, otherIndex) => {
      if (
        computeAngleDifference(directions[index], directions[otherIndex]) <=
        MIN_CORNER_ANGLE
      ) {
        return;
      }
      const point = intersectLines(line, other.line);
      const { x, y } = point;
      if (
        Math.max(-x, -y, x - size.width, y - size.height) <= MAX_CORNER_OVERHANG
      ) {
        const major = Math.round(getMajorCoordinate(line, point));
        corners[otherIndex] = {
          point,
          position: clampValue(major, 0, edgeCounts.length - 1),
        };
      }
    });
    return corners;
  });
}

/** Returns the candidates in which line `first`, the lowest index, is opposite line `third`. */
function connectLines(
  profiles: LineProfile[],
  table: CornerTable,
  first: number,
  third: number,
): Candidate[] {
  function measureBetween(
    lineIndex: number,
    fromIndex: number,
    toIndex: number,
  ): Side | null {
    const from = table[lineIndex][fromIndex];
    const to = table[lineIndex][toIndex];
    return from && to
      ? measureSide(profiles[lineIndex], from.position, to.position)
      : null;
  }

  const connectors: Connector[] = [];
  for (let lineIndex = first + 1; lineIndex < profiles.length; lineIndex++) {
    const forward = measureBetween(lineIndex, first, third);
    const backward = forward && measureBetween(lineIndex, third, first);
    if (forward && backward) {
      connectors.push({ lineIndex, forward, backward });
    }
  }

  const candidates: Candidate[] = [];
  for (const { lineIndex: second, forward } of connectors) {
    for (const { lineIndex: fourth, backward } of connectors) {
      const firstSide = measureBetween(first, fourth, second);
      const thirdSide = firstSide && measureBetween(third, second, fourth);
      if (firstSide && thirdSide) {
        candidates.push({
          corners: [
            table[first][fourth].point,
            table[first][second].point,
            table[third][second].point,
            table[third][fourth].point,
          ],
          sides: [firstSide, forward, thirdSide, backward],
          score:
            firstSide.score + forward.score + thirdSide.score + backward.score,
        });
      }
    }
  }
  return candidates.filter(
    ({ corners, score }) => score > 0 && isConvexQuad(corners),
  );
}

/** Returns every convex quadrilateral with four supported sides, by descending score. */
export function findCandidates(
  profiles: LineProfile[],
  size: Size,
): Candidate[] {
  const table = createCornerTable(profiles, size);
  const candidates: Candidate[] = [];
  for (let first = 0; first < profiles.length; first++) {
    for (let third = first + 1; third < profiles.length; third++) {
      if (!table[first][third]) {
        candidates.push(...connectLines(profiles, table, first, third));
      }
    }
  }
  return candidates.sort((left, right) => right.score - left.score);
}
