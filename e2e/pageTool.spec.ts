import { expect, type Page } from '@playwright/test';
import type { Rect } from '@/types/geometry';
import {
  getColorName,
  getPixel,
  getQuadrantColors,
  type Bitmap,
} from '@test/bitmap';
import { computeRectError, findDarkBounds } from '@test/darkBounds';
import { createQuadrantImage, createSolidImage } from '@test/fixtures/images';
import { dragPointer, getButton, getPosition, test } from './support/app';
import {
  dragOnPage,
  exportBitmaps,
  getShownPage,
  importImages,
  openTool,
  pinchOpen,
  selectTool,
} from './support/pageTool';

/** The aspect ratio of A4, so fractions of the photo are fractions of the exported page. */
const PHOTO_SIZE = { width: 210, height: 297 };

const createWhitePhoto = () => createSolidImage('white', PHOTO_SIZE);

function expectDarkBounds(bitmap: Bitmap, expected: Rect): void {
  const bounds = findDarkBounds(bitmap);
  expect(
    computeRectError(bounds, expected),
    JSON.stringify(bounds),
  ).toBeLessThan(0.01);
}

/** Returns the bounds of an overlay on screen, in fractions of the page. */
async function getOverlayRect(
  page: Page,
  name: string | RegExp,
): Promise<Rect> {
  const pageBox = (await getShownPage(page).boundingBox())!;
  const box = (await getButton(page, name).boundingBox())!;
  return {
    x: (box.x - pageBox.x) / pageBox.width,
    y: (box.y - pageBox.y) / pageBox.height,
    w: box.width / pageBox.width,
    h: box.height / pageBox.height,
  };
}

test('a crop handle cuts the page', async ({ page }) => {
  await importImages(page, [createQuadrantImage(PHOTO_SIZE)]);
  await openTool(page, 'Crop');

  await dragOnPage(page, [0, 0], [0.55, 0.55]);

  const [bitmap] = await exportBitmaps(page);
  expect(getQuadrantColors(bitmap)).toEqual(['blue', 'blue', 'blue', 'blue']);
});

test('Rotate turns the page clockwise', async ({ page }) => {
  await importImages(page, [createQuadrantImage(PHOTO_SIZE)]);
  await openTool(page, 'Rotate');

  await getButton(page, 'Rotate 90°').click();

  const [bitmap] = await exportBitmaps(page);
  expect(getQuadrantColors(bitmap)).toEqual(['yellow', 'red', 'green', 'blue']);
});

test('the slider straightens by up to 15 degrees', async ({ page }) => {
  await importImages(page, [createQuadrantImage(PHOTO_SIZE)]);
  await openTool(page, 'Rotate');
  const slider = page.getByRole('slider', { name: 'Straighten' });

  await dragPointer(
    page,
    await getPosition(slider, 0.5, 0.7),
    await getPosition(slider, 1.1, 0.7),
  );

  // At 15 degrees, the boundary between red and green crosses y = 0.2 at x = 0.614.
  const [bitmap] = await exportBitmaps(page);
  expect([0.6, 0.63].map(x => getColorName(bitmap, x, 0.2))).toEqual([
    'red',
    'green',
  ]);
});

for (const [name, expected] of [
  ['Grayscale', 203],
  ['Clean B/W', 255],
] as const) {
  test(`${name} applies to all pages`, async ({ page }) => {
    const photo = createSolidImage('rgb(230, 200, 150)', PHOTO_SIZE);
    await importImages(page, [photo, photo.clone()]);
    await openTool(page, 'Filter');

    await page.getByRole('radio', { name }).click();
    await getButton(page, 'Apply to all pages').click();

    const pixels = (await exportBitmaps(page)).map(bitmap =>
      getPixel(bitmap, 0.5, 0.5),
    );
    expect(pixels).toEqual(Array(2).fill([expected, expected, expected, 255]));
  });
}

