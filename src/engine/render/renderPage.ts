import type { SkImage } from '@shopify/react-native-skia';
import type { SkiaApi } from '@/services';
import type { Size } from '@/types/geometry';
import type { PdfState } from '@/types/project';
import type { EngineContext } from '../context';
import { drawPage } from './drawPage';
import { drawToImage } from './images';
import type { PageLayout } from './pageLayout';
import {
  disposePageResources,
  loadPageResources,
  type PageResources,
} from './pageResources';

/** Returns the page with all its edits. The caller disposes it. */
export function renderPage(
  skia: SkiaApi,
  layout: PageLayout,
  resources: PageResources,
  pixelSize: Size,
): SkImage {
  return drawToImage(skia, pixelSize, canvas =>
    drawPage(skia, canvas, layout, resources, pixelSize),
  );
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
