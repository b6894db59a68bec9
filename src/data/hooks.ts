import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { DataLayer } from './createDataLayer';
import type { Settings } from './repositories/settingsRepository';
import type { AppState, PoolState, StageState } from './stores/sessionState';

export const DataLayerContext = createContext<DataLayer | null>(null);

export function useDataLayer(): DataLayer {
  const dataLayer = use(DataLayerContext);
  if (!dataLayer) throw new Error('useDataLayer requires an enclosing DataLayerContext');
  return dataLayer;
}

export function useServices() {
  return useDataLayer().services;
}

export function useActions() {
  return useDataLayer().actions;
}

export function useAppState<Slice>(selectSlice: (state: AppState) => Slice): Slice {
  return useStore(useDataLayer().stores.app, selectSlice);
}

export function usePoolState<Slice>(selectSlice: (state: PoolState) => Slice): Slice {
  return useStore(useDataLayer().stores.pool, selectSlice);
}

export function useStageState<Slice>(selectSlice: (state: StageState) => Slice): Slice {
  return useStore(useDataLayer().stores.stage, selectSlice);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useDataLayer().stores.settings.state, (settings) => settings[name]);
}

export function useCustomDice() {
  return useStore(useDataLayer().stores.customDice.state);
}

export function useRollRecords() {
  return useStore(useDataLayer().stores.history.state);
}

export function usePresetCollections() {
  return useStore(useDataLayer().stores.presets.state);
}
