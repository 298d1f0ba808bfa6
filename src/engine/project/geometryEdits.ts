import type { Rect } from '@/types/geometry';
import type { Rotation, SourcePage } from '@/types/page';
import { clampValue } from '@/utils/clampValue';
import { invertMatrix, transformPoint } from '../geometry/matrix';
import { computePageGeometry } from '../render/pageGeometry';
import { FULL_RECT } from './pages';

export const MAX_STRAIGHTEN_DEGREES = 15;

/** Rotates 90 degrees clockwise. The crop keeps the same content. */
export function rotatePage(page: SourcePage): SourcePage {
  const { x, y, w, h } = page.crop;
  return {
    ...page,
    rotation: ((page.rotation + 90) % 360) as Rotation,
    crop: { x: 1 - y - h, y: x, w: h, h: w },
  };
}

/** Sets the straighten angle. The crop stays centred on the same content. */
export function straightenPage(page: SourcePage, degrees: number): SourcePage {
  const sourceCenter = transformPoint(
    invertMatrix(computePageGeometry(page).sourceToContent),
    { x: 0.5, y: 0.5 },
  );
  const uncropped = { ...page, straighten: degrees, crop: FULL_RECT };
  const center = transformPoint(
    computePageGeometry(uncropped).sourceToContent,
    sourceCenter,
  );
  const { w, h } = page.crop;
  const crop: Rect = {
    x: clampValue(center.x - w / 2, 0, 1 - w),
    y: clampValue(center.y - h / 2, 0, 1 - h),
    w,
    h,
  };
  return { ...uncropped, crop };
}
