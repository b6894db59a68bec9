import { getKeypadKey, KEYPAD_LAYOUTS } from './keypadKeys';
import { deleteBackward, insertKey, replaceRepeatCount, type TextState } from './textEdits';

/** In `markedText`, one `|` is the cursor and two enclose the selection. */
function parseState(markedText: string): TextState {
  const start = markedText.indexOf('|');
  const end = Math.max(start, markedText.lastIndexOf('|') - 1);
  return { text: markedText.replaceAll('|', ''), selection: { start, end } };
}

it.each([
  ['4|', 'd6', '4d6|'],
  ['4d6| + 2', 'kh', '4d6kh| + 2'],
  ['|4|d6', '8', '8|d6'],
  ['2d6|', 'd4', '2d6 + d4|'],
  ['2d6 + 3|', 'd4', '2d6 + 3d4|'],
  ['2d6 |', '-', '2d6 - |'],
  ['|', '-', '-|'],
  ['|2d6|', '3', '3|'],
  ['|2d6|', 'd8', 'd8|'],
  ['|2d6|', '+', '2d6 + |'],
  ['|2d6|', '!', '2d6!|'],
  ['2x |12d6|', '4', '2x 4|'],
  ['2x |12d6|', 'd8', '2x d8|'],
  ['2x |12d6|', 'kh', '2x 12d6kh|'],
  ['2x |12d6|', '+', '2x 12d6 + |'],
  ['|2x 12d6|', '4', '4|'],
  ['|20d6>=3|', '>=', '20d6>=|'],
  ['20d6>=| + 1', '<=', '20d6<=| + 1'],
  ['5d10!>=9|', '>=', '5d10!>=9>=|'],
  ['5d10ro<=2|', '>=', '5d10ro<=2>=|'],
  ['5d10>=8f|', '=', '5d10>=8f=|'],
  ['2x |', 'adv', '2x d20 (adv)|'],
  ['|', 'adv', 'd20 (adv)|'],
  ['d20 (adv)|', '+', 'd20 + | (adv)'],
  ['d20 (adv)|', 'dis', 'd20 (dis)|'],
  ['d20 + 5| (adv)', 'dis', 'd20 + 5 (dis)|'],
  ['d20| + 5', 'adv', 'd20 + 5 (adv)|'],
])('inserts into %s the key %s', (initial, token, expected) => {
  expect(insertKey(parseState(initial), getKeypadKey(token))).toEqual(parseState(expected));
});

it.each([
  ['4d6kh|3', '4d6|3'],
  ['2d6 + |', '2d6|'],
  ['1d20|', '1d2|'],
  ['4dF|', '4|'],
  ['1d20 (adv)|', '1d20|'],
  ['1d6🎲|', '1d6|'],
  ['1|d6 + 2|d8', '1|d8'],
  ['|1d6', '|1d6'],
])('deletes backward in %s', (initial, expected) => {
  expect(deleteBackward(parseState(initial))).toEqual(parseState(expected));
});

it.each([
  ['4d|6', 6, '6x 4d|6'],
  ['|12d6|', 2, '2x |12d6|'],
  ['9x |4d6|', 10, '10x |4d6|'],
  ['4d|6| + 1', 2, '2x 4d|6| + 1'],
  ['|12× 4d6|', 1, '|4d6|'],
  ['|', 2, '2x |'],
])('sets the repeat count of %s to %d', (initial, repeatCount, expected) => {
  expect(replaceRepeatCount(parseState(initial), repeatCount)).toEqual(parseState(expected));
});

it('has the same keys in both keypad layouts', () => {
  expect(KEYPAD_LAYOUTS.landscape.flat().sort()).toEqual(KEYPAD_LAYOUTS.portrait.flat().sort());
});
