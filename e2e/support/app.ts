import { readFile } from 'node:fs/promises';
import {
  test as baseTest,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';
import type { Point } from '@/types/geometry';

export interface InputFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Opens the app, and fails the test on an uncaught error or a request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const violations: string[] = [];
    page.on('pageerror', error => violations.push(`Uncaught ${error.stack}`));
    page.on('request', request => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) {
        violations.push(`Request to ${url}`);
      }
    });
    await page.goto('/');
    await runTest(page);
    expect(violations).toEqual([]);
  },
});

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Presses the button that opens a picker and chooses `files` in it. */
export async function pickFiles(
  page: Page,
  buttonName: string,
  files: InputFile[] | string[],
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(files);
}

/** Presses a Share or Save button, which downloads the file in the preview. */
export async function downloadFile(
  page: Page,
  buttonName: string,
): Promise<{ name: string; bytes: Buffer }> {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

/** Returns the viewport position at fractions `x` and `y` of the element. */
export async function getPosition(
  locator: Locator,
  x = 0.5,
  y = 0.5,
): Promise<Point> {
  const box = (await locator.boundingBox())!;
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

export async function dragPointer(
  page: Page,
  from: Point,
  to: Point,
  { holdMs = 0 } = {},
): Promise<void> {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(to.x, to.y, { steps: 20 });
  await page.waitForTimeout(holdMs);
  await page.mouse.up();
}
