import { appendCustomDice, isSameDieKind, normalizePool, type DieType } from '@/core';
import type { Services } from '@/services/types';

import type { Settings } from '../repositories/settingsRepository';
import type { Stores } from '../stores/createStores';
import { INITIAL_POOL_STATE, INITIAL_STAGE_STATE } from '../stores/sessionState';
import type { PoolActions } from './poolActions';

/** Edits and deletes settings, custom dice and history. A promise resolves to whether it succeeded. */
export function createStoredDataActions(
  stores: Stores,
  services: Services,
  poolActions: PoolActions,
) {
  const { settings, customDice, history, presets } = stores;

  function removeDiceFromPool(dice: readonly DieType[]): void {
    const { pool } = stores.pool.getState();
    const groups = pool.groups.filter((group) => !dice.some((die) => isSameDieKind(die, group)));
    poolActions.setPool(normalizePool({ ...pool, groups }));
  }

  /** Empties the pool and the stage in memory, without a write. */
  function resetSession(): void {
    // A new pool object, because the formula sheet retains unsubmitted text per pool.
    stores.pool.setState({ ...INITIAL_POOL_STATE, pool: { ...INITIAL_POOL_STATE.pool } });
    stores.stage.setState(INITIAL_STAGE_STATE);
  }

  return {
    resetSession,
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
    deleteRollRecord: (recordId: string) => {
      void history.updateValue(
        (records) => records.filter(({ id }) => id !== recordId),
        "Couldn't delete that roll.",
      );
    },
    deleteHistory: () => history.removeValue(),
    deleteCustomDice: () => {
      removeDiceFromPool(customDice.getValue());
      return customDice.removeValue();
    },
    deleteAllPresets: () => {
      stores.pool.setState({ preset: null });
      return presets.removeValue();
    },
    resetSettings: () => settings.removeValue(),
    deleteAllData: async () => {
      resetSession();
      const removals = [history, customDice, presets, settings].map((store) => store.removeValue());
      return (await Promise.all(removals)).every(Boolean);
    },
  };
}
