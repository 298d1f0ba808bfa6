import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PDFBool, PDFDocument } from '@cantoo/pdf-lib';
import { z } from 'zod';
import { getDict, getEntry } from '@/engine/pdf/objects';
import { PAPER_SIZES_PT } from '@/engine/render/pageLayout';
import { runJob } from '@dev/job/runJob';
import { measureInkDifference } from './compareAppearance';
import type { CorpusEntry } from './manifest';
import {
  assertValidPdf,
  readPageSizes,
  readWords,
  renderPdfPages,
} from './pdfTools';

const MAX_INK_DIFFERENCE = 0.1;
/** For pages that Poppler and the app draw independently: fonts, link borders and list boxes differ. */
const MAX_REDRAWN_INK_DIFFERENCE = 0.3;
/** Rendering at 200 dpi takes most of the run's time. */
const MAX_JPG_PAGE_COUNT = 4;
const SIZE_TOLERANCE_PT = 0.1;

const resultSchema = z.object({
  files: z.array(z.object({ path: z.string(), bytes: z.number() })),
  fitted: z.boolean(),
  dpi: z.number().nullable(),
});

type JobResult = z.infer<typeof resultSchema>;

function assertPageSizes(path: string, expectedSizes: number[][]): void {
  const actual = readPageSizes(path).flat();
  const expected = expectedSizes.flat();
  assert(
    expected.every(
      (length, index) => Math.abs(length - actual[index]) <= SIZE_TOLERANCE_PT,
    ),
    `Page sizes are ${actual}, expected ${expected}`,
  );
}

function orientA4([width, height]: number[]): number[] {
  const portrait = [PAPER_SIZES_PT.A4.width, PAPER_SIZES_PT.A4.height];
  return width > height ? portrait.reverse() : portrait;
}

/** True when the form asks each reader to draw the fields in its own style. */
async function hasReaderDrawnFields(
  path: string,
  password: string,
): Promise<boolean> {
  const { catalog } = await PDFDocument.load(await readFile(path), {
    password,
  });
  return (
    getEntry(getDict(catalog, 'AcroForm'), 'NeedAppearances') === PDFBool.True
  );
}

/** Imports one corpus file and exports it with no limit, with a tight one and as JPGs. */
export async function checkEntry(
  entry: CorpusEntry,
  path: string,
  workDirectory: string,
): Promise<void> {
  const password = entry.password ?? '';
  const isPdf = entry.pageSizesPt !== undefined;

  async function exportFile(options: object): Promise<JobResult> {
    const outputDirectory = join(workDirectory, 'output');
    const inputs = [{ path, password }];
    return resultSchema.parse(
      await runJob({
        task: 'exportDocument',
        inputs,
        outputDirectory,
        ...options,
      }),
    );
  }

  if (entry.kind === 'xfa-dynamic') {
    return assert.rejects(exportFile({}), { code: 'xfa-form' });
  }
  const sourceImages = isPdf
    ? renderPdfPages(path, workDirectory, password)
    : [path];

  const needsAppearances =
    isPdf && (await hasReaderDrawnFields(path, password));

  async function assertAppearance(
    images: string[],
    { dpi }: JobResult,
  ): Promise<void> {
    const isRedrawn = isPdf && (dpi !== null || needsAppearances);
    const limit = isRedrawn ? MAX_REDRAWN_INK_DIFFERENCE : MAX_INK_DIFFERENCE;
    for (const [pageIndex, image] of images.entries()) {
      const difference = await measureInkDifference(
        sourceImages[pageIndex],
        image,
      );
      assert(
        difference <= limit,
        `pageIndex ${pageIndex} at dpi ${dpi} has an ink difference of ${difference.toFixed(3)}, above ${limit}`,
      );
    }
  }

  async function exportCheckedPdf(options: object) {
    const result = await exportFile(options);
    const [file] = result.files;
    assertValidPdf(file.path);
    assert(
      !(await readFile(file.path)).includes('Exif\0\0'),
      'The output contains EXIF',
    );
    const images = renderPdfPages(file.path, workDirectory);
    assert.equal(images.length, sourceImages.length, 'The page count differs');
    await assertAppearance(images, result);
    return { ...result, ...file };
  }

  const unlimited = await exportCheckedPdf({ pageSize: 'original' });
  const a4Sizes = readPageSizes(unlimited.path).map(orientA4);
  if (entry.pageSizesPt) {
    assert.equal(unlimited.dpi, null, 'Pages were rasterised with no limit');
    assertPageSizes(unlimited.path, entry.pageSizesPt);
    const words = new Set(readWords(unlimited.path));
    const lostWords = readWords(path, password).filter(
      word => !words.has(word),
    );
    assert.equal(lostWords.length, 0, `Words are not selectable: ${lostWords}`);
  }

  const maxBytes = Math.ceil(unlimited.bytes / 3);
  const limited = await exportCheckedPdf({ pageSize: 'A4', maxBytes });
  assertPageSizes(limited.path, a4Sizes);
  assert.equal(
    limited.fitted,
    limited.bytes <= maxBytes,
    `fitted is wrong for ${limited.bytes} of ${maxBytes} bytes`,
  );

  if (isPdf) {
    const pageOrder = [...sourceImages.keys()].slice(0, MAX_JPG_PAGE_COUNT);
    const jpgs = await exportFile({
      pageSize: 'Letter',
      format: 'jpg',
      pageOrder,
    });
    await assertAppearance(
      jpgs.files.map(file => file.path),
      jpgs,
    );
  }
}
