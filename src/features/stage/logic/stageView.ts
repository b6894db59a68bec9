import { countDice, formatCount, type OutcomeRange, type Pool } from '@/core';
import type { PoolState, StageRoll, StageState } from '@/data';

/** What the odds line and the odds sheet describe. */
export interface OddsSubject {
  pool: Pool;
  total: number | null;
  outcomes: readonly OutcomeRange[] | undefined;
}

export function getRollOddsSubject({ results, preset }: StageRoll): OddsSubject {
  const [{ pool, total }] = results;
  return { pool, total: results.length === 1 ? total : null, outcomes: preset?.outcomes };
}

export interface StageView {
  title: string;
  /** The title is the user's text, which is displayed as typed. */
  hasPresetTitle: boolean;
  /** True when the displayed result belongs to a pool that has changed since. */
  isResultStale: boolean;
  oddsSubject: OddsSubject | null;
}

export function buildStageView(
  { pool, preset }: Pick<PoolState, 'pool' | 'preset'>,
  { roll, showsRolledDice, isRolling }: Omit<StageState, 'previousRolls'>,
): StageView {
  const displayedRoll = showsRolledDice ? roll : null;
  const isCurrent = displayedRoll?.results[0].pool.modifier === pool.modifier;
  const dieCount = countDice(pool) * (pool.repeatCount ?? 1);

  let oddsSubject: OddsSubject | null = null;
  if (isCurrent) oddsSubject = getRollOddsSubject(displayedRoll);
  else if (dieCount > 0) oddsSubject = { pool, total: null, outcomes: preset?.outcomes };
  if (oddsSubject && isRolling) oddsSubject.total = null;

  const diceTitle = pool.d20Mode === 'normal' ? formatCount(dieCount, 'die', 'dice') : pool.d20Mode;
  const poolTitle = preset?.name ?? diceTitle;
  const isQuickRoll = dieCount === 0 || displayedRoll?.isQuickRoll;
  return {
    title: isQuickRoll ? 'Quick roll' : poolTitle,
    hasPresetTitle: !isQuickRoll && preset !== null,
    isResultStale: !isCurrent,
    oddsSubject,
  };
}
