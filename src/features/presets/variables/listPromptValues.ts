import { clampNumber, MAX_VARIABLE_VALUE } from '@/core';

const VALUE_COUNT = 24;

function listValuesFrom(requestedStart: number): number[] {
  const start = clampNumber(
    requestedStart,
    -MAX_VARIABLE_VALUE,
    MAX_VARIABLE_VALUE - VALUE_COUNT + 1,
  );
  return Array.from({ length: VALUE_COUNT }, (_, index) => start + index);
}

/** Returns consecutive values that include `lastValue`: from 1 if possible, else centred on it. */
export function listPromptValues(lastValue: number): number[] {
  const isSmall = lastValue >= 0 && lastValue <= VALUE_COUNT;
  return listValuesFrom(isSmall ? Math.min(lastValue, 1) : lastValue - VALUE_COUNT / 2);
}

/** Returns the page after or before the one that begins at `start`. A lower page stops at 1 first. */
export function listAdjacentValues(start: number, direction: 1 | -1): number[] {
  const nextStart = start + direction * VALUE_COUNT;
  return listValuesFrom(start > 1 ? Math.max(nextStart, 1) : nextStart);
}
