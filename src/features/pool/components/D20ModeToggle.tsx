import { StyleSheet } from 'react-native';

import { SegmentedControl, type SegmentOption } from '@/components';
import { supportsD20Mode, type D20Mode } from '@/core';
import { useActions, usePoolState } from '@/data';
import { useLayoutMode } from '@/theme';

const FULL_OPTIONS: readonly SegmentOption<D20Mode>[] = [
  { value: 'normal', label: 'Normal' },
  { value: 'advantage', label: 'Advantage' },
  { value: 'disadvantage', label: 'Disadvantage' },
];

const SHORT_OPTIONS: readonly SegmentOption<D20Mode>[] = [
  { value: 'normal', label: 'Normal' },
  { value: 'advantage', label: 'Adv', accessibleName: 'Advantage' },
  { value: 'disadvantage', label: 'Dis', accessibleName: 'Disadvantage' },
];

const MIN_FULL_LABEL_WIDTH = 380;

export function D20ModeToggle() {
  const { setD20Mode } = useActions();
  const d20Mode = usePoolState(({ pool }) => pool.d20Mode);
  const isEnabled = usePoolState(({ pool }) => supportsD20Mode(pool));
  const { controlsWidth, fontScale } = useLayoutMode();
  const isNarrow = controlsWidth < MIN_FULL_LABEL_WIDTH;
  return (
    <SegmentedControl
      label="D20 mode"
      options={isNarrow ? SHORT_OPTIONS : FULL_OPTIONS}
      value={d20Mode}
      onChange={setD20Mode}
      disabled={!isEnabled}
      textVariant={isNarrow ? 'captionStrong' : 'small'}
      // Yoga needs a basis to keep this control on the modifier's line.
      style={[styles.toggle, { flexBasis: (isNarrow ? 144 : 205) * fontScale }]}
    />
  );
}

const styles = StyleSheet.create({ toggle: { flexGrow: 2, flexShrink: 1 } });
