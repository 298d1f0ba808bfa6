import type { SkiaApi } from '@/services';
import type { Point } from '@/types/geometry';
import { scaleToPixels } from '../geometry/shapes';
import { ROUND_CAP, ROUND_JOIN, STROKE_STYLE } from '../render/skiaEnums';
import {
  drawSignaturePng,
  MAX_SIGNATURE_DIMENSION,
  type SignaturePng,
} from './signaturePng';

const MAX_PIXELS_PER_POINT = 4;
export const STROKE_WIDTH = 3;

/** The positions of one touch on the pad, in points. It has at least one. */
export type Stroke = Point[];

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Curves join the midpoints between samples, which hides the corners of a fast stroke. */
function createStrokePath(stroke: Stroke): string {
  const curves = stroke.map((point, index) => {
    const next = stroke[index + 1] ?? point;
    const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  // The final segment gives a tap a length, so that every renderer draws its dot.
  return `M${formatPoint(stroke[0])}${curves.join('')}h0.1`;
}

/** Returns the SVG path data that both the pad and the PNG draw. */
export function createSvgPath(strokes: Stroke[]): string {
  return strokes.map(createStrokePath).join('');
}

export function renderDrawnSignature(
  skia: SkiaApi,
  strokes: Stroke[],
  color: string,
): SignaturePng {
  const path = skia.Path.MakeFromSVGString(createSvgPath(strokes));
  if (!path) {
    throw new Error(`Skia cannot parse the path of ${strokes.length} strokes`);
  }
  const paint = skia.Paint();
  paint.setColor(skia.Color(color));
  paint.setStyle(STROKE_STYLE);
  paint.setStrokeCap(ROUND_CAP);
  paint.setStrokeJoin(ROUND_JOIN);
  paint.setStrokeWidth(STROKE_WIDTH);

  const { x, y, width, height } = path.getBounds();
  const size = {
    width: width + 2 * STROKE_WIDTH,
    height: height + 2 * STROKE_WIDTH,
  };
  const scale = Math.min(
    MAX_PIXELS_PER_POINT,
    MAX_SIGNATURE_DIMENSION / Math.max(size.width, size.height),
  );
  try {
    return drawSignaturePng(skia, scaleToPixels(size, scale), canvas => {
      canvas.scale(scale, scale);
      canvas.translate(STROKE_WIDTH - x, STROKE_WIDTH - y);
      canvas.drawPath(path, paint);
    });
  } finally {
    paint.dispose();
    path.dispose();
  }
}
