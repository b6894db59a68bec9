/** Editors of the rules that apply to all dice of a pool. */
import { IntegerStepper, SegmentedControl } from '@/components';
import {
  countDice,
  getPoolSelection,
  listTotalGroups,
  MAX_FACTOR,
  type Pool,
  type Scaling,
  type Selection,
} from '@/core';

import { RuleSection } from './RuleSection';
import { SelectionSettings } from './SelectionEditor';

const OPERATOR_OPTIONS = [
  { value: '*', label: 'Multiply' },
  { value: '/', label: 'Divide' },
] as const;

interface PoolSelectionEditorProps {
  pool: Pool;
  /** Takes alternatives, in order of preference. */
  onChange: (...selections: (Selection | null)[]) => void;
}

export function PoolSelectionEditor({ pool, onChange }: PoolSelectionEditorProps) {
  const selection = getPoolSelection(pool);
  const count = countDice({ groups: listTotalGroups(pool) });
  return (
    <RuleSection
      label="Keep the best or worst"
      caption="Pick among all kinds of dice"
      icon="podium-outline"
      onToggle={(isEnabled) => onChange(isEnabled ? { keepHighest: Math.max(1, count - 1) } : null)}
    >
      {selection && (
        <SelectionSettings
          count={count}
          selection={selection}
          onChange={(...patches) =>
            onChange(...patches.map((patch) => ({ ...selection, ...patch })))
          }
        />
      )}
    </RuleSection>
  );
}

interface PoolScalingEditorProps {
  scaling: Scaling | null;
  onChange: (scaling: Scaling | null) => void;
}

export function PoolScalingEditor({ scaling, onChange }: PoolScalingEditorProps) {
  return (
    <RuleSection
      label="Multiply or divide"
      caption="A divided total rounds down"
      icon="calculator-outline"
      onToggle={(isEnabled) => onChange(isEnabled ? { operator: '*', factor: 2 } : null)}
    >
      {scaling && (
        <>
          <SegmentedControl
            label="How the total changes"
            options={OPERATOR_OPTIONS}
            value={scaling.operator}
            onChange={(operator) => onChange({ ...scaling, operator })}
          />
          <IntegerStepper
            label={scaling.operator === '*' ? 'Multiply by' : 'Divide by'}
            value={scaling.factor}
            min={2}
            max={MAX_FACTOR}
            onChange={(factor) => onChange({ ...scaling, factor })}
          />
        </>
      )}
    </RuleSection>
  );
}
