import {
  addMissingVariables,
  createCopyName,
  findPreset,
  listDefinitions,
  listUsedVariables,
  locatePreset,
  mapPresetLists,
  MAX_VARIABLE_COUNT,
  PRESET_STORAGE_FULL_MESSAGE,
  removeItem,
  reorderItem,
  resolveCollection,
  upsertItem,
  upsertPreset,
  VARIABLE_LIMIT_MESSAGE,
  type Preset,
  type PresetCollection,
  type PresetContent,
} from '@/core';
import type { Services } from '@/services/types';

import { exceedsPresetStorageLimit } from '../repositories/presetRepository';
import type { Stores } from '../stores/createStores';
import type { Mutation } from '../stores/PersistedStore';

type Collections = readonly PresetCollection[];

function findLimitError(collections: Collections): string | null {
  if (collections.some(({ variables = [] }) => variables.length > MAX_VARIABLE_COUNT)) {
    return VARIABLE_LIMIT_MESSAGE;
  }
  return exceedsPresetStorageLimit(collections) ? PRESET_STORAGE_FULL_MESSAGE : null;
}

/** An action that can grow the stored value reports a refusal with a toast and changes nothing. */
export function createPresetActions(stores: Stores, { createId }: Services) {
  /** Runs `mutation` once, and again only on other collections, such as another tab's. */
  function applyMutation(mutation: Mutation<Collections>, findError?: typeof findLimitError) {
    const collections = stores.presets.getValue();
    const changedCollections = mutation(collections);
    const error = findError?.(changedCollections);
    if (error) {
      stores.showToast(error);
      return false;
    }
    void stores.presets.updateValue(
      (current) => (current === collections ? changedCollections : mutation(current)),
      "Couldn't store the change to your saved rolls.",
    );
    return true;
  }

  const applyWithinLimit = (mutation: Mutation<Collections>) =>
    applyMutation(mutation, findLimitError);

  /**
   * Stores the preset that `getPreset` returns, with the variables that it names and its new
   * collection lacks. They come from its present collection, or for a new preset the active one.
   */
  function storePreset(
    collectionId: string,
    getPreset: (current: Collections) => Preset | undefined,
  ) {
    const { activeCollectionId } = stores.settings.getValue();
    return applyWithinLimit((current) => {
      const preset = getPreset(current);
      if (!preset) return current;
      const source =
        locatePreset(current, preset.id)?.collection ??
        resolveCollection(current, activeCollectionId);
      const variables = listUsedVariables(source, listDefinitions(preset));
      const target = addMissingVariables(resolveCollection(current, collectionId), variables);
      return upsertPreset(upsertItem(current, target), target.id, preset);
    });
  }

  function copyContent({ presets, variables, bonuses }: PresetCollection) {
    const copyItem = <Item>(item: Item) => ({ ...item, id: createId() });
    return { presets: presets.map(copyItem), variables, bonuses: bonuses?.map(copyItem) };
  }

  return {
    /** Returns false if the change is refused. */
    updateCollection: (collectionId: string, mutation: Mutation<PresetCollection>) =>
      applyWithinLimit((current) =>
        current.map((collection) =>
          collection.id === collectionId ? mutation(collection) : collection,
        ),
      ),
    /** Creates a preset, or replaces the one with `presetId`. Returns its id unless refused. */
    savePreset: (content: PresetContent, collectionId: string, presetId = createId()) =>
      storePreset(collectionId, () => ({ ...content, id: presetId })) ? presetId : null,
    duplicatePreset: (preset: Preset, { id: collectionId, presets }: PresetCollection) => {
      const copy = { ...preset, id: createId(), name: createCopyName(preset.name, presets) };
      const index = presets.findIndex(({ id }) => id === preset.id) + 1;
      applyWithinLimit((current) => upsertPreset(current, collectionId, copy, index));
    },
    reorderPreset: (presetId: string, targetIndex: number) =>
      applyMutation((current) =>
        mapPresetLists(current, ({ presets }) => reorderItem(presets, presetId, targetIndex)),
      ),
    /** Returns false if the move is refused. */
    movePreset: (presetId: string, collectionId: string) =>
      storePreset(collectionId, (current) => findPreset(current, presetId)),
    deletePreset: (presetId: string) =>
      applyMutation((current) =>
        mapPresetLists(current, ({ presets }) => removeItem(presets, presetId)),
      ),

    /** Creates a collection, or renames the one with `collectionId`. Returns its id unless refused. */
    saveCollectionName: (name: string, collectionId = createId()) => {
      const isSaved = applyWithinLimit((current) => {
        const collection = current.find(({ id }) => id === collectionId);
        return upsertItem(current, { id: collectionId, presets: [], ...collection, name });
      });
      return isSaved ? collectionId : null;
    },
    /** Copies `template` into the collection with `id`, or a new one, and makes that active. */
    addCollectionFromTemplate: (template: PresetCollection, id = createId()) => {
      const { presets, variables = [], bonuses = [] } = copyContent(template);
      const collections = stores.presets.getValue();
      const isNameTaken = collections.some(({ name }) => name === template.name);
      const templateName = isNameTaken ? createCopyName(template.name, collections) : template.name;
      const [{ name: defaultName }] = stores.presets.createDefaultValue();
      const isSaved = applyWithinLimit((current) => {
        const target = current.find((collection) => collection.id === id) ?? {
          id,
          name: defaultName,
          presets: [],
        };
        return upsertItem(current, {
          ...addMissingVariables(target, variables),
          name: target.name === defaultName ? templateName : target.name,
          presets: presets.reduce((items, preset) => upsertItem(items, preset), target.presets),
          bonuses: bonuses.reduce((items, bonus) => upsertItem(items, bonus), target.bonuses ?? []),
        });
      });
      if (!isSaved) return;
      void stores.settings.updateValue((settings) => ({ ...settings, activeCollectionId: id }));
    },
    duplicateCollection: (collection: PresetCollection) => {
      const collections = stores.presets.getValue();
      const name = createCopyName(collection.name, collections);
      const copy = { ...collection, ...copyContent(collection), id: createId(), name };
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

export type PresetActions = ReturnType<typeof createPresetActions>;
