import type { EngineServices } from '@/services';
import { resolveDataPath } from '@/storage/paths';
import type { Quad } from '@/types/geometry';
import type { SourcePage } from '@/types/page';
import { consumeImage, loadImage } from '../render/images';
import { detectCorners } from './detectCorners';

/** Runs `detectCorners` on the unedited source of `page`. A PDF page gives null. */
export async function detectPageCorners(
  services: Pick<EngineServices, 'skia' | 'fileSystem'>,
  page: SourcePage,
): Promise<Quad | null> {
  if (page.sourceType === 'pdf') {
    return null;
  }
  const path = resolveDataPath(services.fileSystem, page.sourcePath);
  return consumeImage(await loadImage(services, path), image =>
    detectCorners(services.skia, image),
  );
}
