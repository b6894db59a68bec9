export function isIntegerInRange(value: unknown, min: number, max: number): value is number {
  return typeof value === 'number' && value % 1 === 0 && value >= min && value <= max;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function computeGreatestCommonDivisor(left: number, right: number): number {
  return right === 0 ? left : computeGreatestCommonDivisor(right, left % right);
}

/** Maps full-width forms to ASCII, and Unicode minus signs and dashes to a hyphen. */
export function normalizeNumericText(text: string): string {
  return text.normalize('NFKC').replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** Parses a decimal integer with an optional sign. Returns null for any other text. */
export function parseInteger(text: string): number | null {
  const match = /^([+-]?)\s*(\d+)$/.exec(normalizeNumericText(text).trim());
  // `|| 0` maps -0 to 0.
  return match ? Number(match[1] + match[2]) || 0 : null;
}

/** Flips the sign of partly typed text. `0` becomes `-`, ready for the digits. */
export function toggleSign(text: string): string {
  const trimmedText = normalizeNumericText(text).trim();
  return trimmedText.startsWith('-')
    ? trimmedText.slice(1)
    : `-${trimmedText.replace(/^\+?0*/, '')}`;
}
