import type {
  Condition,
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

function formatCondition({ operator, value }: Condition): string {
  return `${operator}${value}`;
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
  if (success) text += formatCondition(success);
  if (doubleSuccess) text += 'ds' + formatCondition(doubleSuccess);
  if (failure) text += 'f' + formatCondition(failure);
  if (reroll) text += (reroll.mode === 'once' ? 'ro' : 'rr') + formatCondition(reroll.condition);
  if (minimum) text += `min${minimum}`;
  if (explode) text += EXPLODE_MARKS[explode.mode];
  if (explode && explode.threshold !== sides) text += `>=${explode.threshold}`;
  return text + formatSelection(rules);
}

/** Returns the group without its sign: `4d6kh3`. */
export function formatGroup({ count, sides, isFudge, rules }: PoolGroup): string {
  return `${count}d${isFudge ? 'F' : sides}${rules ? formatRules(rules, sides) : ''}`;
}

/** Receives the parts of an expression from left to right. */
export interface ExpressionWriter {
  /** Operators, brackets and constants are appended here. */
  text: string;
  writeGroup(groupIndex: number): void;
  /** Must pass `operand` and `needsParentheses` to `writeOperand`. */
  writeLabel(label: string, operand: Expression, needsParentheses: boolean): void;
  /** Receives a member of a `totalSet`, and must pass it to `writeExpression`. */
  writeMember(member: Expression): void;
}

export function writeOperand(
  operand: Expression,
  needsParentheses: boolean,
  writer: ExpressionWriter,
): void {
  if (needsParentheses) writer.text += '(';
  writeExpression(operand, writer);
  if (needsParentheses) writer.text += ')';
}

/** Returns the operator before the term at `index` of a sum. */
function formatSign(sign: number | undefined, index: number): string {
  if (index > 0) return sign === -1 ? ' - ' : ' + ';
  return sign === -1 ? '-' : '';
}

/** Returns ` + 2` or ` - 1`. */
export function formatAddend(value: number): string {
  return value < 0 ? ` - ${-value}` : ` + ${value}`;
}

/** Writes the terms of the total of `pool`, its modifier and its D20 mode. */
export function writeTotal(pool: Pool, writer: ExpressionWriter): void {
  const { groups, expression, modifier, d20Mode } = pool;
  if (expression) {
    writeExpression(expression, writer);
  } else {
    for (let index = 0; index < groups.length; index++) {
      const { sign } = groups[index];
      if (index || sign) writer.text += formatSign(sign, index);
      writer.writeGroup(index);
    }
  }
  if (modifier)
    writer.text += expression || groups.length > 0 ? formatAddend(modifier) : `${modifier}`;
  if (d20Mode !== 'normal') writer.text += D20_MODE_SUFFIXES[d20Mode];
}

/** `followsGroup` is true for the term after an unlabelled group. */
export function writeExpression(
  node: Expression,
  writer: ExpressionWriter,
  followsGroup?: boolean,
): void {
  switch (node.kind) {
    case 'group':
      writer.writeGroup(node.groupIndex);
      break;
    case 'constant':
      writer.text += `${node.value}`;
      break;
    case 'sum': {
      const { terms } = node;
      let isAfterGroup = false;
      for (let index = 0; index < terms.length; index++) {
        const { sign, operand } = terms[index];
        if (index || sign < 0) writer.text += formatSign(sign, index);
        writeExpression(operand, writer, isAfterGroup);
        isAfterGroup = operand.kind === 'group';
      }
      break;
    }
    case 'scale':
      writeOperand(node.operand, node.operand.kind === 'sum', writer);
      writer.text += ` ${node.operator} ${node.factor}`;
      break;
    case 'label': {
      const { kind } = node.operand;
      // Without parentheses, the label of a constant would extend to the group before it.
      const needsParentheses =
        kind === 'sum' || kind === 'scale' || (kind === 'constant' && followsGroup === true);
      writer.writeLabel(node.label, node.operand, needsParentheses);
      break;
    }
    default: {
      const { kind, members } = node;
      const separator = kind === 'diceSet' ? ' + ' : ', ';
      for (let index = 0; index < members.length; index++) {
        writer.text += index === 0 ? '{' : separator;
        if (kind === 'diceSet') writeExpression(members[index], writer);
        else writer.writeMember(members[index]);
      }
      writer.text += `}${formatSelection(node.selection)}`;
      break;
    }
  }
}

class FormulaWriter implements ExpressionWriter {
  text = '';

  constructor(private readonly groups: readonly PoolGroup[]) {}

  writeGroup(groupIndex: number): void {
    this.text += formatGroup(this.groups[groupIndex]);
  }

  writeLabel(label: string, operand: Expression, needsParentheses: boolean): void {
    writeOperand(operand, needsParentheses, this);
    this.text += `[${label}]`;
  }

  writeMember(member: Expression): void {
    writeExpression(member, this);
  }
}

/** Returns the canonical text of a non-empty pool. */
export function formatFormula(pool: Pool): string {
  const { groups, repeatCount = 1, target } = pool;
  const writer = new FormulaWriter(groups);
  if (repeatCount > 1) writer.text += `${repeatCount}x `;
  writeTotal(pool, writer);
  if (target) {
    writer.text += TARGET_PREFIXES[target.comparison];
    writeExpression(target.expression, writer);
  }
  return writer.text;
}
