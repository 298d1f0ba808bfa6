import fc from 'fast-check';
import { convertRectToQuad } from '@/engine/geometry/shapes';
import { refitCorners } from '@/engine/scan/detection/refitCorners';
import { measureCornerError } from '@test/detection';
import { createRgbaImage } from '@test/fixtures/scenes';

const SHEET = convertRectToQuad({ x: 19.5, y: 19.5, w: 160, h: 160 });
const VISIBLE_SIDES = Array(4).fill({ isBorder: false });

function isOnSheet(x, y) {
  return x >= 20 && x < 180 && y >= 20 && y < 180;
}

function createMaskImage(isBright) {
  return createRgbaImage({ width: 200, height: 200 }, (x, y) =>
    isBright(x, y) ? [230, 230, 230] : [90, 70, 50],
  );
}

test('corrects any estimate within four pixels to under one pixel', () => {
  const image = createMaskImage(isOnSheet);
  const offsetLists = fc.array(fc.integer({ min: -4, max: 4 }), {
    minLength: 8,
    maxLength: 8,
  });

  fc.assert(
    fc.property(offsetLists, offsets => {
      const estimate = SHEET.map(({ x, y }, index) => ({
        x: x + offsets[index],
        y: y + offsets[index + 4],
      }));

      const corners = refitCorners(image, estimate, VISIBLE_SIDES);

      expect(measureCornerError(corners, SHEET)).toBeLessThan(1);
    }),
  );
});

test('ignores a tab that protrudes from a side', () => {
  const isOnTab = (x, y) => x > 30 && x < 70 && y >= 15 && y < 20;
  const image = createMaskImage((x, y) => isOnSheet(x, y) || isOnTab(x, y));

  const corners = refitCorners(image, SHEET, VISIBLE_SIDES);

  expect(measureCornerError(corners, SHEET)).toBeLessThan(1);
});
