/** Resolves what the stage shows, or a control names, to a `RollRequest`. */
import {
  createGroup,
  findPresetRoll,
  resolvePoolRequest,
  resolvePresetRequest,
  type PresetCollection,
  type RequestResolution,
} from '@/core';

import type { Stores } from './stores/createStores';
import type { PoolState, RollSubject } from './stores/sessionState';

export interface SubjectContext extends Pick<PoolState, 'pool' | 'presetTag'> {
  collections: readonly PresetCollection[];
}

export function getSubjectContext(stores: Stores): SubjectContext {
  return { ...stores.pool.getState(), collections: stores.presets.getValue() };
}

/** Returns null for an empty pool or a deleted preset. */
export function resolveSubject(
  subject: RollSubject,
  context: SubjectContext,
): RequestResolution | null {
  const { pool, presetTag, collections } = context;
  switch (subject.origin) {
    case 'pool':
      if (pool.groups.length > 0) {
        return resolvePoolRequest(pool, presetTag && findPresetRoll(collections, presetTag));
      }
      return pool.d20Mode === 'normal'
        ? null
        : resolveSubject({ origin: 'quick', sides: 20 }, context);
    case 'quick': {
      const groups = [createGroup({ sides: subject.sides }, 1)];
      const d20Mode = subject.sides === 20 ? pool.d20Mode : 'normal';
      return resolvePoolRequest({ groups, modifier: pool.modifier, d20Mode }, null);
    }
    case 'detached':
      return resolvePoolRequest(subject.pool, null);
    case 'preset': {
      const roll = findPresetRoll(collections, subject);
      return roll && resolvePresetRequest(roll, subject);
    }
  }
}
