import { appendTerms, countsSuccesses, hasD20, isSameDieKind, type Pool } from '../dice';
import { parseNotation, parseTerms } from '../notation';
import type { Bonus, PresetCollection, RollDefinition } from '../presets/types';
import type { Resolution } from './types';
import { getVariableValues, listDefinitions } from './variables';

/**
 * True when every outcome has both bounds, so that a bonus could move the total off the table.
 * Result bands and target numbers are open-ended.
 */
export function isRandomTable({ outcomes }: RollDefinition): boolean {
  return outcomes?.every(({ min, max }) => min !== null && max !== null) ?? false;
}

/** True when advantage can apply to a roll or a step in `collection`. */
export function hasD20Roll(collection: PresetCollection): boolean {
  const variables = getVariableValues(collection);
  return collection.presets.some((preset) =>
    listDefinitions(preset).some((definition) => {
      const parsed = parseNotation(definition.formula, { variables });
      return parsed.ok && hasD20(parsed.pool) && !isRandomTable(definition);
    }),
  );
}

/** Returns a message for the user, or null when `formula` is a valid bonus. */
export function findBonusError(formula: string, collection: PresetCollection): string | null {
  const parsed = parseTerms(formula, { variables: getVariableValues(collection) });
  return parsed.ok ? null : parsed.error.message;
}

export function isBonusInScope({ scope }: Bonus, pool: Pool): boolean {
  return scope === 'all' || (scope === 'd20') === hasD20(pool);
}

export function parseBonuses(
  bonuses: readonly Bonus[],
  variables: Record<string, number>,
): Resolution<{ bonusPools: Pool[] }> {
  const bonusPools: Pool[] = [];
  for (const { name, formula } of bonuses) {
    const parsed = parseTerms(formula, { variables });
    if (!parsed.ok) return { ok: false, message: `${name}: ${parsed.error.message}` };
    bonusPools.push(parsed.pool);
  }
  return { ok: true, bonusPools };
}

/**
 * Appends `bonusPool` to `pool`. In a success count, plain dice that join no group because their
 * label differs take the success rule of the same die, so that their faces are not summed.
 */
export function appendBonus(pool: Pool, bonusPool: Pool): Pool {
  const sum = appendTerms(pool, bonusPool);
  if (!countsSuccesses(pool) || countsSuccesses(sum)) return sum;
  const groups = bonusPool.groups.map((group) => {
    const success = pool.groups.find((other) => isSameDieKind(other, group))?.rules?.success;
    return success && !group.rules ? { ...group, rules: { success } } : group;
  });
  return appendTerms(pool, { ...bonusPool, groups });
}
