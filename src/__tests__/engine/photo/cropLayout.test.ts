import fc from 'fast-check';
import { computeCropLayout } from '@/engine/photo/cropLayout';
import {
  cropFrameArbitrary,
  cropSizesArbitrary,
} from '@test/fixtures/cropFrames';

const VIEWPORT_SIZE = { width: 286, height: 200 };

const frameRectArbitrary = fc
  .tuple(cropFrameArbitrary, cropSizesArbitrary)
  .map(
    ([frame, sizes]) =>
      computeCropLayout(frame, sizes, VIEWPORT_SIZE).frameRect,
  );

test('every frame lies inside the viewport', () => {
  fc.assert(
    fc.property(frameRectArbitrary, ({ x, y, w, h }) => {
      expect(Math.min(x, y)).toBeGreaterThan(0);
      expect(x + w).toBeLessThan(VIEWPORT_SIZE.width);
      expect(y + h).toBeLessThan(VIEWPORT_SIZE.height);
    }),
  );
});

test('every frame is longer than two handles', () => {
  fc.assert(
    fc.property(frameRectArbitrary, ({ w, h }) => {
      expect(Math.max(w, h)).toBeGreaterThan(88);
    }),
  );
});
