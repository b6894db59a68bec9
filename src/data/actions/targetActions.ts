import { getPoolTarget, reevaluateEntry, type TargetChoice } from '@/core';

import type { Stores } from '../stores/createStores';
import { POOL_SUBJECT, type RollSubject } from '../stores/sessionState';
import {
  getSubjectContext,
  getTargetKey,
  hasPoolDice,
  isSubjectRolled,
  normalizeSubject,
  resolveSubject,
} from '../subjects';
import type { PoolActions } from './poolActions';
import { amendRoll } from './publishRoll';

export function createTargetActions(stores: Stores, poolActions: PoolActions) {
  function setSessionChoice(subject: RollSubject, choice: TargetChoice | undefined): void {
    const key = getTargetKey(subject);
    stores.stage.setState(({ targetChoices }) => ({
      targetChoices: { ...targetChoices, [key]: choice },
    }));
  }

  /** The pool's target is part of its formula. Every other target lasts for the session. */
  function storeChoice(subject: RollSubject, choice: TargetChoice): void {
    if (subject.origin === 'pool' && hasPoolDice(stores)) {
      poolActions.applyPoolTargetChoice(choice);
      return;
    }
    const previousChoice = stores.stage.getState().targetChoices[getTargetKey(subject)];
    const { target = previousChoice?.target, outcomeRules } = choice;
    setSessionChoice(subject, { target, outcomeRules });
  }

  /** Moves a target that was set on the empty stage to `subject`. */
  function assignPendingTarget(subject: RollSubject): void {
    const choice = stores.stage.getState().targetChoices[getTargetKey(POOL_SUBJECT)];
    if (!choice) return;
    setSessionChoice(POOL_SUBJECT, undefined);
    storeChoice(subject, { ...choice, target: choice.target ?? undefined });
  }

  function reevaluateStageRoll(target: TargetChoice['target']): void {
    const { subject, roll } = stores.stage.getState();
    const resolution = resolveSubject(subject, getSubjectContext(stores));
    if (!roll || !resolution?.ok) return;
    const entries = roll.entries.map((entry) => reevaluateEntry(entry, resolution.request, target));
    // The last entry, because doubled repetitions come first. Its pool includes the spent bonuses.
    const { result, source } = entries[entries.length - 1];
    const request = { ...resolution.request, pool: result.pool, source };
    amendRoll(stores, { ...roll, request, entries });
  }

  stores.pool.subscribe(({ pool }, previousState) => {
    if (pool.groups.length === 0 || previousState.pool.groups.length > 0) return;
    if (pool.target) setSessionChoice(POOL_SUBJECT, undefined);
    else assignPendingTarget(POOL_SUBJECT);
  });

  return {
    assignPendingTarget,
    /** Sets the target of the stage's subject, and evaluates the dice on the stage against it. */
    setTarget: (choice: TargetChoice) => {
      const stage = stores.stage.getState();
      const poolState = stores.pool.getState();
      storeChoice(normalizeSubject(stage.subject, poolState), choice);
      if (isSubjectRolled(stage, poolState.pool.modifier)) reevaluateStageRoll(choice.target);
    },
    /** Restores the saved target and rules of the preset on the stage. */
    resetTarget: () => {
      const { subject, showsRolledDice } = stores.stage.getState();
      if (subject.origin !== 'preset') return;
      setSessionChoice(subject, undefined);
      const resolution = resolveSubject(subject, getSubjectContext(stores));
      if (!showsRolledDice || !resolution?.ok) return;
      const { pool } = resolution.request;
      const target = getPoolTarget(pool);
      // The last roll has no dice for a rolled target, so its record stays unchanged.
      if (pool.target && !target) stores.stage.setState({ showsRolledDice: false });
      else reevaluateStageRoll(target);
    },
  };
}

export type TargetActions = ReturnType<typeof createTargetActions>;
