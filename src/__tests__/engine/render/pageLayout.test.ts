import { createSourcePage } from '@/engine/project/pages';
import { computePageLayout } from '@/engine/render/pageLayout';

const POINTS_PER_MM = 72 / 25.4;

function createPage(width, height, sourceType: 'photo' | 'pdf' = 'photo') {
  return createSourcePage({
    sourceType,
    sourcePath: 'sources/page',
    sourcePageIndex: null,
    sourceSize: { width, height },
  });
}

test('scales content to fit and centres it', () => {
  const { placements } = computePageLayout(createPage(100, 100), 'Letter');

  expect(placements[0].rectPt).toEqual({ x: 0, y: 90, w: 612, h: 612 });
});

test('gives landscape content a landscape page', () => {
  expect(computePageLayout(createPage(400, 300), 'Letter').sizePt).toEqual({
    width: 792,
    height: 612,
  });
});

test('Original keeps the size of a PDF page', () => {
  expect(
    computePageLayout(createPage(1000, 1500, 'pdf'), 'original').sizePt,
  ).toEqual({ width: 1000, height: 1500 });
});

test("Original keeps a photo's aspect ratio within A4", () => {
  expect(computePageLayout(createPage(2000, 4000), 'original').sizePt).toEqual({
    width: expect.closeTo(841.89 / 2),
    height: expect.closeTo(841.89),
  });
});

test('Original keeps each side within the 3 to 14,400 points that readers accept', () => {
  expect(
    computePageLayout(createPage(28_800, 2, 'pdf'), 'original').sizePt,
  ).toEqual({ width: 14_400, height: 3 });
});

test('centres each ID side in half the page with a 10 mm margin', () => {
  const side = createPage(100, 100);
  const { placements } = computePageLayout(
    { id: 'card', sourceType: 'composite', front: side, back: side },
    'A4',
  );

  const rectsMm = placements.map(({ rectPt }) =>
    [rectPt.x, rectPt.y, rectPt.w, rectPt.h].map(value =>
      Number((value / POINTS_PER_MM).toFixed(2)),
    ),
  );
  expect(rectsMm).toEqual([
    [40.75, 10, 128.5, 128.5],
    [40.75, 158.5, 128.5, 128.5],
  ]);
});
