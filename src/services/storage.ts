import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './types';

/** A phone runs one instance of the app, so no other writer exists. */
export const storage: KeyValueStorage = {
  ...AsyncStorage,
  runExclusive: (task) => task(),
  subscribeToExternalChanges: () => () => undefined,
};
