import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components';
import type { OutcomeRule, Pool } from '@/core';
import { describeRule, formatRuleLabel } from '@/core/outcomes/ruleSets';
import { formatProbability, listOutcomeRows } from '@/core/probability';
import { getOutcomeMark, OutcomeOddsList, useRollOdds } from '@/features/rollOdds';

const ADDITION_MARK = { icon: 'add', color: 'textSecondary' } as const;

interface RuleReadingsProps {
  rules: readonly OutcomeRule[];
  /** One per labelled rule. */
  probabilities?: readonly number[];
}

/** Each rule in plain language, with its probability where that is known. */
export function RuleReadings({ rules, probabilities }: RuleReadingsProps) {
  const labelledRules = rules.filter((rule) => rule.kind !== 'add');
  return rules.map((rule, ruleIndex) => {
    const isAddition = rule.kind === 'add';
    const { icon, color } = isAddition ? ADDITION_MARK : getOutcomeMark(rule.kind);
    return (
      <View key={ruleIndex} accessible style={styles.row}>
        <Icon name={icon} size={18} color={color} />
        <View style={styles.text}>
          <AppText variant="button">{isAddition ? 'First' : formatRuleLabel(rule)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {describeRule(rule)}
          </AppText>
        </View>
        {probabilities && !isAddition && (
          <AppText variant="strong">
            {formatProbability(probabilities[labelledRules.indexOf(rule)])}
          </AppText>
        )}
      </View>
    );
  });
}

interface RulePreviewProps {
  pool: Pool;
  rules: readonly OutcomeRule[];
  /** True for one row per line of the rules, and false for one per outcome. */
  showsLines: boolean;
}

export function RulePreview({ pool, rules, showsLines }: RulePreviewProps) {
  const odds = useRollOdds({ pool, outcomeRules: rules });
  return (
    <>
      {showsLines && (
        <RuleReadings rules={rules} probabilities={odds?.outcomeOdds?.ruleProbabilities} />
      )}
      {!showsLines && odds && <OutcomeOddsList rows={listOutcomeRows(odds)} />}
      {(odds === null || odds?.outcomeOdds === null) && (
        <AppText variant="caption" color="textSecondary">
          Too many combinations for exact odds. You can still roll it.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  text: { flex: 1 },
});
