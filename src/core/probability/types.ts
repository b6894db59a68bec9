export interface Distribution {
  minTotal: number;
  /** Index 0 is the probability of `minTotal`. */
  probabilities: Float64Array;
}
