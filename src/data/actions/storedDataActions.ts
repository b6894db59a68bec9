import {
  appendCustomDice,
  isSameDieKind,
  MAX_HISTORY_LENGTH,
  removeGroups,
  type DieType,
  type RollRecord,
} from '@/core';
import { isSameJson } from '@/core/guards';
import type { Services } from '@/services/types';

import {
  DEFAULT_PREFERENCES,
  DEFAULT_SETTINGS,
  type Settings,
} from '../repositories/settingsRepository';
import type { Stores } from '../stores/createStores';
import { INITIAL_POOL_STATE, INITIAL_STAGE_STATE } from '../stores/sessionState';
import type { PoolActions } from './poolActions';
import { amendRecords } from './publishRoll';

/** Inserts each record of `deletedIds` above the record that followed it in `previousRecords`. */
function restoreRollRecords(
  currentRecords: readonly RollRecord[],
  previousRecords: readonly RollRecord[],
  deletedIds: ReadonlySet<string>,
): RollRecord[] {
  const records = [...currentRecords];
  let insertionIndex = records.length;
  for (const record of [...previousRecords].reverse()) {
    const index = records.findIndex(({ id }) => id === record.id);
    if (index >= 0) insertionIndex = index;
    else if (deletedIds.has(record.id)) records.splice(insertionIndex, 0, record);
  }
  return records.slice(0, MAX_HISTORY_LENGTH);
}

/** Edits and deletes settings, custom dice and history. A promise resolves to whether it succeeded. */
export function createStoredDataActions(
  stores: Stores,
  services: Services,
  poolActions: PoolActions,
) {
  const { settings, customDice, history, presets } = stores;

  function removeDiceFromPool(dice: readonly DieType[]): void {
    const { pool } = stores.pool.getState();
    poolActions.setPool(
      removeGroups(pool, (group) => dice.some((die) => isSameDieKind(die, group))),
    );
  }

  /** Empties the pool and the stage in memory, without a write. */
  function resetSession(): void {
    // A new pool object, because the formula sheet retains unsubmitted text per pool.
    stores.pool.setState({ ...INITIAL_POOL_STATE, pool: { ...INITIAL_POOL_STATE.pool } });
    stores.stage.setState(INITIAL_STAGE_STATE);
  }

  function deleteRollRecords(recordIds: readonly string[]): void {
    const deletedIds = new Set(recordIds);
    const previousRecords = history.getValue();
    const deletedCount = previousRecords.filter(({ id }) => deletedIds.has(id)).length;
    if (deletedCount === 0) return;
    void history.updateValue(
      (records) => records.filter(({ id }) => !deletedIds.has(id)),
      "Couldn't delete that roll.",
    );
    stores.showToast(`${deletedCount === 1 ? 'Roll' : `${deletedCount} rolls`} deleted.`, {
      label: 'Undo',
      run: () => {
        // A deleted roll stays on the stage, where it can still take a target or a bonus.
        const { roll, previousRolls } = stores.stage.getState();
        const stageRolls = roll ? [roll, ...previousRolls] : [];
        const amendedRecords = stageRolls.reduce(amendRecords, [...previousRecords]);
        void history.updateValue((records) =>
          restoreRollRecords(records, amendedRecords, deletedIds),
        );
      },
    });
  }

  function deleteHistory(): Promise<boolean> {
    // A pending Undo would restore a record after the confirmed deletion.
    stores.app.setState({ toast: null });
    return history.removeValue();
  }

  /** Removes the key, with its unreadable data, and stores the state of the Roll screen again. */
  async function resetSettings(): Promise<boolean> {
    const keptFields = Object.entries(settings.getValue()).filter(
      ([name, value]) =>
        !(name in DEFAULT_PREFERENCES) &&
        !isSameJson(value, DEFAULT_SETTINGS[name as keyof Settings]),
    );
    const results = await Promise.all([
      settings.removeValue(),
      keptFields.length === 0 ||
        settings.updateValue((current) => ({ ...current, ...Object.fromEntries(keptFields) })),
    ]);
    return results.every(Boolean);
  }

  return {
    resetSession,
    copyText: (text: string) =>
      services.clipboard.writeText(text).then(
        () => true,
        () => false,
      ),
    updateSettings: (changes: Partial<Settings>) => {
      void settings.updateValue((current) => ({ ...current, ...changes }));
    },
    addCustomDie: (sides: number, label: string | null) => {
      const createdAt = services.getCurrentDate().toISOString();
      const die = { id: services.createId(), sides, label, isCustom: true, createdAt };
      void customDice.updateValue((dice) => appendCustomDice(dice, [die]));
    },
    deleteCustomDie: (die: DieType) => {
      removeDiceFromPool([die]);
      void customDice.updateValue(
        (dice) => dice.filter(({ sides }) => sides !== die.sides),
        "Couldn't delete that die.",
      );
    },
    deleteRollRecords,
    deleteHistory,
    deleteCustomDice: () => {
      removeDiceFromPool(customDice.getValue());
      return customDice.removeValue();
    },
    deleteAllPresets: () => presets.removeValue(),
    resetSettings,
    deleteAllData: async () => {
      resetSession();
      const removals = [customDice, presets, settings].map((store) => store.removeValue());
      return (await Promise.all([deleteHistory(), ...removals])).every(Boolean);
    },
  };
}
