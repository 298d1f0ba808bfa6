import { convertRectToQuad } from '@/engine/geometry/shapes';
import { ensureThumbnail } from '@/engine/render/thumbnails';
import { decodeBitmap, getQuadrantColors } from '@test/bitmap';
import { createTestEngineContext } from '@test/engineContext';
import { createQuadrantImage, importTestImage } from '@test/fixtures/images';

const PDF_STATE = { pdfSources: [], formValues: [] };
let context;
let page;

beforeEach(async () => {
  context = await createTestEngineContext();
  page = await importTestImage(
    context,
    await createQuadrantImage().png().toBuffer(),
  );
  await ensureThumbnail(context, PDF_STATE, page);
});

test('reuses a stored thumbnail without reading the source', async () => {
  const readFile = jest.spyOn(context.fileSystem, 'readFile');

  await ensureThumbnail(context, PDF_STATE, page);

  expect(readFile).not.toHaveBeenCalled();
});

test('shows a redaction that was added after the first thumbnail', async () => {
  const quad = convertRectToQuad({ x: 0, y: 0, w: 0.5, h: 0.5 });

  const path = await ensureThumbnail(context, PDF_STATE, {
    ...page,
    redactions: [{ id: 'box', quad }],
  });

  const bitmap = await decodeBitmap(await context.fileSystem.readFile(path));
  expect(getQuadrantColors(bitmap)).toEqual([
    'black',
    'green',
    'blue',
    'yellow',
  ]);
});
