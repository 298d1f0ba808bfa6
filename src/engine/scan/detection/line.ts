import type { Point, Size } from '@/types/geometry';

/**
 * The line `minor = slope * major + intercept`. The major axis is y for a steep
 * line and x for any other, so a walk along it visits each row or column once.
 */
export interface Line {
  isSteep: boolean;
  slope: number;
  intercept: number;
}

/** A point in the axes of a line. */
export interface LineSample {
  major: number;
  minor: number;
}

/** An image's pixel counts and index strides along the axes of a line. */
interface LineAxes {
  majorCount: number;
  minorCount: number;
  majorStride: number;
  minorStride: number;
}

export function getLineAxes(
  { isSteep }: Line,
  { width, height }: Size,
): LineAxes {
  return isSteep
    ? {
        majorCount: height,
        minorCount: width,
        majorStride: width,
        minorStride: 1,
      }
    : {
        majorCount: width,
        minorCount: height,
        majorStride: 1,
        minorStride: width,
      };
}

export function getMajorCoordinate({ isSteep }: Line, point: Point): number {
  return isSteep ? point.y : point.x;
}

function getNormal({ isSteep, slope }: Line): Point {
  return isSteep ? { x: 1, y: -slope } : { x: -slope, y: 1 };
}

/** Returns the degrees, from 0 to 360, clockwise from the x axis to the vector. */
export function computeDirection(x: number, y: number): number {
  return ((Math.atan2(y, x) * 180) / Math.PI + 360) % 360;
}

/** Returns the direction of the normal that points to higher minor coordinates. */
export function computeNormalDirection(line: Line): number {
  const { x, y } = getNormal(line);
  return computeDirection(x, y);
}

/** Returns the degrees, from 0 to 90, between lines with the two directions. */
export function computeAngleDifference(first: number, second: number): number {
  const difference = Math.abs(first - second) % 180;
  return difference > 90 ? 180 - difference : difference;
}

/** The coordinates are not finite for parallel lines. */
export function intersectLines(first: Line, second: Line): Point {
  const a = getNormal(first);
  const b = getNormal(second);
  const determinant = a.x * b.y - a.y * b.x;
  return {
    x: (first.intercept * b.y - second.intercept * a.y) / determinant,
    y: (second.intercept * a.x - first.intercept * b.x) / determinant,
  };
}

/** Returns the least-squares line through two or more `samples`. */
export function fitLine(samples: LineSample[], isSteep: boolean): Line {
  let majorSum = 0;
  let minorSum = 0;
  let squareSum = 0;
  let productSum = 0;
  for (const { major, minor } of samples) {
    majorSum += major;
    minorSum += minor;
    squareSum += major * major;
    productSum += major * minor;
  }
  const count = samples.length;
  const slope =
    (count * productSum - majorSum * minorSum) /
    (count * squareSum - majorSum * majorSum);
  return { isSteep, slope, intercept: (minorSum - slope * majorSum) / count };
}

export function createLineThrough(from: Point, to: Point): Line {
  const isSteep = Math.abs(to.y - from.y) > Math.abs(to.x - from.x);
  const samples = [from, to].map(({ x, y }) =>
    isSteep ? { major: y, minor: x } : { major: x, minor: y },
  );
  return fitLine(samples, isSteep);
}
