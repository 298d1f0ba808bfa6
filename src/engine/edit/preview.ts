import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import pLimit from 'p-limit';
import type { SkiaApi } from '@/services';
import { resolveDataPath } from '@/storage/paths';
import type { Rect } from '@/types/geometry';
import type { Annotation, PageFilter, SourcePage } from '@/types/page';
import type { PdfState } from '@/types/project';
import type { EngineContext } from '../context';
import {
  composeMatrices,
  createScale,
  invertMatrix,
  type Matrix,
} from '../geometry/matrix';
import {
  convertRectToQuad,
  convertSizeToRect,
  scaleToDimension,
} from '../geometry/shapes';
import { FULL_RECT } from '../project/pages';
import { drawImageInRect } from '../render/drawImage';
import { drawOverlays } from '../render/drawOverlays';
import { loadImage } from '../render/images';
import { computePageGeometry } from '../render/pageGeometry';
import { computePageLayout } from '../render/pageLayout';
import {
  disposePageResources,
  type PageResources,
} from '../render/pageResources';
import { loadAndRenderPage } from '../render/renderPage';
import { SOURCE_IN } from '../render/skiaEnums';
import { yieldToEventLoop } from '../scheduling';
import type { Tool } from './scene';

/** The longer side of A4 at 200 dpi, the sharpest export. */
const MAX_PREVIEW_DIMENSION = 2339;
/** Enlarging a small source or a tight crop further adds no detail. */
const MAX_PREVIEW_SCALE = 4;

const UNIT_QUAD = convertRectToQuad(FULL_RECT);
/** Glyphs can extend past the unit square. */
const OVERLAY_BOUNDS: Rect = { x: -1, y: -1, w: 3, h: 3 };

// One at a time, so that stepping quickly through pages holds one decoded source.
const enqueueRender = pLimit(1);

export interface PagePreview {
  picture: SkPicture;
  /** Maps `picture` to fractions of the source, so it can be shown under a later geometry. */
  pictureToSource: Matrix;
}

/** Returns `page` without the edits that `tool` shows live, over or around the rendered image. */
export function createPreviewPage(page: SourcePage, tool: Tool): SourcePage {
  const withoutOverlays = { ...page, redactions: [], annotations: [] };
  return tool === 'crop' || tool === 'rotate'
    ? { ...withoutOverlays, rotation: 0, crop: FULL_RECT }
    : withoutOverlays;
}

function recordPicture(
  skia: SkiaApi,
  { x, y, w, h }: Rect,
  drawContent: (canvas: SkCanvas) => void,
): SkPicture {
  const recorder = skia.PictureRecorder();
  drawContent(recorder.beginRecording(skia.XYWHRect(x, y, w, h)));
  return recorder.finishRecordingAsPicture();
}

export async function renderPreview(
  context: EngineContext,
  pdfState: PdfState,
  page: SourcePage,
  signal?: AbortSignal,
): Promise<PagePreview> {
  const { skia } = context;
  const { contentSize, sourceToContent } = computePageGeometry(page);
  const contentDimension = Math.max(contentSize.width, contentSize.height);
  const size = scaleToDimension(
    contentSize,
    Math.min(MAX_PREVIEW_DIMENSION, MAX_PREVIEW_SCALE * contentDimension),
  );
  const layout = computePageLayout(page, 'original');
  const image = await enqueueRender(async () => {
    await yieldToEventLoop(signal);
    return loadAndRenderPage(context, pdfState, layout, size);
  });
  const bounds = convertSizeToRect(size);
  return {
    // The Image component ignores mipmaps, which breaks up small print on a whole page.
    picture: recordPicture(skia, bounds, canvas =>
      drawImageInRect(skia, canvas, image, bounds),
    ),
    pictureToSource: invertMatrix(
      composeMatrices(sourceToContent, createScale(size.width, size.height)),
    ),
  };
}

/** Records the export's drawing of a redaction over the unit square. */
export function recordRedaction(skia: SkiaApi): SkPicture {
  const redactions = [{ id: 'unit', quad: UNIT_QUAD }];
  const resources = { images: new Map(), fontSet: null };
  return recordPicture(skia, OVERLAY_BOUNDS, canvas =>
    drawOverlays(skia, canvas, { annotations: [], redactions }, resources),
  );
}

/** Records the export's drawing of `annotation` over the unit square. */
export async function recordAnnotation(
  context: EngineContext,
  annotation: Annotation,
  filter: PageFilter,
): Promise<SkPicture> {
  const { skia } = context;
  const resources: PageResources = {
    images: new Map(),
    fontSet: 'text' in annotation ? await context.loadFontSet() : null,
  };
  if ('pngPath' in annotation) {
    const path = resolveDataPath(context.fileSystem, annotation.pngPath);
    resources.images.set(annotation.pngPath, await loadImage(context, path));
  }
  const annotations = [{ ...annotation, quad: UNIT_QUAD }];
  const picture = recordPicture(skia, OVERLAY_BOUNDS, canvas => {
    const saveCount = canvas.save();
    // Clean B/W thresholds the signed page, so coloured ink is exported black.
    if (annotation.kind === 'signature' && filter === 'bw') {
      const paint = skia.Paint();
      paint.setColorFilter(
        skia.ColorFilter.MakeBlend(skia.Color('black'), SOURCE_IN),
      );
      canvas.saveLayer(paint);
    }
    drawOverlays(skia, canvas, { annotations, redactions: [] }, resources);
    canvas.restoreToCount(saveCount);
  });
  // The picture holds its own reference to the signature's pixels.
  disposePageResources(resources);
  return picture;
}
