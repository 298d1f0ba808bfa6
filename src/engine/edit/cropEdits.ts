// Gestures call these functions on the UI thread.
'worklet';

import type { Point, Rect } from '@/types/geometry';
import { clampValue } from '@/utils/clampValue';

export type CropEdge = 'left' | 'top' | 'right' | 'bottom';

/** The smallest width and height of a crop, in fractions of the page. */
const MIN_CROP_FRACTION = 0.08;

export function getEdgePositions({
  x,
  y,
  w,
  h,
}: Rect): Record<CropEdge, number> {
  return { left: x, top: y, right: x + w, bottom: y + h };
}

/** Lists the nearer vertical and the nearer horizontal edge, each if it is within `maxDistance`. */
export function findCropEdges(
  crop: Rect,
  point: Point,
  maxDistance: number,
): CropEdge[] {
  const positions = getEdgePositions(crop);
  const vertical = point.x < crop.x + crop.w / 2 ? 'left' : 'right';
  const horizontal = point.y < crop.y + crop.h / 2 ? 'top' : 'bottom';
  const edges: CropEdge[] = [];
  if (Math.abs(point.x - positions[vertical]) <= maxDistance) {
    edges.push(vertical);
  }
  if (Math.abs(point.y - positions[horizontal]) <= maxDistance) {
    edges.push(horizontal);
  }
  return edges;
}

/** Moves `edges` by `offset`, within `pageRect` and short of their opposite edges. */
export function moveCropEdges(
  crop: Rect,
  edges: CropEdge[],
  offset: Point,
  pageRect: Rect,
): Rect {
  const limits = getEdgePositions(pageRect);
  const minWidth = MIN_CROP_FRACTION * pageRect.w;
  const minHeight = MIN_CROP_FRACTION * pageRect.h;
  let { left, top, right, bottom } = getEdgePositions(crop);
  if (edges.includes('left')) {
    left = clampValue(left + offset.x, limits.left, right - minWidth);
  }
  if (edges.includes('right')) {
    right = clampValue(right + offset.x, left + minWidth, limits.right);
  }
  if (edges.includes('top')) {
    top = clampValue(top + offset.y, limits.top, bottom - minHeight);
  }
  if (edges.includes('bottom')) {
    bottom = clampValue(bottom + offset.y, top + minHeight, limits.bottom);
  }
  return { x: left, y: top, w: right - left, h: bottom - top };
}

function roundFraction(value: number): number {
  // Adding 0 turns -0 into 0.
  return Number(value.toFixed(6)) + 0;
}

/** Converts `rect` to fractions of `pageRect`, rounded so that the page's edges are exactly 0 and 1. */
export function normalizeRect(rect: Rect, pageRect: Rect): Rect {
  return {
    x: roundFraction((rect.x - pageRect.x) / pageRect.w),
    y: roundFraction((rect.y - pageRect.y) / pageRect.h),
    w: roundFraction(rect.w / pageRect.w),
    h: roundFraction(rect.h / pageRect.h),
  };
}

/** Returns the edges of `rect` in whole percentages of `pageRect`. */
export function computeEdgePercentages(
  rect: Rect,
  pageRect: Rect,
): Record<CropEdge, number> {
  const edges = getEdgePositions(normalizeRect(rect, pageRect));
  return {
    left: Math.round(100 * edges.left),
    top: Math.round(100 * edges.top),
    right: Math.round(100 * edges.right),
    bottom: Math.round(100 * edges.bottom),
  };
}
