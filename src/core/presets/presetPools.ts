/** The pool of a preset, and its variations. */
import { formatGroup } from '../dice/formatFormula';
import { normalizePool } from '../dice/poolEdits';
import { applyD20Mode } from '../dice/rules';
import type { D20Mode, Pool, PoolGroup } from '../dice/types';
import { parseNotation } from '../notation';
import type { PresetContent } from './types';

export function getPresetPool({ formula }: PresetContent): Pool {
  const result = parseNotation(formula);
  if (!result.ok) throw new Error(`preset formula must be valid notation, got "${formula}"`);
  return result.pool;
}

function doubleGroup({ count, rules = {}, ...group }: PoolGroup): PoolGroup {
  const doubleAmount = (amount?: number) => amount && amount * 2;
  return {
    ...group,
    count: count * 2,
    rules: {
      ...rules,
      keepHighest: doubleAmount(rules.keepHighest),
      keepLowest: doubleAmount(rules.keepLowest),
      dropHighest: doubleAmount(rules.dropHighest),
      dropLowest: doubleAmount(rules.dropLowest),
    },
  };
}

/**
 * Doubles the rolled dice and the counted dice of each group, and leaves the modifier unchanged.
 * The result may exceed the dice limit: callers check it with `findPoolFault`.
 */
export function doublePoolDice(pool: Pool): Pool {
  const groups = pool.groups.map((group) => doubleGroup(applyD20Mode(group, pool.d20Mode)));
  return normalizePool({ ...pool, groups });
}

/** True when `pool` has every group of `preset`, in any D20 mode, so that its outcomes apply. */
export function includesPresetDice(pool: Pool, preset: PresetContent): boolean {
  const formatBaseGroup = (group: PoolGroup) =>
    getGroupD20Mode(group) === 'normal' ? formatGroup(group) : '1d20';
  const groupTexts = pool.groups.map(formatBaseGroup);
  return getPresetPool(preset).groups.every((group) => groupTexts.includes(formatBaseGroup(group)));
}

function getGroupD20Mode(group: PoolGroup): D20Mode {
  const text = formatGroup(group);
  if (text === '2d20kh1') return 'advantage';
  return text === '2d20kl1' ? 'disadvantage' : 'normal';
}

/** Returns the pool's D20 mode, or the one that a keep rule expresses beside other dice. */
export function getEffectiveD20Mode({ groups, d20Mode }: Pool): D20Mode {
  return groups.map(getGroupD20Mode).find((mode) => mode !== 'normal') ?? d20Mode;
}
