import fc from 'fast-check';
import { getSizeStatus, roundSize } from '@/utils/byteSize';

const anyLimits = fc.record({
  maxBytes: fc.oneof(
    fc.integer({ min: 30_000, max: 50_000_000 }),
    fc.constantFrom(200_000, 1_000_000, 2_000_000, 10_485_760),
  ),
  bytesPerMegabyte: fc.constantFrom(1_000_000, 1_048_576),
  unit: fc.constantFrom('KB', 'MB', undefined),
});
const anyDifference = fc.integer({ min: 1, max: 20_000 });

test('a size over maxBytes always reads as more than the limit', () => {
  fc.assert(
    fc.property(anyLimits, anyDifference, (limits, difference) => {
      expect(
        roundSize(limits.maxBytes + difference, limits).value,
      ).toBeGreaterThan(roundSize(limits.maxBytes, limits).value);
    }),
    { numRuns: 1000 },
  );
});

test('a size under maxBytes always reads as less than the limit', () => {
  fc.assert(
    fc.property(anyLimits, anyDifference, (limits, difference) => {
      expect(
        roundSize(limits.maxBytes - difference, limits).value,
      ).toBeLessThan(roundSize(limits.maxBytes, limits).value);
    }),
    { numRuns: 1000 },
  );
});

test('a size just under minBytes reads as less than the minimum', () => {
  const limits = { maxBytes: 300_000, minBytes: 51_200 };

  expect(roundSize(51_199, limits).value).toBeLessThan(
    roundSize(51_200, limits).value,
  );
});

test('a size shares the binary megabyte of its limit', () => {
  const limits = { maxBytes: 10_485_760, bytesPerMegabyte: 1_048_576 };

  expect(roundSize(10_485_760, limits)).toEqual({ value: 10, unit: 'MB' });
  expect(roundSize(10_300_000, limits)).toEqual({ value: 9.83, unit: 'MB' });
});

test.each([
  [300_000, 300, 'KB'],
  [1_024_000, 1024, 'KB'],
  [2_500_000, 2.5, 'MB'],
])('maxBytes %d reads as %d %s', (maxBytes, value, unit) => {
  expect(roundSize(maxBytes, { maxBytes })).toEqual({ value, unit });
});

test.each([
  [9, 'too-small'],
  [10, 'fits'],
  [20, 'fits'],
  [21, 'too-large'],
])('%d bytes between bounds of 10 and 20 has status %s', (bytes, status) => {
  expect(getSizeStatus(bytes, { minBytes: 10, maxBytes: 20 })).toBe(status);
});
