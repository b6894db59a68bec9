import { getValueAtFraction, listTickIndices, splitIntoBins } from './chartLayout';

function listValues(min: number, max: number, step = 1): number[] {
  return Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);
}

test('bins cover the values without gaps', () => {
  const bins = splitIntoBins(listValues(-10, 990), 60);
  expect(bins).toHaveLength(59);
  expect([...bins.map((bin) => bin.min), 991]).toEqual([-10, ...bins.map((bin) => bin.max + 1)]);
});

test('a position outside the chart selects the nearest end', () => {
  const values = [-0.2, 0.5, 1].map((fraction) => getValueAtFraction(listValues(2, 12), fraction));
  expect(values).toEqual([2, 7, 12]);
});

test.each([
  [listValues(-7, 22), [-5, 0, 5, 10, 15, 20]],
  [listValues(400, 2400, 100), [500, 1000, 1500, 2000]],
])('the ticks of axis %# are round values', (values, expected) => {
  expect(listTickIndices(values, 8).map((index) => values[index])).toEqual(expected);
});
