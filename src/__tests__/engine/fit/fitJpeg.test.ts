import { fitJpeg } from '@/engine/fit/fitJpeg';
import { decodeImage, encodeJpeg } from '@/engine/render/images';
import { loadSkia } from '@dev/job/nodeServices';
import { createPhonePhoto } from '@test/fixtures/phonePhoto';

let image;

beforeAll(async () => {
  const { bytes } = await createPhonePhoto({ seed: 1, height: 400 });
  image = decodeImage(await loadSkia(), bytes);
});

test.each([30, 31, 62, 94, 95])(
  'chooses quality %i when its size equals maxBytes',
  async quality => {
    const bytes = encodeJpeg(image, quality);

    const result = await fitJpeg(image, bytes.length);

    expect(result).toEqual({ bytes, quality, fitted: true });
  },
);

test('uses quality 95 without a limit', async () => {
  expect(await fitJpeg(image, null)).toMatchObject({
    quality: 95,
    fitted: true,
  });
});

test('returns quality 30, not fitted, when maxBytes is unreachable', async () => {
  expect(await fitJpeg(image, 100)).toMatchObject({
    quality: 30,
    fitted: false,
  });
});
