/** What a tap would roll, derived from the stores. */
import {
  findPresetRoll,
  getPoolTarget,
  type Preset,
  type PresetRoll,
  type RequestResolution,
  type RollRequest,
} from '@/core';

import { usePoolState, usePresetCollections, useSetting, useStageState } from './hooks';
import { findPromptError } from './prompts';
import {
  POOL_SUBJECT,
  type PendingPrompt,
  type PresetRollOptions,
  type RollSubject,
} from './stores/sessionState';
import {
  DELETED_PRESET_MESSAGE,
  findNextStep,
  getTargetKey,
  isSubjectRolled,
  normalizeSubject,
  resolvePresetSubject,
  resolveSubject,
  type PresetContext,
} from './subjects';

/** Holds only the target of `subject`, so that setting a target renders no other tile. */
function usePresetContext(subject: RollSubject): PresetContext {
  const targetKey = getTargetKey(subject);
  return {
    collections: usePresetCollections(),
    activeBonusIds: useSetting('activeBonusIds'),
    presetD20Mode: useStageState((state) => state.presetD20Mode),
    targetChoices: { [targetKey]: useStageState((state) => state.targetChoices[targetKey]) },
  };
}

export interface StageSubject {
  /** Null while the stage has no dice to roll but the quick ones. */
  request: RollRequest | null;
  /** That of the last roll while `isRolled`, with its spent and late bonuses; otherwise `request`. */
  displayedRequest: RollRequest | null;
  origin: RollSubject['origin'];
  /** True when the stage's last roll is of this subject, with the present modifier. */
  isRolled: boolean;
}

export function useStageSubject(): StageSubject {
  const pool = usePoolState((state) => state.pool);
  const presetTag = usePoolState((state) => state.presetTag);
  const chosenRules = usePoolState((state) => state.chosenRules);
  const stageSubject = useStageState((state) => state.subject);
  const isRolled = useStageState((state) => isSubjectRolled(state, pool.modifier));
  const rolledRequest = useStageState((state) => (isRolled ? state.roll?.request : undefined));
  const subject = normalizeSubject(stageSubject, { pool });
  const presetContext = usePresetContext(subject);
  const resolution = resolveSubject(subject, { ...presetContext, pool, presetTag, chosenRules });
  const request = resolution?.ok ? resolution.request : null;
  return { request, displayedRequest: rolledRequest ?? request, origin: subject.origin, isRolled };
}

/** Returns the preset roll that the pool is tagged with. */
export function usePoolPreset(): PresetRoll | null {
  const presetTag = usePoolState((state) => state.presetTag);
  const collections = usePresetCollections();
  return presetTag && findPresetRoll(collections, presetTag);
}

/** Returns what a tap on the tile of `preset` would roll, or the reason why it cannot roll. */
export function usePresetPreview(
  { id }: Pick<Preset, 'id'>,
  options?: PresetRollOptions,
): RequestResolution {
  const subject = { origin: 'preset', presetId: id, ...options } as const;
  const resolution = resolvePresetSubject(subject, usePresetContext(subject));
  return resolution ?? { ok: false, message: DELETED_PRESET_MESSAGE };
}

/** Returns a function that finds why `prompt` refuses a value. */
export function usePromptValidator(prompt: PendingPrompt): (value: number) => string | null {
  const context = usePresetContext(prompt.subject);
  return (value) => findPromptError(prompt, value, context);
}

export interface NextStep {
  name: string;
  /** The number of times that a step with `per` is rolled. */
  count: number | null;
  unavailableReason: string | null;
}

export function useNextStep(): NextStep | null {
  const roll = useStageState((state) => (state.showsRolledDice ? state.roll : null));
  const step = findNextStep(roll, usePresetCollections());
  const context = usePresetContext(step?.subject ?? POOL_SUBJECT);
  const resolution = step && resolvePresetSubject(step.subject, context);
  if (!resolution) return null;
  return {
    name: step.name,
    count: step.count,
    unavailableReason: resolution.ok ? null : resolution.message,
  };
}

/** Returns the target and the rule text in effect for the stage's `request`. */
export function useTargetChoice(request: RollRequest | null) {
  const collections = usePresetCollections();
  const unassigned = useStageState((state) => state.targetChoices[getTargetKey(POOL_SUBJECT)]);
  if (!request) {
    const { target = null, outcomeRules = null } = unassigned ?? {};
    return { target, outcomeRules, savedRules: null, isOpposed: false };
  }
  const { pool, source } = request;
  const target = getPoolTarget(pool);
  const savedRules = findPresetRoll(collections, source)?.definition.outcomeRules ?? null;
  const isOpposed = pool.target !== undefined && !target;
  return { target, outcomeRules: source.chosenRules ?? savedRules, savedRules, isOpposed };
}

/** True when a session target overrides one in the formula of the preset on the stage. */
export function useCanResetTarget(): boolean {
  const subject = useStageState((state) => state.subject);
  const context = usePresetContext(subject);
  const choice = context.targetChoices[getTargetKey(subject)];
  if (subject.origin !== 'preset' || choice?.target === undefined) return false;
  const resolution = resolvePresetSubject(subject, { ...context, targetChoices: {} });
  return Boolean(resolution?.ok && resolution.request.pool.target);
}
