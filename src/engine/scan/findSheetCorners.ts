import type { Quad } from '@/types/geometry';
import { clampValue } from '@/utils/clampValue';
import { computeDistance } from '../geometry/shapes';
import { computeEdgeMap } from './edgeMap';
import { findBestQuad } from './findBestQuad';
import { findLines } from './findLines';
import type { RgbaImage } from './rgbaImage';
import { suppressText } from './suppressText';

/** Starts the clockwise `quad` at the side that points most nearly to the right. */
function startAtTopLeft(quad: Quad): Quad {
  const cosines = quad.map((corner, index) => {
    const next = quad[(index + 1) % 4];
    return (next.x - corner.x) / computeDistance(corner, next);
  });
  const start = cosines.indexOf(Math.max(...cosines));
  return quad.map((_corner, index) => quad[(start + index) % 4]) as Quad;
}

export function findSheetCorners(coarse: RgbaImage): Quad | null {
  const edgeMap = computeEdgeMap(suppressText(coarse));
  const quad = findBestQuad(edgeMap, findLines(edgeMap));
  return (
    quad &&
    (startAtTopLeft(quad).map(({ x, y }) => ({
      x: clampValue((x + 0.5) / coarse.width, 0, 1),
      y: clampValue((y + 0.5) / coarse.height, 0, 1),
    })) as Quad)
  );
}
