import { StyleSheet, View } from 'react-native';

import { AppText, Button, IntegerStepper, SegmentedControl, Sheet } from '@/components';
import { formatDieName, type Pool, type PoolGroup } from '@/core';
import { useTheme } from '@/theme';

import { ExplodeEditor, MinimumEditor, RerollEditor } from './components/DrawRuleEditors';
import { GroupSummary } from './components/GroupSummary';
import { SelectionEditor } from './components/SelectionEditor';
import { SuccessEditor } from './components/SuccessEditor';
import { useGroupDraft } from './hooks/useGroupDraft';

const RULE_EDITORS = [SelectionEditor, SuccessEditor, ExplodeEditor, RerollEditor, MinimumEditor];

/** Fixed, so that a rule's switch stays under the finger when its settings appear. */
const SHEET_HEIGHT = 660;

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
  const draft = useGroupDraft(pool, groupIndex, onChange);
  const { group, updateGroup } = draft;

  const handleRemove = () => {
    draft.deleteGroup();
    onClose();
  };

  const footer = (
    <>
      <GroupSummary pool={draft.pool} group={group} notice={draft.notice} />
      <Button label="Remove" icon="trash-outline" variant="danger" onPress={handleRemove} />
      <Button label="Done" variant="primary" onPress={onClose} style={styles.doneButton} />
    </>
  );

  return (
    <Sheet
      title={`Edit ${group.count}×${formatDieName(group)}`}
      onClose={onClose}
      footer={footer}
      height={SHEET_HEIGHT}
    >
      <IntegerStepper
        label="Number of dice"
        value={group.count}
        min={1}
        max={draft.maxCount}
        onChange={(count) => updateGroup({ count })}
      />
      <SegmentedControl<PoolGroup['sign']>
        label="Add or subtract"
        options={[
          { value: undefined, label: 'Add to total' },
          { value: -1, label: 'Subtract' },
        ]}
        value={group.sign}
        onChange={(sign) => updateGroup({ sign })}
      />
      {group.isFudge ? (
        <AppText variant="caption" color="textSecondary">
          Each of these dice rolls −1, 0 or +1, and takes no rules.
        </AppText>
      ) : (
        <View style={styles.rules}>
          {RULE_EDITORS.map((RuleEditor, index) => (
            <View key={index} style={[styles.rule, { borderColor: colors.border }]}>
              <RuleEditor group={group} onChange={draft.updateRules} />
            </View>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Leaves room for the last rule's settings to appear without scrolling.
  rules: { paddingBottom: 24 },
  rule: { borderTopWidth: 1 },
  doneButton: { flexGrow: 1 },
});
