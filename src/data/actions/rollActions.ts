import {
  computeRollOutcome,
  executeRoll,
  findPresetRoll,
  getEffectiveD20Mode,
  getRecordPool,
  reevaluateEntry,
  rerollSelectedDice,
  type Bonus,
  type DieAddress,
  type LateBonus,
  type Pool,
  type RollRecord,
  type RollRequest,
} from '@/core';
import type { Services } from '@/services/types';

import type { Stores } from '../stores/createStores';
import {
  POOL_SUBJECT,
  type PresetSubject,
  type RollSubject,
  type StageRoll,
} from '../stores/sessionState';
import {
  getPreviousRoll,
  getSubjectContext,
  hasPoolDice,
  normalizeSubject,
  resolveSubject,
} from '../subjects';
import type { PoolActions } from './poolActions';
import { amendRoll, publishRoll } from './publishRoll';
import type { TargetActions } from './targetActions';

export function createRollActions(
  stores: Stores,
  services: Services,
  poolActions: PoolActions,
  { assignPendingTarget }: TargetActions,
) {
  const { effects, random } = services;
  const showsPresets = () => stores.settings.getValue().panelView === 'presets';

  /** Switches off the advantage or disadvantage toggle if the roll has used it. */
  function consumeD20Mode(subject: PresetSubject, { pool }: RollRequest): void {
    const { presetD20Mode } = stores.stage.getState();
    if (!subject.d20Mode && getEffectiveD20Mode(pool) === presetD20Mode) {
      stores.stage.setState({ presetD20Mode: null });
    }
  }

  /** Switches off those of `bonuses` that last for one roll. */
  function consumeBonuses(bonuses: readonly Bonus[]): void {
    const consumedIds = bonuses.filter((bonus) => !bonus.isPersistent).map(({ id }) => id);
    if (consumedIds.length === 0) return;
    void stores.settings.updateValue((settings) => ({
      ...settings,
      activeBonusIds: settings.activeBonusIds.filter((id) => !consumedIds.includes(id)),
    }));
  }

  function rollSubject(requestedSubject: RollSubject): void {
    poolActions.commitModifierDraft();
    const subject = normalizeSubject(requestedSubject, stores.pool.getState());
    assignPendingTarget(subject);
    const resolution = resolveSubject(subject, getSubjectContext(stores));
    if (resolution?.ok) {
      const { request, bonuses = [] } = resolution;
      const previousRecordId = getPreviousRoll(subject)?.id;
      const entries = executeRoll(request, random).map((entry) =>
        previousRecordId ? { ...entry, source: { ...entry.source, previousRecordId } } : entry,
      );
      publishRoll(stores, services, subject, { request, entries });
      if (subject.origin === 'preset') consumeD20Mode(subject, request);
      consumeBonuses(bonuses);
    } else if (resolution || showsPresets()) {
      stores.showToast(resolution?.message ?? 'Tap a saved roll to roll it.');
    } else {
      poolActions.showMessage('Tap a die above to roll it, or add dice below.', 'hint');
    }
  }

  function getRollButtonSubject(): RollSubject {
    const { subject, selectedTile } = stores.stage.getState();
    if (showsPresets() && selectedTile) return selectedTile;
    return hasPoolDice(stores) ? POOL_SUBJECT : subject;
  }

  return {
    rollSubject,
    /** Rolls one die with the pool's modifier, and leaves the pool unchanged. */
    rollQuickDie: (sides: number) => rollSubject({ origin: 'quick', sides }),
    /** The stage's quick dice outlast an empty pool by a render. A tap in that time means the pool. */
    rollStageQuickDie: (sides: number) =>
      rollSubject(hasPoolDice(stores) ? POOL_SUBJECT : { origin: 'quick', sides }),
    /** Rolls `pool` as a continuation of the stage's roll, and leaves the hand-built pool unchanged. */
    rollDetachedPool: (pool: Pool) =>
      rollSubject({
        origin: 'detached',
        pool,
        previous: stores.stage.getState().roll ?? undefined,
      }),
    /** Rolls the dice that the stage shows. */
    rollStageDice: () => rollSubject(stores.stage.getState().subject),
    /** The Roll button: the selected tile in the saved view, else the pool, else the stage's dice. */
    rollPanelSelection: () => rollSubject(getRollButtonSubject()),
    loadAndRollPool: (pool: Pool) => {
      if (poolActions.loadPool(pool)) rollSubject(POOL_SUBJECT);
    },
    /** Loads the record's formula, tagged with its preset if that still exists, and rolls it. */
    rerollRecord: (record: RollRecord) => {
      const roll = findPresetRoll(stores.presets.getValue(), record);
      const presetTag = roll && { presetId: roll.preset.id, stepIndex: roll.stepIndex };
      const identity = { presetTag, chosenRules: record.chosenRules ?? null };
      poolActions.setPanelView('dice');
      if (poolActions.replacePool(getRecordPool(record), identity)) rollSubject(POOL_SUBJECT);
    },
    rerollDice: ({ request, entries: [entry] }: StageRoll, selection: readonly DieAddress[]) => {
      const result = rerollSelectedDice(entry.result, selection, random);
      const entries = [{ ...entry, result, outcome: computeRollOutcome(result, request) }];
      publishRoll(stores, services, stores.stage.getState().subject, { request, entries });
    },
    addLateBonus: (roll: StageRoll, { bonus, pool }: LateBonus) => {
      const [entry] = roll.entries;
      const source = {
        ...entry.source,
        bonusNames: [...(entry.source.bonusNames ?? []), bonus.name],
      };
      const request = { ...roll.request, pool, source };
      const result = { ...entry.result, pool };
      const entries = [reevaluateEntry({ ...entry, result, source }, request)];
      amendRoll(stores, { ...roll, request, entries });
      consumeBonuses([bonus]);
    },
    /** Ends the animation of `rollId` at its natural end. */
    completeAnimation: (rollId: string) => {
      const { roll, isRolling } = stores.stage.getState();
      if (!isRolling || roll?.id !== rollId) return;
      stores.stage.setState({ isRolling: false });
      if (stores.settings.getValue().haptics) effects.playHaptic('landing');
    },
    skipAnimation: () => stores.stage.setState({ isRolling: false }),
  };
}

export type RollActions = ReturnType<typeof createRollActions>;
