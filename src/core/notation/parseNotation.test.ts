import {
  formatFormula,
  formatNotation,
  listVariableNames,
  parseNotation,
  renameVariable,
  splitRepeatPrefix,
  type NotationErrorCode,
} from '@/core';
import { parsePool } from '@test/parsePool';

function parseError(text: string) {
  const result = parseNotation(text);
  if (result.ok) throw new Error(`expected an error, got the pool ${formatFormula(result.pool)}`);
  return {
    ...result.error,
    markedText: text.slice(result.error.startIndex, result.error.endIndex),
  };
}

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
      labels: [
        ['1d6[Fire] + 1d6［ fire ］ + 1d6', '2d6[Fire] + 1d6'],
        ['1d8 - 1[slashing]', '(1d8 - 1)[slashing]'],
        ['1d8 + 1 + 2[fire]', '1d8 + (2)[fire] + 1'],
        ['8d6/2[fire]', '(8d6 / 2)[fire]'],
        ['1d6[x2 vs @ADV ≥ (]', '1d6[x2 vs @ADV ≥ (]'],
      ],
      arithmetic: [
        ['-2 * (1d6 + 1) * 1', '-(1d6 + 1) * 2'],
        ['(-1d6) / 2', '(-1d6) / 2'],
        ['1d20 + {3, 5}kh1', '1d20 + 5'],
        ['(2d6)>=7', '2d6 vs 7'],
        ['4dF vs -2', '4dF vs -2'],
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

it('refuses text whose canonical form would be too long for its record', () => {
  const text = '-12d1000<=99999ds<=99999f<=99999ro<=99999min499!!>=999dh10dl1'.repeat(8) + '-999';
  expect(text.length).toBeLessThanOrEqual(500);
  expect(parseError(text).code).toBe('length-limit');
});

describe('refused text', () => {
  it.each<[text: string, markedText: string, suggestions: string[]]>([
    ['3d6<3', '<3', ['3d6<=3', '3d6<=2']],
    ['3d6>6', '>6', ['3d6>=6', '3d6 vs 7']],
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
    ['20d6>=3>=4', '>=4', ['20d6>=3 vs 4']],
    ['2d6ro1ro2', 'ro2', ['2d6ro<=2']],
    ['4d6kh3kh3', 'kh3', ['4d6kh3']],
    ['2d6 + 3 halved', 'halved', ['(2d6 + 3) / 2']],
    ['1d2 0', '0', ['1d20']],
    ['4d6kh3k2', 'k2', []],
    ['d20d4', 'd4', ['1d20 + 1d4']],
    ['d6 + d6 + d6 + d6kh3', 'kh3', ['4d6kh3']],
    ['6 4d6kh3', '4d6', ['6x 4d6kh3', '4d6kh3 * 6', '64d6kh3', '4d6kh3 + 6']],
    ['1d20 + 5 > 15', '> 15', ['1d20 + 5 vs 15', '1d20 + 5 vs 16']],
    ['1d20 + 5 DC 15', 'DC 15', ['1d20 + 5 vs 15']],
    ['1d20 vs. AC 15', '. AC 15', ['1d20 vs 15']],
    ['1d20 vs 15 adv', 'adv', ['1d20 (adv) vs 15']],
    ['(2d6 + 1d8)kh1', 'kh1', ['{2d6 + 1d8}kh1', '2d6 + 1d8kh1', '2d6kh1 + 1d8']],
    ['{1d6, 1d8}', '}', ['{1d6, 1d8}kh1', '{1d6, 1d8}kl1']],
    ['1d8 + 4 slashing + 2d6 fire', 'slashing', ['(1d8 + 4)[slashing] + 2d6[fire]']],
    ['4d6[Risk]>=5', '>=5', ['4d6>=5[Risk]', '4d6[Risk] vs 5']],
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
    ['4d6 x6', 'x6', ['4d6 * 6', '6x 4d6']],
    ['/r 4d6kh3+1 × 6 ', '× 6', ['(4d6kh3 + 1) * 6', '6x 4d6kh3 + 1']],
    ['4d6 6x', '6x', ['6x 4d6']],
    ['4d6 x100', 'x100', ['4d6 * 100']],
    ['2d6 x2 + 3', 'x2', ['2d6 * 2 + 3']],
    ['2d20 adv', 'adv', ['1d20 (adv)']],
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
    ['8d6/0', 'unsupported', '8d6/0', 'divide by 0'],
    ['1d6 * -1', 'factor-range', '-', '1 to 1000'],
    ['(1d6 + 1000) * 2', 'modifier-range', '1000) * 2', '999'],
    ['100d1000 * 1000 / 1000', 'total-range', '100d1000 * 1000 / 1000', '9,999,999'],
    ['60d6 vs 41d6', 'dice-limit', '60d6 vs 41d6', '101'],
    ['5 vs 1d6', 'no-dice', '5 vs 1d6', 'one die'],
    ['{2d6 - 1d4}kh1', 'set-members', '{2d6 - 1d4}kh1', 'commas'],
    ['2d6 [3, 5]', 'label-text', '[3, 5]', 'letter'],
    ['5d10>=7ds1', 'impossible-rule', 'ds1', 'Only a success'],
    ['1d20 + @constructor', 'unknown-variable', '@constructor', '“constructor”'],
    ['4d6 x6', 'unsupported', 'x6', 'several times'],
    ['40d6 4+', 'malformed', '4+', '“>=4”'],
    ['40d6>=4+', 'incomplete', '+', 'already means 4 or more'],
    ['(2d6 + 1d8)kh1', 'unsupported', 'kh1', 'right after'],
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

describe('variables', () => {
  const variables = { Str: 3, level: 5, hit: 4, mob: 6, none: 0, Stärke: 2 };

  it.each([
    ['(@mob)x 1d20+@STR vs<=@level', '6x 1d20 + 3 vs <=5', '(@mob)x 1d20 + @str vs <=@level'],
    ['@mob x 1d20', '6x 1d20', '@mob x 1d20'],
    ['((@level+1)/2)d6[Sneak]', '3d6[Sneak]', '((@level + 1) / 2)d6[Sneak]'],
    ['1d8+@str[a+b]', '(1d8 + 3)[a+b]', '1d8 + @str[a+b]'],
    ['(@mob)d6ro=1>=@hit kh3', '6d6>=4ro=1kh3', '(@mob)d6ro=1>=@hit kh3'],
    ['{(@none)d6,1d8}kl1', '1d8', '{(@none)d6, 1d8}kl1'],
    ['-@STÄRKE+1d6+-1', '1d6 - 3', '-@stÄrke + 1d6 + -1'],
  ])('resolves %s to %s and stores %s', (text, expectedFormula, expectedNotation) => {
    const result = parseNotation(text, { variables });
    expect(result.ok && formatFormula(result.pool)).toBe(expectedFormula);
    expect(result.ok && formatNotation(text, result.pool)).toBe(expectedNotation);
  });

  it('keeps them in suggestions and alternatives', () => {
    expect(parseNotation('@level d6', { variables })).toMatchObject({
      error: { suggestions: ['(@level)d6'] },
    });
    expect(parseNotation('@str+1d20>=15', { variables })).toMatchObject({
      alternatives: ['@str + 1d20 vs 15'],
    });
  });

  it('lists and renames whole names outside labels', () => {
    const text = '1d20≥@Str + @strong[@str] + @str';
    expect(listVariableNames(text)).toEqual(['str', 'strong']);
    expect(renameVariable(text, 'STR', 'might')).toBe('1d20≥@might + @strong[@str] + @might');
  });
});

it('offers no tens and units for a custom die', () => {
  expect(parseNotation('d66', { customSides: [66] })).toMatchObject({ alternatives: [] });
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
