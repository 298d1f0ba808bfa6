import { PDFDocument } from '@cantoo/pdf-lib';
import { countSplitFiles } from '@/engine/export/countSplitFiles';
import { createProject } from '@/engine/project/createProject';
import { getBaseName } from '@/utils/filePath';
import { getColorName } from '@test/bitmap';
import { createTestEngineContext } from '@test/engineContext';
import {
  createExportOptions,
  exportAndRead,
  importTextStrips,
} from '@test/fixtures/exports';
import { createSolidImage, importTestImage } from '@test/fixtures/images';
import { createPdfProject, createTextPdf } from '@test/fixtures/pdfs';
import { readPdfPages } from '@test/readPdf';

const STRIP_SIZE = { width: 10, height: 200 };

let context;
let project;

beforeAll(async () => {
  context = await createTestEngineContext();
  const pages = await importTextStrips(context, 3);
  project = createProject({ name: 'Payslips', pages });
});

function readLatin1(bytes) {
  return Buffer.from(bytes).toString('latin1');
}

test('writes the pages in project order', async () => {
  const colors = ['blue', 'red', 'yellow'];
  const pages = [];
  for (const color of colors) {
    const png = await createSolidImage(color, STRIP_SIZE).png().toBuffer();
    pages.push(await importTestImage(context, png));
  }

  const { contents } = await exportAndRead(context, { ...project, pages });

  const pdfPages = await readPdfPages(contents[0]);
  expect(pdfPages.map(page => getColorName(page.bitmap, 0.5, 0.5))).toEqual(
    colors,
  );
});

test('uses the chosen paper size', async () => {
  const { contents } = await exportAndRead(
    context,
    { ...project, pages: project.pages.slice(0, 1) },
    { pageSize: 'Letter' },
  );

  const [{ sizePt }] = await readPdfPages(contents[0]);
  expect(sizePt).toEqual({ width: 612, height: 792 });
});

test('the file name, as the title, is the only metadata', async () => {
  const { contents } = await exportAndRead(context, project, {
    fileName: 'كشف (1)',
  });

  const document = await PDFDocument.load(contents[0], {
    updateMetadata: false,
  });
  const info = document.context.lookup(document.context.trailerInfo.Info);
  expect(document.getTitle()).toBe('كشف (1).pdf');
  expect(info.keys().map(String)).toEqual(['/Title']);
  expect(document.catalog.keys().map(String)).toEqual(['/Type', '/Pages']);
});

describe.each([
  [150_000, 200],
  [50_000, 150],
])('with maxBytes %i', (maxBytes, expectedDpi) => {
  let result;

  beforeAll(async () => {
    result = await exportAndRead(context, project, { maxBytes });
  });

  test(`fits at ${expectedDpi} dpi`, () => {
    expect(result).toMatchObject({ fitted: true, dpi: expectedDpi });
    expect(result.contents[0].length).toBeLessThanOrEqual(maxBytes);
  });

  test('reports the size of the file on disk', () => {
    expect(result.files[0].bytes).toBe(result.contents[0].length);
  });

  test('keeps the quality when the limit equals the file size', async () => {
    const { jpegQuality } = await exportAndRead(context, project, {
      maxBytes: result.files[0].bytes,
    });

    expect(jpegQuality).toBe(result.jpegQuality);
  });

  test('lowers the quality by one when the limit is one byte less', async () => {
    const { jpegQuality } = await exportAndRead(context, project, {
      maxBytes: result.files[0].bytes - 1,
    });

    expect(jpegQuality).toBeCloseTo(result.jpegQuality - 0.01, 5);
  });
});

test('offers the smallest file, not fitted, when maxBytes is unreachable', async () => {
  const result = await exportAndRead(context, project, { maxBytes: 5000 });

  expect(result).toMatchObject({ fitted: false, dpi: 100, jpegQuality: 0.3 });
  expect(await readPdfPages(result.contents[0])).toHaveLength(3);
});

test('limits the image of oversized paper to 4000 pixels', async () => {
  const pdf = await createTextPdf(['Poster'], { width: 144, height: 14_400 });
  const poster = await createPdfProject(context, [pdf]);
  const pages = [{ ...poster.pages[0], filter: 'gray' }];

  const { contents } = await exportAndRead(context, { ...poster, pages });

  expect(readLatin1(contents[0])).toContain('/Height 4000\n');
});

describe('a Clean B/W page', () => {
  let result;

  beforeAll(async () => {
    const png = await createSolidImage('#ccc', STRIP_SIZE)
      .extend({ top: 20, background: 'black' })
      .png()
      .toBuffer();
    const pages = [{ ...(await importTestImage(context, png)), filter: 'bw' }];
    result = await exportAndRead(
      context,
      { ...project, pages },
      { maxBytes: 5000 },
    );
  });

  test('is stored as a 1-bit Group 4 image', () => {
    expect(readLatin1(result.contents[0])).toContain(
      '/BitsPerComponent 1\n/Filter /CCITTFaxDecode',
    );
  });

  test('shows black ink on white paper', async () => {
    const [{ bitmap }] = await readPdfPages(result.contents[0]);

    expect(getColorName(bitmap, 0.5, 0.04)).toBe('black');
    expect(getColorName(bitmap, 0.5, 0.6)).toBe('white');
  });

  test('has a dpi but no JPEG quality', () => {
    expect(result).toMatchObject({ dpi: 200, jpegQuality: null });
  });
});

describe('splitOutput', () => {
  const maxBytes = 35_000;
  let result;

  beforeAll(async () => {
    result = await exportAndRead(context, project, {
      maxBytes,
      splitOutput: true,
    });
  });

  test('fits every file at 150 dpi or better', () => {
    expect(result).toMatchObject({ fitted: true, dpi: 150 });
  });

  test('numbers the files in page order', () => {
    expect(
      result.files.map(file => [getBaseName(file.path), file.pageCount]),
    ).toEqual([
      ['PayslipsPart1.pdf', 2],
      ['PayslipsPart2.pdf', 1],
    ]);
  });

  test('writes as many files as countSplitFiles predicts', async () => {
    const options = createExportOptions({ maxBytes });

    expect(result.files).toHaveLength(
      await countSplitFiles(context, project, options),
    );
  });
});
