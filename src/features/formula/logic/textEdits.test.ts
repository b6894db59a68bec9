import fc from 'fast-check';

import { formatFormula, normalizeText, parseNotation } from '@/core';
import { createExpressionPoolArbitrary, PROPERTY_OPTIONS } from '@test/poolArbitraries';

import { BACKSPACE_KEY_ID, getKeypadKey, KEYPAD_LAYOUTS, PAGE_KEY_ID } from './keypadKeys';
import { deleteBackward, insertKey, replaceFormula, replaceRepeatCount } from './textEdits';
import { createTextState, type TextState } from './textState';
import { formatTokens, listTokens } from './tokens';

/** In `markedText`, one `|` is the caret and two enclose the selection. */
function parseState(markedText: string): TextState {
  const start = markedText.indexOf('|');
  const end = Math.max(start, markedText.lastIndexOf('|') - 1);
  return { text: markedText.replaceAll('|', ''), selection: { start, end } };
}

function pressKey(state: TextState, keyId: string): TextState {
  if (keyId === BACKSPACE_KEY_ID) return deleteBackward(state);
  return insertKey(
    state,
    keyId[0] === '@' ? { kind: 'variable', text: keyId } : getKeypadKey(keyId).token,
  );
}

function listKeyIds(layout: keyof typeof KEYPAD_LAYOUTS): string[] {
  return [...new Set(Object.values(KEYPAD_LAYOUTS[layout]).flat(2))].sort();
}

it.each([
  ['|', 'd20 d20 kh', '2d20kh1|'],
  ['|', 'd6 d6 d6 >= 5', '3d6>=5|'],
  ['|', '2 d20 ⌫ d12', '2d12|'],
  ['|', '1 d8 2 d6', '1d8 + 2d6|'],
  ['|', 'd20 5', '1d20 + 5|'],
  ['|', 'd20 - - 1', '1d20 - 1|'],
  ['|', 'adv d20 + 5', '1d20 + 5| (adv)'],
  ['|2d6 + 3|', 'ro <= 2', '2d6ro<=2| + 3'],
  ['|10d10>=8!|', '>= 7', '10d10>=7|!'],
  ['|', '4 d6 kh 3', '4d6kh3|'],
  ['|', '2 0 d6 kh 1 0', '20d6kh10|'],
  ['|', '2 d20 kh d4 + 5', '2d20kh1 + 1d4 + 5|'],
  ['|', '2 d 3 0 0 ⌫ + 1', '2d30 + 1|'],
  ['|', 'd6 d6 d6 ⌫', '2d6|'],
  ['|', 'd20 ⌫ 2 d6', '2d6|'],
  ['|', 'd6 * 1 0 d6', '1d6 * 10 + 1d6|'],
  ['|', '2 d6 6 ) ) * 5', '(2d6 + 6) * 5|'],
  ['|', '( 2 d8 d6 ) kh 2', '{2d8 + 1d6}kh2|'],
  ['|', '5 d10 ! >= 9', '5d10!>=9|'],
  ['|', 'd6 ! !', '1d6!!|'],
  ['|', 'd20 5 >= 1 5', '1d20 + 5 vs 15|'],
  ['|', 'd100 vs <= 6 0', '1d100 vs <=60|'],
  ['|', 'adv vs 1 2 dis', '1d20| (dis) vs 12'],
  ['|', 'adv ⌫', '|'],
  ['|', 'kh * vs )', '|'],
  ['|', '- d4', '-1d4|'],
  ['|', '0 5 d 0 8', '5d8|'],
  ['|', '2 * 3 d6', '2 * 3d6|'],
  ['|', '4 dF >= 2', '4dF vs 2|'],
  ['|', '2 d20 <= 1 2 ds f', '2d20<=12ds=1f=20|'],
  ['|', 'd8 d8 d6 kh 2', '{2d8 + 1d6}kh2|'],
  ['|', 'd20 - d4 d8 d6 2 kl', '1d20 - 1d4 + {1d8 + 1d6}kl1| + 2'],
  ['|', 'd20 2 d6 kh', '1d20 + 2d6kh1|'],
  ['|', 'd8 ! d6 ! kh vs 4', '{1d8!, 1d6!}kh1 vs 4|'],
  ['|', 'd8 d6 kh ro kl', '{1d8 + 1d6ro=1}kl1|'],
  ['|', 'adv d4', '2d20kh1 + 1d4|'],
  ['|', 'd20 d4 dis', '2d20kl1 + 1d4|'],
  ['|', 'd20 d4 dis adv', '2d20kh1 + 1d4|'],
  ['|', 'd20 d4 adv adv', '1d20 + 1d4|'],
  ['|', 'd20 d20 adv', '1d20| (adv)'],
  ['|', 'adv vs d20', '1d20 (adv) vs 1d20|'],
  ['|1d20 + 5 (adv)|', 'min 1 0', '2d20min10|kh1 + 5'],
  ['|2d6 + 3|', '/ 2', '(2d6 + 3) / 2|'],
  ['|8d6|', '/ 2', '8d6 / 2|'],
  ['|2x 1d8 + 3 vs 9|', '* 2', '2x (1d8 + 3) * 2| vs 9'],
  ['|1d20 + 5 vs 15|', '+ d4', '1d20 + 5 + 1d4| vs 15'],
  ['|1d20 + 5 vs 15|', 'vs 1 2', '1d20 + 5 vs 12|'],
  ['|', '4 d6 kh 3 ro + 2', '4d6ro=1kh3 + 2|'],
  ['|', '5 d10 kh 3 ! ! 4', '5d10!!kh3 + 4|'],
  ['|2d6[fire]|', 'ro d8', '2d6ro=1[fire] + 1d8|'],
  ['|', 'd20 @str @prof', '1d20 + @str + @prof|'],
  ['|', '@pool d10 >= @skill kh', '(@pool)d10>=@skill kh1|'],
  ['|4d6kh3|', 'ro dl', '4d6ro=1dl1|'],
  ['|5d10>=7f=1[risk]|', 'ds', '5d10>=7ds=10|f=1[risk]'],
  ['1|2d6', 'kl', '12d6kl1|'],
  ['|2d6|', 'd8', '1d8|'],
  ['2x |12d6|', '4', '2x 4|'],
  ['|4|d6', '8', '8|d6'],
  ['|3d6>=5', '1', '1|3d6>=5'],
  ['1d2|0', '5', '1d20 + 5|'],
  ['1d20 + |5', '⌫', '1d20| 5'],
  ['1d20 + |5', '⌫ -', '1d20 - |5'],
  ['12|3d6', '⌫', '1|3d6'],
  ['1d20 (adv)|', '⌫', '1d20|'],
  ['２D6≥5[Fire]|', '+', '2d6>=5[Fire] + |'],
])('on %s the keys %s give %s', (initial, keyIds, expected) => {
  expect(keyIds.split(' ').reduce(pressKey, parseState(initial))).toMatchObject(
    parseState(expected),
  );
});

