import { StyleSheet, View } from 'react-native';

import { Button, ClearButton, IconButton } from '@/components';
import { useActions, usePoolState, useSetting } from '@/data';
import { useLayoutMode } from '@/theme';

import { FORMULA_BUTTON_LABEL } from './FormulaButton';

/** Clear and Roll. In the compact layout it also holds the Saved and formula controls. */
export function RollBar({ onOpenFormula }: { onOpenFormula: () => void }) {
  const { clearPool, rollCurrentPool, updateSettings } = useActions();
  const { isCompact } = useLayoutMode();
  const showsPresets = useSetting('panelView') === 'presets';
  const canRoll = usePoolState(({ pool }) => pool.groups.length > 0 || pool.d20Mode !== 'normal');
  const hasModifier = usePoolState(
    ({ pool, modifierDraft }) => pool.modifier !== 0 || modifierDraft !== null,
  );
  return (
    <View style={styles.bar}>
      <ClearButton
        testID="clear-pool-button"
        label={isCompact ? 'Clear' : 'Clear pool'}
        aria-label="Clear pool"
        disabled={!canRoll && !hasModifier}
        onPress={clearPool}
      />
      {isCompact && (
        <>
          <IconButton
            testID="presets-segment"
            role="switch"
            aria-checked={showsPresets}
            icon={showsPresets ? 'dice-outline' : 'list'}
            label="Saved"
            variant={showsPresets ? 'accent' : 'neutral'}
            onPress={() => updateSettings({ panelView: showsPresets ? 'dice' : 'presets' })}
          />
          <IconButton
            testID="formula-button"
            icon="create-outline"
            label={FORMULA_BUTTON_LABEL}
            onPress={onOpenFormula}
          />
        </>
      )}
      <Button
        testID="roll-button"
        variant="primary"
        label="Roll"
        onPress={rollCurrentPool}
        style={[
          styles.rollButton,
          !isCompact && styles.regularRollButton,
          !canRoll && styles.idleRollButton,
        ]}
        labelStyle={styles.rollLabel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  regularRollButton: { minHeight: 56 },
  rollButton: { flexGrow: 1, flexBasis: 80, paddingHorizontal: 4 },
  idleRollButton: { opacity: 0.7 },
  rollLabel: { fontSize: 18, lineHeight: 22, letterSpacing: 2, textTransform: 'uppercase' },
});
