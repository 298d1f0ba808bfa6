import { AppError } from '@/utils/errors';
import {
  NativePdfRasterizer,
  PASSWORD_ERROR_CODE,
  UNREADABLE_ERROR_CODE,
} from '../../../modules/pdf-rasterizer';
import type { PdfRasterizer } from '../pdfRasterizer';
import { prepareTarget } from './fileSystem';

function convertError(
  error: Error & { code?: string },
  password: string | null,
): Error {
  switch (error.code) {
    case PASSWORD_ERROR_CODE:
      return new AppError(
        password === null ? 'password-required' : 'incorrect-password',
        error.message,
      );
    case UNREADABLE_ERROR_CODE:
      return new AppError('damaged-file', error.message);
    default:
      return error;
  }
}

export const pdfRasterizer: PdfRasterizer = {
  async getPdfInfo(path, password) {
    const sizes = await NativePdfRasterizer.getPageSizes(path, password).catch(
      error => Promise.reject(convertError(error, password)),
    );
    return {
      pageSizes: sizes.map(size =>
        size.width > 0 && size.height > 0 ? size : null,
      ),
    };
  },

  async renderPdfPage({ path, password, pageIndex, pixelSize, outputPath }) {
    await prepareTarget(outputPath);
    await NativePdfRasterizer.renderPage(
      path,
      password,
      pageIndex,
      pixelSize.width,
      pixelSize.height,
      outputPath,
    ).catch(error => Promise.reject(convertError(error, password)));
  },
};
