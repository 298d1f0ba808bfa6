import {
  convertToScene,
  INITIAL_ZOOM,
  panZoom,
  scaleZoom,
  toggleZoom,
} from '@/engine/edit/zoom';

const AREA = {
  viewportSize: { width: 300, height: 400 },
  bounds: { x: -150, y: -200, w: 300, h: 400 },
  pageRect: { x: -150, y: -200, w: 300, h: 400 },
};
const FOCAL_POINT = { x: 240, y: 100 };

test('a pinch keeps the content under the fingers there', () => {
  const zoom = scaleZoom(AREA, INITIAL_ZOOM, 4, FOCAL_POINT);

  expect(convertToScene(AREA, zoom, FOCAL_POINT)).toEqual({
    x: expect.closeTo(90),
    y: expect.closeTo(-100),
  });
});

test.each([
  [0.2, 1],
  [50, 8],
])('a pinch by %d ends at scale %d', (factor, expected) => {
  expect(scaleZoom(AREA, INITIAL_ZOOM, factor, FOCAL_POINT).scale).toBe(
    expected,
  );
});

test('a pan stops at the corner of the page', () => {
  const zoom = panZoom(
    AREA,
    { ...INITIAL_ZOOM, scale: 2 },
    { x: 5000, y: 5000 },
  );

  expect(convertToScene(AREA, zoom, { x: 0, y: 0 })).toEqual({
    x: -150,
    y: -200,
  });
});

test('a page that fits the viewport does not pan', () => {
  expect(panZoom(AREA, INITIAL_ZOOM, { x: 40, y: 40 })).toEqual(INITIAL_ZOOM);
});

test('a double tap zooms in, and another shows the whole page', () => {
  const zoom = toggleZoom(AREA, INITIAL_ZOOM, FOCAL_POINT);

  expect(zoom.scale).toBe(3);
  expect(toggleZoom(AREA, zoom, FOCAL_POINT)).toEqual(INITIAL_ZOOM);
});
