import { writeFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { createPhonePhoto } from '@test/fixtures/phonePhoto';
import { readPdfPages } from '@test/readPdf';
import {
  downloadFile,
  getButton,
  getPosition,
  pickFiles,
  test,
} from './support/app';
import { buildExport } from './support/export';

const SAMPLE_PATHS = ['letter', 'statement', 'passport'].map(
  name => `dev/samples/${name}-scan.jpg`,
);

function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

test('12 photos of 4 MB become one shared PDF within 2 MB', async ({
  page,
}) => {
  test.slow();
  const files = [];
  for (let seed = 0; seed < 12; seed++) {
    const path = test.info().outputPath(`photo-${seed}.jpg`);
    await writeFile(path, (await createPhonePhoto({ seed })).bytes);
    files.push(path);
  }
  await pickFiles(page, 'Import photos', files);

  await buildExport(page, '2');

  await expect(getText(page, 'Fits the limit')).toBeVisible();
  await expect(getText(page, /^(Sharp|Easy to read)$/)).toBeVisible();
  const { bytes } = await downloadFile(page, 'Share');
  await expect(
    getText(page, `${bytes.length.toLocaleString('en')} bytes`),
  ).toBeVisible();
  expect(bytes.length).toBeLessThanOrEqual(2_000_000);
  expect(await readPdfPages(bytes)).toHaveLength(12);
});

test.describe('with three scans', () => {
  test.beforeEach(({ page }) => pickFiles(page, 'Import photos', SAMPLE_PATHS));

  test('black and white reaches a missed limit, and Undo reverts it', async ({
    page,
  }) => {
    await buildExport(page, '0,1');
    await expect(getText(page, "Can't reach 0.1 MB")).toBeVisible();

    await getButton(page, /Switch to black and white/).click();
    await expect(getText(page, 'Fits the limit')).toBeVisible();

    await getButton(page, 'Undo').click();
    await expect(getText(page, "Can't reach 0.1 MB")).toBeVisible();
  });

  test('a split reaches a missed limit', async ({ page }) => {
    await buildExport(page, '100 KB');

    await getButton(page, /Split into 3 files/).click();

    await expect(getText(page, 'Largest of 3 files')).toBeVisible();
    const { name, bytes } = await downloadFile(page, 'Share');
    expect(name).toBe('Document 1 part1.pdf');
    expect(bytes.length).toBeLessThanOrEqual(100_000);
  });

  test('removing a page reaches a missed limit', async ({ page }) => {
    await buildExport(page, '100 KB');

    await getButton(page, /Remove pages/).click();
    await page.getByRole('checkbox', { name: 'Page 3' }).click();
    await getButton(page, 'Delete 1 page').click();
    await buildExport(page);

    await expect(getText(page, 'Fits the limit')).toBeVisible();
  });

  test('Preview shows every page of the built PDF', async ({ page }) => {
    await buildExport(page);

    await getButton(page, 'Preview').click();

    await expect(page.getByTestId('pdf-page')).toHaveCount(3);
  });

  test('a double tap zooms the preview of a JPG', async ({ page }) => {
    await getButton(page, 'Export').click();
    await page.getByRole('radio', { name: 'JPG' }).click();
    await getButton(page, 'Build').click();
    await getButton(page, 'Preview').click();
    await getButton(page, 'Next file').click();
    const image = page.getByAltText('Document 1_p02.jpg');
    await expect(page.getByRole('progressbar')).toBeHidden();
    const { width } = (await image.boundingBox())!;
    const { x, y } = await getPosition(image);

    await page.mouse.dblclick(x, y, { delay: 30 });

    await expect
      .poll(async () => (await image.boundingBox())!.width)
      .toBeGreaterThan(2 * width);
  });
});
