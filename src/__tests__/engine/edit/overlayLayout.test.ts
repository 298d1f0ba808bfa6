import {
  createAnnotation,
  createRedaction,
  replaceAnnotationContent,
} from '@/engine/edit/overlayLayout';
import { transformQuad } from '@/engine/geometry/matrix';
import { computeBounds, convertRectToQuad } from '@/engine/geometry/shapes';
import { createSourcePage, FULL_RECT } from '@/engine/project/pages';
import { computePageGeometry } from '@/engine/render/pageGeometry';
import { createTestEngineContext } from '@test/engineContext';
import { createSolidImage } from '@test/fixtures/images';

const PAGE = createSourcePage({ sourceSize: { width: 400, height: 400 } });
const CENTER = { x: 0.5, y: 0.5 };

let context;

beforeAll(async () => {
  context = await createTestEngineContext();
});

function createText(text, page = PAGE, center = CENTER) {
  return createAnnotation(context, page, { kind: 'text', text }, center);
}

test('a new annotation is upright on a rotated and straightened page', async () => {
  const page = { ...PAGE, rotation: 90, straighten: 10 };

  const { quad } = await createText('Name', page);

  const [topLeft, topRight] = transformQuad(
    computePageGeometry(page).sourceToContent,
    quad,
  );
  expect(topRight.y).toBeCloseTo(topLeft.y, 6);
  expect(topRight.x).toBeGreaterThan(topLeft.x);
});

test('a long line shrinks to the width of the page', async () => {
  const { quad } = await createText('word '.repeat(60), PAGE, {
    x: 0.9,
    y: 0.5,
  });

  expect(computeBounds(quad)).toMatchObject({
    x: expect.closeTo(0),
    w: expect.closeTo(1),
  });
});

test('a signature keeps the aspect ratio of its PNG', async () => {
  const png = createSolidImage('navy', { width: 90, height: 30 }).png();
  await context.fileSystem.writeFile(
    '/data/signature.png',
    await png.toBuffer(),
  );

  const { quad } = await createAnnotation(
    context,
    PAGE,
    { kind: 'signature', pngPath: 'signature.png' },
    CENTER,
  );

  const { w, h } = computeBounds(quad);
  expect(w / h).toBeCloseTo(3);
});

test('edited text keeps its top left and its font size', async () => {
  const annotation = await createText('1111');
  const { x, y, w, h } = computeBounds(annotation.quad);

  const { quad } = await replaceAnnotationContent(context, PAGE, annotation, {
    kind: 'text',
    text: '11111111',
  });

  expect(computeBounds(quad)).toEqual({
    x: expect.closeTo(x, 6),
    y: expect.closeTo(y, 6),
    w: expect.closeTo(2 * w),
    h: expect.closeTo(h, 6),
  });
});

test('overlays added at one centre do not cover each other', async () => {
  const first = createRedaction(PAGE, CENTER);
  const page = { ...PAGE, redactions: [first] };
  const second = await createText('Name', page);
  const third = createRedaction({ ...page, annotations: [second] }, CENTER);

  const [top, middle, bottom] = [first, second, third]
    .map(({ quad }) => computeBounds(quad))
    .sort((left, right) => left.y - right.y);
  expect(middle.y).toBeGreaterThan(top.y + top.h);
  expect(bottom.y).toBeGreaterThan(middle.y + middle.h);
});

test('a new overlay stays at its centre on a page with no free area', () => {
  const redactions = [{ id: 'full', quad: convertRectToQuad(FULL_RECT) }];

  const { quad } = createRedaction({ ...PAGE, redactions }, CENTER);

  expect(quad).toEqual(createRedaction(PAGE, CENTER).quad);
});
