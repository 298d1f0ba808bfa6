import { PDFName, StandardFontEmbedder, type PDFRef } from '@cantoo/pdf-lib';
import type { Rect, Size } from '@/types/geometry';
import { formatOperation } from '../coordinates';
import type { CopyContext } from '../copy/copyContext';
import { ensureDict } from '../copy/outputEntries';
import type { Drawing } from './drawing';
import {
  alignText,
  fitText,
  LINE_HEIGHT,
  type TextFit,
  type TextStyle,
} from './textStyle';

type FontName = Parameters<typeof StandardFontEmbedder.for>[0];

export const STANDARD_FONT_NAME = 'Helv';
export const STANDARD_FONT = {
  Type: 'Font',
  Subtype: 'Type1',
  BaseFont: 'Helvetica',
  Encoding: 'WinAnsiEncoding',
};

/** From the top of a line to its baseline, in multiples of the font size. */
const BASELINE_OFFSET = 0.91;
/** A word and the spaces after it. A very long word may break anywhere. */
const WRAP_UNIT = /\S{1,30} *|\s+/g;

let cachedFont: StandardFontEmbedder | undefined;

function getFont(): StandardFontEmbedder {
  cachedFont ??= StandardFontEmbedder.for(STANDARD_FONT.BaseFont as FontName);
  return cachedFont;
}

/** True when Helvetica, which every reader has, can show all of `text`. */
export function isStandardText(text: string): boolean {
  return [...text].every(
    character =>
      character === '\n' ||
      getFont().encoding.canEncodeUnicodeCodePoint(character.charCodeAt(0)),
  );
}

export function registerStandardFont({ copier, output }: CopyContext): PDFRef {
  return copier.registerOnce(STANDARD_FONT_NAME, () =>
    output.context.obj(STANDARD_FONT),
  );
}

/** Sums single characters, because pdf-lib measures with kerning and readers draw without. */
function measureWidth(text: string, fontSize: number): number {
  return [...text].reduce(
    (width, character) =>
      width + getFont().widthOfTextAtSize(character, fontSize),
    0,
  );
}

function wrapLines(
  text: string,
  { fontSize, wrapWidth = Infinity }: TextFit,
): string[] {
  return text.split('\n').flatMap(paragraph => {
    const lines = [''];
    let lineWidth = 0;
    for (const word of paragraph.match(WRAP_UNIT) ?? []) {
      if (
        lineWidth > 0 &&
        lineWidth + measureWidth(word.trimEnd(), fontSize) > wrapWidth
      ) {
        lines.push('');
        lineWidth = 0;
      }
      lines[lines.length - 1] += word;
      lineWidth += measureWidth(word, fontSize);
    }
    return lines.map(line => line.trimEnd());
  });
}

function measureLines(lines: string[], fontSize: number): Size {
  return {
    width: Math.max(...lines.map(line => measureWidth(line, fontSize))),
    height: lines.length * fontSize * LINE_HEIGHT,
  };
}

/** Draws `text` in `box` as selectable Helvetica. */
export function drawStandardText(
  copyContext: CopyContext,
  { operations, resources }: Drawing,
  text: string,
  style: TextStyle,
  box: Rect,
): void {
  const fit = fitText(style, box, candidate =>
    measureLines(wrapLines(text, candidate), candidate.fontSize),
  );
  const { fontSize } = fit;
  const lines = wrapLines(text, fit);
  const { height } = fit.size;

  ensureDict(resources, 'Font').set(
    PDFName.of(STANDARD_FONT_NAME),
    registerStandardFont(copyContext),
  );
  operations.push(
    `BT /${STANDARD_FONT_NAME} ${formatOperation([fontSize], 'Tf')}`,
  );
  lines.forEach((line, index) => {
    const { x, y } = alignText(style, box, {
      width: measureWidth(line, fontSize),
      height,
    });
    const baseline =
      y + height - (index * LINE_HEIGHT + BASELINE_OFFSET) * fontSize;
    operations.push(
      formatOperation([1, 0, 0, 1, x, baseline], 'Tm'),
      `${getFont().encodeText(line)} Tj`,
    );
  });
  operations.push('ET');
}
