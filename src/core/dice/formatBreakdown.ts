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

/** Moves a text into segments while it is written. Each method returns the empty remainder. */
class SegmentSplitter {
  readonly segments: BreakdownSegment[] = [];
  isTarget = false;
  private isStruck = false;
  private labelIndex: number | null = null;

  /** Makes a segment of `text`, unless it is empty. */
  endSegment(text: string, kind: BreakdownSegment['kind'], isStruck = this.isStruck): '' {
    const { isTarget, labelIndex } = this;
    if (text) this.segments.push({ kind, text, isStruck, isTarget, labelIndex });
    if (kind === 'label') this.labelIndex = null;
    return '';
  }

  /** `isStruck` applies to what follows `text`. */
  setStruck(text: string, isStruck: boolean): '' {
    this.endSegment(text, 'text');
    this.isStruck = isStruck;
    return '';
  }

  /** Makes one segment of each argument. */
  addTotal(text: string, prefix: string, total: string): '' {
    this.endSegment(text, 'text');
    this.endSegment(prefix, 'text');
    return this.endSegment(total, 'total');
  }

  /** The term follows `text`, and ends with its `label` segment. */
  startLabelledTerm(text: string, label: string, { subtotals }: RollResult): '' {
    this.endSegment(text, 'text');
    this.labelIndex = subtotals.findIndex((subtotal) => isSameLabel(subtotal.label, label));
    return '';
  }
}

function appendGroup(this: BreakdownWriter, text: string, groupIndex: number): string {
  const { result, formatTerm, splitter } = this;
  const groupResult = result.groups[groupIndex];
  const { group, dice } = groupResult;
  if (splitter) text = splitter.endSegment(text, 'text');
  text += formatTerm ? formatTerm(groupResult) : formatGroup(group) + ' [';
  if (splitter) text = splitter.endSegment(text, 'group');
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
      text = splitter.endSegment(dieText, 'die', true);
    } else {
      text += this.isStruck ? dieText : STRIKETHROUGH_DELIMITER + dieText + STRIKETHROUGH_DELIMITER;
    }
  }
  if (splitter) text = splitter.endSegment(text, 'die');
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
  if (splitter) text = splitter.startLabelledTerm(text, label, this.result);
  text = appendOperand(text, operand, needsParentheses, this) + ' ';
  if (!splitter) return text + label;
  splitter.endSegment(text, 'text');
  return splitter.endSegment(label, 'label');
}

function appendMember(this: BreakdownWriter, text: string, member: Expression): string {
  if (this.isStruck || !this.result.droppedMembers.includes(member))
    return appendExpression(text, member, this);
  const { splitter } = this;
  this.isStruck = true;
  text = splitter ? splitter.setStruck(text, true) : text + STRIKETHROUGH_DELIMITER;
  text = appendExpression(text, member, this);
  this.isStruck = false;
  return splitter ? splitter.setStruck(text, false) : text + STRIKETHROUGH_DELIMITER;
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
  text = splitter ? splitter.addTotal(text, ' = ', totalText) : text + ' = ' + totalText;
  if (!pool.target) return text;

  const { comparison, expression } = pool.target;
  const isRolled = expression.kind !== 'constant';
  if (splitter) splitter.isTarget = true;
  text += TARGET_PREFIXES[comparison];
  if (isRolled) text = appendExpression(text, expression, writer);
  const prefix = isRolled ? ' = ' : '';
  const targetText = `${result.targetTotal}`;
  return splitter ? splitter.addTotal(text, prefix, targetText) : text + prefix + targetText;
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
