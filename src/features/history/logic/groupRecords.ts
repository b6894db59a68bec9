import type { RollRecord } from '@/core';

/** The remaining records of one roll, in repetition order. Not empty. */
export type RecordedRoll = readonly RollRecord[];

function isRepetitionOf(roll: RecordedRoll, { repetition, createdAt, formula }: RollRecord) {
  return roll.every(
    (record) =>
      repetition &&
      record.repetition?.count === repetition.count &&
      record.repetition.index !== repetition.index &&
      record.createdAt === createdAt &&
      record.formula === formula,
  );
}

/** Merges the consecutive records of each repeated roll. */
export function groupRecords(records: readonly RollRecord[]): RecordedRoll[] {
  const rolls: RollRecord[][] = [];
  for (const record of records) {
    const lastRoll = rolls.at(-1);
    if (lastRoll && isRepetitionOf(lastRoll, record)) lastRoll.push(record);
    else rolls.push([record]);
  }
  const getIndex = ({ repetition }: RollRecord) => repetition?.index ?? 0;
  return rolls.map((roll) => roll.sort((left, right) => getIndex(left) - getIndex(right)));
}
