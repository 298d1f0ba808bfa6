import { expect, type Page } from '@playwright/test';
import {
  createEncryptedPdf,
  createFormPdf,
  hasTextInPdfObjects,
} from '@test/fixtures/pdfs';
import { readPdfPages } from '@test/readPdf';
import { getButton, pickFiles, test } from './support/app';
import { downloadExport } from './support/export';
import { dragOnPage, selectTool } from './support/pageTool';

const ACCOUNT_NUMBER = '40127788';

async function addPdf(page: Page, name: string, bytes: Uint8Array) {
  await getButton(page, 'Add pages').click();
  await pickFiles(page, 'Import PDF', [
    { name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) },
  ]);
}

test('a passport, an ID card, a redacted statement and a signed form merge under 4 MB', async ({
  page,
}) => {
  await test.step('flatten the passport photo', async () => {
    await pickFiles(page, 'Import photos', ['dev/samples/passport-photo.jpg']);
    await getButton(page, 'Flatten').click();
  });

  await test.step('combine the ID card', async () => {
    await getButton(page, 'Add pages').click();
    await pickFiles(page, 'Import photos', [
      'dev/samples/id-front-scan.jpg',
      'dev/samples/id-back-scan.jpg',
    ]);
    await expect(getButton(page, 'Page 3')).toBeVisible();
    await getButton(page, 'Combine ID sides').click();
    await page.getByRole('checkbox', { name: 'Page 2' }).click();
    await page.getByRole('checkbox', { name: 'Page 3' }).click();
    await getButton(page, 'Put both on one page').click();
  });

  await test.step('unlock and redact the statement', async () => {
    await addPdf(
      page,
      'statement.pdf',
      await createEncryptedPdf([ACCOUNT_NUMBER], 'secret'),
    );
    await page.getByLabel('Password').fill('secret');
    await getButton(page, 'Unlock').click();
    await getButton(page, 'Page 3').click();
    await selectTool(page, 'Redact');
    await dragOnPage(page, [0.05, 0.05], [0.9, 0.25]);
    await getButton(page, 'Back').click();
  });

  await test.step('sign the form', async () => {
    await addPdf(page, 'form.pdf', await createFormPdf());
    await getButton(page, 'Page 4').click();
    await selectTool(page, 'Add');
    await getButton(page, 'Signature').click();
    await getButton(page, 'New signature').click();
    await page.getByRole('radio', { name: 'Type' }).click();
    await page.getByLabel('Your name').fill('Specimen');
    await getButton(page, 'Save').click();
    await expect(
      page.getByRole('heading', { name: 'Page 4 of 4' }),
    ).toBeVisible();
    await getButton(page, 'Back').click();
  });

  const { bytes } = await downloadExport(page, '4');

  expect(bytes.length).toBeLessThanOrEqual(4_000_000);
  expect(await readPdfPages(bytes)).toHaveLength(4);
  expect(await hasTextInPdfObjects(bytes, ACCOUNT_NUMBER)).toBe(false);
});
