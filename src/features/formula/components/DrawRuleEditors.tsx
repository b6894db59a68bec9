/** Editors of the rules that apply to each draw. */
import { IntegerStepper, SegmentedControl } from '@/components';
import type { GroupRules } from '@/core';

import { ConditionEditor } from './ConditionEditor';
import { RuleSection } from './RuleSection';
import type { RuleEditorProps } from './types';

const EXPLODE_MODE_OPTIONS = [
  { value: 'separate', label: 'Extra dice' },
  { value: 'compound', label: 'Same die' },
  { value: 'once', label: 'Explode once' },
] as const;

const REROLL_MODE_OPTIONS = [
  { value: 'once', label: 'Reroll once' },
  { value: 'repeat', label: 'Keep rerolling' },
] as const;

const DEFAULT_REROLL: GroupRules['reroll'] = {
  mode: 'once',
  condition: { operator: '=', value: 1 },
};

export function ExplodeEditor({ group: { sides, rules }, onChange }: RuleEditorProps) {
  const explode = rules?.explode;
  return (
    <RuleSection
      label="Explode"
      caption="A high roll earns another roll"
      icon="flash-outline"
      onToggle={(isEnabled) =>
        onChange({ explode: isEnabled ? { mode: 'separate', threshold: sides } : undefined })
      }
    >
      {explode && (
        <>
          <IntegerStepper
            label="Explode on at least"
            value={explode.threshold}
            min={2}
            max={sides}
            onChange={(threshold) => onChange({ explode: { ...explode, threshold } })}
          />
          <SegmentedControl
            label="How dice explode"
            options={EXPLODE_MODE_OPTIONS}
            value={explode.mode}
            onChange={(mode) => onChange({ explode: { ...explode, mode } })}
          />
        </>
      )}
    </RuleSection>
  );
}

export function RerollEditor({ group: { sides, rules }, onChange }: RuleEditorProps) {
  const reroll = rules?.reroll;
  return (
    <RuleSection
      label="Reroll"
      caption="Roll some faces again"
      icon="refresh-outline"
      onToggle={(isEnabled) => onChange({ reroll: isEnabled ? DEFAULT_REROLL : undefined })}
    >
      {reroll && (
        <>
          <ConditionEditor
            label="Reroll on"
            condition={reroll.condition}
            maxValue={sides}
            onChange={(conditions) =>
              onChange(...conditions.map((condition) => ({ reroll: { ...reroll, condition } })))
            }
          />
          <SegmentedControl
            label="How often to reroll"
            options={REROLL_MODE_OPTIONS}
            value={reroll.mode}
            onChange={(mode) => onChange({ reroll: { ...reroll, mode } })}
          />
        </>
      )}
    </RuleSection>
  );
}

export function MinimumEditor({ group: { sides, rules }, onChange }: RuleEditorProps) {
  return (
    <RuleSection
      label="Minimum"
      caption="Raise low rolls to a set value"
      icon="arrow-up-outline"
      onToggle={(isEnabled) => onChange({ minimum: isEnabled ? 2 : undefined })}
    >
      {rules?.minimum !== undefined && (
        <IntegerStepper
          label="Raise lower rolls to"
          value={rules.minimum}
          min={2}
          max={sides}
          onChange={(minimum) => onChange({ minimum })}
        />
      )}
    </RuleSection>
  );
}
