/** Rolls tiles and their steps, after asking for the prompted variables that they name. */
import {
  findPresetRoll,
  listPromptedVariables,
  upsertVariable,
  type D20Mode,
  type PresetCollection,
  type RollDefinition,
  type Variable,
} from '@/core';

import { findPromptError } from '../prompts';
import type { Stores } from '../stores/createStores';
import type { PresetRollOptions, PresetSubject, StageRoll } from '../stores/sessionState';
import { findNextStep, getSubjectContext } from '../subjects';
import type { PresetActions } from './presetActions';
import type { RollActions } from './rollActions';

function listChainDefinitions(
  roll: StageRoll | null | undefined,
  collections: readonly PresetCollection[],
): RollDefinition[] {
  const definition = roll && findPresetRoll(collections, roll.request.source)?.definition;
  return definition ? [definition, ...listChainDefinitions(roll.previous, collections)] : [];
}

export function createPresetRollActions(
  stores: Stores,
  { rollSubject }: RollActions,
  { updateCollection }: PresetActions,
) {
  /** Asks for the first of `variables`, or rolls when there is none. */
  function promptOrRoll(
    subject: PresetSubject,
    presetName: string,
    variables: readonly Variable[],
  ) {
    const [variable, ...remainingVariables] = variables;
    const prompt = { subject, presetName, variable, remainingVariables };
    stores.stage.setState({ pendingPrompt: variables.length > 0 ? prompt : null });
    if (variables.length === 0) rollSubject(subject);
  }

  function startPresetRoll(subject: PresetSubject): void {
    const collections = stores.presets.getValue();
    const roll = findPresetRoll(collections, subject);
    if (!roll) return;
    const { collection, definition } = roll;
    const answered = listPromptedVariables(
      collection,
      listChainDefinitions(subject.previous, collections),
    );
    const variables = listPromptedVariables(collection, [definition]).filter(
      (variable) => !answered.includes(variable),
    );
    promptOrRoll(subject, definition.name, variables);
  }

  return {
    rollPreset: (presetId: string, options?: PresetRollOptions) =>
      startPresetRoll({ origin: 'preset', presetId, ...options }),
    rollNextStep: () => {
      const step = findNextStep(stores.stage.getState().roll, stores.presets.getValue());
      if (step) startPresetRoll(step.subject);
    },
    /** Stores `value` in the prompted variable. A value that cannot be rolled is asked again. */
    submitPrompt: (value: number) => {
      const context = getSubjectContext(stores);
      const { pendingPrompt: prompt } = stores.stage.getState();
      const roll = prompt && findPresetRoll(context.collections, prompt.subject);
      if (!roll || findPromptError(prompt, value, context)) return;
      const { subject, presetName, variable, remainingVariables } = prompt;
      const applyValue = (collection: PresetCollection) =>
        upsertVariable(collection, { ...variable, value });
      if (value !== variable.value && !updateCollection(roll.collection.id, applyValue)) return;
      promptOrRoll(subject, presetName, remainingVariables);
    },
    cancelPrompt: () => stores.stage.setState({ pendingPrompt: null }),
    toggleBonus: (bonusId: string) => {
      const isActive = stores.settings.getValue().activeBonusIds.includes(bonusId);
      void stores.settings.updateValue((settings) => {
        const otherIds = settings.activeBonusIds.filter((id) => id !== bonusId);
        return { ...settings, activeBonusIds: isActive ? otherIds : [...otherIds, bonusId] };
      });
    },
    togglePresetD20Mode: (d20Mode: Exclude<D20Mode, 'normal'>) =>
      stores.stage.setState(({ presetD20Mode }) => ({
        presetD20Mode: presetD20Mode === d20Mode ? null : d20Mode,
      })),
  };
}
