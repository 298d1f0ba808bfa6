import fc from 'fast-check';
import { splitColorPlanes } from '@/engine/scan/detection/colorPlanes';
import { computeEdgeMap } from '@/engine/scan/detection/edgeMap';
import { findLines } from '@/engine/scan/detection/findLines';
import {
  computeAngleDifference,
  computeNormalDirection,
} from '@/engine/scan/detection/line';
import { clampValue } from '@/utils/clampValue';
import { createRgbaImage } from '@test/fixtures/scenes';

function findLinesInGray(size, getLevel) {
  const image = createRgbaImage(size, (x, y) => Array(3).fill(getLevel(x, y)));
  return findLines(computeEdgeMap(splitColorPlanes(image)));
}

test('finds exactly one line, within a degree, for an edge in any direction', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 359 }), degrees => {
      const cos = Math.cos((degrees * Math.PI) / 180);
      const sin = Math.sin((degrees * Math.PI) / 180);

      const lines = findLinesInGray(
        { width: 64, height: 64 },
        (x, y) => 128 + 60 * clampValue((x - 32) * cos + (y - 32) * sin, -1, 1),
      );

      const errors = lines.map(line =>
        computeAngleDifference(computeNormalDirection(line), degrees),
      );
      expect(errors).toHaveLength(1);
      expect(errors[0]).toBeLessThan(1);
    }),
    { numRuns: 30 },
  );
});

test('finds a short edge among many longer stripes', () => {
  const getStripeLevel = x => (x % 10 < 5 ? 40 : 200);
  const getStepLevel = y => (y < 60 ? 100 : 130);

  const lines = findLinesInGray({ width: 256, height: 120 }, (x, y) =>
    x < 220 ? getStripeLevel(x) : getStepLevel(y),
  );

  expect(lines.filter(line => !line.isSteep)).toHaveLength(1);
});
