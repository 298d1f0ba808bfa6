import type { SkImage } from '@shopify/react-native-skia';
import type { SkiaApi } from '@/services';
import type { Rect, Size } from '@/types/geometry';
import type { Page } from '@/types/page';
import type { PdfState } from '@/types/project';
import { writeBilevelPixels, type BilevelImage } from '../bilevel/bilevelImage';
import { thresholdPixels } from '../bilevel/thresholdPixels';
import type { EngineContext } from '../context';
import { listSourcePages } from '../project/pages';
import { drawPage } from './drawPage';
import {
  consumeImage,
  createImageFromRgba,
  drawToImage,
  getImageSize,
  readRgbaPixels,
} from './images';
import { computePixelRect, type PageLayout } from './pageLayout';
import {
  disposePageResources,
  loadPageResources,
  type PageResources,
} from './pageResources';

interface BilevelRegion {
  rect: Rect;
  bilevel: BilevelImage;
}

function drawPageToImage(
  skia: SkiaApi,
  layout: PageLayout,
  resources: PageResources,
  pixelSize: Size,
): SkImage {
  return drawToImage(skia, pixelSize, canvas =>
    drawPage(skia, canvas, layout, resources, pixelSize),
  );
}

/** Thresholds each Clean B/W placement apart from the white margins, which are not paper. */
function thresholdPlacements(
  image: SkImage,
  layout: PageLayout,
): BilevelRegion[] {
  return layout.placements
    .filter(({ page }) => page.filter === 'bw')
    .map(({ rectPt }) => {
      const rect = computePixelRect(rectPt, layout.sizePt, getImageSize(image));
      const size = { width: rect.w, height: rect.h };
      return {
        rect,
        bilevel: thresholdPixels(readRgbaPixels(image, rect), size),
      };
    });
}

export function isBilevelPage(page: Page): boolean {
  return listSourcePages([page]).every(({ filter }) => filter === 'bw');
}

/** Renders a page for which `isBilevelPage` is true at one bit per pixel. */
export function renderBilevelPage(
  skia: SkiaApi,
  layout: PageLayout,
  resources: PageResources,
  pixelSize: Size,
): BilevelImage {
  const regions = consumeImage(
    drawPageToImage(skia, layout, resources, pixelSize),
    image => thresholdPlacements(image, layout),
  );
  const rows = Array.from({ length: pixelSize.height }, (): number[] => []);
  // Placements are stacked, so no two share a row.
  for (const { rect, bilevel } of regions) {
    bilevel.rows.forEach((transitions, index) => {
      rows[rect.y + index] = transitions.map(column => rect.x + column);
    });
  }
  return { ...pixelSize, rows };
}

/** Returns the page with all its edits. The caller disposes it. */
export function renderPage(
  skia: SkiaApi,
  layout: PageLayout,
  resources: PageResources,
  pixelSize: Size,
): SkImage {
  const image = drawPageToImage(skia, layout, resources, pixelSize);
  const regions = thresholdPlacements(image, layout);
  if (regions.length === 0) {
    return image;
  }
  const pixels = consumeImage(image, readRgbaPixels);
  for (const { rect, bilevel } of regions) {
    writeBilevelPixels(bilevel, pixels, pixelSize.width, rect);
  }
  return createImageFromRgba(skia, pixels, pixelSize);
}

/** Decodes the page's sources, renders it once and releases them. */
export async function loadAndRenderPage(
  context: EngineContext,
  pdfState: PdfState,
  layout: PageLayout,
  pixelSize: Size,
): Promise<SkImage> {
  const resources = await loadPageResources(
    context,
    pdfState,
    layout,
    pixelSize,
  );
  try {
    return renderPage(context.skia, layout, resources, pixelSize);
  } finally {
    disposePageResources(resources);
  }
}
