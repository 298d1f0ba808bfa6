import { createTestEngineContext } from '@test/engineContext';
import {
  createScannedPdf,
  exportAndRead,
  importTextStrips,
} from '@test/fixtures/exports';
import { createPdfProject, createTextPdf } from '@test/fixtures/pdfs';
import { createPhonePhoto } from '@test/fixtures/phonePhoto';
import { readPdfPages } from '@test/readPdf';

let context;
/** Two text pages, then one scanned page of about 130 KB. */
let project;

beforeAll(async () => {
  context = await createTestEngineContext();
  const { bytes } = await createPhonePhoto({ seed: 1, height: 600 });
  project = await createPdfProject(context, [
    await createTextPdf(['First', 'Second']),
    await createScannedPdf([bytes], { width: 150, height: 212 }),
  ]);
});

async function readPageTexts({ contents }) {
  return (await readPdfPages(contents[0])).map(page => page.text);
}

test('keeps the text of a PDF that is merged with photos under a limit', async () => {
  const [first, second] = project.pages;
  const pages = [second, ...(await importTextStrips(context, 3)), first];

  const result = await exportAndRead(
    context,
    { ...project, pages },
    { maxBytes: 50_000 },
  );

  expect(result.fitted).toBe(true);
  expect(await readPageTexts(result)).toEqual(['Second', '', '', '', 'First']);
});

test('reports no quality or dpi when every page is copied', async () => {
  const result = await exportAndRead(context, project, { maxBytes: 1_000_000 });

  expect(result).toMatchObject({ fitted: true, jpegQuality: null, dpi: null });
});

test('attributes the bytes of a copied image to its page', async () => {
  const { files, pageBytes } = await exportAndRead(context, project);

  expect(pageBytes[2]).toBeGreaterThan(0.95 * files[0].bytes);
});

test('shrinks a large scan and keeps the text pages copied', async () => {
  const result = await exportAndRead(context, project, { maxBytes: 30_000 });

  expect(result).toMatchObject({
    fitted: true,
    rasterizedPdfPageCount: 1,
    copiedPageIds: [project.pages[0].id, project.pages[1].id],
  });
});

test('offers the plain copy of text pages when maxBytes is unreachable', async () => {
  const textOnly = { ...project, pages: project.pages.slice(0, 2) };
  const plainCopy = await exportAndRead(context, textOnly);

  const result = await exportAndRead(context, textOnly, { maxBytes: 100 });

  expect(result.fitted).toBe(false);
  expect(result.files[0].bytes).toBe(plainCopy.files[0].bytes);
});
