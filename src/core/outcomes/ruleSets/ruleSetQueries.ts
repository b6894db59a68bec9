import { hasD20 } from '../../dice/d20Modes';
import { listTerms } from '../../dice/expression';
import { isSameLabel, listLabels } from '../../dice/groupInfo';
import { countDice, countsSuccesses } from '../../dice/pool';
import type { Pool } from '../../dice/types';
import { parseOutcomeRules } from '../parseOutcomeRules';
import { listRuleMetrics, requiresTarget } from '../ruleMetrics';
import type { OutcomeRule } from '../types';
import { BUILT_IN_RULE_SETS } from './builtInRuleSets';
import type { OutcomeRuleSet, RuleRequirement, RuleSetId, TotalKind } from './types';

export function getRuleSet(id: RuleSetId): OutcomeRuleSet {
  const ruleSet = BUILT_IN_RULE_SETS.find((candidate) => candidate.id === id);
  if (!ruleSet) throw new Error(`id must name a built-in rule set, got ${id}`);
  return ruleSet;
}

/** Returns the built-in set whose text is `text`, apart from whitespace. */
export function findRuleSetByText(text: string): OutcomeRuleSet | undefined {
  const removeWhitespace = (source: string) => source.replace(/\s/g, '');
  const compactText = removeWhitespace(text);
  return BUILT_IN_RULE_SETS.find((ruleSet) => removeWhitespace(ruleSet.text) === compactText);
}

export function parseRuleSet({ id, text }: OutcomeRuleSet): OutcomeRule[] {
  const parsed = parseOutcomeRules(text);
  if (!parsed.ok) throw new Error(`rule set ${id} does not parse: ${parsed.error.message}`);
  return parsed.rules;
}

/** True when `rule` compares `natural` with a constant above `maxValue`. */
function expectsHigherNatural(rule: OutcomeRule, maxValue: number): boolean {
  if (rule.kind === 'add') return false;
  return rule.comparisons.some(
    ({ left, right }) =>
      left.kind === 'metric' &&
      left.metric.name === 'natural' &&
      right.kind === 'constant' &&
      right.value > maxValue,
  );
}

/** Lists what `rules` read and `pool` lacks: its D20 as the first group, each label, the target. */
export function listMissingRequirements(
  pool: Pool,
  rules: readonly OutcomeRule[],
): RuleRequirement[] {
  const metrics = rules.flatMap(listRuleMetrics);
  const knownLabels = listLabels(pool);
  const requirements: RuleRequirement[] = [];
  if (hasD20(pool) && pool.groups[0].sides !== 20) {
    const { count, sides } = pool.groups[0];
    if (rules.some((rule) => expectsHigherNatural(rule, count * sides))) {
      requirements.push({ kind: 'leadingD20' });
    }
  }
  for (const { label } of metrics) {
    if (label === undefined || knownLabels.some((known) => isSameLabel(known, label))) continue;
    knownLabels.push(label);
    requirements.push({ kind: 'label', label });
  }
  if (!pool.target && rules.some(requiresTarget)) {
    requirements.push({ kind: 'target' });
  }
  return requirements;
}

function getTotalKind(pool: Pool): TotalKind {
  if (countsSuccesses(pool)) return 'successes';
  const firstGroup = pool.groups.at(0);
  const firstOperand = pool.expression && listTerms(pool.expression).at(0)?.operand;
  const selection =
    firstOperand && 'selection' in firstOperand ? firstOperand.selection : firstGroup?.rules;
  // The higher of two D20s is an ordinary check with advantage.
  return selection?.keepHighest === 1 && firstGroup?.sides !== 20 ? 'highest' : 'sum';
}

/** Lists the built-in sets that are meant for dice like those of `pool`, once it has a target. */
export function listSuggestedRuleSets(pool: Pool): OutcomeRuleSet[] {
  return BUILT_IN_RULE_SETS.filter((ruleSet) => {
    const { sides, totalKind, minDieCount = 0 } = ruleSet.poolFilter ?? {};
    return (
      countDice(pool) >= minDieCount &&
      (sides === undefined || sides === pool.groups.at(0)?.sides) &&
      (totalKind === undefined || totalKind === getTotalKind(pool)) &&
      listMissingRequirements(pool, parseRuleSet(ruleSet)).every(({ kind }) => kind === 'target')
    );
  });
}
