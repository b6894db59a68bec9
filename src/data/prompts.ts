import { findPresetRoll, findVariableError, upsertItem, upsertVariable } from '@/core';

import type { PendingPrompt } from './stores/sessionState';
import { DELETED_PRESET_MESSAGE, resolvePresetSubject, type PresetContext } from './subjects';

/** Returns why `prompt` refuses `value`, or null. The roll is checked with its last variable. */
export function findPromptError(
  { subject, variable, remainingVariables }: PendingPrompt,
  value: number,
  context: PresetContext,
): string | null {
  const collection = findPresetRoll(context.collections, subject)?.collection;
  if (!collection) return DELETED_PRESET_MESSAGE;
  const newVariable = { ...variable, value };
  const variableError = findVariableError(collection, newVariable, variable.name);
  if (variableError || remainingVariables.length > 0) return variableError;
  const collections = upsertItem(context.collections, upsertVariable(collection, newVariable));
  const resolution = resolvePresetSubject(subject, { ...context, collections });
  return resolution?.ok === false ? resolution.message : null;
}
