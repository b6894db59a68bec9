import type { GroupRules } from '@/core';
import { getMaxDieValue } from '@/core/dice/ruleValidation';

import { ConditionEditor } from './ConditionEditor';
import { RuleSection } from './RuleSection';
import type { RuleEditorProps } from './types';

/** Gives the common targets: 5 on a D6 and 8 on a D10. */
const DEFAULT_TARGET_FRACTION = 0.75;

export function SuccessEditor({ group: { sides, rules = {} }, onChange }: RuleEditorProps) {
  const maxValue = getMaxDieValue(sides, rules);
  const defaultPatch: GroupRules = {
    success: { operator: '>=', value: Math.ceil(sides * DEFAULT_TARGET_FRACTION) },
  };
  return (
    <RuleSection
      label="Count successes"
      caption="Count hits instead of adding up"
      icon="checkmark-circle-outline"
      onToggle={(isEnabled) =>
        onChange(isEnabled ? defaultPatch : { success: undefined, failure: undefined })
      }
    >
      {rules.success && (
        <>
          <ConditionEditor
            label="Success on"
            condition={rules.success}
            maxValue={maxValue}
            onChange={(conditions) => onChange(...conditions.map((success) => ({ success })))}
          />
          <RuleSection
            label="Count failures"
            caption="Each one cancels a success"
            icon="close-circle-outline"
            onToggle={(isEnabled) =>
              onChange({ failure: isEnabled ? { operator: '=', value: 1 } : undefined })
            }
          >
            {rules.failure && (
              <ConditionEditor
                label="Failure on"
                condition={rules.failure}
                maxValue={maxValue}
                onChange={(conditions) => onChange(...conditions.map((failure) => ({ failure })))}
              />
            )}
          </RuleSection>
        </>
      )}
    </RuleSection>
  );
}
