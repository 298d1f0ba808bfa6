import type { SkImage } from '@shopify/react-native-skia';
import { useEngine } from '@/contexts/AppContext';
import { scaleToPixels } from '@/engine/geometry/shapes';
import { createSourcePage } from '@/engine/project/pages';
import { computePageLayout } from '@/engine/render/pageLayout';
import { loadAndRenderPage } from '@/engine/render/renderPage';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { SourcePage } from '@/types/page';
import type { PdfState } from '@/types/project';

/** Enough detail for the magnifier, in a sixth of a full source's memory. */
const MAX_IMAGE_DIMENSION = 1600;

/**
 * Renders the source of `page` once, with its overlays and no other edit. A
 * canvas may draw the image after unmounting, so garbage collection frees it.
 */
export function useSourceImage(
  pdfState: PdfState,
  page: SourcePage,
): { image?: SkImage; isLoading: boolean } {
  const engine = useEngine();
  const { value, isLoading } = useAsyncValue([page.id], () => {
    const { redactions, annotations, sourceSize } = page;
    const source = { ...createSourcePage(page), redactions, annotations };
    const scale = Math.min(
      1,
      MAX_IMAGE_DIMENSION / Math.max(sourceSize.width, sourceSize.height),
    );
    return loadAndRenderPage(
      engine,
      pdfState,
      computePageLayout(source, 'original'),
      scaleToPixels(sourceSize, scale),
    );
  });
  return { image: value, isLoading };
}
