import type { Point, Quad, Size } from '@/types/geometry';
import { clampValue } from '@/utils/clampValue';
import { computeDistance } from '../../geometry/shapes';
import { createLineThrough, type Line } from './line';

/** In `quad`, pixel centres have whole coordinates. */
export function convertToFractions(quad: Quad, { width, height }: Size): Quad {
  return quad.map(({ x, y }) => ({
    x: (x + 0.5) / width,
    y: (y + 0.5) / height,
  })) as Quad;
}

/** The inverse of `convertToFractions`. */
export function convertToPixels(quad: Quad, { width, height }: Size): Quad {
  return quad.map(({ x, y }) => ({
    x: x * width - 0.5,
    y: y * height - 0.5,
  })) as Quad;
}

export function clampToUnitSquare(quad: Quad): Quad {
  return quad.map(({ x, y }) => ({
    x: clampValue(x, 0, 1),
    y: clampValue(y, 0, 1),
  })) as Quad;
}

/** The area is positive when `points` run clockwise, with y pointing down. */
export function computePolygonArea(points: Point[]): number {
  return points.reduce((area, point, index) => {
    const next = points[(index + 1) % points.length];
    return area + (point.x * next.y - point.y * next.x) / 2;
  }, 0);
}

export function listSideLines(quad: Quad): Line[] {
  return quad.map((corner, index) =>
    createLineThrough(corner, quad[(index + 1) % 4]),
  );
}

/** Starts the clockwise `quad` at the side that points most nearly to the right. */
export function orderFromTopLeft(quad: Quad): Quad {
  const cosines = quad.map((corner, index) => {
    const next = quad[(index + 1) % 4];
    return (next.x - corner.x) / computeDistance(corner, next);
  });
  const startIndex = cosines.indexOf(Math.max(...cosines));
  return quad.map((_corner, index) => quad[(startIndex + index) % 4]) as Quad;
}

/** Returns how far `point` lies outside the unit square. It is negative inside. */
export function computeOverhang({ x, y }: Point): number {
  return Math.max(-x, -y, x - 1, y - 1);
}
