import type { Pool } from '@/core';
import {
  findRuleSetByText,
  getRuleSet,
  listSuggestedRuleSets,
  type OutcomeRuleSet,
  type RuleSetId,
} from '@/core/outcomes/ruleSets';

export type RuleOption = Pick<OutcomeRuleSet, 'name' | 'description' | 'text'>;

/** Offered before any die is chosen. */
const SINGLE_DIE_IDS: readonly RuleSetId[] = [
  'passOrFail',
  'attack',
  'fourDegrees',
  'degreesOfTen',
];

/** Lists the sets suggested for `pool`, and those of `requiredTexts` that are not among them. */
export function listRuleOptions(
  pool: Pool | undefined,
  requiredTexts: readonly string[],
): RuleOption[] {
  const options: RuleOption[] = pool ? listSuggestedRuleSets(pool) : SINGLE_DIE_IDS.map(getRuleSet);
  const optionsByName = new Map(options.map((option) => [option.name, option]));
  for (const text of requiredTexts) {
    const { name = 'As saved', description = 'The rules of this saved roll.' } =
      findRuleSetByText(text) ?? {};
    optionsByName.set(name, { name, description, text });
  }
  return [...optionsByName.values()];
}
