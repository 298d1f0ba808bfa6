import type { Size } from '@/types/geometry';
import { BYTES_PER_PIXEL } from '../render/images';

/**
 * Brightness is read from green alone: black, blue and red ink are all dark in
 * it, and one read per pixel is what Hermes has time for.
 */
export const GREEN_OFFSET = 1;

/** Cells along the longer side: about 1 mm each on A4, wider than a pen stroke. */
const MAX_CELL_COUNT = 256;
const SAMPLES_PER_CELL_SIDE = 3;

export interface BrightnessGrid {
  /** Pixels along one side of a square cell. */
  cellSize: number;
  columnCount: number;
  /** The brightest and darkest sample of each cell, row by row. */
  maxima: Uint8Array;
  minima: Uint8Array;
}

export function sampleBrightness(
  pixels: Uint8Array,
  { width, height }: Size,
): BrightnessGrid {
  const cellSize = Math.max(
    2,
    Math.round(Math.max(width, height) / MAX_CELL_COUNT),
  );
  const columnCount = Math.ceil(width / cellSize);
  const maxima = new Uint8Array(columnCount * Math.ceil(height / cellSize));
  const minima = new Uint8Array(maxima.length).fill(255);
  const step = Math.ceil(cellSize / SAMPLES_PER_CELL_SIDE);
  const byteStep = step * BYTES_PER_PIXEL;

  for (let y = 0; y < height; y += step) {
    const firstCell = Math.floor(y / cellSize) * columnCount;
    let offset = y * width * BYTES_PER_PIXEL + GREEN_OFFSET;
    for (let x = 0; x < width; x += step, offset += byteStep) {
      const cell = firstCell + ((x / cellSize) | 0);
      const value = pixels[offset];
      if (value > maxima[cell]) {
        maxima[cell] = value;
      }
      if (value < minima[cell]) {
        minima[cell] = value;
      }
    }
  }
  return { cellSize, columnCount, maxima, minima };
}

/** Replaces each cell with the `Math.max` or `Math.min` of the 3x3 cells around it. */
export function filterCells(
  cells: Uint8Array,
  columnCount: number,
  selectValue: (...values: number[]) => number,
): Uint8Array {
  const rowFiltered = cells.map((value, index) => {
    const column = index % columnCount;
    const left = column > 0 ? cells[index - 1] : value;
    const right = column < columnCount - 1 ? cells[index + 1] : value;
    return selectValue(left, value, right);
  });
  return rowFiltered.map((value, index) => {
    const above = rowFiltered[index - columnCount] ?? value;
    const below = rowFiltered[index + columnCount] ?? value;
    return selectValue(above, value, below);
  });
}
