const coefficientRows = new Map<number, Float64Array>();

export function getBinomialCoefficient(trialCount: number, hitCount: number): number {
  let row = coefficientRows.get(trialCount);
  if (!row) {
    row = new Float64Array(trialCount + 1).fill(1);
    for (let index = 1; index < trialCount; index++) {
      row[index] = (row[index - 1] * (trialCount - index + 1)) / index;
    }
    coefficientRows.set(trialCount, row);
  }
  return row[hitCount];
}

/**
 * Returns the probability of exactly `hitCount` hits. It takes the weights of both outcomes,
 * because `1 - p` loses a probability below the floating-point epsilon.
 */
export function computeBinomialProbability(
  trialCount: number,
  hitCount: number,
  hitWeight: number,
  missWeight: number,
): number {
  const totalWeight = hitWeight + missWeight;
  return (
    getBinomialCoefficient(trialCount, hitCount) *
    (hitWeight / totalWeight) ** hitCount *
    (missWeight / totalWeight) ** (trialCount - hitCount)
  );
}
