import type { PickedFile } from '@/services/pickers';
import type { SourcePage } from '@/types/page';
import type { PdfSource } from '@/types/project';
import type { EngineContext } from '../context';
import type { RequestPassword } from '../pdf/unlockPdf';
import { importImage } from './importImage';
import { importPdf, type ImportedPdf } from './importPdf';

/** Something that an export of an imported file will not contain. */
export type ImportWarning =
  'damaged-pages' | 'digital-signature' | 'rasterized';

export interface ImportedFile {
  pages: SourcePage[];
  pdfSources: PdfSource[];
  warnings: ImportWarning[];
}

function listWarnings({ source, pages }: ImportedPdf): ImportWarning[] {
  const warnings: ImportWarning[] = [];
  if (pages.length < source.pageCount) {
    warnings.push('damaged-pages');
  }
  if (source.isSigned) {
    warnings.push('digital-signature');
  }
  if (!source.isParseable) {
    warnings.push('rasterized');
  }
  return warnings;
}

export async function importFile(
  context: EngineContext,
  file: PickedFile,
  sourceType: SourcePage['sourceType'],
  requestPassword: RequestPassword,
): Promise<ImportedFile> {
  if (sourceType !== 'pdf') {
    const page = await importImage(context, file, sourceType);
    return { pages: [page], pdfSources: [], warnings: [] };
  }
  const pdf = await importPdf(context, file, requestPassword);
  return {
    pages: pdf.pages,
    pdfSources: [pdf.source],
    warnings: listWarnings(pdf),
  };
}
