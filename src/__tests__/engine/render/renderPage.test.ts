import { convertRectToQuad } from '@/engine/geometry/shapes';
import { rotatePage, straightenPage } from '@/engine/project/geometryEdits';
import { consumeImage, readRgbaPixels } from '@/engine/render/images';
import {
  computePageLayout,
  computePixelSize,
} from '@/engine/render/pageLayout';
import { loadAndRenderPage } from '@/engine/render/renderPage';
import {
  getColorName,
  getPixel,
  getQuadrantColors,
  readBitmap,
} from '@test/bitmap';
import { findDarkBounds } from '@test/darkBounds';
import { createTestEngineContext } from '@test/engineContext';
import {
  createQuadrantImage,
  createSolidImage,
  importTestImage,
} from '@test/fixtures/images';
import { createPdfProject, createTextPdf } from '@test/fixtures/pdfs';
import { readPdfPages } from '@test/readPdf';

const TOP_HALF = { x: 0, y: 0, w: 1, h: 0.5 };
let context;
let quadrantPage;

beforeAll(async () => {
  context = await createTestEngineContext();
  quadrantPage = await importTestImage(
    context,
    await createQuadrantImage().png().toBuffer(),
  );
});

async function renderBitmap(page) {
  const layout = computePageLayout(page, 'original');
  const pdfState = { pdfSources: [], formValues: [] };
  const image = await loadAndRenderPage(
    context,
    pdfState,
    layout,
    computePixelSize(layout.sizePt, 20),
  );
  return consumeImage(image, readBitmap);
}

test('rotates clockwise', async () => {
  const bitmap = await renderBitmap(rotatePage(quadrantPage));

  expect(getQuadrantColors(bitmap)).toEqual(['yellow', 'red', 'green', 'blue']);
});

test('a crop keeps its content through a later rotation', async () => {
  const bitmap = await renderBitmap(
    rotatePage({ ...quadrantPage, crop: TOP_HALF }),
  );

  expect(getQuadrantColors(bitmap)).toEqual(['red', 'red', 'green', 'green']);
});

test('a positive straighten angle turns the content clockwise', async () => {
  const bitmap = await renderBitmap(straightenPage(quadrantPage, 15));

  expect(getColorName(bitmap, 0.55, 0.15)).toBe('red');
});

test('straightening leaves white corners', async () => {
  const bitmap = await renderBitmap(straightenPage(quadrantPage, 15));

  expect(getColorName(bitmap, 0.01, 0.01)).toBe('white');
});

test('transparent pixels become white', async () => {
  const page = await importTestImage(
    context,
    await createSolidImage('#0000').png().toBuffer(),
  );

  expect(getPixel(await renderBitmap(page), 0.5, 0.5)).toEqual([
    255, 255, 255, 255,
  ]);
});

test('Grayscale gives red its luma', async () => {
  const bitmap = await renderBitmap({ ...quadrantPage, filter: 'gray' });

  expect(getPixel(bitmap, 0.25, 0.25)).toEqual([76, 76, 76, 255]);
});

test('Clean B/W on one ID side leaves the other in colour', async () => {
  const bitmap = await renderBitmap({
    sourceType: 'composite',
    front: quadrantPage,
    back: { ...quadrantPage, id: 'back', filter: 'bw' },
  });

  expect([
    getColorName(bitmap, 0.4, 0.15),
    getColorName(bitmap, 0.4, 0.65),
  ]).toEqual(['red', 'black']);
});

test.each([0, 7])(
  'a redaction thinner than a pixel spans its width at %i degrees',
  async straighten => {
    const page = await importTestImage(
      context,
      await createSolidImage('white').png().toBuffer(),
    );
    const quad = convertRectToQuad({ x: 0.2, y: 0.5003, w: 0.6, h: 0.00001 });

    const bitmap = await renderBitmap({
      ...page,
      straighten,
      redactions: [{ id: 'line', quad }],
    });

    expect(findDarkBounds(bitmap)?.w).toBeCloseTo(0.6, 1);
  },
);

test('a PDF page at a fractional position is drawn without resampling', async () => {
  const bytes = await createTextPdf(['Sharp text']);
  const project = await createPdfProject(context, [bytes]);
  const sizePt = { width: 321, height: 400 };
  const rectPt = { x: 10.5, y: 0, w: 300, h: 400 };
  const layout = { sizePt, placements: [{ page: project.pages[0], rectPt }] };

  const pixels = consumeImage(
    await loadAndRenderPage(context, project, layout, sizePt),
    image => readRgbaPixels(image, { ...rectPt, x: 11 }),
  );

  const [{ bitmap }] = await readPdfPages(bytes, { scale: 1 });
  expect(Buffer.compare(pixels, bitmap.data)).toBe(0);
});
