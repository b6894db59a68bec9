import { createEntryRecord, prependRollRecords, type RollRecord } from '@/core';
import type { Services } from '@/services/types';

import type { Stores } from '../stores/createStores';
import type { RollSubject, StageRoll } from '../stores/sessionState';
import { getPreviousRoll } from '../subjects';

const PREVIOUS_ROLL_COUNT = 3;

/** The path of every roll: shows it on the stage, queues its records and plays the effects. */
export function publishRoll(
  stores: Stores,
  { createId, getCurrentDate, effects }: Services,
  subject: RollSubject,
  { request, entries }: Pick<StageRoll, 'request' | 'entries'>,
): void {
  const { animation, sound, haptics } = stores.settings.getValue();
  const createdAt = getCurrentDate().toISOString();
  const records = entries.map((entry) => createEntryRecord(entry, { id: createId(), createdAt }));
  const roll: StageRoll = {
    id: records[0].id,
    recordIds: records.map(({ id }) => id),
    origin: subject.origin,
    request,
    entries,
    previous: getPreviousRoll(subject),
  };
  stores.stage.setState((stage) => ({
    subject,
    selectedTile: subject.origin === 'preset' && !subject.previous ? subject : stage.selectedTile,
    pendingPrompt: null,
    roll,
    previousRolls: stage.roll
      ? [stage.roll, ...stage.previousRolls].slice(0, PREVIOUS_ROLL_COUNT)
      : [],
    isRolling: animation,
    showsRolledDice: true,
  }));
  if (stores.pool.getState().message?.kind === 'hint') stores.pool.setState({ message: null });

  const newestFirst = [...records].reverse();
  void stores.history.updateValue(
    (history) => prependRollRecords(history, newestFirst),
    "Couldn't save to history.",
  );

  if (sound) {
    const groups = entries.flatMap(({ result }) => result.groups);
    effects.playRollSound({
      dieCount: groups.reduce((sum, { dice }) => sum + dice.length, 0),
      isAnimated: animation && !stores.app.getState().isMotionReduced,
    });
  }
  if (haptics) effects.playHaptic(animation ? 'throw' : 'landing');
  stores.reportEvent('roll_completed');
}

/** Rebuilds those of `records` that belong to `roll` from its entries. */
export function amendRecords(records: readonly RollRecord[], roll: StageRoll): RollRecord[] {
  return records.map((record) => {
    const { id, createdAt } = record;
    const index = roll.recordIds.indexOf(id);
    return index < 0 ? record : createEntryRecord(roll.entries[index], { id, createdAt });
  });
}

/** Replaces the stage's roll, and its records, with a new evaluation of the same dice. */
export function amendRoll(stores: Stores, roll: StageRoll): void {
  stores.stage.setState({ roll });
  void stores.history.updateValue(
    (records) => amendRecords(records, roll),
    "Couldn't save to history.",
  );
}
