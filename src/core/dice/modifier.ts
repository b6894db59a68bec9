import { clampNumber, parseInteger } from '../numbers';
import { MAX_MODIFIER } from './limits';
import { POOL_ERROR_MESSAGES } from './poolErrors';

/**
 * Reads the modifier field. Empty text is 0, an out-of-range integer is clamped, and other text
 * yields `previousValue`. `notice` is shown to the user.
 */
export function parseModifier(
  text: string,
  previousValue: number,
): { value: number; notice: string | null } {
  const parsedValue = text.trim() === '' ? 0 : parseInteger(text);
  if (parsedValue === null) {
    return { value: previousValue, notice: 'The modifier must be a whole number.' };
  }
  const value = clampNumber(parsedValue, -MAX_MODIFIER, MAX_MODIFIER);
  return { value, notice: value === parsedValue ? null : POOL_ERROR_MESSAGES['modifier-range'] };
}
