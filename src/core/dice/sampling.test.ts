import { drawDieValue, MAX_SIDES, MIN_SIDES } from '@/core';

function drawFromSamples(sides: number, samples: readonly number[]) {
  let sampleCount = 0;
  const value = drawDieValue(sides, { drawUint32: () => samples[sampleCount++] });
  return { value, sampleCount };
}

describe('drawDieValue', () => {
  it('accepts the last sample below the rejection boundary and rejects the rest, for every size', () => {
    for (let sides = MIN_SIDES; sides <= MAX_SIDES; sides++) {
      const boundary = Number((2n ** 32n / BigInt(sides)) * BigInt(sides));
      const rejectedSamples = boundary < 2 ** 32 ? [boundary, 2 ** 32 - 1] : [];
      expect(drawFromSamples(sides, [boundary - 1])).toEqual({ value: sides, sampleCount: 1 });
      expect(drawFromSamples(sides, [...rejectedSamples, 0])).toEqual({
        value: 1,
        sampleCount: rejectedSamples.length + 1,
      });
    }
  });

  it.each([1, 1001, 2.5, NaN])('throws for sides = %p', (sides) => {
    expect(() => drawFromSamples(sides, [0])).toThrow(
      `sides must be an integer in [2, 1000], got ${sides}`,
    );
  });
});
