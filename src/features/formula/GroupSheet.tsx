import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, ErrorText, SegmentedControl, Sheet } from '@/components';
import {
  formatCount,
  formatDieName,
  formatFormula,
  type GroupRules,
  type Pool,
  type PoolGroup,
} from '@/core';
import { IntegerStepper } from '@/features/forms/IntegerStepper';
import { RADII, useLayoutMode, useTheme } from '@/theme';

import { ExplodeEditor, MinimumEditor, RerollEditor } from './components/DrawRuleEditors';
import { SelectionEditor } from './components/SelectionEditor';
import { SuccessEditor } from './components/SuccessEditor';
import { useGroupDraft } from './hooks/useGroupDraft';
import { describeSelection } from './logic/describePool';

const RULE_EDITORS = [SelectionEditor, ExplodeEditor, RerollEditor, MinimumEditor, SuccessEditor];

/** Returns null when the count of `group` left `requestedRules` unchanged. */
function describeAdjustment({ count, rules = {} }: PoolGroup, requestedRules: GroupRules = {}) {
  const selection = describeSelection(rules);
  if (selection === describeSelection(requestedRules)) return null;
  return `Changed to fit ${formatCount(count, 'die', 'dice')}: ${selection || 'nothing is dropped'}.`;
}

interface GroupSheetProps {
  /** Read on mount only. */
  pool: Pool;
  groupIndex: number;
  /** Called after each edit with a valid, normalized pool, in which the group may have merged. */
  onChange: (pool: Pool) => void;
  onClose: () => void;
}

export function GroupSheet({ pool, groupIndex, onChange, onClose }: GroupSheetProps) {
  const { colors } = useTheme();
  const { isSplit } = useLayoutMode();
  const draft = useGroupDraft(pool, groupIndex, onChange);
  const [refusal, setRefusal] = useState<{ editorIndex: number; message: string } | null>(null);
  const { group } = draft;
  const adjustment = describeAdjustment(group, draft.requestedRules);

  const handleGroupChange = (patch: Partial<PoolGroup>) => {
    setRefusal(null);
    draft.updateGroup(patch);
  };
  const handleRulesChange = (editorIndex: number, patches: GroupRules[]) => {
    const fault = draft.updateRules(patches);
    setRefusal(fault && { editorIndex, message: fault.message });
  };
  const handleRemove = () => {
    draft.deleteGroup();
    onClose();
  };

  const footer = (
    <>
      <View
        style={[
          styles.formula,
          isSplit && styles.inlineFormula,
          { backgroundColor: colors.background },
        ]}
      >
        <AppText
          aria-live="polite"
          variant="strong"
          color="accent"
          numberOfLines={3}
          style={styles.formulaText}
        >
          {formatFormula(draft.pool)}
        </AppText>
      </View>
      <Button label="Remove" icon="trash-outline" variant="danger" onPress={handleRemove} />
      <Button label="Done" variant="primary" onPress={onClose} style={styles.doneButton} />
    </>
  );

  return (
    <Sheet title={`Edit ${group.count}×${formatDieName(group)}`} onClose={onClose} footer={footer}>
      <IntegerStepper
        label="Number of dice"
        value={group.count}
        min={1}
        max={draft.maxCount}
        onChange={(count) => handleGroupChange({ count })}
      />
      {adjustment && <ErrorText color="accent">{adjustment}</ErrorText>}
      <SegmentedControl<PoolGroup['sign']>
        label="Add or subtract"
        options={[
          { value: undefined, label: 'Add to total' },
          { value: -1, label: 'Subtract' },
        ]}
        value={group.sign}
        onChange={(sign) => handleGroupChange({ sign })}
      />
      {group.isFudge ? (
        <AppText variant="caption" color="textSecondary">
          Each of these dice rolls −1, 0 or +1, and takes no rules.
        </AppText>
      ) : (
        <View>
          {RULE_EDITORS.map((RuleEditor, editorIndex) => (
            <View key={editorIndex} style={[styles.rule, { borderColor: colors.border }]}>
              <RuleEditor
                group={group}
                onChange={(...patches) => handleRulesChange(editorIndex, patches)}
              />
              {refusal?.editorIndex === editorIndex && (
                <ErrorText style={styles.refusal}>{refusal.message}</ErrorText>
              )}
            </View>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rule: { borderTopWidth: 1 },
  refusal: { paddingBottom: 12 },
  formula: {
    flexBasis: '100%',
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.small,
  },
  inlineFormula: { flexBasis: 0, flexGrow: 6 },
  formulaText: { textAlign: 'center' },
  doneButton: { flexGrow: 1 },
});
