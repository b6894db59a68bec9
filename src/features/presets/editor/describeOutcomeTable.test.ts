import { computePlannedRange, parseOutcomeTable } from '@/core';
import { parsePool } from '@test/parsePool';

import { describeOutcomeTable } from './describeOutcomeTable';

test.each([
  ['1d100', '1-40 A\n61-100 B\n150 C', "3 outcomes. 41–60 has no outcome. 150 can't be rolled."],
  ['1d20 + 5', '15+ Hit', '1 outcome.'],
  ['1d20 adv', '21+ Hit', "1 outcome. 21+ can't be rolled."],
  ['2d6', '10+ Success\n7-9 Partial\n6- Miss', '3 outcomes.'],
  ['1d6', '4-5 B\n2 A', '2 outcomes. 1, 3 and 6 have no outcome.'],
  ['1d6!', '1-9 A\n10+ B', '2 outcomes.'],
  ['1dF', 'A\nB\nC\nD', "4 outcomes, numbered from -1. 2 can't be rolled."],
  ['4d6kh3', 'A\nB', '2 outcomes, numbered from 3. 5–18 has no outcome.'],
])('describes %s with the table %j', (formula, text, expectedHint) => {
  const totalRange = computePlannedRange(parsePool(formula));
  const table = parseOutcomeTable(text, totalRange.min);
  expect(describeOutcomeTable(table, totalRange)).toBe(expectedHint);
});
