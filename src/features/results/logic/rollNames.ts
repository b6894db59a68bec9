/** The names of a roll and of the chain of rolls that led to it. */
import type { CriticalEffect, RollEntry, RollResult, RollSource } from '@/core';

export const CHAIN_SEPARATOR = ' › ';

const CRITICAL_EFFECT_NAMES: Record<CriticalEffect, string> = {
  doubleDice: 'doubled dice',
  doubleTotal: 'doubled total',
};

/** The part of a `StageRoll` that is presented. */
export interface ChainedRoll {
  entries: readonly RollEntry[];
  previous: ChainedRoll | null;
}

/** Returns the entries of each roll of a chain, oldest first. */
export function listChainRolls(roll: ChainedRoll | null): (readonly RollEntry[])[] {
  return roll ? [...listChainRolls(roll.previous), roll.entries] : [];
}

export function isPartialReroll({ groups }: RollResult): boolean {
  return groups[0].heldIndices !== undefined;
}

/**
 * Returns `Longsword › Damage`, or null for a roll without a preset.
 *
 * @param continuesChain True to omit the preset's name from a step.
 */
export function formatSourceName(source: RollSource, continuesChain = false): string | null {
  const { presetName, stepName } = source;
  if (stepName === undefined) return presetName ?? null;
  return continuesChain || !presetName ? stepName : presetName + CHAIN_SEPARATOR + stepName;
}

/** Lists what changed a roll: `doubled dice`, `with Blessed + Smite`. */
export function listSourceEffects({ criticalEffect, bonusNames = [] }: RollSource): string[] {
  return [
    ...(criticalEffect ? [CRITICAL_EFFECT_NAMES[criticalEffect]] : []),
    ...(bonusNames.length > 0 ? [`with ${bonusNames.join(' + ')}`] : []),
  ];
}

/** Returns `Longsword › Damage, doubled dice, with Smite`, or null for a hand-built roll. */
export function formatRollName(source: RollSource, continuesChain = false): string | null {
  const name = formatSourceName(source, continuesChain);
  return [...(name ? [name] : []), ...listSourceEffects(source)].join(', ') || null;
}
