import fc from 'fast-check';

import { computeOutcomeOdds, evaluateOutcome, isSuccessGrade } from '@/core';
import { getRuleSet } from '@/core/outcomes/ruleSets';
import { enumerateRolls } from '@test/enumerateRolls';
import referenceCases from '@test/fixtures/outcomeRules.json';
import { parsePool } from '@test/parsePool';
import { parseRules } from '@test/parseRules';
import { PROPERTY_OPTIONS } from '@test/poolArbitraries';
import { SMALL_FORMULA_ARBITRARY } from '@test/smallFormulaArbitrary';

import { getProbability } from '../queries';
import { tryComputeOutcomeOdds } from './computeOutcomeOdds';

async function computeOdds(formula: string, ...lines: string[]) {
  const odds = await computeOutcomeOdds(parsePool(formula), parseRules(...lines));
  if (!odds) throw new Error(`formula ${formula} exceeds the work limit`);
  return odds;
}

function expectCloseValues(actual: readonly number[], expected: readonly number[]) {
  expect(actual).toEqual(expected.map((value): unknown => expect.closeTo(value, 10)));
}

test.each(referenceCases)('$name matches exact arithmetic', async (referenceCase) => {
  const { formula, rules, expectedMean, expectedProbabilities } = referenceCase;
  const { distribution, ruleProbabilities } = await computeOdds(formula, ...rules);
  expectCloseValues(
    [distribution.mean, ...ruleProbabilities],
    [expectedMean, ...expectedProbabilities],
  );
});

/** The label of each labelled line in `lines` starts with its index among those lines. */
async function expectEnumeratedOdds(formula: string, lines: string[]) {
  const rules = parseRules(...lines);
  const expectedProbabilities = rules.filter((rule) => rule.kind !== 'add').map(() => 0);
  const expectedTotals = new Map<number, number>();
  let expectedSuccessProbability = 0;
  enumerateRolls(parsePool(formula), (result, probability) => {
    const { total, grade, label, notes } = evaluateOutcome(result, rules);
    for (const text of [label ?? '', ...notes]) {
      if (/^\d/.test(text)) expectedProbabilities[parseInt(text, 10)] += probability;
    }
    if (isSuccessGrade(grade)) expectedSuccessProbability += probability;
    expectedTotals.set(total, (expectedTotals.get(total) ?? 0) + probability);
  });

  const { ruleProbabilities, successProbability, distribution } = await computeOdds(
    formula,
    ...lines,
  );
  expectCloseValues(
    [successProbability, ...ruleProbabilities],
    [expectedSuccessProbability, ...expectedProbabilities],
  );
  expectCloseValues(
    Array.from(expectedTotals.keys(), (min) => getProbability(distribution, { min, max: min })),
    [...expectedTotals.values()],
  );
}

test('generated formulas and rules match the enumeration', async () => {
  const metric = fc
    .tuple(
      fc.constantFrom(
        ...'total# total# dice# matches# highest# lowest# count#(=1) count#(>=3)'.split(' '),
      ),
      fc.constantFrom('', '', '[A]', '[b]'),
    )
    .map(([template, label]) => template.replace('#', label));
  const operand = fc.oneof(metric, metric, fc.constantFrom('margin', 'target', 'natural'));
  const joinWords = (...parts: fc.Arbitrary<string | number>[]) =>
    fc.tuple(...parts).map((words) => words.join(' '));
  const expression = fc.oneof(
    operand,
    operand,
    joinWords(operand, fc.constantFrom('+', '-', '*', '/'), operand),
  );
  const operator = fc.constantFrom('=', '!=', '<', '<=', '>', '>=');
  const comparison = joinWords(expression, operator, fc.oneof(fc.nat(4), fc.nat(4), expression));
  const line = fc.tuple(
    fc.constantFrom('success', 'failure', 'note'),
    fc.oneof(comparison, comparison, joinWords(comparison, fc.constant('and'), comparison)),
    fc.oneof({ arbitrary: fc.constant('0'), weight: 4 }, expression),
  );
  const lines = fc
    .tuple(fc.array(line, { maxLength: 3 }), fc.array(expression, { maxLength: 1 }))
    .map(([labelled, amounts]) => [
      ...labelled.map(
        ([kind, condition, value], index) => `${kind} when ${condition}: ${index} {${value}}`,
      ),
      ...amounts.map((amount) => `add: ${amount}`),
    ]);
  const property = fc.asyncProperty(SMALL_FORMULA_ARBITRARY, lines, expectEnumeratedOdds);
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 300 });
});

test('an impossible outcome is exactly 0, a certain one 1, and a rare one neither', async () => {
  const computeSuccess = async (formula: string) => (await computeOdds(formula)).successProbability;
  expect(await computeSuccess('3d6 vs 19')).toBe(0);
  expect(await computeSuccess('3d6 vs 3')).toBe(1);
  expect(await computeSuccess('100d100 vs 9999')).toBeGreaterThan(0);
  expect(await computeSuccess('100d100 vs 101')).toBeLessThan(1);
});

test('a metric that no rule names costs nothing', async () => {
  // The birthday problem.
  const { ruleProbabilities } = await computeOdds('23d365', getRuleSet('doubles').text);
  expectCloseValues(ruleProbabilities, [0.5072972343239854]);
  const opposed = await computeOdds('50d100 vs 50d100', 'note when margin = 0: Tie');
  expectCloseValues([opposed.successProbability], [0.5 + opposed.ruleProbabilities[0] / 2]);
});

test.each([
  ['3d1000 vs 3d1000', 'success when total * 2 > target: Hit'],
  ['100d6>=5! vs 30', getRuleSet('glitchPool').text],
  ['100d20 vs 1000', getRuleSet('doubles').text],
  ['30d6![light] + 30d6![dark] + 30d6! vs 300', getRuleSet('lightAndDark').text],
])('refuses %s within a fifth of the work limit', (formula, rulesText) => {
  expect(tryComputeOutcomeOdds(parsePool(formula), parseRules(rulesText), 10_000_000)).toBeNull();
});
