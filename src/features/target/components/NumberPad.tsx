import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable, useSurfaceStyle } from '@/components';
import { RADII } from '@/theme';

import type { NumberKey } from '../logic/targetText';

const KEY_ROWS: readonly (readonly NumberKey[])[] = [
  [1, 2, 3, 4, 5, 'sign'],
  [6, 7, 8, 9, 0, 'backspace'],
];

const KEY_NAMES = { sign: '±, change sign', backspace: 'Backspace' };

export function NumberPad({ onPressKey }: { onPressKey: (key: NumberKey) => void }) {
  const surfaceStyle = useSurfaceStyle('surfaceRaised');
  return (
    <View style={styles.pad}>
      {KEY_ROWS.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={typeof key === 'number' ? `${key}` : KEY_NAMES[key]}
              onPress={() => onPressKey(key)}
              style={[styles.key, surfaceStyle]}
            >
              {key === 'backspace' ? (
                <Icon name="backspace-outline" color="textPrimary" />
              ) : (
                <AppText variant="heading">{key === 'sign' ? '±' : key}</AppText>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: 4 },
  row: { flexDirection: 'row', gap: 4 },
  // Six keys share the row also where page zoom leaves less than the minimum width for each.
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 0,
    borderRadius: RADII.small,
  },
});
