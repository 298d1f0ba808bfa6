import fc from 'fast-check';
import sharp from 'sharp';
import { addRedaction } from '@/engine/edit/overlayEdits';
import { computeScene, convertToSource } from '@/engine/edit/scene';
import { createRectTransform, transformQuad } from '@/engine/geometry/matrix';
import { convertRectToQuad, scaleToDimension } from '@/engine/geometry/shapes';
import {
  combineIdSides,
  extractPages,
  separateIdSides,
} from '@/engine/project/arrangePages';
import { createProject } from '@/engine/project/createProject';
import { rotatePage, straightenPage } from '@/engine/project/geometryEdits';
import {
  createSourcePage,
  listSourcePages,
  updateSourcePage,
} from '@/engine/project/pages';
import { consumeImage } from '@/engine/render/images';
import { computePageLayout } from '@/engine/render/pageLayout';
import { loadAndRenderPage } from '@/engine/render/renderPage';
import { createSourcePath, resolveDataPath } from '@/storage/paths';
import { readBitmap } from '@test/bitmap';
import { computeRectError, findDarkBounds } from '@test/darkBounds';
import { createTestEngineContext } from '@test/engineContext';
import { exportAndRead } from '@test/fixtures/exports';
import { readPdfPages } from '@test/readPdf';

const SOURCE_SIZE = { width: 180, height: 240 };
const OUTPUT_DIMENSION = 320;
/** Resampling spreads a source pixel by up to this many pixels. */
const SECRET_INSET = 3;

const fraction = (min, max) =>
  fc.integer({ min, max }).map(percent => percent / 100);
const corner = (x, y) =>
  fc.record({ x: fraction(x, x + 22), y: fraction(y, y + 22) });

/** In source pixels. */
const anyBox = fc.record({
  x: fc.integer({ min: 0, max: 120 }),
  y: fc.integer({ min: 0, max: 180 }),
  w: fc.integer({ min: 16, max: 60 }),
  h: fc.integer({ min: 16, max: 60 }),
});

const anyGeometryEdit = fc.oneof(
  fc.constant(['rotate']),
  fc.tuple(fc.constant('straighten'), fc.integer({ min: -15, max: 15 })),
  fc.tuple(
    fc.constant('crop'),
    fc.record({
      x: fraction(0, 30),
      y: fraction(0, 30),
      w: fraction(40, 70),
      h: fraction(40, 70),
    }),
  ),
  fc.tuple(
    fc.constant('correctPerspective'),
    fc.tuple(corner(0, 0), corner(78, 0), corner(78, 78), corner(0, 78)),
  ),
);

const anyEdits = fc.array(
  fc.oneof(
    { arbitrary: anyGeometryEdit, weight: 3 },
    fc.tuple(fc.constant('filter'), fc.constantFrom('original', 'bw', 'gray')),
    fc.constantFrom(['extract'], ['combine'], ['separate']),
  ),
  { maxLength: 7 },
);

function editPage(transform) {
  return (pages, value) =>
    updateSourcePage(pages, 'subject', page => transform(page, value));
}

const EDITS = {
  rotate: editPage(rotatePage),
  straighten: editPage(straightenPage),
  crop: editPage((page, crop) => ({ ...page, crop })),
  correctPerspective: editPage((page, corners) => ({ ...page, corners })),
  filter: editPage((page, filter) => ({ ...page, filter })),
  extract: pages =>
    extractPages(
      createProject({ name: 'Source', pages }),
      pages.map(page => page.id),
      'Extract',
    ).pages,
  combine: pages => combineIdSides(listSourcePages(pages), 'subject', 'other'),
  separate: pages => separateIdSides(pages, pages[0].id),
};

let context;
let blankPage;

beforeAll(async () => {
  context = await createTestEngineContext();
  blankPage = await createPageWithBox({ x: 0, y: 0, w: 1, h: 1 }, 'white');
});

