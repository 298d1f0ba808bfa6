// Gesture callbacks call these functions on the UI thread.
'worklet';

import type { Point, Quad, Rect } from '@/types/geometry';
import { computeBounds, convertRectToQuad } from './shapes';

/** A 3x3 projective transform in row-major order, the layout that Skia accepts. */
export type Matrix = number[];

export function createTranslation(x: number, y: number): Matrix {
  return [1, 0, x, 0, 1, y, 0, 0, 1];
}

export function createScale(x: number, y: number): Matrix {
  return [x, 0, 0, 0, y, 0, 0, 0, 1];
}

/** Rotates clockwise about the origin, with y pointing down. */
export function createRotation(degrees: number): Matrix {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return [cos, -sin, 0, sin, cos, 0, 0, 0, 1];
}

/** Maps the unit square onto `rect`. */
export function createRectTransform({ x, y, w, h }: Rect): Matrix {
  return [w, 0, x, 0, h, y, 0, 0, 1];
}

/** Maps the unit square onto the convex `quad`. */
export function createQuadTransform([p0, p1, p2, p3]: Quad): Matrix {
  const skewX = p0.x - p1.x + p2.x - p3.x;
  const skewY = p0.y - p1.y + p2.y - p3.y;
  const determinant =
    (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
  const g = (skewX * (p3.y - p2.y) - skewY * (p3.x - p2.x)) / determinant;
  const h = (skewY * (p1.x - p2.x) - skewX * (p1.y - p2.y)) / determinant;
  return [
    [p1.x * (1 + g) - p0.x, p3.x * (1 + h) - p0.x, p0.x],
    [p1.y * (1 + g) - p0.y, p3.y * (1 + h) - p0.y, p0.y],
    [g, h, 1],
  ].flat();
}

function multiplyMatrices(left: Matrix, right: Matrix): Matrix {
  return left.map((_value, index) => {
    const column = index % 3;
    const rowStart = index - column;
    return (
      left[rowStart] * right[column] +
      left[rowStart + 1] * right[column + 3] +
      left[rowStart + 2] * right[column + 6]
    );
  });
}

/** Returns the transform that applies `matrices` from first to last. */
export function composeMatrices(...matrices: Matrix[]): Matrix {
  return matrices.reduce((result, next) => multiplyMatrices(next, result));
}

export function invertMatrix([a, b, c, d, e, f, g, h, i]: Matrix): Matrix {
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map(value => value / determinant);
}

export function transformPoint(matrix: Matrix, { x, y }: Point): Point {
  const w = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / w,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / w,
  };
}

export function transformQuad(matrix: Matrix, quad: Quad): Quad {
  return quad.map(point => transformPoint(matrix, point)) as Quad;
}

/** Maps `source` onto `target`. */
export function createRectMapping(source: Rect, target: Rect): Matrix {
  return composeMatrices(
    invertMatrix(createRectTransform(source)),
    createRectTransform(target),
  );
}

/** Returns the bounds of the transformed `rect`. */
export function transformRect(matrix: Matrix, rect: Rect): Rect {
  return computeBounds(transformQuad(matrix, convertRectToQuad(rect)));
}
