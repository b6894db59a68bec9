/** Resolves what the stage shows, or a control names, to a `RollRequest`. */
import {
  computeStepCounts,
  createGroup,
  findPresetRoll,
  isRandomTable,
  resolvePoolRequest,
  resolvePresetRequest,
  type PresetCollection,
  type RequestResolution,
  type RollEntry,
} from '@/core';

import type { Settings } from './repositories/settingsRepository';
import type { Stores } from './stores/createStores';
import type {
  PoolState,
  PresetSubject,
  RollSubject,
  StageRoll,
  StageState,
} from './stores/sessionState';

export const DELETED_PRESET_MESSAGE = 'This roll was deleted.';

export interface PresetContext
  extends Pick<StageState, 'targetChoices' | 'presetD20Mode'>, Pick<Settings, 'activeBonusIds'> {
  collections: readonly PresetCollection[];
}

export type SubjectContext = PresetContext & Pick<PoolState, 'pool' | 'presetTag' | 'chosenRules'>;

export function getSubjectContext(stores: Stores): SubjectContext {
  const { pool, presetTag, chosenRules } = stores.pool.getState();
  const { targetChoices, presetD20Mode } = stores.stage.getState();
  const { activeBonusIds } = stores.settings.getValue();
  const collections = stores.presets.getValue();
  return {
    pool,
    presetTag,
    chosenRules,
    targetChoices,
    presetD20Mode,
    activeBonusIds,
    collections,
  };
}

export function hasPoolDice(stores: Stores): boolean {
  return stores.pool.getState().pool.groups.length > 0;
}

/** An empty pool with advantage or disadvantage stands for the quick D20. */
export function normalizeSubject(
  subject: RollSubject,
  { pool }: Pick<PoolState, 'pool'>,
): RollSubject {
  const isD20Pair = pool.groups.length === 0 && pool.d20Mode !== 'normal';
  return subject.origin === 'pool' && isD20Pair ? { origin: 'quick', sides: 20 } : subject;
}

/** Returns the key of `subject` in `StageState.targetChoices`. */
export function getTargetKey(subject: RollSubject): string {
  switch (subject.origin) {
    case 'pool':
      return 'unassigned';
    case 'quick':
      return `quick:${subject.sides}`;
    case 'detached':
      return `detached:${subject.previous?.id ?? ''}`;
    case 'preset':
      return `preset:${subject.stepIndex ?? ''}:${subject.presetId}`;
  }
}

/** Returns the roll that `subject` continues. */
export function getPreviousRoll(subject: RollSubject): StageRoll | null {
  return ('previous' in subject ? subject.previous : null) ?? null;
}

function listChainEntries(roll: StageRoll | null | undefined): (readonly RollEntry[])[] {
  return roll ? [roll.entries, ...listChainEntries(roll.previous)] : [];
}

/** Returns null for a deleted preset. */
export function resolvePresetSubject(
  subject: PresetSubject,
  { collections, activeBonusIds, presetD20Mode, targetChoices }: PresetContext,
): RequestResolution | null {
  const roll = findPresetRoll(collections, subject);
  if (!roll) return null;
  const { definition } = roll;
  const stepCounts = computeStepCounts(definition, listChainEntries(subject.previous));
  if (!stepCounts) return { ok: false, message: 'Set a target' };
  if (stepCounts.count === 0) {
    return { ok: false, message: definition.per === 'success' ? 'No successes' : 'No failures' };
  }
  const toggledD20Mode = isRandomTable(definition) ? null : presetD20Mode;
  return resolvePresetRequest(roll, {
    d20Mode: subject.d20Mode ?? toggledD20Mode ?? undefined,
    criticalEffect: subject.criticalEffect,
    activeBonusIds,
    stepCounts,
    targetChoice: targetChoices[getTargetKey(subject)],
  });
}

/** Returns null for an empty pool or a deleted preset. `subject` must be normalized. */
export function resolveSubject(
  subject: RollSubject,
  context: SubjectContext,
): RequestResolution | null {
  const { pool, presetTag, chosenRules, collections } = context;
  const targetChoice = context.targetChoices[getTargetKey(subject)];
  switch (subject.origin) {
    case 'pool': {
      if (pool.groups.length === 0) return null;
      const roll = presetTag && findPresetRoll(collections, presetTag);
      return resolvePoolRequest(pool, roll, { outcomeRules: chosenRules });
    }
    case 'quick': {
      const groups = [createGroup({ sides: subject.sides }, 1)];
      const d20Mode = subject.sides === 20 ? pool.d20Mode : 'normal';
      return resolvePoolRequest({ groups, modifier: pool.modifier, d20Mode }, null, targetChoice);
    }
    case 'detached':
      return resolvePoolRequest(subject.pool, null, targetChoice);
    case 'preset':
      return resolvePresetSubject(subject, context);
  }
}

/** True when the stage's last roll is of its subject, with the present modifier. */
export function isSubjectRolled(
  { subject, roll, showsRolledDice }: StageState,
  poolModifier: number,
): boolean {
  const usesModifier = subject.origin === 'pool' || subject.origin === 'quick';
  return showsRolledDice && (!usesModifier || roll?.request.pool.modifier === poolModifier);
}

/** Returns the step that follows `previous`, and how many times it is rolled if that varies. */
export function findNextStep(previous: StageRoll | null, collections: readonly PresetCollection[]) {
  if (!previous) return null;
  const { presetId, stepIndex: previousIndex = -1 } = previous.request.source;
  const roll = findPresetRoll(collections, { presetId, stepIndex: previousIndex + 1 });
  if (!roll) return null;
  const { preset, stepIndex, definition } = roll;
  const subject: PresetSubject = { origin: 'preset', presetId: preset.id, stepIndex, previous };
  const stepCounts = definition.per && computeStepCounts(definition, listChainEntries(previous));
  return { subject, name: definition.name, count: stepCounts?.count ?? null };
}
