import sharp from 'sharp';
import { COVER_FRAME } from '@/engine/photo/cropFrame';
import { importWorkingPhoto, resizePhoto } from '@/engine/photo/resizePhoto';
import { createPickedFile } from '@dev/shared/pickedFile';
import {
  decodeBitmap,
  getColorName,
  getPixel,
  getQuadrantColors,
} from '@test/bitmap';
import { createTestEngineContext } from '@test/engineContext';
import { createQuadrantImage, createSolidImage } from '@test/fixtures/images';
import { createPhonePhoto } from '@test/fixtures/phonePhoto';

const OPTIONS = {
  outputSize: { width: 200, height: 200 },
  frame: COVER_FRAME,
  backgroundColor: 'white',
  maxBytes: null,
  minBytes: null,
  dpiTag: null,
  fileName: '',
};

let context;
let quadrantJpeg;
let detailedJpeg;

beforeAll(async () => {
  quadrantJpeg = await createQuadrantImage().jpeg().toBuffer();
  detailedJpeg = (
    await createPhonePhoto({ seed: 1, content: 'photograph', height: 300 })
  ).bytes;
});

beforeEach(async () => {
  context = await createTestEngineContext();
});

function importBytes(bytes) {
  return importWorkingPhoto(
    context,
    createPickedFile(context.fileSystem, 'IMG_1.jpg', bytes),
  );
}

async function resizeBytes(bytes, options = {}) {
  const photo = await importBytes(bytes);
  const result = await resizePhoto(context, photo, { ...OPTIONS, ...options });
  const jpeg = Buffer.from(await context.fileSystem.readFile(result.path));
  return { result, jpeg, bitmap: await decodeBitmap(jpeg) };
}

test.each([
  [100, 100],
  [413, 531],
  [4000, 100],
  [101, 4000],
])('writes exactly %ix%i pixels', async (width, height) => {
  const { bitmap } = await resizeBytes(quadrantJpeg, {
    outputSize: { width, height },
  });

  expect([bitmap.width, bitmap.height]).toEqual([width, height]);
});

test.each([99, 4001, 600.5, -600, NaN])(
  'refuses a width of %d',
  async width => {
    await expect(
      resizeBytes(quadrantJpeg, { outputSize: { width, height: 600 } }),
    ).rejects.toMatchObject({ code: 'invalid-dimensions' });
  },
);

test('crops a wide photo instead of stretching it', async () => {
  const squareOnWhite = await createSolidImage('black', {
    width: 50,
    height: 50,
  })
    .extend({ left: 125, right: 125, top: 25, bottom: 25, background: 'white' })
    .png()
    .toBuffer();

  const { bitmap } = await resizeBytes(squareOnWhite);

  const fractions = [0.22, 0.28, 0.72, 0.78];
  const expected = ['white', 'black', 'black', 'white'];
  expect(fractions.map(x => getColorName(bitmap, x, 0.5))).toEqual(expected);
  expect(fractions.map(y => getColorName(bitmap, 0.5, y))).toEqual(expected);
});

test('the cover frame leaves no background on the outermost pixels', async () => {
  const blackPng = await createSolidImage('black').png().toBuffer();

  const { bitmap } = await resizeBytes(blackPng, {
    outputSize: { width: 413, height: 531 },
  });

  expect(getPixel(bitmap, 0, 0)).toEqual([0, 0, 0, 255]);
  expect(getPixel(bitmap, 1, 1)).toEqual([0, 0, 0, 255]);
});

test('fills the frame beyond the photo with backgroundColor', async () => {
  const { bitmap } = await resizeBytes(quadrantJpeg, {
    frame: { center: { x: 0, y: 0 }, scale: 1 },
    backgroundColor: 'cyan',
  });

  expect(getQuadrantColors(bitmap)).toEqual(['cyan', 'cyan', 'red', 'cyan']);
});

test('shows backgroundColor through transparent pixels', async () => {
  const png = await createSolidImage('transparent').png().toBuffer();

  const { bitmap } = await resizeBytes(png, { backgroundColor: 'cyan' });

  expect(getColorName(bitmap, 0.5, 0.5)).toBe('cyan');
});

test('applies the EXIF orientation', async () => {
  const rotatedJpeg = await createQuadrantImage()
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const { bitmap } = await resizeBytes(rotatedJpeg);

  expect(getQuadrantColors(bitmap)).toEqual(['yellow', 'red', 'green', 'blue']);
});

test('writes no EXIF', async () => {
  const gpsJpeg = await createQuadrantImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();

  const { jpeg } = await resizeBytes(gpsJpeg);

  expect(gpsJpeg.includes('Exif')).toBe(true);
  expect(jpeg.includes('Exif')).toBe(false);
});

test('lowers the quality until the file fits maxBytes', async () => {
  const { result, jpeg } = await resizeBytes(detailedJpeg, {
    maxBytes: 12_000,
  });

  expect(jpeg.length).toBeLessThanOrEqual(12_000);
  expect(result).toMatchObject({ bytes: jpeg.length, fitted: true });
  expect(result.quality).toBeLessThan(95);
});

test('offers quality 30 when maxBytes cannot be reached', async () => {
  const { result } = await resizeBytes(detailedJpeg, { maxBytes: 1000 });

  expect(result).toMatchObject({ quality: 30, fitted: false });
});

test('pads a file that is under minBytes at quality 95', async () => {
  const { result, jpeg } = await resizeBytes(quadrantJpeg, {
    minBytes: 524_288,
  });

  expect(jpeg.length).toBe(524_288);
  expect(result).toMatchObject({ bytes: 524_288, quality: 95 });
});

test('padding leaves the JFIF header first', async () => {
  const { jpeg } = await resizeBytes(quadrantJpeg, { minBytes: 20_480 });

  expect(jpeg.indexOf('JFIF')).toBe(6);
});

test('writes dpiTag as the density', async () => {
  const { jpeg } = await resizeBytes(quadrantJpeg, { dpiTag: 600 });

  expect((await sharp(jpeg).metadata()).density).toBe(600);
});

test('a full disk gives storage-full and leaves no partial file', async () => {
  const { fileSystem } = context;
  const photo = await importBytes(quadrantJpeg);
  fileSystem.capacityBytes = (await fileSystem.getFileSize(photo.path)) + 100;

  await expect(resizePhoto(context, photo, OPTIONS)).rejects.toMatchObject({
    code: 'storage-full',
  });
  expect([...fileSystem.files.keys()]).toEqual([photo.path]);
});
