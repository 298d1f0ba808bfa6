// Gestures call these functions on the UI thread. Points are in scene coordinates.
'worklet';

import type { Point, Quad } from '@/types/geometry';
import type { Overlay } from '@/types/page';
import { computeDistance, convertRectToQuad } from '../geometry/shapes';
import { findCropEdges, type CropEdge } from './cropEdits';
import { computeQuadCenter, isPointInQuad, outsetQuad } from './quadEdits';
import { listEditableOverlays, type Scene } from './scene';

// In screen points, so that they are the same under a finger at any zoom.
const HANDLE_TOUCH_RADIUS = 22;
const OVERLAY_TOUCH_MARGIN = 16;
const SELECTION_PADDING = 8;

export type DragTarget =
  | { kind: 'moveCrop' }
  | { kind: 'resizeCrop'; edges: CropEdge[] }
  | { kind: 'drawRedaction' }
  | { kind: 'moveOverlay'; overlay: Overlay }
  | { kind: 'resizeOverlay'; overlay: Overlay; cornerIndex: number };

export const CROP_SHAPE_ID = 'crop';
export const NEW_REDACTION_SHAPE_ID = 'new-redaction';

/** Returns the id of the shape that `target` changes. An overlay's shape has the overlay's id. */
export function getShapeId(target: DragTarget): string {
  if ('overlay' in target) {
    return target.overlay.id;
  }
  return target.kind === 'drawRedaction'
    ? NEW_REDACTION_SHAPE_ID
    : CROP_SHAPE_ID;
}

/** Returns the frame around a selected overlay. Its corners are the resize handles. */
export function computeSelectionFrame(quad: Quad, zoomScale: number): Quad {
  return outsetQuad(quad, SELECTION_PADDING / zoomScale);
}

function findOverlayWithin(
  scene: Scene,
  point: Point,
  margin: number,
): Overlay | undefined {
  const isHit = (quad: Quad): boolean =>
    isPointInQuad(point, outsetQuad(quad, margin));
  // An overlay that the crop hides must not be moved by a touch beside the page.
  if (!isHit(convertRectToQuad(scene.pageRect))) {
    return undefined;
  }
  return listEditableOverlays(scene)
    .filter(({ quad }) => isHit(quad))
    .pop();
}

/** Returns the topmost editable overlay under `point`, or else one just beside it. */
export function findOverlayNear(
  scene: Scene,
  point: Point,
  zoomScale: number,
): Overlay | undefined {
  return (
    findOverlayWithin(scene, point, 0) ??
    findOverlayWithin(scene, point, OVERLAY_TOUCH_MARGIN / zoomScale)
  );
}

function findHandleTarget(
  overlay: Overlay,
  point: Point,
  zoomScale: number,
): DragTarget | null {
  const distances = computeSelectionFrame(overlay.quad, zoomScale).map(handle =>
    computeDistance(point, handle),
  );
  const distance = Math.min(...distances);
  // The handles of a small overlay cover all of it, and its centre must still move it.
  const maxDistance = Math.min(
    HANDLE_TOUCH_RADIUS / zoomScale,
    computeDistance(point, computeQuadCenter(overlay.quad)),
  );
  const cornerIndex = distances.indexOf(distance);
  return distance < maxDistance
    ? { kind: 'resizeOverlay', overlay, cornerIndex }
    : null;
}

function findCropTarget(
  { cropRect }: Scene,
  point: Point,
  zoomScale: number,
): DragTarget | null {
  const radius = HANDLE_TOUCH_RADIUS / zoomScale;
  if (!isPointInQuad(point, outsetQuad(convertRectToQuad(cropRect), radius))) {
    return null;
  }
  const edges = findCropEdges(cropRect, point, radius);
  return edges.length > 0
    ? { kind: 'resizeCrop', edges }
    : { kind: 'moveCrop' };
}

/** Returns what a drag from `point` edits, or null if it pans the page. */
export function findDragTarget(
  scene: Scene,
  selectedOverlay: Overlay | undefined,
  point: Point,
  zoomScale: number,
): DragTarget | null {
  if (scene.tool === 'crop') {
    return findCropTarget(scene, point, zoomScale);
  }
  const handleTarget =
    selectedOverlay && findHandleTarget(selectedOverlay, point, zoomScale);
  if (handleTarget) {
    return handleTarget;
  }
  if (scene.tool === 'redact') {
    // A drag just beside an unselected box draws another, as on the next line of text.
    const isInSelection =
      selectedOverlay &&
      isPointInQuad(
        point,
        computeSelectionFrame(selectedOverlay.quad, zoomScale),
      );
    const overlay = isInSelection
      ? selectedOverlay
      : findOverlayWithin(scene, point, 0);
    return overlay
      ? { kind: 'moveOverlay', overlay }
      : { kind: 'drawRedaction' };
  }
  const overlay = findOverlayNear(scene, point, zoomScale);
  return overlay ? { kind: 'moveOverlay', overlay } : null;
}
