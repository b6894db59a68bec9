import { StyleSheet, View } from 'react-native';

import { IntegerStepper, SegmentedControl } from '@/components';
import type { GroupRules } from '@/core';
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

const NO_SELECTION: GroupRules = {
  keepHighest: undefined,
  keepLowest: undefined,
  dropHighest: undefined,
  dropLowest: undefined,
};

function createModePatch({ ruleNames }: SelectionMode, amount: number | undefined): GroupRules {
  return { ...NO_SELECTION, ...Object.fromEntries(ruleNames.map((name) => [name, amount])) };
}

export function SelectionEditor({ group: { count, rules }, onChange }: RuleEditorProps) {
  // The last match is the most specific one.
  const mode = SELECTION_MODES.findLast(({ ruleNames }) =>
    ruleNames.every((name) => rules?.[name]),
  );
  const defaultPatches = {
    Keep: { ...NO_SELECTION, keepHighest: Math.max(1, count - 1) },
    Drop: { ...NO_SELECTION, dropLowest: 1 },
  };
  const { fontScale } = useLayoutMode();
  return (
    <RuleSection
      label="Keep or drop"
      caption="Count only some of the dice"
      icon="funnel-outline"
      onToggle={(isEnabled) => onChange(isEnabled ? defaultPatches.Keep : NO_SELECTION)}
    >
      {mode && (
        <>
          <View style={styles.row}>
            <SegmentedControl
              label="Keep or drop dice"
              options={ACTION_OPTIONS}
              value={mode.action}
              onChange={(action) => onChange(action === mode.action ? {} : defaultPatches[action])}
              style={{ flexGrow: 1, flexBasis: 96 * fontScale }}
            />
            <SegmentedControl
              label={`${mode.action} which dice`}
              options={SELECTION_MODES.filter(({ action }) => action === mode.action).map(
                (value) => ({ value, label: value.label }),
              )}
              value={mode}
              onChange={(nextMode) =>
                onChange(
                  createModePatch(nextMode, rules?.[mode.ruleNames[0]]),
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
              value={rules?.[name] ?? 1}
              min={1}
              max={mode.action === 'Keep' ? count : count - 1}
              onChange={(amount) => onChange({ [name]: amount })}
            />
          ))}
        </>
      )}
    </RuleSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
