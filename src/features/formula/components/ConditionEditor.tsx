import { IntegerStepper, SegmentedControl } from '@/components';
import type { Condition } from '@/core';

interface ConditionEditorProps {
  label: string;
  condition: Condition;
  maxValue: number;
  /** Takes alternatives, in order of preference. */
  onChange: (conditions: Condition[]) => void;
}

export function ConditionEditor({ label, condition, maxValue, onChange }: ConditionEditorProps) {
  const { operator, value } = condition;
  // The second alternative matches one face only, for when `value` would match too many.
  const handleOperatorChange = (nextOperator: Condition['operator']) =>
    onChange([
      { operator: nextOperator, value },
      { operator: nextOperator, value: nextOperator === '>=' ? maxValue : 1 },
    ]);
  return (
    <>
      <IntegerStepper
        label={label}
        value={value}
        min={1}
        max={maxValue}
        onChange={(nextValue) => onChange([{ operator, value: nextValue }])}
      />
      <SegmentedControl
        label={`${label} which rolls`}
        options={[
          { value: '<=', label: `${value} or less` },
          { value: '=', label: `Only ${value}` },
          { value: '>=', label: `${value} or more` },
        ]}
        value={operator}
        onChange={handleOperatorChange}
      />
    </>
  );
}
