import type { RollRecord } from '@/core';

import { STORED_VALUES } from './backupActions';
import { createTestDataLayer } from './createTestDataLayer';
import { MemoryStorage } from './MemoryStorage';
import { getIds } from './recordFactories';

/** Creates a hydrated data layer, by default on a value in every key. */
export async function startStoredApp(storage = new MemoryStorage(STORED_VALUES)) {
  const dataLayer = await createTestDataLayer({ storage });
  return {
    ...dataLayer,
    storage,
    getToastMessage: () => dataLayer.stores.app.getState().toast?.message,
    readRecordIds: () => getIds((storage.readJson('rolls') ?? []) as RollRecord[]),
    /** Returns the id of the new record. */
    rollDie: () => {
      dataLayer.actions.rollQuickDie(6);
      return dataLayer.stores.stage.getState().roll?.recordIds[0];
    },
  };
}