test.describe('Redact', () => {
  test.beforeEach(async ({ page }) => {
    await importImages(page, [createWhitePhoto()]);
    await openTool(page, 'Redact');
  });

  test('a box is drawn, moved and resized', async ({ page }) => {
    await dragOnPage(page, [0.1, 0.1], [0.4, 0.2]);
    await dragOnPage(page, [0.25, 0.15], [0.45, 0.55]);
    await dragOnPage(page, [0.62, 0.61], [0.82, 0.71]);

    const [bitmap] = await exportBitmaps(page);
    expectDarkBounds(bitmap, { x: 0.3, y: 0.5, w: 0.5, h: 0.2 });
  });

  test('a tapped box is deleted', async ({ page }) => {
    await dragOnPage(page, [0.1, 0.1], [0.4, 0.2]);
    await dragOnPage(page, [0.5, 0.6], [0.9, 0.7]);

    await getButton(page, 'Black box 1').click();
    await getButton(page, 'Delete').click();

    const [bitmap] = await exportBitmaps(page);
    expectDarkBounds(bitmap, { x: 0.5, y: 0.6, w: 0.4, h: 0.1 });
  });

  test('a pinch zooms in for a small box', async ({ page }) => {
    await pinchOpen(page, await getPosition(getShownPage(page), 0.6, 0.3), 60);
    await expect
      .poll(async () => (await getShownPage(page).boundingBox())!.width)
      .toBeGreaterThan(600);

    await dragOnPage(page, [0.55, 0.29], [0.65, 0.31]);

    const [bitmap] = await exportBitmaps(page);
    expectDarkBounds(bitmap, { x: 0.55, y: 0.29, w: 0.1, h: 0.02 });
  });
});

const ANNOTATIONS = [
  {
    kind: 'Signature',
    label: 'Signature',
    async enterContent(page: Page) {
      await getButton(page, 'New signature').click();
      const pad = page.getByLabel('Signature pad');
      await dragPointer(
        page,
        await getPosition(pad, 0.2, 0.7),
        await getPosition(pad, 0.8, 0.3),
      );
      await getButton(page, 'Save').click();
    },
  },
  {
    kind: 'Text',
    label: 'نسخة सत्य प्रति 副本',
    async enterContent(page: Page) {
      await page.getByRole('textbox').fill('نسخة सत्य प्रति 副本');
      await getButton(page, 'Save').click();
    },
  },
  {
    kind: 'Date',
    label: /^\d\d\/\d\d\/\d{4}$/,
    enterContent: (page: Page) => getButton(page, 'Save').click(),
  },
  { kind: 'Check mark', label: 'Check mark' },
];

for (const { kind, label, enterContent } of ANNOTATIONS) {
  test(`${kind} is exported where it was dragged, at twice its size`, async ({
    page,
  }) => {
    await importImages(page, [createWhitePhoto()]);
    await openTool(page, 'Add');
    await getButton(page, kind).click();
    await enterContent?.(page);
    await expect(getButton(page, 'Delete')).toBeVisible();

    await dragOnPage(page, [0.5, 0.5], [0.25, 0.7]);
    const { x, y, w, h } = await getOverlayRect(page, label);
    const [handleX, handleY] = [x + w + 0.02, y + h + 0.015];
    await dragOnPage(page, [handleX, handleY], [handleX + w, handleY + h]);

    const [bitmap] = await exportBitmaps(page);
    const ink = findDarkBounds(bitmap)!;
    expect(Math.abs(ink.x + ink.w / 2 - (0.25 + w / 2))).toBeLessThan(0.01);
    expect(Math.abs(ink.y + ink.h / 2 - (0.7 + h / 2))).toBeLessThan(0.01);
    expect(ink.w / w).toBeGreaterThan(1.6);
    expect(ink.w / w).toBeLessThan(2.1);
  });
}

test.describe('ID sides', () => {
  test.beforeEach(async ({ page }) => {
    await importImages(page, [
      createQuadrantImage(PHOTO_SIZE),
      createSolidImage('cyan', PHOTO_SIZE),
    ]);
    await openTool(page, 'Crop');
    await dragOnPage(page, [1, 1], [0.45, 0.45]);
    await getButton(page, 'Back').click();

    await getButton(page, 'Combine ID sides').click();
    await page.getByRole('checkbox', { name: 'Page 1' }).click();
    await page.getByRole('checkbox', { name: 'Page 2' }).click();
    await getButton(page, 'Put both on one page').click();

    await getButton(page, 'Page 1').click();
    await page.getByRole('radio', { name: 'Back side' }).click();
    await selectTool(page, 'Redact');
    await dragOnPage(page, [0.3, 0.4], [0.7, 0.6]);
  });

  test('share one page, each with its edits', async ({ page }) => {
    const bitmaps = await exportBitmaps(page);

    expect(
      bitmaps.map(bitmap =>
        [0.4, 0.5, 0.6, 0.75].map(y => getColorName(bitmap, 0.55, y)),
      ),
    ).toEqual([['red', 'white', 'cyan', 'black']]);
  });

  test('keep their edits when separated', async ({ page }) => {
    await getButton(page, 'Separate').click();

    const [front, back] = await exportBitmaps(page);
    expect(getQuadrantColors(front)).toEqual(['red', 'red', 'red', 'red']);
    expectDarkBounds(back, { x: 0.3, y: 0.4, w: 0.4, h: 0.2 });
  });
});
