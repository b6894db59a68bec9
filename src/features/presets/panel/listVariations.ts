import type { IconName } from '@/components';
import {
  createD20Variation,
  getEffectiveD20Mode,
  hasD20,
  isRandomTable,
  resolvePresetRequest,
  type CriticalEffect,
  type D20Mode,
  type Preset,
  type PresetCollection,
  type PresetRoll,
} from '@/core';
import type { PresetRollOptions } from '@/data';

export interface Variation {
  label: string;
  icon: IconName;
  options: PresetRollOptions;
}

const D20_VARIATIONS: readonly (Pick<Variation, 'label' | 'icon'> & { d20Mode: D20Mode })[] = [
  { d20Mode: 'normal', label: 'Roll normally', icon: 'remove-circle-outline' },
  { d20Mode: 'advantage', label: 'Roll with advantage', icon: 'arrow-up-circle-outline' },
  { d20Mode: 'disadvantage', label: 'Roll with disadvantage', icon: 'arrow-down-circle-outline' },
];

const CRITICAL_EFFECT_LABELS: Record<CriticalEffect, string> = {
  doubleDice: 'with doubled dice',
  doubleTotal: 'with a doubled total',
};

function listRollVariations(roll: PresetRoll): Variation[] {
  const { definition, stepIndex } = roll;
  const isStep = stepIndex !== undefined;
  const rollLabel = isStep ? `Roll ${definition.name}` : 'Roll';
  const variations: Variation[] = isStep
    ? [{ label: rollLabel, icon: 'chevron-forward', options: { stepIndex } }]
    : [];
  const resolution = resolvePresetRequest(roll);
  if (!resolution.ok) return variations;

  const { pool } = resolution.request;
  for (const { d20Mode, ...variation } of isStep ? [] : D20_VARIATIONS) {
    if (d20Mode !== getEffectiveD20Mode(pool) && createD20Variation(pool, d20Mode)) {
      variations.push({ ...variation, options: { d20Mode } });
    }
  }
  // A roll with a D20 is a check or an attack, and a critical doubles neither.
  if (definition.onCritical ?? !(hasD20(pool) || isRandomTable(definition))) {
    const criticalEffect = definition.onCritical ?? 'doubleDice';
    variations.push({
      label: `${rollLabel} ${CRITICAL_EFFECT_LABELS[criticalEffect]}`,
      icon: 'flash-outline',
      options: { stepIndex, criticalEffect },
    });
  }
  return variations;
}

/** Returns the one-off changes of the first roll of `preset`, then each step with its own. */
export function listVariations(collection: PresetCollection, preset: Preset): Variation[] {
  return [
    ...listRollVariations({ collection, preset, definition: preset }),
    ...(preset.steps ?? []).flatMap((definition, stepIndex) =>
      listRollVariations({ collection, preset, definition, stepIndex }),
    ),
  ];
}
