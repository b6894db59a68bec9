import fc from 'fast-check';

import { findPoolFault, formatBreakdown, formatFormula, parseNotation, rollPool } from '@/core';
import { createPoolArbitrary, PROPERTY_OPTIONS } from '@test/poolArbitraries';
import { SeededRandomSource } from '@test/randomSources';

const FUZZ_CASE_COUNT = 50_000;
const FRAGMENTS = [
  ...'0 1 2 6 20 100 99999999999999999999 d D d6 4d6 2d10 d% dF + - − ( ) x × k kh kl dh dl'.split(
    ' ',
  ),
  ...'r ro rr min ! !! f = < > <= >= ≥ adv dis /r * / . ６ 🎲 \u200b \u00a0 constructor'.split(' '),
  ' ',
];

/** Computes a total from the text of a breakdown alone, independently of the roller. */
function sumBreakdown(breakdown: string): number {
  const matchesCondition = (value: number, condition: RegExpExecArray | null) =>
    condition !== null &&
    (condition[1] === '<=' || value >= Number(condition[2])) &&
    (condition[1] === '>=' || value <= Number(condition[2]));

  const modifier = /\] ([+-]) (\d+)(?: \(\w+\))? =/.exec(breakdown);
  let total = modifier ? Number(modifier[1] + modifier[2]) : 0;
  for (const [, sign, rules, list] of breakdown.matchAll(/(- ?)?\d+d(?:F|\d+)(\S*) \[(.*?)\]/g)) {
    const success = /^([<>]?=)(\d+)/.exec(rules);
    const failure = /f([<>]?=)(\d+)/.exec(rules);
    for (const die of list.split(', ').filter((text) => !text.startsWith('~~'))) {
      const faces = die.replace(/!|\d+→/g, '').split('+');
      let score = faces.reduce((sum, face) => sum + Number(face), 0);
      if (success) {
        score = matchesCondition(score, success) ? 1 : -Number(matchesCondition(score, failure));
      }
      total += sign ? -score : score;
    }
  }
  return total;
}

function isCanonicalFormula(text: string): boolean {
  const result = parseNotation(text);
  return result.ok && formatFormula(result.pool) === text;
}

function hasConsistentResult(text: string): boolean {
  const result = parseNotation(text);
  if (result.ok)
    return !findPoolFault(result.pool) && isCanonicalFormula(formatFormula(result.pool));
  const { message, startIndex, endIndex, suggestions } = result.error;
  const isRangeValid =
    startIndex >= 0 && endIndex <= text.length && (startIndex < endIndex || !text);
  const isMessageReadable = !/<integer>|<end>|undefined|NaN|Infinity|“”/.test(message);
  return isRangeValid && isMessageReadable && suggestions.every(isCanonicalFormula);
}

describe('valid pools', () => {
  it('parse from their formula unchanged', () => {
    fc.assert(
      fc.property(createPoolArbitrary(), (pool) => {
        expect(parseNotation(formatFormula(pool))).toEqual({ ok: true, pool });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('roll a total that equals what the breakdown shows', () => {
    fc.assert(
      fc.property(createPoolArbitrary({ maxSides: 20 }), fc.integer(), (pool, seed) => {
        const result = rollPool(pool, new SeededRandomSource(seed));
        expect(sumBreakdown(formatBreakdown(result))).toBe(result.total);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('any text gives a valid pool or a well-formed error', () => {
  const random = new SeededRandomSource(PROPERTY_OPTIONS.seed);
  const drawIndex = (length: number) => random.drawUint32() % length;
  const drawFragment = () =>
    drawIndex(10) === 0
      ? String.fromCharCode(drawIndex(drawIndex(2) === 0 ? 0x80 : 0x10000))
      : FRAGMENTS[drawIndex(FRAGMENTS.length)];

  it('for arbitrary strings', () => {
    const texts = Array.from({ length: FUZZ_CASE_COUNT }, () =>
      Array.from({ length: drawIndex(10) }, drawFragment).join(''),
    );
    expect(texts.find((text) => !hasConsistentResult(text))).toBeUndefined();
  });

  it('for mutated formulas', () => {
    const pools = fc.sample(
      createPoolArbitrary({ maxSides: 20, maxGroupCount: 3 }),
      PROPERTY_OPTIONS,
    );
    const mutateText = (text: string) => {
      const index = drawIndex(text.length + 1);
      const insertion = drawIndex(3) === 0 ? '' : drawFragment();
      return text.slice(0, index) + insertion + text.slice(index + drawIndex(3));
    };
    const texts = Array.from({ length: FUZZ_CASE_COUNT }, (_, index) =>
      mutateText(mutateText(formatFormula(pools[index % pools.length]))),
    );
    expect(texts.find((text) => !hasConsistentResult(text))).toBeUndefined();
  });
});
