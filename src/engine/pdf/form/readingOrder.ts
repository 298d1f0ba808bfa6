import type { Rect } from '@/types/geometry';
import { createRotation } from '../../geometry/matrix';
import { transformRect } from '../coordinates';

/** The tops of fields in one row differ by less than this fraction of their height. */
const ROW_TOLERANCE = 0.75;

/**
 * Sorts the items of one page into rows from the top, each from left to right,
 * as the page is displayed after a clockwise `pageRotation`.
 */
export function sortInReadingOrder<Item extends { rect: Rect }>(
  items: Item[],
  pageRotation: number,
): Item[] {
  const entries = items
    .map(item => {
      const { x, y, h } = transformRect(
        createRotation(-pageRotation),
        item.rect,
      );
      return { item, left: x, top: y + h, height: h, rowIndex: 0 };
    })
    .sort((first, second) => second.top - first.top);

  let rowStart = entries[0];
  for (const entry of entries) {
    const isSameRow =
      rowStart.top - entry.top <
      Math.min(rowStart.height, entry.height) * ROW_TOLERANCE;
    entry.rowIndex = rowStart.rowIndex + (isSameRow ? 0 : 1);
    rowStart = isSameRow ? rowStart : entry;
  }
  return entries
    .sort(
      (first, second) =>
        first.rowIndex - second.rowIndex || first.left - second.left,
    )
    .map(entry => entry.item);
}
