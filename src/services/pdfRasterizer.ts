import type { Size } from '@/types/geometry';

export interface PdfInfo {
  /** Displayed size in points, after crop box and rotation; null for an unreadable page. */
  pageSizes: (Size | null)[];
}

export interface PdfPageRequest {
  path: string;
  password: string | null;
  pageIndex: number;
  pixelSize: Size;
  outputPath: string;
}

/**
 * Both calls reject with `password-required` (`password` is null),
 * `incorrect-password` or `damaged-file`.
 */
export interface PdfRasterizer {
  getPdfInfo(path: string, password: string | null): Promise<PdfInfo>;
  /** Writes the page, with annotations and on white, as an image that Skia decodes. */
  renderPdfPage(request: PdfPageRequest): Promise<void>;
}
