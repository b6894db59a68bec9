import {
  formatAddend,
  formatGroup,
  TARGET_PREFIXES,
  appendExpression,
  appendOperand,
  appendPoolTerms,
  type ExpressionWriter,
} from './formatFormula';
import { isSameLabel } from './groupInfo';
import { MAX_SIDES } from './limits';
import { countsSuccesses } from './pool';
import { applyMinimum, NO_RULES } from './rules';
import type { DieKind, DieResult, Expression, GroupResult, PoolGroup, RollResult } from './types';

export interface BreakdownSegment {
  /** A `group` is `2d6 [`. A `die` is one struck value, or a run of counted values and commas. */
  kind: 'text' | 'group' | 'die' | 'label' | 'total';
  text: string;
  /** True for a dropped or rerolled value, and for every part of a dropped member of a set. */
  isStruck: boolean;
  /** True from `vs` onwards. */
  isTarget: boolean;
  /** Set on every part of a labelled term. Indexes `RollResult.subtotals`. */
  labelIndex: number | null;
}

export interface BreakdownOptions {
  /** Returns the text of a group, in place of its formula and every value. */
  formatTerm?: (groupResult: GroupResult) => string;
  /** The total after outcome rules. A difference from the rolled total appears as an addition. */
  adjustedTotal?: number;
}

/** Encloses each struck part of a breakdown's text, as in Markdown. */
const STRIKETHROUGH_DELIMITER = '~~';

/** A Fudge die shows its sign, so that `+1` is distinct from a numbered face. */
export function formatDieValue(value: number, kind: DieKind): string {
  return kind.isFudge && value > 0 ? `+${value}` : `${value}`;
}

/** Returns how a die reached its value: `4`, `3→10` (minimum) or `6+4` (compound). */
export function formatDieFaces({ value, faces }: DieResult, group: PoolGroup): string {
  if (!faces) return formatDieValue(value, group);
  const formatFace = (face: number) => {
    const raisedValue = applyMinimum(face, group.rules ?? NO_RULES);
    return raisedValue === face ? `${face}` : `${face}→${raisedValue}`;
  };
  return faces.map(formatFace).join('+');
}

function getSuccessUnit(total: number): string {
  return total === 1 ? 'success' : 'successes';
}

/** Returns `success` or `successes` for a success count, and null for a sum. */
export function getTotalUnit({ pool, total }: Pick<RollResult, 'pool' | 'total'>): string | null {
  return countsSuccesses(pool) ? getSuccessUnit(total) : null;
}

/** Returns `17` or `7 successes`. */
export function formatTotal({ pool, total }: Pick<RollResult, 'pool' | 'total'>): string {
  return countsSuccesses(pool) ? `${total} ${getSuccessUnit(total)}` : `${total}`;
}

/** `, 4` by value, which halves the concatenations for a large group. */
const separatedValueTexts = new Array<string | undefined>(MAX_SIDES + 1);

interface BreakdownWriter extends ExpressionWriter {
  /** True within a dropped member of a set. */
  isStruck: boolean;
  result: RollResult;
  formatTerm: BreakdownOptions['formatTerm'];
  /** Absent when the breakdown is one text. */
  splitter: SegmentSplitter | undefined;
}

/** Splits a text into segments while it grows. */
class SegmentSplitter {
  readonly segments: BreakdownSegment[] = [];
  isTarget = false;
  isStruck = false;
  private labelIndex: number | null = null;
  private endIndex = 0;

  /** Makes a segment of the end of `text` that is not yet in one, unless that is empty. */
  endSegment(text: string, kind: BreakdownSegment['kind'], isStruck = this.isStruck): void {
    const { isTarget, labelIndex, endIndex } = this;
    if (text.length > endIndex)
      this.segments.push({ kind, text: text.slice(endIndex), isStruck, isTarget, labelIndex });
    this.endIndex = text.length;
    if (kind === 'label') this.labelIndex = null;
  }

  /** `isStruck` applies to what follows `text`. */
  setStruck(text: string, isStruck: boolean): void {
    this.endSegment(text, 'text');
    this.isStruck = isStruck;
  }

  /** Makes one segment each of `prefix` and `total`, which follow `text`. */
  addTotal(text: string, prefix: string, total: string): void {
    this.endSegment(text, 'text');
    this.endSegment(text + prefix, 'text');
    this.endSegment(text + prefix + total, 'total');
  }

