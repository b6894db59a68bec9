/** An inclusive range of totals. A null bound is open-ended. */
export interface OutcomeRange {
  min: number | null;
  max: number | null;
  label: string;
}

export interface Preset {
  id: string;
  name: string;
  /** Canonical text. */
  formula: string;
  /** Absent, never empty, on a preset without outcomes. */
  outcomes?: readonly OutcomeRange[];
}

export type PresetContent = Omit<Preset, 'id'>;

export interface PresetCollection {
  id: string;
  name: string;
  presets: readonly Preset[];
}
