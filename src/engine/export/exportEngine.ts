import { resolveCachePath } from '@/storage/paths';
import type { ExportOptions } from '@/types/export';
import type { Page, SourcePage } from '@/types/page';
import type { Project } from '@/types/project';
import { createId } from '@/utils/createId';
import type { EngineContext } from '../context';
import type { FitSettings } from '../fit/fitSettings';
import type { PdfEngine } from '../fit/pdfEngine';
import { isCopyablePage } from '../pdf/copyPdfPages';
import { isBilevelPage } from '../render/renderPage';
import { yieldToEventLoop } from '../scheduling';
import type { StoredImage } from './imagePage';
import { createOutputDraft, type OutputDraft } from './outputDraft';
import { PageEncoder } from './PageEncoder';
import { createProgressTracker, type ReportStep } from './progressTracker';

export interface ExportControls {
  signal?: AbortSignal;
  /** Receives rising fractions, ending with 1. */
  onProgress?: (fraction: number) => void;
}

/** The `PdfEngine` of one export, on Skia and pdf-lib. */
export interface ExportEngine extends PdfEngine<OutputDraft> {
  copyablePages: SourcePage[];
  reportStep: ReportStep;
  /** Encodes `page` into a temporary file, unless that was done before. */
  storeImage(page: Page, settings: FitSettings): Promise<StoredImage>;
  /** Releases the decoded page and removes the temporary files. */
  dispose(): Promise<void>;
}

function listCopyablePages(project: Project): SourcePage[] {
  return project.pages
    .filter(page => page.sourceType !== 'composite')
    .filter(page => isCopyablePage(project, page));
}

export function createExportEngine(
  context: EngineContext,
  project: Project,
  options: ExportOptions,
  { signal, onProgress }: ExportControls,
): ExportEngine {
  const { fileSystem } = context;
  const isPdf = options.format === 'pdf';
  const copyablePages = isPdf ? listCopyablePages(project) : [];
  const encoder = new PageEncoder(context, project, options.pageSize);
  const reportStep = createProgressTracker(
    project.pages,
    copyablePages,
    onProgress,
  );
  // Candidates wait on disk, so memory does not grow with the page count.
  const imageDirectory = resolveCachePath(fileSystem, `encoded/${createId()}`);
  const images = new Map<string, StoredImage>();
  const estimates = new Map<string, number>();

  function isGroup4Page(page: Page): boolean {
    return isPdf && isBilevelPage(page);
  }

  function getCacheKey(page: Page, { dpi, quality }: FitSettings): string {
    return `${page.id}-${dpi}-${isGroup4Page(page) ? 'group4' : quality}`;
  }

  async function storeImage(
    page: Page,
    settings: FitSettings,
  ): Promise<StoredImage> {
    const key = getCacheKey(page, settings);
    let image = images.get(key);
    if (!image) {
      await yieldToEventLoop(signal);
      const encoding = isGroup4Page(page) ? 'group4' : 'jpeg';
      const { bytes, pixelSize } =
        encoding === 'group4'
          ? await encoder.encodeGroup4(page, settings.dpi)
          : await encoder.encodeJpeg(page, settings);
      const path = `${imageDirectory}/${key}`;
      await fileSystem.writeFile(path, bytes);
      image = { path, byteCount: bytes.length, pixelSize, encoding };
      images.set(key, image);
      reportStep(page, 'encode');
    }
    return image;
  }

  async function measurePage(
    page: Page,
    settings: FitSettings,
  ): Promise<number> {
    return (await storeImage(page, settings)).byteCount;
  }

  async function estimatePage(
    page: Page,
    settings: FitSettings,
  ): Promise<number> {
    if (isGroup4Page(page)) {
      return measurePage(page, settings);
    }
    const key = getCacheKey(page, settings);
    let bytes = estimates.get(key);
    if (bytes === undefined) {
      await yieldToEventLoop(signal);
      bytes = await encoder.estimateJpegBytes(page, settings);
      estimates.set(key, bytes);
      reportStep(page, 'estimate');
    }
    return bytes;
  }

  return {
    copyablePages,
    reportStep,
    storeImage,
    measurePage,
    estimatePage,
    createDraft: content =>
      createOutputDraft(
        { context, pdfState: project, options, signal, storeImage },
        content,
      ),
    dispose() {
      encoder.closePage();
      return fileSystem.removePath(imageDirectory);
    },
  };
}
