import type { Rect } from '@/types/geometry';
import type { InkGrid } from './inkGrid';

/** A desk meets the photo's border along its outline; a stroke only crosses it. */
const MAX_BORDER_FRACTION = 0.2;
/** Cells from a line to the surface on either side of it. */
const SIDE_DISTANCE = 4;
const MIN_SIDE_RATIO = 0.75;
const MAX_UNEQUAL_SIDES_FRACTION = 0.4;
const DARKNESS_PERCENTILE = 0.9;

/** Connected dark cells that may be pen strokes. */
export interface InkComponent {
  cellIndexes: number[];
  /** In cells. */
  bounds: Rect;
  /** The mean width of its strokes, in cells. */
  thickness: number;
  /** The darkness at the centre of its strokes. */
  darkness: number;
  /** The red, green and blue of the cells around it. */
  surroundColor: number[];
}

interface Region {
  cellIndexes: number[];
  outlineIndexes: Set<number>;
  borderCellCount: number;
  bounds: Rect;
}

/** Collects the 8-connected cells of at least `minDarkness` around `startIndex`. */
function floodFillRegion(
  { columnCount, rowCount, darkness }: InkGrid,
  minDarkness: number,
  isVisited: Uint8Array,
  startIndex: number,
): Region {
  const cellIndexes = [startIndex];
  const outlineIndexes = new Set<number>();
  let borderCellCount = 0;
  let [left, top, right, bottom] = [columnCount, rowCount, 0, 0];
  isVisited[startIndex] = 1;

  function visitCell(column: number, row: number): void {
    const index = row * columnCount + column;
    if (darkness[index] < minDarkness) {
      outlineIndexes.add(index);
    } else if (!isVisited[index]) {
      isVisited[index] = 1;
      cellIndexes.push(index);
    }
  }

  for (const index of cellIndexes) {
    const column = index % columnCount;
    const row = (index - column) / columnCount;
    left = Math.min(left, column);
    right = Math.max(right, column);
    top = Math.min(top, row);
    bottom = Math.max(bottom, row);
    const lastColumn = Math.min(columnCount - 1, column + 1);
    const lastRow = Math.min(rowCount - 1, row + 1);
    if (column === 0 || row === 0 || column === lastColumn || row === lastRow) {
      borderCellCount++;
    }
    for (let y = Math.max(0, row - 1); y <= lastRow; y++) {
      for (let x = Math.max(0, column - 1); x <= lastColumn; x++) {
        visitCell(x, y);
      }
    }
  }
  const bounds = { x: left, y: top, w: right - left + 1, h: bottom - top + 1 };
  return { cellIndexes, outlineIndexes, borderCellCount, bounds };
}

function isBackground({ borderCellCount, outlineIndexes }: Region): boolean {
  return borderCellCount > MAX_BORDER_FRACTION * outlineIndexes.size;
}

/** A stroke has paper on both sides; the thin shadow that a sheet casts has the desk on one. */
function isSheetOutline(
  { columnCount, darkness, paperBrightness }: InkGrid,
  minDarkness: number,
  { cellIndexes }: Region,
): boolean {
  function hasUnequalSides(index: number, stride: number): boolean {
    const sides = [-SIDE_DISTANCE, SIDE_DISTANCE]
      .map(distance => index + distance * stride)
      .filter(sideIndex => darkness[sideIndex] < minDarkness)
      .map(sideIndex => paperBrightness[sideIndex]);
    return Math.min(...sides) < MIN_SIDE_RATIO * Math.max(...sides);
  }

  const unequalCells = cellIndexes.filter(
    index => hasUnequalSides(index, 1) || hasUnequalSides(index, columnCount),
  );
  return unequalCells.length > MAX_UNEQUAL_SIDES_FRACTION * cellIndexes.length;
}

function describeRegion(
  grid: InkGrid,
  { cellIndexes, outlineIndexes, bounds }: Region,
): InkComponent {
  const sortedDarkness = cellIndexes
    .map(index => grid.darkness[index])
    .sort((first, second) => first - second);
  return {
    cellIndexes,
    bounds,
    thickness: (2 * cellIndexes.length) / outlineIndexes.size,
    darkness:
      sortedDarkness[Math.floor(DARKNESS_PERCENTILE * cellIndexes.length)],
    surroundColor: grid.computeMeanColor([...outlineIndexes]),
  };
}

/** Labels the cells of at least `minDarkness` and drops the regions that no pen draws. */
export function findInkComponents(
  grid: InkGrid,
  minDarkness: number,
): InkComponent[] {
  const isVisited = new Uint8Array(grid.darkness.length);
  const regions: Region[] = [];
  grid.darkness.forEach((darkness, index) => {
    if (darkness >= minDarkness && !isVisited[index]) {
      regions.push(floodFillRegion(grid, minDarkness, isVisited, index));
    }
  });
  return regions
    .filter(region => !isBackground(region))
    .filter(region => !isSheetOutline(grid, minDarkness, region))
    .map(region => describeRegion(grid, region));
}
