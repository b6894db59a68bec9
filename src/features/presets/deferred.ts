/** The entry point of this feature's lazily loaded bundle. */
export { RollBarToggles } from './bonuses/BonusToggles';
export { PresetEditorSheet } from './editor/PresetEditorSheet';
export { SavePresetSheet } from './editor/SavePresetSheet';
export { PresetManager } from './manager/PresetManager';
export { PresetPanel } from './panel/PresetPanel';
export { PromptSheet } from './variables/PromptSheet';
