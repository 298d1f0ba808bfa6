import type { Size } from '@/types/geometry';
import { loadPdfium } from '@dev/job/nodeServices';
import type { Bitmap } from './bitmap';

export interface PdfPageContent {
  sizePt: Size;
  text: string;
  bitmap: Bitmap;
}

/** Reads every page with PDFium, which shares no code with the writer. */
export async function readPdfPages(
  bytes: Uint8Array,
  { scale = 0.5, password = '' } = {},
): Promise<PdfPageContent[]> {
  const document = await (await loadPdfium()).loadDocument(bytes, password);
  try {
    document.initializeFormFields();
    const pages: PdfPageContent[] = [];
    for (const page of document.pages()) {
      const { originalWidth, originalHeight } = page.getOriginalSize();
      pages.push({
        sizePt: { width: originalWidth, height: originalHeight },
        text: page.getText(),
        bitmap: await page.render({
          scale,
          render: 'bitmap',
          renderFormFields: true,
        }),
      });
    }
    return pages;
  } finally {
    document.destroy();
  }
}
