/** Pools and rules in players' words. */
import {
  formatDieName,
  formatList,
  listPoolTerms,
  type Condition,
  type Expression,
  type Pool,
  type PoolGroup,
  type Selection,
  type SumTerm,
} from '@/core';

const CONDITION_SUFFIXES: Record<Condition['operator'], string> = {
  '>=': ' or more',
  '<=': ' or less',
  '=': '',
};

const EXPLODE_SUFFIXES = { separate: '', compound: ' into the same die', once: ' once per die' };

function describeCondition({ operator, value }: Condition): string {
  return `${value}${CONDITION_SUFFIXES[operator]}`;
}

/** Returns '' when `rules` has no keep or drop rule. */
export function describeSelection(rules: Selection): string {
  const { keepHighest, keepLowest, dropHighest, dropLowest } = rules;
  if (keepHighest) return `keep the highest ${keepHighest}`;
  if (keepLowest) return `keep the lowest ${keepLowest}`;
  if (dropHighest && dropLowest) return `drop the highest ${dropHighest} and lowest ${dropLowest}`;
  if (dropHighest) return `drop the highest ${dropHighest}`;
  return dropLowest ? `drop the lowest ${dropLowest}` : '';
}

/** Returns one phrase per rule, in evaluation order. */
function describeRules({ sides, rules = {} }: PoolGroup): string[] {
  const { reroll, minimum, explode, success, doubleSuccess, failure } = rules;
  const phrases: string[] = [];
  if (reroll) {
    const verb = reroll.mode === 'once' ? 'reroll once' : 'keep rerolling';
    phrases.push(`${verb} on ${describeCondition(reroll.condition)}`);
  }
  if (minimum) phrases.push(`raise lower rolls to ${minimum}`);
  if (explode) {
    const operator = explode.threshold === sides ? '=' : '>=';
    const suffix = EXPLODE_SUFFIXES[explode.mode];
    phrases.push(
      `explode on ${describeCondition({ operator, value: explode.threshold })}${suffix}`,
    );
  }
  const selection = describeSelection(rules);
  if (selection) phrases.push(selection);
  if (success) phrases.push(`count successes on ${describeCondition(success)}`);
  if (doubleSuccess) phrases.push(`count ${describeCondition(doubleSuccess)} twice`);
  if (failure) phrases.push(`subtract failures on ${describeCondition(failure)}`);
  return phrases;
}

/** `isLeading` is true for a group that starts the sentence, whose rules continue it. */
function describeGroup({ groups, d20Mode }: Pool, groupIndex: number, isLeading: boolean): string {
  const group = groups[groupIndex];
  const dice = `${group.count} ${formatDieName(group)}${group.isFudge ? ' (−, 0 or +)' : ''}`;
  if (groupIndex === 0 && d20Mode !== 'normal') return `${dice} with ${d20Mode}`;
  const rules = describeRules(group);
  return isLeading || rules.length === 0
    ? formatList([dice, ...rules])
    : `${dice} (${formatList(rules)})`;
}

function describeTerms(pool: Pool, terms: readonly SumTerm[], isTopLevel: boolean): string {
  const phrases = terms.map(({ sign, operand }, index) => {
    const isLeading = isTopLevel && index === 0;
    const phrase =
      operand.kind === 'group'
        ? describeGroup(pool, operand.groupIndex, isLeading)
        : describeExpression(pool, operand);
    if (isLeading || (index === 0 && sign > 0)) return phrase;
    return `${sign < 0 ? 'minus' : 'plus'} ${phrase}`;
  });
  return phrases.join(isTopLevel ? ', ' : ' ');
}

function describeExpression(pool: Pool, node: Expression): string {
  switch (node.kind) {
    case 'group':
      return describeGroup(pool, node.groupIndex, false);
    case 'constant':
      return `${node.value}`;
    case 'sum':
      return `(${describeTerms(pool, node.terms, false)})`;
    case 'scale': {
      const operation =
        node.operator === '*' ? `times ${node.factor}` : `divided by ${node.factor} (rounded down)`;
      return `${describeExpression(pool, node.operand)} ${operation}`;
    }
    case 'label':
      return `${describeExpression(pool, node.operand)} as “${node.label}”`;
    default: {
      const members = formatList(node.members.map((member) => describeExpression(pool, member)));
      return `${members} (${describeSelection(node.selection)} of these ${node.kind === 'diceSet' ? 'dice' : 'totals'})`;
    }
  }
}

/** Returns `Roll 4 D6 and keep the highest 3`. `verb` starts a sentence whose first term is added. */
export function describePool(pool: Pool, verb = 'Roll'): string {
  const { repeatCount, target } = pool;
  const terms = listPoolTerms(pool);
  let text = `${terms.at(0)?.sign === -1 ? 'Subtract' : verb} ${describeTerms(pool, terms, true) || 0}`;
  if (target) {
    const bound = target.comparison === '>=' ? 'at least' : 'at most';
    text += `, needing ${bound} ${describeExpression(pool, target.expression)}`;
  }
  return repeatCount ? `${text} (${repeatCount} separate rolls)` : text;
}
