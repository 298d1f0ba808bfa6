import type { SkCanvas } from '@shopify/react-native-skia';
import type { SkiaApi } from '@/services';
import type { Rect, Size } from '@/types/geometry';
import type { SourcePage } from '@/types/page';
import { composeMatrices, createRectTransform } from '../geometry/matrix';
import { FULL_RECT } from '../project/pages';
import { drawImageInRect } from './drawImage';
import { drawOverlays } from './drawOverlays';
import { computePageGeometry } from './pageGeometry';
import { computePixelRect, type PageLayout } from './pageLayout';
import { getResourceImage, type PageResources } from './pageResources';
import { INTERSECT } from './skiaEnums';

const LUMA_ROW = [0.299, 0.587, 0.114, 0, 0];
const ALPHA_ROW = [0, 0, 0, 1, 0];
const GRAYSCALE_MATRIX = [LUMA_ROW, LUMA_ROW, LUMA_ROW, ALPHA_ROW].flat();

function drawSourcePage(
  skia: SkiaApi,
  canvas: SkCanvas,
  page: SourcePage,
  rect: Rect,
  resources: PageResources,
): void {
  const sourceImage = getResourceImage(resources, page.id);
  const colorMatrix = page.filter === 'gray' ? GRAYSCALE_MATRIX : undefined;
  const { sourceToContent } = computePageGeometry(page);
  canvas.save();
  canvas.clipRect(
    skia.XYWHRect(rect.x, rect.y, rect.w, rect.h),
    INTERSECT,
    false,
  );
  canvas.concat(composeMatrices(sourceToContent, createRectTransform(rect)));
  drawImageInRect(skia, canvas, sourceImage, FULL_RECT, colorMatrix);
  drawOverlays(skia, canvas, page, resources);
  canvas.restore();
}

/** Draws `layout` over `pixelSize` at the canvas origin, for thumbnails, the Page tool and the export. */
export function drawPage(
  skia: SkiaApi,
  canvas: SkCanvas,
  layout: PageLayout,
  resources: PageResources,
  pixelSize: Size,
): void {
  for (const { page, rectPt } of layout.placements) {
    const rect = computePixelRect(rectPt, layout.sizePt, pixelSize);
    drawSourcePage(skia, canvas, page, rect, resources);
  }
}
