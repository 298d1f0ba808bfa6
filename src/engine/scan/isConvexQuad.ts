import type { Quad } from '@/types/geometry';

/** Returns whether `quad` turns clockwise at every corner, with y pointing down. */
export function isConvexQuad(quad: Quad): boolean {
  'worklet';
  for (let index = 0; index < 4; index++) {
    const previous = quad[index];
    const corner = quad[(index + 1) % 4];
    const next = quad[(index + 2) % 4];
    const turnsClockwise =
      (corner.x - previous.x) * (next.y - corner.y) >
      (corner.y - previous.y) * (next.x - corner.x);
    if (!turnsClockwise) {
      return false;
    }
  }
  return true;
}
