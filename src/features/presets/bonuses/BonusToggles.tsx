import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Icon,
  ScrollCueFrame,
  Touchable,
  useSurfaceStyle,
  type TouchableProps,
} from '@/components';
import { hasD20Roll, type Bonus } from '@/core';
import { useActions, useSetting, useStageState } from '@/data';
import { RADII } from '@/theme';

import { useActiveCollection } from '../collections/useActiveCollection';
import { describeBonus } from './describeBonus';

const D20_MODE_OPTIONS = [
  { d20Mode: 'advantage', label: 'Adv', accessibleName: 'Advantage' },
  { d20Mode: 'disadvantage', label: 'Dis', accessibleName: 'Disadvantage' },
] as const;

interface ToggleProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isChecked: boolean;
}

/** Its width is the same in both states, so that a press moves none of its neighbours. */
function Toggle({ label, isChecked, ...props }: ToggleProps) {
  const surfaceStyle = useSurfaceStyle(isChecked ? 'surfaceSelected' : 'surfaceRaised');
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      style={[styles.toggle, surfaceStyle, isChecked && styles.checkedToggle]}
      {...props}
    >
      {isChecked && <Icon name="checkmark" size={12} color="accent" />}
      <AppText
        variant="captionStrong"
        color={isChecked ? 'accent' : 'textPrimary'}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function D20ModeToggles() {
  const { togglePresetD20Mode } = useActions();
  const activeMode = useStageState((state) => state.presetD20Mode);
  const isAvailable = hasD20Roll(useActiveCollection());
  return (
    isAvailable &&
    D20_MODE_OPTIONS.map(({ d20Mode, label, accessibleName }) => (
      <Toggle
        key={d20Mode}
        label={label}
        aria-label={accessibleName}
        isChecked={d20Mode === activeMode}
        onPress={() => togglePresetD20Mode(d20Mode)}
      />
    ))
  );
}

/** The D20 toggles of a collection that has no bonuses, and so no `BonusToggleRow`. */
export function RollBarToggles() {
  const { bonuses = [] } = useActiveCollection();
  return bonuses.length === 0 && <D20ModeToggles />;
}

interface BonusToggleRowProps {
  bonuses: readonly Bonus[];
  onEdit: () => void;
}

export function BonusToggleRow({ bonuses, onEdit }: BonusToggleRowProps) {
  const { toggleBonus } = useActions();
  const activeBonusIds = useSetting('activeBonusIds');
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollCueFrame onScrollRequest={(x) => scrollRef.current?.scrollTo({ x })}>
      {(scrollProps) => (
        <ScrollView {...scrollProps} ref={scrollRef} contentContainerStyle={styles.row}>
          <D20ModeToggles />
          {bonuses.map((bonus) => (
            <Toggle
              key={bonus.id}
              testID="bonus-toggle"
              label={bonus.name}
              accessibilityHint={describeBonus(bonus)}
              isChecked={activeBonusIds.includes(bonus.id)}
              onPress={() => toggleBonus(bonus.id)}
            />
          ))}
          <Button
            isStacked
            icon="create-outline"
            label="Edit"
            aria-label="Edit bonuses"
            onPress={onEdit}
            style={styles.editButton}
          />
        </ScrollView>
      )}
    </ScrollCueFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: 4 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 13,
    borderRadius: RADII.pill,
  },
  checkedToggle: { paddingLeft: 5, paddingRight: 7 },
  editButton: { marginLeft: 'auto', backgroundColor: 'transparent' },
});
