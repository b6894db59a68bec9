export type Grade = 'critical' | 'success' | 'partial' | 'failure' | 'fumble';

export interface RollOutcome {
  /** The roll's total after the `add` rules. */
  total: number;
  grade: Grade | null;
  label: string | null;
  notes: string[];
}
