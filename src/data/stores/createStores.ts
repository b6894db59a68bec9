import { createStore } from 'zustand/vanilla';

import type { Services, TelemetryEvent } from '@/services/types';

import { dieTypeRepository } from '../repositories/dieTypeRepository';
import { presetRepository } from '../repositories/presetRepository';
import { rollRepository } from '../repositories/rollRepository';
import { settingsRepository } from '../repositories/settingsRepository';
import { PersistedStore, type PersistenceContext } from './PersistedStore';
import { INITIAL_APP_STATE, INITIAL_POOL_STATE, INITIAL_STAGE_STATE } from './sessionState';
import { createStorageQueue } from './storageQueue';

export function createStores({ storage, appLifecycle, telemetry, createId }: Services) {
  const context: PersistenceContext = {
    storage,
    enqueueTask: createStorageQueue(storage),
    createId,
    onWriteSettled: retryFailedWrites,
    onFailure: (message) => {
      showToast(message);
      reportEvent('storage_failed');
    },
  };
  const app = createStore(() => INITIAL_APP_STATE);
  const settings = new PersistedStore(settingsRepository, context);
  const customDice = new PersistedStore(dieTypeRepository, context);
  const history = new PersistedStore(rollRepository, context);
  const presets = new PersistedStore(presetRepository, context);
  const persistedStores = [presets, customDice, history, settings];

  function showToast(message: string, action?: { label: string; run: () => void }): void {
    app.setState({ toast: { message, ...(action && { action }) } });
  }

  function retryFailedWrites(excludedKey?: string): void {
    for (const store of persistedStores) {
      if (store.repository.key !== excludedKey) store.retryWrite();
    }
  }

  /** A null `key` means every key. */
  function reloadKey(key: string | null): void {
    for (const store of persistedStores) {
      if (key === null || key === store.repository.key) void store.loadValue();
      if (key === null || key === store.row.recoveryKey) void store.loadRecoveredText();
    }
  }

  /**
   * Reloads each key that another browser tab changes, and retries failed writes when the app goes
   * to the background. Returns the unsubscriber.
   */
  function watchStorage(): () => void {
    const unsubscribers = [
      storage.subscribeToExternalChanges(reloadKey),
      appLifecycle.subscribeToBackground(retryFailedWrites),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  /** The telemetry gate. It stays closed until the user's stored choice has been read. */
  function reportEvent(event: TelemetryEvent): void {
    if (settings.hasBeenRead && settings.getValue().telemetry) telemetry?.reportEvent(event);
  }

  return {
    app,
    pool: createStore(() => INITIAL_POOL_STATE),
    stage: createStore(() => INITIAL_STAGE_STATE),
    settings,
    customDice,
    history,
    presets,
    persistedStores,
    watchStorage,
    showToast,
    reportEvent,
  };
}

export type Stores = ReturnType<typeof createStores>;
