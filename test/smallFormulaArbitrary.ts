import fc from 'fast-check';

import { parseNotation } from '@/core';

import { countRolls } from './enumerateRolls';

const concatenate = (...parts: (fc.Arbitrary<string> | string)[]) =>
  fc
    .tuple(...parts.map((part) => (typeof part === 'string' ? fc.constant(part) : part)))
    .map((texts) => texts.join(''));

const label = fc.constantFrom('', '', '[a]', '[B]');
const selection = fc.constantFrom('kh1', 'kl1', 'kh2', 'dl1', 'dh1', 'dh1dl1');
const dice = concatenate(
  fc.constantFrom('1d2', '1d3', '1d4', '2d2', '2d3', '3d2', '3d3', '2d4'),
  fc.constantFrom('', '', '', '', '!o', '!', '!!', 'ro=1', 'rr=2', 'min2'),
);
const group = fc.oneof(
  { arbitrary: dice, weight: 3 },
  concatenate(dice, selection),
  fc.constantFrom('2dF', '3d3>=2', '2d4>=3ds=4f=1', '2d3>=3!o', '3d3>=2kh2'),
);

const { sum } = fc.letrec<{ sum: string; term: string }>((tie) => ({
  term: concatenate(
    fc.oneof(
      { maxDepth: 2, depthIdentifier: 'term' },
      { arbitrary: group, weight: 3 },
      fc.constant('2'),
      concatenate('{', dice, label, ' + ', dice, label, '}', selection),
      concatenate('{', tie('sum'), ', ', tie('term'), '}', selection),
      concatenate('{', tie('term'), ', 1d3', label, ', ', tie('term'), '}', selection),
      concatenate('(', tie('sum'), ')'),
    ),
    label,
    fc.constantFrom('', '', '', ' * 3', ' / 2'),
  ),
  sum: fc.oneof(tie('term'), concatenate(tie('term'), fc.constantFrom(' + ', ' - '), tie('term'))),
}));

const target = concatenate(fc.constantFrom(' vs ', ' vs <='), fc.oneof(fc.constant('4'), sum));

/** Valid formulas of every form with at most 2,000 distinct rolls. Their labels are `a` and `B`. */
export const SMALL_FORMULA_ARBITRARY = concatenate(
  sum,
  fc.oneof(fc.constant(''), target, target),
).filter((formula) => {
  const parsed = parseNotation(formula);
  return parsed.ok && countRolls(parsed.pool) <= 2000;
});
