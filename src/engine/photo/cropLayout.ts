import type { Rect, Size } from '@/types/geometry';
import { computeFrameRect, type CropFrame, type CropSizes } from './cropFrame';

const VIEWPORT_PADDING = 24;
/** The view zooms in on a frame whose longer side would have fewer points. */
const MIN_FRAME_LENGTH = 112;

/** Positions in the viewport, in points. */
export interface CropLayout {
  pointsPerPixel: number;
  photoRect: Rect;
  frameRect: Rect;
}

/** Along one axis: the interval that holds both the photo and the frame. */
interface Extent {
  start: number;
  length: number;
  /** Where the frame lies in it, from 0 to 1. */
  frameFraction: number;
}

function computeExtent(
  frameStart: number,
  frameLength: number,
  photoLength: number,
): Extent {
  'worklet';
  const start = Math.min(0, frameStart);
  const length = Math.max(photoLength, frameStart + frameLength) - start;
  const frameFraction =
    (frameStart - start) / Math.max(1, length - frameLength);
  return { start, length, frameFraction };
}

/** Centres an extent that fits the viewport, and scrolls a longer one with the frame. */
function computePhotoStart(
  { start, length, frameFraction }: Extent,
  availableLength: number,
  pointsPerPixel: number,
): number {
  'worklet';
  const freeLength = availableLength - length * pointsPerPixel;
  const alignment = freeLength >= 0 ? 0.5 : frameFraction;
  return VIEWPORT_PADDING + freeLength * alignment - start * pointsPerPixel;
}

/** Keeps the whole frame visible, even beyond the photo, and large enough to drag. */
export function computeCropLayout(
  frame: CropFrame,
  sizes: CropSizes,
  viewportSize: Size,
): CropLayout {
  'worklet';
  const { width, height } = sizes.photoSize;
  const rect = computeFrameRect(frame, sizes);
  const horizontal = computeExtent(rect.x, rect.w, width);
  const vertical = computeExtent(rect.y, rect.h, height);
  const availableWidth = viewportSize.width - 2 * VIEWPORT_PADDING;
  const availableHeight = viewportSize.height - 2 * VIEWPORT_PADDING;
  const scale = Math.max(
    Math.min(
      availableWidth / horizontal.length,
      availableHeight / vertical.length,
    ),
    MIN_FRAME_LENGTH / Math.max(rect.w, rect.h),
  );
  const x = computePhotoStart(horizontal, availableWidth, scale);
  const y = computePhotoStart(vertical, availableHeight, scale);
  return {
    pointsPerPixel: scale,
    photoRect: { x, y, w: width * scale, h: height * scale },
    frameRect: {
      x: x + rect.x * scale,
      y: y + rect.y * scale,
      w: rect.w * scale,
      h: rect.h * scale,
    },
  };
}
