import { resolveCollection, type PresetCollection } from '@/core';
import { usePresetCollections, useSetting } from '@/data';

export function useActiveCollection(): PresetCollection {
  return resolveCollection(usePresetCollections(), useSetting('activeCollectionId'));
}
