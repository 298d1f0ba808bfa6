import { useCallback } from 'react';
import { usePasswordStore } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import { listPdfSources } from '@/engine/project/pdfSources';
import type { Page } from '@/types/page';
import type { PdfSource } from '@/types/project';

/**
 * Returns a function that asks for the passwords that `pages` still need, then
 * calls `onUnlocked`. A forgotten password blocks only the pages of its own PDF.
 */
export function useUnlockPages(
  pdfSources: PdfSource[],
): (pages: Page[], onUnlocked?: () => void) => void {
  const { showError } = useToastControls();
  const unlockSources = usePasswordStore(state => state.unlockSources);
  return useCallback(
    (pages, onUnlocked) => {
      unlockSources(listPdfSources({ pdfSources }, pages)).then(
        onUnlocked,
        showError,
      );
    },
    [pdfSources, unlockSources, showError],
  );
}
