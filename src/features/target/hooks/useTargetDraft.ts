import { useState } from 'react';

import {
  isIntegerInRange,
  MAX_TOTAL,
  parseInteger,
  parseOutcomeRules,
  setPoolTarget,
  type ConstantTarget,
  type TargetComparison,
} from '@/core';
import { listMissingRequirements, PASS_OR_FAIL_RULE_SET } from '@/core/outcomes/ruleSets';
import type { OddsRequest } from '@/core/probability';
import { useActions, useSetting, useStageSubject, useTargetChoice } from '@/data';

import { listRecentTargets, trimRecentTargets } from '../logic/recentTargets';
import { listRuleOptions } from '../logic/ruleOptions';
import { applyNumberKey, type NumberKey } from '../logic/targetText';

/** The state of the target sheet. Nothing reaches the stage before `applyDraft`. */
export function useTargetDraft() {
  const { setTarget, updateSettings } = useActions();
  const { request } = useStageSubject();
  const choice = useTargetChoice();
  const recentTargets = useSetting('recentTargets');
  const pool = request?.pool;

  const defaultRulesText = choice.savedRules ?? PASS_OR_FAIL_RULE_SET.text;
  const initialRulesText = choice.outcomeRules ?? defaultRulesText;
  // Percentile games roll under their target.
  const initialComparison =
    (choice.target ?? pool?.target)?.comparison ?? (pool?.groups[0].sides === 100 ? '<=' : '>=');
  const [typedText, setTypedText] = useState<string | null>(null);
  const [selectedComparison, setComparison] = useState<TargetComparison | null>(null);
  const [rulesText, setRulesText] = useState(initialRulesText);

  const text = typedText ?? `${choice.target?.value ?? ''}`;
  const value = parseInteger(text);
  const keepsOpposedRoll = choice.isOpposed && value === null;
  const comparison = selectedComparison ?? initialComparison;
  const draftTarget = value === null ? null : { value, comparison };

  const isValid =
    value === null ? /^\s*-?\s*$/.test(text) : isIntegerInRange(value, -MAX_TOTAL, MAX_TOTAL);

  const parsedRules = parseOutcomeRules(rulesText);
  // Saved rules can name stats, which only the stage's request has resolved.
  const outcomeRules = parsedRules.ok ? parsedRules.rules : request?.outcomeRules;
  const hasPreview = pool && isValid && (parsedRules.ok || rulesText === initialRulesText);
  const preview: OddsRequest | null = hasPreview
    ? { pool: keepsOpposedRoll ? pool : setPoolTarget(pool, draftTarget), outcomeRules }
    : null;

  const chosenRules = rulesText === defaultRulesText ? null : rulesText;
  const applyTarget = (target: ConstantTarget | null) => {
    setTarget({
      target: choice.isOpposed && !target ? undefined : target,
      outcomeRules: chosenRules,
    });
    if (target) updateSettings({ recentTargets: trimRecentTargets([target, ...recentTargets]) });
  };

  return {
    text,
    value,
    comparison,
    rulesText,
    keepsOpposedRoll,
    preview,
    error: isValid ? null : `Use a whole number from ${-MAX_TOTAL} to ${MAX_TOTAL}.`,
    ruleOptions: listRuleOptions(pool, [defaultRulesText, initialRulesText]),
    recentTargets: listRecentTargets(recentTargets, selectedComparison),
    setText: setTypedText,
    setComparison,
    setRulesText,
    pressKey: (key: NumberKey) =>
      setTypedText((previousText) =>
        applyNumberKey(previousText ?? text, key, previousText === null),
      ),
    applyTarget,
    /** Does nothing while the draft is unchanged or invalid. */
    applyDraft: () => {
      const isChanged =
        typedText !== null || comparison !== initialComparison || rulesText !== initialRulesText;
      if (isChanged && isValid) applyTarget(draftTarget);
    },
    /** Keeps chosen rules that work without a target. */
    removeTarget: () => {
      const keepsRules =
        pool && listMissingRequirements(setPoolTarget(pool, null), outcomeRules ?? []).length === 0;
      setTarget({ target: null, outcomeRules: keepsRules ? chosenRules : null });
    },
  };
}
