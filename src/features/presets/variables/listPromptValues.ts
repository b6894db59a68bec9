import { clampNumber, MAX_VARIABLE_VALUE } from '@/core';

const VALUE_COUNT = 24;

/** Returns consecutive values that include `lastValue`: from 1 if possible, else centred on it. */
export function listPromptValues(lastValue: number): number[] {
  const centeredStart = clampNumber(
    lastValue - VALUE_COUNT / 2,
    -MAX_VARIABLE_VALUE,
    MAX_VARIABLE_VALUE - VALUE_COUNT + 1,
  );
  const start = lastValue >= 0 && lastValue <= VALUE_COUNT ? Math.min(lastValue, 1) : centeredStart;
  return Array.from({ length: VALUE_COUNT }, (_, index) => start + index);
}
