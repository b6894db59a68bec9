import {
  formatAddend,
  formatGroup,
  TARGET_PREFIXES,
  writeExpression,
  writeOperand,
  writeTotal,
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

/** Returns `success` or `successes` for a success count, and null for a sum. */
export function getTotalUnit({ pool, total }: Pick<RollResult, 'pool' | 'total'>): string | null {
  if (!countsSuccesses(pool)) return null;
  return total === 1 ? 'success' : 'successes';
}

/** Returns `17` or `7 successes`. */
export function formatTotal(result: Pick<RollResult, 'pool' | 'total'>): string {
  const unit = getTotalUnit(result);
  return unit ? `${result.total} ${unit}` : `${result.total}`;
}

/** `, 4` by value, which halves the concatenations for a large group. */
const separatedValueTexts = new Array<string | undefined>(MAX_SIDES + 1);

interface BreakdownWriter extends ExpressionWriter {
  /** True within a dropped member of a set. */
  isStruck: boolean;
  result: RollResult;
  options: BreakdownOptions | undefined;
  /** Absent when the breakdown is one text. */
  splitter: SegmentSplitter | undefined;
}

/** Splits the text of a writer into segments while it is written. */
class SegmentSplitter {
  readonly segments: BreakdownSegment[] = [];
  isTarget = false;
  labelIndex: number | null = null;

  /** Moves the text of `writer`, if it has any, into a new segment. */
  endSegment(
    writer: BreakdownWriter,
    kind: BreakdownSegment['kind'],
    isStruck = writer.isStruck,
  ): void {
    const { isTarget, labelIndex } = this;
    if (writer.text)
      this.segments.push({ kind, text: writer.text, isStruck, isTarget, labelIndex });
    writer.text = '';
    if (kind === 'label') this.labelIndex = null;
  }

  /** The term ends with its `label` segment. */
  startLabelledTerm(writer: BreakdownWriter, label: string): void {
    this.endSegment(writer, 'text');
    this.labelIndex = writer.result.subtotals.findIndex((subtotal) =>
      isSameLabel(subtotal.label, label),
    );
  }
}

function writeDice(writer: BreakdownWriter, { group, dice }: GroupResult): void {
  const { isFudge, rules } = group;
  const mayHaveMarks = isFudge || (rules && (rules.explode || rules.minimum));
  const dieCount = dice.length;
  const valueTexts = separatedValueTexts;
  let { text } = writer;
  for (let index = 0; index < dieCount; index++) {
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
    } else if (writer.splitter) {
      writer.text = text;
      writer.splitter.endSegment(writer, 'die');
      writer.text = dieText;
      writer.splitter.endSegment(writer, 'die', true);
      text = '';
    } else {
      text += writer.isStruck
        ? dieText
        : STRIKETHROUGH_DELIMITER + dieText + STRIKETHROUGH_DELIMITER;
    }
  }
  writer.text = text;
}

function writeGroup(this: BreakdownWriter, groupIndex: number): void {
  const { result, options, splitter } = this;
  const groupResult = result.groups[groupIndex];
  splitter?.endSegment(this, 'text');
  if (options?.formatTerm) {
    this.text += options.formatTerm(groupResult);
    splitter?.endSegment(this, 'group');
    return;
  }
  this.text += formatGroup(groupResult.group) + ' [';
  splitter?.endSegment(this, 'group');
  writeDice(this, groupResult);
  splitter?.endSegment(this, 'die');
  this.text += ']';
}

function writeLabel(
  this: BreakdownWriter,
  label: string,
  operand: Expression,
  needsParentheses: boolean,
): void {
  const { splitter } = this;
  splitter?.startLabelledTerm(this, label);
  writeOperand(operand, needsParentheses, this);
  this.text += ' ';
  splitter?.endSegment(this, 'text');
  this.text += label;
  splitter?.endSegment(this, 'label');
}

function setStruck(writer: BreakdownWriter, isStruck: boolean): void {
  if (writer.splitter) writer.splitter.endSegment(writer, 'text');
  else writer.text += STRIKETHROUGH_DELIMITER;
  writer.isStruck = isStruck;
}

function writeMember(this: BreakdownWriter, member: Expression): void {
  const startsStrike = !this.isStruck && this.result.droppedMembers.includes(member);
  if (startsStrike) setStruck(this, true);
  writeExpression(member, this);
  if (startsStrike) setStruck(this, false);
}

/** Writes `prefix` and `total` as one segment each. */
function writeResult(writer: BreakdownWriter, prefix: string, total: string): void {
  const { splitter } = writer;
  splitter?.endSegment(writer, 'text');
  writer.text += prefix;
  splitter?.endSegment(writer, 'text');
  writer.text += total;
  splitter?.endSegment(writer, 'total');
}

function writeBreakdown(
  result: RollResult,
  options: BreakdownOptions | undefined,
  splitter: SegmentSplitter | undefined,
): string {
  const { pool, total } = result;
  const writer: BreakdownWriter = {
    text: '',
    isStruck: false,
    result,
    options,
    splitter,
    writeGroup,
    writeLabel,
    writeMember,
  };
  writeTotal(pool, writer);
  const adjustedTotal = options?.adjustedTotal ?? total;
  if (adjustedTotal !== total) writer.text += formatAddend(adjustedTotal - total);
  writeResult(writer, ' = ', formatTotal(options ? { pool, total: adjustedTotal } : result));
  if (pool.target) {
    const { comparison, expression } = pool.target;
    const isRolled = expression.kind !== 'constant';
    if (splitter) splitter.isTarget = true;
    writer.text += TARGET_PREFIXES[comparison];
    if (isRolled) writeExpression(expression, writer);
    writeResult(writer, isRolled ? ' = ' : '', `${result.targetTotal}`);
  }
  return writer.text;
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
  return writeBreakdown(result, options, undefined);
}
