import type { ConstantTarget, Pool, RollResult } from '../dice';
import type { OutcomeRule, RollOutcome } from '../outcomes/types';
import type { OutcomeRange } from '../presets/types';
import type { RollSource } from './rollSource';

/** A roll with every variable, bonus and target resolved. */
export interface RollRequest {
  /** Not empty. */
  pool: Pool;
  source: RollSource;
  outcomes?: readonly OutcomeRange[];
  outcomeRules?: readonly OutcomeRule[];
  /** Present when the repetitions differ, as when only some are doubled: one item for each. */
  repetitions?: readonly Pick<RollRequest, 'pool' | 'source'>[];
}

/** A target and outcome rules that take precedence over a roll's own. */
export interface TargetChoice {
  /** Null removes the formula's target, and undefined keeps it. */
  target?: ConstantTarget | null;
  /** Rule text. Null keeps the preset's rules. */
  outcomeRules: string | null;
}

/** `message` is for the user. */
export type Resolution<Fields> = ({ ok: true } & Fields) | { ok: false; message: string };

/** One repetition of a roll, with everything that is displayed or stored about it. */
export interface RollEntry {
  result: RollResult;
  outcome: RollOutcome;
  source: RollSource;
  /** Present in a repeated roll; `index` is zero-based. */
  repetition?: { index: number; count: number };
}
