import { findPreset, formatFormula } from '@/core';
import type { Services } from '@/services/types';

import type { Stores } from '../stores/createStores';
import { getRecordPreset } from './getRecordPreset';

export function createLifecycleActions(stores: Stores, { storage }: Services) {
  const persistedStores = [stores.settings, stores.customDice, stores.history, stores.presets];

  /** Restores the last pool, with the preset of that pool's latest roll. */
  function restorePool(): void {
    const pool = stores.settings.getValue().lastPool;
    if (!pool) return;
    const formula = formatFormula({ ...pool, repeatCount: 1 });
    const record = stores.history.getValue().find((candidate) => candidate.formula === formula);
    const collections = stores.presets.getValue();
    const hasPreset = record?.presetId && findPreset(collections, record.presetId);
    stores.pool.setState({ pool, preset: hasPreset ? getRecordPreset(record, collections) : null });
  }

  return {
    hydrateStores: async () => {
      await Promise.all(persistedStores.map((store) => store.loadValue()));
      restorePool();
      stores.app.setState({ isHydrated: true });
      stores.reportEvent('app_started');
    },
    /** Reloads each key that another browser tab changes. Returns the unsubscriber. */
    watchExternalChanges: () =>
      storage.subscribeToExternalChanges((key) => {
        for (const store of persistedStores) {
          if (key === null || key === store.repository.key) void store.loadValue();
        }
      }),
    setMotionReduced: (isMotionReduced: boolean) => stores.app.setState({ isMotionReduced }),
    showToast: stores.showToast,
    dismissToast: () => stores.app.setState({ toast: null }),
    reportEvent: stores.reportEvent,
  };
}
