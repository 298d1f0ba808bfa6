import { z } from 'zod';
import { convertRectToQuad, intersectRects } from '@/engine/geometry/shapes';
import {
  MAX_STRAIGHTEN_DEGREES,
  rotatePage,
  straightenPage,
} from '@/engine/project/geometryEdits';
import { FULL_RECT } from '@/engine/project/pages';
import type { SourcePage } from '@/types/page';
import { createId } from '@/utils/createId';

/** Allows for fractions that were rounded separately. */
const MAX_CROP_EDGE = 1.001;

const rectSchema = z.object({
  x: z.number(),
  y: z.number(),
  w: z.number().positive(),
  h: z.number().positive(),
});

const cropSchema = rectSchema.refine(
  ({ x, y, w, h }) =>
    Math.min(x, y) >= 0 && Math.max(x + w, y + h) <= MAX_CROP_EDGE,
  'crop must lie within the page, from 0 to 1',
);

// A rectangle in pixels or points would miss the page and give an unredacted file.
const redactionSchema = rectSchema.refine(
  rect => intersectRects(rect, FULL_RECT) !== null,
  'a redaction must overlap the page, which spans 0 to 1',
);

// Strict, so that a misspelt `redactions` cannot give an unredacted file.
export const pageEditSchema = z.strictObject({
  pageIndex: z.int().nonnegative(),
  redactions: z.array(redactionSchema).default([]),
  rotation: z.literal([0, 90, 180, 270]).optional(),
  crop: cropSchema.optional(),
  straighten: z
    .number()
    .min(-MAX_STRAIGHTEN_DEGREES)
    .max(MAX_STRAIGHTEN_DEGREES)
    .optional(),
  filter: z.enum(['original', 'bw', 'gray']).optional(),
});

/** Applies the fields of `edit` in the order of its schema. */
export function applyPageEdit(
  importedPage: SourcePage,
  edit: z.infer<typeof pageEditSchema>,
): SourcePage {
  const redactions = edit.redactions.map(rect => ({
    id: createId(),
    quad: convertRectToQuad(rect),
  }));
  let page = {
    ...importedPage,
    redactions: [...importedPage.redactions, ...redactions],
  };
  while (edit.rotation !== undefined && page.rotation !== edit.rotation) {
    page = rotatePage(page);
  }
  page = { ...page, crop: edit.crop ?? page.crop };
  if (edit.straighten !== undefined) {
    page = straightenPage(page, edit.straighten);
  }
  return { ...page, filter: edit.filter ?? page.filter };
}
