import { PDFDocument } from '@cantoo/pdf-lib';
import computeHash from '@emotion/hash';
import type { SkImage } from '@shopify/react-native-skia';
import type { PdfPageRequest } from '@/services/pdfRasterizer';
import { resolveCachePath, resolveDataPath } from '@/storage/paths';
import type { Size } from '@/types/geometry';
import type { SourcePage } from '@/types/page';
import type { PdfState } from '@/types/project';
import { createId } from '@/utils/createId';
import type { EngineContext } from '../context';
import { hasFormFields, listPdfSources } from '../project/pdfSources';
import { loadImage } from '../render/images';
import { createCopyContext } from './copy/copyContext';
import { copyPage } from './copy/copyPage';
import { OBJECTS_PER_TICK } from './parse/loadParsedPdf';

type PageLocation = Pick<PdfPageRequest, 'path' | 'password' | 'pageIndex'>;

async function createFilledPdf(
  context: EngineContext,
  pdfState: PdfState,
  page: SourcePage,
): Promise<Uint8Array> {
  const [source] = listPdfSources(pdfState, [page]);
  const document = await PDFDocument.create();
  const copyContext = await createCopyContext(
    context,
    source,
    document,
    pdfState.formValues,
  );
  const parsedPage = copyContext.source.pages[page.sourcePageIndex ?? 0];
  document.addPage(
    await copyPage(copyContext, parsedPage, {
      sizePt: parsedPage.size,
      rotation: 0,
      flattenForm: true,
    }),
  );
  return document.save({
    useObjectStreams: false,
    objectsPerTick: OBJECTS_PER_TICK,
  });
}

/**
 * A form page is drawn from a filled, flattened working copy. The copy is not
 * encrypted, so it lives in the cache directory, which each launch empties.
 */
async function locatePage(
  context: EngineContext,
  pdfState: PdfState,
  page: SourcePage,
): Promise<PageLocation> {
  const { fileSystem, passwords } = context;
  if (!hasFormFields(pdfState, [page])) {
    return {
      path: resolveDataPath(fileSystem, page.sourcePath),
      password: passwords.get(page.sourcePath) ?? null,
      pageIndex: page.sourcePageIndex ?? 0,
    };
  }
  const valuesHash = computeHash(JSON.stringify(pdfState.formValues));
  const path = resolveCachePath(
    fileSystem,
    `forms/${page.id}-${valuesHash}.pdf`,
  );
  if (!(await fileSystem.hasFile(path))) {
    const partialPath = `${path}.${createId()}`;
    await fileSystem.writeFile(
      partialPath,
      await createFilledPdf(context, pdfState, page),
    );
    await fileSystem.moveFile(partialPath, path);
  }
  return { path, password: null, pageIndex: 0 };
}

/** Returns the PDF page with its form values and no other edit. The caller disposes it. */
export async function rasterizePdfPage(
  context: EngineContext,
  pdfState: PdfState,
  page: SourcePage,
  pixelSize: Size,
): Promise<SkImage> {
  const { fileSystem, pdfRasterizer } = context;
  const location = await locatePage(context, pdfState, page);
  const outputPath = resolveCachePath(fileSystem, `raster/${createId()}`);
  try {
    await pdfRasterizer.renderPdfPage({ ...location, pixelSize, outputPath });
    return await loadImage(context, outputPath);
  } finally {
    await fileSystem.removePath(outputPath);
  }
}