  /** The term follows `text`, and ends with its `label` segment. */
  startLabelledTerm(text: string, label: string, { subtotals }: RollResult): void {
    this.endSegment(text, 'text');
    this.labelIndex = subtotals.findIndex((subtotal) => isSameLabel(subtotal.label, label));
  }
}

function appendGroup(this: BreakdownWriter, text: string, groupIndex: number): string {
  const { result, formatTerm, splitter } = this;
  const groupResult = result.groups[groupIndex];
  const { group, dice } = groupResult;
  splitter?.endSegment(text, 'text');
  text += formatTerm ? formatTerm(groupResult) : formatGroup(group) + ' [';
  splitter?.endSegment(text, 'group');
  if (formatTerm) return text;

  const { isFudge, rules } = group;
  const mayHaveMarks = isFudge || (rules && (rules.explode || rules.minimum));
  const valueTexts = separatedValueTexts;
  for (let index = 0, dieCount = dice.length; index < dieCount; index++) {
    const die = dice[index];
    const hasMarks = mayHaveMarks && (isFudge || die.isExtra || die.faces);
    if (!hasMarks && index && die.status === 'counted') {
      text += valueTexts[die.value] ?? (valueTexts[die.value] = `, ${die.value}`);
      continue;
    }
    if (index) text += ', ';
    const dieText = hasMarks
      ? (die.isExtra ? '!' : '') + formatDieFaces(die, group)
      : `${die.value}`;
    if (die.status === 'counted') {
      text += dieText;
    } else if (splitter) {
      splitter.endSegment(text, 'die');
      text += dieText;
      splitter.endSegment(text, 'die', true);
    } else {
      text += this.isStruck ? dieText : STRIKETHROUGH_DELIMITER + dieText + STRIKETHROUGH_DELIMITER;
    }
  }
  splitter?.endSegment(text, 'die');
  return text + ']';
}

function appendLabel(
  this: BreakdownWriter,
  text: string,
  label: string,
  operand: Expression,
  needsParentheses: boolean,
): string {
  const { splitter } = this;
  splitter?.startLabelledTerm(text, label, this.result);
  text = appendOperand(text, operand, needsParentheses, this) + ' ';
  splitter?.endSegment(text, 'text');
  text += label;
  splitter?.endSegment(text, 'label');
  return text;
}

function appendMember(this: BreakdownWriter, text: string, member: Expression): string {
  if (this.isStruck || !this.result.droppedMembers.includes(member))
    return appendExpression(text, member, this);
  const { splitter } = this;
  const delimiter = splitter ? '' : STRIKETHROUGH_DELIMITER;
  splitter?.setStruck(text, true);
  this.isStruck = true;
  text = appendExpression(text + delimiter, member, this) + delimiter;
  this.isStruck = false;
  splitter?.setStruck(text, false);
  return text;
}

function writeBreakdown(
  result: RollResult,
  options: BreakdownOptions | undefined,
  splitter?: SegmentSplitter,
): string {
  const { pool, total } = result;
  const writer: BreakdownWriter = {
    isStruck: false,
    result,
    formatTerm: options?.formatTerm,
    splitter,
    appendGroup,
    appendLabel,
    appendMember,
  };
  let text = appendPoolTerms('', pool, writer);
  const adjustedTotal = options?.adjustedTotal ?? total;
  if (adjustedTotal !== total) text += formatAddend(adjustedTotal - total);
  const totalText = formatTotal(options ? { pool, total: adjustedTotal } : result);
  splitter?.addTotal(text, ' = ', totalText);
  text += ' = ' + totalText;
  if (!pool.target) return text;

  const { comparison, expression } = pool.target;
  const isRolled = expression.kind !== 'constant';
  if (splitter) splitter.isTarget = true;
  text += TARGET_PREFIXES[comparison];
  if (isRolled) text = appendExpression(text, expression, writer);
  const prefix = isRolled ? ' = ' : '';
  const targetText = `${result.targetTotal}`;
  splitter?.addTotal(text, prefix, targetText);
  return text + prefix + targetText;
}

/** The texts of the segments join to `1d20 [9] + 3 = 12 vs 1d20 [14] + 1 = 15`. */
export function buildBreakdownSegments(
  result: RollResult,
  options?: BreakdownOptions,
): BreakdownSegment[] {
  const splitter = new SegmentSplitter();
  writeBreakdown(result, options, splitter);
  return splitter.segments;
}

/** Returns every value: `2d6 [3, 5] + 1d8 [7] + 2 = 17`. An extra die has the prefix `!`. */
export function formatBreakdown(result: RollResult, options?: BreakdownOptions): string {
  return writeBreakdown(result, options);
}
