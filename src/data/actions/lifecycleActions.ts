import { findPresetRoll } from '@/core';
import type { Services } from '@/services/types';

import type { Stores } from '../stores/createStores';

export function createLifecycleActions(stores: Stores, { storage }: Services) {
  function restorePool(): void {
    const { lastPool, lastPresetId, lastStepIndex, lastOutcomeRules } = stores.settings.getValue();
    if (!lastPool) return;
    const tag = lastPresetId
      ? { presetId: lastPresetId, stepIndex: lastStepIndex ?? undefined }
      : null;
    const presetTag = tag && findPresetRoll(stores.presets.getValue(), tag) ? tag : null;
    stores.pool.setState({ pool: lastPool, presetTag, chosenRules: lastOutcomeRules });
  }

  /** Selects the tile of the latest roll, so that the saved view's Roll button repeats it. */
  function restoreSelectedTile(): void {
    const presetId = stores.history.getValue().at(0)?.presetId;
    if (presetId && findPresetRoll(stores.presets.getValue(), { presetId })) {
      stores.stage.setState({ selectedTile: { origin: 'preset', presetId } });
    }
  }

  return {
    restorePool,
    hydrateStores: async () => {
      await Promise.all(stores.persistedStores.map((store) => store.loadValue()));
      restorePool();
      restoreSelectedTile();
      stores.app.setState({ isHydrated: true });
      stores.reportEvent('app_started');
    },
    watchExternalChanges: stores.watchStorage,
    setMotionReduced: (isMotionReduced: boolean) => stores.app.setState({ isMotionReduced }),
    showToast: stores.showToast,
    dismissToast: () => stores.app.setState({ toast: null }),
    reportEvent: stores.reportEvent,
  };
}
