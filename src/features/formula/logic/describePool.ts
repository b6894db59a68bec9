/** Pools and rules in players' words. */
import { formatDieName, type Condition, type GroupRules, type Pool, type PoolGroup } from '@/core';

const CONDITION_SUFFIXES: Record<Condition['operator'], string> = {
  '>=': ' or more',
  '<=': ' or less',
  '=': '',
};

function describeCondition({ operator, value }: Condition): string {
  return `${value}${CONDITION_SUFFIXES[operator]}`;
}

/** Returns `a`, `a and b` or `a, b and c`. */
function joinPhrases(phrases: readonly string[]): string {
  return [phrases.slice(0, -1).join(', '), ...phrases.slice(-1)].filter(Boolean).join(' and ');
}

/** Returns '' when `rules` has no keep or drop rule. */
export function describeSelection(rules: GroupRules): string {
  const { keepHighest, keepLowest, dropHighest, dropLowest } = rules;
  if (keepHighest) return `keep the highest ${keepHighest}`;
  if (keepLowest) return `keep the lowest ${keepLowest}`;
  if (dropHighest && dropLowest) return `drop the highest ${dropHighest} and lowest ${dropLowest}`;
  if (dropHighest) return `drop the highest ${dropHighest}`;
  return dropLowest ? `drop the lowest ${dropLowest}` : '';
}

/** Returns one phrase per rule, in evaluation order. */
function describeRules({ sides, rules = {} }: PoolGroup): string[] {
  const { reroll, minimum, explode, success, failure } = rules;
  const phrases: string[] = [];
  if (reroll) {
    const verb = reroll.mode === 'once' ? 'reroll once' : 'keep rerolling';
    phrases.push(`${verb} on ${describeCondition(reroll.condition)}`);
  }
  if (minimum) phrases.push(`raise lower rolls to ${minimum}`);
  if (explode) {
    const operator = explode.threshold === sides ? '=' : '>=';
    const suffix = explode.mode === 'compound' ? ' into the same die' : '';
    phrases.push(
      `explode on ${describeCondition({ operator, value: explode.threshold })}${suffix}`,
    );
  }
  const selection = describeSelection(rules);
  if (selection) phrases.push(selection);
  if (success) phrases.push(`count successes on ${describeCondition(success)}`);
  if (failure) phrases.push(`subtract failures on ${describeCondition(failure)}`);
  return phrases;
}

function describeDice(group: PoolGroup): string {
  return `${group.count} ${formatDieName(group)}${group.isFudge ? ' (−, 0 or +)' : ''}`;
}

/** Returns `Roll 4 D6 and keep the highest 3` for a non-empty `pool`. */
export function describePool({ groups, modifier, d20Mode, repeatCount }: Pool): string {
  const terms = groups.map((group, groupIndex) => {
    const dice = describeDice(group);
    const rules = describeRules(group);
    if (groupIndex === 0)
      return joinPhrases([`${group.sign ? 'Subtract' : 'Roll'} ${dice}`, ...rules]);
    const term = `${group.sign ? 'minus' : 'plus'} ${dice}`;
    return rules.length > 0 ? `${term} (${joinPhrases(rules)})` : term;
  });
  if (d20Mode !== 'normal') terms[0] += ` with ${d20Mode}`;
  if (modifier !== 0) terms.push(`${modifier < 0 ? 'minus' : 'plus'} ${Math.abs(modifier)}`);
  return terms.join(', ') + (repeatCount ? ` (${repeatCount} times)` : '');
}
