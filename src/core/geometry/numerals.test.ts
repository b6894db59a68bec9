import { layOutNumeral, type NumberedDie } from './numerals';

test.each<[NumberedDie, string]>([
  [{ sides: 20, value: 17 }, '17'],
  [{ sides: 10, value: 6 }, '6.'],
  [{ sides: 9, value: 9 }, '9.'],
  [{ sides: 8, value: 6 }, '6'],
  [{ sides: 3, isFudge: true, value: -1 }, '-'],
  [{ sides: 3, isFudge: true, value: 0 }, '0'],
  [{ sides: 3, isFudge: true, value: 1 }, '+'],
  [{ sides: 1000, value: 21000 }, '21000'],
  [{ sides: 6, value: null }, ''],
])('%j shows %j', (die, expectedText) => {
  const { glyphs } = layOutNumeral(die, 40);
  expect(glyphs.map(({ character }) => character).join('')).toBe(expectedText);
});

test('a numeral fits its face on a large die and outgrows it on a small die', () => {
  const die = { sides: 20, value: 20 };
  expect(layOutNumeral(die, 60).overflow).toBe(0);
  expect(layOutNumeral(die, 13).overflow).toBe(1);
});

test.each([8, 13, 30, 120])('five digits stay within a die of radius %i', (radius) => {
  const { glyphs, height } = layOutNumeral({ sides: 1000, value: 20000 }, radius);
  expect((glyphs[4].centerX + 0.5) * height).toBeLessThan(1);
});
