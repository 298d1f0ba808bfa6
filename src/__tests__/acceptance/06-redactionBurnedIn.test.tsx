import { TextDecoder } from 'node:util';
import { screen } from '@testing-library/react-native';
import { createPickedFile } from '@dev/shared/pickedFile';
import { launchApp, pressButton } from '@test/app';
import { computeRectError, findDarkBounds } from '@test/darkBounds';
import {
  buildExport,
  exportFromEditor,
  openExport,
  shareExport,
  typeLimit,
} from '@test/export';
import { createTextPdf, hasTextInPdfObjects } from '@test/fixtures/pdfs';
import { dragOnPage, openPageTool, selectTool } from '@test/pageTool';
import { readPdfPages } from '@test/readPdf';
import { createTestServices } from '@test/testServices';

const ACCOUNT_NUMBER = '4417123456789113';

// PDFium returns text as UTF-16, which Expo's TextDecoder cannot read.
globalThis.TextDecoder = TextDecoder;

let services;

async function importStatement() {
  services = await createTestServices();
  const bytes = await createTextPdf([ACCOUNT_NUMBER, 'Terms']);
  services.pdfPicker.pickPdfs.mockResolvedValue([
    createPickedFile(services.fileSystem, 'statement.pdf', bytes),
  ]);
  await launchApp(services);
  await pressButton('Import PDF');
}

async function redactAccountNumber() {
  await openPageTool();
  selectTool('Redact');
  await dragOnPage({ x: 0.05, y: 0.1 }, { x: 0.7, y: 0.2 });
  await pressButton('Back');
}

describe.each([
  ['no limit', ''],
  ['a limit of 1 MB', '1'],
])('a redacted number, exported with %s,', (_title, limit) => {
  let bytes;

  beforeAll(async () => {
    await importStatement();
    await redactAccountNumber();
    await openExport();
    typeLimit(limit);
    await buildExport();
    [{ bytes }] = await shareExport(services);
  });

  test('cannot be found by text search or copied', async () => {
    const pages = await readPdfPages(bytes);

    expect(pages.map(page => page.text)).toEqual(['', '']);
  });

  test('is in no object or stream', async () => {
    expect(await hasTextInPdfObjects(bytes, ACCOUNT_NUMBER)).toBe(false);
  });

  test('is covered by a black box in the page image', async () => {
    const [{ bitmap }] = await readPdfPages(bytes);

    // The 3:4 page fills 94% of the height of A4.
    const expected = { x: 0.05, y: 0.123, w: 0.65, h: 0.094 };
    expect(computeRectError(findDarkBounds(bitmap), expected)).toBeLessThan(
      0.01,
    );
  });
});

test('both searches find the number when it is not redacted', async () => {
  await importStatement();

  const bytes = await exportFromEditor(services);

  expect((await readPdfPages(bytes))[0].text).toContain(ACCOUNT_NUMBER);
  expect(await hasTextInPdfObjects(bytes, ACCOUNT_NUMBER)).toBe(true);
});

test('an export built before the redaction can no longer be shared', async () => {
  await importStatement();
  await exportFromEditor(services);
  await pressButton('Back');

  await redactAccountNumber();
  await openExport();

  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});
