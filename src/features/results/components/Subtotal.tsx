import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components';
import { getLabelColor } from '@/features/dice';

import { SUBTOTAL_DOT_WIDTH, type SubtotalView } from '../logic/subtotalViews';

const DOT_SIZE = 10;

/** A label's subtotal, after a dot in the colour of its dice. */
export function Subtotal({ text, labelIndex, ...textProps }: SubtotalView & AppTextProps) {
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: getLabelColor(labelIndex) }]} />
      <AppText variant="button" style={styles.text} {...textProps}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SUBTOTAL_DOT_WIDTH - DOT_SIZE,
    maxWidth: '100%',
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  text: { flexShrink: 1 },
});
