import type { SkCanvas } from '@shopify/react-native-skia';
import type { SkiaApi } from '@/services';
import type { Quad } from '@/types/geometry';
import type { SourcePage } from '@/types/page';
import { createQuadTransform } from '../geometry/matrix';
import { drawAnnotation } from './drawAnnotation';
import type { PageResources } from './pageResources';
import { STROKE_STYLE } from './skiaEnums';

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

/** Blackens the unit square. */
function drawRedaction(skia: SkiaApi, canvas: SkCanvas): void {
  const rect = skia.XYWHRect(0, 0, 1, 1);
  const paint = skia.Paint();
  paint.setColor(skia.Color('black'));
  // An anti-aliased edge would blend with the content under it.
  paint.setAntiAlias(false);
  canvas.drawRect(rect, paint);
  // A fill skips a box that lies between pixel centres. A hairline is always one pixel wide.
  paint.setStyle(STROKE_STYLE);
  paint.setStrokeWidth(0);
  canvas.drawRect(rect, paint);
  paint.dispose();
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
  for (const { quad } of redactions) {
    drawInQuad(canvas, quad, () => drawRedaction(skia, canvas));
  }
}
