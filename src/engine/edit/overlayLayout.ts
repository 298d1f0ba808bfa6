// Sizes here are in page units: multiples of the longer side of the edited page.
import { resolveDataPath } from '@/storage/paths';
import type { Point, Quad, Rect, Size } from '@/types/geometry';
import type {
  Annotation,
  AnnotationContent,
  Overlay,
  Redaction,
  SourcePage,
} from '@/types/page';
import { createId } from '@/utils/createId';
import type { EngineContext } from '../context';
import {
  composeMatrices,
  createRectTransform,
  invertMatrix,
  transformQuad,
  type Matrix,
} from '../geometry/matrix';
import {
  computeBounds,
  convertRectToQuad,
  convertSizeToRect,
  fitSizeInRect,
} from '../geometry/shapes';
import { measureAnnotationText } from '../render/drawAnnotation';
import { consumeImage, getImageSize, loadImage } from '../render/images';
import { computePageGeometry } from '../render/pageGeometry';
import { constrainQuad, scaleQuad } from './quadEdits';

const REDACTION_SIZE: Size = { width: 0.24, height: 0.04 };
const CHECK_MARK_SIZE: Size = { width: 0.03, height: 0.03 };
const MAX_SIGNATURE_SIZE: Size = { width: 0.24, height: 0.1 };
/** About 17 pt on A4. */
const FONT_SIZE = 0.02;
const OVERLAY_GAP = 0.02;

interface PageSpace {
  pageRect: Rect;
  sourceToPage: Matrix;
}

function computePageSpace(page: SourcePage): PageSpace {
  const { contentSize, sourceToContent } = computePageGeometry(page);
  const { width, height } = contentSize;
  const unit = Math.max(width, height);
  const pageRect = { x: 0, y: 0, w: width / unit, h: height / unit };
  return {
    pageRect,
    sourceToPage: composeMatrices(
      sourceToContent,
      createRectTransform(pageRect),
    ),
  };
}

/** Brings `quad` within the page and converts it to fractions of the source. */
function createSourceQuad(
  { pageRect, sourceToPage }: PageSpace,
  quad: Quad,
): Quad {
  return transformQuad(
    invertMatrix(sourceToPage),
    constrainQuad(quad, pageRect),
  );
}

function hasOverlap(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}

/** Moves `rect` up or down to the nearest position clear of `occupiedRects`, if the page has one. */
function findFreeRect(rect: Rect, occupiedRects: Rect[], pageRect: Rect): Rect {
  const candidates = occupiedRects
    .flatMap(({ y, h }) => [y + h + OVERLAY_GAP, y - OVERLAY_GAP - rect.h])
    .filter(y => y >= 0 && y + rect.h <= pageRect.h)
    .sort(
      (first, second) => Math.abs(first - rect.y) - Math.abs(second - rect.y),
    )
    .map(y => ({ ...rect, y }));
  const freeRect = [rect, ...candidates].find(
    candidate => !occupiedRects.some(other => hasOverlap(candidate, other)),
  );
  return freeRect ?? rect;
}

function createOverlay(
  page: SourcePage,
  { width, height }: Size,
  center: Point,
): Overlay {
  const space = computePageSpace(page);
  const { pageRect, sourceToPage } = space;
  const centeredQuad = convertRectToQuad({
    x: center.x * pageRect.w - width / 2,
    y: center.y * pageRect.h - height / 2,
    w: width,
    h: height,
  });
  const occupiedRects = [...page.redactions, ...page.annotations].map(
    ({ quad }) => computeBounds(transformQuad(sourceToPage, quad)),
  );
  const rect = findFreeRect(
    computeBounds(constrainQuad(centeredQuad, pageRect)),
    occupiedRects,
    pageRect,
  );
  return {
    id: createId(),
    quad: createSourceQuad(space, convertRectToQuad(rect)),
  };
}

async function measureContent(
  context: EngineContext,
  content: AnnotationContent,
): Promise<Size> {
  if (content.kind === 'check') {
    return CHECK_MARK_SIZE;
  }
  if (content.kind === 'signature') {
    const path = resolveDataPath(context.fileSystem, content.pngPath);
    const pixelSize = consumeImage(
      await loadImage(context, path),
      getImageSize,
    );
    const { w, h } = fitSizeInRect(
      pixelSize,
      convertSizeToRect(MAX_SIGNATURE_SIZE),
    );
    return { width: w, height: h };
  }
  const fontSet = await context.loadFontSet();
  const size = measureAnnotationText(context.skia, fontSet, content.text);
  return { width: size.width * FONT_SIZE, height: size.height * FONT_SIZE };
}

/** Returns a box of the default size near `center`, in fractions of the edited page. */
export function createRedaction(page: SourcePage, center: Point): Redaction {
  return createOverlay(page, REDACTION_SIZE, center);
}

/** Returns an annotation that is upright near `center`, in fractions of the edited page. */
export async function createAnnotation(
  context: EngineContext,
  page: SourcePage,
  content: AnnotationContent,
  center: Point,
): Promise<Annotation> {
  const size = await measureContent(context, content);
  return { ...createOverlay(page, size, center), ...content };
}

/** The annotation keeps its angle and, if `content` fits the page, its top left and scale. */
export async function replaceAnnotationContent(
  context: EngineContext,
  page: SourcePage,
  annotation: Annotation,
  content: AnnotationContent,
): Promise<Annotation> {
  const previousSize = await measureContent(context, annotation);
  const size = await measureContent(context, content);
  const space = computePageSpace(page);
  const quad = scaleQuad(
    transformQuad(space.sourceToPage, annotation.quad),
    0,
    {
      x: size.width / previousSize.width,
      y: size.height / previousSize.height,
    },
  );
  return { id: annotation.id, quad: createSourceQuad(space, quad), ...content };
}
