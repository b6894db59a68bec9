/** What a tap would roll, derived from the stores. */
import { findPresetRoll, type PresetRoll, type RollRequest } from '@/core';

import { usePoolState, usePresetCollections, useStageState } from './hooks';
import type { RollSubject } from './stores/sessionState';
import { resolveSubject } from './subjects';

export interface StageSubject {
  /** Null while the stage shows only the quick dice. */
  request: RollRequest | null;
  origin: RollSubject['origin'];
  /** True when the stage's last roll is of this subject, with its present modifier. */
  isRolled: boolean;
}

export function useStageSubject(): StageSubject {
  const pool = usePoolState((state) => state.pool);
  const presetTag = usePoolState((state) => state.presetTag);
  const collections = usePresetCollections();
  const subject = useStageState((state) => state.subject);
  const rolledModifier = useStageState(({ roll, showsRolledDice }) =>
    showsRolledDice ? roll?.request.pool.modifier : undefined,
  );
  const resolution = resolveSubject(subject, { pool, presetTag, collections });
  const { origin } = subject;
  const usesModifier = origin === 'pool' || origin === 'quick';
  return {
    request: resolution?.ok ? resolution.request : null,
    origin,
    isRolled: usesModifier ? rolledModifier === pool.modifier : rolledModifier !== undefined,
  };
}

/** Returns the preset roll that the pool is tagged with. */
export function usePoolPreset(): PresetRoll | null {
  const presetTag = usePoolState((state) => state.presetTag);
  const collections = usePresetCollections();
  return presetTag && findPresetRoll(collections, presetTag);
}
