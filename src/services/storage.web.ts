import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './types';

export const storage = {
  ...AsyncStorage,

  // Browsers omit Web Locks on plain-HTTP origins, such as the dev server on a LAN address.
  runExclusive: (task) =>
    isSecureContext ? navigator.locks.request('tumblewick-storage', task) : task(),

  subscribeToExternalChanges(listener) {
    const handleStorageEvent = (event: StorageEvent) => listener(event.key);
    window.addEventListener('storage', handleStorageEvent);
    return () => window.removeEventListener('storage', handleStorageEvent);
  },
} satisfies KeyValueStorage;
