import fc from 'fast-check';
import {
  computeContainScale,
  computeFrameRect,
  COVER_FRAME,
  dragFrameCorner,
  moveFrame,
  snapFrame,
} from '@/engine/photo/cropFrame';
import {
  cropFrameArbitrary,
  cropSizesArbitrary,
} from '@test/fixtures/cropFrames';

const SIZES = {
  photoSize: { width: 1000, height: 2000 },
  outputSize: { width: 600, height: 600 },
};

function computeRoundedRect(frame) {
  const { x, y, w, h } = computeFrameRect(frame, SIZES);
  return [x, y, w, h].map(value => Math.floor(value + 0.5));
}

test("every frame has the output's aspect ratio", () => {
  fc.assert(
    fc.property(cropFrameArbitrary, cropSizesArbitrary, (frame, sizes) => {
      const { w, h } = computeFrameRect(frame, sizes);

      expect(w / h).toBeCloseTo(
        sizes.outputSize.width / sizes.outputSize.height,
        6,
      );
    }),
  );
});

test('the cover frame is the largest centred one inside the photo', () => {
  expect(computeRoundedRect(COVER_FRAME)).toEqual([0, 500, 1000, 1000]);
});

test('the contain scale encloses the whole photo', () => {
  const frame = { ...COVER_FRAME, scale: computeContainScale(SIZES) };

  expect(computeRoundedRect(frame)).toEqual([-500, 0, 2000, 2000]);
});

test("a move keeps the frame's centre on the photo", () => {
  const frame = moveFrame(COVER_FRAME, SIZES, { x: 9000, y: -9000 });

  expect(frame.center).toEqual({ x: 1, y: 0 });
});

test('a corner drag leaves the opposite corner in position', () => {
  const frame = dragFrameCorner(
    COVER_FRAME,
    SIZES,
    { x: 1, y: 1 },
    { x: -400, y: -400 },
  );

  expect(computeRoundedRect(frame)).toEqual([0, 500, 600, 600]);
});

test('a corner dragged past the opposite corner stops at the minimum size', () => {
  const frame = dragFrameCorner(
    COVER_FRAME,
    SIZES,
    { x: -1, y: -1 },
    { x: 3000, y: 3000 },
  );

  expect(computeRoundedRect(frame)).toEqual([900, 1400, 100, 100]);
});

test('snapping removes a thin margin', () => {
  const frame = { center: { x: 0.53, y: 0.5 }, scale: 1.03 };

  expect(computeRoundedRect(snapFrame(frame, SIZES))).toEqual([
    0, 500, 1000, 1000,
  ]);
});

test('snapping keeps a wide margin', () => {
  const frame = { center: { x: 0.7, y: 0.5 }, scale: 1 };

  expect(snapFrame(frame, SIZES)).toEqual(frame);
});