/** The source is a PNG, because JPEG would spread `color` outside the box. */
async function createPageWithBox({ x, y, w, h }, color) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SOURCE_SIZE.width}" height="${SOURCE_SIZE.height}">
    <rect width="100%" height="100%" fill="white"/>
    <rect x="${x}" y="${y}" width="${w}" height="${h}" fill="${color}"/>
  </svg>`;
  const sourcePath = createSourcePath('png');
  await context.fileSystem.writeFile(
    resolveDataPath(context.fileSystem, sourcePath),
    await sharp(Buffer.from(svg)).png().toBuffer(),
  );
  return createSourcePage({
    sourceType: 'photo',
    sourcePath,
    sourcePageIndex: null,
    sourceSize: SOURCE_SIZE,
  });
}

/** Redacts `rect`, in fractions of the page as the Page tool shows it. */
function redactRect(page, rect) {
  const scene = computeScene(page, 'redact', { width: 390, height: 600 });
  const quad = transformQuad(
    createRectTransform(scene.pageRect),
    convertRectToQuad(rect),
  );
  return addRedaction(page, { id: 'box', quad: convertToSource(scene, quad) });
}

function redactSourceBox(page, { x, y, w, h }) {
  const { width, height } = SOURCE_SIZE;
  return redactRect(page, {
    x: x / width,
    y: y / height,
    w: w / width,
    h: h / height,
  });
}

function insetBox({ x, y, w, h }, inset) {
  return { x: x + inset, y: y + inset, w: w - 2 * inset, h: h - 2 * inset };
}

function applyEdits(page, edits) {
  const initialPages = [
    { ...page, id: 'subject' },
    { ...blankPage, id: 'other' },
  ];
  return edits.reduce(
    (pages, [name, value]) => EDITS[name](pages, value),
    initialPages,
  )[0];
}

async function renderBitmap(page) {
  const layout = computePageLayout(page, 'original');
  const image = await loadAndRenderPage(
    context,
    { pdfSources: [], formValues: [] },
    layout,
    scaleToDimension(layout.sizePt, OUTPUT_DIMENSION),
  );
  return consumeImage(image, readBitmap);
}

async function exportBitmap(page) {
  const project = createProject({ name: 'Redacted', pages: [page] });
  const { contents } = await exportAndRead(context, project);
  return (await readPdfPages(contents[0]))[0].bitmap;
}

function countValues({ data }, predicate) {
  let count = 0;
  for (let index = 0; index < data.length; index++) {
    count += predicate(data[index], index) ? 1 : 0;
  }
  return count;
}

test('no output pixel depends on redacted content, after any later edits', async () => {
  await fc.assert(
    fc.asyncProperty(anyBox, anyEdits, async (box, edits) => {
      const secretPage = await createPageWithBox(
        insetBox(box, SECRET_INSET),
        'navy',
      );

      const withSecret = await renderBitmap(
        applyEdits(redactSourceBox(secretPage, box), edits),
      );
      const withoutSecret = await renderBitmap(
        applyEdits(redactSourceBox(blankPage, box), edits),
      );

      expect(
        countValues(
          withSecret,
          (value, index) => value !== withoutSecret.data[index],
        ),
      ).toBe(0);
    }),
    { numRuns: 40 },
  );
});

test('a redaction covers no other content, after any later edits', async () => {
  await fc.assert(
    fc.asyncProperty(anyBox, anyEdits, async (box, edits) => {
      const markedPage = await createPageWithBox(
        insetBox(box, -SECRET_INSET),
        'black',
      );

      const marked = await renderBitmap(applyEdits(markedPage, edits));
      const redacted = await renderBitmap(
        applyEdits(redactSourceBox(blankPage, box), edits),
      );

      expect(
        countValues(
          redacted,
          (value, index) => value < 128 && marked.data[index] === 255,
        ),
      ).toBe(0);
    }),
    { numRuns: 40 },
  );
});

test('a redaction is rendered where it was drawn, after any earlier edits', async () => {
  const anyRect = fc.record({
    x: fraction(0, 60),
    y: fraction(0, 60),
    w: fraction(5, 40),
    h: fraction(5, 40),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyGeometryEdit, { maxLength: 5 }),
      anyRect,
      async (edits, rect) => {
        const page = redactRect(applyEdits(blankPage, edits), rect);

        const bounds = findDarkBounds(await renderBitmap(page));

        expect(computeRectError(bounds, rect)).toBeLessThan(0.01);
      },
    ),
    { numRuns: 25 },
  );
});

test('the exported PDF has the box where its content went, after any later edits', async () => {
  const box = { x: 50, y: 70, w: 50, h: 40 };
  const markedPage = await createPageWithBox(box, 'black');
  await fc.assert(
    fc.asyncProperty(anyEdits, async edits => {
      const expected = findDarkBounds(
        await renderBitmap(applyEdits(markedPage, edits)),
      );
      // A crop can remove all of the box.
      fc.pre(expected !== null);

      const exported = await exportBitmap(
        applyEdits(redactSourceBox(blankPage, box), edits),
      );

      expect(computeRectError(findDarkBounds(exported), expected)).toBeLessThan(
        0.015,
      );
    }),
    {
      numRuns: 6,
      examples: [
        [[['rotate'], ['straighten', 9], ['filter', 'bw']]],
        [[['filter', 'bw'], ['combine'], ['extract']]],
      ],
    },
  );
});
