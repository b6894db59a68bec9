/** The share of tests in which a fair die is flagged. */
export const SIGNIFICANCE_LEVEL = 0.01;

/** The chi-square approximation needs this expected count for each face. */
const MIN_EXPECTED_COUNT = 5;

export type FairnessAssessment =
  | { verdict: 'insufficient'; requiredDrawCount: number }
  | { verdict: 'fair' | 'unusual'; statistic: number; degreesOfFreedom: number; pValue: number };

/**
 * Returns the upper tail probability of the chi-square distribution, with an absolute error below
 * 1e-11, from the power series of the regularized lower incomplete gamma function.
 */
export function computeChiSquarePValue(statistic: number, degreesOfFreedom: number): number {
  const shape = degreesOfFreedom / 2;
  const x = statistic / 2;
  // The tail is below 1e-18 here, and further out the first term would underflow.
  if (x > shape + 10 * Math.sqrt(shape) + 40) return 0;

  // ln Γ(shape + 1), by the recurrence down to Γ(1) = 1 or Γ(1/2) = √π.
  let logGamma = Number.isInteger(shape) ? 0 : Math.log(Math.PI) / 2;
  for (let factor = shape; factor > 0; factor--) logGamma += Math.log(factor);

  let term = Math.exp(shape * Math.log(x) - x - logGamma);
  let lowerTail = 0;
  for (let termIndex = 1; term > lowerTail * Number.EPSILON; termIndex++) {
    lowerTail += term;
    term *= x / (shape + termIndex);
  }
  return Math.max(0, 1 - lowerTail);
}

export function sumCounts(counts: readonly number[]): number {
  return counts.reduce((sum, count) => sum + count, 0);
}

/** Applies Pearson's chi-square test of uniformity to the count of each face. */
export function assessFairness(faceCounts: readonly number[]): FairnessAssessment {
  const sides = faceCounts.length;
  const expectedCount = sumCounts(faceCounts) / sides;
  if (expectedCount < MIN_EXPECTED_COUNT) {
    return { verdict: 'insufficient', requiredDrawCount: MIN_EXPECTED_COUNT * sides };
  }
  const statistic =
    faceCounts.reduce((sum, count) => sum + (count - expectedCount) ** 2, 0) / expectedCount;
  const degreesOfFreedom = sides - 1;
  const pValue = computeChiSquarePValue(statistic, degreesOfFreedom);
  const verdict = pValue < SIGNIFICANCE_LEVEL ? 'unusual' : 'fair';
  return { verdict, statistic, degreesOfFreedom, pValue };
}
