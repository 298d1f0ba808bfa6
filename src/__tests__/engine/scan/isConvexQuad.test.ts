import { isConvexQuad } from '@/engine/scan/isConvexQuad';
import { WHOLE_PHOTO } from '@test/fixtures/scenes';

const [topLeft, topRight, bottomRight, bottomLeft] = WHOLE_PHOTO;

test('accepts a clockwise quadrilateral from any first corner', () => {
  expect(isConvexQuad([topLeft, topRight, bottomRight, bottomLeft])).toBe(true);
  expect(isConvexQuad([topRight, bottomRight, bottomLeft, topLeft])).toBe(true);
});

test.each([
  ['anticlockwise corners', [topLeft, bottomLeft, bottomRight, topRight]],
  ['crossed sides', [topLeft, topRight, bottomLeft, bottomRight]],
  ['a concave corner', [topLeft, topRight, { x: 0.3, y: 0.3 }, bottomLeft]],
  ['collinear corners', [topLeft, topRight, { x: 0.5, y: 0.5 }, bottomLeft]],
  ['coincident corners', [topLeft, topRight, topRight, bottomLeft]],
  ['a NaN coordinate', [topLeft, topRight, { x: NaN, y: 1 }, bottomLeft]],
])('rejects %s', (_title, quad) => {
  expect(isConvexQuad(quad)).toBe(false);
});
