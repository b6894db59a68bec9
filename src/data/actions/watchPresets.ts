import {
  findPresetRoll,
  formatFormula,
  getPoolTarget,
  resolveCollection,
  resolvePresetRequest,
  setPoolTarget,
  type Pool,
  type PresetCollection,
  type PresetRollId,
} from '@/core';

import type { Stores } from '../stores/createStores';
import type { PresetSubject, StageRoll } from '../stores/sessionState';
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

/** False for a step that continues a roll of the pool. */
function startsFromTile({ origin, previous }: PresetSubject | StageRoll): boolean {
  return previous ? startsFromTile(previous) : origin === 'preset';
}

/** Keeps the session's references to presets current through edits, imports and other tabs. */
export function watchPresets(stores: Stores, poolActions: PoolActions): void {
  /** Retained while the value of a variable makes the tagged preset invalid. */
  let previousSavedPool: Pool | null = null;

  /** The pool follows its preset, unless it differs from it in more than the target. */
  function updateTaggedPool(collections: Collections, previousCollections: Collections): void {
    const { pool, presetTag } = stores.pool.getState();
    if (!presetTag) return;
    // Without a write, since deleting all data also deletes the preset.
    if (!findPresetRoll(collections, presetTag)) stores.pool.setState({ presetTag: null });
    previousSavedPool = findSavedPool(previousCollections, presetTag) ?? previousSavedPool;
    const savedPool = findSavedPool(collections, presetTag);
    if (!savedPool || !previousSavedPool) return;
    const target = getPoolTarget(pool);
    if (hasSameFormula(pool, previousSavedPool)) poolActions.setPool(savedPool);
    else if (hasSameFormula(pool, setPoolTarget(previousSavedPool, target))) {
      poolActions.setPool(setPoolTarget(savedPool, target));
    }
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
    const collections = stores.presets.getValue();
    const activeCollection = resolveCollection(collections, activeCollectionId);
    const isHidden = (candidate?: PresetSubject | null) =>
      candidate &&
      !findPresetRoll(startsFromTile(candidate) ? [activeCollection] : collections, candidate);
    if (subject.origin === 'preset' && isHidden(subject)) poolActions.showPoolOnStage();
    if (isHidden(selectedTile)) stores.stage.setState({ selectedTile: null });
    if (isHidden(pendingPrompt?.subject)) stores.stage.setState({ pendingPrompt: null });
  }

  stores.settings.state.subscribe(releaseHiddenTiles);
  stores.presets.state.subscribe(releaseHiddenTiles);
  stores.presets.state.subscribe(updateTaggedPool);
  stores.presets.state.subscribe(updateStage);
}
