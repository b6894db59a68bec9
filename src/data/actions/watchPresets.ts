import {
  findPresetRoll,
  formatFormula,
  resolveCollection,
  resolvePresetRequest,
  type Pool,
  type PresetCollection,
  type PresetRollId,
} from '@/core';

import type { Stores } from '../stores/createStores';
import type { PoolActions } from './poolActions';

type Collections = readonly PresetCollection[];

function findSavedPool(collections: Collections, rollId: PresetRollId): Pool | null {
  const roll = findPresetRoll(collections, rollId);
  const resolution = roll && resolvePresetRequest(roll);
  return resolution?.ok ? resolution.request.pool : null;
}

function hasSameFormula(left: Pool | null, right: Pool | null): boolean {
  return (left && formatFormula(left)) === (right && formatFormula(right));
}

/** Keeps the session's references to presets current through edits, imports and other tabs. */
export function watchPresets(stores: Stores, poolActions: PoolActions): void {
  function updateTaggedPool(collections: Collections, previousCollections: Collections): void {
    const { pool, presetTag } = stores.pool.getState();
    if (!presetTag) return;
    // Without a write, since deleting all data also deletes the preset.
    if (!findPresetRoll(collections, presetTag)) stores.pool.setState({ presetTag: null });
    const savedPool = findSavedPool(collections, presetTag);
    const isUnedited = hasSameFormula(pool, findSavedPool(previousCollections, presetTag));
    if (savedPool && isUnedited) poolActions.setPool(savedPool);
  }

  function updateStage(collections: Collections, previousCollections: Collections): void {
    const { subject } = stores.stage.getState();
    if (subject.origin !== 'preset') return;
    const savedPool = findSavedPool(collections, subject);
    if (!savedPool) poolActions.showPoolOnStage();
    else if (!hasSameFormula(savedPool, findSavedPool(previousCollections, subject))) {
      stores.stage.setState({ showsRolledDice: false, isRolling: false });
    }
  }

  /** The stage, the Roll button and the prompt refer only to a tile of the active collection. */
  function releaseHiddenTiles(): void {
    const { subject, selectedTile, pendingPrompt } = stores.stage.getState();
    const { activeCollectionId } = stores.settings.getValue();
    const collection = resolveCollection(stores.presets.getValue(), activeCollectionId);
    const isHidden = (rollId?: PresetRollId | null) =>
      rollId && !findPresetRoll([collection], rollId);
    if (subject.origin === 'preset' && isHidden(subject)) poolActions.showPoolOnStage();
    if (isHidden(selectedTile)) stores.stage.setState({ selectedTile: null });
    if (isHidden(pendingPrompt?.subject)) stores.stage.setState({ pendingPrompt: null });
  }

  stores.settings.state.subscribe(releaseHiddenTiles);
  stores.presets.state.subscribe(releaseHiddenTiles);
  stores.presets.state.subscribe(updateTaggedPool);
  stores.presets.state.subscribe(updateStage);
}
