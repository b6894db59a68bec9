import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, RepeatButton, Touchable, useSurfaceStyle } from '@/components';
import { formatDieName, formatRules, isSameDieKind, type PoolGroup } from '@/core';
import { useActions, useCustomDice } from '@/data';
import { getLabelColor } from '@/features/dice';
import { RADII, useLayoutMode, useTheme } from '@/theme';

const MAX_CAPTION_WIDTH = 112;

interface GroupChipProps {
  ref: Ref<View>;
  group: PoolGroup;
  groupIndex: number;
  /** The group's label in the formula, and its index in `listLabels`. */
  label: string | null;
  labelIndex: number | null;
  isSubtracted: boolean;
  canIncrease: boolean;
  onStep: (groupIndex: number, delta: 1 | -1) => void;
  onEdit: (groupIndex: number) => void;
}

export function GroupChip({
  ref,
  group,
  groupIndex,
  label,
  labelIndex,
  isSubtracted,
  canIncrease,
  onStep,
  onEdit,
}: GroupChipProps) {
  const { colors } = useTheme();
  const { fontScale } = useLayoutMode();
  const { removePoolGroup } = useActions();
  const dieLabel = useCustomDice().find((die) => isSameDieKind(die, group))?.label;
  const name = formatDieName(group);
  const title = `${isSubtracted ? '−' : ''}${group.count}×${name}`;
  const rulesText = group.rules && formatRules(group.rules, group.sides);
  const caption = [rulesText, label ?? dieLabel].filter(Boolean).join(' ');

  // A held button stops at a count of 1; only a separate press removes the group.
  const decreaseCount = (isRepeat: boolean) => {
    if (group.count > 1 || !isRepeat) onStep(groupIndex, -1);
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
          aria-label={`Edit ${title} ${caption}`.trim()}
          onPress={() => onEdit(groupIndex)}
          longPressAction={{ label: 'Remove group', run: () => removePoolGroup(groupIndex) }}
          style={styles.editButton}
        >
          <View
            style={[
              styles.editOutline,
              { backgroundColor: colors.surface, borderColor: colors.borderAccent },
            ]}
          />
          {labelIndex !== null && (
            <View style={[styles.labelDot, { backgroundColor: getLabelColor(labelIndex) }]} />
          )}
          <View style={styles.text}>
            <AppText variant="strong" style={styles.title}>
              {title}
            </AppText>
            {caption !== '' && (
              <AppText
                variant="small"
                color="accent"
                numberOfLines={1}
                style={{ maxWidth: MAX_CAPTION_WIDTH * fontScale }}
              >
                {caption}
              </AppText>
            )}
          </View>
          <View style={[styles.caret, { borderTopColor: colors.accent }]} />
        </Touchable>
        <RepeatButton
          icon="add"
          color="accent"
          label={`Increase ${name} count`}
          disabled={!canIncrease}
          onStep={() => onStep(groupIndex, 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADII.pill },
  content: { flex: 1, flexDirection: 'row', margin: -1 },
  editButton: { flexDirection: 'row', alignItems: 'center', gap: 3, paddingHorizontal: 2 },
  // It extends under the padding of the − and + buttons, which keeps the chip narrow.
  editOutline: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: -6,
    right: -6,
    borderWidth: 1,
    borderRadius: 12,
    pointerEvents: 'none',
  },
  labelDot: { width: 8, height: 8, borderRadius: RADII.pill },
  text: { alignItems: 'center' },
  title: { lineHeight: 17 },
  caret: {
    borderTopWidth: 5,
    borderLeftWidth: 4,
    borderRightWidth: 4,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
});
