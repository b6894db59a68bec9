import type {
  DieKind,
  Expression,
  GroupRules,
  Pool,
  PoolGroup,
  Selection,
  TargetComparison,
} from './types';

const D20_MODE_SUFFIXES = { advantage: ' (adv)', disadvantage: ' (dis)' };

export const TARGET_PREFIXES: Record<TargetComparison, string> = { '>=': ' vs ', '<=': ' vs <=' };

const EXPLODE_MARKS = { separate: '!', compound: '!!', once: '!o' };

/** Returns the display name: `D6`, `DF`. */
export function formatDieName({ sides, isFudge }: DieKind): string {
  return isFudge ? 'DF' : `D${sides}`;
}

function formatSelection(selection: Selection): string {
  let text = '';
  if (selection.keepHighest) text += `kh${selection.keepHighest}`;
  if (selection.keepLowest) text += `kl${selection.keepLowest}`;
  if (selection.dropHighest) text += `dh${selection.dropHighest}`;
  if (selection.dropLowest) text += `dl${selection.dropLowest}`;
  return text;
}

/** Returns the rules in canonical order: `>=5!kh3`. */
export function formatRules(rules: GroupRules, sides: number): string {
  const { success, doubleSuccess, failure, reroll, minimum, explode } = rules;
  let text = '';
  if (success) text += `${success.operator}${success.value}`;
  if (doubleSuccess) text += `ds${doubleSuccess.operator}${doubleSuccess.value}`;
  if (failure) text += `f${failure.operator}${failure.value}`;
  if (reroll) {
    const { operator, value } = reroll.condition;
    text += (reroll.mode === 'once' ? 'ro' : 'rr') + `${operator}${value}`;
  }
  if (minimum) text += `min${minimum}`;
  if (explode) text += EXPLODE_MARKS[explode.mode];
  if (explode && explode.threshold !== sides) text += `>=${explode.threshold}`;
  return text + formatSelection(rules);
}

/** Returns the group without its sign: `4d6kh3`. */
export function formatGroup({ count, sides, isFudge, rules }: PoolGroup): string {
  const text = isFudge ? `${count}dF` : `${count}d${sides}`;
  return rules ? text + formatRules(rules, sides) : text;
}

/** Writes the parts of an expression from left to right. Each method returns `text` and its part. */
export interface ExpressionWriter {
  appendGroup(text: string, groupIndex: number): string;
  /** Must pass `operand` and `needsParentheses` to `appendOperand`. */
  appendLabel(text: string, label: string, operand: Expression, needsParentheses: boolean): string;
  /** Receives a member of a `totalSet`, and must pass it to `appendExpression`. */
  appendMember(text: string, member: Expression): string;
}

export function appendOperand(
  text: string,
  operand: Expression,
  needsParentheses: boolean,
  writer: ExpressionWriter,
): string {
  return needsParentheses
    ? appendExpression(text + '(', operand, writer) + ')'
    : appendExpression(text, operand, writer);
}

/** Returns ` + 2` or ` - 1`. */
export function formatAddend(value: number): string {
  return value < 0 ? ` - ${-value}` : ` + ${value}`;
}

/** Appends the terms of the total of `pool`, its modifier and its D20 mode. */
export function appendPoolTerms(text: string, pool: Pool, writer: ExpressionWriter): string {
  const { groups, expression, modifier, d20Mode } = pool;
  if (expression) {
    text = appendExpression(text, expression, writer);
  } else {
    for (let index = 0; index < groups.length; index++) {
      const { sign } = groups[index];
      if (index) text += sign ? ' - ' : ' + ';
      else if (sign) text += '-';
      text = writer.appendGroup(text, index);
    }
  }
  if (modifier) text += expression || groups.length > 0 ? formatAddend(modifier) : `${modifier}`;
  return d20Mode === 'normal' ? text : text + D20_MODE_SUFFIXES[d20Mode];
}

/** `previousNode` is the operand before `node` in a sum. */
export function appendExpression(
  text: string,
  node: Expression,
  writer: ExpressionWriter,
  previousNode?: Expression,
): string {
  switch (node.kind) {
    case 'group':
      return writer.appendGroup(text, node.groupIndex);
    case 'constant':
      return `${text}${node.value}`;
    case 'sum': {
      const { terms } = node;
      let previousOperand: Expression | undefined;
      for (let index = 0; index < terms.length; index++) {
        const { sign, operand } = terms[index];
        if (index) text += sign < 0 ? ' - ' : ' + ';
        else if (sign < 0) text += '-';
        text = appendExpression(text, operand, writer, previousOperand);
        previousOperand = operand;
      }
      return text;
    }
    case 'scale': {
      const { operand, operator, factor } = node;
      return (
        appendOperand(text, operand, operand.kind === 'sum', writer) + ` ${operator} ${factor}`
      );
    }
    case 'label': {
      const { label, operand } = node;
      const { kind } = operand;
      // Without parentheses, the label of a constant would extend to the group before it.
      const needsParentheses =
        kind === 'sum' ||
        kind === 'scale' ||
        (kind === 'constant' && previousNode?.kind === 'group');
      return writer.appendLabel(text, label, operand, needsParentheses);
    }
    default: {
      const { kind, members, selection } = node;
      for (let index = 0; index < members.length; index++) {
        text =
          kind === 'diceSet'
            ? appendExpression(text + (index ? ' + ' : '{'), members[index], writer)
            : writer.appendMember(text + (index ? ', ' : '{'), members[index]);
      }
      return text + '}' + formatSelection(selection);
    }
  }
}

class FormulaWriter implements ExpressionWriter {
  constructor(private readonly groups: readonly PoolGroup[]) {}

  appendGroup(text: string, groupIndex: number): string {
    return text + formatGroup(this.groups[groupIndex]);
  }

  appendLabel(text: string, label: string, operand: Expression, needsParentheses: boolean): string {
    return `${appendOperand(text, operand, needsParentheses, this)}[${label}]`;
  }

  appendMember(text: string, member: Expression): string {
    return appendExpression(text, member, this);
  }
}

/** Returns the canonical text of a non-empty pool. */
export function formatFormula(pool: Pool): string {
  const { groups, repeatCount = 1, target } = pool;
  const writer = new FormulaWriter(groups);
  const text = appendPoolTerms(repeatCount > 1 ? `${repeatCount}x ` : '', pool, writer);
  return target
    ? appendExpression(text + TARGET_PREFIXES[target.comparison], target.expression, writer)
    : text;
}
