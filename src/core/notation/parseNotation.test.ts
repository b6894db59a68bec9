import {
  formatFormula,
  parseNotation,
  rollPool,
  splitRepeatPrefix,
  type NotationErrorCode,
} from '@/core';
import cases from '@test/fixtures/notation.json';
import { parsePool } from '@test/parsePool';
import { ScriptedRandomSource } from '@test/randomSources';

function parseError(text: string) {
  const result = parseNotation(text);
  if (result.ok) throw new Error(`expected an error, got the pool ${formatFormula(result.pool)}`);
  return {
    ...result.error,
    markedText: text.slice(result.error.startIndex, result.error.endIndex),
  };
}

describe('reference cases', () => {
  it.each(cases.filter(({ expectsError }) => !expectsError))(
    'parses $text',
    ({ text, expectedFormula }) => {
      expect(formatFormula(parsePool(text))).toBe(expectedFormula);
    },
  );

  it.each(cases.filter(({ scriptedValues }) => scriptedValues))(
    'rolls $text',
    ({ text, scriptedValues = [], expectedTotal }) => {
      const random = new ScriptedRandomSource(scriptedValues);
      expect(rollPool(parsePool(text), random).total).toBe(expectedTotal);
      expect(random.remainingValues).toEqual([]);
    },
  );

  it.each(cases.filter(({ expectsError }) => expectsError))(
    'refuses $text',
    ({ text, expectedSuggestions }) => {
      expect(parseError(text).suggestions).toEqual(expectedSuggestions ?? expect.any(Array));
    },
  );
});

describe('accepted text', () => {
  describe.each(
    Object.entries({
      'letter case': [
        ['4D6KH3', '4d6kh3'],
        ['/ROLL 3X 4DF', '3x 4dF'],
        ['D20 Advantage', '1d20 (adv)'],
      ],
      whitespace: [
        ['\t2 d 6\n+\r\n( 1 d % - d f ) ', '2d6 + 1d100 - 1dF'],
        ['4d6 kh3', '4d6kh3'],
        ['4d6 kh 3', '4d6kh3'],
        ['4d6 d1', '4d6dl1'],
        ['10d10 >= 8 f 1 ro <= 2 min 2 !', '10d10>=8f=1ro<=2min2!'],
        ['6 x d6', '6x 1d6'],
        ['6xd6', '6x 1d6'],
        ['/rd20+5dis', '1d20 + 5 (dis)'],
        ['d20 + 5 dis', '1d20 + 5 (dis)'],
        ['d20 ( disadvantage ) ', '1d20 (dis)'],
      ],
      'phone and chat characters': [
        ['2d6\u00a0+\u202f3\u3000', '2d6 + 3'],
        ['\ufeff\u200e1\u200b0d6\u2069', '10d6'],
        ['４Ｄ６ｋｈ３＋（２）', '4d6kh3 + 2'],
        ['10d10≥8f≤2', '10d10>=8f<=2'],
        ['6× 3d6', '6x 3d6'],
        ['1d20 – 1 — 1 − 1 － 1', '1d20 - 4'],
        ['2d6‼\ufe0f➕1', '2d6!! + 1'],
      ],
      signs: [
        ['+2 - d4', '-1d4 + 2'],
        ['1d20 - (1d4 - (2 - 1d6))', '1d20 - 1d4 - 1d6 + 2'],
        ['1d6 - -2', '1d6 + 2'],
        ['1d6 - 0', '1d6'],
      ],
      merging: [
        ['d6 + d8 + d6 - d6', '2d6 + 1d8 - 1d6'],
        ['2d6! + 2d6!', '2d6! + 2d6!'],
        ['dF + d3 + dF', '2dF + 1d3'],
        ['d2+d3+d4+d5+d6+d7+d8+d9+d2', '2d2 + 1d3 + 1d4 + 1d5 + 1d6 + 1d7 + 1d8 + 1d9'],
        ['1d6 + 5000 - 4001', '1d6 + 999'],
      ],
      'rule order and defaults': [
        ['5d6dldh', '5d6dh1dl1'],
        ['5d6kl>=4', '5d6>=4kl1'],
        ['5d10f1!>=9>=8rr1', '5d10>=8f=1rr=1!>=9'],
        ['3d6!>=6', '3d6!'],
        ['1d6>=126!!', '1d6>=126!!'],
      ],
      limits: [
        ['1x 100d1000 - 999', '100d1000 - 999'],
        ['20x 5d2', '20x 5d2'],
        ['((((((((d6))))))))', '1d6'],
        ['d6'.padEnd(500), '1d6'],
      ],
    }),
  )('%s', (_kind, examples) => {
    it.each(examples)('reads %j as %s', (text, expectedFormula) => {
      expect(parsePool(text)).toStrictEqual(parsePool(expectedFormula));
      expect(formatFormula(parsePool(text))).toBe(expectedFormula);
    });
  });
});

