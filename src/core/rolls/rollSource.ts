import { isId, isOneOf, isText, isTextArray, type GuardedFields } from '../guards';
import { isIntegerInRange } from '../numbers';
import type { CriticalEffect } from '../presets/types';

const MAX_RECORD_TEXT_LENGTH = 500;
const MAX_CHOSEN_RULES_LENGTH = 1000;

export const isRecordText = (value: unknown) => isText(value, MAX_RECORD_TEXT_LENGTH);
export const isRecordTextArray = (value: unknown) => isTextArray(value, MAX_RECORD_TEXT_LENGTH);

export function isCriticalEffect(value: unknown): value is CriticalEffect {
  return isOneOf(value, ['doubleDice', 'doubleTotal']);
}

/** Defines the fields of `RollSource`. */
export const ROLL_SOURCE_GUARDS = {
  presetId: isId,
  presetName: isRecordText,
  /** Present on a step: its index in `Preset.steps`. */
  stepIndex: (value: unknown) => isIntegerInRange(value, 0, Infinity),
  stepName: isRecordText,
  /** Present on a step that continues a roll: the id of that roll's first record. */
  previousRecordId: isId,
  /** Present when the roll was doubled. */
  criticalEffect: isCriticalEffect,
  bonusNames: isRecordTextArray,
  /** The rule text chosen with a target, in place of the preset's own. */
  chosenRules: (value: unknown) => isText(value, MAX_CHOSEN_RULES_LENGTH),
};

/** What a roll came from. Every field is absent on a hand-built roll. A record stores them all. */
export type RollSource = GuardedFields<typeof ROLL_SOURCE_GUARDS>;
