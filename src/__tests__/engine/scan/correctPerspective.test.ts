import fc from 'fast-check';
import { createScale, transformQuad } from '@/engine/geometry/matrix';
import { computeDistance } from '@/engine/geometry/shapes';
import { consumeImage } from '@/engine/render/images';
import { computePageLayout } from '@/engine/render/pageLayout';
import { loadAndRenderPage } from '@/engine/render/renderPage';
import { correctPerspective } from '@/engine/scan/correctPerspective';
import { getColorName, readBitmap } from '@test/bitmap';
import { measureCornerError } from '@test/detection';
import { createTestEngineContext } from '@test/engineContext';
import { importTestImage } from '@test/fixtures/images';
import {
  drawDesk,
  drawRect,
  encodeScene,
  projectSheet,
  SCENE_SIZE,
  WHOLE_PHOTO,
} from '@test/fixtures/scenes';

const poses = fc.record({
  aspectRatio: fc.double({ min: 0.5, max: 2, noNaN: true }),
  roll: fc.integer({ min: -45, max: 45 }),
  pitch: fc.integer({ min: -45, max: 45 }),
  yaw: fc.integer({ min: -45, max: 45 }),
});

test('recovers the aspect ratio of a sheet in any pose', () => {
  fc.assert(
    fc.property(poses, pose => {
      const { size } = correctPerspective(projectSheet(pose), SCENE_SIZE);

      expect(size.width / size.height).toBeCloseTo(pose.aspectRatio, 6);
    }),
  );
});

test.each([
  [24, 0.555],
  [33, 0.763],
])(
  'errs by under 5%% with a %i mm lens tilted by 30 degrees',
  (_millimeters, focalLengthRatio) => {
    const square = projectSheet({
      aspectRatio: 1,
      pitch: -30,
      focalLengthRatio,
    });

    const { size } = correctPerspective(square, SCENE_SIZE);

    expect(Math.abs(size.width / size.height - 1)).toBeLessThan(0.05);
  },
);

test('maps the corners onto the unit square', () => {
  fc.assert(
    fc.property(poses.map(projectSheet), corners => {
      const { matrix } = correctPerspective(corners, SCENE_SIZE);

      expect(
        measureCornerError(transformQuad(matrix, corners), WHOLE_PHOTO),
      ).toBeCloseTo(0, 9);
    }),
  );
});

test('keeps the resolution of the most detailed side', () => {
  fc.assert(
    fc.property(poses.map(projectSheet), corners => {
      const pixels = transformQuad(
        createScale(SCENE_SIZE.width, SCENE_SIZE.height),
        corners,
      );

      const { width, height } = correctPerspective(corners, SCENE_SIZE).size;

      const scales = [width, height, width, height].map(
        (length, index) =>
          length / computeDistance(pixels[index], pixels[(index + 1) % 4]),
      );
      expect(Math.min(...scales)).toBeCloseTo(1, 9);
    }),
  );
});

test("keeps the source size when the corners are the photo's own", () => {
  const { size } = correctPerspective(WHOLE_PHOTO, SCENE_SIZE);

  expect(size.width).toBeCloseTo(SCENE_SIZE.width);
  expect(size.height).toBeCloseTo(SCENE_SIZE.height);
});

test('renders each mark on a tilted sheet at its position on the paper', async () => {
  const corners = projectSheet({ roll: 20, pitch: -35 });
  const marks = [
    { color: 'red', x: 0.05, y: 0.05 },
    { color: 'blue', x: 0.5, y: 0.5 },
    { color: 'yellow', x: 0.95, y: 0.05 },
    { color: 'cyan', x: 0.95, y: 0.95 },
  ];
  const photo = await encodeScene(
    drawDesk(),
    drawRect(corners, 'white'),
    ...marks.map(({ color, x, y }) =>
      drawRect(corners, color, { x: x - 0.02, y: y - 0.02, w: 0.04, h: 0.04 }),
    ),
  );
  const context = await createTestEngineContext();
  const page = { ...(await importTestImage(context, photo)), corners };

  const image = await loadAndRenderPage(
    context,
    { pdfSources: [], formValues: [] },
    computePageLayout(page, 'A4'),
    { width: 210, height: 297 },
  );

  const bitmap = consumeImage(image, readBitmap);
  expect(marks.map(({ x, y }) => getColorName(bitmap, x, y))).toEqual(
    marks.map(({ color }) => color),
  );
});
