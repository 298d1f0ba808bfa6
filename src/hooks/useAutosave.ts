import { useEffect, useEffectEvent } from 'react';

/** Saving at every keystroke would rewrite the project and render the Editor underneath. */
const SAVE_DELAY_MS = 400;

/** Calls `saveDraft` once `draft` has stopped changing, and on unmount. */
export function useAutosave(draft: unknown, saveDraft: () => void): void {
  const saveLatestDraft = useEffectEvent(saveDraft);

  useEffect(() => {
    const timer = setTimeout(() => saveLatestDraft(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  useEffect(() => () => saveLatestDraft(), []);
}
