import { listPoolTerms } from './expression';
import type {
  Condition,
  D20Mode,
  DieKind,
  Expression,
  GroupRules,
  Pool,
  PoolGroup,
  Selection,
  SumTerm,
  TargetComparison,
} from './types';

export const D20_MODE_SUFFIXES: Record<D20Mode, string> = {
  normal: '',
  advantage: ' (adv)',
  disadvantage: ' (dis)',
};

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
  if (doubleSuccess) text += `ds${formatCondition(doubleSuccess)}`;
  if (failure) text += `f${formatCondition(failure)}`;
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
  /** Receives operators, brackets and constants. */
  writeText(text: string): void;
  writeGroup(groupIndex: number): void;
  /** Must call `writeOperand` once. */
  writeLabel(label: string, writeOperand: () => void): void;
  /** Must pass `member` to `writeExpression`. */
  writeMember(member: Expression): void;
}

function writeOperand(operand: Expression, needsParentheses: boolean, writer: ExpressionWriter) {
  if (needsParentheses) writer.writeText('(');
  writeExpression(operand, writer);
  if (needsParentheses) writer.writeText(')');
}

export function writeTerms(terms: readonly SumTerm[], writer: ExpressionWriter): void {
  for (let index = 0; index < terms.length; index++) {
    const { sign, operand } = terms[index];
    if (index > 0) writer.writeText(sign < 0 ? ' - ' : ' + ');
    else if (sign < 0) writer.writeText('-');
    writeExpression(operand, writer, index > 0 && terms[index - 1].operand.kind === 'group');
  }
}

/** `followsGroup` is true for the term after an unlabelled group. */
export function writeExpression(
  node: Expression,
  writer: ExpressionWriter,
  followsGroup = false,
): void {
  switch (node.kind) {
    case 'group':
      writer.writeGroup(node.groupIndex);
      break;
    case 'constant':
      writer.writeText(`${node.value}`);
      break;
    case 'sum':
      writeTerms(node.terms, writer);
      break;
    case 'scale':
      writeOperand(node.operand, node.operand.kind === 'sum', writer);
      writer.writeText(` ${node.operator} ${node.factor}`);
      break;
    case 'label': {
      const { kind } = node.operand;
      // Without parentheses, the label of a constant would extend to the group before it.
      const needsParentheses =
        kind === 'sum' || kind === 'scale' || (kind === 'constant' && followsGroup);
      writer.writeLabel(node.label, () => writeOperand(node.operand, needsParentheses, writer));
      break;
    }
    default: {
      const separator = node.kind === 'diceSet' ? ' + ' : ', ';
      for (let index = 0; index < node.members.length; index++) {
        writer.writeText(index === 0 ? '{' : separator);
        writer.writeMember(node.members[index]);
      }
      writer.writeText(`}${formatSelection(node.selection)}`);
      break;
    }
  }
}

class FormulaWriter implements ExpressionWriter {
  text = '';

  constructor(private readonly groups: readonly PoolGroup[]) {}

  writeText(text: string): void {
    this.text += text;
  }

  writeGroup(groupIndex: number): void {
    this.text += formatGroup(this.groups[groupIndex]);
  }

  writeLabel(label: string, writeLabelled: () => void): void {
    writeLabelled();
    this.text += `[${label}]`;
  }

  writeMember(member: Expression): void {
    writeExpression(member, this);
  }
}

/** Returns the canonical text of a non-empty pool. */
export function formatFormula(pool: Pool): string {
  const { groups, repeatCount = 1, d20Mode, target } = pool;
  const writer = new FormulaWriter(groups);
  if (repeatCount > 1) writer.writeText(`${repeatCount}x `);
  writeTerms(listPoolTerms(pool), writer);
  writer.writeText(D20_MODE_SUFFIXES[d20Mode]);
  if (target) {
    writer.writeText(TARGET_PREFIXES[target.comparison]);
    writeExpression(target.expression, writer);
  }
  return writer.text;
}
