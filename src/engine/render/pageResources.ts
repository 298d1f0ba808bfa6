import type { SkImage } from '@shopify/react-native-skia';
import { resolveDataPath } from '@/storage/paths';
import type { Rect, Size } from '@/types/geometry';
import type { SourcePage } from '@/types/page';
import type { PdfState } from '@/types/project';
import type { EngineContext } from '../context';
import { limitToDimension, rotateSize } from '../geometry/shapes';
import { rasterizePdfPage } from '../pdf/rasterizePdfPage';
import type { FontSet } from './fontSet';
import { loadImage } from './images';
import { computePageGeometry } from './pageGeometry';
import { computePixelRect, type PageLayout } from './pageLayout';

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

/** Matches the pixels of `pixelRect`, so that drawing need not resample and blur the text. */
function computeRasterSize(page: SourcePage, pixelRect: Rect): Size {
  const { contentSize } = computePageGeometry(page);
  const scale = rotateSize(
    {
      width: pixelRect.w / contentSize.width,
      height: pixelRect.h / contentSize.height,
    },
    page.rotation,
  );
  const size = {
    width: page.sourceSize.width * scale.width,
    height: page.sourceSize.height * scale.height,
  };
  return limitToDimension(size, MAX_RASTER_DIMENSION);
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
  try {
    for (const { page, rectPt } of layout.placements) {
      const pixelRect = computePixelRect(rectPt, layout.sizePt, pixelSize);
      const sourceImage =
        page.sourceType === 'pdf'
          ? await rasterizePdfPage(
              context,
              pdfState,
              page,
              computeRasterSize(page, pixelRect),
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
