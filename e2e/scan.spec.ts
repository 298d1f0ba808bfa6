import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { createRectTransform, transformQuad } from '@/engine/geometry/matrix';
import { computeBounds } from '@/engine/geometry/shapes';
import type { Quad } from '@/types/geometry';
import { decodeBitmap, type Bitmap } from '@test/bitmap';
import { readPdfPages } from '@test/readPdf';
import {
  dragPointer,
  getButton,
  getPosition,
  pickFiles,
  test,
} from './support/app';
import { downloadExport } from './support/export';

const CORNER_NAMES = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];
/** Fractions of letter-photo.jpg. */
const LETTER_CORNERS: Quad = [
  { x: 0.165, y: 0.203 },
  { x: 0.718, y: 0.156 },
  { x: 0.947, y: 0.78 },
  { x: 0.19, y: 0.868 },
];
const GRID_SIZE = 40;
const MIN_SIMILARITY = 0.85;

/** Vertical brightness gradients on a coarse grid: they follow the text, not the lighting. */
async function computeGradients({ data, width, height }: Bitmap) {
  const cells = await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(GRID_SIZE, GRID_SIZE, { fit: 'fill' })
    .extractChannel('green')
    .raw()
    .toBuffer();
  return [...cells.subarray(GRID_SIZE)].map(
    (cell, index) => cell - cells[index],
  );
}

/** Returns the cosine similarity of `bitmap` and the flat scan of a sample. */
async function compareWithScan(bitmap: Bitmap, sampleName: string) {
  const scanBytes = await readFile(`dev/samples/${sampleName}-scan.jpg`);
  const expected = await computeGradients(await decodeBitmap(scanBytes));
  const actual = await computeGradients(bitmap);
  const dotProduct = actual.reduce(
    (sum, value, index) => sum + value * expected[index],
    0,
  );
  return dotProduct / (Math.hypot(...actual) * Math.hypot(...expected));
}

async function exportBitmaps(page: Page) {
  const { bytes } = await downloadExport(page);
  return (await readPdfPages(bytes)).map(({ bitmap }) => bitmap);
}

/** The sample camera's first photo is the letter. */
async function photographLetter(page: Page) {
  await page.goto('/?scanner=unavailable');
  await getButton(page, 'Scan').click();
  await getButton(page, 'Take a photo').click();
}

function getHandlePositions(page: Page) {
  return Promise.all(
    CORNER_NAMES.map(name => getPosition(getButton(page, `${name} corner`))),
  );
}

test('scanning resumes after camera access is granted in Settings', async ({
  page,
}) => {
  await page.goto('/?camera=denied');
  await getButton(page, 'Scan').click();

  await getButton(page, 'Open Settings').click();

  await expect(getButton(page, /^Page \d$/)).toHaveCount(3);
});

test('skewed camera photos become flat, upright pages in the PDF', async ({
  page,
}) => {
  await photographLetter(page);
  await getButton(page, 'Add another page').click();
  await getButton(page, 'Done').click();

  const [letter, statement] = await exportBitmaps(page);

  expect(await compareWithScan(letter, 'letter')).toBeGreaterThan(
    MIN_SIMILARITY,
  );
  expect(await compareWithScan(statement, 'statement')).toBeGreaterThan(
    MIN_SIMILARITY,
  );
});

test('dragging the four handles onto the sheet flattens it', async ({
  page,
}) => {
  await photographLetter(page);
  await getButton(page, 'Whole photo').click();
  await expect(page.getByText('The whole photo is kept')).toBeVisible();
  const handles = await getHandlePositions(page);
  const sheetCorners = transformQuad(
    createRectTransform(computeBounds(handles)),
    LETTER_CORNERS,
  );

  for (const [index, handle] of handles.entries()) {
    await dragPointer(page, handle, sheetCorners[index]);
  }
  await getButton(page, 'Done').click();

  const [letter] = await exportBitmaps(page);
  expect(await compareWithScan(letter, 'letter')).toBeGreaterThan(
    MIN_SIMILARITY,
  );
});

test('a handle dragged across the sheet moves back', async ({ page }) => {
  await photographLetter(page);
  const handles = await getHandlePositions(page);
  const [topLeft, , bottomRight] = handles;

  await dragPointer(page, topLeft, {
    x: bottomRight.x - 40,
    y: bottomRight.y - 40,
  });

  await expect(page.getByText("That shape can't be flattened")).toBeVisible();
  expect(await getHandlePositions(page)).toEqual(handles);
});

test('an imported photo is exported whole unless it is flattened', async ({
  page,
}) => {
  await pickFiles(page, 'Import photos', ['dev/samples/letter-photo.jpg']);
  await expect(page.getByText('Page edges found in 1 photo')).toBeVisible();
  const [whole] = await exportBitmaps(page);
  await getButton(page, 'Back').click();

  await getButton(page, 'Flatten').click();
  const [flattened] = await exportBitmaps(page);

  expect(await compareWithScan(whole, 'letter')).toBeLessThan(0.2);
  expect(await compareWithScan(flattened, 'letter')).toBeGreaterThan(
    MIN_SIMILARITY,
  );
});
