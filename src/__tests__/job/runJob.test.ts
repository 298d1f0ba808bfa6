import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { getJobErrorCode } from '@dev/job/jobError';
import { runJob } from '@dev/job/runJob';
import { encodeBmp } from '@dev/shared/encodeBmp';
import { getColorName, getQuadrantColors } from '@test/bitmap';
import { createQuadrantImage, createSolidImage } from '@test/fixtures/images';
import {
  createEncryptedPdf,
  createFormPdf,
  createTextPdf,
} from '@test/fixtures/pdfs';
import { readPdfPages } from '@test/readPdf';

let directory;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'dokufit-test-'));
  const files = {
    'text.pdf': createTextPdf(['First', 'Second', 'Third']),
    'pdf-content.jpg': createTextPdf(['Text']),
    'png-content.pdf': createQuadrantImage({ width: 20, height: 400 })
      .png()
      .toBuffer(),
    'sheet.png': createSolidImage('white', { width: 300, height: 300 })
      .rotate(3)
      .extend({ top: 100, right: 100, bottom: 100, left: 100 })
      .png()
      .toBuffer(),
    'red.bmp': encodeBmp(Uint8Array.of(255, 0, 0, 255), {
      width: 1,
      height: 1,
    }),
    'locked.pdf': createEncryptedPdf(['Secret'], 'correct'),
    'form.pdf': createFormPdf(),
    'long.pdf': createTextPdf(Array(201).fill('')),
    'damaged.pdf': 'neither a PDF nor an image',
  };
  for (const [name, content] of Object.entries(files)) {
    await writeFile(join(directory, name), await content);
  }
});

afterAll(() => rm(directory, { recursive: true }));

function createExportJob(inputName, { password, ...fields } = {}) {
  return {
    task: 'exportDocument',
    inputs: [{ path: join(directory, inputName), password }],
    outputDirectory: directory,
    pageSize: 'original',
    ...fields,
  };
}

async function exportPages(inputName, fields) {
  const { files } = await runJob(createExportJob(inputName, fields));
  return readPdfPages(await readFile(files[0].path));
}

test('prints only the results, in order, and continues after a refused job', async () => {
  const path = join(directory, 'sheet.png');
  const jobs = [
    { task: 'unknown' },
    createExportJob('text.pdf', { fileName: 'Out' }),
    {
      task: 'resizePhoto',
      path,
      pixelW: 100,
      pixelH: 100,
      outputDirectory: directory,
    },
  ];
  const jobsPath = join(directory, 'jobs.json');
  await writeFile(jobsPath, JSON.stringify(jobs));

  const { stdout } = await promisify(execFile)(process.execPath, [
    '--require=tsx/cjs',
    require.resolve('@dev/job/main'),
    jobsPath,
  ]);

  const outputPath = join(directory, 'Out.pdf');
  const { length: bytes } = await readFile(outputPath);
  expect(JSON.parse(stdout)).toEqual([
    { errorCode: 'invalid-job' },
    {
      files: [{ path: outputPath, bytes }],
      fitted: true,
      jpegQuality: null,
      dpi: null,
      pageCount: 3,
    },
    {
      files: [{ path: expect.any(String), bytes: expect.any(Number) }],
      fitted: true,
    },
  ]);
});

test('detectCorners gives [x, y] fractions, clockwise from the top left', async () => {
  const near = expect.closeTo(0.2, 1);
  const far = expect.closeTo(0.8, 1);

  const { corners } = await runJob({
    task: 'detectCorners',
    path: join(directory, 'sheet.png'),
  });

  expect(corners).toEqual([
    [near, near],
    [far, near],
    [far, far],
    [near, far],
  ]);
});

test('recognises a PDF by its content', async () => {
  expect(await exportPages('pdf-content.jpg')).toMatchObject([
    { text: 'Text' },
  ]);
});

test('reads a BMP', async () => {
  const [{ bitmap }] = await exportPages('red.bmp');

  expect(getColorName(bitmap, 0.5, 0.5)).toBe('red');
});

test('keeps the pages of pageOrder, in that order', async () => {
  const pages = await exportPages('text.pdf', { pageOrder: [2, 0] });

  expect(pages.map(page => page.text)).toEqual(['Third', 'First']);
});

test('applies redactions, then rotation, then crop', async () => {
  const edit = {
    pageIndex: 0,
    redactions: [{ x: 0, y: 0, w: 0.5, h: 0.5 }],
    rotation: 90,
    crop: { x: 0.5, y: 0, w: 0.5, h: 1 },
  };

  const [page] = await exportPages('png-content.pdf', { pageEdits: [edit] });

  expect(getQuadrantColors(page.bitmap)).toEqual([
    'black',
    'black',
    'green',
    'green',
  ]);
});

test('fills formValues', async () => {
  const [page] = await exportPages('form.pdf', {
    formValues: { country: 'Kenya' },
  });

  expect(page.text).toContain('Kenya');
});

test('opens a PDF with its password', async () => {
  const pages = await exportPages('locked.pdf', { password: 'correct' });

  expect(pages).toMatchObject([{ text: 'Secret' }]);
});

test.each([
  ['password-required', 'locked.pdf', {}],
  ['incorrect-password', 'locked.pdf', { password: 'wrong' }],
  ['damaged-file', 'damaged.pdf', {}],
  ['too-many-pages', 'long.pdf', {}],
  ['input-not-found', 'missing.pdf', {}],
  ['invalid-job', 'text.pdf', { maxBytes: 0 }],
  ['invalid-job', 'text.pdf', { pageOrder: [3] }],
  ['invalid-job', 'text.pdf', { pageOrder: [0, 0] }],
  ['invalid-job', 'text.pdf', { pageEdits: [{ pageIndex: 0, redaction: [] }] }],
  [
    'invalid-job',
    'text.pdf',
    {
      pageEdits: [
        { pageIndex: 0, redactions: [{ x: 30, y: 45, w: 90, h: 20 }] },
      ],
    },
  ],
  ['invalid-job', 'text.pdf', { fileName: 'text.pdf' }],
])('gives %s for %s with %j', async (expectedCode, inputName, fields) => {
  const job = createExportJob(inputName, fields);

  expect(await runJob(job).catch(getJobErrorCode)).toBe(expectedCode);
});
