import fc from 'fast-check';
import {
  createLimitInput,
  parseLimit,
  replaceLimitUnit,
} from '@/utils/parseLimit';

test.each([
  ['1.5', 1_500_000],
  ['1,5', 1_500_000],
  ['٢٫٥', 2_500_000],
  [' 2 ', 2_000_000],
  ['4.1', 4_100_000],
  ['2mb', 2_000_000],
  ['300 KB', 300_000],
  ['300\u202FKo', 300_000],
  ['1,5 Mo', 1_500_000],
  ['500 КБ', 500_000],
  ['2 Мб', 2_000_000],
  ['３００ＫＢ', 300_000],
  ['\u200F٣٠٠ كيلوبايت', 300_000],
  ['۲ مگابایت', 2_000_000],
  ['५० केबी', 50_000],
  ['', null],
  [' \u200E', null],
])('reads %j as maxBytes %s', (text, maxBytes) => {
  expect(parseLimit({ text, unit: 'MB' })).toEqual({ isValid: true, maxBytes });
});

test.each([
  ['0', 'not-positive'],
  ['-2', 'not-positive'],
  ['0.0000001', 'not-positive'],
  ['abc', 'not-a-number'],
  ['MB', 'not-a-number'],
  ['1,000', 'ambiguous-separator'],
  ['2 GB', 'unknown-unit'],
  ['2000000', 'too-large'],
])('refuses %j with %s', (text, errorCode) => {
  expect(parseLimit({ text, unit: 'MB' })).toEqual({
    isValid: false,
    errorCode,
  });
});

test('a bare number takes the selected unit', () => {
  expect(parseLimit({ text: '240', unit: 'KB' }).maxBytes).toBe(240_000);
});

test('bytesPerMegabyte applies to MB but not to KB', () => {
  expect(parseLimit({ text: '3', unit: 'MB' }, 1_048_576).maxBytes).toBe(
    3_145_728,
  );
  expect(parseLimit({ text: '3', unit: 'KB' }, 1_048_576).maxBytes).toBe(3000);
});

test('replaceLimitUnit removes a typed unit', () => {
  expect(replaceLimitUnit({ text: '300 MB', unit: 'MB' }, 'KB')).toEqual({
    text: '300',
    unit: 'KB',
  });
});

test('createLimitInput parses back to the same maxBytes', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 9_000_000 }),
      fc.constantFrom(1, 1000, 1024),
      fc.constantFrom(1_000_000, 1_048_576),
      (count, multiplier, bytesPerMegabyte) => {
        const maxBytes = count * multiplier;
        const input = createLimitInput(maxBytes, 'MB', bytesPerMegabyte);
        expect(parseLimit(input, bytesPerMegabyte).maxBytes).toBe(maxBytes);
      },
    ),
    { numRuns: 1000 },
  );
});
