import type { Condition, D20Mode, DieKind, GroupRules, Pool, PoolGroup } from './types';

export const D20_MODE_SUFFIXES: Record<D20Mode, string> = {
  normal: '',
  advantage: ' (adv)',
  disadvantage: ' (dis)',
};

/** Returns the display name: `D6`, `DF`. */
export function formatDieName({ sides, isFudge }: DieKind): string {
  return isFudge ? 'DF' : `D${sides}`;
}

function formatCondition({ operator, value }: Condition): string {
  return `${operator}${value}`;
}

/** Returns the rules in canonical order: `>=5!kh3`. */
export function formatRules(rules: GroupRules, sides: number): string {
  const { success, failure, reroll, minimum, explode } = rules;
  let text = '';
  if (success) text += formatCondition(success);
  if (failure) text += `f${formatCondition(failure)}`;
  if (reroll) text += (reroll.mode === 'once' ? 'ro' : 'rr') + formatCondition(reroll.condition);
  if (minimum) text += `min${minimum}`;
  if (explode) text += explode.mode === 'compound' ? '!!' : '!';
  if (explode && explode.threshold !== sides) text += `>=${explode.threshold}`;
  if (rules.keepHighest) text += `kh${rules.keepHighest}`;
  if (rules.keepLowest) text += `kl${rules.keepLowest}`;
  if (rules.dropHighest) text += `dh${rules.dropHighest}`;
  if (rules.dropLowest) text += `dl${rules.dropLowest}`;
  return text;
}

/** Returns the group without its sign: `4d6kh3`. */
export function formatGroup({ count, sides, isFudge, rules }: PoolGroup): string {
  return `${count}d${isFudge ? 'F' : sides}${rules ? formatRules(rules, sides) : ''}`;
}

/** Joins one term per group with the groups' signs, then appends a nonzero modifier. */
export function formatSum(
  { groups, modifier }: Pool,
  formatTerm: (group: PoolGroup, groupIndex: number) => string,
): string {
  let text = '';
  for (let groupIndex = 0; groupIndex < groups.length; groupIndex++) {
    const group = groups[groupIndex];
    if (groupIndex > 0) text += group.sign ? ' - ' : ' + ';
    else if (group.sign) text += '-';
    text += formatTerm(group, groupIndex);
  }
  return modifier === 0 ? text : `${text} ${modifier < 0 ? '-' : '+'} ${Math.abs(modifier)}`;
}

/** Returns the canonical text of a non-empty pool. */
export function formatFormula(pool: Pool): string {
  const { repeatCount = 1, d20Mode } = pool;
  const prefix = repeatCount > 1 ? `${repeatCount}x ` : '';
  return prefix + formatSum(pool, formatGroup) + D20_MODE_SUFFIXES[d20Mode];
}
