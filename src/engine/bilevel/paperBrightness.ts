import type { Size } from '@/types/geometry';
import {
  filterCells,
  sampleBrightness,
  type BrightnessGrid,
} from './brightnessGrid';

/** Below the top, so that glare does not count as the paper's white. */
const WHITE_PERCENTILE = 0.95;
/** Keeps an entirely dark image dark. */
const MIN_WHITE_LEVEL = 96;

// A background is paper above the first fraction of white and a dark area below
// the second. Between them, its edges and its content decide.
const CERTAIN_PAPER_RATIO = 0.5;
const DARKEST_SHADOW_RATIO = 0.25;
/** Print falls below this fraction of its surroundings within two cells; a shadow fades slower. */
const PRINT_EDGE_RATIO = 0.5;
/** A sample below this fraction of its background is writing. */
const WRITING_RATIO = 0.55;
/** Stands in for the paper under a dark area, as a fraction of white. */
const HIDDEN_PAPER_RATIO = 0.7;

interface PaperBrightness {
  /** Pixels along one side of a square cell. */
  cellSize: number;
  columnCount: number;
  /** The green value that blank paper has in each cell, row by row. */
  cells: Uint8Array;
}

function computeWhiteLevel(background: Uint8Array): number {
  const histogram = new Uint32Array(256);
  background.forEach(value => histogram[value]++);
  let cellCount = 0;
  const level = histogram.findIndex(count => {
    cellCount += count;
    return cellCount >= WHITE_PERCENTILE * background.length;
  });
  return Math.max(level, MIN_WHITE_LEVEL);
}

/**
 * Tells shaded paper from dark print: a flood fill starts on bright or written
 * cells and stops at sharp edges.
 */
function findPaperCells(
  { columnCount, minima }: BrightnessGrid,
  background: Uint8Array,
  whiteLevel: number,
): Uint8Array {
  const surroundings = filterCells(
    filterCells(background, columnCount, Math.max),
    columnCount,
    Math.max,
  );
  const isPaper = new Uint8Array(background.length);
  const stack: number[] = [];

  function visitCell(index: number): void {
    if (
      isPaper[index] === 0 &&
      background[index] >= DARKEST_SHADOW_RATIO * whiteLevel &&
      background[index] >= PRINT_EDGE_RATIO * surroundings[index]
    ) {
      isPaper[index] = 1;
      stack.push(index);
    }
  }

  background.forEach((value, index) => {
    if (
      value >= CERTAIN_PAPER_RATIO * whiteLevel ||
      minima[index] < WRITING_RATIO * value
    ) {
      visitCell(index);
    }
  });
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const column = index % columnCount;
    visitCell(index - columnCount);
    visitCell(index + columnCount);
    if (column > 0) {
      visitCell(index - 1);
    }
    if (column < columnCount - 1) {
      visitCell(index + 1);
    }
  }
  return isPaper;
}

/** Estimates how bright the paper is across an unevenly lit page of RGBA `pixels`. */
export function estimatePaperBrightness(
  pixels: Uint8Array,
  size: Size,
): PaperBrightness {
  const grid = sampleBrightness(pixels, size);
  const { cellSize, columnCount, maxima } = grid;
  // A morphological closing removes bold strokes and leaves shadow edges in place.
  const background = filterCells(
    filterCells(maxima, columnCount, Math.max),
    columnCount,
    Math.min,
  );
  const whiteLevel = computeWhiteLevel(background);
  const isPaper = findPaperCells(grid, background, whiteLevel);
  const cells = background.map((value, index) =>
    isPaper[index] ? value : HIDDEN_PAPER_RATIO * whiteLevel,
  );
  return { cellSize, columnCount, cells };
}
