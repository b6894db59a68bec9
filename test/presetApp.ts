import type { PresetCollection } from '@/core';
import { findPromptError } from '@/data/prompts';
import { getSubjectContext } from '@/data/subjects';

import { createTestDataLayer, type TestDataLayer } from './createTestDataLayer';
import { MemoryStorage } from './MemoryStorage';

/** Creates a data layer in the saved view, with one collection whose id is `bag`. */
export function createPresetApp(content: Partial<PresetCollection>, dieValues?: readonly number[]) {
  const presets = [{ name: 'Bag', presets: [], ...content, id: 'bag' }];
  const storage = new MemoryStorage({ presets, settings: { panelView: 'presets' } });
  return createTestDataLayer({ storage, dieValues });
}

export async function restartApp({ services: { storage } }: TestDataLayer) {
  await storage.waitUntilIdle();
  return createTestDataLayer({ storage });
}

export function findPendingPromptError({ stores }: TestDataLayer, value: number): string | null {
  const { pendingPrompt } = stores.stage.getState();
  return pendingPrompt && findPromptError(pendingPrompt, value, getSubjectContext(stores));
}

/** Returns the formulas in the history, oldest first. */
export function listRolledFormulas({ stores }: TestDataLayer): string[] {
  return stores.history
    .getValue()
    .map(({ formula }) => formula)
    .reverse();
}
