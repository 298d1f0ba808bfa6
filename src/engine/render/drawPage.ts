import type { SkCanvas } from '@shopify/react-native-skia';
import type { SkiaApi } from '@/services';
import type { Size } from '@/types/geometry';
import { composeMatrices, createRectTransform } from '../geometry/matrix';
import { FULL_RECT } from '../project/pages';
import { drawImageInRect } from './drawImage';
import { drawOverlays } from './drawOverlays';
import { computePageGeometry } from './pageGeometry';
import type { PageLayout, Placement } from './pageLayout';
import { getResourceImage, type PageResources } from './pageResources';
import { INTERSECT } from './skiaEnums';

const LUMA_ROW = [0.299, 0.587, 0.114, 0, 0];
const ALPHA_ROW = [0, 0, 0, 1, 0];
const GRAYSCALE_MATRIX = [LUMA_ROW, LUMA_ROW, LUMA_ROW, ALPHA_ROW].flat();

function drawPlacement(
  skia: SkiaApi,
  canvas: SkCanvas,
  { page, rectPt }: Placement,
  resources: PageResources,
): void {
  const sourceImage = getResourceImage(resources, page.id);
  const colorMatrix = page.filter === 'gray' ? GRAYSCALE_MATRIX : undefined;
  const { sourceToContent } = computePageGeometry(page);
  canvas.save();
  canvas.clipRect(
    skia.XYWHRect(rectPt.x, rectPt.y, rectPt.w, rectPt.h),
    INTERSECT,
    false,
  );
  canvas.concat(composeMatrices(sourceToContent, createRectTransform(rectPt)));
  drawImageInRect(skia, canvas, sourceImage, FULL_RECT, colorMatrix);
  drawOverlays(skia, canvas, page, resources);
  canvas.restore();
}

/** Draws `layout` over `size` at the canvas origin, for thumbnails, the Page tool and the export. */
export function drawPage(
  skia: SkiaApi,
  canvas: SkCanvas,
  layout: PageLayout,
  resources: PageResources,
  size: Size,
): void {
  canvas.save();
  canvas.scale(
    size.width / layout.sizePt.width,
    size.height / layout.sizePt.height,
  );
  for (const placement of layout.placements) {
    drawPlacement(skia, canvas, placement, resources);
  }
  canvas.restore();
}
