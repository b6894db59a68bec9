import { formatFormula } from '@/core';
import referenceCases from '@test/fixtures/outcomeRules.json';
import { parsePool } from '@test/parsePool';
import { parseRules } from '@test/parseRules';

import {
  BUILT_IN_RULE_SETS,
  describeRule,
  findRuleSetByText,
  getRuleSet,
  listMissingRequirements,
  listSuggestedRuleSets,
  parseRuleSet,
} from '.';

test.each(referenceCases)('$name is built in', ({ name, rules }) => {
  expect(findRuleSetByText(rules.join('\r\n'))?.id).toBe(name);
});

test.each(BUILT_IN_RULE_SETS)('the example of $id is canonical and complete', (ruleSet) => {
  const pool = parsePool(ruleSet.exampleFormula);
  expect(formatFormula(pool)).toBe(ruleSet.exampleFormula);
  expect(listMissingRequirements(pool, parseRuleSet(ruleSet))).toEqual([]);
  expect(listSuggestedRuleSets(pool)).toContain(ruleSet);
});

test('lists each missing label once, and the target', () => {
  const rules = parseRuleSet(getRuleSet('lightAndDark'));
  expect(listMissingRequirements(parsePool('1d12[LIGHT] + 1d12'), rules)).toEqual([
    { kind: 'label', label: 'dark' },
    { kind: 'target' },
  ]);
});

test.each([
  ['1d20 + 5', ['passOrFail', 'attack', 'fourDegrees', 'degreesOfTen']],
  ['12d6>=5', ['passOrFail', 'glitchPool', 'doubles']],
])('suggests the sets for %s', (formula, expectedIds) => {
  expect(listSuggestedRuleSets(parsePool(formula)).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  [
    'critical when natural = 20 and margin >= 0: A',
    'When the natural roll is 20 and the roll meets the target',
  ],
  ['failure when margin > -10: A', 'When the roll is no more than 9 short of the target'],
  ['fumble when margin <= -10: A', 'When the roll misses the target by 10 or more'],
  ['note when count[risk](=1) >= 1: A', 'When the number of risk 1s is 1 or more'],
  [
    'add: 2 * (dice - (highest - 1))',
    'Add 2 × (the number of dice − (the highest die − 1)) to the total',
  ],
  ['failure: A', 'Otherwise'],
])('describes "%s"', (line, expected) => {
  expect(describeRule(parseRules(line)[0])).toBe(expected);
});
