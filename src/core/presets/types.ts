/** An inclusive range of totals. A null bound is open-ended. */
export interface OutcomeRange {
  min: number | null;
  max: number | null;
  label: string;
}

export interface RollDefinition {
  /** Canonical text, unless it names variables. */
  formula: string;
  /** Absent, never empty, on a roll without an outcome table. */
  outcomes?: readonly OutcomeRange[];
  /** Text for `parseOutcomeRules`. It may name variables. */
  outcomeRules?: string;
}

export type CriticalEffect = 'doubleDice' | 'doubleTotal';

export interface PresetStep extends RollDefinition {
  name: string;
  /** Rolls the step once per successful or failed die, or repetition, of the previous roll. */
  per?: 'success' | 'failure';
  onCritical?: CriticalEffect;
}

export interface Preset extends RollDefinition {
  id: string;
  name: string;
  /** The id of a tile colour. An unknown id shows no colour. */
  color?: string;
  /** The steps after the first roll. */
  steps?: readonly PresetStep[];
}

export type PresetContent = Omit<Preset, 'id'>;

export interface Variable {
  name: string;
  value: number;
  /** True when each roll that names the variable asks for its value. */
  isPrompted?: boolean;
}

export interface Bonus {
  id: string;
  name: string;
  /** Signed terms to append to a roll: `+1d4`, `-5`, `2d8[radiant]`. It may name variables. */
  formula: string;
  scope: 'd20' | 'other' | 'all';
  /** Absent on a bonus that one roll consumes. */
  isPersistent?: boolean;
}

export interface PresetCollection {
  id: string;
  name: string;
  presets: readonly Preset[];
  variables?: readonly Variable[];
  bonuses?: readonly Bonus[];
}
