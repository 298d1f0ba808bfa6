import type { EngineServices } from '@/services';
import type { PdfViewer } from '@/services/pdfViewer';

export function createBrowserPdfViewer(_services: EngineServices): PdfViewer {
  return () => null;
}
