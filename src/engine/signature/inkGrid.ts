import type { Point, Size } from '@/types/geometry';
import { filterCells, sampleBrightness } from '../bilevel/brightnessGrid';
import { estimatePaperBrightness } from '../bilevel/paperBrightness';
import { BYTES_PER_PIXEL } from '../render/images';

/** Noise is measured on cells above this fraction of the brightest, which excludes a dark desk. */
const BRIGHT_PAPER_RATIO = 0.8;
const NOISE_SAMPLE_STRIDE = 31;

/** A photo reduced to square cells, row by row. */
export interface InkGrid {
  /** Pixels along one side of a cell. */
  cellSize: number;
  columnCount: number;
  rowCount: number;
  /** The green value of blank paper under each cell's light. */
  paperBrightness: Uint8Array;
  /** How far each cell's darkest pixel falls below its paper, from 0 to 1. */
  darkness: Float32Array;
  /** The median `darkness` of blank paper, from sensor noise and grain. */
  noiseLevel: number;
  /** Returns the mean red, green and blue of the cells at `indexes`. */
  computeMeanColor(indexes: number[]): number[];
}

export function getCellPosition(index: number, columnCount: number): Point {
  return { x: index % columnCount, y: Math.floor(index / columnCount) };
}

function computeNoiseLevel(
  paperBrightness: Uint8Array,
  darkness: Float32Array,
): number {
  const maxBrightness = paperBrightness.reduce((max, value) =>
    Math.max(max, value),
  );
  const sortedDarkness = darkness
    .filter(
      (_value, index) =>
        paperBrightness[index] >= BRIGHT_PAPER_RATIO * maxBrightness,
    )
    .filter((_value, index) => index % NOISE_SAMPLE_STRIDE === 0)
    .sort();
  return sortedDarkness[Math.floor(sortedDarkness.length / 2)];
}

export function createInkGrid(pixels: Uint8Array, size: Size): InkGrid {
  const { cellSize, columnCount, cells } = estimatePaperBrightness(
    pixels,
    size,
  );
  const { minima } = sampleBrightness(pixels, size);
  // A cell on the edge of a sheet or a shadow is measured against the darker side.
  const darkestPaper = filterCells(cells, columnCount, Math.min);
  const darkness = new Float32Array(minima).map(
    (minimum, index) => 1 - minimum / darkestPaper[index],
  );

  function computeMeanColor(indexes: number[]): number[] {
    const sums = [0, 0, 0];
    let pixelCount = 0;
    for (const index of indexes) {
      const cell = getCellPosition(index, columnCount);
      const endX = Math.min(size.width, (cell.x + 1) * cellSize);
      const endY = Math.min(size.height, (cell.y + 1) * cellSize);
      for (let y = cell.y * cellSize; y < endY; y++) {
        for (let x = cell.x * cellSize; x < endX; x++, pixelCount++) {
          const offset = (y * size.width + x) * BYTES_PER_PIXEL;
          sums[0] += pixels[offset];
          sums[1] += pixels[offset + 1];
          sums[2] += pixels[offset + 2];
        }
      }
    }
    return sums.map(sum => sum / pixelCount);
  }

  return {
    cellSize,
    columnCount,
    rowCount: cells.length / columnCount,
    paperBrightness: cells,
    darkness,
    noiseLevel: computeNoiseLevel(cells, darkness),
    computeMeanColor,
  };
}
