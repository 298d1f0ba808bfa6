import fc from 'fast-check';
import { padJpeg } from '@/engine/photo/padJpeg';
import { decodeBitmap } from '@test/bitmap';
import { createQuadrantImage } from '@test/fixtures/images';

const SEGMENT_BYTES = 65_537;

let jpeg;

beforeAll(async () => {
  jpeg = await createQuadrantImage({ width: 8, height: 8 }).jpeg().toBuffer();
});

// sharp rejects a JPEG on any decoder warning, such as stray bytes between segments.
test.each([1, 3, 4, SEGMENT_BYTES, SEGMENT_BYTES + 1, 8 * SEGMENT_BYTES + 3])(
  'adds exactly %i bytes without changing a pixel',
  async paddingBytes => {
    const expectedBytes = jpeg.length + paddingBytes;

    const padded = padJpeg(jpeg, expectedBytes, expectedBytes);

    expect(padded.length).toBe(expectedBytes);
    expect(await decodeBitmap(padded)).toEqual(await decodeBitmap(jpeg));
  },
);

test('ends between minBytes and maxBytes however close they are', () => {
  fc.assert(
    fc.property(fc.nat(8), fc.nat(8), (missingBytes, rangeBytes) => {
      const minBytes = jpeg.length + missingBytes;

      const { length } = padJpeg(jpeg, minBytes, minBytes + rangeBytes);

      expect(length).toBeGreaterThanOrEqual(minBytes);
      expect(length).toBeLessThanOrEqual(minBytes + rangeBytes);
    }),
  );
});

test('stops at maxBytes when minBytes exceeds it', () => {
  expect(padJpeg(jpeg, 9000, 5000).length).toBe(5000);
});

test('leaves a JPEG that reaches minBytes unchanged', () => {
  expect(padJpeg(jpeg, jpeg.length, null)).toBe(jpeg);
});
