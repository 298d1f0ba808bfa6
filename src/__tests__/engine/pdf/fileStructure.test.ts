import { PDFHexString } from '@cantoo/pdf-lib';
import { decodeLatin1, decodeText } from '@/engine/pdf/objects';
import { inlineStreamLengths } from '@/engine/pdf/parse/inlineStreamLengths';
import { createTestEngineContext } from '@test/engineContext';
import { saveCopiedPages } from '@test/fixtures/pdfCopies';
import { createPdfProject } from '@test/fixtures/pdfs';
import {
  appendCrossReferences,
  formatRawPdf,
  formatTextStream,
  RAW_OBJECTS,
} from '@test/fixtures/rawPdfs';
import { readPdfPages } from '@test/readPdf';

const ORIGINAL_PDF = formatRawPdf(RAW_OBJECTS);
const UPDATED_PDF = formatRawPdf({ 5: formatTextStream('Two') }, ORIGINAL_PDF);

let context;

beforeAll(async () => {
  context = await createTestEngineContext();
});

function importRawPdf(pdf) {
  return createPdfProject(context, [new TextEncoder().encode(pdf)]);
}

async function readCopiedTexts(pdf) {
  const project = await importRawPdf(pdf);
  expect(project.pdfSources[0].isParseable).toBe(true);
  const pages = await readPdfPages(await saveCopiedPages(context, project));
  return pages.map(page => page.text);
}

test.each([3, 3000])(
  'copies a file with %i bytes before its header',
  async byteCount => {
    expect(await readCopiedTexts('x'.repeat(byteCount) + ORIGINAL_PDF)).toEqual(
      ['One'],
    );
  },
);

test('copies a file whose /Count exceeds its pages', async () => {
  expect(
    await readCopiedTexts(ORIGINAL_PDF.replace('/Count 1', '/Count 3')),
  ).toEqual(['One']);
});

test('copies the latest incremental save', async () => {
  expect(await readCopiedTexts(UPDATED_PDF)).toEqual(['Two']);
});

test('rasterises a file whose latest save restores earlier content', async () => {
  const pdf = appendCrossReferences(UPDATED_PDF, {
    5: ORIGINAL_PDF.indexOf('5 0 obj'),
  });

  expect((await importRawPdf(pdf)).pdfSources[0].isParseable).toBe(false);
});

test('copies the word "stream" in a stream with an indirect /Length', async () => {
  const stream = formatTextStream('Income stream');
  const [entry, length] = stream.match(/\/Length (\d+)/);
  const pdf = formatRawPdf({
    ...RAW_OBJECTS,
    5: stream.replace(entry, '/Length 6 0 R'),
    6: length,
  });

  expect(await readCopiedTexts(pdf)).toEqual(['Income stream']);
});

test('inlines only the lengths that it can resolve', () => {
  const bytes = new TextEncoder().encode(
    '/Length 6 0 R/Length 16 0 R 16 0 obj 1234567 endobj',
  );

  expect(decodeLatin1(inlineStreamLengths(bytes))).toBe(
    '/Length 6 0 R/Length 1234567 16 0 obj 1234567 endobj',
  );
});

test.each([
  ['page', 3],
  ['resource dictionary', 4],
  ['content stream', 5],
])(
  'rasterises a file whose %s only the rasteriser can parse',
  async (_description, objectNumber) => {
    const pdf = formatRawPdf({
      ...RAW_OBJECTS,
      [objectNumber]: RAW_OBJECTS[objectNumber].replace('<<', '<</Scale nan'),
    });

    expect((await importRawPdf(pdf)).pdfSources[0].isParseable).toBe(false);
  },
);

test('refuses a file whose only page lists only missing content streams', async () => {
  const pdf = ORIGINAL_PDF.replace('/Contents 5 0 R', '/Contents[9 0 R]');

  await expect(importRawPdf(pdf)).rejects.toMatchObject({
    code: 'damaged-file',
  });
});

test('decodes a UTF-8 text string', () => {
  const hex = Buffer.from('\uFEFFMüller').toString('hex');

  expect(decodeText(PDFHexString.of(hex))).toBe('Müller');
});
