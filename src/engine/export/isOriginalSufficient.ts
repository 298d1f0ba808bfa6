import isEqual from 'fast-deep-equal';
import type { ExportOptions } from '@/types/export';
import type { Page } from '@/types/page';
import type { PdfSource, Project } from '@/types/project';
import { createSourcePage } from '../project/pages';
import { listPdfSources } from '../project/pdfSources';

function isPageAsImported(
  page: Page,
  source: PdfSource,
  sourcePageIndex: number,
): boolean {
  if (page.sourceType !== 'pdf') {
    return false;
  }
  const importedPage = createSourcePage({
    sourceType: 'pdf',
    sourcePath: source.path,
    sourcePageIndex,
    sourceSize: page.sourceSize,
  });
  return isEqual(page, { ...importedPage, id: page.id });
}

/** Returns whether `project` is one untouched PDF that a portal accepts as it is. */
export function isOriginalSufficient(
  project: Project,
  { format, maxBytes }: Pick<ExportOptions, 'format' | 'maxBytes'>,
): boolean {
  const { pages, formValues } = project;
  return listPdfSources(project, pages).some(
    source =>
      format === 'pdf' &&
      source.bytes <= (maxBytes ?? Infinity) &&
      !source.requiresPassword &&
      formValues.every(({ sourcePath }) => sourcePath !== source.path) &&
      pages.length === source.pageCount &&
      pages.every((page, index) => isPageAsImported(page, source, index)),
  );
}
