import { useState } from 'react';
import { listSourcePages } from '@/engine/project/pages';
import type { Page } from '@/types/page';

interface HistoryEntry {
  pages: Page[];
  /** The source page that was shown when `pages` were edited. */
  pageId: string;
}

/**
 * Records every change to `pages`, also one made on the Corners screen, and
 * returns the state before the latest. Restoring that state removes its entry.
 */
export function usePageHistory(
  pages: Page[],
  pageId: string,
): HistoryEntry | undefined {
  const [recordedPages, setRecordedPages] = useState(pages);
  const [entries, setEntries] = useState<HistoryEntry[]>([]);
  const lastEntry = entries.at(-1);

  if (pages !== recordedPages) {
    setRecordedPages(pages);
    if (
      listSourcePages(pages).length !== listSourcePages(recordedPages).length
    ) {
      // The Editor's Undo or an import added pages, which an earlier state would delete.
      setEntries([]);
    } else if (pages === lastEntry?.pages) {
      setEntries(entries.slice(0, -1));
    } else {
      setEntries([...entries, { pages: recordedPages, pageId }]);
    }
  }
  return lastEntry;
}
