import { applyNumberKey, type NumberKey } from './targetText';

test.each<[string, NumberKey[], string]>([
  ['15', [1, 8], '18'],
  ['15', ['backspace', 2], '12'],
  ['', ['sign', 0, 3], '-3'],
  ['', [0, 0], '0'],
  ['', [1, 2, 3, 4, 5, 6, 7, 8], '1234567'],
])('"%s" with the keys %j is "%s"', (initialText, keys, expected) => {
  expect(
    keys.reduce<string>((text, key, index) => applyNumberKey(text, key, index === 0), initialText),
  ).toBe(expected);
});
