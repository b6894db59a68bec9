import {
  findPresetRoll,
  formatFormula,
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
    const { subject, selectedTile } = stores.stage.getState();
    if (selectedTile && !findPresetRoll(collections, selectedTile)) {
      stores.stage.setState({ selectedTile: null });
    }
    if (subject.origin !== 'preset') return;
    const savedPool = findSavedPool(collections, subject);
    if (!savedPool) poolActions.showPoolOnStage();
    else if (!hasSameFormula(savedPool, findSavedPool(previousCollections, subject))) {
      stores.stage.setState({ showsRolledDice: false, isRolling: false });
    }
  }

  stores.presets.state.subscribe(updateTaggedPool);
  stores.presets.state.subscribe(updateStage);
}
