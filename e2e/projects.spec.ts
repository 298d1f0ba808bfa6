import { expect, type Locator, type Page } from '@playwright/test';
import ar from '@/i18n/locales/ar.json';
import de from '@/i18n/locales/de.json';
import { getColorName } from '@test/bitmap';
import { createSolidImage } from '@test/fixtures/images';
import { readPdfPages } from '@test/readPdf';
import {
  downloadFile,
  dragPointer,
  getButton,
  getPosition,
  pickFiles,
  test,
} from './support/app';
import { downloadExport } from './support/export';

async function importColors(page: Page, colors: string[]) {
  const files = await Promise.all(
    colors.map(async color => ({
      name: `${color}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await createSolidImage(color).jpeg().toBuffer(),
    })),
  );
  await pickFiles(page, 'Import photos', files);
  await expect(getButton(page, `Page ${colors.length}`)).toBeVisible();
}

/** The grid ignores a press until it has measured its cells and positioned each absolutely. */
async function waitUntilDraggable(tile: Locator) {
  await expect
    .poll(() =>
      tile.evaluate(
        (element: HTMLElement) =>
          element.closest('[style*="position: absolute"]')?.clientWidth ===
          element.offsetWidth,
      ),
    )
    .toBe(true);
}

async function readPageColors(bytes: Uint8Array) {
  const pdfPages = await readPdfPages(bytes);
  return pdfPages.map(({ bitmap }) => getColorName(bitmap, 0.5, 0.5));
}

test('a page dragged to the front is first in the PDF', async ({ page }) => {
  await importColors(page, ['red', 'lime', 'blue', 'yellow', 'cyan']);
  await waitUntilDraggable(getButton(page, 'Page 5'));

  await dragPointer(
    page,
    await getPosition(getButton(page, 'Page 5')),
    await getPosition(getButton(page, 'Page 1')),
    { holdMs: 600 },
  );

  const { bytes } = await downloadExport(page);
  expect(await readPageColors(bytes)).toEqual([
    'cyan',
    'red',
    'green',
    'blue',
    'yellow',
  ]);
});

test('a right-to-left grid starts at the right and reorders by dragging', async ({
  page,
}) => {
  await importColors(page, ['red', 'lime', 'blue', 'yellow']);
  await getButton(page, 'Back').click();
  await page.getByLabel('Settings').click();
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.getByLabel(ar.tabs.projects).click();
  await getButton(page, /^Document 1/).click();
  const [firstTile, lastTile] = [
    getButton(page, /^الصفحة [1١]$/),
    getButton(page, /^الصفحة [4٤]$/),
  ];
  await waitUntilDraggable(firstTile);
  const firstPosition = await getPosition(firstTile);
  expect(firstPosition.x).toBeGreaterThan(page.viewportSize()!.width * 0.67);

  await dragPointer(page, firstPosition, await getPosition(lastTile), {
    holdMs: 600,
  });

  await getButton(page, ar.editor.export).click();
  await getButton(page, ar.export.build).click();
  const { bytes } = await downloadFile(page, ar.export.share);
  expect(await readPageColors(bytes)).toEqual([
    'green',
    'blue',
    'yellow',
    'red',
  ]);
});

test('a swipe deletes a project after a confirmation', async ({ page }) => {
  await importColors(page, ['red']);
  await getButton(page, 'Back').click();
  const row = getButton(page, /^Document 1/);

  await dragPointer(
    page,
    await getPosition(row, 0.9),
    await getPosition(row, 0.2),
  );
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No documents yet')).toBeVisible();
});

test('the last of 200 pages can be deleted after a restart', async ({
  page,
}) => {
  await importColors(page, Array(200).fill('red'));
  await page.reload();

  await getButton(page, /^Document 1/).click();
  await getButton(page, 'Delete pages').click();
  await page.getByRole('checkbox', { name: 'Page 200' }).click();
  await getButton(page, 'Delete 1 page').click();

  await expect(getButton(page, /^Page \d+$/)).toHaveCount(199);
});

test.describe('in German on a small phone', () => {
  test.use({ locale: 'de', viewport: { width: 320, height: 568 } });

  test('the footer buttons of the Editor share one row', async ({ page }) => {
    await pickFiles(page, de.import.photos, ['dev/samples/id-front-scan.jpg']);

    const addPosition = await getPosition(getButton(page, de.editor.addPages));
    const exportPosition = await getPosition(getButton(page, de.editor.export));

    expect(addPosition.y).toBe(exportPosition.y);
  });
});
