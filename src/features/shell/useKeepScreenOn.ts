import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices, useSetting } from '@/data';

/** Holds the wake lock while the calling screen is focused and the setting is on. */
export function useKeepScreenOn(): void {
  const { wakeLock } = useServices();
  const isEnabled = useSetting('keepScreenOn');
  const isActive = useIsFocused() && isEnabled;
  useEffect(() => (isActive ? wakeLock.acquireLock() : undefined), [wakeLock, isActive]);
}
