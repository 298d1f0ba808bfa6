import type { EdgeMap } from './edgeMap';
import { fitLine, type Line } from './line';
import { traceLine } from './traceLine';

const MAX_LINE_COUNT = 40;
const MIN_VOTES = 12;
const VOTE_SPREAD = 6;
const ANGLE_COUNT = 180;

const RADIANS = Array.from(
  { length: ANGLE_COUNT },
  (_value, degrees) => (degrees * Math.PI) / 180,
);
const COSINES = RADIANS.map(Math.cos);
const SINES = RADIANS.map(Math.sin);

interface Accumulator {
  votes: Float32Array;
  maxDistance: number;
}

function castVotes(
  { votes, maxDistance }: Accumulator,
  edgeMap: EdgeMap,
  pixelIndex: number,
  sign: number,
): void {
  const x = pixelIndex % edgeMap.width;
  const y = (pixelIndex - x) / edgeMap.width;
  const weight = sign * edgeMap.strengths[pixelIndex];
  const center = edgeMap.angles[pixelIndex] + ANGLE_COUNT;
  for (let step = center - VOTE_SPREAD; step <= center + VOTE_SPREAD; step++) {
    const angle = step % ANGLE_COUNT;
    const row = (x * COSINES[angle] + y * SINES[angle] + maxDistance + 0.5) | 0;
    votes[row * ANGLE_COUNT + angle] += weight;
  }
}

function listPeakCells({ votes }: Accumulator): number[] {
  const cells: number[] = [];
  const end = votes.length - ANGLE_COUNT;
  for (let cell = ANGLE_COUNT; cell < end; cell++) {
    const count = votes[cell];
    if (
      count >= MIN_VOTES &&
      count >= votes[cell - ANGLE_COUNT] &&
      count >= votes[cell + ANGLE_COUNT]
    ) {
      cells.push(cell);
    }
  }
  return cells;
}

function convertCellToLine({ maxDistance }: Accumulator, cell: number): Line {
  const cos = COSINES[cell % ANGLE_COUNT];
  const sin = SINES[cell % ANGLE_COUNT];
  const distance = Math.floor(cell / ANGLE_COUNT) - maxDistance;
  return Math.abs(cos) > Math.abs(sin)
    ? { isSteep: true, slope: -sin / cos, intercept: distance / cos }
    : { isSteep: false, slope: -cos / sin, intercept: distance / sin };
}

/** Returns the strongest straight edges, by a Hough transform. */
export function findLines(edgeMap: EdgeMap): Line[] {
  const maxDistance = Math.ceil(Math.hypot(edgeMap.width, edgeMap.height));
  const votes = new Float32Array(2 * maxDistance * ANGLE_COUNT);
  const accumulator = { votes, maxDistance };
  edgeMap.indexes.forEach(index => castVotes(accumulator, edgeMap, index, 1));

  const lines: Line[] = [];
  const claimedPixels = new Set<number>();
  let cells = listPeakCells(accumulator);
  while (cells.length > 0 && lines.length < MAX_LINE_COUNT) {
    const peak = cells.reduce((best, cell) =>
      votes[cell] > votes[best] ? cell : best,
    );
    const line = convertCellToLine(accumulator, peak);
    const samples = traceLine(edgeMap, line);
    lines.push(fitLine(samples, line.isSteep));
    for (const { pixelIndex } of samples) {
      if (!claimedPixels.has(pixelIndex)) {
        claimedPixels.add(pixelIndex);
        castVotes(accumulator, edgeMap, pixelIndex, -1);
      }
    }
    cells = cells.filter(cell => cell !== peak && votes[cell] >= MIN_VOTES);
  }
  return lines;
}
