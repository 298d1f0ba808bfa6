import { useEffect, useEffectEvent } from 'react';
import { useAppStateListener } from './useAppStateListener';

/** Saving at every keystroke would rewrite the project and render the Editor underneath. */
const SAVE_DELAY_MS = 400;

/** Calls `saveDraft` once `draft` has stopped changing, on leaving the app and on unmount. */
export function useAutosave(draft: unknown, saveDraft: () => void): void {
  const saveLatestDraft = useEffectEvent(saveDraft);

  useEffect(() => {
    const timer = setTimeout(() => saveLatestDraft(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  // Timers stop in the background, where the system may end the app.
  useAppStateListener('leaveForeground', saveDraft);
  useEffect(() => () => saveLatestDraft(), []);
}
