import type { SkImage } from '@shopify/react-native-skia';
import { resolveCachePath, resolveDataPath } from '@/storage/paths';
import type { Size } from '@/types/geometry';
import type { SourcePage } from '@/types/page';
import type { PdfState } from '@/types/project';
import { createId } from '@/utils/createId';
import type { EngineContext } from '../context';
import { loadImage } from '../render/images';

/** Returns the unedited PDF page at `pixelSize`. The caller disposes it. */
export async function rasterizePdfPage(
  context: EngineContext,
  _pdfState: PdfState,
  page: SourcePage,
  pixelSize: Size,
): Promise<SkImage> {
  const { fileSystem, pdfRasterizer, passwords } = context;
  const outputPath = resolveCachePath(fileSystem, `raster/${createId()}`);
  try {
    await pdfRasterizer.renderPdfPage({
      path: resolveDataPath(fileSystem, page.sourcePath),
      password: passwords.get(page.sourcePath) ?? null,
      pageIndex: page.sourcePageIndex ?? 0,
      pixelSize,
      outputPath,
    });
    return await loadImage(context, outputPath);
  } finally {
    await fileSystem.removePath(outputPath);
  }
}
