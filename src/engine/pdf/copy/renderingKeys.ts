import { PDFName } from '@cantoo/pdf-lib';

/** Converts a whitespace-separated list to names. */
export function parseKeyList(keyList: string): PDFName[] {
  return keyList.trim().split(/\s+/).map(PDFName.of);
}

const KEY_LISTS = {
  common: 'Type Subtype Filter DecodeParms',
  filterParameters: `Predictor Colors BitsPerComponent Columns EarlyChange K
    EndOfLine EncodedByteAlign Rows EndOfBlock BlackIs1 DamagedRowsBeforeError
    JBIG2Globals ColorTransform`,
  formXObject: 'FormType BBox Matrix Group S CS I',
  image: `Width Height ColorSpace Intent ImageMask Mask Decode Interpolate
    SMask SMaskInData Matte`,
  colorSpace: `WhitePoint BlackPoint Gamma Range N Alternate Colorants Process
    Components`,
  function: `FunctionType Domain Size BitsPerSample Order Encode C0 C1
    Functions Bounds`,
  pattern: 'PatternType PaintType TilingType XStep YStep Shading ExtGState',
  shading: `ShadingType Background AntiAlias Function Coords Extend
    BitsPerCoordinate BitsPerFlag VerticesPerRow`,
  graphicsState: `LW LC LJ ML D RI OP op OPM Font BG BG2 UCR UCR2 TR TR2 FL SM
    SA BM CA ca AIS TK UseBlackPtComp G BC`,
  font: `BaseFont FirstChar LastChar Widths FontDescriptor Encoding ToUnicode
    BaseEncoding Differences FontBBox FontMatrix CharProcs`,
  compositeFont: `DescendantFonts CIDSystemInfo Registry Ordering Supplement DW
    W DW2 W2 CIDToGIDMap CMapName WMode UseCMap`,
  fontDescriptor: `FontName FontFamily FontStretch FontWeight Flags ItalicAngle
    Ascent Descent Leading CapHeight XHeight StemV StemH AvgWidth MaxWidth
    MissingWidth FontFile FontFile2 FontFile3 Length1 Length2 Length3 Style
    Panose`,
  optionalContent: 'OC Name OCGs P VE',
  markedContent: 'ActualText Lang',
};

/**
 * The dictionary keys of ISO 32000 that affect how a resource is drawn or how
 * its text is extracted. Every other key, such as /Metadata, /PieceInfo, /AF
 * or /Parent, is left behind with all that it references.
 */
export const RENDERING_KEYS = new Set(
  Object.values(KEY_LISTS).flatMap(parseKeyList),
);

/** Their values are dictionaries keyed by glyph or colorant name. */
export const NAME_MAP_KEYS = new Set(parseKeyList('CharProcs Colorants'));
