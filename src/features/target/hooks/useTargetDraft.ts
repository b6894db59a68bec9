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
  const { request, displayedRequest } = useStageSubject();
  const choice = useTargetChoice(request);
  const recentTargets = useSetting('recentTargets');
  const pool = displayedRequest?.pool;

  const defaultRulesText = choice.savedRules ?? PASS_OR_FAIL_RULE_SET.text;
  const initialRulesText = choice.outcomeRules ?? defaultRulesText;
  // Percentile games roll under their target.
  const initialComparison =
    (choice.target ?? pool?.target)?.comparison ?? (pool?.groups[0].sides === 100 ? '<=' : '>=');
  const [typedText, setTypedText] = useState<string | null>(null);
  const [selectedComparison, setComparison] = useState<TargetComparison | null>(null);
  const [selectedRulesText, setRulesText] = useState(initialRulesText);

  const initialText = `${choice.target?.value ?? ''}`;
  const text = typedText ?? initialText;
  const value = parseInteger(text);
  const keepsOpposedRoll = choice.isOpposed && value === null;
  const comparison = selectedComparison ?? initialComparison;
  const draftTarget = value === null ? null : { value, comparison };

  const isValid =
    value === null ? /^\s*-?\s*$/.test(text) : isIntegerInRange(value, -MAX_TOTAL, MAX_TOTAL);

  const resolveRules = (source: string) => {
    const parsed = parseOutcomeRules(source);
    if (parsed.ok) return parsed.rules;
    // Saved rules can name stats, which only the stage's request has resolved.
    return source === initialRulesText ? request?.outcomeRules : undefined;
  };
  const listUntargetedRequirements = (source: string) =>
    pool ? listMissingRequirements(setPoolTarget(pool, null), resolveRules(source) ?? []) : [];
  const lacksLabel = (source: string) =>
    listUntargetedRequirements(source).some(({ kind }) => kind === 'label');
  // Rules that read the dice of a rolled target do not apply once that target is replaced.
  const readsTargetDice = choice.isOpposed && lacksLabel(selectedRulesText);
  const unopposedRulesText = readsTargetDice ? PASS_OR_FAIL_RULE_SET.text : selectedRulesText;
  const rulesText = keepsOpposedRoll ? selectedRulesText : unopposedRulesText;

  const listOptions = () => listRuleOptions(pool, [defaultRulesText, initialRulesText]);
  const pressKey = (key: NumberKey) =>
    setTypedText((previousText) =>
      applyNumberKey(previousText ?? initialText, key, previousText === null),
    );
  const getChosenRules = (source: string) => (source === defaultRulesText ? null : source);
  const applyTarget = (target: ConstantTarget | null) => {
    setTarget({
      target: choice.isOpposed && !target ? undefined : target,
      outcomeRules: getChosenRules(target ? unopposedRulesText : rulesText),
    });
    if (target) updateSettings({ recentTargets: trimRecentTargets([target, ...recentTargets]) });
  };

  return {
    text,
    value,
    comparison,
    rulesText,
    keepsOpposedRoll,
    error: isValid ? null : `Use a whole number from ${-MAX_TOTAL} to ${MAX_TOTAL}.`,
    recentTargets: listRecentTargets(recentTargets, selectedComparison),
    setText: setTypedText,
    setComparison,
    setRulesText,
    pressKey,
    // These two parse rules, so they are left to the components that mount after the field.
    listRuleOptions: listOptions,
    buildPreview: (): OddsRequest | null => {
      const outcomeRules = resolveRules(rulesText);
      if (!pool || !outcomeRules) return null;
      return { pool: keepsOpposedRoll ? pool : setPoolTarget(pool, draftTarget), outcomeRules };
    },
    applyTarget,
    /** Does nothing while the draft is unchanged, invalid or only a sign. */
    applyDraft: () => {
      const isChanged =
        typedText !== null || comparison !== initialComparison || rulesText !== initialRulesText;
      if (isChanged && isValid && text.trim() !== '-') applyTarget(draftTarget);
    },
    /** Keeps the chosen rules if they need no target, or if the default rules lack their dice. */
    removeTarget: () => {
      const keepsRules =
        pool &&
        (listUntargetedRequirements(unopposedRulesText).length === 0 ||
          lacksLabel(defaultRulesText));
      setTarget({
        target: null,
        outcomeRules: keepsRules ? getChosenRules(unopposedRulesText) : null,
      });
    },
  };
}
