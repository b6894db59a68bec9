import { StyleSheet, View } from 'react-native';

import { Button } from '@/components';
import { useActions, usePoolState, useSetting, useStageState } from '@/data';
import { RollBarToggles } from '@/features/presets';
import { useLayoutMode } from '@/theme';

import { FormulaButton } from './FormulaButton';

/** The narrowest column in which the full label fits beside the other two buttons. */
const MIN_FULL_CLEAR_LABEL_WIDTH = 400;
/** The narrowest column in which the large "Roll again" fits beside the D20 toggles. */
const MIN_LARGE_ROLL_LABEL_WIDTH = 388;
const MAX_ROLL_LABEL_SCALE = 1.4;

function ClearPoolButton({ isStacked }: { isStacked: boolean }) {
  const { clearPool } = useActions();
  const { controlsWidth } = useLayoutMode();
  const isCleared = usePoolState(
    ({ pool: { groups, modifier, d20Mode }, modifierDraft, presetTag }) =>
      groups.length === 0 &&
      modifier === 0 &&
      d20Mode === 'normal' &&
      modifierDraft === null &&
      presetTag === null,
  );
  return (
    <Button
      testID="clear-pool-button"
      variant="danger"
      isStacked={isStacked}
      icon={isStacked ? 'trash-outline' : undefined}
      label={isStacked || controlsWidth < MIN_FULL_CLEAR_LABEL_WIDTH ? 'Clear' : 'Clear pool'}
      aria-label="Clear pool"
      disabled={isCleared}
      onPress={clearPool}
    />
  );
}

function RollButton({ showsPresets }: { showsPresets: boolean }) {
  const { rollPanelSelection } = useActions();
  const { isCompact, hasLargeText, controlsWidth, fontScale } = useLayoutMode();
  const hasSmallLabel = isCompact || controlsWidth < MIN_LARGE_ROLL_LABEL_WIDTH;
  const fontSize = (hasSmallLabel ? 16 : 18) * Math.min(1, MAX_ROLL_LABEL_SCALE / fontScale);
  const hasPool = usePoolState(({ pool }) => pool.groups.length > 0 || pool.d20Mode !== 'normal');
  const hasOtherSubject = useStageState(({ subject }) => subject.origin !== 'pool');
  const repeatsTile = useStageState(({ selectedTile }) => showsPresets && selectedTile !== null);
  return (
    <Button
      testID="roll-button"
      variant="primary"
      label={repeatsTile && !hasLargeText ? 'Roll again' : 'Roll'}
      aria-label={repeatsTile ? 'Roll again' : 'Roll'}
      onPress={rollPanelSelection}
      style={[
        styles.rollButton,
        !isCompact && styles.regularRollButton,
        !hasPool && !hasOtherSubject && !repeatsTile && styles.idleRollButton,
      ]}
      labelStyle={[styles.rollLabel, { fontSize, letterSpacing: hasSmallLabel ? 1 : 2 }]}
    />
  );
}

/** The switch between the dice and the saved rolls, that view's own buttons, and Roll. */
export function RollBar({ onOpenFormula }: { onOpenFormula: () => void }) {
  const { setPanelView } = useActions();
  const { isCompact, hasLargeText, paletteRowCount } = useLayoutMode();
  const showsPresets = useSetting('panelView') === 'presets';
  const isStacked = isCompact || hasLargeText;
  return (
    <View style={[styles.bar, isStacked && styles.stackedBar]}>
      <Button
        testID="presets-segment"
        isStacked={isStacked}
        icon={showsPresets ? 'dice-outline' : 'bookmarks-outline'}
        label={showsPresets ? 'Dice' : 'Saved'}
        onPress={() => setPanelView(showsPresets ? 'dice' : 'presets')}
        style={isStacked ? styles.stackedViewButton : styles.viewButton}
      />
      {!showsPresets && paletteRowCount === 1 && <FormulaButton onPress={onOpenFormula} />}
      {showsPresets ? <RollBarToggles /> : <ClearPoolButton isStacked={isStacked} />}
      <RollButton showsPresets={showsPresets} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  stackedBar: { gap: 4 },
  // Both labels take the same width, so the button does not change size under a finger.
  viewButton: { minWidth: 96, paddingHorizontal: 12 },
  stackedViewButton: { minWidth: 52 },
  rollButton: { flexGrow: 1, flexBasis: 72, paddingHorizontal: 4 },
  regularRollButton: { minHeight: 52 },
  idleRollButton: { opacity: 0.7 },
  rollLabel: { lineHeight: 22, textTransform: 'uppercase' },
});
