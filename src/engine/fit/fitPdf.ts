import { findFitSettings } from './findFitSettings';
import {
  BEST_SETTINGS,
  MIN_QUALITY,
  SMALLEST_SETTINGS,
  type FitSettings,
} from './fitSettings';
import type { PdfContent, PdfDraft, PdfEngine } from './pdfEngine';

export interface FittedPdf<Draft extends PdfDraft> {
  draft: Draft;
  settings: FitSettings;
}

/** Stops encoding as soon as the file is known to exceed `maxBytes`. */
async function isDraftWithinLimit(
  engine: PdfEngine,
  draft: PdfDraft,
  settings: FitSettings,
  maxBytes: number,
): Promise<boolean> {
  let minBytes = draft.overheadBytes;
  for (const page of draft.imagePages) {
    if (minBytes > maxBytes) {
      return false;
    }
    minBytes += await engine.measurePage(page, settings);
  }
  return (
    minBytes <= maxBytes && (await draft.measureFile(settings)) <= maxBytes
  );
}

/** Returns the best settings at which the whole file fits `maxBytes`, or null. */
async function fitDraft(
  engine: PdfEngine,
  draft: PdfDraft,
  maxBytes: number,
): Promise<FitSettings | null> {
  const { imagePages, overheadBytes } = draft;
  let maxImageBytes = maxBytes - overheadBytes;
  while (maxImageBytes >= 0) {
    const settings = await findFitSettings(engine, imagePages, maxImageBytes);
    if (!settings || (await draft.measureFile(settings)) <= maxBytes) {
      return settings;
    }
    // The digits that overheadBytes omits exceeded the limit: exclude these settings.
    maxImageBytes = -1;
    for (const page of imagePages) {
      maxImageBytes += await engine.measurePage(page, settings);
    }
  }
  return null;
}

/**
 * Returns the draft in which a source stays copied only if that is no larger
 * than `maxCopyBytes` and than its smallest JPEGs.
 */
async function createCompactDraft<Draft extends PdfDraft>(
  engine: PdfEngine<Draft>,
  copyDraft: Draft,
  maxCopyBytes: number,
): Promise<Draft> {
  const { content } = copyDraft;

  async function shouldRasterize(sourcePath: string): Promise<boolean> {
    const pages = content.copiedPages.filter(
      page => page.sourcePath === sourcePath,
    );
    const { overheadBytes: copyBytes } =
      pages.length === content.pages.length
        ? copyDraft
        : await engine.createDraft({ ...content, pages, copiedPages: pages });
    if (copyBytes > maxCopyBytes) {
      return true;
    }
    return isDraftWithinLimit(
      engine,
      await engine.createDraft({ ...content, pages, copiedPages: [] }),
      SMALLEST_SETTINGS,
      copyBytes - 1,
    );
  }

  let { copiedPages } = content;
  for (const sourcePath of new Set(copiedPages.map(page => page.sourcePath))) {
    if (await shouldRasterize(sourcePath)) {
      copiedPages = copiedPages.filter(page => page.sourcePath !== sourcePath);
    }
  }
  return copiedPages === content.copiedPages
    ? copyDraft
    : engine.createDraft({ ...content, copiedPages });
}

async function createSmallestDraft<Draft extends PdfDraft>(
  engine: PdfEngine<Draft>,
  copyDraft: Draft,
): Promise<Draft> {
  const draft = await createCompactDraft(engine, copyDraft, Infinity);
  // Sources are compared one by one, so their joint copy can still be smaller.
  const isCopySmallest =
    draft === copyDraft ||
    (await isDraftWithinLimit(
      engine,
      copyDraft,
      SMALLEST_SETTINGS,
      await draft.measureFile(SMALLEST_SETTINGS),
    ));
  return isCopySmallest ? copyDraft : draft;
}

/**
 * Keeps all of `content.copiedPages` if the other pages then fit at 200 dpi,
 * and otherwise searches the compact draft. Returns the smallest file when
 * nothing fits.
 */
export async function fitPdf<Draft extends PdfDraft>(
  engine: PdfEngine<Draft>,
  content: PdfContent,
  maxBytes: number | null,
): Promise<FittedPdf<Draft>> {
  const copyDraft = await engine.createDraft(content);
  if (maxBytes === null) {
    return { draft: copyDraft, settings: BEST_SETTINGS };
  }
  const copySettings = await fitDraft(engine, copyDraft, maxBytes);
  if (copySettings?.dpi === BEST_SETTINGS.dpi) {
    return { draft: copyDraft, settings: copySettings };
  }

  // A copy over maxBytes needs no comparison: if its JPEGs fit, they are smaller.
  const draft = await createCompactDraft(engine, copyDraft, maxBytes);
  const settings =
    draft === copyDraft
      ? copySettings
      : await fitDraft(engine, draft, maxBytes);
  if (settings) {
    return { draft, settings };
  }
  return {
    draft: await createSmallestDraft(engine, copyDraft),
    settings: SMALLEST_SETTINGS,
  };
}

/** Returns whether `fitPdf` would fit `content` at `minDpi` or better, without searching the quality. */
export async function canFitPdf(
  engine: PdfEngine,
  content: PdfContent,
  maxBytes: number,
  minDpi: number,
): Promise<boolean> {
  function canFitDraft(draft: PdfDraft, dpi: number): Promise<boolean> {
    const settings = { dpi, quality: MIN_QUALITY };
    return isDraftWithinLimit(engine, draft, settings, maxBytes);
  }

  const copyDraft = await engine.createDraft(content);
  return (
    (content.copiedPages.length > 0 &&
      (await canFitDraft(copyDraft, BEST_SETTINGS.dpi))) ||
    canFitDraft(await createCompactDraft(engine, copyDraft, maxBytes), minDpi)
  );
}
