import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useState } from 'react';
import { useEngine } from '@/contexts/AppContext';
import {
  createPreviewPage,
  recordAnnotation,
  renderPreview,
  type PagePreview,
} from '@/engine/edit/preview';
import { yieldToEventLoop } from '@/engine/scheduling';
import type { PageEditor } from './usePageEditor';

interface AsyncValue<Value> {
  /** The latest loaded value. While `isLoading`, it belongs to an earlier key. */
  value?: Value;
  error?: unknown;
  isLoading: boolean;
}

interface PagePreviewState {
  preview: PagePreview | undefined;
  /** By annotation id. */
  annotationPictures: Map<string, SkPicture> | undefined;
  isRendering: boolean;
  error: unknown;
  reloadPreview(): void;
}

/** Runs `loadValue` whenever the JSON of `inputs` changes. */
function useAsyncValue<Value>(
  inputs: unknown[],
  loadValue: () => Promise<Value>,
): AsyncValue<Value> {
  const key = JSON.stringify(inputs);
  const [result, setResult] = useState<{
    key?: string;
    value?: Value;
    error?: unknown;
  }>({});

  const loadResult = useEffectEvent(async (signal: AbortSignal) => {
    try {
      await yieldToEventLoop(signal);
      return { key, value: await loadValue() };
    } catch (error) {
      return { key, error };
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void loadResult(controller.signal).then(nextResult => {
      if (!controller.signal.aborted) {
        setResult(nextResult);
      }
    });
    return () => controller.abort();
  }, [key]);

  const isLoading = result.key !== key;
  return {
    value: result.value,
    error: isLoading ? undefined : result.error,
    isLoading,
  };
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
  const preview = useAsyncValue([previewPage, attemptCount], () =>
    renderPreview(engine, project, previewPage),
  );

  const contents = page.annotations.map(annotation => ({
    ...annotation,
    quad: null,
  }));
  const pictures = useAsyncValue([contents, attemptCount], async () => {
    const picturesById = new Map<string, SkPicture>();
    for (const annotation of page.annotations) {
      picturesById.set(
        annotation.id,
        await recordAnnotation(engine, annotation),
      );
    }
    return picturesById;
  });

  return {
    preview: preview.value,
    annotationPictures: pictures.value,
    isRendering: preview.isLoading,
    error: preview.error ?? pictures.error,
    reloadPreview: () => setAttemptCount(count => count + 1),
  };
}
