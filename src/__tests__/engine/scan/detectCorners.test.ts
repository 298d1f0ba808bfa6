import { readFile } from 'node:fs/promises';
import fc from 'fast-check';
import {
  detectInBytes,
  detectInScene,
  measureCornerError,
} from '@test/detection';
import {
  drawDesk,
  drawFinger,
  drawRect,
  drawStripes,
  drawTextPage,
  projectSheet,
  WHOLE_PHOTO,
} from '@test/fixtures/scenes';

/** As a fraction of the photo: about one pixel of the coarse copy. */
const TOLERANCE = 0.005;
const sheet = projectSheet();

async function expectCorners(expected, ...layers) {
  const corners = await detectInScene(...layers);
  expect(measureCornerError(corners, expected)).toBeLessThan(TOLERANCE);
}

test('finds a page in any pose, clockwise from the top left', async () => {
  const poses = fc.record({
    scale: fc.integer({ min: 35, max: 52 }).map(percent => percent / 100),
    roll: fc
      .integer({ min: 2, max: 35 })
      .chain(roll => fc.constantFrom(roll, -roll)),
    pitch: fc.integer({ min: -30, max: 30 }),
    yaw: fc.integer({ min: -15, max: 15 }),
  });

  await fc.assert(
    fc.asyncProperty(poses.map(projectSheet), corners =>
      expectCorners(corners, drawDesk(), drawTextPage(corners)),
    ),
    { numRuns: 12 },
  );
});

// At 7 and 97 degrees, the stripes run along the page's sides.
test.each([0, 7, 45, 97])(
  'finds a page on stripes at %i degrees',
  async roll => {
    await expectCorners(
      sheet,
      drawDesk(),
      drawStripes(roll),
      drawTextPage(sheet),
    );
  },
);

test('finds a corner that a finger hides', async () => {
  await expectCorners(
    sheet,
    drawDesk(),
    drawTextPage(sheet),
    drawFinger(sheet[2]),
  );
});

test('finds a white page on a nearly white desk', async () => {
  await expectCorners(sheet, drawDesk('#e6e6e6'), drawTextPage(sheet));
});

test('finds a page that differs from the desk in hue only', async () => {
  await expectCorners(
    sheet,
    drawDesk('#b4c8dc'),
    drawTextPage(sheet, '#dcc8b4'),
  );
});

test('keeps the part of a page that lies in shadow', async () => {
  const shadow = drawRect(WHOLE_PHOTO, '#0006', { x: 0, y: 0.6, w: 1, h: 0.4 });

  await expectCorners(sheet, drawDesk(), drawTextPage(sheet), shadow);
});

test('prefers a page to the picture on it, which has more contrast', async () => {
  const picture = drawRect(sheet, '#123', { x: 0.15, y: 0.2, w: 0.7, h: 0.4 });

  await expectCorners(sheet, drawDesk('#ccc'), drawTextPage(sheet), picture);
});

test("prefers a page's side to the desk's edge, which has more contrast", async () => {
  const floor = drawRect(sheet, '#000', { x: -1, y: -1.1, w: 3, h: 1 });

  await expectCorners(sheet, drawDesk('#bbb'), floor, drawTextPage(sheet));
});

test('finds a page that nearly fills the photo', async () => {
  const large = projectSheet({ scale: 0.9, roll: 1, pitch: -2, yaw: 0 });

  await expectCorners(large, drawDesk(), drawTextPage(large));
});

test("extends a card's sides past its rounded corners", async () => {
  const card = projectSheet({
    aspectRatio: 1.6,
    scale: 0.5,
    roll: 10,
    pitch: 0,
    yaw: 0,
  });
  const roundedCard =
    '<rect x="96" y="196" width="192" height="120" rx="9" fill="#cde" transform="rotate(10 192 256)"/>';

  await expectCorners(card, drawDesk(), roundedCard);
});

test("keeps a card's magnetic stripe", async () => {
  const card = projectSheet({ aspectRatio: 1.586, scale: 0.7 });
  const stripe = drawRect(card, '#111', { x: 0, y: 0.1, w: 1, h: 0.22 });

  await expectCorners(card, drawDesk(), drawRect(card, '#dde'), stripe);
});

test("keeps a card's dark header on a dark desk", async () => {
  const card = projectSheet({ aspectRatio: 1.586, scale: 0.7 });
  const header = drawRect(card, '#334', { x: 0, y: 0, w: 1, h: 0.2 });

  await expectCorners(card, drawDesk('#444'), drawRect(card, '#dde'), header);
});

test('ends a page that leaves the photo at the border', async () => {
  const partial = projectSheet({ center: { x: 0.5, y: 0.8 }, roll: 3 });

  const corners = await detectInScene(drawDesk(), drawTextPage(partial));

  expect(corners?.map(({ y }) => y)).toEqual(
    [partial[0].y, partial[1].y, 1, 1].map(y => expect.closeTo(y, 2)),
  );
});

test('moves a corner just outside the photo onto the border', async () => {
  const overhanging = projectSheet({ center: { x: 0.33, y: 0.5 } });

  const corners = await detectInScene(drawDesk(), drawTextPage(overhanging));

  expect(overhanging[3].x).toBeLessThan(0);
  expect(corners?.[3].x).toBe(0);
});

test.each([
  ['letter', [0.165, 0.718, 0.947, 0.19], [0.203, 0.156, 0.78, 0.868]],
  ['statement', [0.254, 0.838, 0.824, 0.072], [0.135, 0.174, 0.865, 0.8]],
  ['passport', [0.202, 0.866, 0.876, 0.07], [0.265, 0.316, 0.683, 0.608]],
])('finds the sample %s on wood grain', async (name, xValues, yValues) => {
  const expected = xValues.map((x, index) => ({ x, y: yValues[index] }));
  const bytes = await readFile(`dev/samples/${name}-photo.jpg`);

  const corners = await detectInBytes(bytes);

  expect(measureCornerError(corners, expected)).toBeLessThan(TOLERANCE);
});
