import { expect, type Page } from '@playwright/test';
import { downloadFile, getButton } from './app';

/** From the Editor, opens Export, types `limit` if given, builds and waits for the result. */
export async function buildExport(page: Page, limit?: string): Promise<void> {
  await getButton(page, 'Export').click();
  if (limit !== undefined) {
    await page.getByRole('textbox', { name: 'Size limit' }).fill(limit);
  }
  await getButton(page, 'Build').click();
  await expect(getButton(page, 'Share')).toBeVisible({ timeout: 150_000 });
}

/** From the Editor, builds the project and returns the shared file. */
export async function downloadExport(page: Page, limit?: string) {
  await buildExport(page, limit);
  return downloadFile(page, 'Share');
}
