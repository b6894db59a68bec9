/** The verdict of an entry, as the stage, the details, History, Copy and the announcer state it. */
import type { IconName } from '@/components';
import {
  getOutcomeMargin,
  isSuccessGrade,
  listGroupInfo,
  type Grade,
  type GroupResult,
  type RollEntry,
  type RollResult,
} from '@/core';
import type { ColorRole } from '@/theme';

export const TEXT_SEPARATOR = ' · ';

export interface GradeMark {
  icon: IconName;
  color: ColorRole;
}

export const GRADE_MARKS: Record<Grade, GradeMark> = {
  critical: { icon: 'star', color: 'accent' },
  success: { icon: 'checkmark-circle', color: 'success' },
  partial: { icon: 'contrast', color: 'textPrimary' },
  failure: { icon: 'close-circle', color: 'danger' },
  fumble: { icon: 'skull', color: 'danger' },
};

export interface OutcomeView {
  headline: string;
  icon: IconName | null;
  color: ColorRole;
  /** `by 4` or `exactly`. */
  margin: string | null;
  notes: readonly string[];
  /** False when `headline` only reports a natural 20 or 1. */
  isJudged: boolean;
}

/** Returns the face of the roller's only counted D20 if it is 20 or 1. */
export function findNatural({ pool, groups }: RollResult): 20 | 1 | undefined {
  const groupInfos = listGroupInfo(pool);
  const d20s = groups
    .filter(({ group }, groupIndex) => group.sides === 20 && !groupInfos[groupIndex].isTarget)
    .flatMap(({ dice }) => dice.filter((die) => die.status === 'counted'));
  if (d20s.length !== 1) return undefined;
  const face = d20s[0].faces?.[0] ?? d20s[0].value;
  return face === 20 || face === 1 ? face : undefined;
}

/** Lists the target's groups of several labelled dice. Rules read those one by one, not as a sum. */
export function listTargetDiceSets({ pool, groups }: RollResult): GroupResult[] {
  const groupInfos = listGroupInfo(pool);
  return groups.filter(({ group }, groupIndex) => {
    const { isTarget, label } = groupInfos[groupIndex];
    return isTarget && label !== null && group.count > 1;
  });
}

/** Returns null for a margin that contradicts the grade, as after a natural 20 below the target. */
function formatMargin({ result, outcome }: RollEntry): string | null {
  const margin = getOutcomeMargin(result, outcome);
  if (margin === undefined || !outcome.grade || listTargetDiceSets(result).length > 0) return null;
  if (isSuccessGrade(outcome.grade) !== margin >= 0) return null;
  return margin === 0 ? 'exactly' : `by ${Math.abs(margin)}`;
}

/** Returns null for a roll with nothing to say beside its total. */
export function buildOutcomeView(entry: RollEntry): OutcomeView | null {
  const { grade, label } = entry.outcome;
  const natural = findNatural(entry.result);
  const notes = natural ? [...entry.outcome.notes, `Natural ${natural}`] : entry.outcome.notes;
  const headline = label ?? notes.at(0);
  if (headline === undefined) return null;

  const isJudged = label !== null || entry.outcome.notes.length > 0;
  const markedGrade = isJudged ? grade : natural === 20 ? 'critical' : 'fumble';
  return {
    headline,
    ...(markedGrade ? GRADE_MARKS[markedGrade] : { icon: null, color: 'accent' }),
    margin: formatMargin(entry),
    notes: label === null ? notes.slice(1) : notes,
    isJudged,
  };
}

/** Returns `Success by 4, Natural 20`. */
export function formatOutcomeView({ headline, margin, notes }: OutcomeView): string {
  const separator = /\d$/.test(headline) ? ', ' : ' ';
  return [margin ? headline + separator + margin : headline, ...notes].join(', ');
}

export interface SuccessCount {
  count: number;
  /** What follows `count`: `of 16 hit`. */
  suffix: string;
}

/** Counts the successful repetitions. Returns null for a single roll, and without grades. */
export function countSuccessfulEntries(entries: readonly RollEntry[]): SuccessCount | null {
  const outcomes = entries.map(({ outcome }) => outcome);
  if (outcomes.length < 2 || outcomes.every(({ grade }) => !grade)) return null;
  // Without a target, rules such as a natural 20's leave the other repetitions undecided.
  if (!entries[0].result.pool.target && outcomes.some(({ grade }) => !grade)) return null;
  const isAttack = outcomes.every(({ label }) => /\b(hit|miss)$/i.test(label ?? ''));
  return {
    count: outcomes.filter(({ grade }) => grade && isSuccessGrade(grade)).length,
    suffix: `of ${outcomes.length} ${isAttack ? 'hit' : 'succeeded'}`,
  };
}

/** Returns `7 of 16 hit`, or null where `countSuccessfulEntries` does. */
export function formatSuccessCount(entries: readonly RollEntry[]): string | null {
  const successes = countSuccessfulEntries(entries);
  return successes && `${successes.count} ${successes.suffix}`;
}
