import { getRuleSet, parseRuleSet, type RuleSetId } from '@/core/outcomes/ruleSets';
import { parseRules } from '@test/parseRules';

import { findFormulaFix } from './findFormulaFix';

test.each<[RuleSetId, string, string | undefined]>([
  ['attack', '1d20 + @str', '1d20 + @str vs 15'],
  ['attack', '1d20 vs 12', undefined],
  ['attack', '1d20 +', undefined],
  ['attack', '', '1d20 vs 15'],
  ['attack', '2x 1d4[bless] + 2d20kh1 + @str vs 12', '2x 2d20kh1 + 1d4[bless] + @str vs 12'],
  ['fourDegrees', '-1d4 + d20', 'd20 - 1d4'],
  ['attack', '2 * (1d4 + 1d20) vs 12', undefined],
  ['percentileLevels', 'd100', 'd100 vs <=50'],
  ['passOrFail', '3d6!', '3d6! vs 11'],
  ['lightAndDark', '2d12 + @str vs 9', '1d12[light] + 1d12[dark] + @str vs 9'],
  ['lightAndDark', '1d20', '1d12[light] + 1d12[dark] vs 12'],
  ['riskDice', '6d10>=6', '5d10>=6 + 1d10>=6[risk]'],
  ['challengeDice', '1d6[vs foe] + @str vs 7', '1d6[vs foe] + @str vs 2d10[challenge]'],
])('%s on "%s" offers %s', (id, formula, expected) => {
  const ruleSet = getRuleSet(id);
  const fix = findFormulaFix(formula, parseRuleSet(ruleSet), ruleSet.exampleFormula, { str: 2 });
  expect(fix?.formula).toBe(expected);
});

test('offers no edit that would change the totals', () => {
  const rules = parseRules('note when total[fire] > 3: Burn');
  expect(findFormulaFix('2d6 * 2', rules, undefined, {})).toEqual({
    message: 'These rules need dice named [fire].',
  });
});
