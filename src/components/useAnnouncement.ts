import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `text` on phones. The call does nothing on the web, which needs a live region. */
export function announceText(text: string): void {
  // VoiceOver cuts an unqueued announcement short when it reads the activated control again.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

/** Announces `text` on mount and on each change. */
export function useAnnouncement(text: string): void {
  useEffect(() => announceText(text), [text]);
}
