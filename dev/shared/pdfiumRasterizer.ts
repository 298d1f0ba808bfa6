import type { PDFiumDocument, PDFiumLibrary } from '@hyzyla/pdfium';
import pLimit from 'p-limit';
import {
  consumeImage,
  createImageFromRgba,
  encodeJpeg,
} from '@/engine/render/images';
import type { SkiaApi } from '@/services';
import type { FileSystem } from '@/services/fileSystem';
import type { PdfRasterizer } from '@/services/pdfRasterizer';
import { AppError } from '@/utils/errors';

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

/** PDFium in WebAssembly, standing in for modules/pdf-rasterizer. */
export function createPdfiumRasterizer(
  loadLibrary: () => Promise<PDFiumLibrary>,
  skia: SkiaApi,
  fileSystem: FileSystem,
): PdfRasterizer {
  const runExclusively = pLimit(1);

  function readDocument<Result>(
    path: string,
    password: string | null,
    callback: (document: PDFiumDocument) => Promise<Result>,
  ): Promise<Result> {
    return runExclusively(async () => {
      const library = await loadLibrary();
      const document = await library
        .loadDocument(await fileSystem.readFile(path), password ?? '')
        .catch(error => Promise.reject(convertOpenError(error, password)));
      try {
        return await callback(document);
      } finally {
        document.destroy();
      }
    });
  }

  return {
    getPdfInfo: (path, password) =>
      readDocument(path, password, async document => ({
        pageSizes: [...document.pages()].map(page => {
          const { originalWidth, originalHeight } = page.getOriginalSize();
          return { width: originalWidth, height: originalHeight };
        }),
      })),

    renderPdfPage: ({ path, password, pageIndex, pixelSize, outputPath }) =>
      readDocument(path, password, async document => {
        document.initializeFormFields();
        const bitmap = await document.getPage(pageIndex).render({
          ...pixelSize,
          scale: 1,
          render: 'bitmap',
          renderFormFields: true,
        });
        const bytes = consumeImage(
          createImageFromRgba(skia, bitmap.data, pixelSize),
          image => encodeJpeg(image, 100),
        );
        await fileSystem.writeFile(outputPath, bytes);
      }),
  };
}
