import { computeTotalBounds, findPoolError, type Pool } from '../dice';
import { parseTerms } from '../notation';
import type { Bonus, PresetCollection } from '../presets/types';
import { appendBonus, isBonusInScope, isRandomTable } from './bonuses';
import { findPresetRoll } from './presetRolls';
import type { RollEntry } from './types';
import { getVariableValues } from './variables';

/** A bonus without dice, which can therefore be added after the roll. */
export interface LateBonus {
  bonus: Bonus;
  /** What it adds to the total. */
  amount: number;
  /** The rolled pool with the bonus. */
  pool: Pool;
}

/** Empty for a repeated, doubled or per-success roll, in which a bonus would count several times. */
export function listLateBonuses(
  [{ result, source, repetition }]: readonly RollEntry[],
  collections: readonly PresetCollection[],
): LateBonus[] {
  const roll = findPresetRoll(collections, source);
  if (!roll || repetition || source.criticalEffect) return [];
  const { collection, definition } = roll;
  if (definition.per || isRandomTable(definition)) return [];
  const variables = getVariableValues(collection);
  return (collection.bonuses ?? []).flatMap((bonus) => {
    if (source.bonusNames?.includes(bonus.name) || !isBonusInScope(bonus, result.pool)) return [];
    const parsed = parseTerms(bonus.formula, { variables });
    if (!parsed.ok || parsed.pool.groups.length > 0) return [];
    const pool = appendBonus(result.pool, parsed.pool);
    return findPoolError(pool) ? [] : { bonus, amount: computeTotalBounds(parsed.pool).min, pool };
  });
}
