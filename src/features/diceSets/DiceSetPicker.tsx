import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable, useSurfaceStyle } from '@/components';
import { useActions } from '@/data';
import { DieGlyph, useDiceSet, type DieFace } from '@/features/dice';
import { DICE_SETS, RADII, useLayoutMode } from '@/theme';

const PREVIEW_D20: DieFace = { sides: 20, value: 20 };
const PREVIEW_D6: DieFace = { sides: 6, value: 6 };

/** Selects the look of every die in the app. */
export function DiceSetPicker() {
  const { updateSettings } = useActions();
  const { hasLargeText } = useLayoutMode();
  const selectedSet = useDiceSet();
  const optionStyle = useSurfaceStyle('surfaceRaised');
  const selectedStyle = useSurfaceStyle('surfaceSelected');
  return (
    <View role="radiogroup" aria-label="Dice set" style={styles.grid}>
      {DICE_SETS.map((diceSet) => {
        const isSelected = diceSet === selectedSet;
        return (
          <Touchable
            key={diceSet.id}
            role="radio"
            aria-label={diceSet.name}
            aria-checked={isSelected}
            onPress={() => updateSettings({ diceSetId: diceSet.id })}
            style={[
              styles.option,
              hasLargeText && styles.wideOption,
              isSelected ? selectedStyle : optionStyle,
            ]}
          >
            <View style={styles.preview}>
              <DieGlyph die={PREVIEW_D20} size={44} diceSet={diceSet} />
              <DieGlyph die={PREVIEW_D6} size={28} diceSet={diceSet} />
            </View>
            <View style={styles.name}>
              {isSelected && <Icon name="checkmark" size={14} color="accent" />}
              <AppText variant="captionStrong" color={isSelected ? 'accent' : 'textPrimary'}>
                {diceSet.name}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 10,
    borderRadius: RADII.small,
  },
  wideOption: { flexBasis: '45%' },
  preview: { flexDirection: 'row', alignItems: 'flex-end' },
  name: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
