import isEqual from 'fast-deep-equal';
import type { Quad, Rect } from '@/types/geometry';
import type { SourcePage } from '@/types/page';
import type { Project } from '@/types/project';
import {
  composeMatrices,
  invertMatrix,
  transformPoint,
  type Matrix,
} from '../geometry/matrix';
import { computePageGeometry } from '../render/pageGeometry';
import { FULL_RECT, updateSourcePage } from './pages';

/** A crop that keeps less of the new sheet's width or height is dropped. */
const MIN_CROP_FRACTION = 0.05;
/** A crop side within this fraction of the page's edge excludes nothing. */
const EDGE_TOLERANCE = 1e-6;

/** `contentToSheet` maps fractions of the content inside `crop` to fractions of the new sheet. */
function convertCrop(crop: Rect, contentToSheet: Matrix): Rect {
  const [left, top, right, bottom] = [
    [crop.x, transformPoint(contentToSheet, { x: 0, y: 0.5 }).x],
    [crop.y, transformPoint(contentToSheet, { x: 0.5, y: 0 }).y],
    [
      1 - crop.x - crop.w,
      1 - transformPoint(contentToSheet, { x: 1, y: 0.5 }).x,
    ],
    [
      1 - crop.y - crop.h,
      1 - transformPoint(contentToSheet, { x: 0.5, y: 1 }).y,
    ],
  ].map(([oldInset, newInset]) =>
    oldInset < EDGE_TOLERANCE ? 0 : Math.max(0, newInset),
  );
  const w = 1 - left - right;
  const h = 1 - top - bottom;
  return Math.min(w, h) >= MIN_CROP_FRACTION
    ? { x: left, y: top, w, h }
    : FULL_RECT;
}

/**
 * Sets `corners`, which changes the space of `straighten` and `crop`. The
 * corners define upright, so `straighten` is reset. Each side of the crop that
 * excluded something stays on the same content.
 */
export function setPageCorners(
  page: SourcePage,
  corners: Quad | null,
): SourcePage {
  if (isEqual(corners, page.corners)) {
    return page;
  }
  const sheet = { ...page, corners, straighten: 0, crop: FULL_RECT };
  const contentToSheet = composeMatrices(
    invertMatrix(computePageGeometry(page).sourceToContent),
    computePageGeometry(sheet).sourceToContent,
  );
  return { ...sheet, crop: convertCrop(page.crop, contentToSheet) };
}

/**
 * Replaces the page `pageId` with `reviewedPage`. The applicant has seen its
 * corners, so none are suggested for it afterwards.
 */
export function applyReviewedPage(
  project: Project,
  pageId: string,
  reviewedPage: SourcePage,
): Pick<Project, 'pages' | 'suggestedCorners'> {
  return {
    pages: updateSourcePage(project.pages, pageId, () => reviewedPage),
    suggestedCorners: { ...project.suggestedCorners, [reviewedPage.id]: null },
  };
}
