import type { SkParagraph } from '@shopify/react-native-skia';
import type { SkiaApi } from '@/services';
import type { ScriptFontFamily } from '@/services/fontLoader';
import { scaleToPixels } from '../geometry/shapes';
import type { FontSet } from '../render/fontSet';
import { layoutParagraph } from '../render/paragraph';
import {
  drawSignaturePng,
  MAX_SIGNATURE_DIMENSION,
  type SignaturePng,
} from './signaturePng';

const FONT_SIZE = 160;
/** The swashes of a script font extend beyond the paragraph's box. */
const SWASH_MARGIN = FONT_SIZE;

export interface TypedSignature {
  text: string;
  fontFamily: ScriptFontFamily;
  color: string;
}

/** Shapes `text` on one line, even if it was pasted with line breaks. */
export function layoutTypedSignature(
  skia: SkiaApi,
  fontSet: FontSet,
  { text, fontFamily, color }: TypedSignature,
): SkParagraph {
  return layoutParagraph(skia, fontSet, text.replace(/\s+/g, ' ').trim(), {
    fontSize: FONT_SIZE,
    fontFamily,
    color,
  });
}

export function renderTypedSignature(
  skia: SkiaApi,
  fontSet: FontSet,
  signature: TypedSignature,
): SignaturePng {
  const paragraph = layoutTypedSignature(skia, fontSet, signature);
  const size = {
    width: paragraph.getMaxWidth() + 2 * SWASH_MARGIN,
    height: paragraph.getHeight() + 2 * SWASH_MARGIN,
  };
  const scale = Math.min(1, MAX_SIGNATURE_DIMENSION / size.width);
  try {
    return drawSignaturePng(skia, scaleToPixels(size, scale), canvas => {
      canvas.scale(scale, scale);
      paragraph.paint(canvas, SWASH_MARGIN, SWASH_MARGIN);
    });
  } finally {
    paragraph.dispose();
  }
}
