/** Edits the variables and bonuses of a collection. */
import {
  findVariableError,
  formatList,
  listVariableDependents,
  PRESET_STORAGE_FULL_MESSAGE,
  removeItem,
  removeVariable,
  resolveCollection,
  upsertItem,
  upsertVariable,
  type Bonus,
  type Variable,
} from '@/core';
import type { Services } from '@/services/types';

import type { Stores } from '../stores/createStores';
import type { PresetActions } from './presetActions';

const MAX_LISTED_NAME_COUNT = 5;

export function createCollectionContentActions(
  stores: Stores,
  services: Services,
  { updateCollection }: PresetActions,
) {
  const getCollection = (id: string) => resolveCollection(stores.presets.getValue(), id);

  return {
    /** Adds `variable`, or replaces the one named `previousName`. Returns a refusal's message. */
    saveVariable: (collectionId: string, variable: Variable, previousName?: string) => {
      const error = findVariableError(getCollection(collectionId), variable, previousName);
      if (error) return error;
      const isSaved = updateCollection(collectionId, (collection) =>
        upsertVariable(collection, variable, previousName),
      );
      return isSaved ? null : PRESET_STORAGE_FULL_MESSAGE;
    },
    /** Returns a refusal's message, which names the rolls and bonuses that use the variable. */
    deleteVariable: (collectionId: string, name: string) => {
      const dependentNames = listVariableDependents(getCollection(collectionId), name);
      if (dependentNames.length > 0) {
        return `${name} is used by ${formatList(dependentNames, MAX_LISTED_NAME_COUNT)}.`;
      }
      updateCollection(collectionId, (collection) => removeVariable(collection, name));
      return null;
    },
    /** Creates a bonus, or replaces the one with `id`. Returns false if it is refused. */
    saveBonus: (collectionId: string, content: Omit<Bonus, 'id'>, id = services.createId()) =>
      updateCollection(collectionId, (collection) => ({
        ...collection,
        bonuses: upsertItem(collection.bonuses ?? [], { ...content, id }),
      })),
    deleteBonus: (collectionId: string, bonusId: string) => {
      updateCollection(collectionId, (collection) => ({
        ...collection,
        bonuses: removeItem(collection.bonuses ?? [], bonusId),
      }));
    },
  };
}
