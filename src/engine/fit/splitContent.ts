import { findHighestPassing } from './findHighestPassing';
import { canFitPdf } from './fitPdf';
import type { PdfContent, PdfEngine } from './pdfEngine';

const MIN_SPLIT_DPI = 150;

/** Doubles the page count before bisecting it, which keeps the drafts of a long document small. */
async function findMaxPageCount(
  availableCount: number,
  canFit: (pageCount: number) => Promise<boolean>,
): Promise<number> {
  let pageCount = 1;
  while (2 * pageCount <= availableCount && (await canFit(2 * pageCount))) {
    pageCount *= 2;
  }
  const maxCount = Math.min(availableCount, 2 * pageCount - 1);
  return findHighestPassing(pageCount + 1, maxCount, canFit);
}

/**
 * Divides `content`, in page order, into the fewest parts that each fit
 * `maxBytes` at 150 dpi or better. A page that cannot is a part of its own.
 */
export async function splitContent(
  engine: PdfEngine,
  content: PdfContent,
  maxBytes: number,
  getPartTitle: (partIndex: number) => string,
): Promise<PdfContent[]> {
  if (
    content.pages.length === 1 ||
    (await canFitPdf(engine, content, maxBytes, MIN_SPLIT_DPI))
  ) {
    return [content];
  }

  const parts: PdfContent[] = [];
  const remainingPages = [...content.pages];

  function createNextPart(pageCount: number): PdfContent {
    const pages = remainingPages.slice(0, pageCount);
    return {
      title: getPartTitle(parts.length),
      pages,
      copiedPages: content.copiedPages.filter(page => pages.includes(page)),
    };
  }

  while (remainingPages.length > 0) {
    const pageCount = await findMaxPageCount(remainingPages.length, count =>
      canFitPdf(engine, createNextPart(count), maxBytes, MIN_SPLIT_DPI),
    );
    parts.push(createNextPart(pageCount));
    remainingPages.splice(0, pageCount);
  }
  return parts;
}
