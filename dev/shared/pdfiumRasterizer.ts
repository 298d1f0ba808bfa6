import type { PDFiumDocument, PDFiumLibrary, PDFiumPage } from '@hyzyla/pdfium';
import pLimit from 'p-limit';
import type { FileSystem } from '@/services/fileSystem';
import type {
  PdfInfo,
  PdfPageRequest,
  PdfRasterizer,
} from '@/services/pdfRasterizer';
import type { Size } from '@/types/geometry';
import { AppError } from '@/utils/errors';
import { encodeBmp } from './encodeBmp';

// Opening a document copies the whole file into WebAssembly memory, so the last
// one stays open. All rasterisers of a process share it, and none needs closing.
let lastOpened: { key: string; document: PDFiumDocument } | undefined;
const runExclusively = pLimit(1);

function convertOpenError(error: unknown, password: string | null): AppError {
  const message = String(error);
  if (!message.includes('Password')) {
    return new AppError('damaged-file', message);
  }
  return new AppError(
    password === null ? 'password-required' : 'incorrect-password',
    message,
  );
}

/** PDFium reports a size of zero for a page that it cannot load. */
function getPageSize(page: PDFiumPage): Size | null {
  const { originalWidth: width, originalHeight: height } =
    page.getOriginalSize();
  return width > 0 && height > 0 ? { width, height } : null;
}

async function readPdfInfo(document: PDFiumDocument): Promise<PdfInfo> {
  const pageSizes: PdfInfo['pageSizes'] = [];
  for (const page of document.pages()) {
    pageSizes.push(getPageSize(page));
    // The library releases a page only after rendering it.
    await page.render({ scale: 0, render: 'bitmap' });
  }
  return { pageSizes };
}

async function renderBitmap(
  document: PDFiumDocument,
  { path, pageIndex, pixelSize }: PdfPageRequest,
): Promise<Uint8Array> {
  document.initializeFormFields();
  const page = document.getPage(pageIndex);
  if (!getPageSize(page)) {
    throw new AppError(
      'damaged-file',
      `pageIndex ${pageIndex} of ${path} is unreadable`,
    );
  }
  const { data } = await page.render({
    ...pixelSize,
    scale: 1,
    render: 'bitmap',
    renderFormFields: true,
  });
  return encodeBmp(data, pixelSize);
}

/** PDFium in WebAssembly, standing in for modules/pdf-rasterizer. */
export function createPdfiumRasterizer(
  loadLibrary: () => Promise<PDFiumLibrary>,
  fileSystem: FileSystem,
): PdfRasterizer {
  async function openDocument(
    path: string,
    password: string | null,
  ): Promise<PDFiumDocument> {
    const key = JSON.stringify([
      path,
      password,
      await fileSystem.getFileSize(path),
    ]);
    if (lastOpened?.key !== key) {
      lastOpened?.document.destroy();
      lastOpened = undefined;
      const library = await loadLibrary();
      const document = await library
        .loadDocument(await fileSystem.readFile(path), password ?? '')
        .catch(error => Promise.reject(convertOpenError(error, password)));
      lastOpened = { key, document };
    }
    return lastOpened.document;
  }

  return {
    getPdfInfo: (path, password) =>
      runExclusively(async () =>
        readPdfInfo(await openDocument(path, password)),
      ),

    renderPdfPage: request =>
      runExclusively(async () => {
        const document = await openDocument(request.path, request.password);
        await fileSystem.writeFile(
          request.outputPath,
          await renderBitmap(document, request),
        );
      }),
  };
}
