import type { Rect, Size } from '@/types/geometry';
import { hasFlag, type Widget } from '../form/formField';
import { getNumber, getText } from '../objects';
import type { ParsedPdf } from '../parse/loadParsedPdf';

export interface TextStyle {
  /** Zero means automatic. */
  fontSize: number;
  /** Sets the fill colour, such as `0 0 1 rg`. */
  colorOperation: string;
  alignment: (typeof ALIGNMENTS)[number];
  isMultiline: boolean;
}

export interface TextFit {
  fontSize: number;
  /** Undefined when the text stays on one line. */
  wrapWidth: number | undefined;
}

/** In multiples of the font size. */
export const LINE_HEIGHT = 1.15;

/** Indexed by a field's /Q. */
const ALIGNMENTS = ['start', 'center', 'right'] as const;
const AUTOMATIC_FONT_SIZE = 12;
/** Below this size, a single-line field wraps instead of only shrinking. */
const MIN_SINGLE_LINE_FONT_SIZE = 5;
const MIN_FONT_SIZE = 0.25;
const SHRINK_FACTOR = 0.93;

const FONT_SIZE_OPERATION = /(\d*\.?\d+)\s+Tf/g;
const COLOR_OPERATION =
  /[\d.]+\s+g\b|(?:[\d.]+\s+){3}rg\b|(?:[\d.]+\s+){4}k\b/g;

export function readTextStyle(
  { acroForm }: ParsedPdf,
  { dict, field }: Widget,
): TextStyle {
  const operations = getText(dict, 'DA') ?? getText(acroForm, 'DA') ?? '';
  const alignmentIndex = getNumber(dict, 'Q') ?? getNumber(acroForm, 'Q') ?? 0;
  return {
    fontSize: Number(
      [...operations.matchAll(FONT_SIZE_OPERATION)].pop()?.[1] ?? 0,
    ),
    colorOperation: operations.match(COLOR_OPERATION)?.pop() ?? '0 g',
    alignment: ALIGNMENTS[alignmentIndex] ?? 'start',
    isMultiline:
      field.kind === 'choice'
        ? !hasFlag(field, 'dropdown')
        : hasFlag(field, 'multiline'),
  };
}

/** Shrinks the style's font until the text fits in `box`, so that nothing typed is cut off. */
export function fitText(
  style: TextStyle,
  box: Rect,
  measureText: (fit: TextFit) => Size,
): TextFit & { size: Size } {
  let fontSize = Math.min(style.fontSize || AUTOMATIC_FONT_SIZE, box.h);
  while (true) {
    const isWrapped = style.isMultiline || fontSize < MIN_SINGLE_LINE_FONT_SIZE;
    const fit = { fontSize, wrapWidth: isWrapped ? box.w : undefined };
    const size = measureText(fit);
    if (
      (size.width <= box.w && size.height <= box.h) ||
      fontSize < MIN_FONT_SIZE
    ) {
      return { ...fit, size };
    }
    // Text of many times the box's area skips ahead to about twice its final size.
    const areaRatio = (box.w * box.h) / (size.width * size.height);
    fontSize *= Math.min(SHRINK_FACTOR, 2 * Math.sqrt(areaRatio));
  }
}

/** Positions text of `size` in `box`: at the top when multiline, otherwise centred vertically. */
export function alignText(
  style: TextStyle,
  box: Rect,
  { width, height }: Size,
): Rect {
  const leadingFraction = ALIGNMENTS.indexOf(style.alignment) / 2;
  return {
    x: box.x + (box.w - width) * leadingFraction,
    y: box.y + (box.h - height) * (style.isMultiline ? 1 : 0.5),
    w: width,
    h: height,
  };
}
