import { MAX_SIDES, MIN_SIDES } from './limits';

export interface RandomSource {
  drawUint32(): number;
}

const UINT32_RANGE = 2 ** 32;

/** Returns `drawDieValue` bound to `random`, which saves a call per die. */
export function createDieSampler(random: RandomSource): (sides: number) => number {
  return (sides) => {
    if ((sides | 0) !== sides || sides < MIN_SIDES || sides > MAX_SIDES) {
      throw new RangeError(
        `sides must be an integer in [${MIN_SIDES}, ${MAX_SIDES}], got ${sides}`,
      );
    }
    for (;;) {
      const sample = random.drawUint32();
      const remainder = sample % sides;
      // Rejects the incomplete last block of `sides` samples, from floor(2^32 / sides) * sides up.
      if (sample - remainder + sides <= UINT32_RANGE) return (remainder | 0) + 1;
    }
  };
}

/** Draws uniformly from [1, sides]; rejection sampling removes the modulo bias. */
export function drawDieValue(sides: number, random: RandomSource): number {
  return createDieSampler(random)(sides);
}

/** Draws uniformly from [0, 1), for animation and sound variation. */
export function drawUnitFloat(random: RandomSource): number {
  return random.drawUint32() / UINT32_RANGE;
}
