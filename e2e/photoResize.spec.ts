import { expect, type Page } from '@playwright/test';
import type { Point } from '@/types/geometry';
import { decodeBitmap, getColorName, getQuadrantColors } from '@test/bitmap';
import { createQuadrantImage } from '@test/fixtures/images';
import {
  downloadFile,
  dragPointer,
  getButton,
  getPosition,
  pickFiles,
  test,
} from './support/app';

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  const buffer = await createQuadrantImage({ width: 400, height: 400 })
    .png()
    .toBuffer();
  await page.getByRole('tab', { name: 'Photo Resize' }).click();
  await pickFiles(page, 'Choose a photo', [
    { name: 'portrait.png', mimeType: 'image/png', buffer },
  ]);
  await expect(page.getByTestId('crop-frame')).toBeVisible();
});

function getFramePosition(page: Page, x?: number, y?: number) {
  return getPosition(page.getByTestId('crop-frame'), x, y);
}

async function resizeAndShare(page: Page) {
  await getButton(page, 'Resize').click();
  const file = await downloadFile(page, 'Share');
  return { ...file, bitmap: await decodeBitmap(file.bytes) };
}

/** Moves one finger along each of `paths` at the same time. */
async function dragFingers(page: Page, paths: [Point, Point][]) {
  const stepCount = 20;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([from, to]) => ({
        x: from.x + ((to.x - from.x) * step) / stepCount,
        y: from.y + ((to.y - from.y) * step) / stepCount,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test("a preset gives the portal's pixels, byte range and file name", async ({
  page,
}) => {
  await getButton(page, /No preset/).click();
  await page.getByLabel('Search presets').fill('Railway');
  await page.getByRole('radio', { name: /Railway/ }).click();

  const { name, bytes, bitmap } = await resizeAndShare(page);

  expect(name).toBe('Signature.jpg');
  expect([bitmap.width, bitmap.height]).toEqual([280, 120]);
  expect(bytes.length).toBeGreaterThanOrEqual(30_720);
  expect(bytes.length).toBeLessThanOrEqual(49_000);
});

test('dragging a corner crops towards the opposite corner', async ({
  page,
}) => {
  await dragPointer(
    page,
    await getFramePosition(page, 0, 0),
    await getFramePosition(page, 0.55, 0.55),
  );

  const { bitmap } = await resizeAndShare(page);

  expect(getQuadrantColors(bitmap)).toEqual(['blue', 'blue', 'blue', 'blue']);
});

test('the background colour fills a frame that is dragged past the photo', async ({
  page,
}) => {
  await dragPointer(
    page,
    await getFramePosition(page),
    await getFramePosition(page, 1, 0.5),
  );
  await page.getByRole('radio', { name: 'Black' }).click();

  const { bitmap } = await resizeAndShare(page);

  expect(getQuadrantColors(bitmap)).toEqual([
    'green',
    'black',
    'black',
    'blue',
  ]);
});

test('spreading two fingers enlarges the frame about its centre', async ({
  page,
}) => {
  await dragFingers(page, [
    [await getFramePosition(page, 0.3), await getFramePosition(page, 0)],
    [await getFramePosition(page, 0.7), await getFramePosition(page, 1)],
  ]);

  const { bitmap } = await resizeAndShare(page);

  expect([0.03, 0.3, 0.7, 0.97].map(x => getColorName(bitmap, x, 0.3))).toEqual(
    ['white', 'red', 'green', 'white'],
  );
});

test('a swipe on the frame moves it instead of scrolling the screen', async ({
  page,
}) => {
  const buttonPosition = await getPosition(getButton(page, 'Change photo'));

  await dragFingers(page, [
    [await getFramePosition(page), await getFramePosition(page, 0.5, 0)],
  ]);

  expect((await getPosition(getButton(page, 'Change photo'))).y).toBe(
    buttonPosition.y,
  );
  const { bitmap } = await resizeAndShare(page);
  expect(getQuadrantColors(bitmap)).toEqual(['white', 'white', 'green', 'red']);
});

test('a swipe beside the frame scrolls the screen', async ({ page }) => {
  const start = await getFramePosition(page, -0.15, 0.7);

  await dragFingers(page, [[start, { ...start, y: start.y - 200 }]]);

  await expect(page.getByRole('radio', { name: 'White' })).toBeInViewport();
});
