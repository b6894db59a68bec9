import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, RepeatButton, Touchable, useSurfaceStyle } from '@/components';
import { formatDieName, formatRules, type PoolGroup } from '@/core';
import { useActions } from '@/data';
import { RADII } from '@/theme';

interface GroupChipProps {
  ref: Ref<View>;
  group: PoolGroup;
  groupIndex: number;
  canIncrease: boolean;
  onEdit: (groupIndex: number) => void;
}

export function GroupChip({ group, groupIndex, canIncrease, onEdit, ref }: GroupChipProps) {
  const { stepGroupCount, removePoolGroup } = useActions();
  const name = formatDieName(group);
  const label = `${group.sign ? '−' : ''}${group.count}×${name}`;
  const rulesText = group.rules && formatRules(group.rules, group.sides);

  // A held button stops at one die, so that it never runs on into the next group.
  const decreaseCount = (isRepeat: boolean) => {
    if (group.count > 1 || !isRepeat) stepGroupCount(groupIndex, -1);
  };

  return (
    <View ref={ref} style={[styles.chip, useSurfaceStyle('surfaceSelected')]}>
      <View style={styles.content}>
        <RepeatButton
          icon="remove"
          color="accent"
          label={`Decrease ${name} count`}
          onStep={decreaseCount}
        />
        <Touchable
          aria-label={rulesText ? `Edit ${label} ${rulesText}` : `Edit ${label}`}
          onPress={() => onEdit(groupIndex)}
          longPressAction={{ label: 'Remove group', run: () => removePoolGroup(groupIndex) }}
          style={styles.label}
        >
          <AppText variant="strong">{label}</AppText>
          {rulesText !== undefined && (
            <AppText variant="small" color="accent">
              {rulesText}
            </AppText>
          )}
        </Touchable>
        <RepeatButton
          icon="add"
          color="accent"
          label={`Increase ${name} count`}
          disabled={!canIncrease}
          onStep={() => stepGroupCount(groupIndex, 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADII.pill },
  content: { flex: 1, flexDirection: 'row', margin: -1 },
  label: { alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
});
