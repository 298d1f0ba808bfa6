import { convertRectToQuad } from '@/engine/geometry/shapes';
import { setPageCorners } from '@/engine/project/cornerEdits';
import { createSourcePage, FULL_RECT } from '@/engine/project/pages';

const PHOTO = createSourcePage({
  sourceType: 'photo',
  sourcePath: 'sources/photo.jpg',
  sourcePageIndex: null,
  sourceSize: { width: 600, height: 800 },
});
const CENTER_CORNERS = convertRectToQuad({ x: 0.2, y: 0.2, w: 0.6, h: 0.6 });

test('new corners reset straighten and keep rotation', () => {
  const page = setPageCorners(
    { ...PHOTO, rotation: 90, straighten: 7 },
    CENTER_CORNERS,
  );

  expect(page).toMatchObject({ rotation: 90, straighten: 0, crop: FULL_RECT });
});

test('equal corners leave the page unchanged', () => {
  const page = { ...PHOTO, corners: CENTER_CORNERS, straighten: 2 };

  expect(setPageCorners(page, [...CENTER_CORNERS])).toBe(page);
});

test('a crop that cuts the sheet still excludes the same content', () => {
  const crop = { x: 0, y: 0, w: 1, h: 0.35 };

  expect(setPageCorners({ ...PHOTO, crop }, CENTER_CORNERS).crop).toEqual({
    ...crop,
    h: expect.closeTo(0.25),
  });
});

test('removing the corners keeps the cut side and opens the others', () => {
  const crop = { x: 0.25, y: 0, w: 0.75, h: 1 };
  const page = { ...PHOTO, corners: CENTER_CORNERS, rotation: 90, crop };

  expect(setPageCorners(page, null).crop).toEqual({
    ...crop,
    x: expect.closeTo(0.35),
    w: expect.closeTo(0.65),
  });
});

test.each([
  ['surrounds', { x: 0.1, y: 0.1, w: 0.8, h: 0.8 }],
  ['lies outside', { x: 0, y: 0, w: 0.1, h: 0.1 }],
])('a crop that %s the sheet is removed', (_position, crop) => {
  expect(setPageCorners({ ...PHOTO, crop }, CENTER_CORNERS).crop).toEqual(
    FULL_RECT,
  );
});
