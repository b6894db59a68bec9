import { isMisdirectedTap } from './secondTap';

const bounds = { left: 90, top: 0, right: 150, bottom: 44 };
const FIRST_TAP = { control: 'label', x: 100, y: 22, timestamp: 0, bounds };

test.each([
  { x: 72, timestamp: 60, isControlNew: true, expected: true },
  { x: 72, timestamp: 60, isControlNew: false, expected: false },
  { x: 72, timestamp: 400, isControlNew: true, expected: false },
  { x: 40, timestamp: 60, isControlNew: true, expected: false },
])('a tap beside the tapped control: %j', ({ x, timestamp, isControlNew, expected }) => {
  const tap = { control: 'other', x, y: 22, timestamp };
  expect(isMisdirectedTap(tap, FIRST_TAP, isControlNew)).toBe(expected);
});
