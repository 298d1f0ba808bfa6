import { createAnnotation, createRedaction } from '@/engine/edit/overlayLayout';
import {
  createPreviewPage,
  recordAnnotation,
  recordRedaction,
  renderPreview,
} from '@/engine/edit/preview';
import {
  composeMatrices,
  createQuadTransform,
  createScale,
} from '@/engine/geometry/matrix';
import { scaleToDimension } from '@/engine/geometry/shapes';
import { consumeImage, drawToImage } from '@/engine/render/images';
import { computePageGeometry } from '@/engine/render/pageGeometry';
import { computePageLayout } from '@/engine/render/pageLayout';
import { loadAndRenderPage } from '@/engine/render/renderPage';
import { readBitmap } from '@test/bitmap';
import { createTestEngineContext } from '@test/engineContext';
import {
  createQuadrantImage,
  createSolidImage,
  importTestImage,
} from '@test/fixtures/images';

const PDF_STATE = { pdfSources: [], formValues: [] };

let context;
let editedPage;

beforeAll(async () => {
  context = await createTestEngineContext();
  const png = createSolidImage('blue', { width: 90, height: 30 }).png();
  await context.fileSystem.writeFile(
    '/data/signature.png',
    await png.toBuffer(),
  );
  const page = {
    ...(await importTestImage(
      context,
      await createQuadrantImage().png().toBuffer(),
    )),
    rotation: 90,
    straighten: 7,
    crop: { x: 0.1, y: 0.2, w: 0.7, h: 0.6 },
  };
  editedPage = {
    ...page,
    redactions: [createRedaction(page, { x: 0.3, y: 0.3 })],
    annotations: [
      await createAnnotation(
        context,
        page,
        { kind: 'signature', pngPath: 'signature.png' },
        { x: 0.3, y: 0.12 },
      ),
      await createAnnotation(
        context,
        page,
        { kind: 'text', text: 'Certified copy\nمرحبا بالعالم' },
        { x: 0.7, y: 0.8 },
      ),
    ],
  };
});

/** Replays the pictures that the Page tool shows under `tool`. */
async function drawPreview(page, tool, size) {
  const preview = await renderPreview(
    context,
    PDF_STATE,
    createPreviewPage(page, tool),
  );
  const layers = [[preview.picture, preview.pictureToSource]];
  for (const annotation of page.annotations) {
    layers.push([
      await recordAnnotation(context, annotation, page.filter),
      createQuadTransform(annotation.quad),
    ]);
  }
  layers.push([
    recordRedaction(context.skia),
    createQuadTransform(page.redactions[0].quad),
  ]);

  const { sourceToContent } = computePageGeometry(page);
  return drawToImage(context.skia, size, canvas => {
    for (const [picture, pictureToSource] of layers) {
      canvas.save();
      canvas.concat(
        composeMatrices(
          pictureToSource,
          sourceToContent,
          createScale(size.width, size.height),
        ),
      );
      canvas.drawPicture(picture);
      canvas.restore();
    }
  });
}

test.each([
  ['filter', 'original'],
  ['filter', 'gray'],
  ['filter', 'bw'],
  ['rotate', 'original'],
])(
  'the %s tool shows what is exported with filter %s',
  async (tool, filter) => {
    const page = { ...editedPage, filter };
    const layout = computePageLayout(page, 'original');
    const size = scaleToDimension(layout.sizePt, 448);

    const shown = consumeImage(await drawPreview(page, tool, size), readBitmap);
    const exported = consumeImage(
      await loadAndRenderPage(context, PDF_STATE, layout, size),
      readBitmap,
    );

    const differences = shown.data.filter(
      (value, index) => (value - exported.data[index]) ** 2 > 128 ** 2,
    );
    expect(differences.length / shown.data.length).toBeLessThan(0.003);
  },
);
