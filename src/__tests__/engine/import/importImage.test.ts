import sharp from 'sharp';
import { resolveDataPath } from '@/storage/paths';
import { decodeBitmap, getPixel, getQuadrantColors } from '@test/bitmap';
import { createTestEngineContext } from '@test/engineContext';
import {
  createQuadrantImage,
  createSolidImage,
  importTestImage,
} from '@test/fixtures/images';

async function importAndReadSource(bytes) {
  const context = await createTestEngineContext();
  const page = await importTestImage(context, bytes);
  const source = await context.fileSystem.readFile(
    resolveDataPath(context.fileSystem, page.sourcePath),
  );
  return { context, page, source };
}

test.each([
  [1, ['red', 'green', 'blue', 'yellow']],
  [2, ['green', 'red', 'yellow', 'blue']],
  [3, ['blue', 'yellow', 'red', 'green']],
  [4, ['yellow', 'blue', 'green', 'red']],
  [5, ['red', 'yellow', 'blue', 'green']],
  [6, ['yellow', 'red', 'green', 'blue']],
  [7, ['blue', 'green', 'red', 'yellow']],
  [8, ['green', 'blue', 'yellow', 'red']],
])('stores EXIF orientation %i upright', async (orientation, expected) => {
  const bytes = await createQuadrantImage()
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();

  const { source } = await importAndReadSource(bytes);

  expect(getQuadrantColors(await decodeBitmap(source))).toEqual(expected);
});

test('converts a CMYK photo to RGB', async () => {
  const bytes = await createQuadrantImage()
    .toColourspace('cmyk')
    .jpeg()
    .toBuffer();

  const { source } = await importAndReadSource(bytes);

  expect((await sharp(source).metadata()).space).toBe('srgb');
});

test.each(['png', 'webp'] as const)(
  'keeps the transparency of %s bytes in a file named .jpg',
  async format => {
    const bytes = await createSolidImage('#0000').toFormat(format).toBuffer();

    const { source } = await importAndReadSource(bytes);

    const [, , , alpha] = getPixel(await decodeBitmap(source), 0.5, 0.5);
    expect(alpha).toBe(0);
  },
);

test('scales a 48 MP photo down to 4000 pixels', async () => {
  const bytes = await createSolidImage('red', { width: 8000, height: 6000 })
    .jpeg()
    .toBuffer();

  const { page } = await importAndReadSource(bytes);

  expect(page.sourceSize).toEqual({ width: 4000, height: 3000 });
});

test("removes the picker's copy", async () => {
  const bytes = await createSolidImage('red').jpeg().toBuffer();

  const { context } = await importAndReadSource(bytes);

  expect(context.fileSystem.listPaths('/cache')).toEqual([]);
});

test.each([
  ['text', Buffer.from('not an image')],
  ['empty', Buffer.alloc(0)],
])('rejects %s content with damaged-file', async (_name, bytes) => {
  await expect(importAndReadSource(bytes)).rejects.toMatchObject({
    code: 'damaged-file',
  });
});

test('rejects with storage-full when the source cannot be written', async () => {
  const context = await createTestEngineContext();
  const bytes = await createQuadrantImage().jpeg().toBuffer();
  context.fileSystem.capacityBytes = bytes.length + 10;

  await expect(importTestImage(context, bytes)).rejects.toMatchObject({
    code: 'storage-full',
  });
});
