import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useEngine, useImportStore } from '@/contexts/AppContext';
import { detectPageCorners } from '@/engine/scan/detectPageCorners';
import { useUpdateProject } from '@/hooks/useProject';
import type { SourcePage } from '@/types/page';
import type { Project } from '@/types/project';

/** Photos per project update. Each update saves the record and renders the grid. */
const BATCH_SIZE = 5;
/** A detection blocks the JavaScript thread. Touches and thumbnails run in this interval. */
const IDLE_INTERVAL_MS = 250;

/**
 * Stores the detected corners of `photos` as suggestions, one photo at a time.
 * It pauses during an import and while another screen has the focus.
 */
export function useEdgeDetection(
  projectId: string,
  photos: SourcePage[],
): void {
  const engine = useEngine();
  const updateProject = useUpdateProject(projectId);
  const isFocused = useIsFocused();
  const isImporting = useImportStore(state => state.progress !== null);
  const batch = isFocused && !isImporting ? photos.slice(0, BATCH_SIZE) : [];
  const batchKey = batch.map(photo => photo.id).join();

  const detectBatch = useEffectEvent(async (signal: AbortSignal) => {
    const results: Project['suggestedCorners'] = {};
    for (const photo of batch) {
      await new Promise(resolve => setTimeout(resolve, IDLE_INTERVAL_MS));
      if (signal.aborted) {
        return;
      }
      // An unreadable source gets no suggestion; its thumbnail shows the failure.
      results[photo.id] = await detectPageCorners(engine, photo).catch(
        () => null,
      );
    }
    if (!signal.aborted) {
      updateProject(({ suggestedCorners }) => ({
        suggestedCorners: { ...suggestedCorners, ...results },
      }));
    }
  });

  useEffect(() => {
    if (batchKey === '') {
      return;
    }
    const controller = new AbortController();
    void detectBatch(controller.signal);
    return () => controller.abort();
  }, [batchKey]);
}
