/** State that lives in memory only. */
import { EMPTY_POOL, type Pool, type Preset, type RollResult } from '@/core';

/** The saved roll that a pool came from. */
export type PresetReference = Omit<Preset, 'formula'>;

/** A roll clears a hint; an edit clears an error; only a new modifier clears a modifier notice. */
export type MessageKind = 'hint' | 'error' | 'modifierNotice';

export interface PoolState {
  pool: Pool;
  /** Null once the groups or the modifier are edited, unless `isPresetPinned`. */
  preset: PresetReference | null;
  /** True from loading a preset until its roll: a situational bonus keeps its name and outcomes. */
  isPresetPinned: boolean;
  /** The uncommitted text of the modifier field; null while it is not being edited. */
  modifierDraft: string | null;
  /** The inline message under the pool strip. */
  message: { text: string; kind: MessageKind } | null;
}

export const INITIAL_POOL_STATE: PoolState = {
  pool: EMPTY_POOL,
  preset: null,
  isPresetPinned: false,
  modifierDraft: null,
  message: null,
};

export interface StageRoll {
  id: string;
  /** One result per repetition. */
  results: readonly RollResult[];
  /** True when one die was rolled independently of the pool. */
  isQuickRoll: boolean;
  preset: PresetReference | null;
}

export interface StageState {
  roll: StageRoll | null;
  /** The rolls before `roll`, newest first. */
  previousRolls: readonly StageRoll[];
  isRolling: boolean;
  /** False once the pool's dice change: the stage then shows the new dice, unrolled. */
  showsRolledDice: boolean;
}

export const INITIAL_STAGE_STATE: StageState = {
  roll: null,
  previousRolls: [],
  isRolling: false,
  showsRolledDice: false,
};

export interface AppState {
  isHydrated: boolean;
  /** The system's reduce-motion setting. */
  isMotionReduced: boolean;
  /** A new object for every toast, so that a repeated message restarts its timer. */
  toast: { message: string } | null;
}

export const INITIAL_APP_STATE: AppState = {
  isHydrated: false,
  isMotionReduced: false,
  toast: null,
};
