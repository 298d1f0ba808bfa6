import fc from 'fast-check';
import { splitColorPlanes } from '@/engine/scan/detection/colorPlanes';
import { suppressText } from '@/engine/scan/detection/suppressText';
import { createRgbaImage } from '@test/fixtures/scenes';

/** Applies `select` to the 5x5 window around each value. */
function filterWindows(values, width, select) {
  const getRow = index => Math.floor(index / width);
  return values.map((_value, center) =>
    select(
      ...values.filter(
        (_other, index) =>
          Math.abs((index % width) - (center % width)) <= 2 &&
          Math.abs(getRow(index) - getRow(center)) <= 2,
      ),
    ),
  );
}

test('equals a direct 5x5 closing for any image', () => {
  const dimension = fc.integer({ min: 1, max: 9 });
  const levelLists = fc.array(fc.nat(255), { minLength: 81, maxLength: 81 });

  fc.assert(
    fc.property(dimension, dimension, levelLists, (width, height, levels) => {
      const image = createRgbaImage({ width, height }, (x, y) =>
        Array(3).fill(levels[y * width + x]),
      );
      const dilated = filterWindows(
        levels.slice(0, width * height),
        width,
        Math.max,
      );

      const { luminance } = suppressText(splitColorPlanes(image));

      expect([...luminance]).toEqual(filterWindows(dilated, width, Math.min));
    }),
  );
});
