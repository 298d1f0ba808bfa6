import type { Page } from '@/types/page';
import type { PdfSource, PdfState } from '@/types/project';
import { listSourcePages } from './pages';

/** Lists the PDFs that `pages` come from. */
export function listPdfSources(
  { pdfSources }: Pick<PdfState, 'pdfSources'>,
  pages: Page[],
): PdfSource[] {
  const paths = new Set(listSourcePages(pages).map(page => page.sourcePath));
  return pdfSources.filter(source => paths.has(source.path));
}

export function hasFormFields(
  { pdfSources }: Pick<PdfState, 'pdfSources'>,
  pages: Page[],
): boolean {
  return listSourcePages(pages).some(page =>
    pdfSources
      .find(source => source.path === page.sourcePath)
      ?.formPageIndexes.some(index => index === page.sourcePageIndex),
  );
}
