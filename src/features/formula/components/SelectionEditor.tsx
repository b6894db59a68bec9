import { StyleSheet, View } from 'react-native';

import { IntegerStepper, SegmentedControl } from '@/components';
import { hasSelectionRule, NO_SELECTION, type Selection } from '@/core';
import { useLayoutMode } from '@/theme';

import { RuleSection } from './RuleSection';
import type { RuleEditorProps } from './types';

const ACTION_OPTIONS = [
  { value: 'Keep', label: 'Keep' },
  { value: 'Drop', label: 'Drop' },
] as const;

const AMOUNT_LABELS = {
  keepHighest: 'Keep the highest',
  keepLowest: 'Keep the lowest',
  dropHighest: 'Drop the highest',
  dropLowest: 'Drop the lowest',
};

interface SelectionMode {
  action: 'Keep' | 'Drop';
  label: string;
  ruleNames: readonly (keyof typeof AMOUNT_LABELS)[];
}

const SELECTION_MODES: readonly SelectionMode[] = [
  { action: 'Keep', label: 'Highest', ruleNames: ['keepHighest'] },
  { action: 'Keep', label: 'Lowest', ruleNames: ['keepLowest'] },
  { action: 'Drop', label: 'Highest', ruleNames: ['dropHighest'] },
  { action: 'Drop', label: 'Lowest', ruleNames: ['dropLowest'] },
  { action: 'Drop', label: 'Both', ruleNames: ['dropHighest', 'dropLowest'] },
];

function createModePatch({ ruleNames }: SelectionMode, amount: number | undefined): Selection {
  return { ...NO_SELECTION, ...Object.fromEntries(ruleNames.map((name) => [name, amount])) };
}

function createDefaultPatch(action: SelectionMode['action'], count: number): Selection {
  return {
    ...NO_SELECTION,
    ...(action === 'Keep' ? { keepHighest: Math.max(1, count - 1) } : { dropLowest: 1 }),
  };
}

interface SelectionSettingsProps {
  count: number;
  selection: Selection;
  /** Takes alternative patches, in order of preference. */
  onChange: (...patches: Selection[]) => void;
}

export function SelectionSettings({ count, selection, onChange }: SelectionSettingsProps) {
  const { fontScale } = useLayoutMode();
  // The last match is the most specific one.
  const mode = SELECTION_MODES.findLast(({ ruleNames }) =>
    ruleNames.every((name) => selection[name]),
  );
  if (!mode) return null;
  return (
    <>
      <View style={styles.row}>
        <SegmentedControl
          label="Keep or drop dice"
          options={ACTION_OPTIONS}
          value={mode.action}
          onChange={(action) =>
            onChange(action === mode.action ? {} : createDefaultPatch(action, count))
          }
          style={{ flexGrow: 1, flexBasis: 96 * fontScale }}
        />
        <SegmentedControl
          label={`${mode.action} which dice`}
          options={SELECTION_MODES.filter(({ action }) => action === mode.action).map((value) => ({
            value,
            label: value.label,
          }))}
          value={mode}
          onChange={(nextMode) =>
            onChange(
              createModePatch(nextMode, selection[mode.ruleNames[0]]),
              createModePatch(nextMode, 1),
            )
          }
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: 170 * fontScale }}
        />
      </View>
      {mode.ruleNames.map((name) => (
        <IntegerStepper
          key={name}
          label={AMOUNT_LABELS[name]}
          value={selection[name] ?? 1}
          min={1}
          max={mode.action === 'Keep' ? count : count - 1}
          onChange={(amount) => onChange({ [name]: amount })}
        />
      ))}
    </>
  );
}

export function SelectionEditor({ group: { count, rules = {} }, onChange }: RuleEditorProps) {
  return (
    <RuleSection
      label="Keep or drop"
      caption="Count only some of the dice"
      icon="funnel-outline"
      onToggle={(isEnabled) =>
        onChange(isEnabled ? createDefaultPatch('Keep', count) : NO_SELECTION)
      }
    >
      {hasSelectionRule(rules) && (
        <SelectionSettings count={count} selection={rules} onChange={onChange} />
      )}
    </RuleSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
