import {
  addDie,
  countsSuccesses,
  EMPTY_POOL,
  findPoolFault,
  findPreset,
  formatFormula,
  formatGroup,
  includesPresetDice,
  normalizePool,
  parseModifier,
  removeGroup,
  resizeGroup,
  setGroupCount,
  type D20Mode,
  type Pool,
} from '@/core';

import type { Stores } from '../stores/createStores';
import type { MessageKind, PoolState, PresetReference } from '../stores/sessionState';

/** Equal for pools that put the same dice on the stage. */
function getDiceSignature(pool: Pool): string {
  return pool.groups.length > 0 ? formatFormula({ ...pool, modifier: 0 }) : pool.d20Mode;
}

export function createPoolActions(stores: Stores) {
  const getPool = () => stores.pool.getState().pool;

  function showMessage(text: string, kind: MessageKind): void {
    stores.pool.setState({ message: { text, kind } });
  }

  /** Applies and stores a pool edit. Refuses an invalid `pool` with an inline message. */
  function setPool(pool: Pool, overrides?: Partial<PoolState>): boolean {
    const fault = findPoolFault(pool);
    if (fault) {
      showMessage(fault.message, 'error');
      return false;
    }
    const { pool: previousPool, preset, isPresetPinned, message } = stores.pool.getState();
    const pinnedPreset =
      isPresetPinned && preset && findPreset(stores.presets.getValue(), preset.id);
    const keptPreset = pinnedPreset && includesPresetDice(pool, pinnedPreset) ? preset : null;
    const hasNewDice = getDiceSignature(pool) !== getDiceSignature(previousPool);
    const hasNewModifier = pool.modifier !== previousPool.modifier;
    const hasChanged = hasNewDice || hasNewModifier;
    const keptMessage = message?.kind === 'modifierNotice' && !hasNewModifier ? message : null;
    stores.pool.setState({
      ...(hasChanged && { pool, preset: keptPreset, message: keptMessage }),
      ...overrides,
    });
    if (hasNewDice) stores.stage.setState({ showsRolledDice: false, isRolling: false });
    if (hasChanged) {
      void stores.settings.updateValue(
        (settings) => ({ ...settings, lastPool: pool }),
        "Couldn't save your pool.",
      );
    }
    return true;
  }

  function loadPool(pool: Pool, preset: PresetReference | null = null): boolean {
    return setPool(normalizePool(pool), { preset, isPresetPinned: true, modifierDraft: null });
  }

  function commitModifierDraft(): void {
    const { pool, modifierDraft } = stores.pool.getState();
    if (modifierDraft === null) return;
    const { value, notice } = parseModifier(modifierDraft, pool.modifier);
    setPool({ ...pool, modifier: value }, { modifierDraft: null });
    if (notice) showMessage(notice, 'modifierNotice');
  }

  function stepGroupCount(groupIndex: number, delta: number): void {
    const group = getPool().groups.at(groupIndex);
    if (!group) return;
    const count = group.count + delta;
    if (!setPool(setGroupCount(getPool(), groupIndex, count)) || count < 1) return;
    const adjustedText = formatGroup(resizeGroup(group, count));
    if (adjustedText !== formatGroup({ ...group, count })) {
      showMessage(`Rule adjusted to fit: ${adjustedText}.`, 'hint');
    }
  }

  return {
    setPool,
    loadPool,
    showMessage,
    commitModifierDraft,
    stepGroupCount,
    clearPool: () => loadPool(EMPTY_POOL),
    addPoolDie: (sides: number, dieId?: string) => {
      const previousPool = getPool();
      if (setPool(addDie(previousPool, { sides }, dieId)) && countsSuccesses(previousPool)) {
        showMessage(`This D${sides} adds its value, not a success.`, 'hint');
      }
    },
    removePoolGroup: (groupIndex: number) => setPool(removeGroup(getPool(), groupIndex)),
    setModifierDraft: (modifierDraft: string) => stores.pool.setState({ modifierDraft }),
    stepModifier: (delta: number) => {
      commitModifierDraft();
      setPool({ ...getPool(), modifier: getPool().modifier + delta });
    },
    setD20Mode: (d20Mode: D20Mode) => {
      const { pool, preset } = stores.pool.getState();
      setPool({ ...pool, d20Mode }, { preset });
    },
    dismissMessage: () => stores.pool.setState({ message: null }),
  };
}

export type PoolActions = ReturnType<typeof createPoolActions>;
