import {
  convertToBytes,
  getUnitBytes,
  roundSize,
  SIZE_UNITS,
  type SizeUnit,
} from './byteSize';
import {
  normalizeNumberText,
  parseNumber,
  type NumberErrorCode,
} from './parseNumber';

/** The state of a limit field. A unit typed in `text` overrides `unit`. */
export interface LimitInput {
  text: string;
  unit: SizeUnit;
}

type LimitErrorCode =
  NumberErrorCode | 'not-positive' | 'too-large' | 'unknown-unit';

type LimitParseResult =
  | { isValid: true; maxBytes: number | null }
  | { isValid: false; errorCode: LimitErrorCode };

const MAX_LIMIT_BYTES = 10_000_000_000;

/** Lower case, without spaces or points. */
const UNIT_PATTERNS: Record<SizeUnit, RegExp[]> = {
  KB: [
    /^(k|kb|ko|kbytes?|kilo.*)$/,
    /^(кб|кбайт|к[иі]лобайт.*)$/,
    /^([كک]ب|[كک][يی]?لو.*|کےبی)$/,
    /^(केबी|কেবি|ਕੇਬੀ|千字节|킬로.*)$/,
  ],
  MB: [
    /^(m|mb|mo|mbytes?|m[eé]ga.*)$/,
    /^(мб|мбайт|мегабайт.*)$/,
    /^(مب|م[يی]?[غجگ]ا.*|ایمبی)$/,
    /^(एमबी|এমবি|ਐਮਬੀ|ਐੱਮਬੀ|兆|兆字节|메가.*)$/,
  ],
};

/** Splits `text` at its first letter. */
function splitLimitText(text: string): {
  numberText: string;
  unitText: string;
} {
  const [numberText, unitText = ''] =
    normalizeNumberText(text).split(/ ?(\p{L}.*)/u);
  return { numberText, unitText };
}

/** Returns the unit that applies to `input`, or null when the typed one is unknown. */
export function findLimitUnit({ text, unit }: LimitInput): SizeUnit | null {
  const { unitText } = splitLimitText(text);
  if (unitText === '') {
    return unit;
  }
  const unitName = unitText.replace(/[ .]/g, '').toLowerCase();
  const typedUnit = SIZE_UNITS.find(candidate =>
    UNIT_PATTERNS[candidate].some(pattern => pattern.test(unitName)),
  );
  return typedUnit ?? null;
}

/** Keeps the number of `input` and removes a typed unit, which would override `unit`. */
export function replaceLimitUnit(
  input: LimitInput,
  unit: SizeUnit,
): LimitInput {
  return { text: splitLimitText(input.text).numberText || input.text, unit };
}

/** Reads a size limit such as `1,5` or `300 KB`. Empty text means no limit. */
export function parseLimit(
  input: LimitInput,
  bytesPerMegabyte?: number,
): LimitParseResult {
  const { numberText, unitText } = splitLimitText(input.text);
  if (numberText === '' && unitText === '') {
    return { isValid: true, maxBytes: null };
  }
  if (/^[-−] ?\d/.test(numberText)) {
    return { isValid: false, errorCode: 'not-positive' };
  }
  const number = parseNumber(numberText);
  if (!number.isValid) {
    return number;
  }
  const unit = findLimitUnit(input);
  if (unit === null) {
    return { isValid: false, errorCode: 'unknown-unit' };
  }
  const unitBytes = getUnitBytes(unit, bytesPerMegabyte);
  const maxBytes = convertToBytes(number.value, unitBytes);
  if (maxBytes === 0) {
    return { isValid: false, errorCode: 'not-positive' };
  }
  if (maxBytes > MAX_LIMIT_BYTES) {
    return { isValid: false, errorCode: 'too-large' };
  }
  return { isValid: true, maxBytes };
}

/** The inverse of `parseLimit`. `defaultUnit` applies when `maxBytes` is null. */
export function createLimitInput(
  maxBytes: number | null,
  defaultUnit: SizeUnit,
  bytesPerMegabyte?: number,
): LimitInput {
  if (maxBytes === null) {
    return { text: '', unit: defaultUnit };
  }
  const { value, unit } = roundSize(maxBytes, { maxBytes, bytesPerMegabyte });
  const text = String(value);
  // A fourth decimal keeps 1.024 from reading as 1024.
  return { text: parseNumber(text).isValid ? text : `${text}0`, unit };
}
