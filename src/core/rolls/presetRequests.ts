/** Resolves a pool or a preset roll to a `RollRequest`. */
import {
  countsSuccesses,
  createD20Variation,
  findPoolError,
  setPoolTarget,
  type D20Mode,
  type Pool,
} from '../dice';
import { parseNotation, type NotationError } from '../notation';
import { parseOutcomeRules } from '../outcomes';
import type { Bonus, CriticalEffect } from '../presets/types';
import { formatList } from '../text';
import { appendBonus, isBonusInScope, isRandomTable, parseBonuses } from './bonuses';
import { createPresetSource, type PresetRoll } from './presetRolls';
import {
  applyCriticalEffect,
  combineStepPools,
  combineSuccessPools,
  type StepCounts,
} from './steps';
import type { Resolution, RollRequest, TargetChoice } from './types';
import { getVariableValues, listUsedVariables } from './variables';

/** A one-off change that leaves the preset as it is saved. */
export interface PresetVariation {
  d20Mode?: D20Mode;
  criticalEffect?: CriticalEffect;
}

interface PresetRequestOptions extends PresetVariation {
  activeBonusIds?: readonly string[];
  stepCounts?: StepCounts;
  targetChoice?: TargetChoice;
}

/** `bonuses` are the ones that the request includes. */
export type RequestResolution = Resolution<{ request: RollRequest; bonuses?: readonly Bonus[] }>;

function applyTargetChoice(request: RollRequest, choice: TargetChoice): RollRequest {
  const { pool, source, repetitions } = request;
  return {
    ...request,
    pool: choice.target === undefined ? pool : setPoolTarget(pool, choice.target),
    source: choice.outcomeRules === null ? source : { ...source, chosenRules: choice.outcomeRules },
    repetitions: repetitions?.map((repetition) => applyTargetChoice(repetition, choice)),
  };
}

/** Applies `targetChoice`, checks the limits and parses the outcome rules. */
function completeRequest(
  baseRequest: RollRequest,
  roll: PresetRoll | null,
  targetChoice?: TargetChoice,
): RequestResolution {
  const request = targetChoice ? applyTargetChoice(baseRequest, targetChoice) : baseRequest;
  for (const { pool } of request.repetitions ?? [request]) {
    const error = findPoolError(pool);
    if (error) return { ok: false, message: error.message };
  }
  const text = targetChoice?.outcomeRules ?? roll?.definition.outcomeRules;
  if (!text) return { ok: true, request };
  const parsed = parseOutcomeRules(text, { variables: getVariableValues(roll?.collection ?? {}) });
  if (!parsed.ok) return { ok: false, message: parsed.error.message };
  return { ok: true, request: { ...request, outcomeRules: parsed.rules } };
}

/** `roll` supplies the name and outcomes of a pool that was loaded from a preset. */
export function resolvePoolRequest(
  pool: Pool,
  roll: PresetRoll | null,
  targetChoice?: TargetChoice,
): RequestResolution {
  const source = roll ? createPresetSource(roll) : {};
  return completeRequest({ pool, source, outcomes: roll?.definition.outcomes }, roll, targetChoice);
}

/**
 * Rolls `baseRequest` `counts.count` times with `bonusPools`: as one pool where that is equivalent,
 * else repeated.
 */
function expandRequest(
  baseRequest: RollRequest,
  bonusPools: readonly Pool[],
  counts: StepCounts,
  criticalEffect: CriticalEffect | undefined,
): RollRequest {
  const { pool: basePool, source, outcomes } = baseRequest;
  const pool = bonusPools.reduce(appendBonus, basePool);
  const request = { ...baseRequest, pool };
  const { repeatCount = 1 } = pool;
  const criticalSource = criticalEffect ? { ...source, criticalEffect } : source;
  const isCombinable = counts.count > 1 && repeatCount === 1 && !outcomes && !pool.target;
  const combinedPool =
    isCombinable &&
    (countsSuccesses(basePool)
      ? combineSuccessPools(basePool, bonusPools, counts, criticalEffect)
      : combineStepPools(pool, counts, criticalEffect));
  if (combinedPool) return { pool: combinedPool, source: criticalSource };

  const normal =
    counts.count > 1
      ? { ...request, pool: { ...pool, repeatCount: repeatCount * counts.count } }
      : request;
  if (!criticalEffect || findPoolError(normal.pool)) return normal;
  // The outcome table is omitted, because its ranges describe the totals before doubling.
  const critical = {
    pool: applyCriticalEffect(normal.pool, criticalEffect),
    source: criticalSource,
  };
  if (counts.criticalCount === counts.count) return critical;
  const repetitions = Array.from({ length: repeatCount * counts.count }, (_, index) =>
    index < repeatCount * counts.criticalCount ? critical : normal,
  );
  return { ...normal, repetitions };
}

/** Adds the values of the variables in the refused part of the formula to the parser's message. */
function describeFormulaError(
  { collection, definition }: PresetRoll,
  error: NotationError,
): string {
  const formula = definition.formula.slice(error.startIndex, error.endIndex);
  const values = listUsedVariables(collection, [{ formula }]).map(
    ({ name, value }) => `${name} is ${value}`,
  );
  return values.length > 0
    ? `${error.message} In ${formula}, ${formatList(values)}.`
    : error.message;
}

export function resolvePresetRequest(
  roll: PresetRoll,
  options: PresetRequestOptions = {},
): RequestResolution {
  const { collection, definition } = roll;
  const { d20Mode, activeBonusIds = [], stepCounts = { count: 1, criticalCount: 0 } } = options;
  const variables = getVariableValues(collection);
  const parsed = parseNotation(definition.formula, { variables });
  if (!parsed.ok) return { ok: false, message: describeFormulaError(roll, parsed.error) };

  const bonuses = (isRandomTable(definition) ? [] : (collection.bonuses ?? [])).filter(
    (bonus) => activeBonusIds.includes(bonus.id) && isBonusInScope(bonus, parsed.pool),
  );
  const variedPool = (d20Mode && createD20Variation(parsed.pool, d20Mode)) ?? parsed.pool;
  const parsedBonuses = parseBonuses(bonuses, variables);
  if (!parsedBonuses.ok) return parsedBonuses;
  const source = createPresetSource(roll);
  if (bonuses.length > 0) source.bonusNames = bonuses.map(({ name }) => name);

  const { count } = stepCounts;
  const stepCriticalCount = definition.onCritical ? stepCounts.criticalCount : 0;
  const criticalCount = options.criticalEffect ? count : stepCriticalCount;
  const criticalEffect =
    criticalCount > 0 ? (options.criticalEffect ?? definition.onCritical) : undefined;
  const request = expandRequest(
    { pool: variedPool, source, outcomes: definition.outcomes },
    parsedBonuses.bonusPools,
    { count, criticalCount },
    criticalEffect,
  );
  const resolution = completeRequest(request, roll, options.targetChoice);
  return resolution.ok ? { ...resolution, bonuses } : resolution;
}
