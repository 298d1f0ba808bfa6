import type { Rect } from '@/types/geometry';
import type { SourcePage } from '@/types/page';
import { clampValue } from '@/utils/clampValue';
import { createRectMapping, transformRect } from '../../geometry/matrix';
import { computeBounds, convertRectToQuad } from '../../geometry/shapes';
import { FULL_RECT } from '../../project/pages';
import type { ProjectField } from './listFormFields';

interface FieldExcerpt {
  /** The field's page, cropped to the field and the text around it. */
  page: SourcePage;
  aspectRatio: number;
  /** The field's widgets, in fractions of the excerpt. */
  highlights: Rect[];
}

// A field's printed caption is within these distances of it.
const MARGIN_X_PT = 150;
const MARGIN_Y_PT = 70;

export function createFieldExcerpt({
  page,
  widgetBounds,
}: ProjectField): FieldExcerpt {
  const { width, height } = page.sourceSize;
  const bounds = computeBounds(widgetBounds.flatMap(convertRectToQuad));
  const w = Math.min(1, bounds.w + (2 * MARGIN_X_PT) / width);
  const h = Math.min(1, bounds.h + (2 * MARGIN_Y_PT) / height);
  const crop = {
    x: clampValue(bounds.x - (w - bounds.w) / 2, 0, 1 - w),
    y: clampValue(bounds.y - (h - bounds.h) / 2, 0, 1 - h),
    w,
    h,
  };
  const pageToExcerpt = createRectMapping(crop, FULL_RECT);
  return {
    page: { ...page, corners: null, rotation: 0, straighten: 0, crop },
    aspectRatio: (w * width) / (h * height),
    highlights: widgetBounds.map(rect => transformRect(pageToExcerpt, rect)),
  };
}
