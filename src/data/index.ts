export * from './createDataLayer';
export * from './hooks';
export type { Settings, SwitchName } from './repositories/settingsRepository';
export type { PoolState, PresetReference, StageRoll, StageState } from './stores/sessionState';
