import { listAdjacentValues, listPromptValues } from './listPromptValues';

it.each([
  [0, 0, 23],
  [8, 1, 24],
  [24, 1, 24],
  [40, 28, 51],
  [-1, -13, 10],
  [999, 976, 999],
  [-999, -999, -976],
])('offers a last value of %i among %i to %i', (lastValue, expectedFirst, expectedLast) => {
  const values = listPromptValues(lastValue);
  expect([values[0], values.at(-1)]).toEqual([expectedFirst, expectedLast]);
});

it.each([
  [1, 1, 25],
  [38, -1, 14],
  [14, -1, 1],
  [1, -1, -23],
  [970, 1, 976],
] as const)('pages from %i in direction %i to %i', (start, direction, expectedStart) => {
  expect(listAdjacentValues(start, direction)[0]).toBe(expectedStart);
});
