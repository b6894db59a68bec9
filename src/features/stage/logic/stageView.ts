import {
  countDice,
  formatCount,
  isSameDieKind,
  type DieType,
  type OutcomeRange,
  type Pool,
} from '@/core';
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
  hasUserTitle: boolean;
  /** True when the displayed result belongs to a pool that has changed since. */
  isResultStale: boolean;
  oddsSubject: OddsSubject | null;
}

export function buildStageView(
  { pool, preset }: Pick<PoolState, 'pool' | 'preset'>,
  { roll, showsRolledDice, isRolling }: Omit<StageState, 'previousRolls'>,
  customDice: readonly DieType[],
): StageView {
  const displayedRoll = showsRolledDice ? roll : null;
  const isCurrent = displayedRoll?.results[0].pool.modifier === pool.modifier;
  const dieCount = countDice(pool) * (pool.repeatCount ?? 1);
  const isPartial = displayedRoll?.results[0].groups[0].heldIndices !== undefined;
  const isQuickRoll = dieCount === 0 || displayedRoll?.isQuickRoll === true;

  let oddsSubject: OddsSubject | null = null;
  if (isCurrent) oddsSubject = isPartial ? null : getRollOddsSubject(displayedRoll);
  else if (dieCount > 0) oddsSubject = { pool, total: null, outcomes: preset?.outcomes };
  if (oddsSubject && isRolling) oddsSubject.total = null;

  const { groups } = displayedRoll?.results[0].pool ?? pool;
  const dieLabel =
    groups.length === 1 ? customDice.find((die) => isSameDieKind(die, groups[0]))?.label : null;
  const userTitle = (isQuickRoll ? null : preset?.name) ?? dieLabel;
  let title = pool.d20Mode === 'normal' ? formatCount(dieCount, 'die', 'dice') : pool.d20Mode;
  if (isQuickRoll) title = 'Quick roll';
  if (isPartial) title = 'Partial reroll';
  return {
    title: userTitle ?? title,
    hasUserTitle: Boolean(userTitle),
    isResultStale: !isCurrent,
    oddsSubject,
  };
}
