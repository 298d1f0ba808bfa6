import type { Point, Rect, Size } from '@/types/geometry';
import { clampValue } from '@/utils/clampValue';

const MIN_SCALE = 0.1;
/** The largest frame, in multiples of the one that just contains the photo. */
const MAX_CONTAIN_RATIO = 1.5;
/** A margin narrower than this fraction of the frame is taken for an imprecise drag. */
const SNAP_FRACTION = 0.06;

/** A crop that stays valid when the output's aspect ratio changes. */
export interface CropFrame {
  /** Fractions of the photo. */
  center: Point;
  /** At 1 the frame is the largest that fits inside the photo. */
  scale: number;
}

/** Both sizes are in pixels. */
export interface CropSizes {
  photoSize: Size;
  outputSize: Size;
}

/** The centred frame that fills the output with the photo. */
export const COVER_FRAME: CropFrame = { center: { x: 0.5, y: 0.5 }, scale: 1 };

/** Returns the frame in photo pixels. It has the output's aspect ratio and may exceed the photo. */
export function computeFrameRect(
  { center, scale }: CropFrame,
  { photoSize, outputSize }: CropSizes,
): Rect {
  'worklet';
  const aspectRatio = outputSize.width / outputSize.height;
  const w = scale * Math.min(photoSize.width, photoSize.height * aspectRatio);
  const h = w / aspectRatio;
  return {
    x: center.x * photoSize.width - w / 2,
    y: center.y * photoSize.height - h / 2,
    w,
    h,
  };
}

/** Returns the smallest `scale` at which a frame contains the whole photo. */
export function computeContainScale({
  photoSize,
  outputSize,
}: CropSizes): number {
  'worklet';
  const ratio =
    (photoSize.width * outputSize.height) /
    (photoSize.height * outputSize.width);
  return Math.max(ratio, 1 / ratio);
}

/** `offset` is in photo pixels. The frame's centre stays on the photo. */
export function moveFrame(
  { center, scale }: CropFrame,
  { photoSize }: CropSizes,
  offset: Point,
): CropFrame {
  'worklet';
  return {
    center: {
      x: clampValue(center.x + offset.x / photoSize.width, 0, 1),
      y: clampValue(center.y + offset.y / photoSize.height, 0, 1),
    },
    scale,
  };
}

/** Multiplies the frame's size by `factor`, about its centre. */
export function scaleFrame(
  { center, scale }: CropFrame,
  sizes: CropSizes,
  factor: number,
): CropFrame {
  'worklet';
  const maxScale = MAX_CONTAIN_RATIO * computeContainScale(sizes);
  return { center, scale: clampValue(scale * factor, MIN_SCALE, maxScale) };
}

/**
 * Drags one corner by `offset` photo pixels while the opposite corner stays.
 * Each coordinate of `corner` is -1 (left, top) or 1 (right, bottom).
 */
export function dragFrameCorner(
  frame: CropFrame,
  sizes: CropSizes,
  corner: Point,
  offset: Point,
): CropFrame {
  'worklet';
  const { w, h } = computeFrameRect(frame, sizes);
  const diagonal = { x: corner.x * w, y: corner.y * h };
  const projection =
    (offset.x * diagonal.x + offset.y * diagonal.y) / (w * w + h * h);
  const scaledFrame = scaleFrame(frame, sizes, 1 + projection);
  const growth = scaledFrame.scale / frame.scale - 1;
  return moveFrame(scaledFrame, sizes, {
    x: (diagonal.x * growth) / 2,
    y: (diagonal.y * growth) / 2,
  });
}

function computeSnapOffset(
  start: number,
  length: number,
  photoLength: number,
): number {
  'worklet';
  const slack = photoLength - length;
  const offset =
    clampValue(start, Math.min(0, slack), Math.max(0, slack)) - start;
  return Math.abs(offset) < SNAP_FRACTION * length ? offset : 0;
}

/** Aligns a frame that barely exceeds the photo, so that a drag leaves no thin stripe of background. */
export function snapFrame(frame: CropFrame, sizes: CropSizes): CropFrame {
  'worklet';
  const isNearCoverScale = frame.scale > 1 && frame.scale < 1 + SNAP_FRACTION;
  const scaledFrame = isNearCoverScale
    ? { center: frame.center, scale: 1 }
    : frame;
  const { x, y, w, h } = computeFrameRect(scaledFrame, sizes);
  return moveFrame(scaledFrame, sizes, {
    x: computeSnapOffset(x, w, sizes.photoSize.width),
    y: computeSnapOffset(y, h, sizes.photoSize.height),
  });
}
