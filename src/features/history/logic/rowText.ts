import { formatDieName, getTotalUnit, type DieType, type RollEntry, type RollRecord } from '@/core';
import { formatSuccessCount } from '@/features/results';

/** Returns the large figure of a row and the words under it: `7` and `of 16 hit`. */
export function getRowFigure(entries: readonly RollEntry[]): {
  value: string;
  unit: string | null;
} {
  const [{ outcome, result }] = entries;
  if (entries.length === 1) return { value: `${outcome.total}`, unit: getTotalUnit(result) };
  const [value, ...words] = (formatSuccessCount(entries) ?? `×${entries.length} rolls`).split(' ');
  return { value, unit: words.join(' ') };
}

/** Lists the labelled custom dice of `record`: `D7 Weekday`. */
export function listCustomDieNames({ groups }: RollRecord, customDice: readonly DieType[]) {
  return customDice.flatMap((die) =>
    die.label && groups.some(({ sides }) => sides === die.sides)
      ? [`${formatDieName(die)} ${die.label}`]
      : [],
  );
}
