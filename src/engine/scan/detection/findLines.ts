import type { EdgeMap } from './edgeMap';
import { computeAngleDifference, fitLine, type Line } from './line';
import { traceLine } from './traceLine';

/** Bounds the time of the search over sets of four lines. */
const MAX_LINE_COUNT = 36;
/** Keeps stripes or wood grain in one direction from taking every line. */
const MAX_PARALLEL_COUNT = 14;
const PARALLEL_DEGREES = 10;
/** The votes of a faint side of a small card. */
const MIN_VOTES = 9;
/** The error of an edge pixel's direction, in degrees. */
const VOTE_SPREAD = 5;

const ANGLE_COUNT = 180;
const RADIANS = Array.from(
  { length: ANGLE_COUNT },
  (_value, degrees) => (degrees * Math.PI) / 180,
);
const COSINES = RADIANS.map(Math.cos);
const SINES = RADIANS.map(Math.sin);

interface Accumulator {
  edgeMap: EdgeMap;
  /** A column per degree of the normal, and a row per pixel of distance from the origin. */
  votes: Float32Array;
  /** The row of the lines through the origin. */
  originRow: number;
}

/** A `sign` of -1 withdraws the votes of the edge pixel. */
function castVotes(
  { edgeMap, votes, originRow }: Accumulator,
  pixelIndex: number,
  sign: 1 | -1,
): void {
  const x = pixelIndex % edgeMap.width;
  const y = (pixelIndex - x) / edgeMap.width;
  const weight = sign * edgeMap.strengths[pixelIndex];
  const center = edgeMap.directions[pixelIndex] + ANGLE_COUNT;
  const roundingOffset = originRow + 0.5;
  for (let offset = -VOTE_SPREAD; offset <= VOTE_SPREAD; offset++) {
    const angle = (center + offset) % ANGLE_COUNT;
    const row = (x * COSINES[angle] + y * SINES[angle] + roundingOffset) | 0;
    votes[row * ANGLE_COUNT + angle] += weight;
  }
}

function listPeakCells({ votes }: Accumulator): number[] {
  const cells: number[] = [];
  const endCell = votes.length - ANGLE_COUNT;
  for (let cell = ANGLE_COUNT; cell < endCell; cell++) {
    if (
      votes[cell] >= MIN_VOTES &&
      votes[cell] >= votes[cell - ANGLE_COUNT] &&
      votes[cell] >= votes[cell + ANGLE_COUNT]
    ) {
      cells.push(cell);
    }
  }
  return cells;
}

function convertCellToLine({ originRow }: Accumulator, cell: number): Line {
  const cos = COSINES[cell % ANGLE_COUNT];
  const sin = SINES[cell % ANGLE_COUNT];
  const distance = Math.floor(cell / ANGLE_COUNT) - originRow;
  return Math.abs(cos) > Math.abs(sin)
    ? { isSteep: true, slope: -sin / cos, intercept: distance / cos }
    : { isSteep: false, slope: -cos / sin, intercept: distance / sin };
}

function areCellsParallel(first: number, second: number): boolean {
  return (
    computeAngleDifference(first % ANGLE_COUNT, second % ANGLE_COUNT) <=
    PARALLEL_DEGREES
  );
}

/**
 * Returns the straight edges, strongest first, by a Hough transform. Each line
 * withdraws the votes of its pixels, so one edge yields one line.
 */
export function findLines(edgeMap: EdgeMap): Line[] {
  const { width, height } = edgeMap;
  const rowCount = width + Math.ceil(Math.hypot(width, height));
  const votes = new Float32Array(rowCount * ANGLE_COUNT);
  const accumulator = { edgeMap, votes, originRow: width };
  const votingPixels = new Set(edgeMap.indexes);
  votingPixels.forEach(pixelIndex => castVotes(accumulator, pixelIndex, 1));

  const lines: Line[] = [];
  const peaks: number[] = [];
  let cells = listPeakCells(accumulator);
  while (cells.length > 0 && lines.length < MAX_LINE_COUNT) {
    const peak = cells.reduce((best, cell) =>
      votes[cell] > votes[best] ? cell : best,
    );
    const line = convertCellToLine(accumulator, peak);
    const samples = traceLine(edgeMap, line);
    lines.push(fitLine(samples, line.isSteep));
    peaks.push(peak);

    for (const { pixelIndex } of samples) {
      if (votingPixels.delete(pixelIndex)) {
        castVotes(accumulator, pixelIndex, -1);
      }
    }
    cells = cells.filter(cell => cell !== peak && votes[cell] >= MIN_VOTES);
    const parallelPeaks = peaks.filter(cell => areCellsParallel(cell, peak));
    if (parallelPeaks.length >= MAX_PARALLEL_COUNT) {
      cells = cells.filter(cell => !areCellsParallel(cell, peak));
    }
  }
  return lines;
}
