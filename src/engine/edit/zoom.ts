// Gestures call these functions on the UI thread.
'worklet';

import type { Point } from '@/types/geometry';
import { clampValue } from '@/utils/clampValue';
import type { Scene } from './scene';

export type ZoomArea = Pick<Scene, 'viewportSize' | 'bounds' | 'pageRect'>;

export interface Zoom {
  scale: number;
  /** The fractions of the page that lie at the centre of the viewport. */
  center: Point;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, center: { x: 0.5, y: 0.5 } };

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

/** Returns how far the page's centre is from the viewport's, in screen points. */
export function computeZoomOffset(
  { pageRect }: ZoomArea,
  { scale, center }: Zoom,
): Point {
  return {
    x: (0.5 - center.x) * pageRect.w * scale,
    y: (0.5 - center.y) * pageRect.h * scale,
  };
}

/** `point` is in screen points from the top left of the viewport. */
export function convertToScene(
  area: ZoomArea,
  zoom: Zoom,
  point: Point,
): Point {
  const offset = computeZoomOffset(area, zoom);
  return {
    x: (point.x - area.viewportSize.width / 2 - offset.x) / zoom.scale,
    y: (point.y - area.viewportSize.height / 2 - offset.y) / zoom.scale,
  };
}

/** A page stays centred along an axis on which all of it is visible. */
function clampCenter(center: number, visibleFraction: number): number {
  const min = Math.min(1, visibleFraction) / 2;
  return clampValue(center, min, 1 - min);
}

/** Moves the page by `offset` screen points, as far as its edges allow. */
export function panZoom(
  { pageRect, bounds }: ZoomArea,
  { scale, center }: Zoom,
  offset: Point,
): Zoom {
  const width = pageRect.w * scale;
  const height = pageRect.h * scale;
  return {
    scale,
    center: {
      x: clampCenter(center.x - offset.x / width, bounds.w / width),
      y: clampCenter(center.y - offset.y / height, bounds.h / height),
    },
  };
}

/** Multiplies the scale by `factor` and keeps the content under `focalPoint` there. */
export function scaleZoom(
  area: ZoomArea,
  zoom: Zoom,
  factor: number,
  focalPoint: Point,
): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const scaled = { scale, center: zoom.center };
  const before = convertToScene(area, zoom, focalPoint);
  const after = convertToScene(area, scaled, focalPoint);
  return panZoom(area, scaled, {
    x: (after.x - before.x) * scale,
    y: (after.y - before.y) * scale,
  });
}

/** Zooms in on `focalPoint`, or back out to the whole page. */
export function toggleZoom(
  area: ZoomArea,
  zoom: Zoom,
  focalPoint: Point,
): Zoom {
  return zoom.scale > 1
    ? INITIAL_ZOOM
    : scaleZoom(area, zoom, DOUBLE_TAP_SCALE, focalPoint);
}
