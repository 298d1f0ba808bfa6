import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useState } from 'react';
import { useEngine } from '@/contexts/AppContext';
import { scaleToDimension } from '@/engine/geometry/shapes';
import { createSourcePage } from '@/engine/project/pages';
import { computePageLayout } from '@/engine/render/pageLayout';
import { loadAndRenderPage } from '@/engine/render/renderPage';
import type { SourcePage } from '@/types/page';
import type { PdfState } from '@/types/project';

/** Enough detail for the magnifier, in a sixth of a full source's memory. */
const IMAGE_DIMENSION = 1600;

type SourceImage =
  { status: 'loading' | 'failed' } | { status: 'ready'; image: SkImage };

/**
 * Renders the source of `page` once, with its overlays and no other edit. A
 * canvas may draw the image after unmounting, so garbage collection frees it.
 */
export function useSourceImage(
  pdfState: PdfState,
  page: SourcePage,
): SourceImage {
  const engine = useEngine();
  const [result, setResult] = useState<SourceImage>({ status: 'loading' });

  const renderSource = useEffectEvent(() => {
    const { redactions, annotations } = page;
    const source = { ...createSourcePage(page), redactions, annotations };
    const layout = computePageLayout(source, 'original');
    const pixelSize = scaleToDimension(layout.sizePt, IMAGE_DIMENSION);
    return loadAndRenderPage(engine, pdfState, layout, pixelSize);
  });

  useEffect(() => {
    renderSource().then(
      image => setResult({ status: 'ready', image }),
      () => setResult({ status: 'failed' }),
    );
  }, []);

  return result;
}
