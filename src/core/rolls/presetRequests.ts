import { createD20Variation, findPoolFault, type D20Mode, type Pool } from '../dice';
import { parseNotation } from '../notation';
import { doublePoolDice, type CriticalEffect } from '../presets';
import { createPresetSource, type PresetRoll } from './presetRolls';
import type { RollRequest } from './types';

/** A one-off change that leaves the preset as it is saved. */
export interface PresetVariation {
  d20Mode?: D20Mode;
  criticalEffect?: CriticalEffect;
}

/** `message` is for the user. */
export type RequestResolution = { ok: true; request: RollRequest } | { ok: false; message: string };

export function resolvePoolRequest(pool: Pool, roll: PresetRoll | null): RequestResolution {
  const error = findPoolFault(pool);
  if (error) return { ok: false, message: error.message };
  const source = roll ? createPresetSource(roll) : {};
  return { ok: true, request: { pool, source, outcomes: roll?.definition.outcomes } };
}

export function resolvePresetRequest(
  roll: PresetRoll,
  { d20Mode, criticalEffect }: PresetVariation = {},
): RequestResolution {
  const parsed = parseNotation(roll.definition.formula);
  if (!parsed.ok) return { ok: false, message: parsed.error.message };
  const pool = (d20Mode && createD20Variation(parsed.pool, d20Mode)) ?? parsed.pool;
  if (!criticalEffect) return resolvePoolRequest(pool, roll);
  const resolution = resolvePoolRequest(doublePoolDice(pool), roll);
  if (!resolution.ok) return resolution;
  const { request } = resolution;
  return {
    ok: true,
    request: { pool: request.pool, source: { ...request.source, criticalEffect } },
  };
}
