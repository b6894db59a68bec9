import { listPromptValues } from './listPromptValues';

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
