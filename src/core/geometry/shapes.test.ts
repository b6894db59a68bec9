import { getDieShape } from './shapes';
import { computeDot } from './vectors';

test.each([
  { sides: 4, faceCount: 4, edgeCount: 6 },
  { sides: 6, faceCount: 6, edgeCount: 12 },
  { sides: 8, faceCount: 8, edgeCount: 12 },
  { sides: 10, faceCount: 10, edgeCount: 20 },
  { sides: 12, faceCount: 12, edgeCount: 30 },
  { sides: 20, faceCount: 20, edgeCount: 30 },
  { sides: 100, faceCount: 62, edgeCount: 180 },
  { sides: 1000, faceCount: 18, edgeCount: 30 },
])('a D$sides has $faceCount faces and $edgeCount edges', ({ sides, faceCount, edgeCount }) => {
  const { faces } = getDieShape({ sides });
  expect(faces).toHaveLength(faceCount);
  expect(faces.flatMap(({ vertices }) => vertices)).toHaveLength(2 * edgeCount);
});

test.each([2, 6, 8, 10, 12, 20])('opposite faces of a D%i sum to sides + 1', (sides) => {
  const { faces } = getDieShape({ sides });
  for (let index = 0; index < sides; index++) {
    expect(computeDot(faces[index].normal, faces[sides - 1 - index].normal)).toBeCloseTo(-1);
  }
});

test('a Fudge die is a cube and a custom die is a barrel, unlike the D100', () => {
  expect(getDieShape({ sides: 3, isFudge: true }).name).toBe('cube');
  expect(getDieShape({ sides: 3 }).name).toBe('barrel');
  expect(getDieShape({ sides: 100 }).name).toBe('ball');
});
