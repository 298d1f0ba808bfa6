import type { SkCanvas, SkParagraph } from '@shopify/react-native-skia';
import type { SkiaApi } from '@/services';
import type { Size } from '@/types/geometry';
import type { AnnotationContent } from '@/types/page';
import { FULL_RECT } from '../project/pages';
import { drawImageInRect } from './drawImage';
import type { FontSet } from './fontSet';
import { getResourceImage, type PageResources } from './pageResources';
import { layoutParagraph } from './paragraph';
import { ROUND_CAP, STROKE_STYLE } from './skiaEnums';

const INK_COLOR = 'black';
/** Text is shaped at this size, then scaled to its annotation. */
const LAYOUT_FONT_SIZE = 64;

function layoutText(
  skia: SkiaApi,
  fontSet: FontSet,
  text: string,
): SkParagraph {
  return layoutParagraph(skia, fontSet, text, {
    fontSize: LAYOUT_FONT_SIZE,
    color: INK_COLOR,
  });
}

/** Returns the size of `text` in multiples of its font size. */
export function measureAnnotationText(
  skia: SkiaApi,
  fontSet: FontSet,
  text: string,
): Size {
  const paragraph = layoutText(skia, fontSet, text);
  const size = {
    width: paragraph.getMaxWidth() / LAYOUT_FONT_SIZE,
    height: paragraph.getHeight() / LAYOUT_FONT_SIZE,
  };
  paragraph.dispose();
  return size;
}

function drawText(
  skia: SkiaApi,
  canvas: SkCanvas,
  { fontSet }: PageResources,
  text: string,
): void {
  if (!fontSet) {
    throw new Error(
      'resources.fontSet is null for a page with a text annotation',
    );
  }
  const paragraph = layoutText(skia, fontSet, text);
  canvas.save();
  canvas.scale(1 / paragraph.getMaxWidth(), 1 / paragraph.getHeight());
  paragraph.paint(canvas, 0, 0);
  canvas.restore();
  paragraph.dispose();
}

function drawCheckMark(skia: SkiaApi, canvas: SkCanvas): void {
  const paint = skia.Paint();
  paint.setColor(skia.Color(INK_COLOR));
  paint.setStyle(STROKE_STYLE);
  paint.setStrokeCap(ROUND_CAP);
  paint.setStrokeWidth(0.13);
  canvas.drawLine(0.12, 0.55, 0.38, 0.82, paint);
  canvas.drawLine(0.38, 0.82, 0.88, 0.18, paint);
  paint.dispose();
}

/** Draws `content` over the unit square. */
export function drawAnnotation(
  skia: SkiaApi,
  canvas: SkCanvas,
  content: AnnotationContent,
  resources: PageResources,
): void {
  switch (content.kind) {
    case 'signature':
      return drawImageInRect(
        skia,
        canvas,
        getResourceImage(resources, content.pngPath),
        FULL_RECT,
      );
    case 'text':
    case 'date':
      return drawText(skia, canvas, resources, content.text);
    case 'check':
      return drawCheckMark(skia, canvas);
  }
}
