import type { Point, Quad, Rect, Size } from '@/types/geometry';
import type { SourcePage } from '@/types/page';
import { clampValue } from '@/utils/clampValue';
import {
  composeMatrices,
  createRectTransform,
  transformQuad,
  type Matrix,
} from '../geometry/matrix';
import { convertRectToQuad, fitSizeInRect } from '../geometry/shapes';
import { createSourcePage, FULL_RECT } from '../project/pages';
import { computePageGeometry } from '../render/pageGeometry';
import { isConvexQuad } from '../scan/isConvexQuad';

export const HANDLE_TARGET_SIZE = 48;
const MIN_SIDE_LENGTH = 12;

interface PhotoLayout {
  photoRect: Rect;
  /** Maps fractions of the source to canvas points. */
  sourceToCanvas: Matrix;
  /** The page's corners, or else the photo's, in canvas points. */
  quad: Quad;
}

/** Fits the whole source, at the page's rotation, leaving room for handles on its corners. */
export function computePhotoLayout(
  page: SourcePage,
  canvasSize: Size,
): PhotoLayout {
  const { contentSize, sourceToContent } = computePageGeometry({
    ...createSourcePage(page),
    rotation: page.rotation,
  });
  const photoRect = fitSizeInRect(contentSize, {
    x: HANDLE_TARGET_SIZE / 2,
    y: HANDLE_TARGET_SIZE / 2,
    w: canvasSize.width - HANDLE_TARGET_SIZE,
    h: canvasSize.height - HANDLE_TARGET_SIZE,
  });
  const sourceToCanvas = composeMatrices(
    sourceToContent,
    createRectTransform(photoRect),
  );
  const corners = page.corners ?? convertRectToQuad(FULL_RECT);
  return {
    photoRect,
    sourceToCanvas,
    quad: transformQuad(sourceToCanvas, corners),
  };
}

/** Moves the corner at `index` by `offset`, within `bounds`. */
export function moveCorner(
  quad: Quad,
  index: number,
  offset: Point,
  bounds: Rect,
): Quad {
  'worklet';
  const result: Quad = [...quad];
  result[index] = {
    x: clampValue(quad[index].x + offset.x, bounds.x, bounds.x + bounds.w),
    y: clampValue(quad[index].y + offset.y, bounds.y, bounds.y + bounds.h),
  };
  return result;
}

/** Rejects a crossed, concave or collapsed `quad` of canvas points. */
export function isValidOutline(quad: Quad): boolean {
  'worklet';
  return (
    isConvexQuad(quad) &&
    quad.every(({ x, y }, index) => {
      const next = quad[(index + 1) % 4];
      return Math.hypot(next.x - x, next.y - y) >= MIN_SIDE_LENGTH;
    })
  );
}
