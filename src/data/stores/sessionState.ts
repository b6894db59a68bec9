/** State that lives in memory only. */
import {
  EMPTY_POOL,
  type D20Mode,
  type Pool,
  type PresetRollId,
  type PresetVariation,
  type RollEntry,
  type RollRequest,
  type TargetChoice,
  type Variable,
} from '@/core';

/** A roll clears a hint; an edit clears an error; only a new modifier clears a modifier notice. */
export type MessageKind = 'hint' | 'error' | 'modifierNotice';

export interface PoolState {
  pool: Pool;
  /** The preset that `pool` was loaded from. Its name and outcomes apply through every edit. */
  presetTag: PresetRollId | null;
  /** The rule text chosen with the pool's target, in place of the preset's own. */
  chosenRules: string | null;
  /** The uncommitted text of the modifier field; null while it is not being edited. */
  modifierDraft: string | null;
  /** The inline message under the pool strip. */
  message: { text: string; kind: MessageKind } | null;
}

export const INITIAL_POOL_STATE: PoolState = {
  pool: EMPTY_POOL,
  presetTag: null,
  chosenRules: null,
  modifierDraft: null,
  message: null,
};

export type PresetRollOptions = PresetVariation & Pick<PresetRollId, 'stepIndex'>;

export interface PresetSubject extends PresetRollId, PresetVariation {
  origin: 'preset';
  /** The roll that this step continues. */
  previous?: StageRoll;
}

/** Something that can be rolled. It is resolved to a `RollRequest` anew for each roll. */
export type RollSubject =
  | { origin: 'pool' }
  | { origin: 'quick'; sides: number }
  | { origin: 'detached'; pool: Pool; previous?: StageRoll }
  | PresetSubject;

export const POOL_SUBJECT: RollSubject = { origin: 'pool' };

export interface StageRoll {
  /** The id of the first record. */
  id: string;
  /** One per entry. */
  recordIds: readonly string[];
  origin: RollSubject['origin'];
  request: RollRequest;
  /** One per repetition. */
  entries: readonly RollEntry[];
  /** The roll that this step continues. */
  previous: StageRoll | null;
}

/** A roll that waits for the value of a prompted variable. */
export interface PendingPrompt {
  subject: PresetSubject;
  presetName: string;
  /** Holds the value that was last used. */
  variable: Variable;
  remainingVariables: readonly Variable[];
}

export interface StageState {
  /** What the stage shows, and a tap on it rolls. */
  subject: RollSubject;
  /** The tile that the Roll button repeats in the saved view. */
  selectedTile: PresetSubject | null;
  /** The targets of every subject but the pool, by `getTargetKey`. */
  targetChoices: Readonly<Partial<Record<string, TargetChoice>>>;
  /** Applies to the next preset roll that has a D20. */
  presetD20Mode: Exclude<D20Mode, 'normal'> | null;
  pendingPrompt: PendingPrompt | null;
  roll: StageRoll | null;
  /** The rolls before `roll`, newest first. */
  previousRolls: readonly StageRoll[];
  isRolling: boolean;
  /** False once the subject or its dice change: the stage then shows the new dice, unrolled. */
  showsRolledDice: boolean;
}

export const INITIAL_STAGE_STATE: StageState = {
  subject: POOL_SUBJECT,
  selectedTile: null,
  targetChoices: {},
  presetD20Mode: null,
  pendingPrompt: null,
  roll: null,
  previousRolls: [],
  isRolling: false,
  showsRolledDice: false,
};

export interface ToastAction {
  label: string;
  run: () => void;
}

export interface AppState {
  isHydrated: boolean;
  /** The system's reduce-motion setting. */
  isMotionReduced: boolean;
  /** A new object for every toast, so that a repeated message restarts its timer. */
  toast: { message: string; action?: ToastAction } | null;
}

export const INITIAL_APP_STATE: AppState = {
  isHydrated: false,
  isMotionReduced: false,
  toast: null,
};
