import fc from 'fast-check';

import {
  computeTotalBounds,
  createRollRecord,
  findPoolError,
  formatFormula,
  isIntegerInRange,
  isRecordReplayable,
  parseNotation,
  replayRecord,
  rollPool,
} from '@/core';
import { parsePool } from '@test/parsePool';
import {
  createExpressionPoolArbitrary,
  createPoolArbitrary,
  PROPERTY_OPTIONS,
} from '@test/poolArbitraries';
import { SeededRandomSource } from '@test/randomSources';

const FUZZ_CASE_COUNT = 20_000;
const FRAGMENTS = [
  ...'0 1 2 6 20 100 99999999999999999999 d D d6 4d6 2d10 d% dF + - − ( ) x × k kh kl dh dl'.split(
    ' ',
  ),
  ...'r ro rr min ! !! f = < > <= >= ≥ adv dis /r * / . ６ 🎲 \u200b \u00a0 constructor'.split(' '),
  ...'{ } , [ ] [fire] vs ds !o ÷ floor @ @str -L h % .5 ,000'.split(' '),
  ' ',
];
const OPTIONS = { variables: { str: 2 } };

function isCanonicalFormula(text: string): boolean {
  const result = parseNotation(text, OPTIONS);
  return result.ok && (text.includes('@') || formatFormula(result.pool) === text);
}

function hasConsistentResult(text: string): boolean {
  const result = parseNotation(text, OPTIONS);
  if (result.ok)
    return !findPoolError(result.pool) && isCanonicalFormula(formatFormula(result.pool));
  const { message, startIndex, endIndex, suggestions } = result.error;
  const isRangeValid =
    startIndex >= 0 && endIndex <= text.length && (startIndex < endIndex || !text);
  const isMessageReadable = !/<integer>|<end>|undefined|NaN|Infinity|“”/.test(message);
  return isRangeValid && isMessageReadable && suggestions.every(isCanonicalFormula);
}

describe.each([
  ['sums of groups', createPoolArbitrary()],
  ['expressions', createExpressionPoolArbitrary()],
])('valid %s', (_kind, poolArbitrary) => {
  it('parse from their formula unchanged', () => {
    fc.assert(
      fc.property(poolArbitrary, (pool) => {
        expect(parsePool(formatFormula(pool))).toEqual(pool);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('roll a total in their range, which their record replays', () => {
    fc.assert(
      fc.property(poolArbitrary, fc.integer(), (pool, seed) => {
        const result = rollPool({ ...pool, repeatCount: undefined }, new SeededRandomSource(seed));
        const { min, max } = computeTotalBounds(pool);
        expect(isIntegerInRange(result.total, min, max)).toBe(true);
        const record = createRollRecord(result, { id: 'id', createdAt: '2027-01-01' });
        expect(replayRecord(record)).toEqual(result);
        expect(isRecordReplayable(record)).toBe(true);
        expect(isRecordReplayable({ ...record, total: record.total + 1 })).toBe(false);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 200 },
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
    const pools = fc.sample(createExpressionPoolArbitrary({ maxGroupCount: 3 }), PROPERTY_OPTIONS);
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
