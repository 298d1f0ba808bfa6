import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak each new `text`. iOS ignores `aria-live` and the alert and dialog roles. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text !== undefined) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
