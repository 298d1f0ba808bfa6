// Gesture callbacks call these functions on the UI thread.
'worklet';

import type { Point, Quad, Rect, Size } from '@/types/geometry';

export function convertRectToQuad({ x, y, w, h }: Rect): Quad {
  return [
    { x, y },
    { x: x + w, y },
    { x: x + w, y: y + h },
    { x, y: y + h },
  ];
}

export function convertSizeToRect({ width, height }: Size): Rect {
  return { x: 0, y: 0, w: width, h: height };
}

export function computeBounds(points: Point[]): Rect {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, w: Math.max(...xValues) - x, h: Math.max(...yValues) - y };
}

export function computeDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the largest rectangle with the aspect ratio of `size`, centred in `bounds`. */
export function fitSizeInRect(size: Size, bounds: Rect): Rect {
  const scale = Math.min(bounds.w / size.width, bounds.h / size.height);
  const w = size.width * scale;
  const h = size.height * scale;
  return {
    x: bounds.x + (bounds.w - w) / 2,
    y: bounds.y + (bounds.h - h) / 2,
    w,
    h,
  };
}

/** Multiplies `size` by `scale` and rounds to at least one whole pixel. */
export function scaleToPixels(size: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Returns the pixel size with the aspect ratio of `size` whose longer side is `maxDimension`. */
export function scaleToDimension(size: Size, maxDimension: number): Size {
  return scaleToPixels(size, maxDimension / Math.max(size.width, size.height));
}

/** Like `scaleToDimension`, but never enlarges. */
export function limitToDimension(size: Size, maxDimension: number): Size {
  const dimension = Math.max(size.width, size.height);
  return scaleToDimension(size, Math.min(dimension, maxDimension));
}

export function transposeSize({ width, height }: Size): Size {
  return { width: height, height: width };
}

/** Returns null when the rectangles share no area. */
export function intersectRects(first: Rect, second: Rect): Rect | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const w = Math.min(first.x + first.w, second.x + second.w) - x;
  const h = Math.min(first.y + first.h, second.y + second.h) - y;
  return w > 0 && h > 0 ? { x, y, w, h } : null;
}

export function insetRect(
  { x, y, w, h }: Rect,
  insetX: number,
  insetY = insetX,
): Rect {
  return { x: x + insetX, y: y + insetY, w: w - 2 * insetX, h: h - 2 * insetY };
}

/** `degrees` is a multiple of 90. */
export function rotateSize(size: Size, degrees: number): Size {
  return degrees % 180 === 0 ? size : transposeSize(size);
}
