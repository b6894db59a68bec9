/** Exceeds the engine's error, so that an exact tie such as 13.825 always rounds the same way. */
const ROUNDING_BIAS = 1e-7;

/** Formats `value` with at most `fractionDigitCount` decimals and no trailing zeros. */
export function formatDecimal(value: number, fractionDigitCount: number): string {
  const scale = 10 ** fractionDigitCount;
  return `${(Math.sign(value) * Math.round(Math.abs(value) * scale + ROUNDING_BIAS)) / scale}`;
}

/** Formats a percentage that reads 0% or 100% only when `probability` is exactly 0 or 1. */
export function formatProbability(probability: number, fractionDigitCount = 2): string {
  const percent = probability * 100;
  const resolution = 1 / 10 ** fractionDigitCount;
  if (probability > 0 && percent < resolution - ROUNDING_BIAS) return `<${resolution}%`;
  if (probability < 1 && percent > 100 - resolution + ROUNDING_BIAS) return `>${100 - resolution}%`;
  return `${formatDecimal(percent, fractionDigitCount)}%`;
}
