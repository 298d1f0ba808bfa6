export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle. On a page, its values are fractions from 0 to 1. */
export interface Rect {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** Four corners, clockwise from the top left. */
export type Quad = [Point, Point, Point, Point];
