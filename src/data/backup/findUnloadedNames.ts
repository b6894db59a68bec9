import type { Stores } from '../stores/createStores';
import type { Backup } from './backupFormat';

/**
 * Reads each key that a file of `kind` covers and that has not been read yet. Returns the display
 * names of the keys whose read fails again.
 */
export async function findUnloadedNames(stores: Stores, kind: Backup['kind']): Promise<string[]> {
  const names: string[] = [];
  for (const store of kind === 'full' ? stores.persistedStores : [stores.presets]) {
    if (!store.hasBeenRead && !(await store.loadValue())) names.push(store.repository.displayName);
  }
  return names;
}