it('parses the longest canonical formula', () => {
  const group = '-12d1000<=99999f<=99999ro<=99999min499!!>=999dh10dl1';
  const pool = parsePool(`${group.repeat(8)}-999`);
  expect(parsePool(formatFormula(pool))).toEqual(pool);
});

describe('refused text', () => {
  it.each<[text: string, markedText: string, suggestions: string[]]>([
    ['3d6<3', '<3', ['3d6<=3', '3d6<=2']],
    ['3d6>6', '>6', ['3d6>=6']],
    ['3d6=>5', '=>5', ['3d6>=5']],
    ['2x 3d6!>5 + 1', '>5', ['2x 3d6!>=5 + 1', '2x 3d6! + 1']],
    ['5d10>=8f<2', '<2', ['5d10>=8f<=2', '5d10>=8f<=1']],
    ['2d6r<2', '<2', ['2d6ro<=2', '2d6rr<=2', '2d6ro<=1', '2d6rr<=1']],
    ['2d6r<=4', 'r<=4', ['2d6ro<=4']],
    ['4d6d1ro1', 'd1ro1', ['4d6ro=1dl1']],
    ['4d6!kh3>=5min2', 'kh3>=5min2', ['4d6>=5min2!kh3']],
    ['8d6 d4', 'd4', ['8d6dl4', '8d6 + 1d4']],
    ['2d6 d8', 'd8', ['2d6 + 1d8']],
    ['2d6 d%', 'd%', ['2d6 + 1d100']],
    ['5d6dh 1d2', '1d2', ['5d6dh1 + 1d2']],
    ['12d6! >=5', '! >=5', ['12d6!>=5', '12d6>=5!']],
    ['2x d4 + d20 - 1 (dis)', '(dis)', ['2x 1d4 + 2d20kl1 - 1']],
    ['20d6>=3>=4', '>=4', ['20d6>=4']],
    ['20d6>=3>=4>=5', '>=4', ['20d6>=5']],
    ['2x 20d6>=3ro1>=4 + 2d8>=3', '>=4', ['2x 20d6>=4ro=1 + 2d8>=3']],
    ['4d6ro1kh3rr2', 'rr2', ['4d6rr=2kh3']],
    ['4d6kh3k2', 'k2', ['4d6kh2']],
    ['6d6ro1!ro2>=5', 'ro2', ['6d6ro=2!>=5', '6d6>=5ro=2!']],
    ['20d6>=3>=7', '>=7', []],
    ['40d6 4+', '4+', ['40d6>=4']],
    ['40d6 4+ ro1', '4+', ['40d6>=4ro=1']],
    ['20d6 3+ + 10d6 4+', '3+', ['20d6>=3 + 10d6>=4']],
    ['2d6 4+1', '4', ['2d6 + 5']],
    ['2d6 4 + d8', '4', ['2d6 + 1d8 + 4']],
    ['40d6>=4+', '+', ['40d6>=4']],
    ['40d6≥4 + ', '+', ['40d6>=4']],
    ['40d6>=4+ro1', '+', ['40d6>=4ro=1']],
    ['40d6>=4-', '-', []],
    ['40d6<=4+', '+', []],
    ['10d10!10', '!10', ['10d10!']],
    ['10d10!!9 + 1', '!!9', ['10d10!!>=9 + 1']],
    ['10d10!<=9', '!<=9', []],
    ['4d6 x6', 'x6', ['6x 4d6']],
    ['/r 4d6kh3+1 × 6 ', '× 6', ['6x 4d6kh3 + 1']],
    ['4d6 6x', '6x', ['6x 4d6']],
    ['4d6 x100', 'x100', []],
    ['2d6 x2 + 3', 'x', []],
    ['2d20 adv', 'adv', []],
    ['-1d20 adv', 'adv', []],
    ['1d20 + 99d6 adv', 'adv', []],
  ])('offers each valid reading of %s', (text, markedText, suggestions) => {
    expect(parseError(text)).toMatchObject({ markedText, suggestions });
  });

  it.each<[text: string, code: NotationErrorCode, markedText: string, cause: string]>([
    ['2d6!kh3', 'impossible-rule', 'kh3', 'keep 3'],
    ['2d6kh0', 'impossible-rule', 'kh0', 'at least 1'],
    ['4d6kh3dl1', 'impossible-rule', 'dl1', 'keep'],
    ['4d6kh3k2', 'impossible-rule', 'k2', 'repeats'],
    ['3d6!!!', 'impossible-rule', '!', 'repeats'],
    ['5d10f1', 'impossible-rule', 'f1', 'success'],
    ['1d6>=127!!', 'impossible-rule', '>=127', 'success'],
    ['1d20min0', 'impossible-rule', 'min0', 'minimum'],
    ['1d6rr<=4', 'impossible-rule', 'rr<=4', 'half'],
    ['1d6ro1!>=4', 'impossible-rule', '!>=4', 'half'],
    ['1d6min6!', 'impossible-rule', '!', 'half'],
    ['2d6<=100000', 'impossible-rule', '<=100000', 'too large'],
    ['4dFkh1', 'fudge-rules', '4dFkh1', 'dF'],
    ['1d6 + 0d6', 'count-range', '0d6', 'at least 1'],
    ['60d6 + 41d6', 'dice-limit', '60d6 + 41d6', '101'],
    ['d2+d2+d3+d4+d5+d6+d7+d8+d9+d12+d2', 'group-limit', 'd12', '8 groups'],
    ['21x d6', 'repeat-range', '21x', '20'],
    ['0x d6', 'repeat-range', '0x', '20'],
    ['d6 + 500 + 500', 'modifier-range', '500 + 500', '999'],
    ['(((((((((d6)))))))))', 'depth-limit', '(', '8 deep'],
    ['d6'.padEnd(500) + '+1', 'length-limit', '+1', '500'],
    ['/r', 'no-dice', '/r', 'one die'],
    ['8d6/2', 'unsupported', '/', 'Dividing'],
    ['4d6 x6', 'unsupported', 'x6', 'repeat'],
    ['40d6 4+', 'malformed', '4+', '“>=4”'],
    ['40d6>=4+', 'incomplete', '+', 'already means 4 or more'],
    ['1d20 + 5 >= 15', 'unsupported', '>= 15', 'compared'],
    ['(2d6 + 1d8)kh1', 'unsupported', 'kh', 'right after'],
    ['adv d20', 'unsupported', 'adv', 'end'],
    ['3d6!6', 'unsupported', '!6', '“!6”'],
    ['3d6!=6', 'unsupported', '!=6', '“!=6”'],
    ['2d6 fire', 'malformed', 'fire', '“fire”'],
    ['2d6 + 3 damage', 'malformed', 'damage', '“damage”'],
    ['1d6²', 'malformed', '²', '“²”'],
    ['1d6 🎲', 'malformed', '🎲', '“🎲”'],
    ['2d6 ++ 3', 'malformed', '+', 'after “+”'],
    ['2d6)', 'malformed', ')', '“)”'],
    ['2d', 'incomplete', '2d', 'sides'],
    ['2d6ro<=', 'incomplete', '<=', 'a number'],
    ['(2d6 + 1', 'incomplete', '(', '“)”'],
    ['d20 (adv', 'incomplete', '(', '“)”'],
  ])('names the cause in %s', (text, code, markedText, cause) => {
    const error = parseError(text);
    expect(error).toMatchObject({ code, markedText });
    expect(error.message).toContain(cause);
  });

  it('refuses constants that cancel only after rounding', () => {
    expect(parseError('d6 + 90071992547409921 - 90071992547409920').code).toBe('modifier-range');
  });

  it('indexes the original text when normalization changes its length', () => {
    expect(parseError('\u200b5d10≥8 + 2D6\u200bＫＨ３ + 1').markedText).toBe('ＫＨ３');
    expect(parseError('2d6≥7').markedText).toBe('≥7');
  });

  it('bounds the suggestions of a text with many ambiguities', () => {
    const { suggestions } = parseError(Array(8).fill('5d10>7f<3r<3!>9').join('+'));
    expect(suggestions.length).toBeGreaterThan(1);
    expect(suggestions.length).toBeLessThan(64);
  });
});

describe('splitRepeatPrefix', () => {
  it.each([
    ['4d6', 1, '4d6'],
    ['6x 4d', 6, '4d'],
    ['/r ６× 2d6≥5', 6, '2d6≥5'],
    ['', 1, ''],
  ])('splits %j', (text, repeatCount, body) => {
    expect(splitRepeatPrefix(text)).toEqual({ repeatCount, body });
  });
});
