import { EMPTY_POOL } from '@/core';
import type { Services } from '@/services/types';

import type { Stores } from '../stores/createStores';

export function createLifecycleActions(stores: Stores, { storage }: Services) {
  const persistedStores = [stores.settings, stores.customDice, stores.history, stores.presets];

  return {
    hydrateStores: async () => {
      await Promise.all(persistedStores.map((store) => store.loadValue()));
      stores.pool.setState({ pool: stores.settings.getValue().lastPool ?? EMPTY_POOL });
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
