import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { AppText, type AppTextProps } from './AppText';
import { announceText } from './useAnnouncement';

/** Announcements are queued, so typing or a held stepper must not add one per change. */
const DEBOUNCE_MS = 400;

type LiveTextProps = AppTextProps &
  (
    | { children: string; spokenText?: undefined }
    /** `spokenText` is the plain text of children that contain elements. */
    | { spokenText: string }
  );

/** Text that a screen reader reads when it changes. iOS has no live regions, so it announces. */
export function LiveText({ spokenText, ...props }: LiveTextProps) {
  const text = spokenText ?? (props.children as string);
  const announcedText = useRef(text);
  useEffect(() => {
    if (Platform.OS !== 'ios' || text === announcedText.current) return;
    const timeoutId = setTimeout(() => {
      announcedText.current = text;
      if (text) announceText(text);
    }, DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);
  // A native `Text` does not map `aria-live`, and the web deprecates `accessibilityLiveRegion`.
  return Platform.OS === 'web' ? (
    <AppText aria-live="polite" {...props} />
  ) : (
    <AppText accessibilityLiveRegion="polite" {...props} />
  );
}
