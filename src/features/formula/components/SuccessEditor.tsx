import { getMaxDieValue, type Condition, type GroupRules } from '@/core';

import { ConditionEditor } from './ConditionEditor';
import { RuleSection } from './RuleSection';
import type { RuleEditorProps } from './types';

/** Gives the common targets: 5 on a D6 and 8 on a D10. */
const DEFAULT_TARGET_FRACTION = 0.75;

/** Returns the condition that only the best successful face meets. */
function createBestFaceCondition({ operator, value }: Condition, sides: number): Condition {
  const bestValues = { '>=': Math.max(sides, value), '<=': 1, '=': value };
  return { operator: '=', value: bestValues[operator] };
}

export function SuccessEditor({ group: { sides, rules = {} }, onChange }: RuleEditorProps) {
  const { success, doubleSuccess } = rules;
  const maxValue = getMaxDieValue(sides, rules);
  const defaultPatch: GroupRules = {
    success: { operator: '>=', value: Math.ceil(sides * DEFAULT_TARGET_FRACTION) },
  };
  const listSuccessPatches = (condition: Condition): GroupRules[] => [
    { success: condition },
    {
      success: condition,
      doubleSuccess: doubleSuccess && createBestFaceCondition(condition, sides),
    },
  ];
  return (
    <RuleSection
      label="Count successes"
      caption="Count hits instead of adding up"
      icon="checkmark-circle-outline"
      onToggle={(isEnabled) =>
        onChange(
          isEnabled
            ? defaultPatch
            : { success: undefined, doubleSuccess: undefined, failure: undefined },
        )
      }
    >
      {success && (
        <>
          <ConditionEditor
            label="Success on"
            condition={success}
            maxValue={maxValue}
            onChange={(conditions) => onChange(...conditions.flatMap(listSuccessPatches))}
          />
          <RuleSection
            label="Counts twice"
            caption="Some successes count as two"
            icon="checkmark-done-outline"
            onToggle={(isEnabled) =>
              onChange({
                doubleSuccess: isEnabled ? createBestFaceCondition(success, sides) : undefined,
              })
            }
          >
            {doubleSuccess && (
              <ConditionEditor
                label="Count twice on"
                condition={doubleSuccess}
                maxValue={maxValue}
                onChange={(conditions) =>
                  onChange(...conditions.map((condition) => ({ doubleSuccess: condition })))
                }
              />
            )}
          </RuleSection>
          <RuleSection
            label="Count failures"
            caption="Each one cancels a success"
            icon="close-circle-outline"
            onToggle={(isEnabled) =>
              onChange({
                failure: isEnabled
                  ? { operator: '=', value: success.operator === '<=' ? sides : 1 }
                  : undefined,
              })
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
