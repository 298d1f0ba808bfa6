import type { SkImage, SkPicture } from '@shopify/react-native-skia';
import type { SkiaApi } from '@/services';
import { resolveDataPath } from '@/storage/paths';
import type { Annotation, SourcePage } from '@/types/page';
import type { PdfState } from '@/types/project';
import type { EngineContext } from '../context';
import {
  composeMatrices,
  createScale,
  invertMatrix,
  type Matrix,
} from '../geometry/matrix';
import { convertRectToQuad, scaleToDimension } from '../geometry/shapes';
import { FULL_RECT } from '../project/pages';
import { drawOverlays } from '../render/drawOverlays';
import { loadImage } from '../render/images';
import { computePageGeometry } from '../render/pageGeometry';
import { computePageLayout } from '../render/pageLayout';
import {
  disposePageResources,
  type PageResources,
} from '../render/pageResources';
import { loadAndRenderPage } from '../render/renderPage';
import type { Tool } from './scene';

/** The longer side of A4 at 200 dpi, the sharpest export. */
const MAX_PREVIEW_DIMENSION = 2339;
/** Enlarging a small source or a tight crop further adds no detail. */
const MAX_PREVIEW_SCALE = 4;

const UNIT_QUAD = convertRectToQuad(FULL_RECT);

export interface PagePreview {
  image: SkImage;
  /** Maps its pixels to fractions of the source, so it can be shown under a later geometry. */
  imageToSource: Matrix;
}

/** Returns `page` without the edits that `tool` shows live, over or around the rendered image. */
export function createPreviewPage(page: SourcePage, tool: Tool): SourcePage {
  const withoutOverlays = { ...page, redactions: [], annotations: [] };
  return tool === 'crop' || tool === 'rotate'
    ? { ...withoutOverlays, rotation: 0, crop: FULL_RECT }
    : withoutOverlays;
}

export async function renderPreview(
  context: EngineContext,
  pdfState: PdfState,
  page: SourcePage,
): Promise<PagePreview> {
  const { contentSize, sourceToContent } = computePageGeometry(page);
  const pixelSize = scaleToDimension(
    contentSize,
    Math.min(
      MAX_PREVIEW_DIMENSION,
      MAX_PREVIEW_SCALE * Math.max(contentSize.width, contentSize.height),
    ),
  );
  const layout = computePageLayout(page, 'original');
  return {
    image: await loadAndRenderPage(context, pdfState, layout, pixelSize),
    imageToSource: invertMatrix(
      composeMatrices(
        sourceToContent,
        createScale(pixelSize.width, pixelSize.height),
      ),
    ),
  };
}

function recordOverlays(
  skia: SkiaApi,
  overlays: Pick<SourcePage, 'annotations' | 'redactions'>,
  resources: PageResources,
): SkPicture {
  const recorder = skia.PictureRecorder();
  // Glyphs can extend past the unit square.
  const canvas = recorder.beginRecording(skia.XYWHRect(-1, -1, 3, 3));
  drawOverlays(skia, canvas, overlays, resources);
  return recorder.finishRecordingAsPicture();
}

/** Records the export's drawing of a redaction over the unit square. */
export function recordRedaction(skia: SkiaApi): SkPicture {
  return recordOverlays(
    skia,
    { annotations: [], redactions: [{ id: 'unit', quad: UNIT_QUAD }] },
    { images: new Map(), fontSet: null },
  );
}

/** Records the export's drawing of `annotation` over the unit square. */
export async function recordAnnotation(
  context: EngineContext,
  annotation: Annotation,
): Promise<SkPicture> {
  const resources: PageResources = {
    images: new Map(),
    fontSet: 'text' in annotation ? await context.loadFontSet() : null,
  };
  if ('pngPath' in annotation) {
    const path = resolveDataPath(context.fileSystem, annotation.pngPath);
    resources.images.set(annotation.pngPath, await loadImage(context, path));
  }
  const picture = recordOverlays(
    context.skia,
    { annotations: [{ ...annotation, quad: UNIT_QUAD }], redactions: [] },
    resources,
  );
  // The picture holds its own reference to the signature's pixels.
  disposePageResources(resources);
  return picture;
}
