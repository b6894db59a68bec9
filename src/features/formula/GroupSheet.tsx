import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, IntegerStepper, SegmentedControl, Sheet, TextField } from '@/components';
import { formatDieName, type Pool, type PoolGroup } from '@/core';
import { useTheme } from '@/theme';

import { ExplodeEditor, MinimumEditor, RerollEditor } from './components/DrawRuleEditors';
import { GroupSummary } from './components/GroupSummary';
import { PoolScalingEditor, PoolSelectionEditor } from './components/PoolEditors';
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

/** Closes at once if the group was removed between the tap that opens the sheet and its mount. */
export function GroupSheet(props: GroupSheetProps) {
  const [pool] = useState(props.pool);
  const { groupIndex, onClose } = props;
  const hasGroup = groupIndex < pool.groups.length;
  useEffect(() => {
    if (!hasGroup) onClose();
  }, [hasGroup, onClose]);
  return hasGroup && <GroupEditorSheet {...props} pool={pool} />;
}

function GroupEditorSheet({ pool, groupIndex, onChange, onClose }: GroupSheetProps) {
  const { colors } = useTheme();
  const draft = useGroupDraft(pool, groupIndex, onChange);
  const { group, updateGroup } = draft;

  const ruleStyle = [styles.rule, { borderColor: colors.border }];

  const handleRemove = () => {
    draft.deleteGroup();
    onClose();
  };

  const footer = (
    <>
      <GroupSummary pool={draft.pool} notice={draft.notice} />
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
        disabled={draft.selection !== null}
        onChange={(sign) => updateGroup({ sign })}
      />
      {group.isFudge ? (
        <AppText variant="caption" color="textSecondary">
          Each of these dice rolls −1, 0 or +1, and takes no rules.
        </AppText>
      ) : (
        <View>
          {RULE_EDITORS.map((RuleEditor, index) => (
            <View key={index} style={ruleStyle}>
              <RuleEditor group={group} onChange={draft.updateRules} />
            </View>
          ))}
        </View>
      )}
      <TextField
        label="Name"
        placeholder="e.g. fire"
        hint="Named dice get their own colour and subtotal."
        autoCapitalize="none"
        returnKeyType="done"
        value={draft.labelText}
        error={draft.labelError}
        onChangeText={draft.updateLabel}
      />
      {!draft.isTarget && (
        <View style={styles.poolSection}>
          <AppText role="heading" variant="label" color="textSecondary" style={styles.poolHeading}>
            The whole roll
          </AppText>
          {draft.offersSelection && (
            <View style={ruleStyle}>
              <PoolSelectionEditor pool={draft.pool} onChange={draft.updateSelection} />
            </View>
          )}
          <View style={ruleStyle}>
            <PoolScalingEditor scaling={draft.scaling} onChange={draft.updateScaling} />
          </View>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Leaves room for the last rule's settings to appear without scrolling.
  poolSection: { paddingTop: 8, paddingBottom: 24 },
  poolHeading: { paddingBottom: 8 },
  rule: { borderTopWidth: 1 },
  doneButton: { flexGrow: 1 },
});
