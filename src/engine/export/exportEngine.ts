import { resolveCachePath } from '@/storage/paths';
import type { ExportOptions } from '@/types/export';
import type { Page, SourcePage } from '@/types/page';
import type { Project } from '@/types/project';
import { createId } from '@/utils/createId';
import type { EngineContext } from '../context';
import { MIN_QUALITY, type FitSettings } from '../fit/fitSettings';
import type { PdfEngine, QualityCurve } from '../fit/pdfEngine';
import { isCopyablePage } from '../pdf/copyPdfPages';
import { isBilevelPage } from '../render/renderPage';
import { yieldToEventLoop } from '../scheduling';
import type { StoredImage } from './imagePage';
import { createOutputDraft, type OutputDraft } from './outputDraft';
import { PageEncoder } from './PageEncoder';
import { createProgressTracker, type ReportStep } from './progressTracker';
import { RenderCache } from './RenderCache';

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
  const reportStep = createProgressTracker(
    project.pages,
    copyablePages,
    onProgress,
  );
  // Candidates wait on disk, so memory does not grow with the page count.
  const imageDirectory = resolveCachePath(fileSystem, `encoded/${createId()}`);
  const renderCache = new RenderCache(
    context,
    imageDirectory,
    options.maxBytes ?? 0,
  );
  const encoder = new PageEncoder(
    context,
    project,
    options.pageSize,
    renderCache,
  );
  const images = new Map<string, StoredImage>();
  const estimates = new Map<string, QualityCurve>();

  function isGroup4Page(page: Page): boolean {
    return isPdf && isBilevelPage(page);
  }

  async function storeImage(
    page: Page,
    settings: FitSettings,
  ): Promise<StoredImage> {
    const encoding = isGroup4Page(page) ? 'group4' : 'jpeg';
    const variant = encoding === 'jpeg' ? settings.quality : encoding;
    const key = `${page.id}-${settings.dpi}-${variant}`;
    let image = images.get(key);
    if (!image) {
      await yieldToEventLoop(signal);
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

  async function estimatePage(page: Page, dpi: number): Promise<QualityCurve> {
    if (isGroup4Page(page)) {
      const bytes = await measurePage(page, { dpi, quality: MIN_QUALITY });
      return new Map([[MIN_QUALITY, bytes]]);
    }
    const key = `${page.id}-${dpi}`;
    let curve = estimates.get(key);
    if (!curve) {
      await yieldToEventLoop(signal);
      curve = await encoder.estimateJpegBytes(page, dpi);
      estimates.set(key, curve);
      reportStep(page, 'estimate');
    }
    return curve;
  }

  async function preparePage(page: Page, dpi: number): Promise<void> {
    // A JPG page stays decoded through its own search, and Group 4 has no quality to choose.
    if (isPdf && !isGroup4Page(page)) {
      await yieldToEventLoop(signal);
      await encoder.preparePage(page, dpi);
      reportStep(page, 'prepare');
    }
  }

  return {
    copyablePages,
    reportStep,
    storeImage,
    measurePage,
    estimatePage,
    preparePage,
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
