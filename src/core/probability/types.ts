export interface Distribution {
  minTotal: number;
  /** Index 0 is the probability of `minTotal`. */
  probabilities: Float64Array;
}

/** Inclusive. */
export interface TotalRange {
  min: number;
  max: number;
}

/** Inclusive. A null bound is open-ended. */
export interface TotalBounds {
  min: number | null;
  max: number | null;
}

/** The distribution of one repetition of a pool. Its arrays are shared with the cache. */
export interface PoolDistribution extends Distribution {
  /** Index `i` is the probability of a total below `minTotal + i`. */
  cumulativeProbabilities: Float64Array;
  mean: number;
  /** The lowest and highest possible totals, including those in trimmed tails. */
  range: TotalRange;
  /** Divides the difference of any two possible totals. */
  totalStep: number;
}
