import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import isEqual from 'fast-deep-equal';
import type { PdfInfo } from '@/services/pdfRasterizer';
import type { Rect } from '@/types/geometry';
import type { EngineContext } from '../../context';
import { MAX_PAGE_COUNT } from '../../project/pages';
import { createPeriodicYield } from '../../scheduling';
import { getStreams } from '../objects';
import type { ParsedPdf, StoredPdf } from '../parse/loadParsedPdf';
import type { ParsedPage } from '../parse/parsePages';
import { createCopyContext } from './copyContext';
import { copyPage } from './copyPage';

// The import rasterises a source that fails any of these checks.

/** A rasteriser may round a page's size to whole points. */
const ASPECT_RATIO_TOLERANCE = 0.03;

/** pdf-lib and the rasteriser repair a damaged file differently, and the applicant sees the latter. */
export function assertSamePages(
  { pages }: ParsedPdf,
  { pageSizes }: PdfInfo,
): void {
  // A page tree whose /Count is too high gives `pageSizes` trailing nulls.
  if (pages.length > pageSizes.length) {
    throw new Error(
      `Parsed ${pages.length} pages, but pageSizes has ${pageSizes.length}`,
    );
  }
  pageSizes.forEach((size, pageIndex) => {
    if (!size) {
      return;
    }
    const page = pages[pageIndex];
    if (!page || page.dict.keys().length === 0) {
      throw new Error(`Only the rasteriser can read pageIndex ${pageIndex}`);
    }
    const ratio =
      (size.width * page.size.height) / (size.height * page.size.width);
    if (!(Math.abs(ratio - 1) <= ASPECT_RATIO_TOLERANCE)) {
      throw new Error(
        `The aspect ratios of pageIndex ${pageIndex} differ by a factor of ${ratio}`,
      );
    }
  });
}

/** When pages are crops of one sheet, a copy of one contains the others. */
export function assertSeparateContent({ pages }: ParsedPdf): void {
  const cropBoxByContents = new Map<string, Rect>();
  for (const { dict, cropBox } of pages) {
    const contents = String(dict.get(PDFName.Contents));
    const otherCropBox = cropBoxByContents.get(contents) ?? cropBox;
    if (
      getStreams(dict, 'Contents').length > 0 &&
      !isEqual(cropBox, otherCropBox)
    ) {
      throw new Error(
        `Pages with different crop boxes share /Contents ${contents}`,
      );
    }
    cropBoxByContents.set(contents, cropBox);
  }
}

/** Copies the pages once, so that an export does not fail on content that cannot be scanned. */
export async function assertCopyable(
  context: EngineContext,
  source: StoredPdf,
  pages: ParsedPage[],
): Promise<void> {
  const copyContext = await createCopyContext(
    context,
    source,
    await PDFDocument.create(),
    [],
  );
  const yieldPeriodically = createPeriodicYield();
  for (const page of pages.slice(0, MAX_PAGE_COUNT)) {
    await yieldPeriodically();
    await copyPage(copyContext, page, {
      sizePt: page.size,
      rotation: 0,
      flattenForm: false,
    });
  }
}
