import {
  useCommonValuesContext,
  useGridLayoutContext,
  type SortStrategyFactory,
} from 'react-native-sortables';
import type { Page } from '@/types/page';
import { clampValue } from '@/utils/clampValue';
import { moveItem } from '@/utils/moveItem';

// react-native-sortables only fills rows from the left. A right-to-left grid
// therefore gives it each row reversed, with spacers completing the last one.
const SPACER_KEY_PREFIX = 'spacer-';

/** A page, or the key of a spacer. */
export type GridCell = Page | string;

/** Converts a page index to its cell index, and back. */
export function mirrorIndex(index: number, columnCount: number): number {
  'worklet';
  const column = index % columnCount;
  return index - column + (columnCount - 1 - column);
}

function mirrorRows<Item>(items: Item[], columnCount: number): Item[] {
  'worklet';
  return items.map((_item, index) => items[mirrorIndex(index, columnCount)]);
}

export function createMirroredCells(
  pages: Page[],
  columnCount: number,
): GridCell[] {
  const cellCount = Math.ceil(pages.length / columnCount) * columnCount;
  const cells = Array.from(
    { length: cellCount },
    (_cell, index) => pages[index] ?? SPACER_KEY_PREFIX + index,
  );
  return mirrorRows(cells, columnCount);
}

/** Moves the dragged page to the cell under it and shifts the others in right-to-left order. */
export const useMirroredStrategy: SortStrategyFactory = () => {
  const { indexToKey } = useCommonValuesContext();
  const { numGroups: columnCount, mainGap, crossGap } = useGridLayoutContext();

  return ({ activeKey, dimensions, position }) => {
    'worklet';
    const keys = mirrorRows(indexToKey.value, columnCount);
    const pageCount = keys.filter(
      key => !key.startsWith(SPACER_KEY_PREFIX),
    ).length;
    const row = Math.floor(position.y / (dimensions.height + crossGap.value));
    const column = Math.floor(position.x / (dimensions.width + mainGap.value));
    const cellIndex =
      Math.max(row, 0) * columnCount + clampValue(column, 0, columnCount - 1);

    const fromIndex = keys.indexOf(activeKey);
    const toIndex = Math.min(
      mirrorIndex(cellIndex, columnCount),
      pageCount - 1,
    );
    if (fromIndex >= pageCount || fromIndex === toIndex) {
      return undefined;
    }
    return mirrorRows(moveItem(keys, fromIndex, toIndex), columnCount);
  };
};
