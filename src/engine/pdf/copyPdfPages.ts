import type { PDFDocument, PDFPage } from '@cantoo/pdf-lib';
import isEqual from 'fast-deep-equal';
import type { PageSize } from '@/types/export';
import type { Page, SourcePage } from '@/types/page';
import type { PdfState, Project } from '@/types/project';
import type { EngineContext } from '../context';
import { FULL_RECT, listSourcePages } from '../project/pages';
import { listPdfSources } from '../project/pdfSources';
import { computePageLayout } from '../render/pageLayout';
import { createPeriodicYield } from '../scheduling';
import { createCopyContext } from './copy/copyContext';
import { copyPage } from './copy/copyPage';

export interface CopyOptions {
  pageSize: PageSize;
  flattenForm: boolean;
  signal?: AbortSignal;
}

function hasPixelEdits(page: SourcePage): boolean {
  return (
    page.corners !== null ||
    page.straighten !== 0 ||
    page.filter !== 'original' ||
    page.annotations.length > 0 ||
    !isEqual(page.crop, FULL_RECT)
  );
}

/**
 * True when `page` can be exported with its text intact. One redaction rules
 * out its whole source, because pages can share the redacted content.
 */
export function isCopyablePage(
  project: Pick<Project, 'pages' | 'pdfSources'>,
  page: Page,
): boolean {
  return (
    page.sourceType === 'pdf' &&
    !hasPixelEdits(page) &&
    project.pdfSources.some(
      source => source.path === page.sourcePath && source.isParseable,
    ) &&
    !listSourcePages(project.pages).some(
      ({ sourcePath, redactions }) =>
        sourcePath === page.sourcePath && redactions.length > 0,
    )
  );
}

/**
 * Registers a finished copy of each of `pages` in `output` and returns the
 * copies by page id. The caller adds every one of them to the page tree.
 */
export async function copyPdfPages(
  context: EngineContext,
  pdfState: PdfState,
  output: PDFDocument,
  pages: SourcePage[],
  { pageSize, flattenForm, signal }: CopyOptions,
): Promise<Map<string, PDFPage>> {
  const copies = new Map<string, PDFPage>();
  const yieldPeriodically = createPeriodicYield(signal);
  for (const source of listPdfSources(pdfState, pages)) {
    const copyContext = await createCopyContext(
      context,
      source,
      output,
      pdfState.formValues,
    );
    for (const page of pages.filter(
      ({ sourcePath }) => sourcePath === source.path,
    )) {
      await yieldPeriodically();
      const copy = await copyPage(
        copyContext,
        copyContext.source.pages[page.sourcePageIndex ?? 0],
        {
          sizePt: computePageLayout(page, pageSize).sizePt,
          rotation: page.rotation,
          flattenForm,
        },
      );
      copies.set(page.id, copy);
    }
  }
  return copies;
}
