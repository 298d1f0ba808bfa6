import { PDFHexString, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import type { Rect } from '@/types/geometry';
import { formatOperation } from '../coordinates';
import { addResource } from '../copy/outputEntries';
import type { Drawing } from './drawing';
import { STANDARD_FONT } from './standardText';

// Each line has its own font, whose codes are the 94 printable ASCII characters.
const FIRST_CODE = 33;
const LINE = /.{1,94}(?=\s|$)|.{1,94}/gu;
const GLYPH_WIDTH = 0.5;
const DESCENT = 0.2;
const BYTE_ORDER_MARK_DIGITS = 4;
const RIGHT_TO_LEFT_RUN =
  /[\u0590-\u065f\u066e-\u06ef]+(?: +[\u0590-\u065f\u066e-\u06ef]+)*/g;

function formatCode(characterIndex: number): string {
  return (FIRST_CODE + characterIndex).toString(16);
}

/** Registers a font whose nth code is extracted as the nth of `characters`. */
function registerMappedFont(context: PDFContext, characters: string[]): PDFRef {
  const mappings = characters.map((character, index) => {
    const utf16 = PDFHexString.fromText(character)
      .asString()
      .slice(BYTE_ORDER_MARK_DIGITS);
    return `<${formatCode(index)}> <${utf16}>`;
  });
  const characterMap = [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <00> <ff> endcodespacerange',
    `${mappings.length} beginbfchar`,
    ...mappings,
    'endbfchar endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
  return context.register(
    context.obj({
      ...STANDARD_FONT,
      FirstChar: FIRST_CODE,
      LastChar: FIRST_CODE + characters.length - 1,
      Widths: characters.map(() => GLYPH_WIDTH * 1000),
      ToUnicode: context.register(context.flateStream(characterMap)),
    }),
  );
}

/** Covers `rect` with unpainted `text`, so that an image of it can be searched and copied. */
export function drawInvisibleText(
  { operations, resources }: Drawing,
  text: string,
  rect: Rect,
): void {
  const lines = text.match(LINE) ?? [];
  const lineHeight = rect.h / lines.length;
  lines.forEach((line, lineIndex) => {
    // Readers expect glyphs in left-to-right order.
    const characters = [
      ...line.replace(RIGHT_TO_LEFT_RUN, run => [...run].reverse().join('')),
    ];
    const fontName = addResource(
      resources,
      'Font',
      registerMappedFont(resources.context, characters),
    );
    const scaleX = Math.min(
      rect.w / (characters.length * GLYPH_WIDTH),
      2 * lineHeight,
    );
    const baseline = rect.y + rect.h - (lineIndex + 1 - DESCENT) * lineHeight;
    const codes = characters.map((_character, index) => formatCode(index));
    operations.push(
      `q BT 3 Tr ${fontName} 1 Tf`,
      formatOperation([scaleX, 0, 0, lineHeight, rect.x, baseline], 'Tm'),
      `<${codes.join('')}> Tj ET Q`,
    );
  });
}
