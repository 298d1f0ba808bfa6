import type { SkImage } from '@shopify/react-native-skia';
import { resolveDataPath } from '@/storage/paths';
import type { Size } from '@/types/geometry';
import type { PdfState } from '@/types/project';
import type { EngineContext } from '../context';
import { scaleToPixels } from '../geometry/shapes';
import { rasterizePdfPage } from '../pdf/rasterizePdfPage';
import type { FontSet } from './fontSet';
import { loadImage } from './images';
import { computePageGeometry } from './pageGeometry';
import type { PageLayout, Placement } from './pageLayout';

/** Bounds the bitmap of a PDF page that is tightly cropped. */
const MAX_RASTER_DIMENSION = 4000;

/** The decoded inputs of `drawPage`. */
export interface PageResources {
  /** Source images by page id, and signature images by `pngPath`. */
  images: Map<string, SkImage>;
  /** Null when the page has no text annotation. */
  fontSet: FontSet | null;
}

function loadDataImage(context: EngineContext, path: string): Promise<SkImage> {
  return loadImage(context, resolveDataPath(context.fileSystem, path));
}

function computeRasterSize(
  { page, rectPt }: Placement,
  pixelsPerPoint: number,
): Size {
  const { contentSize } = computePageGeometry(page);
  const { width, height } = page.sourceSize;
  const scale = Math.min(
    (pixelsPerPoint * rectPt.w) / contentSize.width,
    MAX_RASTER_DIMENSION / Math.max(width, height),
  );
  return scaleToPixels(page.sourceSize, scale);
}

export function getResourceImage(
  { images }: PageResources,
  key: string,
): SkImage {
  const image = images.get(key);
  if (!image) {
    throw new Error(`resources.images has no entry for key ${key}`);
  }
  return image;
}

export function disposePageResources({ images }: PageResources): void {
  images.forEach(image => image.dispose());
}

/**
 * Decodes what `layout` needs for drawing at up to `pixelSize`. The caller
 * passes the result to `disposePageResources`.
 */
export async function loadPageResources(
  context: EngineContext,
  pdfState: PdfState,
  layout: PageLayout,
  pixelSize: Size,
): Promise<PageResources> {
  const resources: PageResources = { images: new Map(), fontSet: null };
  const { images } = resources;
  const pixelsPerPoint = pixelSize.width / layout.sizePt.width;
  try {
    for (const placement of layout.placements) {
      const { page } = placement;
      const sourceImage =
        page.sourceType === 'pdf'
          ? await rasterizePdfPage(
              context,
              pdfState,
              page,
              computeRasterSize(placement, pixelsPerPoint),
            )
          : await loadDataImage(context, page.sourcePath);
      images.set(page.id, sourceImage);

      for (const annotation of page.annotations) {
        if ('text' in annotation) {
          resources.fontSet = await context.loadFontSet();
        }
        if ('pngPath' in annotation && !images.has(annotation.pngPath)) {
          const { pngPath } = annotation;
          images.set(pngPath, await loadDataImage(context, pngPath));
        }
      }
    }
    return resources;
  } catch (error) {
    disposePageResources(resources);
    throw error;
  }
}
