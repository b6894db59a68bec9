import type { RollRecord } from '@/core';

const BASE_TIME_MS = Date.UTC(2027, 0, 1);

/** Creates a `1d6` record in the plain shape, `minuteOffset` minutes into the year 2027. */
export function createPlainRecord(id: string, minuteOffset = 0): RollRecord {
  return {
    id,
    createdAt: new Date(BASE_TIME_MS + minuteOffset * 60_000).toISOString(),
    formula: '1d6',
    groups: [{ sides: 6, values: [4] }],
    modifier: 0,
    d20Mode: 'normal',
    d20Pair: null,
    total: 4,
  };
}

/** Creates records one minute apart, newest first; `<idPrefix>-0` is the oldest. */
export function createPlainHistory(
  idPrefix: string,
  recordCount: number,
  firstMinuteOffset = 0,
): RollRecord[] {
  return Array.from({ length: recordCount }, (_, index) =>
    createPlainRecord(`${idPrefix}-${index}`, firstMinuteOffset + index),
  ).reverse();
}

export function getIds(items: readonly { id: string }[]): string[] {
  return items.map(({ id }) => id);
}
