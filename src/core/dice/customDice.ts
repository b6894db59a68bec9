import { isIntegerInRange, parseInteger } from '../numbers';
import { countCharacters } from '../text';
import { MAX_DIE_LABEL_LENGTH, MAX_SIDES, MIN_SIDES, STANDARD_SIDES } from './limits';
import { POOL_ERROR_MESSAGES } from './poolErrors';
import type { DieType } from './types';

/** Each message is shown to the user beside its field. */
export interface CustomDieErrors {
  sides: string | null;
  label: string | null;
}

export type CustomDieForm =
  { ok: true; sides: number; label: string | null } | { ok: false; errors: CustomDieErrors };

export function findSidesError(
  sides: number | null,
  customDice: readonly DieType[],
): string | null {
  if (sides === null) return `Enter a whole number from ${MIN_SIDES} to ${MAX_SIDES}.`;
  if (!isIntegerInRange(sides, MIN_SIDES, MAX_SIDES)) return POOL_ERROR_MESSAGES['sides-range'];
  const exists = STANDARD_SIDES.includes(sides) || customDice.some((die) => die.sides === sides);
  return exists ? `D${sides} already exists.` : null;
}

/** Reads the Add form. `sidesText` may carry the prefix `d`, as in `D30`. */
export function parseCustomDieForm(
  sidesText: string,
  labelText: string,
  customDice: readonly DieType[],
): CustomDieForm {
  const sides = parseInteger(sidesText.replace(/^\s*d/i, ''));
  const label = labelText.trim();
  const isLabelTooLong = countCharacters(label) > MAX_DIE_LABEL_LENGTH;
  const errors = {
    sides: findSidesError(sides, customDice),
    label: isLabelTooLong ? `A label can have ${MAX_DIE_LABEL_LENGTH} characters at most.` : null,
  };
  if (sides === null || errors.sides || errors.label) return { ok: false, errors };
  return { ok: true, sides, label: label || null };
}

/** Appends each of `newDice` whose number of sides is not yet present. */
export function appendCustomDice(
  customDice: readonly DieType[],
  newDice: readonly DieType[],
): DieType[] {
  const diceBySides = new Map<number, DieType>();
  for (const die of [...customDice, ...newDice]) {
    if (!diceBySides.has(die.sides)) diceBySides.set(die.sides, die);
  }
  return [...diceBySides.values()];
}
