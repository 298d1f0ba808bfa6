import type { Quad, Rect, Size } from '@/types/geometry';
import type { Overlay, SourcePage } from '@/types/page';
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
  fitSizeInRect,
} from '../geometry/shapes';
import { FULL_RECT } from '../project/pages';
import { computePageGeometry } from '../render/pageGeometry';

export const TOOLS = ['filter', 'crop', 'rotate', 'redact', 'add'] as const;

export type Tool = (typeof TOOLS)[number];

const PAGE_MARGIN = 12;
/** Keeps the crop handles out of the screen edges that start Android's Back gesture. */
const CROP_MARGIN = 28;

/**
 * A page as the Page tool shows it. Scene coordinates are screen points from
 * the centre of the page, before any zoom.
 */
export interface Scene {
  tool: Tool;
  viewportSize: Size;
  /** The viewport without its margin. */
  bounds: Rect;
  pageRect: Rect;
  /** The crop frame of the crop tool, which shows the uncropped page. */
  cropRect: Rect;
  sourceToScene: Matrix;
  redactions: Overlay[];
  annotations: Overlay[];
}

export function computeScene(
  page: SourcePage,
  tool: Tool,
  viewportSize: Size,
): Scene {
  const { contentSize, sourceToContent } = computePageGeometry(
    tool === 'crop' ? { ...page, crop: FULL_RECT } : page,
  );
  const margin = tool === 'crop' ? CROP_MARGIN : PAGE_MARGIN;
  // The keyboard can leave the viewport smaller than its margins.
  const w = Math.max(1, viewportSize.width - 2 * margin);
  const h = Math.max(1, viewportSize.height - 2 * margin);
  const bounds = { x: -w / 2, y: -h / 2, w, h };
  const pageRect = fitSizeInRect(contentSize, bounds);
  const contentToScene = createRectTransform(pageRect);
  const sourceToScene = composeMatrices(sourceToContent, contentToScene);

  function transformOverlay({ id, quad }: Overlay): Overlay {
    return { id, quad: transformQuad(sourceToScene, quad) };
  }

  return {
    tool,
    viewportSize,
    bounds,
    pageRect,
    cropRect: computeBounds(
      transformQuad(contentToScene, convertRectToQuad(page.crop)),
    ),
    sourceToScene,
    redactions: page.redactions.map(transformOverlay),
    annotations: page.annotations.map(transformOverlay),
  };
}

/** Lists the overlays that the scene's tool can select, from bottom to top. */
export function listEditableOverlays(scene: Scene): Overlay[] {
  'worklet';
  if (scene.tool === 'redact') {
    return scene.redactions;
  }
  return scene.tool === 'add' ? scene.annotations : [];
}

export function findEditableOverlay(
  scene: Scene,
  overlayId: string | null,
): Overlay | undefined {
  return listEditableOverlays(scene).find(({ id }) => id === overlayId);
}

/** Converts `quad` from scene coordinates to the fractions of the source that an overlay stores. */
export function convertToSource(scene: Scene, quad: Quad): Quad {
  return transformQuad(invertMatrix(scene.sourceToScene), quad);
}
