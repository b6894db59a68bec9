import { formatDecimal, formatProbability } from './formatProbability';

test.each([
  [0, '0%'],
  [Number.MIN_VALUE, '<0.01%'],
  [0.0001, '0.01%'],
  [1 / 36, '2.78%'],
  [0.5, '50%'],
  [0.9999, '99.99%'],
  [0.99996, '>99.99%'],
  [1, '100%'],
])('formatProbability formats %d as %s', (probability, expected) => {
  expect(formatProbability(probability)).toBe(expected);
});

test('formatDecimal ignores floating-point error at a tie and around zero', () => {
  expect(formatDecimal(13.825 - 1e-13, 2)).toBe('13.83');
  expect(formatDecimal(-13.825 + 1e-13, 2)).toBe('-13.83');
  expect(formatDecimal(-1e-16, 2)).toBe('0');
});
