import type { Point, Quad } from '@/types/geometry';
import { computeBounds, convertRectToQuad } from '../geometry/shapes';
import { moveCropEdges } from './cropEdits';
import type { DragTarget } from './dragTarget';
import {
  clampPoint,
  moveQuad,
  resizeQuad,
  resizeQuadUniformly,
  subtractPoints,
} from './quadEdits';
import type { Scene } from './scene';

/** In screen points, so zooming in allows a smaller overlay. */
const MIN_OVERLAY_LENGTH = 8;

/** A stroke along a line of text gives a bar `minLength` thick, not an invisible box. */
function createDrawnQuad(from: Point, to: Point, minLength: number): Quad {
  'worklet';
  const bounds = computeBounds([from, to]);
  const w = Math.max(bounds.w, minLength);
  const h = Math.max(bounds.h, minLength);
  return convertRectToQuad({
    x: (from.x + to.x - w) / 2,
    y: (from.y + to.y - h) / 2,
    w,
    h,
  });
}

/** Returns the outline of `target` after a drag between two points, in scene coordinates. */
export function computeDraggedQuad(
  { tool, pageRect, cropRect }: Scene,
  target: DragTarget,
  from: Point,
  to: Point,
  zoomScale: number,
): Quad {
  'worklet';
  const offset = subtractPoints(to, from);
  const minLength = MIN_OVERLAY_LENGTH / zoomScale;
  switch (target.kind) {
    case 'moveCrop':
      return moveQuad(convertRectToQuad(cropRect), offset, pageRect);
    case 'resizeCrop':
      return convertRectToQuad(
        moveCropEdges(cropRect, target.edges, offset, pageRect),
      );
    case 'drawRedaction':
      return createDrawnQuad(
        clampPoint(from, pageRect),
        clampPoint(to, pageRect),
        minLength,
      );
    case 'moveOverlay':
      return moveQuad(target.overlay.quad, offset, pageRect);
    case 'resizeOverlay': {
      const { overlay, cornerIndex } = target;
      const { x, y } = overlay.quad[cornerIndex];
      const corner = clampPoint({ x: x + offset.x, y: y + offset.y }, pageRect);
      return tool === 'redact'
        ? resizeQuad(overlay.quad, cornerIndex, corner, minLength)
        : resizeQuadUniformly(overlay.quad, cornerIndex, corner, minLength);
    }
  }
}
