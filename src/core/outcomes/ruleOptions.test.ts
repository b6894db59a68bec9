/** Each option of the threshold, degrees and success-pool rules of Guillaume1804/Rpg_Dice. */
import { evaluateOutcome } from '@/core';
import { parseRules } from '@test/parseRules';
import { rollFormula } from '@test/rollFormula';

/** An option, its condition, a roll that just meets it and a roll that just does not. */
type OptionCase = [name: string, condition: string, matching: number[], nonMatching: number[]];

const POOL = '4d6>=5';

// prettier-ignore
const OPTION_GROUPS: [rule: string, formula: string, kind: string, cases: OptionCase[]][] = [
  ['threshold', '1d20 + 2 vs 12', 'success', [['at least', 'margin >= 0', [10], [9]]]],
  ['threshold', '1d20 + 2 vs <=12', 'success', [['at most', 'margin >= 0', [10], [11]]]],
  ['threshold', '1d20 - 5 vs 30', 'critical', [['critical faces', 'natural >= 19', [19], [18]]]],
  ['threshold', '1d20 + 9', 'fumble', [['fumble faces, no threshold', 'natural = 1', [1], [2]]]],
  ['degrees', '1d100 + 10 vs <=50', 'critical', [
    ['critical range', 'natural >= 2 and natural <= 5', [5], [6]],
  ]],
  ['degrees', '1d100 - 10 vs <=99', 'fumble', [
    ['fumble range', 'natural >= 96 and natural <= 100', [96], [95]],
  ]],
  ['pool success', POOL, 'success', [['any success', 'total > 0', [5, 1, 1, 1], [4, 4, 4, 4]]]],
  ['pool complication', POOL, 'note', [
    ['any special failure', 'count(=1) > 0', [1, 5, 5, 5], [2, 2, 2, 2]],
    ['several special faces', 'count(=1) + count(=3) > 0', [3, 5, 5, 5], [2, 4, 5, 5]],
    ['more than the successes', 'count(=1) > total', [1, 1, 5, 2], [1, 1, 5, 5]],
    ['as many as the successes', 'count(=1) >= total and count(=1) > 0', [1, 1, 5, 5], [2, 2, 2, 2]],
    ['over half of the dice', 'count(=1) * 2 > dice', [1, 1, 1, 5], [1, 1, 2, 2]],
    ['half of the dice', 'count(=1) * 2 >= dice', [1, 1, 5, 5], [1, 2, 2, 2]],
    ['over half of the successes', 'count(=1) * 2 > total', [1, 5, 2, 2], [1, 5, 5, 2]],
    ['half of the successes', 'count(=1) * 2 >= total and count(=1) > 0', [1, 5, 5, 2], [1, 5, 5, 5]],
  ]],
  ['pool critical failure', POOL, 'fumble', [
    ['no success', 'total = 0', [4, 4, 4, 4], [5, 1, 1, 1]],
    ['only special failures', 'count(=1) = dice', [1, 1, 1, 1], [1, 1, 1, 2]],
    ['more than the successes', 'count(=1) > total', [1, 1, 5, 2], [1, 5, 2, 2]],
    ['as many as the successes', 'count(=1) >= total and count(=1) > 0', [1, 5, 2, 2], [1, 5, 5, 2]],
    ['a complication and no success', 'count(=1) * 2 > dice and total = 0', [1, 1, 1, 4], [1, 1, 1, 5]],
  ]],
  ['pool critical failure', `${POOL} vs 2`, 'fumble', [
    ['a complication and a failure', 'count(=1) > 0 and margin < 0', [1, 5, 2, 2], [1, 5, 5, 2]],
  ]],
  ['pool critical success', POOL, 'critical', [
    ['enough successes', 'total >= 3', [5, 5, 5, 1], [6, 6, 4, 4]],
    ['only successes', 'total = dice', [5, 5, 5, 5], [6, 6, 6, 4]],
    ['only the highest face', 'count(=6) = dice', [6, 6, 6, 6], [6, 6, 6, 5]],
    ['any highest face', 'highest = 6', [6, 1, 1, 1], [5, 5, 5, 5]],
    ['any critical face', 'count(=4) + count(=6) > 0', [4, 1, 1, 1], [5, 5, 3, 3]],
  ]],
];

describe.each(OPTION_GROUPS)('%s on %s', (_rule, formula, kind, cases) => {
  test.each(cases)('%s is "%s"', (_name, condition, matching, nonMatching) => {
    const rules = parseRules(`${kind} when ${condition}: Matched`);
    const expected = kind === 'note' ? { notes: ['Matched'] } : { grade: kind, label: 'Matched' };
    expect(evaluateOutcome(rollFormula(formula, matching), rules)).toMatchObject(expected);
    expect(evaluateOutcome(rollFormula(formula, nonMatching), rules)).toMatchObject({
      grade: null,
      notes: [],
    });
  });
});

test.each([
  ['1d100 vs <=50', 46, 'Success 1'],
  ['1d100 vs <=50', 45, 'Success 2'],
  ['1d100 vs <=50', 60, 'Failure 3'],
  ['1d100 vs 50', 60, 'Success 3'],
])('degrees with a step of 5: %s on %d is "%s"', (formula, dieValue, expected) => {
  const rules = parseRules(
    'success when margin >= 0: Success {margin / 5 + 1}',
    'failure: Failure {-margin / 5 + 1}',
  );
  expect(evaluateOutcome(rollFormula(formula, [dieValue]), rules).label).toBe(expected);
});
