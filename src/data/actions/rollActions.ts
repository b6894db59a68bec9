import {
  createGroup,
  createRollRecord,
  findOutcome,
  getRecordPool,
  prependRollRecords,
  rerollSelectedDice,
  rollPool,
  type DieAddress,
  type Pool,
  type RollRecord,
} from '@/core';
import type { Services } from '@/services/types';

import type { Stores } from '../stores/createStores';
import type { PresetReference, StageRoll } from '../stores/sessionState';
import { getRecordPreset } from './getRecordPreset';
import type { PoolActions } from './poolActions';

const PREVIOUS_ROLL_COUNT = 3;

type RollRequest = Omit<StageRoll, 'id'>;

function createRecords({ results, preset }: RollRequest, services: Services): RollRecord[] {
  const createdAt = services.getCurrentDate().toISOString();
  return results.map((result, index) =>
    createRollRecord(result, {
      id: services.createId(),
      createdAt,
      repetition: results.length > 1 ? { index, count: results.length } : undefined,
      presetId: preset?.id,
      presetName: preset?.name,
      outcomeLabel: findOutcome(preset?.outcomes, result.total)?.label,
    }),
  );
}

export function createRollActions(stores: Stores, services: Services, poolActions: PoolActions) {
  const { effects, random } = services;

  /** The path of every roll: shows it on the stage, queues its records and plays the effects. */
  function publishRoll(request: RollRequest): void {
    const { animation, sound, haptics } = stores.settings.getValue();
    const records = createRecords(request, services).reverse();
    stores.stage.setState(({ roll, previousRolls }) => ({
      roll: { ...request, id: records[0].id },
      previousRolls: roll ? [roll, ...previousRolls].slice(0, PREVIOUS_ROLL_COUNT) : [],
      isRolling: animation,
      showsRolledDice: true,
    }));
    if (stores.pool.getState().message?.kind === 'hint') poolActions.dismissMessage();

    void stores.history.updateValue(
      (history) => prependRollRecords(history, records),
      "Couldn't save to history.",
    );

    if (sound) {
      const groups = request.results.flatMap((result) => result.groups);
      effects.playRollSound({
        dieCount: groups.reduce((sum, { dice }) => sum + dice.length, 0),
        isAnimated: animation && !stores.app.getState().isMotionReduced,
      });
    }
    if (haptics) effects.playHaptic(animation ? 'throw' : 'landing');
    stores.reportEvent('roll_completed');
  }

  /** Rolls one die with the pool's modifier, and leaves the pool unchanged. */
  function rollQuickDie(sides: number): void {
    poolActions.commitModifierDraft();
    const { modifier, d20Mode } = stores.pool.getState().pool;
    const pool: Pool = {
      groups: [createGroup({ sides }, 1)],
      modifier,
      d20Mode: sides === 20 ? d20Mode : 'normal',
    };
    publishRoll({ results: [rollPool(pool, random)], isQuickRoll: true, preset: null });
  }

  function rollCurrentPool(): void {
    poolActions.commitModifierDraft();
    const { pool, preset } = stores.pool.getState();
    if (pool.groups.length > 0) {
      const results = Array.from({ length: pool.repeatCount ?? 1 }, () => rollPool(pool, random));
      stores.pool.setState({ isPresetPinned: false });
      publishRoll({ results, isQuickRoll: false, preset });
    } else if (pool.d20Mode === 'normal') {
      poolActions.showMessage('Tap a die above to roll it, or add dice below.', 'hint');
    } else {
      rollQuickDie(20);
    }
  }

  function loadAndRollPool(pool: Pool, preset: PresetReference | null = null): void {
    if (poolActions.loadPool(pool, preset)) rollCurrentPool();
  }

  return {
    rollQuickDie,
    rollCurrentPool,
    loadAndRollPool,
    /** Rolls the dice that the stage shows: the last quick die, or else the pool. */
    rollStageDice: () => {
      const { roll, showsRolledDice } = stores.stage.getState();
      if (roll?.isQuickRoll && showsRolledDice) rollQuickDie(roll.results[0].pool.groups[0].sides);
      else rollCurrentPool();
    },
    rerollRecord: (record: RollRecord) =>
      loadAndRollPool(getRecordPool(record), getRecordPreset(record, stores.presets.getValue())),
    rerollDice: (roll: StageRoll, selection: readonly DieAddress[]) => {
      const [previous] = roll.results;
      publishRoll({ ...roll, results: [rerollSelectedDice(previous, selection, random)] });
    },
    /** Ends the animation of `rollId` at its natural end. */
    landRoll: (rollId: string) => {
      const { roll, isRolling } = stores.stage.getState();
      if (!isRolling || roll?.id !== rollId) return;
      stores.stage.setState({ isRolling: false });
      if (stores.settings.getValue().haptics) effects.playHaptic('landing');
    },
    skipAnimation: () => stores.stage.setState({ isRolling: false }),
  };
}
