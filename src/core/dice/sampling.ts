import { MAX_SIDES, MIN_SIDES } from './limits';

export interface RandomSource {
  drawUint32(): number;
}

const UINT32_RANGE = 2 ** 32;

/** Returns `drawDieValue` for valid `sides`, bound to `random`, which saves a call per die. */
export function createDieSampler(random: RandomSource): (sides: number) => number {
  return (sides) => {
    for (;;) {
      const sample = random.drawUint32();
      // No die rejects a sample below the first bound, which saves computing the second.
      if (sample < 0xffff0000 || sample < Math.floor(UINT32_RANGE / sides) * sides)
        return ((sample % sides) | 0) + 1;
    }
  };
}

/** Draws uniformly from [1, sides]; rejection sampling removes the modulo bias. */
export function drawDieValue(sides: number, random: RandomSource): number {
  if (!Number.isInteger(sides) || sides < MIN_SIDES || sides > MAX_SIDES) {
    throw new RangeError(`sides must be an integer in [${MIN_SIDES}, ${MAX_SIDES}], got ${sides}`);
  }
  return createDieSampler(random)(sides);
}

/** Draws uniformly from [0, 1), for animation and sound variation. */
export function drawUnitFloat(random: RandomSource): number {
  return random.drawUint32() / UINT32_RANGE;
}
