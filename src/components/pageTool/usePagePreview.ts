import type { SkPicture } from '@shopify/react-native-skia';
import { useState } from 'react';
import { useEngine } from '@/contexts/AppContext';
import {
  createPreviewPage,
  recordAnnotation,
  renderPreview,
  type PagePreview,
} from '@/engine/edit/preview';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { PageEditor } from './usePageEditor';

interface PagePreviewState {
  preview: PagePreview | undefined;
  /** By annotation id. */
  annotationPictures: Map<string, SkPicture> | undefined;
  isRendering: boolean;
  error: unknown;
  reloadPreview(): void;
}

/**
 * Renders the page once per geometry or filter change, and records each
 * annotation once per content change. The Canvas draws them on another thread
 * at any later time, so the garbage collector frees them, never `dispose`.
 */
export function usePagePreview({
  project,
  page,
  tool,
}: PageEditor): PagePreviewState {
  const engine = useEngine();
  const [attemptCount, setAttemptCount] = useState(0);

  const previewPage = createPreviewPage(page, tool);
  const preview = useAsyncValue([previewPage, attemptCount], signal =>
    renderPreview(engine, project, previewPage, signal),
  );

  const contents = page.annotations.map(annotation => ({
    ...annotation,
    quad: null,
  }));
  const pictures = useAsyncValue(
    [contents, page.filter, attemptCount],
    async () => {
      const picturesById = new Map<string, SkPicture>();
      for (const annotation of page.annotations) {
        picturesById.set(
          annotation.id,
          await recordAnnotation(engine, annotation, page.filter),
        );
      }
      return picturesById;
    },
  );

  return {
    preview: preview.value,
    annotationPictures: pictures.value,
    isRendering: preview.isLoading,
    error: preview.error ?? pictures.error,
    reloadPreview: () => setAttemptCount(count => count + 1),
  };
}
