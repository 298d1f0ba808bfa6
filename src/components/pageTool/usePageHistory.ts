import { useState } from 'react';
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
    setEntries(
      pages === lastEntry?.pages
        ? entries.slice(0, -1)
        : [...entries, { pages: recordedPages, pageId }],
    );
  }
  return lastEntry;
}
