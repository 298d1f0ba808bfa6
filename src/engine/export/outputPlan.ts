import type { FileSystem } from '@/services/fileSystem';
import type { ExportOptions } from '@/types/export';
import type { Page } from '@/types/page';
import type { Project } from '@/types/project';
import {
  createFileName,
  createPageFileName,
  createPartFileName,
} from '@/utils/fileName';
import { findFitSettings } from '../fit/findFitSettings';
import { fitPdf } from '../fit/fitPdf';
import {
  BEST_SETTINGS,
  SMALLEST_SETTINGS,
  type FitSettings,
} from '../fit/fitSettings';
import type { PdfContent } from '../fit/pdfEngine';
import { splitContent } from '../fit/splitContent';
import type { ExportEngine } from './exportEngine';

export interface ExportedPage {
  page: Page;
  byteCount: number;
  /** Null for a copied page. */
  dpi: number | null;
  /** Null unless the page is a JPEG. */
  quality: number | null;
}

interface BuiltFile {
  bytes: Uint8Array;
  pages: ExportedPage[];
}

export interface PlannedFile {
  name: string;
  buildFile(): Promise<BuiltFile>;
}

async function finishImagePage(
  engine: ExportEngine,
  page: Page,
  settings: FitSettings,
): Promise<ExportedPage> {
  const { byteCount, encoding } = await engine.storeImage(page, settings);
  engine.reportStep(page, 'finish');
  const quality = encoding === 'jpeg' ? settings.quality : null;
  return { page, byteCount, dpi: settings.dpi, quality };
}

async function buildJpgFile(
  engine: ExportEngine,
  fileSystem: FileSystem,
  page: Page,
  maxBytes: number | null,
): Promise<BuiltFile> {
  const settings =
    maxBytes === null
      ? BEST_SETTINGS
      : ((await findFitSettings(engine, [page], maxBytes)) ??
        SMALLEST_SETTINGS);
  const pages = [await finishImagePage(engine, page, settings)];
  const { path } = await engine.storeImage(page, settings);
  return { bytes: await fileSystem.readFile(path), pages };
}

async function buildPdfFile(
  engine: ExportEngine,
  content: PdfContent,
  maxBytes: number | null,
): Promise<BuiltFile> {
  const { draft, settings } = await fitPdf(engine, content, maxBytes);
  const copiedPageBytes = draft.getCopiedPageBytes();
  const pages: ExportedPage[] = [];
  for (const page of content.pages) {
    const byteCount = copiedPageBytes.get(page.id);
    pages.push(
      byteCount === undefined
        ? await finishImagePage(engine, page, settings)
        : { page, byteCount, dpi: null, quality: null },
    );
  }
  return { bytes: await draft.assembleFile(settings), pages };
}

/** Lists the output files in page order. Each is built on demand, so that one is in memory at a time. */
export async function planFiles(
  engine: ExportEngine,
  fileSystem: FileSystem,
  { name: projectName, pages }: Project,
  { fileName, format, maxBytes, splitOutput }: ExportOptions,
): Promise<PlannedFile[]> {
  if (format === 'jpg') {
    return pages.map((page, index) => ({
      name: createPageFileName(fileName, projectName, index + 1),
      buildFile: () => buildJpgFile(engine, fileSystem, page, maxBytes),
    }));
  }

  const content = {
    title: createFileName(fileName, projectName, format),
    pages,
    copiedPages: engine.copyablePages,
  };
  const parts =
    splitOutput && maxBytes !== null
      ? await splitContent(engine, content, maxBytes, index =>
          createPartFileName(fileName, projectName, index + 1),
        )
      : [content];
  return parts.map(part => ({
    name: part.title,
    buildFile: () => buildPdfFile(engine, part, maxBytes),
  }));
}
