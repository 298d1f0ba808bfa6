import type { Rect } from '@/types/geometry';
import { clampValue } from '@/utils/clampValue';
import { GREEN_OFFSET } from '../bilevel/brightnessGrid';
import {
  computeBounds,
  computeDistance,
  convertRectToQuad,
} from '../geometry/shapes';
import type { InkComponent } from './inkComponents';
import { getCellPosition, type InkGrid } from './inkGrid';

/** A component from the same pen reaches this fraction of its darkness. */
const SAME_PEN_RATIO = 0.55;
const MAX_THICKNESS_RATIO = 3;
/** A shadow keeps the paper's hue and at least this fraction of its brightness. */
const MIN_SHADOW_RATIO = 0.3;
const MAX_HUE_DIFFERENCE = 0.25;
/** At a sheet's edge, brightness drops to this fraction within one cell; a shadow fades slower. */
const SHEET_EDGE_RATIO = 0.82;
/** How far a dot may lie from the signature, as a fraction of the signature's shorter side. */
const DOT_GAP_RATIO = 0.25;
const WORD_GAP_RATIO = 2;
/** In cells. */
const DOT_SIZE = 2;

/** Returns the red, green and blue around `component`, in multiples of the green. */
function computePaperHue({ surroundColor }: InkComponent): number[] {
  return surroundColor.map(value => value / surroundColor[GREEN_OFFSET]);
}

export function computeGroupBounds(group: InkComponent[]): Rect {
  return computeBounds(
    group.flatMap(({ bounds }) => convertRectToQuad(bounds)),
  );
}

function hasSheetEdgeBetween(
  { columnCount, paperBrightness }: InkGrid,
  first: InkComponent,
  second: InkComponent,
): boolean {
  const start = getCellPosition(first.cellIndexes[0], columnCount);
  const end = getCellPosition(second.cellIndexes[0], columnCount);
  const stepCount = Math.ceil(computeDistance(start, end));
  const samples = Array.from({ length: stepCount + 1 }, (_value, step) => {
    const column = Math.round(start.x + ((end.x - start.x) * step) / stepCount);
    const row = Math.round(start.y + ((end.y - start.y) * step) / stepCount);
    return paperBrightness[row * columnCount + column];
  });
  return samples
    .slice(1)
    .some((sample, index) => sample < SHEET_EDGE_RATIO * samples[index]);
}

function isOnSameSheet(
  grid: InkGrid,
  main: InkComponent,
  other: InkComponent,
): boolean {
  const mainHue = computePaperHue(main);
  const hasSameHue = computePaperHue(other).every(
    (value, channel) =>
      Math.abs(value - mainHue[channel]) <= MAX_HUE_DIFFERENCE,
  );
  const brightnessRatio =
    other.surroundColor[GREEN_OFFSET] / main.surroundColor[GREEN_OFFSET];
  if (!hasSameHue || brightnessRatio < MIN_SHADOW_RATIO) {
    return false;
  }
  return (
    brightnessRatio >= SHEET_EDGE_RATIO ||
    !hasSheetEdgeBetween(grid, main, other)
  );
}

/** A word may stand further from `group` than a dot, which could be a speck. */
function isNearGroup(group: Rect, { x, y, w, h }: Rect): boolean {
  const gap = Math.max(
    x - (group.x + group.w),
    group.x - (x + w),
    y - (group.y + group.h),
    group.y - (y + h),
  );
  const groupSide = Math.min(group.w, group.h);
  const wordSide = clampValue((w + h) / 2 - DOT_SIZE, 0, groupSide);
  return gap <= DOT_GAP_RATIO * groupSide + WORD_GAP_RATIO * wordSide;
}

/** Adds nearby `candidates` until none is left. `candidates` includes `group`. */
function growGroup(
  group: InkComponent[],
  candidates: InkComponent[],
): InkComponent[] {
  const groupBounds = computeGroupBounds(group);
  const nextGroup = candidates.filter(({ bounds }) =>
    isNearGroup(groupBounds, bounds),
  );
  return nextGroup.length > group.length
    ? growGroup(nextGroup, candidates)
    : group;
}

/** Returns those of `components` that form one signature with `main`. */
export function groupComponents(
  grid: InkGrid,
  components: InkComponent[],
  main: InkComponent,
): InkComponent[] {
  const candidates = components.filter(
    other =>
      other.darkness >= SAME_PEN_RATIO * main.darkness &&
      other.thickness <= MAX_THICKNESS_RATIO * main.thickness &&
      isOnSameSheet(grid, main, other),
  );
  return growGroup([main], candidates);
}
