import { parseNotation } from '@/core';

const formatLongSet = (constantCount: number) => `{d6${',1'.repeat(constantCount)}}kh1`;
/** The canonical text has one more pair of parentheses, for the label. */
const formatNestedSum = (depth: number) => `${'('.repeat(depth)}d6*2[a]${'+1)/2'.repeat(depth)}`;

it.each([
  ['length-limit', formatLongSet(164), formatLongSet(165)],
  ['depth-limit', formatNestedSum(7), formatNestedSum(8)],
])('reports %s when only the canonical text exceeds it', (code, validText, invalidText) => {
  expect(parseNotation(validText).ok).toBe(true);
  expect(parseNotation(invalidText)).toMatchObject({ error: { code } });
});
