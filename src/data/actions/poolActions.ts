import {
  addDie,
  countsSuccesses,
  EMPTY_POOL,
  findPoolError,
  findPresetRoll,
  formatFormula,
  formatGroup,
  normalizePool,
  parseModifier,
  removeGroup,
  resizeGroup,
  resolvePresetRequest,
  setGroupCount,
  setPoolTarget,
  type D20Mode,
  type Pool,
  type PresetRollId,
  type TargetChoice,
} from '@/core';

import type { Settings } from '../repositories/settingsRepository';
import type { Stores } from '../stores/createStores';
import { POOL_SUBJECT, type MessageKind, type PoolState } from '../stores/sessionState';

type PoolIdentity = Pick<PoolState, 'presetTag' | 'chosenRules'>;

const NO_IDENTITY: PoolIdentity = { presetTag: null, chosenRules: null };

/** Equal for pools that put the same dice on the stage. */
function getDiceSignature(pool: Pool): string {
  return pool.groups.length > 0 ? formatFormula({ ...pool, modifier: 0 }) : pool.d20Mode;
}

export function createPoolActions(stores: Stores) {
  const getPool = () => stores.pool.getState().pool;

  function showMessage(text: string, kind: MessageKind): void {
    stores.pool.setState({ message: { text, kind } });
  }

  /** Shows an inline message unless `pool` is valid. */
  function validatePool(pool: Pool): boolean {
    const error = findPoolError(pool);
    if (error) showMessage(error.message, 'error');
    return !error;
  }

  function getStoredFields() {
    const { pool, presetTag, chosenRules } = stores.pool.getState();
    return {
      lastPool: pool,
      lastPresetId: presetTag?.presetId ?? null,
      lastStepIndex: presetTag?.stepIndex ?? null,
      lastOutcomeRules: chosenRules,
    };
  }

  /** Applies `changes`, and stores them unless they change nothing. */
  function storePoolState(changes: Partial<PoolState>): void {
    const previousText = JSON.stringify(getStoredFields());
    stores.pool.setState(changes);
    const fields = getStoredFields();
    if (JSON.stringify(fields) === previousText) return;
    void stores.settings.updateValue(
      (settings) => ({ ...settings, ...fields }),
      "Couldn't save your pool.",
    );
  }

  function showPoolOnStage(): void {
    stores.stage.setState({ subject: POOL_SUBJECT, showsRolledDice: false, isRolling: false });
  }

  /** Applies an edit, which keeps the pool's preset tag. Returns false if `pool` is refused. */
  function setPool(pool: Pool): boolean {
    if (!validatePool(pool)) return false;
    const { pool: previousPool, message } = stores.pool.getState();
    const hasNewDice = getDiceSignature(pool) !== getDiceSignature(previousPool);
    const hasNewModifier = pool.modifier !== previousPool.modifier;
    if (!hasNewDice && !hasNewModifier) return true;
    storePoolState({
      pool,
      message: message?.kind === 'modifierNotice' && !hasNewModifier ? message : null,
      ...(pool.groups.length === 0 && NO_IDENTITY),
    });
    if (hasNewDice) showPoolOnStage();
    return true;
  }

  function setPanelView(panelView: Settings['panelView']): void {
    if (stores.settings.getValue().panelView === panelView) return;
    void stores.settings.updateValue((settings) => ({ ...settings, panelView }));
    if (panelView === 'dice' && stores.stage.getState().subject.origin === 'preset')
      showPoolOnStage();
  }

  /** Replaces the pool and what it came from. Returns false if `pool` is refused. */
  function replacePool(pool: Pool, identity: PoolIdentity): boolean {
    const normalizedPool = normalizePool(pool);
    if (!validatePool(normalizedPool)) return false;
    storePoolState({ ...identity, pool: normalizedPool, modifierDraft: null, message: null });
    showPoolOnStage();
    return true;
  }

  function commitModifierDraft(): void {
    const { pool, modifierDraft } = stores.pool.getState();
    if (modifierDraft === null) return;
    const { value, notice } = parseModifier(modifierDraft, pool.modifier);
    stores.pool.setState({ modifierDraft: null });
    setPool({ ...pool, modifier: value });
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
    replacePool,
    applyPoolTargetChoice: ({ target, outcomeRules }: TargetChoice) => {
      const pool = target === undefined ? getPool() : setPoolTarget(getPool(), target);
      if (validatePool(pool)) storePoolState({ pool, chosenRules: outcomeRules });
    },
    showPoolOnStage,
    setPanelView,
    showMessage,
    commitModifierDraft,
    stepGroupCount,
    /** Loads a new formula, which has no preset tag. */
    loadPool: (pool: Pool) => replacePool(pool, NO_IDENTITY),
    /** Puts a preset into the pool with its tag, and shows the Dice view. */
    loadPreset: (presetId: string, { stepIndex }: Omit<PresetRollId, 'presetId'> = {}) => {
      const presetTag = { presetId, stepIndex };
      const roll = findPresetRoll(stores.presets.getValue(), presetTag);
      if (!roll) return;
      const resolution = resolvePresetRequest(roll);
      if (!resolution.ok) {
        stores.showToast(resolution.message);
        return;
      }
      replacePool(resolution.request.pool, { presetTag, chosenRules: null });
      setPanelView('dice');
    },
    removePoolPreset: () => {
      storePoolState({ presetTag: null });
      showPoolOnStage();
    },
    clearPool: () => replacePool(EMPTY_POOL, NO_IDENTITY),
    addPoolDie: (sides: number, dieId?: string) => {
      const didCountSuccesses = countsSuccesses(getPool());
      setPool(addDie(getPool(), { sides }, dieId));
      if (didCountSuccesses && !countsSuccesses(getPool())) {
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
      setPool({ ...getPool(), d20Mode });
    },
    dismissMessage: () => stores.pool.setState({ message: null }),
  };
}

export type PoolActions = ReturnType<typeof createPoolActions>;
