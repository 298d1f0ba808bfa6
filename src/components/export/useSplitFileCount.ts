import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useEngine } from '@/contexts/AppContext';
import { countSplitFiles } from '@/engine/export/countSplitFiles';
import type { ExportResult } from '@/types/export';
import type { Project } from '@/types/project';

/**
 * Counts in the background how many files a split of `result` would give.
 * Returns null until the count is known, and 1 where a split does not apply.
 */
export function useSplitFileCount(
  project: Project,
  { options, pageCount }: ExportResult,
): number | null {
  const engine = useEngine();
  const isFocused = useIsFocused();
  const canSplit =
    options.format === 'pdf' && !options.splitOutput && pageCount > 1;
  const [fileCount, setFileCount] = useState(canSplit ? null : 1);
  const isCounting = isFocused && fileCount === null;

  const countFiles = useEffectEvent((signal: AbortSignal) =>
    countSplitFiles(engine, project, options, { signal }),
  );

  useEffect(() => {
    if (!isCounting) {
      return;
    }
    const controller = new AbortController();
    // After a failure the action has no count, and its own build reports the cause.
    countFiles(controller.signal).then(setFileCount, () => {});
    return () => controller.abort();
  }, [isCounting]);

  return fileCount;
}
