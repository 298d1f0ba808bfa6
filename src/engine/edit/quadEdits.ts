// Gestures call these functions on the UI thread. Both axes have the same unit.
'worklet';

import type { Point, Quad, Rect } from '@/types/geometry';
import { clampValue } from '@/utils/clampValue';
import { computeBounds } from '../geometry/shapes';

export function subtractPoints(to: Point, from: Point): Point {
  return { x: to.x - from.x, y: to.y - from.y };
}

export function clampPoint({ x, y }: Point, bounds: Rect): Point {
  return {
    x: clampValue(x, bounds.x, bounds.x + bounds.w),
    y: clampValue(y, bounds.y, bounds.y + bounds.h),
  };
}

export function computeQuadCenter([p0, p1, p2, p3]: Quad): Point {
  return {
    x: (p0.x + p1.x + p2.x + p3.x) / 4,
    y: (p0.y + p1.y + p2.y + p3.y) / 4,
  };
}

function computeCrossProduct(left: Point, right: Point): number {
  return left.x * right.y - left.y * right.x;
}

function computeLength({ x, y }: Point): number {
  return Math.hypot(x, y);
}

/** Returns the vectors from a corner to the next corner and to the previous one. */
function computeAxes(quad: Quad, cornerIndex: number): [Point, Point] {
  return [
    subtractPoints(quad[(cornerIndex + 1) % 4], quad[cornerIndex]),
    subtractPoints(quad[(cornerIndex + 3) % 4], quad[cornerIndex]),
  ];
}

/** Expresses `point` in multiples of the two axes of a corner. */
function convertToAxes(quad: Quad, cornerIndex: number, point: Point): Point {
  const [xAxis, yAxis] = computeAxes(quad, cornerIndex);
  const offset = subtractPoints(point, quad[cornerIndex]);
  const area = computeCrossProduct(xAxis, yAxis);
  return {
    x: computeCrossProduct(offset, yAxis) / area,
    y: computeCrossProduct(xAxis, offset) / area,
  };
}

function convertFromAxes(quad: Quad, cornerIndex: number, point: Point): Point {
  const [xAxis, yAxis] = computeAxes(quad, cornerIndex);
  return {
    x: quad[cornerIndex].x + point.x * xAxis.x + point.y * yAxis.x,
    y: quad[cornerIndex].y + point.x * xAxis.y + point.y * yAxis.y,
  };
}

export function isPointInQuad(point: Point, quad: Quad): boolean {
  return quad.every((corner, index) => {
    const [side] = computeAxes(quad, index);
    return computeCrossProduct(side, subtractPoints(point, corner)) >= 0;
  });
}

/** Moves each side outwards by `distance`. */
export function outsetQuad(quad: Quad, distance: number): Quad {
  return quad.map((_corner, index) => {
    const [xAxis, yAxis] = computeAxes(quad, index);
    return convertFromAxes(quad, index, {
      x: -distance / computeLength(xAxis),
      y: -distance / computeLength(yAxis),
    });
  }) as Quad;
}

function translateQuad(quad: Quad, offset: Point): Quad {
  return quad.map(({ x, y }) => ({ x: x + offset.x, y: y + offset.y })) as Quad;
}

/** `startGap` and `endGap` are the offsets at which either side meets its bound. */
function clampOffset(offset: number, startGap: number, endGap: number): number {
  return clampValue(
    offset,
    Math.min(0, startGap, endGap),
    Math.max(0, startGap, endGap),
  );
}

/** Translates `quad`, but no further out of `bounds` than it already is. */
export function moveQuad(quad: Quad, offset: Point, bounds: Rect): Quad {
  const { x, y, w, h } = computeBounds(quad);
  return translateQuad(quad, {
    x: clampOffset(offset.x, bounds.x - x, bounds.x + bounds.w - x - w),
    y: clampOffset(offset.y, bounds.y - y, bounds.y + bounds.h - y - h),
  });
}

/** Scales `quad` along its own sides, so a turned quad keeps its angles. The anchor corner is fixed. */
export function scaleQuad(quad: Quad, anchorIndex: number, scale: Point): Quad {
  return quad.map(corner => {
    const { x, y } = convertToAxes(quad, anchorIndex, corner);
    return convertFromAxes(quad, anchorIndex, {
      x: x * scale.x,
      y: y * scale.y,
    });
  }) as Quad;
}

/** Moves one corner to `target`, leaving each side at least `minLength` long. */
export function resizeQuad(
  quad: Quad,
  cornerIndex: number,
  target: Point,
  minLength: number,
): Quad {
  const anchorIndex = (cornerIndex + 2) % 4;
  const [xAxis, yAxis] = computeAxes(quad, anchorIndex);
  const from = convertToAxes(quad, anchorIndex, quad[cornerIndex]);
  const to = convertToAxes(quad, anchorIndex, target);
  return scaleQuad(quad, anchorIndex, {
    x: Math.max(to.x / from.x, minLength / computeLength(xAxis)),
    y: Math.max(to.y / from.y, minLength / computeLength(yAxis)),
  });
}

/** Moves one corner along the diagonal, which stays at least `minLength` long. */
export function resizeQuadUniformly(
  quad: Quad,
  cornerIndex: number,
  target: Point,
  minLength: number,
): Quad {
  const anchorIndex = (cornerIndex + 2) % 4;
  const diagonal = subtractPoints(quad[cornerIndex], quad[anchorIndex]);
  const offset = subtractPoints(target, quad[anchorIndex]);
  const length = computeLength(diagonal);
  const projection = (offset.x * diagonal.x + offset.y * diagonal.y) / length;
  const scale = Math.max(projection, minLength) / length;
  return scaleQuad(quad, anchorIndex, { x: scale, y: scale });
}

/** Fits `quad` within `bounds` with the least reduction and translation. */
export function constrainQuad(quad: Quad, bounds: Rect): Quad {
  const extent = computeBounds(quad);
  const scale = Math.min(1, bounds.w / extent.w, bounds.h / extent.h);
  const scaled = scaleQuad(quad, 0, { x: scale, y: scale });
  const { x, y, w, h } = computeBounds(scaled);
  const originBounds = { ...bounds, w: bounds.w - w, h: bounds.h - h };
  const origin = clampPoint({ x, y }, originBounds);
  return translateQuad(scaled, subtractPoints(origin, { x, y }));
}
