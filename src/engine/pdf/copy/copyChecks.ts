import { PDFDocument, PDFName, type PDFObject } from '@cantoo/pdf-lib';
import type { PdfInfo } from '@/services/pdfRasterizer';
import { sumValues } from '@/utils/sumValues';
import type { EngineContext } from '../../context';
import { MAX_PAGE_COUNT } from '../../project/pages';
import { createPeriodicYield } from '../../scheduling';
import { getStreams, readStreamText } from '../objects';
import { analyzeContent } from '../parse/analyzeContent';
import type { ParsedPdf, StoredPdf } from '../parse/loadParsedPdf';
import type { ParsedPage } from '../parse/parsePages';
import { createCopyContext } from './copyContext';
import { copyPage } from './copyPage';

// The import rasterises a source that fails any of these checks.

/** A rasteriser may round a page's size to whole points. */
const ASPECT_RATIO_TOLERANCE = 0.03;
/** Content that only positions an XObject is shorter than this. */
const MAX_PLACEMENT_BYTES = 256;
/** The last two operands of `cm`. */
const TRANSLATION = /\S+\s+\S+\s+cm/g;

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

/** Returns the XObject of a page that draws nothing else. */
function findSoleXObject({ dict }: ParsedPage): PDFObject | undefined {
  const streams = getStreams(dict, 'Contents');
  if (
    sumValues(streams.map(stream => stream.contents.length)) >
    MAX_PLACEMENT_BYTES
  ) {
    return undefined;
  }
  const [resource, ...otherResources] = analyzeContent(dict).resources.filter(
    ({ category }) => category === 'XObject' || category === 'Font',
  );
  return resource?.category === 'XObject' && otherResources.length === 0
    ? resource.value
    : undefined;
}

/**
 * When pages are different crops or translations of one sheet, such as a tall
 * screenshot, a copy of one contains the others. A sheet is a content stream,
 * or an XObject at one scale and rotation.
 */
export function assertSeparateContent({ pages }: ParsedPdf): void {
  const viewBySheet = new Map<string, string>();
  for (const page of pages) {
    const streams = getStreams(page.dict, 'Contents');
    const xObject = findSoleXObject(page);
    const placement = xObject ? streams.map(readStreamText).join('\n') : '';
    const sheet = `${xObject ?? page.dict.get(PDFName.Contents)} ${placement.replace(TRANSLATION, '')}`;
    const view = JSON.stringify([page.cropBox, placement]);
    if (streams.length > 0 && view !== (viewBySheet.get(sheet) ?? view)) {
      throw new Error(`Pages show different parts of sheet ${sheet}`);
    }
    viewBySheet.set(sheet, view);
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
