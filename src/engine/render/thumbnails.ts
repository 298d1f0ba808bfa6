import pLimit from 'p-limit';
import {
  getThumbnailPath,
  resolveCachePath,
  resolveDataPath,
} from '@/storage/paths';
import type { Page } from '@/types/page';
import type { PdfState } from '@/types/project';
import type { EngineContext } from '../context';
import { scaleToDimension } from '../geometry/shapes';
import { listPdfSources } from '../project/pdfSources';
import { yieldToEventLoop } from '../scheduling';
import { consumeImage, encodeJpeg } from './images';
import { computePageLayout } from './pageLayout';
import { loadAndRenderPage } from './renderPage';

const THUMBNAIL_DIMENSION = 480;
const THUMBNAIL_QUALITY = 80;

// One at a time, so that a grid of 200 pages holds one decoded source.
const enqueueRender = pLimit(1);

/** A page of a password-protected PDF uses the cache directory, which the next launch empties. */
export function resolveThumbnailPath(
  { fileSystem }: EngineContext,
  pdfState: PdfState,
  page: Page,
): string {
  const path = getThumbnailPath(page, pdfState.formValues);
  const isProtected = listPdfSources(pdfState, [page]).some(
    source => source.requiresPassword,
  );
  return isProtected
    ? resolveCachePath(fileSystem, path)
    : resolveDataPath(fileSystem, path);
}

/** Renders the thumbnail of `page` unless it exists, and returns its absolute path. */
export async function ensureThumbnail(
  context: EngineContext,
  pdfState: PdfState,
  page: Page,
  signal?: AbortSignal,
): Promise<string> {
  const { fileSystem } = context;
  const path = resolveThumbnailPath(context, pdfState, page);

  async function writeThumbnail(): Promise<void> {
    await yieldToEventLoop(signal);
    // An earlier request in the queue may have written the same thumbnail.
    if (await fileSystem.hasFile(path)) {
      return;
    }
    const layout = computePageLayout(page, 'original');
    const pixelSize = scaleToDimension(layout.sizePt, THUMBNAIL_DIMENSION);
    const bytes = consumeImage(
      await loadAndRenderPage(context, pdfState, layout, pixelSize),
      image => encodeJpeg(image, THUMBNAIL_QUALITY),
    );
    // The rename keeps a partial write from being taken for a finished thumbnail.
    await fileSystem.writeFile(`${path}.partial`, bytes);
    await fileSystem.moveFile(`${path}.partial`, path);
  }

  if (!(await fileSystem.hasFile(path))) {
    await enqueueRender(writeThumbnail);
  }
  return path;
}
