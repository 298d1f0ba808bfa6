import type { Rect } from '@/types/geometry';

/** The tops of fields in one row differ by less than this fraction of their height. */
const ROW_TOLERANCE = 0.75;

function isSameRow(first: Rect, second: Rect): boolean {
  return second.y - first.y < Math.min(first.h, second.h) * ROW_TOLERANCE;
}

/** Sorts the items of one page into rows from the top, each from left to right. */
export function sortInReadingOrder<Item extends { bounds: Rect }>(
  items: Item[],
): Item[] {
  const rows: Item[][] = [];
  for (const item of [...items].sort(
    (first, second) => first.bounds.y - second.bounds.y,
  )) {
    const lastRow = rows[rows.length - 1];
    if (lastRow && isSameRow(lastRow[0].bounds, item.bounds)) {
      lastRow.push(item);
    } else {
      rows.push([item]);
    }
  }
  return rows.flatMap(row =>
    row.sort((first, second) => first.bounds.x - second.bounds.x),
  );
}
