import {
  BYTES_PER_KILOBYTE,
  DEFAULT_BYTES_PER_MEGABYTE,
  type SizeUnit,
} from './byteSize';
import {
  normalizeNumberText,
  parseNumber,
  type NumberErrorCode,
} from './parseNumber';

export type LimitErrorCode =
  NumberErrorCode | 'not-positive' | 'too-large' | 'unknown-unit';

export type LimitParseResult =
  /** `maxBytes` is null for empty text, which means no limit. */
  | { isValid: true; maxBytes: number | null }
  | { isValid: false; errorCode: LimitErrorCode };

const MAX_LIMIT_MEGABYTES = 10_000;

const UNIT_PATTERNS: Record<SizeUnit, RegExp> = {
  KB: /^(k|kb|ko|kbytes?|kilo.*|кб|к(ило|іло)?байт.*|[كک]ب|[كک][يی]?لو.*|کےبی|केबी|কেবি|ਕੇਬੀ|千字节|킬로.*)$/,
  MB: /^(m|mb|mo|mbytes?|m[eé]ga.*|мб|м(ега)?байт.*|مب|م[يی]?[غجگ]ا.*|ایمبی|एमबी|এমবি|ਐੱ?ਮਬੀ|兆(字节)?|메가.*)$/,
};

/** Splits `text` at its first letter. */
export function splitLimitText(text: string): {
  numberText: string;
  unitText: string;
} {
  const unitText = /\p{L}[^]*/u.exec(text)?.[0] ?? '';
  return {
    numberText: text.slice(0, text.length - unitText.length).trim(),
    unitText,
  };
}

/** Returns the unit that follows the number in `text`, or null. */
export function findTypedUnit(text: string): SizeUnit | null {
  const unitName = normalizeNumberText(splitLimitText(text).unitText)
    .replace(/[ .]/g, '')
    .toLowerCase();
  const units = ['KB', 'MB'] as const;
  return units.find(unit => UNIT_PATTERNS[unit].test(unitName)) ?? null;
}

/** Reads a size limit such as `1,5` or `300 KB`. A unit in `text` overrides `defaultUnit`. */
export function parseLimit(
  text: string,
  defaultUnit: SizeUnit,
  bytesPerMegabyte = DEFAULT_BYTES_PER_MEGABYTE,
): LimitParseResult {
  const normalized = normalizeNumberText(text);
  if (normalized === '') {
    return { isValid: true, maxBytes: null };
  }
  const { numberText, unitText } = splitLimitText(normalized);
  if (/^[-−] ?\d/.test(numberText)) {
    return { isValid: false, errorCode: 'not-positive' };
  }
  const number = parseNumber(numberText);
  if (!number.isValid) {
    return number;
  }
  const unit = unitText === '' ? defaultUnit : findTypedUnit(normalized);
  if (unit === null) {
    return { isValid: false, errorCode: 'unknown-unit' };
  }
  const unitBytes = unit === 'MB' ? bytesPerMegabyte : BYTES_PER_KILOBYTE;
  // toFixed removes the binary error of a product such as 4.1 * 1e6.
  const maxBytes = Math.floor(Number((number.value * unitBytes).toFixed(3)));
  if (maxBytes === 0) {
    return { isValid: false, errorCode: 'not-positive' };
  }
  if (maxBytes > MAX_LIMIT_MEGABYTES * bytesPerMegabyte) {
    return { isValid: false, errorCode: 'too-large' };
  }
  return { isValid: true, maxBytes };
}
