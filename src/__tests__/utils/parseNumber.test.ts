import { LANGUAGES } from '@/i18n/languages';
import { parseInteger, parseNumber } from '@/utils/parseNumber';

const NUMBERING_SYSTEMS = [
  'arab',
  'arabext',
  'beng',
  'deva',
  'guru',
  'fullwide',
];
const LOCALES = [
  ...LANGUAGES,
  ...NUMBERING_SYSTEMS.map(name => `en-u-nu-${name}`),
];

test.each(LOCALES)('reads numbers as locale %s formats them', locale => {
  for (const value of [0.25, 1.5, 300, 1234.5, 1234567890]) {
    expect(parseNumber(value.toLocaleString(locale))).toEqual({
      isValid: true,
      value,
    });
  }
});

test.each([
  ['.5', 0.5],
  ['2.', 2],
  ['0,125', 0.125],
  ['1。5', 1.5],
  ['٢،٥', 2.5],
  ['١٫٠٠٠', 1],
  ['١٬٠٠٠', 1000],
  ['1\u00A0000', 1000],
  ['\u200F2\u200E', 2],
])('reads %j as %d', (text, value) => {
  expect(parseNumber(text)).toEqual({ isValid: true, value });
});

test.each(['1,000', '1.500', '१२,३४५'])('reports %s as ambiguous', text => {
  expect(parseNumber(text).errorCode).toBe('ambiguous-separator');
});

test.each(['', '.', '1.2.3', '1,,5', '1 5', '1e3', '0x10', '½', '2²'])(
  'refuses %j',
  text => {
    expect(parseNumber(text).errorCode).toBe('not-a-number');
  },
);

test.each(['1200', '1,200', '1.200', '۱۲۰۰'])(
  'parseInteger reads %s as 1200',
  text => {
    expect(parseInteger(text)).toBe(1200);
  },
);

test('parseInteger refuses a fraction', () => {
  expect(parseInteger('600.5')).toBeNull();
});
