import type { PDFDict, PDFObject } from '@cantoo/pdf-lib';
import type { Point, Rect } from '@/types/geometry';
import { createScale, type Matrix } from '../geometry/matrix';
import { computeBounds } from '../geometry/shapes';
import { getEntry, getNumbers, listNumbers } from './objects';

// In PDF user space y points up, so a Rect's x and y are its bottom left.

/** Reads an array of alternating x and y coordinates. */
export function listPoints(object: PDFObject | undefined): Point[] {
  const numbers = listNumbers(object);
  return numbers.flatMap((y, index) =>
    index % 2 === 1 ? { x: numbers[index - 1], y } : [],
  );
}

export function getRect(dict: PDFDict, key: string): Rect | null {
  const corners = listPoints(getEntry(dict, key));
  return corners.length === 2 ? computeBounds(corners) : null;
}

/** Reads /Matrix, which defaults to the identity. */
export function getMatrix(dict: PDFDict): Matrix {
  const numbers = getNumbers(dict, 'Matrix');
  const [a, b, c, d, e, f] = numbers;
  return numbers.length === 6 ? [a, c, e, b, d, f, 0, 0, 1] : createScale(1, 1);
}

/** Six decimals are exact enough, and never print in exponent notation, which PDF lacks. */
export function roundNumber(value: number): number {
  return Number(value.toFixed(6));
}

export function convertToPdfRect({ x, y, w, h }: Rect): number[] {
  return [x, y, x + w, y + h].map(roundNumber);
}

export function convertToPdfMatrix([a, c, e, b, d, f]: Matrix): number[] {
  return [a, b, c, d, e, f].map(roundNumber);
}

/** Formats one content stream operation, such as `10 20 m`. */
export function formatOperation(operands: number[], operator: string): string {
  return [...operands.map(roundNumber), operator].join(' ');
}

export function formatTransform(matrix: Matrix): string {
  return formatOperation(convertToPdfMatrix(matrix), 'cm');
}

export function formatRectPath({ x, y, w, h }: Rect): string {
  return formatOperation([x, y, w, h], 're');
}
