import { evaluatePool, rollPool, setPoolTarget, type RandomSource, type RollResult } from '../dice';
import { evaluateOutcome, hasGradedRule, type RollOutcome } from '../outcomes';
import { findOutcome } from '../presets/findOutcome';
import type { RollEntry, RollRequest, TargetChoice } from './types';

/** The outcome table gives the label where no graded rule does. */
export function computeRollOutcome(
  result: RollResult,
  { outcomes, outcomeRules = [] }: RollRequest,
): RollOutcome {
  const outcome = evaluateOutcome(result, outcomeRules);
  const tableLabel = findOutcome(outcomes, outcome.total)?.label;
  // Without a graded rule, `outcome.label` is only the pass-or-fail default.
  const ruleLabel = hasGradedRule(outcomeRules) ? outcome.label : null;
  return { ...outcome, label: ruleLabel ?? tableLabel ?? outcome.label };
}

/** Returns one entry per repetition. */
export function executeRoll(request: RollRequest, random: RandomSource): RollEntry[] {
  const count = request.pool.repeatCount ?? 1;
  return Array.from({ length: count }, (_, index) => {
    const { pool, source } = request.repetitions?.[index] ?? request;
    const result = rollPool(pool, random);
    const outcome = computeRollOutcome(result, request);
    return { result, outcome, source, ...(count > 1 && { repetition: { index, count } }) };
  });
}

/** Evaluates the dice of `entry` against `target`, with the rules of `request`. Draws nothing. */
export function reevaluateEntry(
  entry: RollEntry,
  request: RollRequest,
  target?: TargetChoice['target'],
): RollEntry {
  const { pool, groups } = entry.result;
  const replayed = evaluatePool(
    target === undefined ? pool : setPoolTarget(pool, target),
    (_sides, groupIndex, drawIndex) => groups[groupIndex].draws[drawIndex],
  );
  const result = { ...replayed, groups: groups.slice(0, replayed.groups.length) };
  const source = { ...entry.source, chosenRules: request.source.chosenRules };
  return { ...entry, result, outcome: computeRollOutcome(result, request), source };
}
