import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { ignoreRejection } from './ignoreRejection';
import type { WakeLock } from './types';

export const wakeLock: WakeLock = {
  acquireLock() {
    ignoreRejection(activateKeepAwakeAsync());
    return () => ignoreRejection(deactivateKeepAwake());
  },
};
