import { expect, type Locator, type Page } from '@playwright/test';
import type { Sharp } from 'sharp';
import type { Point } from '@/types/geometry';
import type { Bitmap } from '@test/bitmap';
import { readPdfPages } from '@test/readPdf';
import { dragPointer, getButton, getPosition, pickFiles } from './app';
import { downloadExport } from './export';

type Fractions = [x: number, y: number];

export async function importImages(page: Page, images: Sharp[]): Promise<void> {
  const files = await Promise.all(
    images.map(async (image, index) => ({
      name: `photo-${index}.png`,
      mimeType: 'image/png',
      buffer: await image.png().toBuffer(),
    })),
  );
  await pickFiles(page, 'Import photos', files);
}

/** The page in the Page tool, at its zoomed position and size. */
export function getShownPage(page: Page): Locator {
  return page.getByTestId('page-viewport').getByRole('img');
}

export async function selectTool(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
  await expect(page.getByTestId('page-viewport')).toHaveAttribute(
    'aria-busy',
    'false',
  );
  // Waits until the page has stopped moving for the new tool's panel.
  await getShownPage(page).scrollIntoViewIfNeeded();
}

/** From the Editor, opens the first page with the tool `name`. */
export async function openTool(page: Page, name: string): Promise<void> {
  await getButton(page, 'Page 1').click();
  await selectTool(page, name);
}

export async function dragOnPage(
  page: Page,
  from: Fractions,
  to: Fractions,
): Promise<void> {
  await dragPointer(
    page,
    await getPosition(getShownPage(page), ...from),
    await getPosition(getShownPage(page), ...to),
  );
}

/** Spreads two fingers about `center`, and moves both by `offsetY` meanwhile. */
export async function pinchOpen(
  page: Page,
  center: Point,
  offsetY: number,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const stepCount = 16;
  for (let step = 0; step <= stepCount; step++) {
    const radius = 25 + 5 * step;
    const y = center.y + (offsetY * step) / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: center.x - radius, y },
        { id: 1, x: center.x + radius, y },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

/** Leaves the Page tool, exports a PDF and renders its pages. */
export async function exportBitmaps(page: Page): Promise<Bitmap[]> {
  await getButton(page, 'Back').click();
  const { bytes } = await downloadExport(page);
  return (await readPdfPages(bytes, { scale: 1 })).map(({ bitmap }) => bitmap);
}
