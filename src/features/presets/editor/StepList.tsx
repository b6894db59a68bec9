import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, ListRow, useSurfaceStyle } from '@/components';
import { formatCount, type PresetStep } from '@/core';
import { RADII } from '@/theme';

const CRITICAL_TEXTS = {
  doubleDice: 'double dice on a critical',
  doubleTotal: 'double total on a critical',
};

interface StepListProps {
  steps: readonly PresetStep[];
  onEdit: (stepIndex: number) => void;
  onMoveUp: (stepIndex: number) => void;
  onRemove: (stepIndex: number) => void;
}

function describeStep({ formula, per, onCritical, outcomes }: PresetStep): string {
  return [
    formula,
    per && `per ${per}`,
    onCritical && CRITICAL_TEXTS[onCritical],
    outcomes && formatCount(outcomes.length, 'outcome'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function StepList({ steps, onEdit, onMoveUp, onRemove }: StepListProps) {
  const surfaceStyle = useSurfaceStyle('surfaceRaised');
  return (
    <View style={styles.list}>
      <AppText role="heading" aria-level={2} variant="label" color="textSecondary">
        Then roll
      </AppText>
      {steps.map((step, index) => (
        <View key={`${index} ${step.name}`} style={[styles.step, surfaceStyle]}>
          <ListRow
            label={step.name}
            caption={describeStep(step)}
            onPress={() => onEdit(index)}
            style={styles.summary}
          />
          {index > 0 && (
            <IconButton
              variant="plain"
              icon="arrow-up"
              label={`Move ${step.name} up`}
              onPress={() => onMoveUp(index)}
            />
          )}
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={`Remove ${step.name}`}
            onPress={() => onRemove(index)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  step: { flexDirection: 'row', alignItems: 'center', paddingRight: 4, borderRadius: RADII.small },
  summary: { flex: 1, paddingLeft: 16, borderRadius: RADII.small },
});
