import { createLazyComponent } from '@/lazy';

export { useActiveCollection } from './collections/useActiveCollection';

export const PresetEditorSheet = createLazyComponent('PresetEditorSheet');
export const PresetManager = createLazyComponent('PresetManager');
export const PresetPanel = createLazyComponent('PresetPanel');
export const PromptSheet = createLazyComponent('PromptSheet');
export const RollBarToggles = createLazyComponent('RollBarToggles');
export const SavePresetSheet = createLazyComponent('SavePresetSheet');
