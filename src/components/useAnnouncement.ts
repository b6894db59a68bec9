import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `text` on phones. The call does nothing on the web, which needs a live region. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
