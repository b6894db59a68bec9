import { createLazyComponent } from '@/components';

export { useActiveCollection } from './collections/useActiveCollection';

const importDeferred = () => import('./deferred');

export const PresetEditorSheet = createLazyComponent(
  async () => (await importDeferred()).PresetEditorSheet,
);
export const PresetManager = createLazyComponent(
  async () => (await importDeferred()).PresetManager,
);
export const PresetPanel = createLazyComponent(async () => (await importDeferred()).PresetPanel);
export const PromptSheet = createLazyComponent(async () => (await importDeferred()).PromptSheet);
export const RollBarToggles = createLazyComponent(
  async () => (await importDeferred()).RollBarToggles,
);
export const SavePresetSheet = createLazyComponent(
  async () => (await importDeferred()).SavePresetSheet,
);