it('never changes the sides of a die key, wherever the caret is', () => {
  const keyIds = listKeyIds('portrait').filter((keyId) => keyId !== 'd' && keyId !== PAGE_KEY_ID);
  const step = fc.oneof(
    { arbitrary: fc.constantFrom(...keyIds), weight: 6 },
    fc.constantFrom('d6', 'd10', 'd20', '0', BACKSPACE_KEY_ID),
    fc.nat(30),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 24, size: 'max' }), (steps) => {
      const pressedKeyIds = steps.map((keyId) =>
        keyId === 'adv' || keyId === 'dis' ? 'd20' : keyId,
      );
      let state = createTextState('');
      for (const keyId of steps) {
        state =
          typeof keyId === 'string'
            ? pressKey(state, keyId)
            : createTextState(state.text, keyId % (state.text.length + 1));
        const result = parseNotation(state.text);
        const parsedDice = result.ok
          ? result.pool.groups.map(({ sides, isFudge }) => (isFudge ? 'dF' : `d${sides}`))
          : [];
        const dice = [...(state.text.match(/d(?:\d+|F)/g) ?? []), ...parsedDice];
        expect(dice.filter((die) => !pressedKeyIds.includes(die))).toEqual([]);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('spaces the tokens of any formula as its canonical text does', () => {
  fc.assert(
    fc.property(createExpressionPoolArbitrary().map(formatFormula), (formula) => {
      expect(formatTokens(listTokens(normalizeText(formula)))).toBe(formula);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 200 },
  );
});

it.each([
  ['4d|6', 6, '6x 4d|6'],
  ['|12d6|', 2, '2x |12d6|'],
  ['9x |4d6|', 10, '10x |4d6|'],
  ['|12× 4d6|', 1, '|4d6|'],
  ['|', 2, '2x |'],
])('sets the repeat count of %s to %d', (initial, repeatCount, expected) => {
  expect(replaceRepeatCount(parseState(initial), repeatCount)).toEqual(parseState(expected));
});

it('carries a new repeat count over to a picked formula', () => {
  expect(replaceFormula('6x ', '4d6kh3', '').text).toBe('6x 4d6kh3');
  expect(replaceFormula('6x 4d6kh3', '8d6', '6x 4d6kh3').text).toBe('8d6');
});

it('has the same keys in both keypad layouts', () => {
  expect(listKeyIds('landscape')).toEqual(listKeyIds('portrait'));
});
