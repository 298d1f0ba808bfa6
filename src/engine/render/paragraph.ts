import type { SkParagraph, TextDirection } from '@shopify/react-native-skia';
import type { SkiaApi } from '@/services';
import type { FontSet } from './fontSet';
import { LEFT_TO_RIGHT, RIGHT_TO_LEFT, TEXT_ALIGNMENTS } from './skiaEnums';

const UNBOUNDED_WIDTH = 100_000;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

interface ParagraphOptions {
  fontSize: number;
  color: string;
  /** Tried before the text families. */
  fontFamily?: string;
  alignment?: keyof typeof TEXT_ALIGNMENTS;
  /** Wraps lines at this width. Without it the paragraph is as wide as its longest line. */
  width?: number;
}

/** The first letter sets the direction, as in the Unicode bidirectional algorithm. */
function detectTextDirection(text: string): TextDirection {
  const firstLetter = text.match(/\p{L}/u)?.[0] ?? '';
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? RIGHT_TO_LEFT : LEFT_TO_RIGHT;
}

/**
 * Shapes `text` in any script. Its size is `getMaxWidth()` by `getHeight()`.
 * The caller disposes it.
 */
export function layoutParagraph(
  skia: SkiaApi,
  fontSet: FontSet,
  text: string,
  { fontSize, color, fontFamily, alignment = 'start', width }: ParagraphOptions,
): SkParagraph {
  const fontFamilies = fontFamily
    ? [fontFamily, ...fontSet.textFamilies]
    : fontSet.textFamilies;
  const paragraph = skia.ParagraphBuilder.Make(
    {
      textAlign: TEXT_ALIGNMENTS[alignment],
      textDirection: detectTextDirection(text),
    },
    fontSet.provider,
  )
    .pushStyle({ color: skia.Color(color), fontFamilies, fontSize })
    .addText(text)
    .build();
  paragraph.layout(UNBOUNDED_WIDTH);
  paragraph.layout(width ?? Math.ceil(paragraph.getLongestLine()) + 1);
  return paragraph;
}
