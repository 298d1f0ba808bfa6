import { expect, type Page } from '@playwright/test';
import { createSolidImage } from '@test/fixtures/images';
import {
  createSignaturePhoto,
  SCENE_LAYERS,
  SIGNATURE_SIZE,
} from '@test/fixtures/signaturePhoto';
import { computeBounds } from '@/engine/geometry/shapes';
import { getColorName, type Bitmap } from '@test/bitmap';
import { readPdfPages } from '@test/readPdf';
import {
  dragPointer,
  getButton,
  getPosition,
  pickFiles,
  test,
} from './support/app';
import { downloadExport } from './support/export';

// On a yellow page, any paper left in the signature would show as white.
test.beforeEach(async ({ page }) => {
  const buffer = await createSolidImage('yellow').png().toBuffer();
  await pickFiles(page, 'Import photos', [
    { name: 'form.png', mimeType: 'image/png', buffer },
  ]);
  await getButton(page, 'Page 1').click();
  await page.getByRole('tab', { name: 'Add' }).click();
  await getButton(page, 'Signature').click();
  await getButton(page, 'New signature').click();
});

/** Returns the pixel positions that have the colour `colorName`. */
function findPixels(bitmap: Bitmap, colorName: string) {
  const { width, height } = bitmap;
  return Array.from({ length: width * height }, (_value, index) => ({
    x: (index % width) + 0.5,
    y: Math.floor(index / width) + 0.5,
  })).filter(
    ({ x, y }) => getColorName(bitmap, x / width, y / height) === colorName,
  );
}

async function saveAndExport(page: Page) {
  await getButton(page, 'Save').click();
  await expect(
    page.getByRole('heading', { name: 'Page 1 of 1' }),
  ).toBeVisible();
  await getButton(page, 'Back').click();
  const { bytes } = await downloadExport(page);
  const [{ bitmap }] = await readPdfPages(bytes, { scale: 1.5 });
  return bitmap;
}

test('a drawn signature reaches the export in the shape of its strokes', async ({
  page,
}) => {
  const pad = page.getByLabel('Signature pad');
  const corner = await getPosition(pad, 0.2, 0.7);

  await dragPointer(page, { ...corner, y: corner.y - 100 }, corner);
  await dragPointer(page, corner, { ...corner, x: corner.x + 200 });
  const bitmap = await saveAndExport(page);

  const inkPixels = findPixels(bitmap, 'black');
  const { x, y, w, h } = computeBounds(inkPixels);
  expect(w / h).toBeCloseTo(203 / 103, 1);
  const isOnLeftOrBottomSide = inkPixels.every(
    pixel => pixel.x < x + 0.05 * w || pixel.y > y + 0.95 * h,
  );
  expect(isOnLeftOrBottomSide).toBe(true);
});

test('a typed signature reaches the export in the chosen ink', async ({
  page,
}) => {
  await page.getByRole('radio', { name: 'Type' }).click();
  await page.getByLabel('Your name').fill('Signed Here');
  await page.getByRole('radio', { name: 'Style 3' }).click();
  await page.getByRole('radio', { name: 'Blue' }).click();

  const bitmap = await saveAndExport(page);

  expect(findPixels(bitmap, 'blue').length).toBeGreaterThan(300);
});

test('a photo signature reaches the export without its paper or the desk', async ({
  page,
}) => {
  const { darkDesk, specks, shadow } = SCENE_LAYERS;
  const buffer = await createSignaturePhoto({
    inkColor: '#111',
    layers: [darkDesk, specks, shadow],
  });

  await page.getByRole('radio', { name: 'Photo' }).click();
  await pickFiles(page, 'Choose a photo', [
    { name: 'signature.jpg', mimeType: 'image/jpeg', buffer },
  ]);
  const bitmap = await saveAndExport(page);

  const { y, w, h } = computeBounds(findPixels(bitmap, 'black'));
  expect(h / w).toBeCloseTo(SIGNATURE_SIZE.height / SIGNATURE_SIZE.width, 1);
  const paperPixels = findPixels(bitmap, 'white').filter(
    pixel => pixel.y >= y && pixel.y <= y + h,
  );
  expect(paperPixels.length).toBeLessThan(0.02 * w * h);
});
