import { MAX_SIDES, MIN_SIDES } from './limits';

export interface RandomSource {
  drawUint32(): number;
}

const UINT32_RANGE = 2 ** 32;

/** Draws uniformly from [1, sides]; rejection sampling removes the modulo bias. */
export function drawDieValue(sides: number, random: RandomSource): number {
  if (!Number.isInteger(sides) || sides < MIN_SIDES || sides > MAX_SIDES) {
    throw new RangeError(`sides must be an integer in [${MIN_SIDES}, ${MAX_SIDES}], got ${sides}`);
  }
  const rejectionBoundary = UINT32_RANGE - (UINT32_RANGE % sides);
  let sample = random.drawUint32();
  while (sample >= rejectionBoundary) sample = random.drawUint32();
  return (sample % sides) + 1;
}

/** Draws uniformly from [0, 1), for animation and sound variation. */
export function drawUnitFloat(random: RandomSource): number {
  return random.drawUint32() / UINT32_RANGE;
}
