import { readFile } from 'node:fs/promises';
import fc from 'fast-check';
import { detectInBytes, detectInScene } from '@test/detection';
import { createQuadrantImage } from '@test/fixtures/images';
import {
  drawDesk,
  drawFinger,
  drawRect,
  drawStripes,
  drawTextPage,
  projectSheet,
  WHOLE_PHOTO,
} from '@test/fixtures/scenes';

test('returns null for an empty desk', async () => {
  expect(await detectInScene(drawDesk())).toBeNull();
});

test('returns null for a page that is already cropped', async () => {
  expect(await detectInScene(drawTextPage(WHOLE_PHOTO))).toBeNull();
});

test('returns null for a ruled frame on a cropped page', async () => {
  const frame =
    '<rect x="30" y="40" width="320" height="430" fill="none" stroke="#000" stroke-width="3" transform="rotate(1)"/>';

  expect(await detectInScene(drawTextPage(WHOLE_PHOTO), frame)).toBeNull();
});

test.each([
  ['a picture on a skewed scan', '#345', { roll: 2, pitch: 0, yaw: 0 }],
  ['a shaded table on a skewed scan', '#0002', { roll: 2, pitch: 0, yaw: 0 }],
  ['a picture in a close-up of a page', '#345', { roll: 9 }],
])('returns null for %s', async (_title, color, pose) => {
  const box = drawRect(projectSheet({ ...pose, aspectRatio: 1.4 }), color);

  expect(await detectInScene(drawTextPage(WHOLE_PHOTO), box)).toBeNull();
});

test('returns null for a dialog in a screenshot', async () => {
  const dialog = projectSheet({ roll: 0, pitch: 0, yaw: 0 });

  expect(
    await detectInScene(drawDesk('#777'), drawTextPage(dialog)),
  ).toBeNull();
});

test('returns null for a shadow across a cropped page', async () => {
  const shadow = drawRect(projectSheet(), '#0007', {
    x: -1,
    y: 0.8,
    w: 3,
    h: 1,
  });

  expect(await detectInScene(drawTextPage(WHOLE_PHOTO), shadow)).toBeNull();
});

test('returns null for a sheet too small to be the subject', async () => {
  const label = drawRect(projectSheet({ scale: 0.18 }), '#eee');

  expect(await detectInScene(drawDesk(), label)).toBeNull();
});

test('returns null for a shape that no rectangle projects to', async () => {
  const parallelogram =
    '<polygon points="150,100 350,110 230,400 30,390" fill="#eee"/>';

  expect(await detectInScene(drawDesk(), parallelogram)).toBeNull();
});

test('returns null for two cards, because a crop would drop one', async () => {
  const cards = [0.28, 0.72].map((y, index) =>
    drawRect(
      projectSheet({
        aspectRatio: 1.586,
        roll: 6 - 11 * index,
        center: { x: 0.5, y },
      }),
      '#dde',
    ),
  );

  expect(await detectInScene(drawDesk(), ...cards)).toBeNull();
});

test('returns null for stripes at any angle', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 0, max: 179 }), async roll => {
      expect(await detectInScene(drawDesk(), drawStripes(roll))).toBeNull();
    }),
    { numRuns: 6 },
  );
});

test('returns null for any arrangement of round shapes', async () => {
  const fraction = fc.nat(100).map(percent => percent / 100);
  const centers = fc.array(fc.record({ x: fraction, y: fraction }), {
    minLength: 15,
    maxLength: 40,
  });

  await fc.assert(
    fc.asyncProperty(centers, async points => {
      expect(
        await detectInScene(drawDesk(), ...points.map(drawFinger)),
      ).toBeNull();
    }),
    { numRuns: 6 },
  );
});

test.each([
  [2, 2],
  [2, 2000],
  [2000, 2],
])('returns null for an image of %i by %i pixels', async (width, height) => {
  const bytes = await createQuadrantImage({ width, height }).png().toBuffer();

  expect(await detectInBytes(bytes)).toBeNull();
});

test.each(['id-front', 'id-back', 'statement'])(
  'returns null for the sample %s scan',
  async name => {
    const bytes = await readFile(`dev/samples/${name}-scan.jpg`);

    expect(await detectInBytes(bytes)).toBeNull();
  },
);
