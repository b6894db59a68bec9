import fc from 'fast-check';

import { evaluateOutcome, mapRuleExpressions, parseOutcomeRules } from '@/core';
import { parseRules } from '@test/parseRules';
import { rollFormula } from '@test/rollFormula';

import { BUILT_IN_RULE_SETS } from './ruleSets';

test.each([
  ['  SUCCESS When Total>=10 :Hit\r\n\n', 'success when total >= 10: Hit'],
  ['success if total ≥ １０：Hit', 'success when total >= 10: Hit'],
  ['fumble when margin =< −10 && dice == 2: X', 'fumble when margin <= -10 and dice = 2: X'],
  ['add: count(6) × 4 ÷ 2', 'add: ((count(=6) * 4) / 2)'],
  ['note when count [ a: b ] (≠1) <> 0: A: B', 'note when count[a: b](!=1) != 0: A: B'],
])('%j parses like %j', (text, expectedText) => {
  expect(parseRules(text)).toEqual(parseRules(expectedText));
});

test('variables resolve in any letter case, also in a count and in a label', () => {
  const text = 'success when count(>=@Skill) > -@edge: Hit {@EDGE} @home';
  expect(parseOutcomeRules(text, { variables: { skill: 5, Edge: 2 } })).toEqual({
    ok: true,
    rules: parseRules('success when count(>=5) > -2: Hit {2} @home'),
  });
});

test.each([
  ['win when total > 1: Hit', 'unknown-grade', 'not “win”'],
  ['success when totl > 1: Hit', 'unknown-metric', 'not “totl”'],
  ['success when total > @constructor: Hit', 'unknown-variable', '@constructor'],
  ['success when total > 1 Hit', 'malformed', 'colon'],
  ['success when total > 1:', 'malformed', 'words to show'],
  ['success total > 1: Hit', 'malformed', '“when”'],
  ['success when total: Hit', 'malformed', 'a comparison'],
  ['success when total >: Hit', 'malformed', 'after “>”'],
  ['success when 7 <= total <= 9: Hit', 'malformed', '“and”'],
  ['critical when natural = 19–20: Hit', 'malformed', '>= 19 and with <= 20'],
  ['success when count(5-6) > 1: Hit', 'malformed', '“5-6” would subtract'],
  ['success when total <= Str: Hit', 'unknown-metric', 'as @str'],
  ['success when total = 1 or total = 2: Hit', 'malformed', 'one line for each'],
  ['success when (total > 1: Hit', 'malformed', 'closing parenthesis'],
  ['success when total > 1.5: Hit', 'malformed', 'whole number'],
  ['success when total > 12345678: Hit', 'malformed', '7 digits'],
  ['success when count > 1: Hit', 'malformed', 'count(=1)'],
  ['success when count(>total) > 1: Hit', 'malformed', 'fixed number'],
  ['success when margin[fire] > 1: Hit', 'malformed', 'takes no'],
  ['success when total[ > 1: Hit', 'malformed', 'between [ and ]'],
  ['success: Hit by {margin', 'malformed', 'pairs'],
  ['note: Always', 'malformed', '“when”'],
  ['add when total > 1: 2', 'malformed', 'colon after “add”'],
  [`success: ${'x'.repeat(121)}`, 'length-limit', '120'],
  [`add: ${'('.repeat(100_000)}`, 'length-limit', '400'],
])('refuses line %# with its number and cause', (line, code, expectedText) => {
  const parsed = parseOutcomeRules(`failure when total < 0: Miss\n\n${line}`, {
    variables: { str: 3 },
  });
  expect(parsed).toMatchObject({ ok: false, error: { code, lineNumber: 3 } });
  const message = parsed.ok ? '' : parsed.error.message;
  expect(message).toMatch(/^Line 3: /);
  expect(message).toContain(expectedText);
});

test('accepts 32 rules and refuses the 33rd', () => {
  expect(parseRules('add: 1\n\n'.repeat(32))).toHaveLength(32);
  expect(parseOutcomeRules('add: 1\n'.repeat(33))).toMatchObject({
    error: { code: 'line-limit', lineNumber: 33 },
  });
});

test('mapRuleExpressions leaves label text unchanged', () => {
  const text = 'add: @a\nsuccess when total > @a: Ask @a for {@a}';
  expect(mapRuleExpressions(text, (part) => part.replace('@a', '@b'))).toBe(
    'add: @b\nsuccess when total > @b: Ask @a for {@b}',
  );
});

test('5,000 random texts parse and evaluate, or name one of their lines', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      ...'success note add when and : : ( ) [ ] { } @ @a + - * / = != < >= 0 7 9999999'.split(' '),
      ...['total', 'margin', 'highest[x]', 'count(=1)', 'matches', '\n', ' ', ''],
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const randomText = fc.array(fragment, { maxLength: 12 }).map((parts) => parts.join(' '));
  const mutatedText = fc
    .tuple(fc.constantFrom(...BUILT_IN_RULE_SETS), fc.nat(), fc.nat(4), fragment)
    .map(([{ text }, offset, deleteCount, insertion]) => {
      const index = offset % text.length;
      return text.slice(0, index) + insertion + text.slice(index + deleteCount);
    });
  const result = rollFormula('2d6', [3, 4]);
  const property = fc.property(fc.oneof(randomText, mutatedText), (text) => {
    const parsed = parseOutcomeRules(text, { variables: { a: 0 } });
    if (parsed.ok) return Number.isInteger(evaluateOutcome(result, parsed.rules).total);
    const { lineNumber, message } = parsed.error;
    const line = text.split(/\r\n|[\n\r\u2028\u2029]/)[lineNumber - 1];
    return line.trim() !== '' && message.startsWith(`Line ${lineNumber}: `);
  });
  fc.assert(property, { seed: 2027, numRuns: 5000 });
});
