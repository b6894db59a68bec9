import { listPoolTerms } from './expression';
import {
  D20_MODE_SUFFIXES,
  formatGroup,
  TARGET_PREFIXES,
  writeExpression,
  writeTerms,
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
export const STRIKETHROUGH_DELIMITER = '~~';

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

/** Appends to `segments`, or to `text` when `segments` is null. */
class BreakdownWriter implements ExpressionWriter {
  text = '';
  isTarget = false;
  private isStruck = false;
  private endsStruck = false;
  private labelIndex: number | null = null;

  constructor(
    private readonly result: RollResult,
    private readonly formatTerm: BreakdownOptions['formatTerm'],
    private readonly segments: BreakdownSegment[] | null,
  ) {}

  writeSegment(kind: BreakdownSegment['kind'], text: string, isStruck = this.isStruck): void {
    if (this.segments) {
      const { isTarget, labelIndex } = this;
      this.segments.push({ kind, text, isStruck, isTarget, labelIndex });
    } else if (isStruck === this.endsStruck) {
      this.text += text;
    } else {
      this.text += STRIKETHROUGH_DELIMITER + text;
      this.endsStruck = isStruck;
    }
  }

  writeText(text: string): void {
    this.writeSegment('text', text);
  }

  writeGroup(groupIndex: number): void {
    const groupResult = this.result.groups[groupIndex];
    if (this.formatTerm) {
      this.writeSegment('group', this.formatTerm(groupResult));
      return;
    }
    this.writeSegment('group', formatGroup(groupResult.group) + ' [');
    this.writeDice(groupResult);
    this.writeSegment('text', ']');
  }

  writeLabel(label: string, writeOperand: () => void): void {
    this.labelIndex = this.result.subtotals.findIndex((subtotal) =>
      isSameLabel(subtotal.label, label),
    );
    writeOperand();
    this.writeSegment('text', ' ');
    this.writeSegment('label', label);
    this.labelIndex = null;
  }

  writeMember(member: Expression): void {
    const wasStruck = this.isStruck;
    this.isStruck ||= this.result.droppedMembers.includes(member);
    writeExpression(member, this);
    this.isStruck = wasStruck;
  }

  private writeDice({ dice, group }: GroupResult): void {
    const { isFudge } = group;
    let run = '';
    for (let index = 0; index < dice.length; index++) {
      const die = dice[index];
      const isCounted = die.status === 'counted';
      const isPlain = !isFudge && !die.faces && !die.isExtra;
      if (index > 0 && isCounted && isPlain) {
        run += separatedValueTexts[die.value] ??= `, ${die.value}`;
        continue;
      }
      const text = isPlain ? `${die.value}` : (die.isExtra ? '!' : '') + formatDieFaces(die, group);
      if (index > 0) run += ', ';
      if (isCounted) {
        run += text;
      } else {
        if (run) this.writeSegment('die', run);
        this.writeSegment('die', text, true);
        run = '';
      }
    }
    if (run) this.writeSegment('die', run);
  }
}

function writeBreakdown(
  result: RollResult,
  options: BreakdownOptions | undefined,
  segments: BreakdownSegment[] | null,
): BreakdownWriter {
  const { pool, total } = result;
  const adjustedTotal = options?.adjustedTotal ?? total;
  const writer = new BreakdownWriter(result, options?.formatTerm, segments);
  writeTerms(listPoolTerms(pool), writer);
  const adjustment = adjustedTotal - total;
  const suffix =
    D20_MODE_SUFFIXES[pool.d20Mode] +
    (adjustment === 0 ? '' : ` ${adjustment < 0 ? '-' : '+'} ${Math.abs(adjustment)}`);
  if (suffix) writer.writeText(suffix);
  writer.writeText(' = ');
  writer.writeSegment('total', formatTotal({ pool, total: adjustedTotal }));
  if (pool.target) {
    const { comparison, expression } = pool.target;
    writer.isTarget = true;
    writer.writeText(TARGET_PREFIXES[comparison]);
    if (expression.kind !== 'constant') {
      writeExpression(expression, writer);
      writer.writeText(' = ');
    }
    writer.writeSegment('total', `${result.targetTotal}`);
  }
  return writer;
}

/** The texts of the segments join to `1d20 [9] + 3 = 12 vs 1d20 [14] + 1 = 15`. */
export function buildBreakdownSegments(
  result: RollResult,
  options?: BreakdownOptions,
): BreakdownSegment[] {
  const segments: BreakdownSegment[] = [];
  writeBreakdown(result, options, segments);
  return segments;
}

/** Returns every value: `2d6 [3, 5] + 1d8 [7] + 2 = 17`. An extra die has the prefix `!`. */
export function formatBreakdown(result: RollResult, options?: BreakdownOptions): string {
  // The last segment is a total, which is never struck, so every struck run is closed.
  return writeBreakdown(result, options, null).text;
}
