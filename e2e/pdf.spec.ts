import { expect, type Page } from '@playwright/test';
import {
  createEncryptedPdf,
  createFormPdf,
  createTextPdf,
} from '@test/fixtures/pdfs';
import { createPhonePhoto } from '@test/fixtures/phonePhoto';
import { readPdfPages } from '@test/readPdf';
import { getButton, pickFiles, test } from './support/app';
import { downloadExport } from './support/export';

function importPdf(page: Page, bytes: Uint8Array): Promise<void> {
  return pickFiles(page, 'Import PDF', [
    {
      name: 'document.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from(bytes),
    },
  ]);
}

async function submitPassword(page: Page, password: string): Promise<void> {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Unlock').click();
}

test('a locked PDF exports unlocked after a wrong and a right password', async ({
  page,
}) => {
  await importPdf(page, await createEncryptedPdf(['Balance'], 'correct'));
  await submitPassword(page, 'wrong');
  await expect(page.getByText('Incorrect password')).toBeVisible();
  await submitPassword(page, 'correct');

  const { bytes } = await downloadExport(page);

  expect((await readPdfPages(bytes))[0].text).toBe('Balance');
});

test('answers from Fill form are in the exported file', async ({ page }) => {
  await importPdf(page, await createFormPdf());
  await getButton(page, 'Fill form').click();
  await page.getByLabel('Full name').fill('Nguyễn Łukasz 王');
  await page.getByLabel('Address').fill('12 Long Street\nNairobi');
  await getButton(page, 'Choose from the list').click();
  await page.getByRole('radio', { name: 'Kenya' }).click();
  await getButton(page, 'Done').click();

  const [{ text }] = await readPdfPages((await downloadExport(page)).bytes);

  expect(text.split('\r\n')).toEqual([
    'Application',
    'Nguyễn Łukasz 王',
    '12 Long Street',
    'Nairobi',
    'Kenya',
  ]);
});

test('a text PDF merged with three photos under 1 MB keeps its text', async ({
  page,
}) => {
  const photos = await Promise.all(
    [1, 2, 3].map(async seed => ({
      name: `photo${seed}.jpg`,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(
        (await createPhonePhoto({ seed, height: 2400 })).bytes,
      ),
    })),
  );
  await importPdf(page, await createTextPdf(['Curriculum vitae']));
  await getButton(page, 'Add pages').click();
  await pickFiles(page, 'Import photos', photos);
  await expect(getButton(page, 'Page 4')).toBeVisible();

  const { bytes } = await downloadExport(page, '1');

  expect(bytes.length).toBeLessThanOrEqual(1_000_000);
  const pages = await readPdfPages(bytes);
  expect(pages.map(({ text }) => text)).toEqual([
    'Curriculum vitae',
    '',
    '',
    '',
  ]);
});
