import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components';
import { getLabelColor } from '@/features/dice';

import type { SubtotalView } from '../logic/subtotalViews';

/** The width that `Subtotal` needs beside its text. */
export const SUBTOTAL_DOT_WIDTH = 15;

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
  row: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  dot: { width: 10, height: 10, borderRadius: 5 },
  text: { flexShrink: 1 },
});
