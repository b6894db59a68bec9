import {
  createCopyName,
  findPreset,
  mapPresetLists,
  PRESET_STORAGE_FULL_MESSAGE,
  removeItem,
  reorderItem,
  upsertItem,
  upsertPreset,
  type Preset,
  type PresetCollection,
  type PresetContent,
} from '@/core';
import type { Services } from '@/services/types';

import { exceedsPresetStorageLimit } from '../repositories/presetRepository';
import type { Stores } from '../stores/createStores';
import type { Mutation } from '../stores/PersistedStore';

type CollectionsMutation = Mutation<readonly PresetCollection[]>;

/** An action that can grow the stored value reports a refusal with a toast and changes nothing. */
export function createPresetActions(stores: Stores, services: Services) {
  function applyMutation(mutation: CollectionsMutation): void {
    void stores.presets.updateValue(mutation, "Couldn't store the change to your saved rolls.");
  }

  function applyWithinLimit(mutation: CollectionsMutation): boolean {
    if (exceedsPresetStorageLimit(mutation(stores.presets.getValue()))) {
      stores.showToast(PRESET_STORAGE_FULL_MESSAGE);
      return false;
    }
    applyMutation(mutation);
    return true;
  }

  return {
    /** Creates a preset, or replaces the one with `presetId`. Returns its id unless refused. */
    savePreset: (content: PresetContent, collectionId: string, presetId = services.createId()) => {
      const preset = { ...content, id: presetId };
      const isSaved = applyWithinLimit((current) => upsertPreset(current, collectionId, preset));
      return isSaved ? presetId : null;
    },
    duplicatePreset: (preset: Preset, { id: collectionId, presets }: PresetCollection) => {
      const copy = {
        ...preset,
        id: services.createId(),
        name: createCopyName(preset.name, presets),
      };
      const index = presets.findIndex(({ id }) => id === preset.id) + 1;
      applyWithinLimit((current) => upsertPreset(current, collectionId, copy, index));
    },
    reorderPreset: (presetId: string, targetIndex: number) =>
      applyMutation((current) =>
        mapPresetLists(current, ({ presets }) => reorderItem(presets, presetId, targetIndex)),
      ),
    movePreset: (presetId: string, collectionId: string) =>
      applyMutation((current) => {
        const preset = findPreset(current, presetId);
        return preset ? upsertPreset(current, collectionId, preset) : current;
      }),
    deletePreset: (presetId: string) =>
      applyMutation((current) =>
        mapPresetLists(current, ({ presets }) => removeItem(presets, presetId)),
      ),

    /** Creates a collection, or renames the one with `collectionId`. Returns its id unless refused. */
    saveCollectionName: (name: string, collectionId = services.createId()) => {
      const isSaved = applyWithinLimit((current) => {
        const collection = current.find(({ id }) => id === collectionId);
        return upsertItem(current, { id: collectionId, presets: [], ...collection, name });
      });
      return isSaved ? collectionId : null;
    },
    duplicateCollection: (collection: PresetCollection) => {
      const collections = stores.presets.getValue();
      const copy: PresetCollection = {
        id: services.createId(),
        name: createCopyName(collection.name, collections),
        presets: collection.presets.map((preset) => ({ ...preset, id: services.createId() })),
      };
      const index = collections.findIndex(({ id }) => id === collection.id) + 1;
      applyWithinLimit((current) => upsertItem(current, copy, index));
    },
    reorderCollection: (collectionId: string, targetIndex: number) =>
      applyMutation((current) => reorderItem(current, collectionId, targetIndex)),
    /** Deleting the last collection leaves the empty default one. */
    deleteCollection: (collectionId: string) => {
      const defaultCollections = stores.presets.createDefaultValue();
      applyMutation((current) => {
        const remaining = removeItem(current, collectionId);
        return remaining.length > 0 ? remaining : defaultCollections;
      });
    },
  };
}
