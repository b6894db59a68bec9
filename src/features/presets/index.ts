export { SavePresetSheet } from './editor/SavePresetSheet';
export { PresetManager } from './manager/PresetManager';
export { PresetGrid } from './panel/PresetGrid';
export { PresetToolbar } from './panel/PresetToolbar';
