import type { SkCanvas } from '@shopify/react-native-skia';
import type { SkiaApi } from '@/services';
import type { Quad } from '@/types/geometry';
import type { SourcePage } from '@/types/page';
import { createQuadTransform } from '../geometry/matrix';
import { drawAnnotation } from './drawAnnotation';
import type { PageResources } from './pageResources';

/** Runs `drawContent` with the unit square mapped onto `quad`. */
function drawInQuad(
  canvas: SkCanvas,
  quad: Quad,
  drawContent: () => void,
): void {
  canvas.save();
  canvas.concat(createQuadTransform(quad));
  drawContent();
  canvas.restore();
}

/** Draws annotations, then redactions over them. The canvas is in fractions of the source. */
export function drawOverlays(
  skia: SkiaApi,
  canvas: SkCanvas,
  { annotations, redactions }: Pick<SourcePage, 'annotations' | 'redactions'>,
  resources: PageResources,
): void {
  for (const annotation of annotations) {
    drawInQuad(canvas, annotation.quad, () =>
      drawAnnotation(skia, canvas, annotation, resources),
    );
  }
  const paint = skia.Paint();
  paint.setColor(skia.Color('black'));
  // An anti-aliased edge would blend with the content under it.
  paint.setAntiAlias(false);
  for (const { quad } of redactions) {
    drawInQuad(canvas, quad, () =>
      canvas.drawRect(skia.XYWHRect(0, 0, 1, 1), paint),
    );
  }
  paint.dispose();
}
