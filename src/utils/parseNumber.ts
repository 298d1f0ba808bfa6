export type NumberErrorCode = 'not-a-number' | 'ambiguous-separator';

type NumberParseResult =
  | { isValid: true; value: number }
  | { isValid: false; errorCode: NumberErrorCode };

/** Arabic-Indic, Persian, Devanagari, Bengali and Gurmukhi, each from 0 to 9. */
const LOCAL_DIGITS = [
  '٠١٢٣٤٥٦٧٨٩',
  '۰۱۲۳۴۵۶۷۸۹',
  '०१२३४५६७८९',
  '০১২৩৪৫৬৭৮৯',
  '੦੧੨੩੪੫੬੭੮੯',
].join('');
const FULL_WIDTH_FORMS = /[\uFF01-\uFF5E]/g;

/** Unlike a comma or a point, the Arabic separators have one meaning each. */
const DECIMAL_NUMBER = /^(\d*)[.,\u066B]?(\d*)$/;
/** Groups of two occur before the last group in India: 1,00,000. */
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([., '\u066C])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,\u066B](\d+))?$/;
/** 1,000 is one in French and a thousand in English. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Converts digits, commas and spaces to ASCII, and drops bidi marks and outer spaces. */
export function normalizeNumberText(text: string): string {
  return text
    .replace(FULL_WIDTH_FORMS, character => character.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(new RegExp(`[${LOCAL_DIGITS}]`, 'g'), digit =>
      String(LOCAL_DIGITS.indexOf(digit) % 10),
    )
    .replace(/،/g, ',')
    .replace(/。/g, '.')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function convertDigits(integerText: string, fractionText = ''): number {
  return Number(`0${integerText.replace(/\D/g, '')}.${fractionText}`);
}

/** Reads a non-negative number in the digits and separators of any supported language. */
export function parseNumber(text: string): NumberParseResult {
  const normalized = normalizeNumberText(text);
  if (AMBIGUOUS_NUMBER.test(normalized)) {
    return { isValid: false, errorCode: 'ambiguous-separator' };
  }
  const grouped = GROUPED_NUMBER.exec(normalized);
  if (grouped) {
    return { isValid: true, value: convertDigits(grouped[1], grouped[3]) };
  }
  const decimal = DECIMAL_NUMBER.exec(normalized);
  if (decimal && /\d/.test(normalized)) {
    return { isValid: true, value: convertDigits(decimal[1], decimal[2]) };
  }
  return { isValid: false, errorCode: 'not-a-number' };
}

/**
 * Reads a non-negative integer, or returns null. A count has no fraction, so
 * the separator in 1,200 or 1.200 can only group digits.
 */
export function parseInteger(text: string): number | null {
  const normalized = normalizeNumberText(text);
  if (AMBIGUOUS_NUMBER.test(normalized)) {
    return convertDigits(normalized);
  }
  const result = parseNumber(normalized);
  return result.isValid && Number.isInteger(result.value) ? result.value : null;
}
