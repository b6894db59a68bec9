import {
  clampNumber,
  countTotals,
  findQuantile,
  type PoolDistribution,
  type TotalRange,
} from '@/core';

const MAX_BIN_COUNT = 60;

/** The probability mass that a wide chart leaves out at each end. */
const HIDDEN_TAIL_MASS = 2e-4;

const MIN_BAR_HEIGHT = 1.5;
const MAX_BAR_WIDTH = 48;

/** Returns the smallest of 1, 2, 5, 10, 20, 50, … that is at least `minStep`. */
function roundUpStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, minStep)));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
}

/** Returns the totals to chart: all of a narrow range, or the bulk and `markedTotal`. */
export function computeChartDomain(
  distribution: PoolDistribution,
  markedTotal: number | null,
): TotalRange {
  if (countTotals(distribution.range) <= MAX_BIN_COUNT) return distribution.range;
  return {
    min: Math.min(findQuantile(distribution, HIDDEN_TAIL_MASS), markedTotal ?? Infinity),
    max: Math.max(findQuantile(distribution, 1 - HIDDEN_TAIL_MASS), markedTotal ?? -Infinity),
  };
}

/** Partitions `domain` into bins of equal size. The last one may be smaller. */
export function splitIntoBins(domain: TotalRange, maxBinCount = MAX_BIN_COUNT): TotalRange[] {
  const binSize = Math.ceil(countTotals(domain) / maxBinCount);
  return Array.from({ length: Math.ceil(countTotals(domain) / binSize) }, (_, binIndex) => {
    const min = domain.min + binIndex * binSize;
    return { min, max: Math.min(domain.max, min + binSize - 1) };
  });
}

/** Returns the horizontal center of `value` as a fraction of the chart's width. */
export function getValueFraction(domain: TotalRange, value: number): number {
  return (value - domain.min + 0.5) / countTotals(domain);
}

/** The inverse of `getValueFraction`, clamped to `domain`. */
export function getValueAtFraction(domain: TotalRange, fraction: number): number {
  const value = domain.min + Math.floor(fraction * countTotals(domain));
  return clampNumber(value, domain.min, domain.max);
}

/** Lists at most `maxTickCount` round values of `domain`. */
export function listTicks(domain: TotalRange, maxTickCount: number): number[] {
  const step = roundUpStep(countTotals(domain) / Math.max(1, maxTickCount));
  const ticks: number[] = [];
  for (let tick = Math.ceil(domain.min / step) * step; tick <= domain.max; tick += step) {
    ticks.push(tick);
  }
  return ticks;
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
