import { StyleSheet } from 'react-native';

import { AppText, Icon, Touchable, useSurfaceStyle } from '@/components';
import { formatFormula } from '@/core';
import { usePoolState } from '@/data';
import { RADII } from '@/theme';

export const FORMULA_BUTTON_LABEL = 'Type a formula';

export function FormulaButton({ onPress }: { onPress: () => void }) {
  const formula = usePoolState(({ pool }) => (pool.groups.length > 0 ? formatFormula(pool) : null));
  return (
    <Touchable
      testID="formula-button"
      aria-label={formula ? `${FORMULA_BUTTON_LABEL}: ${formula}` : FORMULA_BUTTON_LABEL}
      onPress={onPress}
      style={[styles.button, useSurfaceStyle('surfaceRaised')]}
    >
      <AppText variant="captionStrong" color="textSecondary" numberOfLines={1} style={styles.text}>
        {formula ?? FORMULA_BUTTON_LABEL}
      </AppText>
      <Icon name="create-outline" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 16,
    paddingRight: 12,
    borderRadius: RADII.pill,
  },
  text: { flex: 1 },
});
