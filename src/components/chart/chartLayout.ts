/** A chart gives each of its `values`, which are ascending integers, a slot of equal width. */
import { clampNumber } from '@/core/numbers';

/** A run of `valueCount` values, from `min` to `max` inclusive. */
export interface Bin {
  min: number;
  max: number;
  startIndex: number;
  valueCount: number;
}

const MIN_BAR_HEIGHT = 1.5;
const MAX_BAR_WIDTH = 48;

/** Returns the smallest of 1, 2, 5, 10, 20, 50, … that is at least `minStep`. */
function roundUpStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, minStep)));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
}

/** Partitions `values` into bins of equal size. The last one may be smaller. */
export function splitIntoBins(values: readonly number[], maxBinCount: number): Bin[] {
  const binSize = Math.ceil(values.length / maxBinCount);
  return Array.from({ length: Math.ceil(values.length / binSize) }, (_, binIndex) => {
    const startIndex = binIndex * binSize;
    const valueCount = Math.min(binSize, values.length - startIndex);
    return {
      min: values[startIndex],
      max: values[startIndex + valueCount - 1],
      startIndex,
      valueCount,
    };
  });
}

/** Returns the value at `fraction` of the chart's width, or at the nearer end. */
export function getValueAtFraction(values: readonly number[], fraction: number): number {
  return values[clampNumber(Math.floor(fraction * values.length), 0, values.length - 1)];
}

/** Lists at most `maxTickCount` evenly spaced indices, of round values where there are any. */
export function listTickIndices(values: readonly number[], maxTickCount: number): number[] {
  const indexStep = roundUpStep(values.length / Math.max(1, maxTickCount));
  const valueStep = indexStep * (values.length > 1 ? values[1] - values[0] : 1);
  const firstIndex = values.slice(0, indexStep).findIndex((value) => value % valueStep === 0);
  const indices: number[] = [];
  for (let index = Math.max(0, firstIndex); index < values.length; index += indexStep) {
    indices.push(index);
  }
  return indices;
}

/** Returns the SVG path of a bar with a rounded top. Any positive height stays visible. */
export function createBarPath(
  slot: { left: number; width: number; bottom: number },
  barHeight: number,
): string {
  if (barHeight === 0) return '';
  const height = Math.max(MIN_BAR_HEIGHT, barHeight);
  const width = Math.min(MAX_BAR_WIDTH, slot.width * 0.8);
  const radius = Math.min(4, width / 2, height);
  return [
    `M${slot.left + (slot.width - width) / 2} ${slot.bottom}`,
    `v${radius - height}`,
    `q0 ${-radius} ${radius} ${-radius}`,
    `h${width - 2 * radius}`,
    `q${radius} 0 ${radius} ${radius}`,
    `V${slot.bottom}z`,
  ].join('');
}
